import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { IconButton } from './Button';
import { Icon } from './Icon';
import { INPUT_PROPS, inputStyles } from './inputStyles';
import { sizes, spacing } from '../../theme';

export function SearchField({ label, value, onChangeText, onFocusChange, ...inputProps }) {
  const [isFocused, setIsFocused] = useState(false);

  function handleFocusChange(hasFocus) {
    setIsFocused(hasFocus);
    onFocusChange?.(hasFocus);
  }

  return (
    <View style={[inputStyles.frame, styles.frame, isFocused && inputStyles.focusedFrame]}>
      <Icon name="search" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChangeText}
        onFocus={() => handleFocusChange(true)}
        onBlur={() => handleFocusChange(false)}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={[inputStyles.input, styles.input]}
        {...INPUT_PROPS}
        {...inputProps}
      />
      {value !== '' && (
        <IconButton
          label="Clear search"
          icon="x"
          variant="muted"
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { paddingLeft: spacing.md },
  input: { minHeight: sizes.touchTarget, paddingVertical: spacing.sm },
});
