import { appState } from './appState';
import { backgroundTask } from './backgroundTask';
import { biometrics } from './biometrics';
import { connectivity } from './connectivity';
import { crypto } from './crypto';
import { openConnection } from './database';
import { documentPicker } from './documentPicker';
import { fileStore } from './fileStore';
import { haptics } from './haptics';
import { imagePicker } from './imagePicker';
import { createNotifier } from './notifier';
import { preferences } from './preferences';
import { screenProtection } from './screenProtection';
import { secureStore } from './secureStore';
import { sharing } from './sharing';
import { openSystemSettings } from './systemSettings';
import { TimePicker } from './TimePicker';

export function createDeviceServices({ apiUrl }) {
  if (!apiUrl) throw new Error('apiUrl is empty; set EXPO_PUBLIC_API_URL when building the app');
  return {
    apiUrl: apiUrl.replace(/\/$/, ''),
    appState,
    backgroundTask,
    biometrics,
    clock: { now: () => Date.now() },
    connectivity,
    crypto,
    documentPicker,
    fetch: (request) => fetch(request),
    fileStore,
    haptics,
    imagePicker,
    notifier: createNotifier(),
    openConnection,
    openSystemSettings,
    openWebSocket: (url) => new WebSocket(url),
    preferences,
    screenProtection,
    secureStore,
    sharing,
    TimePicker,
  };
}
