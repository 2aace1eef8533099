import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, {
  Circle,
  Defs,
  Ellipse,
  G,
  LinearGradient,
  Path,
  RadialGradient,
  Rect,
  Stop,
} from 'react-native-svg';

import { Icon } from './Icon';
import { useIsCompact } from './useIsCompact';
import { colors, gradients, sizes } from '../../theme';

const SPARKLE_PATH = 'M0-6Q1-1 6 0Q1 1 0 6Q-1 1-6 0Q-1-1 0-6Z';

function SideCard({ transform }) {
  return (
    <G transform={transform}>
      <Rect
        x="-34"
        y="-44"
        width="68"
        height="88"
        rx="12"
        fill={colors.accentTint}
        stroke={colors.accentBorder}
      />
      <Path
        d="M-21-24h42M-21-12h42M-21 0h42"
        stroke={colors.accentText}
        strokeOpacity="0.35"
        strokeWidth="4"
        strokeLinecap="round"
        strokeDasharray="9 7 2 7"
      />
    </G>
  );
}

/** A fan of three cards. The front one shows the Feather `icon`. */
export function Illustration({ icon }) {
  const id = useId();
  const isCompact = useIsCompact();
  const height = isCompact ? sizes.compactIllustration : sizes.illustration;
  return (
    <View aria-hidden style={styles.container}>
      <Svg width={height * 1.5} height={height} viewBox="0 0 240 160">
        <Defs>
          <RadialGradient id={`${id}glow`}>
            <Stop offset="0" stopColor={colors.accent} stopOpacity="0.4" />
            <Stop offset="1" stopColor={colors.accent} stopOpacity="0" />
          </RadialGradient>
          <LinearGradient id={`${id}card`} x1="0" y1="0" x2="0.7" y2="0.8">
            <Stop offset="0" stopColor={gradients.heroBar[1]} />
            <Stop offset="1" stopColor={gradients.heroBar[0]} />
          </LinearGradient>
        </Defs>
        <Ellipse cx="120" cy="80" rx="120" ry="80" fill={`url(#${id}glow)`} />
        <SideCard transform="translate(80 86) rotate(-14)" />
        <SideCard transform="translate(160 86) rotate(14)" />
        <Rect x="80" y="28" width="80" height="104" rx="14" fill={`url(#${id}card)`} />
        <G fill={colors.accentText}>
          <Path d={SPARKLE_PATH} transform="translate(196 28)" />
          <Path d={SPARKLE_PATH} transform="translate(30 122) scale(0.7)" opacity="0.6" />
          <Circle cx="52" cy="26" r="2" opacity="0.5" />
          <Circle cx="214" cy="118" r="1.5" opacity="0.5" />
        </G>
      </Svg>
      <View style={styles.emblem}>
        <Icon name={icon} size={isCompact ? 'xl' : 'xxl'} color="onAccent" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center' },
  emblem: { position: 'absolute' },
});
