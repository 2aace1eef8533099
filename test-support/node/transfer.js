/** Exports, imports and builds files on a test device. */
import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { listSearchableCards } from '../../src/lib/cards/cards';
import { listDecks } from '../../src/lib/cards/decks';
import { encodeUtf8 } from '../../src/lib/crypto/encoding';
import { writeEnvelope } from '../../src/lib/transfer/envelope';
import { exportFile } from '../../src/lib/transfer/exportFile';
import { importPayload } from '../../src/lib/transfer/importCards';
import { previewImport } from '../../src/lib/transfer/importPreview';
import { encryptPayload } from '../../src/lib/transfer/payload';
import { pickImportFile } from '../../src/lib/transfer/pickedFile';
import { createTask } from '../../src/lib/transfer/task';
import { getStore } from '../devices';

export const FILE_PASSWORD = 'pass-1234';

/** Exports all data, unless `options` differ. Returns the file's text. */
export async function exportToText(device, options, task) {
  const defaults = {
    deckId: null,
    includesProgress: true,
    passwordKind: 'file',
    password: FILE_PASSWORD,
  };
  await exportFile(device, getStore(device), { ...defaults, ...options }, task);
  return readFile(device.sharing.sharedPaths.at(-1), 'utf8');
}

/** Returns the text of an export file whose payload is `records`, valid or not. */
export async function buildExportText({ crypto }, records) {
  const payload = encodeUtf8(records.map((record) => JSON.stringify(record)).join('\n'));
  const envelope = await encryptPayload(crypto, payload, FILE_PASSWORD);
  const parts = [];
  await writeEnvelope(crypto, envelope, (bytes) => parts.push(bytes), createTask());
  return Buffer.concat(parts).toString();
}

/** Sets the file that the device's document picker returns. */
export async function setPickedFile(device, name, content) {
  device.documentPicker.filePath = path.join(device.directory, name);
  await writeFile(device.documentPicker.filePath, content);
}

export async function previewExportText(device, text, password = FILE_PASSWORD) {
  await setPickedFile(device, 'export.json', text);
  const { envelope } = await pickImportFile(device);
  return previewImport(device.crypto, { envelope, password });
}

/** Returns the ids of the new decks. */
export async function importExportText(device, text, { password, includesSettings } = {}) {
  const { payload } = await previewExportText(device, text, password);
  return importPayload(getStore(device), { payload, includesSettings });
}

/** Returns the cards of all decks, by deck name and then in creation order. */
export async function listAllCards(device) {
  const store = getStore(device);
  const decks = await listDecks(store);
  return (await Promise.all(decks.map((deck) => listSearchableCards(store, deck.id)))).flat();
}
