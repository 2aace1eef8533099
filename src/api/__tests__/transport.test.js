import { createApi } from '../client';
import { NetworkError } from '../errors';

function createTestApi(overrides) {
  return createApi({
    apiUrl: process.env.TEST_API_URL,
    fetch,
    getToken: () => 'invalid-token',
    onUnauthorized: jest.fn(),
    ...overrides,
  });
}

/** Like Expo's fetch on Android after a connection loss, it ignores the request's signal. */
async function fetchEndlessBody() {
  return new Response(new ReadableStream());
}

afterEach(() => jest.useRealTimers());

test('a response whose body never ends times out', async () => {
  jest.useFakeTimers();
  const api = createTestApi({ fetch: fetchEndlessBody });

  const request = api.pullChanges(0);
  jest.advanceTimersByTime(60_000);

  await expect(request).rejects.toThrow(NetworkError);
});

test('a response whose body never ends can be aborted', async () => {
  const controller = new AbortController();
  const api = createTestApi({ fetch: fetchEndlessBody, signal: controller.signal });

  const request = api.pullChanges(0);
  controller.abort();

  await expect(request).rejects.toThrow(NetworkError);
});

test('an aborted client sends no request', async () => {
  const fetchSpy = jest.fn();
  const api = createTestApi({ fetch: fetchSpy, signal: AbortSignal.abort() });

  await expect(api.pullChanges(0)).rejects.toThrow(NetworkError);

  expect(fetchSpy).not.toHaveBeenCalled();
});

test('a 401 for the current token is reported', async () => {
  const onUnauthorized = jest.fn();
  const api = createTestApi({ onUnauthorized });

  await expect(api.pullChanges(0)).rejects.toMatchObject({ status: 401 });

  expect(onUnauthorized).toHaveBeenCalledTimes(1);
});

test('a 401 for a token that was replaced during the request is not reported', async () => {
  const onUnauthorized = jest.fn();
  const getToken = jest.fn(() => 'new-token').mockReturnValueOnce('old-token');
  const api = createTestApi({ getToken, onUnauthorized });

  await expect(api.pullChanges(0)).rejects.toMatchObject({ status: 401 });

  expect(onUnauthorized).not.toHaveBeenCalled();
});
