// One family per weight: Android does not combine fontFamily with fontWeight.
const fonts = {
  regular: 'PlusJakartaSans_400Regular',
  semibold: 'PlusJakartaSans_600SemiBold',
  bold: 'PlusJakartaSans_700Bold',
  extrabold: 'PlusJakartaSans_800ExtraBold',
};

function buildTextStyle(fontFamily, fontSize, lineHeight, extraStyle) {
  return { fontFamily, fontSize, lineHeight, ...extraStyle };
}

export const typography = {
  figure: buildTextStyle(fonts.extrabold, 42, 50, { letterSpacing: -1 }),
  title: buildTextStyle(fonts.bold, 28, 36, { letterSpacing: -0.5 }),
  heading: buildTextStyle(fonts.bold, 20, 27, { letterSpacing: -0.2 }),
  cardLarge: buildTextStyle(fonts.semibold, 28, 38),
  cardMedium: buildTextStyle(fonts.semibold, 24, 33),
  cardSmall: buildTextStyle(fonts.regular, 20, 29),
  body: buildTextStyle(fonts.regular, 17, 25),
  bodyStrong: buildTextStyle(fonts.semibold, 17, 23),
  button: buildTextStyle(fonts.semibold, 15, 21),
  secondary: buildTextStyle(fonts.regular, 14, 20),
  caption: buildTextStyle(fonts.semibold, 12, 16),
  label: buildTextStyle(fonts.semibold, 12, 16, { letterSpacing: 0.8, textTransform: 'uppercase' }),
};

/** Caps on the system's text size, for display text and bars that cannot grow further. */
export const maxFontScales = { display: 1.4, heading: 1.8, body: 2 };
