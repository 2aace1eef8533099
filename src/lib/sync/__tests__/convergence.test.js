import { millisecondsInDay } from 'date-fns/constants';
import * as fc from 'fast-check';

import { disposeTestDevices } from '../../../../test-support/devices';
import { readCollection, splitIntoGroups } from '../../../../test-support/sync/collection';
import { createSyncedDevices, syncDevices } from '../../../../test-support/sync/devices';
import { runHistory } from '../../../../test-support/sync/history';
import { PULL, PUSH } from '../../../../test-support/sync/network';
import { createOracle } from '../../../../test-support/sync/oracle';
import { summarizeQueue } from '../../../db/syncQueue';
import { RATINGS } from '../../scheduling/scheduler';

const HISTORY_COUNT = Number(process.env.SYNC_HISTORY_COUNT ?? 20);
const SEED = Number(process.env.SYNC_HISTORY_SEED ?? 1);
// Leaves time to shrink a failing history.
const TIMEOUT_MS = 300_000 + HISTORY_COUNT * 5000;
const DEVICE_COUNT = 3;
const CLOCK_OFFSETS_MS = [3000, 40 * millisecondsInDay, 365 * millisecondsInDay];

const WRITE_WEIGHTS = {
  rateCard: 5,
  editCard: 4,
  undoRating: 3,
  createCard: 3,
  deleteCard: 2,
  createDeck: 1,
  renameDeck: 1,
  deleteDeck: 1,
  changeSettings: 1,
};

const STEP_WEIGHTS = {
  writeRows: 14,
  syncDevice: 3,
  writeDuringRequest: 2,
  purgeTombstones: 2,
  skewClock: 2,
  dropPushResponse: 1,
  dropPullResponse: 1,
  restartDevice: 1,
};

// Every device starts with the same few rows, so that conflicts are frequent.
const INITIAL_STEPS = [
  ...['createDeck', 'createDeck', 'createCard', 'createCard', 'createCard'].map(
    (name, rowIndex) => ({ type: 'writeRows', deviceIndex: 0, write: { name, rowIndex } }),
  ),
  ...[0, 1, 2].map((deviceIndex) => ({ type: 'syncDevice', deviceIndex })),
];

function buildWeightedArbitrary(weights) {
  return fc.oneof(
    ...Object.entries(weights).map(([name, weight]) => ({ arbitrary: fc.constant(name), weight })),
  );
}

// Each type of step reads only the fields that it needs.
const stepArbitrary = fc.record({
  type: buildWeightedArbitrary(STEP_WEIGHTS),
  deviceIndex: fc.nat(DEVICE_COUNT - 1),
  write: fc.record({
    name: buildWeightedArbitrary(WRITE_WEIGHTS),
    rowIndex: fc.nat(5),
    rating: fc.constantFrom(...RATINGS),
  }),
  route: fc.constantFrom(PUSH, PULL),
  offsetMs: fc.constantFrom(...CLOCK_OFFSETS_MS.flatMap((offsetMs) => [offsetMs, -offsetMs])),
});

async function checkHistory(steps) {
  const devices = await createSyncedDevices(DEVICE_COUNT);
  const oracle = createOracle();
  await runHistory(devices, oracle, [...INITIAL_STEPS, ...steps]);

  await syncDevices(...devices, ...devices);

  const [collection, ...otherCollections] = await Promise.all(devices.map(readCollection));
  const actualGroups = splitIntoGroups(collection);
  expect(actualGroups).toEqual(oracle.predictGroups(actualGroups));
  expect(otherCollections).toEqual([collection, collection]);
  for (const { database } of devices) {
    expect(await summarizeQueue(database)).toMatchObject({ pendingCount: 0 });
  }
}

test(
  'three devices converge on the expected rows after a random history',
  async () => {
    const historyArbitrary = fc.array(stepArbitrary, { maxLength: 60, size: 'max' });
    const property = fc.asyncProperty(historyArbitrary, checkHistory).afterEach(disposeTestDevices);

    await fc.assert(property, { seed: SEED, numRuns: HISTORY_COUNT, includeErrorInReport: true });
  },
  TIMEOUT_MS,
);
