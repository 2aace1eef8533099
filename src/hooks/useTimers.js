import { useEffect, useState } from 'react';

import { useRuntime } from './useRuntime';

const COUNTDOWN_TICK_MS = 250;

/** Returns false until `delayMs` after the component mounted. */
export function useHasDelayElapsed(delayMs) {
  const [hasElapsed, setHasElapsed] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setHasElapsed(true), delayMs);
    return () => clearTimeout(timer);
  }, [delayMs]);
  return hasElapsed;
}

/** Returns the whole seconds left until `endTime`, and renders again as they pass. */
export function useCountdown(endTime) {
  const { clock } = useRuntime();
  const [tickCount, setTickCount] = useState(0);
  const remainingSeconds = Math.max(0, Math.ceil((endTime - clock.now()) / 1000));
  const isRunning = remainingSeconds > 0;

  useEffect(() => {
    if (!isRunning) return undefined;
    const timer = setTimeout(() => setTickCount(tickCount + 1), COUNTDOWN_TICK_MS);
    return () => clearTimeout(timer);
  }, [isRunning, tickCount]);

  return remainingSeconds;
}

export function useDebouncedValue(value, delayMs) {
  const [debouncedValue, setDebouncedValue] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedValue(value), delayMs);
    return () => clearTimeout(timer);
  }, [value, delayMs]);
  return debouncedValue;
}
