import path from 'node:path';

import {
  corruptCard,
  createTestCard,
  createTestDeck,
  rateCardById,
  TEST_IMAGE,
} from '../../../../test-support/builders';
import {
  createLinkedDevice,
  createLocalDevice,
  createUnlockedDevice,
  getStore,
} from '../../../../test-support/devices';
import {
  buildExportText,
  exportToText,
  previewExportText,
} from '../../../../test-support/node/transfer';
import { decodeUtf8 } from '../../crypto/encoding';
import { uploadImages } from '../../sync/imageTransfer';
import { syncRows } from '../../sync/syncRows';
import { WrongPasswordError } from '../../vault/encryptionPassword';
import { TransferError } from '../errors';
import { MAX_FILE_BYTES, MAX_PAYLOAD_BYTES } from '../limits';
import { createPayloadWriter } from '../payload';

/** Returns a device that has a card, but whose image is only on the server. */
async function createDeviceWithMissingImage() {
  const deviceA = await createUnlockedDevice();
  await createTestCard(getStore(deviceA), { image: TEST_IMAGE });
  await syncRows(deviceA);
  await uploadImages(deviceA);
  const deviceB = await createLinkedDevice(deviceA);
  await syncRows(deviceB);
  return deviceB;
}

test('a deck without progress exports only its own content', async () => {
  const device = await createLocalDevice();
  const { id, deckId } = await createTestCard(getStore(device));
  await rateCardById(getStore(device), id, 'easy');
  await createTestDeck(getStore(device), { name: 'Private', cardCount: 1 });

  const text = await exportToText(device, { deckId, includesProgress: false });

  const { payload } = await previewExportText(device, text);
  expect(decodeUtf8(payload).split('\n')).toEqual([
    '{"type":"deck","name":"Capitals","icon":"layers"}',
    '{"type":"card","front":"Capital of Peru","back":"Lima"}',
    '',
  ]);
});

test('the file name has the date and no deck name', async () => {
  const device = await createLocalDevice();
  device.clock.setTime(new Date(2027, 2, 9, 12).getTime());

  await exportToText(device, { deckId: await createTestDeck(getStore(device)) });

  expect(path.basename(device.sharing.sharedPaths[0])).toBe('hushcards-2027-03-09.json');
});

test('a mistyped encryption password is rejected', async () => {
  const device = await createUnlockedDevice();

  const exporting = exportToText(device, { passwordKind: 'encryption', password: 'mistyped' });

  await expect(exporting).rejects.toThrow(WrongPasswordError);
});

test('a missing image is downloaded first', async () => {
  const device = await createDeviceWithMissingImage();

  const text = await exportToText(device);

  expect((await previewExportText(device, text)).imageCount).toBe(1);
});

test('an image that cannot be downloaded is reported', async () => {
  const device = await createDeviceWithMissingImage();
  device.connectivity.setOnline(false);

  await expect(exportToText(device)).rejects.toMatchObject({ omissions: { missingImageCount: 1 } });
});

test('allowsOmissions exports a card without its missing image', async () => {
  const device = await createDeviceWithMissingImage();
  device.connectivity.setOnline(false);

  const text = await exportToText(device, { allowsOmissions: true });

  expect(await previewExportText(device, text)).toMatchObject({ cardCount: 1, imageCount: 0 });
});

test('an image whose file is lost is reported', async () => {
  jest.spyOn(console, 'warn').mockReturnValueOnce();
  const device = await createLocalDevice();
  await createTestCard(getStore(device), { image: TEST_IMAGE });
  await device.fileStore.deleteAllImages();

  await expect(exportToText(device)).rejects.toMatchObject({ omissions: { missingImageCount: 1 } });
});

test('an unreadable card is reported', async () => {
  const device = await createLocalDevice();
  const card = await createTestCard(getStore(device));
  await corruptCard(device, card.id);

  const exporting = exportToText(device);

  await expect(exporting).rejects.toMatchObject({ omissions: { unreadableCardCount: 1 } });
});

test('a payload over MAX_PAYLOAD_BYTES is refused', () => {
  const writer = createPayloadWriter();
  const record = { image: 'A'.repeat(MAX_PAYLOAD_BYTES / 2) };
  writer.appendRecord(record);

  expect(() => writer.appendRecord(record)).toThrow(new TransferError('exportTooLarge'));
});

test('a payload of MAX_PAYLOAD_BYTES fits in MAX_FILE_BYTES', async () => {
  const emptyFile = await buildExportText(await createLocalDevice(), []);

  const fileByteCount = emptyFile.length + Math.ceil(MAX_PAYLOAD_BYTES / 3) * 4;

  expect(fileByteCount).toBeLessThanOrEqual(MAX_FILE_BYTES);
});
