import { once } from 'node:events';
import { createServer } from 'node:http';
import path from 'node:path';

import sirv from 'sirv';

import { startTestServer } from '../../test-support/testServer';

const PREVIEW_DIRECTORY = path.join(__dirname, '..', '..', 'dev', 'dist');

const LOCAL_START_HOUR = 12;

/** Returns a time zone in which it is midday, so that no run crosses the end of a study day. */
function findMiddayTimeZone() {
  // The sign of an Etc zone is inverted: Etc/GMT+5 is five hours behind UTC.
  const hoursBehindUtc = new Date().getUTCHours() - LOCAL_START_HOUR;
  return `Etc/GMT${hoursBehindUtc < 0 ? '' : '+'}${hoursBehindUtc}`;
}

/** Serves the API and the output of `npm run build:preview` on free loopback ports. */
export default async function setUpServers() {
  const apiServer = await startTestServer();
  const previewServer = createServer(sirv(PREVIEW_DIRECTORY, { single: true })).listen(
    0,
    '127.0.0.1',
  );
  await once(previewServer, 'listening');
  // The workers and their browsers inherit these variables.
  process.env.TZ = findMiddayTimeZone();
  process.env.TEST_API_URL = apiServer.apiUrl;
  process.env.TEST_IMAGE_DIRECTORY = apiServer.imageDirectory;
  process.env.TEST_APP_URL = `http://127.0.0.1:${previewServer.address().port}`;

  return async () => {
    previewServer.close();
    await apiServer.stopServer();
  };
}
