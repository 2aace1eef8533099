import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useEffect, useId, useRef, useState } from 'react';

import { useRuntimeMutation } from './useLocalData';
import { useCardStore } from './useRuntime';
import { CancellationError } from '../lib/transfer/errors';
import { exportFile } from '../lib/transfer/exportFile';
import { importPayload, importTextDeck } from '../lib/transfer/importCards';
import { previewImport } from '../lib/transfer/importPreview';
import { pickImportFile } from '../lib/transfer/pickedFile';
import { createTask } from '../lib/transfer/task';
import { parseTextDeckAsync } from '../lib/transfer/textDeck';

/**
 * A mutation that calls `operation(runtime, variables, task)`, plus `progress` and `cancelTask`.
 * `progress` is null unless the task is running. Closing or locking the screen also cancels it.
 */
function useTaskMutation(operation, options) {
  const controllerRef = useRef(null);
  const [progress, setProgress] = useState(null);
  const cancelTask = () => controllerRef.current?.abort();
  const mutation = useRuntimeMutation((runtime, variables) => {
    // A double tap must not import twice.
    cancelTask();
    controllerRef.current = new AbortController();
    setProgress(null);
    const task = createTask({ signal: controllerRef.current.signal, onProgress: setProgress });
    return operation(runtime, variables, task);
  }, options);
  useEffect(() => () => controllerRef.current?.abort(), []);

  return {
    ...mutation,
    error: mutation.error instanceof CancellationError ? null : mutation.error,
    progress: mutation.isPending ? progress : null,
    cancelTask,
  };
}

export function useExportFile(options) {
  const store = useCardStore();
  return useTaskMutation(
    (runtime, values, task) => exportFile(runtime, store, values, task),
    options,
  );
}

export function usePickImportFile(options) {
  return useTaskMutation((runtime, _variables, task) => pickImportFile(runtime, task), options);
}

export function usePreviewImport(envelope) {
  return useTaskMutation(({ crypto }, { password }, task) =>
    previewImport(crypto, { envelope, password }, task),
  );
}

export function useImportPayload() {
  const store = useCardStore();
  return useTaskMutation((_runtime, options, task) => importPayload(store, options, task));
}

export function useImportTextDeck(cards) {
  const store = useCardStore();
  return useTaskMutation((_runtime, { name }, task) =>
    importTextDeck(store, { name, cards }, task),
  );
}

/** Parses `text` again when `options` change. Mount the calling component anew for another text. */
export function useTextDeck(text, options) {
  // The text itself is too large for a query key.
  const textId = useId();
  return useQuery({
    queryKey: ['textDeck', textId, options],
    queryFn: ({ signal }) => parseTextDeckAsync(text, options, createTask({ signal })),
    placeholderData: keepPreviousData,
    structuralSharing: false,
    staleTime: Infinity,
    gcTime: 0,
  });
}
