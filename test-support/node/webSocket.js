import { WebSocket } from 'ws';

export function openNodeWebSocket(url) {
  // Unlike a phone's WebSocket, `ws` throws an error event that has no listener.
  return new WebSocket(url).on('error', () => {});
}
