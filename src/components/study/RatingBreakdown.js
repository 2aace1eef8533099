import { StyleSheet, View } from 'react-native';

import { RATINGS } from '../../lib/scheduling/scheduler';
import { formatNumber } from '../../lib/text';
import { colors, radii, sizes } from '../../theme';
import { Panel, Row, StatRow, Text } from '../ui';
import { RATING_LABELS } from './ratingLabels';

export function RatingBreakdown({ ratingCounts }) {
  const usedRatings = RATINGS.filter((rating) => ratingCounts[rating] > 0);
  return (
    <Panel>
      <Text variant="label">Your ratings</Text>
      <Row gap="xs">
        {usedRatings.map((rating) => (
          <View
            key={rating}
            style={[
              styles.segment,
              { flexGrow: ratingCounts[rating], backgroundColor: colors[rating] },
            ]}
          />
        ))}
      </Row>
      <StatRow
        stats={RATINGS.map((rating) => ({
          label: RATING_LABELS[rating],
          value: formatNumber(ratingCounts[rating]),
          color: rating,
        }))}
      />
    </Panel>
  );
}

const styles = StyleSheet.create({
  segment: { minWidth: sizes.progressBar, height: sizes.progressBar, borderRadius: radii.pill },
});
