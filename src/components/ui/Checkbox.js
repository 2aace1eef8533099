import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { FieldError } from './FieldError';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { colors, radii, spacing } from '../../theme';

/** Only the box. Its parent control carries the role and state. */
export function CheckMark({ isChecked }) {
  return (
    <View style={[styles.box, isChecked && styles.checkedBox]}>
      {isChecked && <Icon name="check" color="onAccent" />}
    </View>
  );
}

/** A checkbox for the field `name` of a react-hook-form `control`. */
export function Checkbox({ control, name, label }) {
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ control, name });
  return (
    <View>
      <Touchable
        role="checkbox"
        aria-label={label}
        aria-checked={value}
        onPress={() => onChange(!value)}
        style={styles.row}
      >
        <CheckMark isChecked={value} />
        <Text variant="secondary" color="text">
          {label}
        </Text>
      </Touchable>
      <FieldError error={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  box: {
    width: spacing.xl,
    height: spacing.xl,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.inputBorder,
    borderRadius: radii.mark,
  },
  checkedBox: { borderColor: colors.accent, backgroundColor: colors.accent },
});
