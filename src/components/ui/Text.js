import { Text as NativeText, StyleSheet } from 'react-native';

import { colors, maxFontScales, typography } from '../../theme';

const SECONDARY_VARIANTS = ['secondary', 'caption', 'label'];
const MAX_SCALES_BY_VARIANT = {
  figure: maxFontScales.display,
  title: maxFontScales.display,
  heading: maxFontScales.heading,
};

/** `variant` is a key of `typography`, and `color` a key of `colors`. */
export function Text({ variant = 'body', color, isCentered, isTabular, style, ...props }) {
  const defaultColor = SECONDARY_VARIANTS.includes(variant) ? 'secondaryText' : 'text';
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_SCALES_BY_VARIANT[variant] ?? maxFontScales.body}
      style={[
        styles.text,
        typography[variant],
        { color: colors[color ?? defaultColor] },
        isCentered && styles.centered,
        isTabular && styles.tabular,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1 },
  centered: { textAlign: 'center' },
  tabular: { fontVariant: ['tabular-nums'] },
});
