import { AppState } from 'react-native';

export const appState = {
  /** Calls `listener(isForeground)` on each change. Returns a function that unsubscribes. */
  subscribe(listener) {
    let wasForeground = AppState.currentState !== 'background';
    const subscription = AppState.addEventListener('change', (state) => {
      // iOS reports 'inactive' during a Face ID prompt and on the way to or from the background.
      const isForeground = state === 'inactive' ? wasForeground : state === 'active';
      if (isForeground === wasForeground) return;
      wasForeground = isForeground;
      listener(isForeground);
    });
    return () => subscription.remove();
  },
};
