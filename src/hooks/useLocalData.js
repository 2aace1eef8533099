/** The React Query hooks on which all other data hooks are built. */
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';

import { useCardStore, useRuntime } from './useRuntime';
import { combineCleanups, subscribeToEvent } from '../lib/events';

/** Query options for results that change with time alone, because cards fall due. */
export const TIME_DEPENDENT = { refetchInterval: 30_000 };

/** A covered screen does not refetch, so a rating never pays for the screens beneath Study. */
export function useLocalQueryOptions(key) {
  return { queryKey: ['local', ...key], subscribed: useIsFocused() };
}

/** Queries the card store with `readData(store)`, and again after every change. */
export function useLocalQuery(key, readData, options) {
  const store = useCardStore();
  return useQuery({ ...useLocalQueryOptions(key), queryFn: () => readData(store), ...options });
}

export function useLocalQueryInvalidation() {
  const { appState, events } = useRuntime();
  const queryClient = useQueryClient();
  useEffect(() => {
    const invalidateQueries = () => queryClient.invalidateQueries({ queryKey: ['local'] });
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

/** A mutation that calls `operation(runtime, variables)`. */
export function useRuntimeMutation(operation, options) {
  const runtime = useRuntime();
  return useMutation({ mutationFn: (variables) => operation(runtime, variables), ...options });
}
