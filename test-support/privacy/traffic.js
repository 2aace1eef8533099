/** Records what a Playwright page sends, receives through WebSockets and logs, from now on. */
export async function recordTraffic(page) {
  const traffic = { hosts: new Set(), requests: [], webSocketFrames: [], consoleLines: [] };

  page.context().on('request', (request) => {
    const { host, protocol } = new URL(request.url());
    if (['blob:', 'data:'].includes(protocol)) return;
    traffic.hosts.add(host);
    traffic.requests.push(request.url(), JSON.stringify(request.headers()));
  });
  page.on('websocket', (socket) => {
    traffic.hosts.add(new URL(socket.url()).host);
    socket.on('framesent', ({ payload }) => traffic.webSocketFrames.push(payload));
    socket.on('framereceived', ({ payload }) => traffic.webSocketFrames.push(payload));
  });
  page.on('console', (message) => traffic.consoleLines.push(message.text()));

  // Playwright's request events omit the files of a multipart body, so the page reports each body.
  await page.exposeFunction('recordRequestBody', (bytes) => {
    traffic.requests.push(Buffer.from(bytes));
  });
  await page.addInitScript(() => {
    const sendRequest = window.fetch;
    window.fetch = async (...args) => {
      const request = new Request(...args);
      await window.recordRequestBody([...new Uint8Array(await request.clone().arrayBuffer())]);
      return sendRequest(request);
    };
  });
  return traffic;
}
