import { format } from 'date-fns/format';
import { sumBy } from 'es-toolkit';
import { StyleSheet, View } from 'react-native';

import { formatCount, formatNumber } from '../../lib/text';
import { colors, heatmapColors, maxFontScales, radii, spacing } from '../../theme';
import { Column, Panel, Row, Text } from '../ui';

const MAX_BAR_HEIGHT = 88;
const LABEL_PROPS = {
  variant: 'caption',
  numberOfLines: 1,
  adjustsFontSizeToFit: true,
  maxFontSizeMultiplier: maxFontScales.display,
};

export function ForecastPanel({ forecast }) {
  const maxCount = Math.max(1, ...forecast.map((day) => day.dueCount));
  const totalCount = sumBy(forecast, (day) => day.dueCount);
  return (
    <Panel>
      <Text variant="bodyStrong">{formatCount(totalCount, 'card')} to review</Text>
      <Row gap="none" style={styles.bars}>
        {forecast.map(({ start, dueCount }, index) => {
          const isToday = index === 0;
          const height = spacing.xs + (dueCount / maxCount) * MAX_BAR_HEIGHT;
          return (
            <Column
              key={start}
              gap="xs"
              accessible
              role="img"
              aria-label={`${isToday ? 'Today' : format(start, 'EEEE')}: ${dueCount} due`}
              style={styles.day}
            >
              <Text {...LABEL_PROPS} color="text" isTabular>
                {formatNumber(dueCount)}
              </Text>
              <View style={[styles.bar, isToday && styles.todayBar, { height }]} />
              <Text {...LABEL_PROPS} color={isToday ? 'accentText' : undefined}>
                {isToday ? 'Today' : format(start, 'EEE')}
              </Text>
            </Column>
          );
        })}
      </Row>
    </Panel>
  );
}

const styles = StyleSheet.create({
  bars: { alignItems: 'flex-end' },
  day: { flex: 1, alignItems: 'center' },
  bar: { width: '66%', borderRadius: radii.mark, backgroundColor: heatmapColors[2] },
  todayBar: { backgroundColor: colors.accentText },
});
