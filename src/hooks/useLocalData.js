/** The React Query hooks on which all other data hooks are built. */
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect, useRef } from 'react';

import { useCardStore, useRuntime } from './useRuntime';
import { combineCleanups, subscribeToEvent } from '../lib/events';

/** The first element of the key of every query that a data change invalidates. */
export const LOCAL_KEY_PREFIX = 'local';

/** Query options for results that change with time alone, because cards fall due. */
export const TIME_DEPENDENT = { refetchInterval: 30_000 };

/**
 * An unfocused screen does not refetch, so a rating runs no query of the screens beneath Study. It
 * keeps its data, so a list does not return to its first page.
 */
export function useLocalQueryOptions(key, { enabled = true, ...options } = {}) {
  return { ...options, queryKey: [LOCAL_KEY_PREFIX, ...key], enabled: useIsFocused() && enabled };
}

/** Queries the card store with `readData(store)`, and again after every change. */
export function useLocalQuery(key, readData, options) {
  const store = useCardStore();
  return useQuery({ ...useLocalQueryOptions(key, options), queryFn: () => readData(store) });
}

async function invalidateLocalQueries(queryClient) {
  // Invalidation alone does not restart a first fetch, which may have read before the change.
  await queryClient.cancelQueries({
    queryKey: [LOCAL_KEY_PREFIX],
    predicate: (query) => query.state.data === undefined,
  });
  await queryClient.invalidateQueries({ queryKey: [LOCAL_KEY_PREFIX] });
}

export function useLocalQueryInvalidation() {
  const { appState, events } = useRuntime();
  const queryClient = useQueryClient();
  useEffect(() => {
    const invalidateQueries = () => invalidateLocalQueries(queryClient);
    return combineCleanups([
      subscribeToEvent(events, 'localChange', invalidateQueries),
      subscribeToEvent(events, 'remoteChange', invalidateQueries),
      appState.subscribe((isForeground) => isForeground && invalidateQueries()),
    ]);
  }, [appState, events, queryClient]);
}

/** A mutation that calls `operation(store, variables)`. */
export function useStoreMutation(operation, options) {
  const store = useCardStore();
  return useMutation({ mutationFn: (variables) => operation(store, variables), ...options });
}

/** A store mutation for inserts: the second call of a double tap shares the first one's result. */
export function useDeduplicatedMutation(operation) {
  const pendingResultRef = useRef(null);
  return useStoreMutation((store, variables) => {
    pendingResultRef.current ??= operation(store, variables).finally(() => {
      pendingResultRef.current = null;
    });
    return pendingResultRef.current;
  });
}

/** A mutation that calls `operation(runtime, variables)`. */
export function useRuntimeMutation(operation, options) {
  const runtime = useRuntime();
  return useMutation({ mutationFn: (variables) => operation(runtime, variables), ...options });
}
