import { TIME_DEPENDENT, useLocalQuery, useStoreMutation } from './useLocalData';
import {
  createDeck,
  deleteDeck,
  getDeck,
  getDeckName,
  listDecks,
  updateDeck,
} from '../lib/cards/decks';
import { readHomeOverview } from '../lib/scheduling/homeOverview';
import { getStudyPlan } from '../lib/scheduling/studyPlan';

export function useHomeOverview() {
  return useLocalQuery(['home'], readHomeOverview, TIME_DEPENDENT);
}

export function useDecks() {
  return useLocalQuery(['decks'], listDecks);
}

export function useDeck(id) {
  return useLocalQuery(['deck', id], (store) => getDeck(store, id), TIME_DEPENDENT);
}

export function useDeckName(id) {
  return useLocalQuery(['deckName', id], (store) => getDeckName(store, id)).data;
}

export function useStudyPlan(deckId) {
  return useLocalQuery(['studyPlan', deckId], (store) => getStudyPlan(store, deckId), {
    gcTime: 0,
  });
}

/** Updates `deck`, or creates a deck if it is undefined. */
export function useSaveDeck(deck) {
  return useStoreMutation((store, fields) =>
    deck ? updateDeck(store, deck, fields) : createDeck(store, fields),
  );
}

export function useDeleteDeck(options) {
  return useStoreMutation(deleteDeck, options);
}
