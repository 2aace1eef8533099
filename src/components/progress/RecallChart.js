import { format } from 'date-fns/format';
import { useId, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, {
  Circle,
  Defs,
  Line,
  LinearGradient,
  Polygon,
  Polyline,
  Stop,
  Text as SvgText,
} from 'react-native-svg';

import { formatPercent } from '../../lib/text';
import { colors, maxFontScales, spacing, typography } from '../../theme';
import { Row, Text } from '../ui';

const HEIGHT = 136;
const AXIS_WIDTH = 44;
const MARGIN = spacing.sm;
const LEGEND_PROPS = { variant: 'caption', maxFontSizeMultiplier: maxFontScales.display };

function describeWeeks(measuredWeeks) {
  const entries = measuredWeeks.map(
    (week) => `${format(week.days[0].start, 'MMM d')}, ${formatPercent(week.recall)}`,
  );
  return `Recall by week: ${entries.join('; ')}`;
}

export function RecallChart({ weeks, targetRetention }) {
  const gradientId = useId();
  const [width, setWidth] = useState(0);
  const measuredWeeks = weeks.filter((week) => week.recall !== null);
  const lowestValue = Math.min(targetRetention, ...measuredWeeks.map((week) => week.recall));
  const axisMin = Math.max(0, Math.floor(lowestValue * 10 - 0.5) / 10);

  const getX = (weekIndex) =>
    AXIS_WIDTH + (weekIndex / (weeks.length - 1)) * (width - AXIS_WIDTH - MARGIN);
  const getY = (value) => MARGIN + ((1 - value) / (1 - axisMin)) * (HEIGHT - 2 * MARGIN);
  const getLineProps = (value) => ({ x1: AXIS_WIDTH, x2: width, y1: getY(value), y2: getY(value) });
  const points = measuredWeeks.map((week) => [getX(weeks.indexOf(week)), getY(week.recall)]);
  const areaPoints = [[points[0][0], getY(axisMin)], ...points, [points.at(-1)[0], getY(axisMin)]];

  return (
    <View
      accessible
      role="img"
      aria-label={`${describeWeeks(measuredWeeks)}. Target ${formatPercent(targetRetention)}.`}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      <Svg width={width} height={HEIGHT}>
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={colors.good} stopOpacity="0.25" />
            <Stop offset="1" stopColor={colors.good} stopOpacity="0" />
          </LinearGradient>
        </Defs>
        {[axisMin, (axisMin + 1) / 2, 1].map((value) => (
          <SvgText
            key={value}
            x="0"
            y={getY(value) + spacing.xs}
            fill={colors.secondaryText}
            fontFamily={typography.caption.fontFamily}
            fontSize={typography.caption.fontSize}
          >
            {formatPercent(value)}
          </SvgText>
        ))}
        <Line {...getLineProps(1)} stroke={colors.border} />
        <Line {...getLineProps(axisMin)} stroke={colors.border} />
        <Line {...getLineProps(targetRetention)} stroke={colors.accentText} strokeDasharray="4 5" />
        <Polygon points={areaPoints.join(' ')} fill={`url(#${gradientId})`} />
        <Polyline
          points={points.join(' ')}
          fill="none"
          stroke={colors.good}
          strokeWidth="2.5"
          strokeLinejoin="round"
        />
        {points.map(([x, y], index) => (
          <Circle
            key={index}
            cx={x}
            cy={y}
            r="3.5"
            fill={colors.panel}
            stroke={colors.good}
            strokeWidth="2"
          />
        ))}
      </Svg>
      <Row style={styles.legend}>
        <Text {...LEGEND_PROPS}>{format(weeks[0].days[0].start, 'MMM d')}</Text>
        <Text {...LEGEND_PROPS} color="accentText">
          - - Target {formatPercent(targetRetention)}
        </Text>
        <Text {...LEGEND_PROPS}>Now</Text>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { justifyContent: 'space-between', paddingLeft: AXIS_WIDTH },
});
