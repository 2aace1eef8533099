import { StyleSheet } from 'react-native';

import { formatNumber } from '../../lib/text';
import { spacing } from '../../theme';
import { Column, goBack, IconButton, ProgressBar, Row, Text } from '../ui';

export function StudyHeader({ summary: { reviewedCount, repeatCount, totalCount }, onUndo }) {
  return (
    <Row gap="sm" style={styles.header}>
      <IconButton label="Close" icon="x" onPress={goBack} />
      <Column gap="xs" fills>
        <Row style={styles.counts}>
          <Text variant="caption" color="text" isTabular>
            {formatNumber(reviewedCount)} / {formatNumber(totalCount)}
          </Text>
          {repeatCount > 0 && <Text variant="caption">{formatNumber(repeatCount)} to repeat</Text>}
        </Row>
        <ProgressBar
          label="Session progress"
          fraction={(reviewedCount - repeatCount) / totalCount}
          startedFraction={reviewedCount / totalCount}
        />
      </Column>
      <IconButton
        label="Undo"
        icon="rotate-ccw"
        isDisabled={reviewedCount === 0}
        onPress={onUndo}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { marginHorizontal: -spacing.md, paddingVertical: spacing.sm },
  counts: { justifyContent: 'space-between' },
});
