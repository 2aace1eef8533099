import path from 'node:path';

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
import { openNodeWebSocket } from './webSocket';
import { createFakeServices } from '../../dev/createFakeServices';

/**
 * The services of one device under Node, with real SQLite, libsodium and HTTP. Its files are in
 * `directory`. The clock changes only when it is set or advanced.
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
    openWebSocket: openNodeWebSocket,
    preferences: createFakePreferences(),
    sharing: createNodeSharing(directory),
  };
}
