import { ScrollView, StyleSheet, View } from 'react-native';

import { Text } from './Text';
import { Touchable } from './Touchable';
import { colors, radii, spacing } from '../../theme';

/** A scrolling row of choices. With `selectedLabel` they are radio buttons, otherwise buttons. */
export function Chips({ labels, selectedLabel, onSelect }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.row}
    >
      {labels.map((label) => {
        const isSelected = label === selectedLabel;
        const radioProps = selectedLabel && { role: 'radio', 'aria-checked': isSelected };
        return (
          <Touchable
            key={label}
            onPress={() => onSelect(label)}
            style={styles.target}
            {...radioProps}
          >
            <View style={[styles.chip, isSelected && styles.selectedChip]}>
              <Text variant="button" color={isSelected ? 'onAccent' : 'text'}>
                {label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, marginHorizontal: -spacing.lg },
  row: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  target: { justifyContent: 'center' },
  chip: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.raised,
  },
  selectedChip: { backgroundColor: colors.accent },
});
