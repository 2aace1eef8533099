import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { LOCAL_KEY_PREFIX, useLocalQuery, useStoreMutation } from './useLocalData';
import { useRuntime } from './useRuntime';
import { useToast } from './useToast';
import { getSettings } from '../db/settings';
import { updateSettings } from '../lib/cards/settings';
import { logError } from '../lib/logging';
import { requestReminderPermission } from '../lib/reminders/reminders';

export function useSettings() {
  return useLocalQuery(['settings'], (store) => getSettings(store.database));
}

/** Shows the change at once, and reverts it if the write fails. */
export function useUpdateSettings() {
  const queryClient = useQueryClient();
  const { showErrorToast } = useToast();
  const queryKey = [LOCAL_KEY_PREFIX, 'settings'];
  return useStoreMutation(updateSettings, {
    onMutate: (changes) =>
      queryClient.setQueryData(queryKey, (settings) => ({ ...settings, ...changes })),
    onError(error) {
      showErrorToast(error);
      queryClient.invalidateQueries({ queryKey });
    },
  });
}

/** It is read again on each return to the foreground, such as from the system settings. */
export function useReminderPermission() {
  const { notifier } = useRuntime();
  return useLocalQuery(['reminderPermission'], notifier.getPermission);
}

/** Asks for permission once reminders are enabled, whether on this device or on another. */
export function useReminderPermissionPrompt() {
  const runtime = useRuntime();
  const isEnabled = useSettings().data?.reminderEnabled;
  const queryClient = useQueryClient();
  useEffect(() => {
    if (!isEnabled) return;
    requestReminderPermission(runtime).then(
      (permission) =>
        queryClient.setQueryData([LOCAL_KEY_PREFIX, 'reminderPermission'], permission),
      logError,
    );
  }, [isEnabled, runtime, queryClient]);
}
