import { StyleSheet, View } from 'react-native';

import { useUpdateSettings } from '../../hooks/useSettings';
import { NEW_PER_DAY_RANGE, TARGET_RETENTION_RANGE } from '../../lib/cards/schemas';
import { spacing } from '../../theme';
import { ListGroup, Section, SliderField } from '../ui';

function convertToPercent(fraction) {
  return Math.round(fraction * 100);
}

export function StudySettings({ settings }) {
  const updateSettings = useUpdateSettings();
  return (
    <Section title="Study">
      <ListGroup>
        <View style={styles.row}>
          <SliderField
            label="New cards per day"
            description="Across all decks. Each new card adds reviews in the weeks ahead."
            value={settings.newPerDay}
            {...NEW_PER_DAY_RANGE}
            onChange={(newPerDay) => updateSettings.mutate({ newPerDay })}
          />
        </View>
        <View style={styles.row}>
          <SliderField
            label="Target retention"
            description="How much you aim to remember. A higher target means more reviews; 90% suits most people."
            value={convertToPercent(settings.targetRetention)}
            min={convertToPercent(TARGET_RETENTION_RANGE.min)}
            max={convertToPercent(TARGET_RETENTION_RANGE.max)}
            formatValue={(percent) => `${percent}%`}
            onChange={(percent) => updateSettings.mutate({ targetRetention: percent / 100 })}
          />
        </View>
      </ListGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { padding: spacing.lg },
});
