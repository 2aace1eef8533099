import { screen } from '@testing-library/react-native';

import {
  corruptCard,
  createTestCard,
  createTestDeck,
  failWrites,
  TEST_IMAGE,
} from '../../test-support/builders';
import {
  fillFields,
  findHeading,
  pressButton,
  pressButtonTwice,
  renderUnlockedApp,
} from '../../test-support/screens';

const CARD_INPUT = { Front: 'Capital of Peru', Back: 'Lima' };

async function openNewCard() {
  const device = await renderUnlockedApp((store) => createTestDeck(store));
  await pressButton(/^Capitals/);
  await pressButton('Add card');
  return device;
}

async function openStoredCard(fields) {
  await renderUnlockedApp((store) => createTestCard(store, fields));
  await pressButton(/^Capitals/);
  await pressButton(/Capital of Peru/);
}

test('a double tap on Save adds one new card', async () => {
  await openNewCard();
  await fillFields(CARD_INPUT);

  await pressButtonTwice('Save');

  expect(await screen.findByText('Capital of Peru')).toBeOnTheScreen();
  expect(screen.getByLabelText('New: 1')).toBeOnTheScreen();
});

test('the front and the back are required', async () => {
  await openNewCard();

  await pressButton('Save');

  expect(await screen.findByText('Write something on the front')).toBeOnTheScreen();
  expect(screen.getByText('Write something on the back')).toBeOnTheScreen();
});

test('text over the limit is rejected and not cut', async () => {
  await openNewCard();
  await fillFields({ ...CARD_INPUT, Back: 'x'.repeat(2001) });

  await pressButton('Save');

  expect(await screen.findByText('Use at most 2,000 characters')).toBeOnTheScreen();
  expect(screen.getByText('2,001 / 2,000')).toBeOnTheScreen();
});

test('Save and add another empties the form for a second card', async () => {
  await openNewCard();
  await fillFields({ ...CARD_INPUT, Notes: 'Since 1535' });

  await pressButton('Save and add another');
  await screen.findByText('Card saved');
  expect(screen.getByLabelText('Notes')).toHaveDisplayValue('');
  await fillFields({ Front: 'Capital of Chile', Back: 'Santiago' });
  await pressButton('Save');

  expect(await screen.findByLabelText('Cards: 2')).toBeOnTheScreen();
});

test('a failed save keeps the input for a retry', async () => {
  const restoreWrites = await failWrites(await openNewCard());
  await fillFields(CARD_INPUT);
  await pressButton('Save');
  await screen.findByText('Your phone is out of storage');
  await restoreWrites();

  await pressButton('Save');

  expect(await screen.findByText('Capital of Peru')).toBeOnTheScreen();
});

describe('going back with unsaved input', () => {
  beforeEach(async () => {
    await openNewCard();
    await fillFields(CARD_INPUT);
    await pressButton('Go back');
  });

  test('Keep editing keeps the input', async () => {
    await pressButton('Keep editing');

    expect(await screen.findByLabelText('Front')).toHaveDisplayValue('Capital of Peru');
  });

  test('Discard returns to the unchanged deck', async () => {
    await pressButton('Discard');

    expect(await findHeading('Add your first card')).toBeOnTheScreen();
  });
});

test("an edit shows in the deck's list", async () => {
  await openStoredCard();

  await fillFields({ Front: 'Capital of Chile' });
  await pressButton('Save');

  expect(await screen.findByText('Capital of Chile')).toBeOnTheScreen();
});

test('Delete removes the card after a confirmation that names it', async () => {
  await openStoredCard();
  await pressButton('Delete');
  await findHeading('Delete “Capital of Peru”?');

  await pressButton('Delete card');

  expect(await findHeading('Add your first card')).toBeOnTheScreen();
});

test('an unreadable card can be deleted', async () => {
  await renderUnlockedApp(async (store) => corruptCard(store, (await createTestCard(store)).id));
  await pressButton(/^Capitals/);
  await pressButton(/Unreadable card/);

  await pressButton('Delete');
  await pressButton('Delete card');

  expect(await findHeading('Add your first card')).toBeOnTheScreen();
});

test('an image from the gallery is saved with the card', async () => {
  const device = await openNewCard();
  device.imagePicker.result = { status: 'picked', ...TEST_IMAGE };
  await fillFields(CARD_INPUT);

  await pressButton('Gallery');
  await screen.findByLabelText('Enlarge image');
  await pressButton('Save');

  expect(await screen.findByLabelText('Has an image')).toBeOnTheScreen();
});

test('Remove image offers the camera and the gallery again', async () => {
  await openStoredCard({ image: TEST_IMAGE });
  await screen.findByLabelText('Enlarge image');

  await pressButton('Remove image');

  expect(await screen.findByRole('button', { name: 'Camera' })).toBeOnTheScreen();
  expect(screen.queryByLabelText('Enlarge image')).toBeNull();
});

test('a denied camera permission is explained', async () => {
  const device = await openNewCard();
  device.imagePicker.result = { status: 'denied' };

  await pressButton('Camera');

  expect(await screen.findByText('No camera access')).toBeOnTheScreen();
});
