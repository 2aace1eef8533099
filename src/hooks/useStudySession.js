import { useQuery, useQueryClient } from '@tanstack/react-query';
import { Mutex } from 'async-mutex';
import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useId, useState } from 'react';

import { useCardStore, useRuntime } from './useRuntime';
import {
  rateCurrentCard,
  refreshStudySession,
  startStudySession,
  undoLastRating,
} from '../lib/scheduling/studySession';

/** The session is not a local query, so a sync never replaces the card on screen. */
export function useStudySession(deckId) {
  const store = useCardStore();
  const { appState, events } = useRuntime();
  const queryClient = useQueryClient();
  const sessionId = useId();
  const [mutex] = useState(() => new Mutex());
  const [stepError, setStepError] = useState(null);
  const sessionQuery = useQuery({
    queryKey: ['studySession', sessionId],
    queryFn: () => startStudySession(store, deckId),
    staleTime: Infinity,
    gcTime: 0,
    structuralSharing: false,
  });

  const applyStep = useCallback(
    (step) =>
      mutex.runExclusive(async () => {
        const session = queryClient.getQueryData(['studySession', sessionId]);
        if (!session) return;
        try {
          queryClient.setQueryData(['studySession', sessionId], await step(session));
          setStepError(null);
        } catch (error) {
          setStepError(error);
        }
      }),
    [mutex, queryClient, sessionId],
  );

  // The second tap of a double tap arrives for a session that has already advanced.
  function applyStepOnce(step) {
    const shownHistory = sessionQuery.data.history;
    return applyStep((session) => (session.history === shownHistory ? step(session) : session));
  }

  useFocusEffect(
    useCallback(() => {
      const refreshSession = () => applyStep((session) => refreshStudySession(store, session));
      refreshSession();
      return appState.subscribe((isForeground) => isForeground && refreshSession());
    }, [appState, applyStep, store]),
  );

  const isActive = Boolean(sessionQuery.data?.card);
  useEffect(() => (isActive ? () => events.emit('studyEnd') : undefined), [events, isActive]);

  return {
    sessionQuery,
    stepError,
    rateCard: (rating) => applyStepOnce((session) => rateCurrentCard(store, session, rating)),
    undoRating: () => applyStepOnce((session) => undoLastRating(store, session)),
  };
}
