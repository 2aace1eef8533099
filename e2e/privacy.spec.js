import { readFile } from 'node:fs/promises';

import { mapValues } from 'es-toolkit';

import {
  chooseImage,
  fillFields,
  findText,
  openTab,
  pressButton,
  rateShownCard,
  signUpAndCreateDeck,
} from './support/actions';
import { expect, test } from './support/fixtures';
import { ACCOUNT_PASSWORD, ENCRYPTION_PASSWORD } from '../test-support/devices';
import { addGpsTag, findMarkers } from '../test-support/privacy/markers';
import { readDeviceFiles, readServerImages } from '../test-support/privacy/storedData';
import { recordTraffic } from '../test-support/privacy/traffic';
import { listServerRows } from '../test-support/testServer';

const SECRETS = {
  deckName: 'MarkerDeckName',
  front: 'MarkerCardFront',
  back: 'MarkerCardBack',
  notes: 'MarkerCardNotes',
  gpsTag: 'MarkerGpsDatum',
  accountPassword: ACCOUNT_PASSWORD,
  encryptionPassword: ENCRYPTION_PASSWORD,
};

/** Random pixels make any slice of the JPEG's scan data unique. */
async function createNoiseJpeg(page) {
  const bytes = await page.evaluate(async () => {
    const canvas = new OffscreenCanvas(64, 64);
    const imageData = new ImageData(canvas.width, canvas.height);
    crypto.getRandomValues(imageData.data);
    canvas.getContext('2d').putImageData(imageData, 0, 0);
    const blob = await canvas.convertToBlob({ type: 'image/jpeg' });
    return new Uint8Array(await blob.arrayBuffer());
  });
  return Buffer.from(bytes);
}

function sliceScanData(jpeg) {
  const middleIndex = Math.floor(jpeg.length / 2);
  return jpeg.subarray(middleIndex, middleIndex + 48);
}

async function createAccountWithDeck(page) {
  const response = page.waitForResponse('**/auth/signup');
  await signUpAndCreateDeck(page, SECRETS.deckName);
  return (await (await response).json()).account;
}

/** Returns the JPEG that the app made from `photo`. */
async function addCardWithPhoto(page, photo) {
  await pressButton(page, 'Add card');
  await fillFields(page, { Front: SECRETS.front, Back: SECRETS.back, Notes: SECRETS.notes });
  const file = { name: 'photo.jpg', mimeType: 'image/jpeg', buffer: photo };
  const dataUri = await chooseImage(page, file);
  await pressButton(page, 'Save');
  return Buffer.from(dataUri.split(',')[1], 'base64');
}

/** Returns the content of the exported file. */
async function exportShownDeck(page) {
  await pressButton(page, 'Deck options');
  await pressButton(page, 'Export');
  await fillFields(page, { 'Encryption password': ENCRYPTION_PASSWORD });
  const download = page.waitForEvent('download');
  await pressButton(page, 'Export file');
  await pressButton(page, 'Done');
  return readFile(await (await download).path());
}

async function studyAndLock(page) {
  await pressButton(page, 'Study');
  await rateShownCard(page, 'Easy');
  await pressButton(page, 'Done');
  for (const tabName of ['Library', 'Progress', 'Settings']) await openTab(page, tabName);
  await pressButton(page, 'Lock now');
  await expect(findText(page, 'Your cards are locked')).toBeVisible();
}

test('the app contacts only the API and stores or sends no plaintext', async ({ page }) => {
  const traffic = await recordTraffic(page);
  const account = await createAccountWithDeck(page);
  const photo = addGpsTag(await createNoiseJpeg(page), SECRETS.gpsTag);

  const cardImage = await addCardWithPhoto(page, photo);
  const exportFile = await exportShownDeck(page);
  await studyAndLock(page);
  await expect
    .poll(() => listServerRows(account.id))
    .toMatchObject({ cards: [{}], card_images: [{}], review_logs: [{}] });

  const contentsByLocation = {
    requests: traffic.requests,
    webSocketFrames: traffic.webSocketFrames,
    consoleLines: traffic.consoleLines,
    serverRows: [JSON.stringify(await listServerRows(account.id))],
    serverImages: readServerImages(account.id),
    deviceFiles: await readDeviceFiles(page),
    exportFile: [exportFile],
    decryptedImage: [cardImage],
  };
  const markers = {
    ...SECRETS,
    photo: sliceScanData(photo),
    cardImage: sliceScanData(cardImage),
    // These three are not secret. Finding them shows that the search covers the real data.
    email: account.email,
    encryptedImage: contentsByLocation.serverImages[0].subarray(0, 48),
    cursorMessage: '{"cursor":0}',
  };
  expect(mapValues(contentsByLocation, (contents) => findMarkers(contents, markers))).toEqual({
    requests: ['email', 'encryptedImage'],
    webSocketFrames: ['cursorMessage'],
    consoleLines: [],
    serverRows: ['email'],
    serverImages: ['encryptedImage'],
    deviceFiles: ['email', 'encryptedImage'],
    exportFile: [],
    decryptedImage: ['cardImage'],
  });
  // The preview loads its own bundle from TEST_APP_URL.
  const expectedUrls = [process.env.TEST_API_URL, process.env.TEST_APP_URL];
  expect(traffic.hosts).toEqual(new Set(expectedUrls.map((url) => new URL(url).host)));
});
