import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';

import { screenProtection } from '../screenProtection';

jest.mock('expo-screen-capture');

afterEach(() => jest.restoreAllMocks());

/** Like the module, this sets the window's flag only if JavaScript has not requested it before. */
function simulateAndroidWindow() {
  const androidWindow = { isSecure: false };
  let isRequested = false;
  jest.replaceProperty(Platform, 'OS', 'android');
  ScreenCapture.preventScreenCaptureAsync.mockImplementation(async () => {
    if (!isRequested) androidWindow.isSecure = true;
    isRequested = true;
  });
  ScreenCapture.allowScreenCaptureAsync.mockImplementation(async () => {
    androidWindow.isSecure = false;
    isRequested = false;
  });
  return androidWindow;
}

test('iOS blurs the app switcher at full intensity', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');

  await screenProtection.enable();

  expect(ScreenCapture.enableAppSwitcherProtectionAsync).toHaveBeenCalledWith(1);
});

test('Android marks the window as secure', async () => {
  const androidWindow = simulateAndroidWindow();

  await screenProtection.enable();

  expect(androidWindow.isSecure).toBe(true);
});

test('Android marks the window of a recreated activity as secure', async () => {
  const androidWindow = simulateAndroidWindow();
  await screenProtection.enable();
  androidWindow.isSecure = false;

  await screenProtection.enable();

  expect(androidWindow.isSecure).toBe(true);
});
