import { useId } from 'react';
import Svg, { Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { colors, gradients, markSizes } from '../../theme';

const KEYHOLE_PATH =
  'M55 35a9 9 0 0 0-4.4 16.85L48.5 64a2 2 0 0 0 2 2.3h9a2 2 0 0 0 2-2.3l-2.1-12.15A9 9 0 0 0 55 35Z';

/** Two stacked cards with a keyhole. assets/mark.svg is the same drawing. */
export function BrandMark({ size }) {
  const gradientId = useId();
  return (
    <Svg width={markSizes[size]} height={markSizes[size]} viewBox="0 0 100 100" aria-hidden>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
          <Stop offset="0" stopColor={gradients.heroBar[1]} />
          <Stop offset="1" stopColor={gradients.heroBar[0]} />
        </LinearGradient>
      </Defs>
      <Rect
        x="19"
        y="16"
        width="52"
        height="68"
        rx="11"
        fill={colors.accent}
        opacity="0.5"
        transform="rotate(-13 45 50)"
      />
      <Rect x="28" y="16" width="54" height="70" rx="11" fill={`url(#${gradientId})`} />
      <Path d={KEYHOLE_PATH} fill={colors.page} />
    </Svg>
  );
}
