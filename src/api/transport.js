import createClient from 'openapi-fetch';

import { ApiError, hasStatus, NetworkError } from './errors';

const DEFAULT_TIMEOUT_MS = 15_000;

function rejectOnAbort(signal) {
  return new Promise((_, reject) => {
    signal.addEventListener('abort', () => reject(new Error('The request was aborted')));
  });
}

/** Adds timeouts, cancellation, the bearer token and typed errors to openapi-fetch. */
export function createTransport({ apiUrl, fetch, signal, getToken, onUnauthorized }) {
  /** @type {import('openapi-fetch').Client<import('./schema').paths>} */
  const client = createClient({ baseUrl: apiUrl, fetch });

  async function sendPublicRequest(method, path, options = {}) {
    const { timeoutMs = DEFAULT_TIMEOUT_MS, ...init } = options;
    if (signal?.aborted) throw new NetworkError(`${method} ${path} was aborted`);
    const controller = new AbortController();
    const abortRequest = () => controller.abort();
    const timer = setTimeout(abortRequest, timeoutMs);
    signal?.addEventListener('abort', abortRequest);

    let result;
    try {
      // On Android, Expo's fetch never settles the read of an interrupted body, even if aborted.
      result = await Promise.race([
        rejectOnAbort(controller.signal),
        client[method](path, { ...init, signal: controller.signal }),
      ]);
    } catch (cause) {
      throw new NetworkError(`${method} ${path} did not complete`, { cause });
    } finally {
      clearTimeout(timer);
      signal?.removeEventListener('abort', abortRequest);
    }
    if (!result.response.ok) throw new ApiError(result.response.status, result.error?.detail);
    return result.data;
  }

  async function sendRequest(method, path, options) {
    const token = getToken();
    if (!token) throw new ApiError(401, 'There is no session token');
    try {
      const headers = { Authorization: `Bearer ${token}` };
      return await sendPublicRequest(method, path, { ...options, headers });
    } catch (error) {
      // A late 401 for a replaced token must not end the current session.
      if (hasStatus(error, 401) && token === getToken()) await onUnauthorized();
      throw error;
    }
  }

  return { sendPublicRequest, sendRequest };
}
