import { truncate } from 'node:fs/promises';

import { screen } from '@testing-library/react-native';

import {
  buildExportText,
  FILE_PASSWORD,
  listAllCards,
  setPickedFile,
} from '../../test-support/node/transfer';
import {
  fillFields,
  pressButton,
  pressButtonTwice,
  pressControl,
  renderUnlockedApp,
} from '../../test-support/screens';
import { getSettings } from '../db/settings';

const RECORDS = [
  { type: 'deck', name: 'Capitals' },
  { type: 'card', front: 'Capital of Peru', back: 'Lima' },
  {
    type: 'settings',
    reminderEnabled: true,
    reminderTime: '08:30',
    newPerDay: 5,
    targetRetention: 0.8,
  },
];

async function openImport() {
  const device = await renderUnlockedApp();
  await pressControl('tab', 'Settings');
  await pressButton('Import file');
  return device;
}

async function openFile(name, content) {
  const device = await openImport();
  await setPickedFile(device, name, content);
  await pressButton('Choose a file');
  return device;
}

async function openExportFile(password) {
  const device = await openImport();
  await setPickedFile(device, 'backup.json', await buildExportText(device, RECORDS));
  await pressButton('Choose a file');
  await fillFields({ 'File password': password });
  await pressButton('Open file');
  return device;
}

test('a wrong file password shows an error', async () => {
  await openExportFile('pass-4321');

  expect(await screen.findByText('Wrong password or damaged file')).toBeOnTheScreen();
});

test("the file's settings are shown before the import", async () => {
  await openExportFile(FILE_PASSWORD);

  const description = '5 new cards a day, 80% target retention, reminder at 08:30';
  expect(await screen.findByText(description)).toBeOnTheScreen();
});

test('turning the switch off keeps the current settings', async () => {
  const device = await openExportFile(FILE_PASSWORD);

  await pressControl('switch', /Replace my settings/);
  await pressButton('Import 1 card');

  await screen.findByText('1 card imported');
  expect(await getSettings(device.database)).toMatchObject({ newPerDay: 20 });
});

test('a double tap imports once', async () => {
  const device = await openExportFile(FILE_PASSWORD);

  await pressButtonTwice('Import 1 card');

  await screen.findByText('1 card imported');
  expect(await listAllCards(device)).toHaveLength(1);
});

test("choosing the back's column for the front swaps the sides", async () => {
  const device = await openFile('Spanish.csv', 'perro,dog');

  await pressButton(/Front/);
  await pressControl('radio', /Column 2/);
  await screen.findByRole('button', { name: /Front.*Column 2/ });
  await pressButton('Import 1 card');

  await screen.findByText('1 card imported');
  expect(await listAllCards(device)).toMatchObject([{ front: 'dog', back: 'perro' }]);
});

test('a skipped row is listed with its number and reason', async () => {
  await openFile('Spanish.csv', 'perro,dog\ngato,');

  await pressButton(/1 skipped row/);

  expect(await screen.findByText('Row 2')).toBeOnTheScreen();
  expect(screen.getByText('The back is empty')).toBeOnTheScreen();
});

test.each([
  ['deck.txt', 'This file is saved as UTF-16'],
  ['deck.xlsx', 'This is a spreadsheet'],
  ['deck.apkg', 'This is an Anki package'],
])('an unreadable %s shows "%s"', async (name, title) => {
  await openFile(name, Buffer.from('\uFEFFperro\tdog', 'utf16le'));

  expect(await screen.findByText(title)).toBeOnTheScreen();
});

test('a file of 101 MB shows that it is too large', async () => {
  const device = await openImport();
  await setPickedFile(device, 'backup.json', '');
  await truncate(device.documentPicker.filePath, 101_000_000);

  await pressButton('Choose a file');

  expect(await screen.findByText('This file is too large')).toBeOnTheScreen();
});
