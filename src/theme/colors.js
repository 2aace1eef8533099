/** Appends an alpha channel to a six-digit hexadecimal colour. */
export function applyOpacity(color, opacity) {
  return (
    color +
    Math.round(opacity * 255)
      .toString(16)
      .padStart(2, '0')
  );
}

const WHITE = '#FFFFFF';

export const colors = {
  page: '#060608',
  input: '#0C0D12',
  panel: '#11131A',
  raised: '#191C26',
  border: applyOpacity(WHITE, 0.08),
  pill: applyOpacity(WHITE, 0.07),
  inputBorder: '#5C6380',
  backdrop: applyOpacity('#000000', 0.7),
  transparent: 'transparent',

  text: '#F3F4F8',
  secondaryText: '#8F94A8',
  onAccent: WHITE,

  accent: '#4668E8',
  accentTint: '#162040',
  accentText: '#9BB4FF',
  accentBorder: applyOpacity('#9BB4FF', 0.2),

  error: '#E06369',
  success: '#4CC38A',
  warning: '#FFC53D',
  streak: '#F76B15',

  again: '#FF8A8E',
  hard: '#FFC53D',
  good: '#5BE7AD',
  easy: '#9BB4FF',
};

export const gradients = {
  hero: ['#090D18', '#0E1730', '#172756'],
  row: ['#151822', '#101219'],
  progressBar: ['#30A46C', '#5BE7AD'],
  heroBar: ['#4668E8', '#7FA6FF'],
};

export const heatmapColors = [
  applyOpacity(WHITE, 0.05),
  '#1E3A6B',
  '#2B54A8',
  '#3E63DD',
  '#7FA0FF',
];

/** Returns the fill and border of a surface tinted with `colors[colorName]`. */
export function getTintStyle(colorName) {
  return {
    backgroundColor: applyOpacity(colors[colorName], 0.12),
    borderColor: applyOpacity(colors[colorName], 0.4),
  };
}
