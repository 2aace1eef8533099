import { format } from 'date-fns/format';
import { sumBy } from 'es-toolkit';
import { StyleSheet, View } from 'react-native';

import { formatCount, formatNumber } from '../../lib/text';
import { colors, heatmapColors, radii, spacing } from '../../theme';
import { buildCountStat, Column, Panel, Row, StatRow, Text } from '../ui';

const WEEKDAY_INITIALS = ['M', 'T', 'W', 'T', 'F', 'S', 'S'];

function countReviews(days) {
  return sumBy(days, (day) => day.reviewCount);
}

function describeWeeks(weeks) {
  const entries = weeks.map(
    ({ days }) => `${format(days[0].start, 'MMM d')}, ${formatCount(countReviews(days), 'review')}`,
  );
  return `Activity by week: ${entries.join('; ')}`;
}

export function ActivityPanel({ weeks }) {
  const days = weeks.flatMap((week) => week.days);
  const activeDays = days.filter((day) => day.reviewCount > 0);
  const reviewCount = countReviews(days);
  const maxCount = Math.max(1, ...days.map((day) => day.reviewCount));

  // `day` is undefined for the rest of the current week.
  function getCellStyle(day) {
    if (!day) return null;
    const level = Math.ceil((day.reviewCount / maxCount) * (heatmapColors.length - 1));
    return [{ backgroundColor: heatmapColors[level] }, day === days.at(-1) && styles.today];
  }

  return (
    <Panel>
      <StatRow
        stats={[
          buildCountStat(reviewCount, 'Review'),
          {
            label: activeDays.length === 1 ? 'Day studied' : 'Days studied',
            value: formatNumber(activeDays.length),
          },
          {
            label: 'Daily average',
            value: formatNumber(Math.round(reviewCount / Math.max(1, activeDays.length))),
          },
        ]}
      />
      <Column gap="xs" accessible role="img" aria-label={describeWeeks(weeks)}>
        {WEEKDAY_INITIALS.map((initial, weekdayIndex) => (
          <Row key={weekdayIndex} gap="xs">
            <Text variant="caption" allowFontScaling={false} style={styles.weekday}>
              {initial}
            </Text>
            {weeks.map((week) => (
              <View
                key={week.days[0].start}
                style={[styles.cell, getCellStyle(week.days[weekdayIndex])]}
              />
            ))}
          </Row>
        ))}
      </Column>
      <Row gap="xs" wraps aria-hidden style={styles.legend}>
        <Text variant="caption">Last {weeks.length} weeks</Text>
        <Row gap="xs">
          <Text variant="caption">Less</Text>
          {heatmapColors.map((color) => (
            <View key={color} style={[styles.swatch, { backgroundColor: color }]} />
          ))}
          <Text variant="caption">More</Text>
        </Row>
      </Row>
    </Panel>
  );
}

const styles = StyleSheet.create({
  weekday: { width: spacing.lg },
  cell: { flex: 1, aspectRatio: 1, borderRadius: radii.mark },
  today: { boxShadow: `inset 0 0 0 1.5px ${colors.text}` },
  legend: { justifyContent: 'space-between' },
  swatch: { width: spacing.md, height: spacing.md, borderRadius: radii.mark / 2 },
});
