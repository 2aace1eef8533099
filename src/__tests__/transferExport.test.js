import { screen } from '@testing-library/react-native';

import { createTestCard } from '../../test-support/builders';
import { ENCRYPTION_PASSWORD } from '../../test-support/devices';
import {
  fillFields,
  pressButton,
  pressControl,
  renderUnlockedApp,
} from '../../test-support/screens';

async function openExport() {
  const device = await renderUnlockedApp((store) => createTestCard(store));
  await pressControl('tab', 'Settings');
  await pressButton('Export');
  await screen.findByText('All data');
  return device;
}

async function submitPassword(label, password) {
  await fillFields({ [label]: password });
  await pressButton('Export file');
}

test('the encryption password exports a file', async () => {
  const device = await openExport();

  await submitPassword('Encryption password', ENCRYPTION_PASSWORD);

  await screen.findByText('Export finished');
  expect(device.sharing.sharedPaths).toHaveLength(1);
});

test('progress is on for all data', async () => {
  await openExport();

  expect(screen.getByRole('switch', { name: /Include progress/ })).toBeChecked();
});

test('choosing one deck turns progress off', async () => {
  await openExport();

  await pressButton(/All data/);
  await pressControl('radio', /Capitals/);

  expect(await screen.findByRole('switch', { name: /Include progress/ })).not.toBeChecked();
});

test('a mistyped encryption password shows an error', async () => {
  await openExport();

  await submitPassword('Encryption password', 'mistyped');

  expect(await screen.findByText('Wrong password')).toBeOnTheScreen();
});

test('a file password needs 8 characters', async () => {
  await openExport();
  await pressControl('radio', /A separate password/);

  await submitPassword('File password', '1234567');

  expect(await screen.findByText('Use at least 8 characters')).toBeOnTheScreen();
});

test('choosing a separate password clears the typed encryption password', async () => {
  await openExport();
  await fillFields({ 'Encryption password': ENCRYPTION_PASSWORD });

  await pressControl('radio', /A separate password/);

  expect(await screen.findByLabelText('File password')).toHaveDisplayValue('');
});

test('an export without a missing image is confirmed, then marked incomplete', async () => {
  const device = await openExport();
  await device.database.runScript('UPDATE cards SET imageId = id');
  await submitPassword('Encryption password', ENCRYPTION_PASSWORD);

  await pressButton('Export anyway');

  expect(await screen.findByText('It leaves out 1 missing image.')).toBeOnTheScreen();
});
