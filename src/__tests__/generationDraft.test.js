import { fireEvent, screen } from '@testing-library/react-native';

import { createTestDeck, failWrites } from '../../test-support/builders';
import { getStore } from '../../test-support/devices';
import {
  fillFields,
  findHeading,
  pressButton,
  pressButtonTwice,
  pressControl,
  renderUnlockedApp,
  triggerAutoLock,
  unlockApp,
} from '../../test-support/screens';

let device;

beforeEach(async () => {
  device = await renderUnlockedApp();
  await pressButton('Generate with AI');
  await pressButton('Baroque painters');
  fireEvent(screen.getByLabelText('Number of cards'), 'slidingComplete', 5);
  await pressButton('Generate 5 cards');
  await findHeading('Review draft');
});

test('closing the edit sheet keeps the edit', async () => {
  await pressButton(/^Edit: .*Night Watch/);
  await fillFields({ Front: 'Who painted The Jewish Bride?' });

  await pressButton('Close');

  expect(await screen.findByRole('checkbox', { name: /Jewish Bride/ })).toBeOnTheScreen();
});

test('an edited card is saved to a new deck named after the topic', async () => {
  await pressButton(/^Edit: .*Night Watch/);
  await fillFields({ Front: 'Who painted The Jewish Bride?' });
  await pressButton('Done');

  await pressButton('Add to deck (5)');
  await pressButton('Create deck');

  expect(await findHeading('Baroque painters')).toBeOnTheScreen();
  expect(await screen.findByText('Who painted The Jewish Bride?')).toBeOnTheScreen();
});

test('a double tap on an existing deck adds the checked cards once', async () => {
  await createTestDeck(getStore(device), { cardCount: 2 });
  await pressControl('checkbox', /Night Watch/);
  await pressButton('Add to deck (4)');

  await pressButtonTwice(/Capitals/);

  expect(await screen.findByLabelText('Cards: 6')).toBeOnTheScreen();
});

test('a deleted card leaves the draft', async () => {
  await pressButton(/^Delete: .*Night Watch/);

  expect(await screen.findByText('4 of 4 selected')).toBeOnTheScreen();
  expect(screen.queryByText(/Night Watch/)).toBeNull();
});

test('a draft without a checked card cannot be added', async () => {
  await pressButton('Select none');

  expect(await screen.findByRole('button', { name: 'Select at least one card' })).toBeDisabled();
});

test('discarding the draft returns to its topic', async () => {
  await pressButton('Go back');
  await findHeading('Discard draft?');

  await pressButton('Discard');

  expect(await screen.findByLabelText('Topic')).toHaveDisplayValue('Baroque painters');
});

test('a failed save keeps the draft for a retry', async () => {
  const restoreWrites = await failWrites(device);
  await pressButton('Add to deck (5)');
  await pressButton('Create deck');
  await screen.findByText('Your phone is out of storage');
  await restoreWrites();

  await pressButton('Create deck');

  expect(await screen.findByLabelText('Cards: 5')).toBeOnTheScreen();
});

test('the draft and its selection are kept across a lock', async () => {
  await pressControl('checkbox', /Night Watch/);
  await screen.findByText('4 of 5 selected');

  triggerAutoLock(device);
  await unlockApp();

  expect(await screen.findByText('4 of 5 selected')).toBeOnTheScreen();
});
