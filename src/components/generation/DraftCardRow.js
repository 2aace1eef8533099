import { StyleSheet, View } from 'react-native';

import { useSheet } from '../../hooks/useSheet';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import { cardSchema } from '../../lib/cards/schemas';
import { colors, spacing } from '../../theme';
import { CardPreview } from '../cards/CardPreview';
import { CardTextFields } from '../cards/CardTextFields';
import { Button, CheckMark, IconButton, Panel, Sheet, SheetBody, Touchable } from '../ui';

function DraftCardForm({ card: { front, back, notes }, onSubmit }) {
  const form = useValidatedForm(cardSchema, { front, back, notes: notes ?? '' });
  return (
    <SheetBody footer={<Button label="Save" onPress={form.handleSubmit(onSubmit)} />}>
      <CardTextFields control={form.control} />
    </SheetBody>
  );
}

export function DraftCardRow({ card, onChange, onDelete }) {
  const editSheet = useSheet();

  function saveFields(fields) {
    editSheet.close();
    onChange({ ...card, ...fields });
  }

  return (
    <Panel variant="row" style={[styles.row, card.checked && styles.checkedRow]}>
      <Touchable
        role="checkbox"
        aria-checked={card.checked}
        onPress={() => onChange({ ...card, checked: !card.checked })}
        style={styles.checkbox}
      >
        <CheckMark isChecked={card.checked} />
        <CardPreview card={card} fills />
      </Touchable>
      <View>
        <IconButton
          label={`Edit: ${card.front}`}
          icon="edit-2"
          variant="muted"
          onPress={editSheet.open}
        />
        <IconButton
          label={`Delete: ${card.front}`}
          icon="trash-2"
          variant="muted"
          onPress={onDelete}
        />
      </View>
      <Sheet sheet={editSheet} title="Edit card">
        <DraftCardForm card={card} onSubmit={saveFields} />
      </Sheet>
    </Panel>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'stretch', gap: 0, padding: spacing.xs },
  checkedRow: { borderColor: colors.accentBorder },
  checkbox: {
    flex: 1,
    flexDirection: 'row',
    gap: spacing.md,
    padding: spacing.md,
    paddingRight: 0,
  },
});
