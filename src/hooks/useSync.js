import { keepPreviousData } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { useLocalQuery, useRuntimeMutation } from './useLocalData';
import { useRuntime } from './useRuntime';
import { estimateReviewLogCount } from '../db/reviewLogs';
import {
  describeRejectedItems,
  getSyncPhase,
  getSyncSummary,
  retrySync,
} from '../lib/sync/syncSummary';

export function useIsOnline() {
  return useStore(useRuntime().syncEngine.status, (status) => status.isOnline);
}

/** Queries the sync queue, and again whenever the status of a sync task changes. */
function useQueueQuery(name, readData) {
  const revision = useStore(useRuntime().syncEngine.status, (status) => status.revision);
  return useLocalQuery([name, revision], readData, {
    placeholderData: keepPreviousData,
    gcTime: 1000,
  }).data;
}

/** Returns `{phase, error, pendingCount, rejectedCount, lastSyncedAt}`, or undefined at first. */
export function useSyncStatus() {
  const { syncEngine } = useRuntime();
  return useQueueQuery('syncStatus', async (store) => {
    const summary = await getSyncSummary(store.database);
    const status = syncEngine.status.getState();
    return {
      ...summary,
      phase: getSyncPhase(status, summary),
      error: status.rows.error ?? status.uploads.error,
    };
  });
}

export function useRejectedItems() {
  return useQueueQuery('rejectedItems', describeRejectedItems) ?? [];
}

export function useDownloadedReviewCount() {
  return (
    useLocalQuery(['reviewCount'], (store) => estimateReviewLogCount(store.database)).data ?? 0
  );
}

export function useSyncNow() {
  return useRuntimeMutation(retrySync);
}

/** Returns true until this device has all of the account's cards and its settings. */
export function useIsFirstDownload() {
  return useSyncStatus()?.lastSyncedAt === null;
}
