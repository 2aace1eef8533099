import { screen } from '@testing-library/react-native';

import {
  corruptCard,
  createDueDeck,
  createTestCard,
  createTestDeck,
  failWrites,
  rateCardById,
  TEST_IMAGE,
} from '../../test-support/builders';
import {
  fillFields,
  findHeading,
  pressButton,
  pressButtonTwice,
  rateShownCard,
  renderUnlockedApp,
} from '../../test-support/screens';
import { updateSettings } from '../lib/cards/settings';

async function studyAllDecks(addData) {
  const device = await renderUnlockedApp(addData);
  await pressButton('Study all');
  return device;
}

function studyDueCards(cardCount) {
  return studyAllDecks((store) => createDueDeck(store, { cardCount }));
}

async function studyCapitalsDeck(addData) {
  await renderUnlockedApp(addData);
  await pressButton(/^Capitals/);
  await pressButton('Study');
}

test('Show answer reveals the back, the notes, the image and the intervals', async () => {
  await studyAllDecks((store) => createTestCard(store, { notes: 'Since 1535', image: TEST_IMAGE }));
  await screen.findByText('Capital of Peru');
  expect(screen.queryByText('Lima')).toBeNull();

  await pressButton('Show answer');

  expect(await screen.findByText('Lima')).toBeOnTheScreen();
  expect(screen.getByText('Since 1535')).toBeOnTheScreen();
  for (const name of [
    'Enlarge image',
    'Again, 1 min',
    'Hard, 6 min',
    'Good, 10 min',
    'Easy, 6 d',
  ]) {
    expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
  }
});

test('a new card rated Good returns with its back hidden', async () => {
  await studyAllDecks((store) => createTestCard(store));

  await rateShownCard('Good');

  expect(await screen.findByText('1 to repeat')).toBeOnTheScreen();
  expect(screen.getByText('Capital of Peru')).toBeOnTheScreen();
  expect(screen.queryByText('Lima')).toBeNull();
});

test('a double tap on a rating writes one review log', async () => {
  const device = await studyDueCards(2);
  await pressButton('Show answer');

  await pressButtonTwice(/^Good,/);
  await rateShownCard('Easy');

  await findHeading('Session complete');
  const reviewLogs = await device.database.queryRows('SELECT rating FROM review_logs ORDER BY 1');
  expect(reviewLogs).toEqual([{ rating: 3 }, { rating: 4 }]);
});

test('the summary shows the cards, the time spent and the count per rating', async () => {
  const device = await studyDueCards(2);
  await rateShownCard('Hard');
  await screen.findByText('1 / 2');
  device.clock.advanceTime(12_000);

  await rateShownCard('Easy');

  expect(await findHeading('Session complete')).toBeOnTheScreen();
  for (const label of ['Cards: 2', 'Time spent: 12 s', 'Again: 0', 'Hard: 1', 'Easy: 1']) {
    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  }
});

test('Undo on the summary reopens the card and corrects the counts', async () => {
  await studyDueCards(1);
  await rateShownCard('Easy');

  await pressButton('Undo last rating');
  await rateShownCard('Hard');

  expect(await screen.findByLabelText('Hard: 1')).toBeOnTheScreen();
  expect(screen.getByLabelText('Easy: 0')).toBeOnTheScreen();
});

test('Undo goes back through the whole session', async () => {
  await studyDueCards(3);
  await rateShownCard('Good');
  await rateShownCard('Good');
  await screen.findByText('Question 3');

  await pressButton('Undo');
  await screen.findByText('Question 2');
  await pressButton('Undo');

  expect(await screen.findByText('Question 1')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Undo' })).toBeDisabled();
});

test('a rating that cannot be saved keeps the card on screen', async () => {
  await failWrites(await studyDueCards(2));

  await rateShownCard('Good');

  expect(await screen.findByText('Your phone is out of storage')).toBeOnTheScreen();
  expect(screen.getByText('Question 1')).toBeOnTheScreen();
  expect(screen.getByText('0 / 2')).toBeOnTheScreen();
});

test('an edit during the session shows on the card', async () => {
  await studyDueCards(1);
  await pressButton('Edit card');

  await fillFields({ Front: 'Capital of Chile' });
  await pressButton('Save');

  expect(await screen.findByText('Capital of Chile')).toBeOnTheScreen();
});

test('deleting the card during the session shows the next one', async () => {
  await studyDueCards(2);
  await pressButton('Edit card');

  await pressButton('Delete');
  await pressButton('Delete card');

  expect(await screen.findByText('Question 2')).toBeOnTheScreen();
  expect(screen.getByText('0 / 1')).toBeOnTheScreen();
});

test('an unreadable card is explained', async () => {
  await studyAllDecks(async (store) => corruptCard(store, (await createTestCard(store)).id));

  expect(await screen.findByText('Unreadable card')).toBeOnTheScreen();
});

test('a deck with nothing due names the next review', async () => {
  await studyCapitalsDeck(async (store) =>
    rateCardById(store, (await createTestCard(store)).id, 'easy'),
  );

  expect(await findHeading('Nothing due')).toBeOnTheScreen();
  expect(screen.getByText('Next review in 6 days.')).toBeOnTheScreen();
});

test('a deck with new cards beyond the daily limit leads to that setting', async () => {
  await studyCapitalsDeck(async (store) => {
    const card = await createTestCard(store, {
      deckId: await createTestDeck(store, { cardCount: 1 }),
    });
    await rateCardById(store, card.id, 'easy');
    await updateSettings(store, { newPerDay: 1 });
  });
  await findHeading("That's all the new cards for today");

  await pressButton('Change the daily limit');

  expect(await screen.findByText('New cards per day')).toBeOnTheScreen();
});
