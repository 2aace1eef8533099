export const spacing = { none: 0, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 40 };

export const radii = { mark: 6, control: 10, tile: 12, row: 16, panel: 20, pill: 999 };

export const sizes = {
  touchTarget: 44,
  control: 52,
  progressBar: 8,
  tabBar: 72,
  studyButton: 64,
  multilineMaxHeight: 220,
  illustration: 176,
  compactIllustration: 104,
  introMaxWidth: 330,
  contentMaxWidth: 480,
  studyMaxWidth: 680,
  // Windows below this height get tighter layouts.
  compactHeight: 700,
};

export const imageAspectRatio = 3 / 2;

export const markSizes = { sm: 40, md: 96, lg: 120 };

export const iconSizes = { sm: 14, md: 18, lg: 22, xl: 30, xxl: 40 };

export const durations = {
  flipHalf: 120,
  skeletonDelay: 140,
  overlay: 180,
  swipeExit: 200,
  progressBar: 220,
  pulse: 900,
  confetti: 1800,
  toast: 2600,
};

export const feedback = { pressedScale: 0.97, pressedOpacity: 0.85, disabledOpacity: 0.4 };

/** The padded, centred column that holds a screen's content. */
export const contentColumn = {
  width: '100%',
  maxWidth: sizes.contentMaxWidth,
  alignSelf: 'center',
  paddingHorizontal: spacing.lg,
};
