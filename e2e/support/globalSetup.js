import { once } from 'node:events';
import { createServer } from 'node:http';
import path from 'node:path';

import sirv from 'sirv';

import { startTestServer } from '../../test-support/testServer';

const PREVIEW_DIRECTORY = path.join(__dirname, '..', '..', 'dev', 'dist');

/** Serves the API and the output of `npm run build:preview` on free loopback ports. */
export default async function setUpServers() {
  const apiServer = await startTestServer();
  const previewServer = createServer(sirv(PREVIEW_DIRECTORY, { single: true })).listen(
    0,
    '127.0.0.1',
  );
  await once(previewServer, 'listening');
  process.env.TEST_API_URL = apiServer.apiUrl;
  process.env.TEST_IMAGE_DIRECTORY = apiServer.imageDirectory;
  process.env.TEST_APP_URL = `http://127.0.0.1:${previewServer.address().port}`;

  return async () => {
    previewServer.close();
    await apiServer.stopServer();
  };
}
