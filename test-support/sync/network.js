import { openNodeWebSocket } from '../node/webSocket';

export const PUSH = 'POST /sync/push';
export const PULL = 'GET /sync/pull';

/**
 * The connection of one device to the real server. Pass `services` to the device.
 *
 * A route is a method and a path, and matches by prefix. A handler receives `{request, send}`,
 * where `send()` forwards the request to the server, and returns the response.
 */
export function createTestNetwork() {
  let interceptors = [];

  async function handleRequest(request) {
    const route = `${request.method} ${new URL(request.url).pathname}`;
    network.routes.push(route);
    const interceptor = interceptors.find(
      ({ routePrefix, remainingCount }) => remainingCount > 0 && route.startsWith(routePrefix),
    );
    if (!interceptor) return fetch(request);
    interceptor.remainingCount -= 1;
    return interceptor.handler({ request, send: (init) => fetch(request, init) });
  }

  function openWebSocket(url) {
    const socket = openNodeWebSocket(url);
    socket.on('message', (data) => network.cursors.push(JSON.parse(data).cursor));
    network.sockets.push(socket);
    return socket;
  }

  const network = {
    services: { fetch: handleRequest, openWebSocket },
    // The requests sent, the sockets opened and the cursors received through them.
    routes: [],
    sockets: [],
    cursors: [],
    interceptAll(routePrefix, handler) {
      interceptors.push({ routePrefix, handler, remainingCount: Infinity });
    },
    interceptNext(routePrefix, handler) {
      interceptors.push({ routePrefix, handler, remainingCount: 1 });
    },
    clearInterceptors() {
      interceptors = [];
    },
    clearRoutes() {
      network.routes = [];
    },
  };
  return network;
}

export async function dropRequest() {
  throw new TypeError('The request was dropped');
}

/** The server handles the request, but the device does not learn that. */
export async function dropResponse({ send }) {
  await (await send()).arrayBuffer();
  throw new TypeError('The response was dropped');
}

/** The request ends only when it is aborted. */
export function stallRequest({ request }) {
  return new Promise((_, reject) => {
    request.signal.addEventListener('abort', () => reject(request.signal.reason));
  });
}

export function respondWithStatus(status) {
  return async () => new Response(JSON.stringify({ detail: `Status ${status}` }), { status });
}

/** Runs `callback` after the server has handled the request, and before the device learns that. */
export function runBeforeResponse(callback) {
  return async ({ send }) => {
    const response = await send();
    await callback();
    return response;
  };
}

/** Makes the pushed row with `id` invalid, so that the server rejects it. */
export function corruptPushedRow(id) {
  return async ({ request, send }) => {
    const body = await request.clone().json();
    const row = [...body.decks, ...body.cards].find((pushedRow) => pushedRow.id === id);
    if (row) row.createdAt = -1;
    return send({ body: JSON.stringify(body) });
  };
}
