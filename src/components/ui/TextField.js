import { useState } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, TextInput, View } from 'react-native';

import { IconButton } from './Button';
import { FieldError } from './FieldError';
import { INPUT_PROPS, inputStyles } from './inputStyles';
import { Column, Row } from './layout';
import { Text } from './Text';
import { countCharacters, formatNumber } from '../../lib/text';
import { colors, sizes } from '../../theme';

/**
 * A labelled input for the field `name` of a react-hook-form `control`.
 *
 * A counter appears from `counterThreshold` characters. Text beyond `maxCharacters` is an error
 * and is not cut, so that pasting loses nothing.
 */
export function TextField({
  control,
  name,
  label,
  hint,
  accessory,
  maxCharacters = Infinity,
  counterThreshold = maxCharacters * 0.8,
  ...inputProps
}) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  const [isFocused, setIsFocused] = useState(false);
  const characterCount = countCharacters(value);

  function handleBlur() {
    setIsFocused(false);
    onBlur();
  }

  return (
    <Column gap="sm">
      <Row style={styles.labelRow}>
        <Text variant="label">{label}</Text>
        {characterCount >= counterThreshold && (
          <Text
            variant="caption"
            color={characterCount > maxCharacters ? 'error' : undefined}
            isTabular
          >
            {formatNumber(characterCount)} / {formatNumber(maxCharacters)}
          </Text>
        )}
      </Row>
      <View
        style={[
          inputStyles.frame,
          error ? styles.invalidFrame : isFocused && inputStyles.focusedFrame,
        ]}
      >
        <TextInput
          ref={ref}
          aria-label={label}
          accessibilityHint={error?.message ?? hint}
          value={value}
          onChangeText={onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          style={[inputStyles.input, inputProps.multiline && styles.multiline]}
          {...INPUT_PROPS}
          {...inputProps}
        />
        {accessory}
      </View>
      <FieldError error={error} />
      {hint && !error && <Text variant="secondary">{hint}</Text>}
    </Column>
  );
}

export function PasswordField({ isNew = false, ...props }) {
  const [isVisible, setIsVisible] = useState(false);
  return (
    <TextField
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      enterKeyHint="done"
      accessory={
        <IconButton
          label={isVisible ? 'Hide password' : 'Show password'}
          icon={isVisible ? 'eye-off' : 'eye'}
          variant="muted"
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  labelRow: { justifyContent: 'space-between' },
  invalidFrame: { borderColor: colors.error },
  multiline: {
    minHeight: sizes.touchTarget * 2,
    maxHeight: sizes.multilineMaxHeight,
    verticalAlign: 'top',
  },
});
