import { useEffect, useRef } from 'react';

import { useDeduplicatedMutation, useRuntimeMutation } from './useLocalData';
import { generateDraft, saveDraft } from '../lib/cards/drafts';

/** The request is aborted by `cancelGeneration` and when the screen closes. */
export function useGenerateDraft() {
  const controllerRef = useRef(null);
  const generation = useRuntimeMutation((runtime, request) => {
    controllerRef.current = new AbortController();
    return generateDraft(runtime.createApi(controllerRef.current.signal), request);
  });
  useEffect(() => () => controllerRef.current?.abort(), []);

  function cancelGeneration() {
    controllerRef.current.abort();
    generation.reset();
  }

  return { generation, cancelGeneration };
}

export function useSaveDraft(draft) {
  return useDeduplicatedMutation((store, destination) => saveDraft(store, draft, destination));
}
