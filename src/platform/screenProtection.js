import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';

const MAX_BLUR_INTENSITY = 1;

export const screenProtection = {
  /** Hides the app's content in the app switcher. On Android this also blocks screenshots. */
  enable: () =>
    Platform.OS === 'ios'
      ? ScreenCapture.enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
      : ScreenCapture.preventScreenCaptureAsync(),
};
