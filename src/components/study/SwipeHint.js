import { StyleSheet } from 'react-native';

import { useIsFirstTime } from '../../hooks/useIsFirstTime';
import { spacing } from '../../theme';
import { Icon, Row, Text } from '../ui';

export function SwipeHint() {
  if (!useIsFirstTime('hasSeenSwipeHint')) return null;
  return (
    <Row gap="sm" style={styles.hint}>
      <Icon name="chevrons-left" color="again" />
      <Text variant="caption" color="text" isCentered>
        Swipe left for Again, right for Good
      </Text>
      <Icon name="chevrons-right" color="good" />
    </Row>
  );
}

const styles = StyleSheet.create({
  hint: { justifyContent: 'center', padding: spacing.md },
});
