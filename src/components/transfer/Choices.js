import { StyleSheet, View } from 'react-native';

import { useSheet } from '../../hooks/useSheet';
import { colors, radii, spacing } from '../../theme';
import { ListRow, Sheet, SheetBody } from '../ui';
import { PagedList } from './PagedList';

/** Radio buttons. Each of `choices` has a `value` and the props of a ListRow. */
export function ChoiceList({ label, choices, selectedValue, onSelect }) {
  function renderChoice({ value, ...rowProps }) {
    const isSelected = value === selectedValue;
    return (
      <ListRow
        key={String(value)}
        role="radio"
        aria-checked={isSelected}
        accessory={<View style={[styles.mark, isSelected && styles.selectedMark]} />}
        onPress={() => onSelect(value)}
        {...rowProps}
      />
    );
  }

  return (
    <View role="radiogroup" aria-label={label}>
      <PagedList items={choices} renderItem={renderChoice} />
    </View>
  );
}

/** A ChoiceList in a sheet, which closes at a choice. */
export function ChoiceSheet({ sheet, title, onSelect, ...listProps }) {
  function selectValue(value) {
    sheet.close();
    if (value !== listProps.selectedValue) onSelect(value);
  }

  return (
    <Sheet sheet={sheet} title={title}>
      <SheetBody>
        <ChoiceList label={title} onSelect={selectValue} {...listProps} />
      </SheetBody>
    </Sheet>
  );
}

/** A ListRow that shows the selected choice and opens a ChoiceSheet. */
export function ChoiceRow({ label, ...sheetProps }) {
  const sheet = useSheet();
  const { choices, selectedValue } = sheetProps;
  const selectedLabel = choices.find((choice) => choice.value === selectedValue)?.label ?? 'None';
  return (
    <>
      <ListRow
        label={label}
        value={selectedLabel}
        aria-label={`${label}: ${selectedLabel}`}
        onPress={sheet.open}
      />
      <ChoiceSheet sheet={sheet} {...sheetProps} />
    </>
  );
}

const styles = StyleSheet.create({
  mark: {
    width: spacing.xl,
    height: spacing.xl,
    borderWidth: 2,
    borderColor: colors.inputBorder,
    borderRadius: radii.pill,
  },
  selectedMark: { borderWidth: 7, borderColor: colors.accent, backgroundColor: colors.onAccent },
});
