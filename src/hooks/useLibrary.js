import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { useDecks } from './useDecks';
import { useDeduplicatedMutation } from './useLocalData';
import { useRuntime } from './useRuntime';
import { useIsOnline } from './useSync';
import { useDebouncedValue } from './useTimers';
import { importLibraryDeck } from '../lib/cards/libraryImport';

const SEARCH_DEBOUNCE_MS = 250;

export function useLibraryDecks(searchQuery) {
  const { api } = useRuntime();
  const debouncedQuery = useDebouncedValue(searchQuery.trim(), SEARCH_DEBOUNCE_MS);
  return useQuery({
    queryKey: ['libraryDecks', debouncedQuery],
    queryFn: async () => (await api.listLibraryDecks(debouncedQuery)).decks,
    placeholderData: keepPreviousData,
    enabled: useIsOnline(),
  });
}

export function useLibraryDeck(id) {
  const { api } = useRuntime();
  return useQuery({
    queryKey: ['libraryDeck', id],
    queryFn: () => api.getLibraryDeck(id),
    enabled: useIsOnline(),
  });
}

export function useImportedLibraryIds() {
  return new Set(useDecks().data?.map((deck) => deck.sourceLibraryId));
}

export function useImportLibraryDeck() {
  return useDeduplicatedMutation(importLibraryDeck);
}
