import { pickBy } from 'es-toolkit';
import { useEffect, useEffectEvent } from 'react';
import { StyleSheet, View } from 'react-native';

import { useSheet } from '../../hooks/useSheet';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import { cardSchema } from '../../lib/cards/schemas';
import { colors, spacing } from '../../theme';
import { CardPreview } from '../cards/CardPreview';
import { CardTextFields } from '../cards/CardTextFields';
import { Button, CheckMark, IconButton, Panel, Sheet, SheetBody, Touchable } from '../ui';

/** Each valid edit goes into the draft at once, so closing the sheet or a lock loses nothing. */
function DraftCardForm({ card, onChange, onDone }) {
  const form = useValidatedForm(cardSchema, {
    front: card.front,
    back: card.back,
    notes: card.notes ?? '',
  });
  const { subscribe } = form;
  const applyValidFields = useEffectEvent(({ values }) => {
    const isValid = (value, name) => cardSchema.shape[name].safeParse(value).success;
    onChange({ ...card, ...pickBy(values, isValid) });
  });
  useEffect(
    () => subscribe({ formState: { values: true }, callback: (state) => applyValidFields(state) }),
    [subscribe],
  );

  return (
    <SheetBody footer={<Button label="Done" onPress={form.handleSubmit(onDone)} />}>
      <CardTextFields control={form.control} />
    </SheetBody>
  );
}

export function DraftCardRow({ card, onChange, onDelete }) {
  const editSheet = useSheet();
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
        <DraftCardForm card={card} onChange={onChange} onDone={editSheet.close} />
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
