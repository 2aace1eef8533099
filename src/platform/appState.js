import { AppState } from 'react-native';

export const appState = {
  /**
   * Calls `listener(isForeground)` on each change, and at once if the app is in the background:
   * iOS mounts the app there to run the background task. Returns a function that unsubscribes.
   */
  subscribe(listener) {
    let wasForeground = true;

    function handleState(state) {
      // iOS reports 'inactive' during a Face ID prompt and on the way to or from the background.
      if (state !== 'active' && state !== 'background') return;
      const isForeground = state === 'active';
      if (isForeground === wasForeground) return;
      wasForeground = isForeground;
      listener(isForeground);
    }

    const subscription = AppState.addEventListener('change', handleState);
    handleState(AppState.currentState);
    return () => subscription.remove();
  },
};
