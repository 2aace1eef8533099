import { DarkTheme } from 'expo-router';

import { colors } from '../../theme';

export const NAVIGATION_THEME = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: colors.page },
};

export const SCREEN_OPTIONS = { headerShown: false };
