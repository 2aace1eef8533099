import { useEffect, useState } from 'react';
import { useSharedValue, withTiming } from 'react-native-reanimated';

import { durations } from '../theme';

/** Animates `progress` between 0 and 1. `isMounted` stays true until the exit has finished. */
export function useTransitionProgress(isOpen) {
  const progress = useSharedValue(0);
  const [isMounted, setIsMounted] = useState(isOpen);
  if (isOpen && !isMounted) setIsMounted(true);

  useEffect(() => {
    if (!isMounted) return undefined;
    progress.set(withTiming(isOpen ? 1 : 0, { duration: durations.overlay }));
    if (isOpen) return undefined;
    const timer = setTimeout(() => setIsMounted(false), durations.overlay);
    return () => clearTimeout(timer);
  }, [isOpen, isMounted, progress]);

  return { isMounted, progress };
}
