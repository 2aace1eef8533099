import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';

import { waitUntil } from './polling';

export const SERVER_DIRECTORY = path.join(__dirname, '..', 'server');

/** Starts the real API on a temporary database and a free loopback port. */
export async function startTestServer() {
  const child = spawn('poetry', ['run', 'python', '-m', 'dev.test_server'], {
    cwd: SERVER_DIRECTORY,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  await once(child, 'spawn');
  const exit = once(child, 'exit');

  async function stopServer() {
    child.kill('SIGTERM');
    await exit;
  }

  for await (const line of createInterface(child.stdout)) {
    return { ...JSON.parse(line), stopServer };
  }
  throw new Error('dev.test_server exited before it printed its address');
}

/** Calls a route of server/dev/test_controls.py on the server at TEST_API_URL. */
async function callControlRoute(method, route) {
  const response = await fetch(`${process.env.TEST_API_URL}/test${route}`, { method });
  if (!response.ok) throw new Error(`${method} /test${route} returned ${response.status}`);
  return response.json();
}

/** Returns the account's PostgreSQL rows, keyed by table name. */
export function listServerRows(accountId) {
  return callControlRoute('GET', `/accounts/${accountId}/rows`);
}

export function purgeServerAccount(accountId, { afterDays }) {
  return callControlRoute('POST', `/accounts/${accountId}/purge?days=${afterDays}`);
}

export function backUpServerAccount(accountId) {
  return callControlRoute('POST', `/accounts/${accountId}/backup`);
}

export function restoreServerAccount(accountId) {
  return callControlRoute('POST', `/accounts/${accountId}/restore`);
}

async function findResetCode(email) {
  const messages = await callControlRoute('GET', `/mail?recipient=${encodeURIComponent(email)}`);
  return messages.at(-1)?.body.match(/\d{6}/)[0];
}

/** The server sends the mail after its response. */
export async function waitForResetCode(email) {
  await waitUntil(() => findResetCode(email));
  return findResetCode(email);
}
