import { createDeck } from './decks';

/** Copies a library deck into a new encrypted deck, and returns that deck's id. */
export function importLibraryDeck(store, { id, title, description, icon, cards }) {
  return createDeck(
    store,
    { name: title, description, icon, sourceLibraryId: id },
    cards.map(({ front, back, notes }) => ({ front, back, notes })),
  );
}
