import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';

const MAX_BLUR_INTENSITY = 1;

export const screenProtection = {
  /** Hides the app's content in the app switcher. On Android this also blocks screenshots. */
  async enable() {
    if (Platform.OS === 'ios') {
      await ScreenCapture.enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY);
      return;
    }
    // The module ignores a repeated prevent call, but a recreated activity has lost the window flag.
    await ScreenCapture.allowScreenCaptureAsync();
    await ScreenCapture.preventScreenCaptureAsync();
  },
};
