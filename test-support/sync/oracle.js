/**
 * Predicts the final collection from the list of writes alone: in each group of each row, the write
 * with the highest timestamp wins. It has no cursors, queues or requests.
 */
import { isEqual, pickBy, uniq } from 'es-toolkit';

const RECOVERED_DECK = { name: 'Recovered cards' };

/** Where several values are valid, the order of arrival decides, so `actualValue` may be any. */
function selectValue(validValues, actualValue = null) {
  return validValues.some((value) => isEqual(value, actualValue)) ? actualValue : validValues[0];
}

export function createOracle() {
  let writes = [];
  const purgedIds = new Set();
  const deckTombstones = [];

  function listIds(group) {
    return uniq(writes.filter((write) => write.group === group).map((write) => write.id));
  }

  /** Returns the highest timestamp and the values that have it. Null stands for a deleted row. */
  function findLatestValues(group, id) {
    // The unchanged group of a pushed card matters only if the server no longer has the card.
    const candidates = writes.filter(
      (write) =>
        write.group === group && write.id === id && (!write.isUnchanged || purgedIds.has(id)),
    );
    if (candidates.length === 0) return { timestamp: 0, values: [null] };
    const timestamp = Math.max(...candidates.map((write) => write.timestamp));
    const latestWrites = candidates.filter((write) => write.timestamp === timestamp);
    return { timestamp, values: latestWrites.map((write) => write.value) };
  }

  /** A recovery is stamped one past a tombstone, and stays after its cards are deleted. */
  function listValidDecks(id, cards) {
    const { timestamp, values } = findLatestValues('deck', id);
    const canBeRecovered = deckTombstones.some(
      (tombstone) => tombstone.id === id && tombstone.timestamp + 1 >= timestamp,
    );
    const validDecks = canBeRecovered ? [...values, RECOVERED_DECK] : values;
    const hasCards = Object.values(cards).some((card) => card.deckId === id);
    return hasCards ? validDecks.filter(Boolean) : validDecks;
  }

  return {
    /** @param {{deviceIndex, group, id, timestamp, value, isUnchanged?: boolean}} write */
    recordWrite(write) {
      writes.push({ ...write, isAcknowledged: false });
      if (write.group === 'deck' && write.value === null) deckTombstones.push(write);
    },

    recordAcknowledgement(deviceIndex) {
      for (const write of writes) write.isAcknowledged ||= write.deviceIndex === deviceIndex;
    },

    /** Of a purged row, only the writes that a device has yet to push remain. */
    recordPurge(ids) {
      ids.forEach((id) => purgedIds.add(id));
      writes = writes.filter((write) => !(write.isAcknowledged && ids.includes(write.id)));
    },

    /** Returns the expected result of splitIntoGroups. `actualGroups` only resolves ties. */
    predictGroups(actualGroups) {
      function predictGroup(group, ids, listValues = (id) => findLatestValues(group, id).values) {
        const entries = ids.map((id) => [id, selectValue(listValues(id), actualGroups[group][id])]);
        return pickBy(Object.fromEntries(entries), Boolean);
      }

      const content = predictGroup('content', listIds('content'));
      const deckIds = [...listIds('deck'), ...deckTombstones.map((tombstone) => tombstone.id)];
      return {
        deck: predictGroup('deck', deckIds, (id) => listValidDecks(id, content)),
        content,
        schedule: predictGroup('schedule', Object.keys(content)),
        reviewLog: predictGroup('reviewLog', listIds('reviewLog')),
        settings: predictGroup('settings', listIds('settings')),
      };
    },
  };
}
