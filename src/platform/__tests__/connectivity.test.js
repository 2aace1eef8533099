import NetInfo from '@react-native-community/netinfo';

import { connectivity } from '../connectivity';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

beforeEach(jest.clearAllMocks);

test("NetInfo's reachability request is switched off before the first listener", () => {
  connectivity.subscribe(jest.fn());

  const { lastCall, invocationCallOrder } = NetInfo.configure.mock;
  expect(lastCall[0].reachabilityShouldRun()).toBe(false);
  expect(invocationCallOrder[0]).toBeLessThan(NetInfo.addEventListener.mock.invocationCallOrder[0]);
});

test.each([
  [true, true],
  [false, false],
  [null, true],
])('isConnected %s is reported as isOnline %s', (isConnected, isOnline) => {
  const listener = jest.fn();
  connectivity.subscribe(listener);
  const [emitState] = NetInfo.addEventListener.mock.lastCall;

  emitState({ isConnected, isInternetReachable: false });

  expect(listener).toHaveBeenCalledWith(isOnline);
});
