import { getRetryDelayMs } from './retryingTask';

// The server closes with this code when the token is invalid or revoked.
const POLICY_VIOLATION_CODE = 1008;

/** Keeps a WebSocket open, reconnecting with backoff. Returns a function that closes it. */
export function connectLiveUpdates({ apiUrl, openWebSocket, session }, { onCursor, onRejected }) {
  let socket;
  let reconnectTimer;
  let failureCount = 0;

  function openSocket() {
    socket = openWebSocket(`${apiUrl.replace(/^http/, 'ws')}/sync/live`);
    socket.onopen = () => socket.send(JSON.stringify({ token: session.getState().token }));
    socket.onmessage = ({ data }) => {
      failureCount = 0;
      onCursor(JSON.parse(data).cursor);
    };
    // A close event follows every error event, so errors need no handler.
    socket.onclose = ({ code }) => {
      failureCount += 1;
      reconnectTimer = setTimeout(openSocket, getRetryDelayMs(failureCount));
      if (code === POLICY_VIOLATION_CODE) onRejected();
    };
  }

  openSocket();
  return () => {
    clearTimeout(reconnectTimer);
    socket.onopen = null;
    socket.onmessage = null;
    socket.onclose = null;
    socket.close();
  };
}
