import { format } from 'date-fns/format';
import { StyleSheet, View } from 'react-native';

import { useRuntime } from '../../hooks/useRuntime';
import { maxFontScales, spacing } from '../../theme';
import { StreakPill } from '../progress/StreakPill';
import { SyncIndicator } from '../sync/SyncIndicator';
import { Column, IconButton, Row, Text } from '../ui';

function getGreeting(now) {
  const hour = new Date(now).getHours();
  if (hour >= 4 && hour < 12) return 'Good morning';
  return hour >= 12 && hour < 18 ? 'Good afternoon' : 'Good evening';
}

export function HomeHeader({ syncStatus, onAdd }) {
  const now = useRuntime().clock.now();
  return (
    <Row gap="sm" style={styles.header}>
      <Column gap="none" fills>
        <Text variant="heading" role="heading" maxFontSizeMultiplier={maxFontScales.display}>
          {getGreeting(now)}
        </Text>
        <View style={styles.subtitle}>
          <Text variant="secondary" maxFontSizeMultiplier={maxFontScales.display}>
            {format(now, 'EEE, MMM d')}
          </Text>
          {syncStatus && <SyncIndicator status={syncStatus} />}
        </View>
      </Column>
      <StreakPill />
      <IconButton label="Add" icon="plus" variant="primary" onPress={onAdd} />
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: spacing.lg, paddingBottom: spacing.sm },
  subtitle: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md },
});
