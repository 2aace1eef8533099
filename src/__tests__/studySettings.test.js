import { fireEvent, screen } from '@testing-library/react-native';

import { createTestDeck, failWrites } from '../../test-support/builders';
import { pressButton, pressControl, renderUnlockedApp } from '../../test-support/screens';

let device;

beforeEach(async () => {
  device = await renderUnlockedApp((store) => createTestDeck(store, { cardCount: 25 }));
  await pressControl('tab', 'Settings');
});

test("the daily limit changes Home's count of new cards", async () => {
  await pressButton('Increase new cards per day');

  await pressControl('tab', 'Home');

  expect(await screen.findByLabelText('New: 21')).toBeOnTheScreen();
});

test('a lower target retention lengthens the intervals', async () => {
  fireEvent(await screen.findByLabelText('Target retention'), 'slidingComplete', 70);

  await pressControl('tab', 'Home');
  await pressButton('Study all');
  await pressButton('Show answer');

  expect(await screen.findByRole('button', { name: 'Easy, 22 d' })).toBeOnTheScreen();
});

test('a setting that cannot be saved returns to its stored value', async () => {
  await failWrites(device);

  await pressButton('Increase target retention');

  expect(await screen.findByText(/Your phone is out of storage/)).toBeOnTheScreen();
  expect(await screen.findByText('90%')).toBeOnTheScreen();
});
