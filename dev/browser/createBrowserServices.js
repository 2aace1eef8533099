import { appState } from '../../src/platform/appState';
import { openConnection } from '../../src/platform/database';
import { preferences } from '../../src/platform/preferences';
import { createFakeServices } from '../createFakeServices';
import { connectivity } from './connectivity';
import { crypto } from './crypto';
import { documentPicker } from './documentPicker';
import { fileStore } from './fileStore';
import { imagePicker } from './imagePicker';
import { sharing } from './sharing';
import { TimePicker } from './TimePicker';

export function createBrowserServices({ apiUrl }) {
  return {
    ...createFakeServices(window.localStorage),
    apiUrl,
    appState,
    clock: { now: () => Date.now() },
    connectivity,
    crypto,
    documentPicker,
    fetch: (request) => window.fetch(request),
    fileStore,
    imagePicker,
    openConnection,
    openWebSocket: (url) => new WebSocket(url),
    preferences,
    sharing,
    TimePicker,
  };
}
