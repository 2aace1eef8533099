/** Protects a form's input from back navigation and from a lock. */
import { useQueryClient } from '@tanstack/react-query';
import { router, useLocalSearchParams, useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { useCardStore } from './useRuntime';
import { logError } from '../lib/logging';
import { registerForm, takeUnsavedInput } from '../lib/vault/unsavedInput';

const RESTORED_INPUT_KEY = ['restoredInput'];

/** Returns the state for a DiscardSheet. Call `allowLeaving` before navigating after a save. */
export function useDiscardGuard(hasUnsavedInput) {
  const navigation = useNavigation();
  const isLeavingRef = useRef(false);
  const [blockedAction, setBlockedAction] = useState(null);

  usePreventRemove(hasUnsavedInput, ({ data }) => {
    if (isLeavingRef.current) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });

  return {
    sheet: { isOpen: blockedAction !== null, close: () => setBlockedAction(null) },
    discardInput: () => navigation.dispatch(blockedAction),
    allowLeaving() {
      isLeavingRef.current = true;
    },
  };
}

/** At a lock, stores the JSON value that `readValue` returns, unless it is null. */
export function usePreservedInput(pathname, readValue) {
  const store = useCardStore();
  const params = useLocalSearchParams();
  const readInput = useEffectEvent(() => {
    const value = readValue();
    return value && { href: { pathname, params }, value };
  });
  useEffect(() => registerForm(store, () => readInput()), [store]);
}

/** Returns the value that usePreservedInput stored, if this screen was reopened for it. */
export function useRestoredInput() {
  const queryClient = useQueryClient();
  const [value] = useState(() => queryClient.getQueryData(RESTORED_INPUT_KEY));
  useEffect(() => queryClient.removeQueries({ queryKey: RESTORED_INPUT_KEY }), [queryClient]);
  return value;
}

/** After an unlock, reopens the form that had unsaved input. */
export function useInputRestoration() {
  const store = useCardStore();
  const queryClient = useQueryClient();
  useEffect(() => {
    takeUnsavedInput(store).then((input) => {
      if (!input) return;
      queryClient.setQueryData(RESTORED_INPUT_KEY, input.value);
      router.navigate(input.href);
    }, logError);
  }, [store, queryClient]);
}
