import { screen, waitFor } from '@testing-library/react-native';

import { failWrites } from '../../test-support/builders';
import { getStore } from '../../test-support/devices';
import {
  fillFields,
  findHeading,
  pressButton,
  pressButtonTwice,
  pressControl,
  renderUnlockedApp,
} from '../../test-support/screens';
import { listDecks } from '../lib/cards/decks';
import { importLibraryDeck } from '../lib/cards/libraryImport';

const LIBRARY_DECK_ID = 'world-capitals';

async function openLibrary(addData) {
  const device = await renderUnlockedApp(addData);
  await pressControl('tab', 'Library');
  await screen.findByText('World capitals');
  return device;
}

async function openPreview(addData) {
  const device = await openLibrary(addData);
  await pressButton(/World capitals/);
  return device;
}

test('a subject chip hides the other subjects', async () => {
  await openLibrary();

  await pressControl('radio', 'Arts');

  await waitFor(() => expect(screen.queryByText('World capitals')).not.toBeOnTheScreen());
  expect(screen.getByText('Music theory')).toBeOnTheScreen();
});

test('search keeps only the matching decks', async () => {
  await openLibrary();

  await fillFields({ 'Search decks': 'HIRAGANA' });

  await waitFor(() => expect(screen.queryByText('World capitals')).not.toBeOnTheScreen());
  expect(screen.getByText('Japanese hiragana')).toBeOnTheScreen();
});

test('a search without a match becomes a topic for AI generation', async () => {
  await openLibrary();
  await fillFields({ 'Search decks': 'Beekeeping in winter' });
  await findHeading('No matching decks');

  await pressButton('Generate with AI');

  expect(await screen.findByLabelText('Topic')).toHaveDisplayValue('Beekeeping in winter');
});

test('the library needs a connection, and loads once there is one', async () => {
  const device = await renderUnlockedApp();
  device.connectivity.setOnline(false);
  await pressControl('tab', 'Library');
  await findHeading('Library needs a connection');

  device.connectivity.setOnline(true);

  expect(await screen.findByText('World capitals')).toBeOnTheScreen();
});

test('the preview shows the first 10 cards', async () => {
  const device = await openPreview();

  const { cards } = await device.api.getLibraryDeck(LIBRARY_DECK_ID);

  expect(await screen.findByText(cards[9].front)).toBeOnTheScreen();
  expect(screen.queryByText(cards[10].front)).toBeNull();
});

test('a double tap on Import adds one deck', async () => {
  const device = await openPreview();

  await pressButtonTwice('Import');

  await screen.findByRole('button', { name: 'Study' });
  expect(await listDecks(getStore(device))).toMatchObject([{ sourceLibraryId: LIBRARY_DECK_ID }]);
});

test('a second import needs a confirmation', async () => {
  const device = await openPreview(async (store, api) =>
    importLibraryDeck(store, await api.getLibraryDeck(LIBRARY_DECK_ID)),
  );
  await pressButton('Import');
  await findHeading('Import it again?');

  await pressButton('Import again');

  await screen.findByRole('button', { name: 'Study' });
  expect(await listDecks(getStore(device))).toHaveLength(2);
});

test('a failed import shows the error', async () => {
  await failWrites(await openPreview());

  await pressButton('Import');

  expect(await screen.findByText('Your phone is out of storage')).toBeOnTheScreen();
});
