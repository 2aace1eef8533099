import { readCollection } from './collection';
import { advanceClocks, purgeServer, restartAndUnlock } from './devices';
import { HISTORY_WRITES } from './historyWrites';
import { dropResponse, PULL, PUSH, runBeforeResponse } from './network';
import { NetworkError } from '../../src/api/errors';
import { purgeLocalData } from '../../src/lib/sync/localPurge';
import { syncRows } from '../../src/lib/sync/syncRows';
import { getAccount, getStore } from '../devices';
import { listServerRows } from '../testServer';

function ignoreNetworkError(error) {
  if (!(error instanceof NetworkError)) throw error;
}

/** Runs `steps` and reports their writes to `oracle`. A restart replaces its entry of `devices`. */
export async function runHistory(devices, oracle, steps) {
  const undoStacks = devices.map(() => []);
  let stepNumber = 0;

  async function writeRows(device, { deviceIndex, write: { name, rowIndex, rating } }) {
    const collection = await readCollection(device);
    const writes = await HISTORY_WRITES[name]({
      store: getStore(device),
      now: device.clock.now(),
      collection,
      deck: collection.decks[rowIndex % collection.decks.length],
      card: collection.cards[rowIndex % collection.cards.length],
      text: `Step ${stepNumber}`,
      undoStack: undoStacks[deviceIndex],
      rating,
      stepNumber,
    });
    writes.forEach((write) => oracle.recordWrite({ ...write, deviceIndex }));
  }

  async function syncDevice(device, { deviceIndex }) {
    await syncRows(device);
    oracle.recordAcknowledgement(deviceIndex);
  }

  const stepRunners = {
    writeRows,
    syncDevice,

    async writeDuringRequest(device, step) {
      device.network.interceptNext(
        step.route,
        runBeforeResponse(() => writeRows(device, step)),
      );
      await syncDevice(device, step);
    },

    async dropPushResponse(device) {
      device.network.interceptNext(PUSH, dropResponse);
      await syncRows(device).catch(ignoreNetworkError);
    },

    async dropPullResponse(device, { deviceIndex }) {
      device.network.interceptNext(PULL, dropResponse);
      await syncRows(device).catch(ignoreNetworkError);
      oracle.recordAcknowledgement(deviceIndex);
    },

    async skewClock(device, { offsetMs }) {
      device.clock.advanceTime(offsetMs);
    },

    async restartDevice(device, { deviceIndex }) {
      devices[deviceIndex] = await restartAndUnlock(device);
      undoStacks[deviceIndex] = [];
      await purgeLocalData(devices[deviceIndex]);
    },

    async purgeTombstones(device) {
      const tables = await listServerRows(getAccount(device).id);
      const rows = [...tables.decks, ...tables.cards, ...tables.review_logs];
      await purgeServer(device);
      oracle.recordPurge(rows.filter((row) => row.deleted).map((row) => row.id));
    },
  };

  for (const step of steps) {
    const device = devices[step.deviceIndex];
    stepNumber += 1;
    advanceClocks(devices, 1000);
    await stepRunners[step.type](device, step);
    device.network.clearInterceptors();
  }
}
