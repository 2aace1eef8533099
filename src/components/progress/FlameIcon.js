import Svg, { Path } from 'react-native-svg';

import { colors } from '../../theme';

const OUTER_PATH =
  'M12.5 1.5c.4 3.4 2.3 5 4.1 6.9C18.2 10.1 19.5 12 19.5 15a7.5 7.5 0 0 1-15 0c0-2.4 1-4.4 2.6-6 .3 1.3.9 2.1 1.8 2.5C8.6 7.4 9.7 3.8 12.5 1.5Z';
const INNER_PATH = 'M12 12.5c1.7 1.7 3.3 3 3.3 5.1a3.3 3.3 0 0 1-6.6 0c0-2.1 1.9-3.2 3.3-5.1Z';

/** Lit once today's study has extended the streak; an outline until then. */
export function FlameIcon({ size, isLit }) {
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24" aria-hidden>
      <Path
        d={OUTER_PATH}
        fill={isLit ? colors.streak : 'none'}
        stroke={colors.streak}
        strokeWidth="1.5"
        strokeLinejoin="round"
      />
      {isLit && <Path d={INNER_PATH} fill={colors.warning} />}
    </Svg>
  );
}
