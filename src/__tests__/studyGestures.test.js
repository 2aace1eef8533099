import { screen, waitFor } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { createDueDeck } from '../../test-support/builders';
import { pressButton, rateShownCard, renderUnlockedApp } from '../../test-support/screens';
import { RATINGS } from '../lib/scheduling/scheduler';

let device;

beforeEach(async () => {
  device = await renderUnlockedApp((store) => createDueDeck(store, { cardCount: 2 }));
  await pressButton('Study all');
  await screen.findByText('Question 1');
});

async function revealAnswer() {
  await pressButton('Show answer');
  await screen.findByRole('button', { name: /^Good,/, disabled: false });
}

function swipeCard(translationX) {
  fireGestureHandler(getByGestureTestId('card-swipe'), [
    { state: State.BEGAN, translationX: 0 },
    { state: State.ACTIVE, translationX: 0 },
    { state: State.ACTIVE, translationX },
    { state: State.END, translationX },
  ]);
}

async function listRatingsOfFirstCard() {
  await screen.findByText('Question 2');
  const reviewLogs = await device.database.queryRows('SELECT rating FROM review_logs');
  return reviewLogs.map(({ rating }) => RATINGS[rating - 1]);
}

test.each([
  [90, 'good'],
  [-90, 'again'],
])('a swipe of %d points rates %s', async (translationX, expectedRating) => {
  await revealAnswer();

  swipeCard(translationX);

  expect(await listRatingsOfFirstCard()).toEqual([expectedRating]);
});

test('the swipe is disabled until the answer is shown', () => {
  expect(getByGestureTestId('card-swipe').config.enabled).toBe(false);
});

test('only a swipe that reaches the threshold plays the selection haptic', async () => {
  const playSelection = jest.spyOn(device.haptics, 'playSelection');
  await revealAnswer();

  swipeCard(-89);
  swipeCard(90);

  await screen.findByText('Question 2');
  expect(playSelection).toHaveBeenCalledTimes(1);
});

test('each rating and the end of the session play a haptic', async () => {
  const playImpact = jest.spyOn(device.haptics, 'playImpact');
  const playSuccess = jest.spyOn(device.haptics, 'playSuccess');

  await rateShownCard('Good');
  await rateShownCard('Good');

  await waitFor(() => expect(playSuccess).toHaveBeenCalledTimes(1));
  expect(playImpact).toHaveBeenCalledTimes(2);
});
