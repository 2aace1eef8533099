import '@expo/metro-runtime';
import './preview.css';

import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { App } from '../src/App';
import { refreshRemindersInBackground } from '../src/lib/reminders/reminders';

// The dev server runs on the same machine as Metro.
function getApiUrl(metroHostname) {
  return (
    process.env.EXPO_PUBLIC_API_URL ??
    `http://${metroHostname}:${Constants.expoConfig.extra.apiPort}`
  );
}

// `require` defers each import: the native modules throw when they load in a browser.
function createServices() {
  if (Platform.OS === 'web') {
    const { createBrowserServices } = require('./browser/createBrowserServices');
    // End-to-end tests set hushcardsApiUrl, and control the stand-ins through hushcardsServices.
    const apiUrl = window.hushcardsApiUrl ?? getApiUrl(window.location.hostname);
    window.hushcardsServices = createBrowserServices({ apiUrl });
    return window.hushcardsServices;
  }
  const { createDeviceServices } = require('../src/platform/createDeviceServices');
  const metroUrl = new URL(`http://${Constants.expoConfig.hostUri}`);
  return createDeviceServices({ apiUrl: getApiUrl(metroUrl.hostname) });
}

const services = createServices();
services.backgroundTask.define(() => refreshRemindersInBackground(services));

registerRootComponent(() => <App services={services} />);
