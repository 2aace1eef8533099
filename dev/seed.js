/** Creates the demo account on the dev server, unless it exists, and prints its login. */
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { retry } from 'es-toolkit';

import { DEMO_LOGIN } from './demoAccount';
import { createDemoCollection } from './demoCollection';
import { hasStatus } from '../src/api/errors';
import { signUp } from '../src/lib/account/authentication';
import { createRuntime } from '../src/lib/runtime';
import { syncRows } from '../src/lib/sync/syncRows';
import { createVault } from '../src/lib/vault/vaultSetup';
import { createNodeServices } from '../test-support/node/createNodeServices';

const API_URL = `http://127.0.0.1:${process.env.API_PORT ?? 8000}`;

async function createDemoAccount(runtime) {
  await signUp(runtime, DEMO_LOGIN);
  await createVault(runtime, DEMO_LOGIN.encryptionPassword);
  await createDemoCollection(runtime.session.getState().store, runtime.api);
  await syncRows(runtime);
}

async function main() {
  await retry(() => fetch(`${API_URL}/health`), { retries: 120, delay: 500 });
  const directory = await mkdtemp(path.join(tmpdir(), 'hushcards-seed-'));
  const runtime = await createRuntime(createNodeServices({ apiUrl: API_URL, directory }));
  try {
    await createDemoAccount(runtime);
  } catch (error) {
    if (!hasStatus(error, 409)) throw error;
  } finally {
    await runtime.database.closeConnection();
    await rm(directory, { recursive: true });
  }
  console.log(`Demo account: ${DEMO_LOGIN.email}`);
  console.log(`Password: ${DEMO_LOGIN.password}`);
  console.log(`Encryption password: ${DEMO_LOGIN.encryptionPassword}`);
}

main();
