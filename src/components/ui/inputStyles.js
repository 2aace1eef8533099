import { StyleSheet } from 'react-native';

import { colors, maxFontScales, radii, sizes, spacing, typography } from '../../theme';

export const INPUT_PROPS = {
  placeholderTextColor: colors.secondaryText,
  selectionColor: colors.accent,
  cursorColor: colors.accentText,
  keyboardAppearance: 'dark',
  maxFontSizeMultiplier: maxFontScales.body,
};

export const inputStyles = StyleSheet.create({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radii.control,
    backgroundColor: colors.input,
  },
  focusedFrame: { borderColor: colors.accent, boxShadow: `inset 0 0 0 1px ${colors.accent}` },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.control,
    padding: spacing.md,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    color: colors.text,
  },
});
