import { useRuntime } from './useRuntime';
import { logError } from '../lib/logging';

/** Returns haptics that need not be awaited. A device without a vibrator rejects them. */
export function useHaptics() {
  const { haptics } = useRuntime();
  return {
    playImpact: () => haptics.playImpact().catch(logError),
    playSelection: () => haptics.playSelection().catch(logError),
    playSuccess: () => haptics.playSuccess().catch(logError),
  };
}
