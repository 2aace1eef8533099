import { setImmediate as flushPromises } from 'node:timers/promises';

import { millisecondsInDay } from 'date-fns/constants';

import { createUnlockedDevice } from '../../../../test-support/devices';
import { getStatus } from '../../../../test-support/session';
import {
  createTestNetwork,
  dropRequest,
  runBeforeResponse,
} from '../../../../test-support/sync/network';
import { signOut } from '../accountRemoval';
import { startTokenRefresh } from '../tokenRefresh';

const REFRESH = 'POST /auth/refresh';

let device;
let network;
let refreshSession;

beforeEach(async () => {
  network = createTestNetwork();
  device = await createUnlockedDevice(network.services);
  refreshSession = jest.spyOn(device.api, 'refreshSession');
});

async function runFirstRefresh() {
  startTokenRefresh(device);
  await Promise.allSettled([refreshSession.mock.results[0].value]);
  await flushPromises();
}

test('a start stores the refreshed token', async () => {
  // Within one second of the sign-up, the server would issue an identical token.
  network.interceptNext(REFRESH, async ({ send }) => {
    const response = await send();
    return Response.json({ ...(await response.json()), token: 'refreshed-token' });
  });

  await runFirstRefresh();

  expect(device.session.getState().token).toBe('refreshed-token');
  expect(await device.secureStore.readToken()).toBe('refreshed-token');
});

test.each([
  ['does not refresh within a day', millisecondsInDay - 1, 1],
  ['refreshes after a day', millisecondsInDay, 2],
])('a return to the foreground %s', async (_, elapsedMs, expectedRequestCount) => {
  await runFirstRefresh();
  device.clock.advanceTime(elapsedMs);

  device.appState.setForeground(true);

  expect(refreshSession).toHaveBeenCalledTimes(expectedRequestCount);
});

test('a failed refresh is repeated at the next return to the foreground', async () => {
  network.interceptAll(REFRESH, dropRequest);
  await runFirstRefresh();

  device.appState.setForeground(true);

  expect(refreshSession).toHaveBeenCalledTimes(2);
});

test('a sign-out during the refresh is not undone', async () => {
  network.interceptNext(
    REFRESH,
    runBeforeResponse(() => signOut(device)),
  );

  await runFirstRefresh();

  expect(getStatus(device)).toBe('signedOut');
  expect(await device.secureStore.readToken()).toBeNull();
});
