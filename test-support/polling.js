import { setTimeout } from 'node:timers/promises';

const POLL_INTERVAL_MS = 5;
const WAIT_TIMEOUT_MS = 30_000;

/** Also works under Jest's fake timers, which do not replace node:timers/promises. */
export async function waitUntil(predicate) {
  const deadline = Date.now() + WAIT_TIMEOUT_MS;
  while (!(await predicate())) {
    if (Date.now() > deadline) throw new Error(`Timed out waiting for ${predicate}`);
    await setTimeout(POLL_INTERVAL_MS);
  }
}
