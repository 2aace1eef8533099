import { millisecondsInHour } from 'date-fns/constants';

import { importLibraryDeck } from '../src/lib/cards/libraryImport';
import { updateSettings } from '../src/lib/cards/settings';
import { getStudyDayStart } from '../src/lib/scheduling/studyDay';
import { rateCurrentCard, startStudySession } from '../src/lib/scheduling/studySession';

const HISTORY_DAY_COUNT = 90;
const SKIPPED_DAY_OFFSETS = [-79, -65, -64, -51, -38, -37, -24];
const LIBRARY_DECK_IDS = ['everyday-spanish', 'world-capitals', 'human-body', 'music-theory'];
const STUDY_TIME_OFFSET_MS = 15 * millisecondsInHour;
const CARD_DURATION_MS = 9000;

/** A deterministic mix of ratings in which about one in ten is Again. */
function chooseRating(ratingIndex) {
  if (ratingIndex % 11 === 0) return 'again';
  if (ratingIndex % 7 === 0) return 'hard';
  return ratingIndex % 13 === 0 ? 'easy' : 'good';
}

/** Adds four decks and three months of study that end yesterday. `store.clock` must be settable. */
export async function createDemoCollection(store, api) {
  const { clock } = store;
  const now = clock.now();
  let ratingCount = 0;

  async function studyDeck(deckId) {
    let session = await startStudySession(store, deckId);
    while (session.card) {
      clock.advanceTime(CARD_DURATION_MS);
      session = await rateCurrentCard(store, session, chooseRating(ratingCount));
      ratingCount += 1;
    }
  }

  clock.setTime(getStudyDayStart(now, -HISTORY_DAY_COUNT));
  await updateSettings(store, { newPerDay: 2 });
  const deckIds = [];
  for (const id of LIBRARY_DECK_IDS) {
    deckIds.push(await importLibraryDeck(store, await api.getLibraryDeck(id)));
  }

  for (let dayOffset = -HISTORY_DAY_COUNT; dayOffset < 0; dayOffset += 1) {
    if (SKIPPED_DAY_OFFSETS.includes(dayOffset)) continue;
    clock.setTime(getStudyDayStart(now, dayOffset) + STUDY_TIME_OFFSET_MS);
    // The day's new cards come from one deck, chosen round-robin.
    await studyDeck(deckIds.at(dayOffset % deckIds.length));
    await studyDeck(null);
  }
  clock.setTime(now);
  await updateSettings(store, { newPerDay: 10 });
}
