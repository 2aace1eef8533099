import { ignoreNotFound } from './errors';
import { createTransport } from './transport';

/** @typedef {import('./schema').components['schemas']} Schemas */

const SYNC_TIMEOUT_MS = 60_000;
const IMAGE_TIMEOUT_MS = 120_000;
const GENERATION_TIMEOUT_MS = 60_000;

/** Returns one method per operationId. Each rejects with an ApiError or a NetworkError. */
export function createApi(transportOptions) {
  const { sendPublicRequest, sendRequest } = createTransport(transportOptions);

  function sendImageRequest(method, id, options) {
    const params = { path: { id } };
    return sendRequest(method, '/images/{id}', { params, timeoutMs: IMAGE_TIMEOUT_MS, ...options });
  }

  return {
    /** @type {(body: Schemas['Credentials']) => Promise<Schemas['SessionResponse']>} */
    signUp: (body) => sendPublicRequest('POST', '/auth/signup', { body }),
    /** @type {(body: Schemas['Credentials']) => Promise<Schemas['SessionResponse']>} */
    signIn: (body) => sendPublicRequest('POST', '/auth/signin', { body }),
    /** @type {(body: Schemas['ResetRequest']) => Promise<void>} */
    requestReset: (body) => sendPublicRequest('POST', '/auth/reset', { body }),
    /** @type {(body: Schemas['ResetConfirmation']) => Promise<Schemas['SessionResponse']>} */
    confirmReset: (body) => sendPublicRequest('POST', '/auth/reset/confirm', { body }),
    /** @type {() => Promise<Schemas['SessionResponse']>} */
    refreshSession: () => sendRequest('POST', '/auth/refresh'),
    signOut: () => sendRequest('POST', '/auth/signout'),
    deleteAccount: () => sendRequest('DELETE', '/account'),

    /** @type {(options?: {timeoutMs: number}) => Promise<Schemas['VaultData'] | null>} */
    getVault: (options) => sendRequest('GET', '/vault', options).catch(ignoreNotFound),
    /** @type {(body: Schemas['VaultData']) => Promise<Schemas['VaultData']>} */
    createVault: (body) => sendRequest('POST', '/vault', { body }),
    /** @type {(body: Schemas['VaultData']) => Promise<Schemas['VaultData']>} */
    replaceVault: (body) => sendRequest('PUT', '/vault', { body }),

    /** @type {(body: Schemas['PushRequest']) => Promise<Schemas['PushResponse']>} */
    pushChanges: (body) => sendRequest('POST', '/sync/push', { body, timeoutMs: SYNC_TIMEOUT_MS }),
    /** @type {(since: number) => Promise<Schemas['PullResponse']>} */
    pullChanges: (since) =>
      sendRequest('GET', '/sync/pull', {
        params: { query: { since } },
        timeoutMs: SYNC_TIMEOUT_MS,
      }),

    /** @type {(id: string) => Promise<boolean>} */
    checkImage: async (id) => (await sendImageRequest('HEAD', id).catch(ignoreNotFound)) !== null,
    uploadImage(id, uploadPart) {
      const body = new FormData();
      body.append('file', uploadPart);
      return sendImageRequest('PUT', id, { body });
    },
    /** @type {(id: string) => Promise<ArrayBuffer | null>} */
    downloadImage: (id) =>
      sendImageRequest('GET', id, { parseAs: 'arrayBuffer' }).catch(ignoreNotFound),

    /** @type {(query: string) => Promise<Schemas['LibraryResponse']>} */
    listLibraryDecks: (query) =>
      sendPublicRequest('GET', '/library', { params: { query: { q: query } } }),
    /** @type {(id: string) => Promise<Schemas['LibraryDeckResponse']>} */
    getLibraryDeck: (id) => sendPublicRequest('GET', '/library/{id}', { params: { path: { id } } }),

    /** @type {(body: Schemas['GenerationRequest']) => Promise<Schemas['GenerationResponse']>} */
    generateCards: (body) =>
      sendRequest('POST', '/ai/generate', { body, timeoutMs: GENERATION_TIMEOUT_MS }),
  };
}
