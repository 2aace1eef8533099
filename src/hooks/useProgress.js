import { TIME_DEPENDENT, useLocalQuery } from './useLocalData';
import { getProgress } from '../lib/progress/progress';
import { getStreak } from '../lib/progress/streak';

export function useStreak() {
  return useLocalQuery(['streak'], getStreak, TIME_DEPENDENT).data;
}

export function useProgress() {
  return useLocalQuery(['progress'], getProgress, TIME_DEPENDENT);
}
