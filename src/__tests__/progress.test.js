import { screen } from '@testing-library/react-native';

import { createDueDeck, listCardIds, rateCardById } from '../../test-support/builders';
import { TEST_TIME } from '../../test-support/devices';
import {
  findHeading,
  pressButton,
  pressControl,
  rateShownCard,
  renderUnlockedApp,
} from '../../test-support/screens';
import { getStudyDayStart } from '../lib/scheduling/studyDay';

/** Of five due cards, one was forgotten yesterday, three were recalled and one was not studied. */
async function addHistory(store) {
  store.clock.setTime(getStudyDayStart(TEST_TIME, -1));
  const ids = await listCardIds(store, await createDueDeck(store, { cardCount: 5 }));
  for (const [index, rating] of ['again', 'good', 'good', 'good'].entries()) {
    await rateCardById(store, ids[index], rating);
  }
  store.clock.setTime(TEST_TIME);
}

async function openProgress(addData) {
  await renderUnlockedApp(addData);
  await pressControl('tab', 'Progress');
}

test('the first review replaces the empty state', async () => {
  await openProgress((store) => createDueDeck(store, { cardCount: 1 }));
  await findHeading('No reviews yet');

  await pressButton('Go to your decks');
  await pressButton('Study all');
  await rateShownCard('Good');
  await pressButton('Done');
  await pressControl('tab', 'Progress');

  expect(await screen.findByText("You've studied today.")).toBeOnTheScreen();
});

test("the streak and today's forecast agree with Home", async () => {
  await renderUnlockedApp(addHistory);
  await screen.findByLabelText('Due today: 2');

  await pressButton('1-day streak');

  expect(await screen.findByText('1-day streak')).toBeOnTheScreen();
  expect(screen.getByLabelText('Today: 2 due')).toBeOnTheScreen();
});

test('recall is compared with the target', async () => {
  await openProgress(addHistory);

  expect(await screen.findByText('75%')).toBeOnTheScreen();
  expect(screen.getByText('Below target')).toBeOnTheScreen();
});

test('the charts have text equivalents', async () => {
  await openProgress(addHistory);

  expect(await screen.findByLabelText('Recall by week: Jan 4, 75%. Target 90%.')).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Activity by week: .*Jan 4, 4 reviews$/)).toBeOnTheScreen();
});

test('a most-forgotten card opens its editor', async () => {
  await openProgress(addHistory);

  await pressButton(/Forgotten/);

  expect(await screen.findByLabelText('Front')).toHaveDisplayValue('Question 1');
});
