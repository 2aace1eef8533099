import { buildImage, buildReviewSchedule } from '../../../../test-support/builders';
import { createLocalDevice } from '../../../../test-support/devices';
import {
  buildExportText,
  importExportText,
  listAllCards,
  previewExportText,
} from '../../../../test-support/node/transfer';
import vectors from '../../../../test-support/vectors/crypto.json';
import { MAX_IMAGE_BYTES } from '../../cards/schemas';

const { file: FILE } = vectors.export;
const DAMAGED = { reason: 'damaged' };
const DECK = { type: 'deck', name: 'Capitals' };
const CARD = { type: 'card', front: 'Capital of Peru', back: 'Lima' };
const TIME = Date.UTC(2027, 0, 1);
const SCHEDULE = buildReviewSchedule(TIME);
const LOG = { rating: 3, reviewedAt: TIME, elapsedDays: 0, scheduledDays: 1, prevState: 'new' };
const SETTINGS = {
  type: 'settings',
  reminderEnabled: false,
  reminderTime: '19:00',
  newPerDay: 20,
  targetRetention: 0.9,
};

const buildFileText = (changes) => JSON.stringify({ ...FILE, ...changes });

let device;

beforeEach(async () => {
  device = await createLocalDevice();
});

test.each([
  ['as published', JSON.stringify(FILE)],
  ['with its keys reversed', JSON.stringify(Object.fromEntries(Object.entries(FILE).reverse()))],
  ['with whitespace', `\uFEFF${JSON.stringify(FILE, null, '\t').replaceAll('":', '"\r\n:')}\n`],
])('the export vector imports %s', async (_description, text) => {
  await importExportText(device, text, { password: vectors.export.password });

  expect(await listAllCards(device)).toMatchObject([{ front: 'Capital of Peru', back: 'Lima' }]);
});

test('the preview counts the cards, images and reviews', async () => {
  const image = buildImage(MAX_IMAGE_BYTES).base64;
  const fullCard = { ...CARD, image, schedule: SCHEDULE, reviewLogs: [LOG] };
  const text = await buildExportText(device, [DECK, CARD, fullCard, SETTINGS]);

  const { decks, imageCount, reviewCount } = await previewExportText(device, text);

  expect({ decks, imageCount, reviewCount }).toMatchObject({
    decks: [{ name: 'Capitals', cardCount: 2 }],
    imageCount: 1,
    reviewCount: 1,
  });
});

test('a wrong password is rejected', async () => {
  const preview = previewExportText(device, JSON.stringify(FILE), 'pass-4321');

  await expect(preview).rejects.toMatchObject(DAMAGED);
});

test('kdfParams.N of 2^22 is rejected before derivation', async () => {
  device.crypto = { ...device.crypto, scrypt: jest.fn() };

  const preview = previewExportText(
    device,
    buildFileText({ kdfParams: { N: 2 ** 22, r: 8, p: 1 } }),
  );

  await expect(preview).rejects.toMatchObject(DAMAGED);
  expect(device.crypto.scrypt).not.toHaveBeenCalled();
});

test.each([
  ['an unknown version', buildFileText({ v: 2 })],
  ['another format', buildFileText({ format: 'notes' })],
  ['a short nonce', buildFileText({ nonce: 'AAAA' })],
  ['no ciphertext', buildFileText({ ciphertext: undefined })],
  ['an empty ciphertext', buildFileText({ ciphertext: '' })],
  ['invalid base64', buildFileText({ ciphertext: `!!!!${FILE.ciphertext}` })],
  ['a changed byte', buildFileText({ ciphertext: `A${FILE.ciphertext.slice(1)}` })],
  ['a missing end', JSON.stringify(FILE).slice(0, -10)],
])('a file with %s is rejected', async (_description, text) => {
  await expect(previewExportText(device, text)).rejects.toMatchObject(DAMAGED);
});

test.each([
  ['no record', []],
  ['a card before any deck', [CARD, DECK]],
  ['an unknown record type', [DECK, { type: 'note' }]],
  ['two settings records', [SETTINGS, SETTINGS]],
  ['a target retention of 1', [{ ...SETTINGS, targetRetention: 1 }]],
])('a payload with %s is rejected', async (_description, records) => {
  const text = await buildExportText(device, records);

  await expect(previewExportText(device, text)).rejects.toMatchObject(DAMAGED);
});

test.each([
  ['an empty back', { back: ' ' }],
  ['a PNG image', { image: 'iVBORw0KGgo=' }],
  ['an image that is not base64', { image: '/9j/!!!!' }],
  ['an oversized image', { image: buildImage(MAX_IMAGE_BYTES + 1).base64 }],
  ['a stability of 0', { schedule: { ...SCHEDULE, stability: 0 } }],
  ['a difficulty of 11', { schedule: { ...SCHEDULE, difficulty: 11 } }],
  ['a lastReview of 0', { schedule: { ...SCHEDULE, lastReview: 0 } }],
  ['a fractional due time', { schedule: { ...SCHEDULE, due: TIME + 0.5 } }],
  ['reps at the 32-bit limit', { schedule: { ...SCHEDULE, reps: 2 ** 31 - 1 } }],
  ['a rating of 5', { reviewLogs: [{ ...LOG, rating: 5 }] }],
  ['negative elapsedDays', { reviewLogs: [{ ...LOG, elapsedDays: -1 }] }],
])('a card with %s is rejected', async (_description, fields) => {
  const text = await buildExportText(device, [DECK, { ...CARD, ...fields }]);

  await expect(previewExportText(device, text)).rejects.toMatchObject(DAMAGED);
});
