import path from 'node:path';

import { WebSocket } from 'ws';

import { openNodeConnection } from './connection';
import { nodeCrypto } from './crypto';
import { createNodeDocumentPicker } from './documentPicker';
import {
  createFakeAppState,
  createFakeClock,
  createFakeConnectivity,
  createFakeImagePicker,
  createFakePreferences,
  createMemoryStorage,
} from './fakes';
import { createNodeFileStore } from './fileStore';
import { createNodeSharing } from './sharing';
import { createFakeServices } from '../../dev/createFakeServices';

/**
 * The services of one device under Node, with real SQLite, libsodium and HTTP. Its files are in
 * `directory`. The clock stands still until it is set or advanced.
 */
export function createNodeServices({ apiUrl, directory }) {
  const connectivity = createFakeConnectivity();
  return {
    ...createFakeServices(createMemoryStorage()),
    apiUrl,
    appState: createFakeAppState(),
    clock: createFakeClock(),
    connectivity,
    crypto: nodeCrypto,
    documentPicker: createNodeDocumentPicker(),
    async fetch(request) {
      if (!connectivity.isOnline) throw new TypeError('The device is offline');
      return fetch(request);
    },
    fileStore: createNodeFileStore(directory),
    imagePicker: createFakeImagePicker(),
    openConnection: async () => openNodeConnection(path.join(directory, 'hushcards.db')),
    // Unlike a phone's WebSocket, `ws` throws an error event that has no listener.
    openWebSocket: (url) => new WebSocket(url).on('error', () => {}),
    preferences: createFakePreferences(),
    sharing: createNodeSharing(directory),
  };
}
