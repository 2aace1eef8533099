import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';

import {
  useLocalQuery,
  useLocalQueryOptions,
  useRuntimeMutation,
  useStoreMutation,
} from './useLocalData';
import { useCardStore, useRuntime } from './useRuntime';
import { ignoreRequestError } from '../api/errors';
import {
  createCard,
  deleteCard,
  getCard,
  listCards,
  listSearchableCards,
  updateCard,
} from '../lib/cards/cards';
import { readImage } from '../lib/cards/images';
import { filterBySearchQuery } from '../lib/search';
import { downloadImage } from '../lib/sync/imageTransfer';

const PAGE_SIZE = 50;
const IMAGE_RETRY_INTERVAL_MS = 3000;

function flattenPages({ pages }) {
  return pages.flat();
}

function useCardPages(deckId) {
  const store = useCardStore();
  return useInfiniteQuery({
    ...useLocalQueryOptions(['cardPages', deckId]),
    queryFn: ({ pageParam }) => listCards(store, deckId, { after: pageParam, limit: PAGE_SIZE }),
    initialPageParam: null,
    getNextPageParam: (page) => (page.length === PAGE_SIZE ? page.at(-1) : undefined),
    select: flattenPages,
    gcTime: 0,
  });
}

/** The whole deck is decrypted once, at the first keystroke; later keystrokes only filter it. */
function useCardSearch(deckId, searchQuery) {
  return useLocalQuery(['searchableCards', deckId], (store) => listSearchableCards(store, deckId), {
    enabled: searchQuery !== '',
    select: useCallback((cards) => filterBySearchQuery(cards, searchQuery), [searchQuery]),
    staleTime: Infinity,
    gcTime: 0,
    structuralSharing: false,
  });
}

/** Returns the query for a deck's rows: pages of all cards, or the matches of `searchQuery`. */
export function useDeckCards(deckId, searchQuery) {
  // Not deferred: FlashList changes its layouts during render, and throws if that is interrupted.
  const trimmedQuery = searchQuery.trim();
  const pages = useCardPages(deckId);
  const matches = useCardSearch(deckId, trimmedQuery);

  function loadNextPage() {
    if (!trimmedQuery && pages.hasNextPage) pages.fetchNextPage({ cancelRefetch: false });
  }

  return {
    cardsQuery: trimmedQuery ? matches : pages,
    isSearching: trimmedQuery !== '',
    loadNextPage,
  };
}

/** Reads the card once, so that a sync cannot change the form while it is being edited. */
export function useCardSnapshot(id) {
  const store = useCardStore();
  return useQuery({
    queryKey: ['cardSnapshot', id],
    queryFn: () => getCard(store, id),
    staleTime: Infinity,
    gcTime: 0,
  });
}

/** Updates `card`, or creates a card in `deckId` if it is undefined. */
export function useSaveCard({ card, deckId }) {
  return useStoreMutation((store, fields) =>
    card ? updateCard(store, card, fields) : createCard(store, deckId, fields),
  );
}

export function useDeleteCard() {
  return useStoreMutation(deleteCard);
}

export function usePickImage() {
  return useRuntimeMutation((runtime, source) => runtime.imagePicker.pickImage(source));
}

/** `data` is the JPEG as base64, or null while the image cannot be downloaded. */
export function useCardImage(id) {
  const runtime = useRuntime();
  const store = useCardStore();

  async function loadImage() {
    const storedImage = await readImage(store, id);
    if (storedImage) return storedImage;
    await downloadImage(runtime, id).catch(ignoreRequestError);
    return readImage(store, id);
  }

  return useQuery({
    queryKey: ['image', id],
    queryFn: loadImage,
    refetchInterval: (query) => query.state.data === null && IMAGE_RETRY_INTERVAL_MS,
    staleTime: Infinity,
    gcTime: 0,
  });
}
