import NetInfo from '@react-native-community/netinfo';

export const connectivity = {
  /** Calls `listener(isOnline)` with the current state and on each change. */
  subscribe(listener) {
    // By default NetInfo polls a Google address on iOS. isConnected needs no request.
    NetInfo.configure({ reachabilityShouldRun: () => false });
    return NetInfo.addEventListener((state) => listener(state.isConnected !== false));
  },
};
