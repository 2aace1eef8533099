/** Opens the files that each release wrote for the same small collection. Never regenerate them. */
import { cpSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { createLocalDevice, createTestDevice, getStore } from '../../../test-support/devices';
import { createNodeServices } from '../../../test-support/node/createNodeServices';
import { importExportText, listAllCards } from '../../../test-support/node/transfer';
import { getSettings } from '../../db/settings';
import { summarizeQueue } from '../../db/syncQueue';
import { listDecks } from '../cards/decks';
import { readImage } from '../cards/images';
import { unlockWithPassword } from '../vault/locking';
import { unwrapMasterKey } from '../vault/vaultFormat';

const RELEASES_DIRECTORY = path.join(__dirname, '../../../test-support/releases');
const PASSWORD = 'release-fixture';

function readFixture(relativePath, encoding = 'utf8') {
  return readFileSync(path.join(RELEASES_DIRECTORY, relativePath), encoding);
}

async function openStoredDevice(release) {
  const directory = path.join((await createTestDevice()).directory, release);
  cpSync(path.join(RELEASES_DIRECTORY, release, 'device'), directory, { recursive: true });
  const services = createNodeServices({ directory });
  await services.secureStore.writeToken('unused');
  const device = await createTestDevice(services);
  await unlockWithPassword(device, PASSWORD);
  return device;
}

async function importStoredExport(release) {
  const device = await createLocalDevice();
  await importExportText(device, readFixture(`${release}/export.json`), {
    password: PASSWORD,
    includesSettings: true,
  });
  return device;
}

describe.each(readdirSync(RELEASES_DIRECTORY).filter((name) => /^\d/.test(name)))(
  'release %s',
  (release) => {
    test("the server's vault holds the device's master key", async () => {
      const device = await openStoredDevice(release);
      const vault = JSON.parse(readFixture(`${release}/vault.json`));

      const masterKey = await unwrapMasterKey(device.crypto, vault, PASSWORD);

      expect(masterKey).toEqual(getStore(device).masterKey);
    });

    test('the database keeps its unsynced change', async () => {
      const device = await openStoredDevice(release);

      expect((await summarizeQueue(device.database)).pendingCount).toBe(1);
    });

    describe.each([
      ['the database', openStoredDevice],
      ['the export file', importStoredExport],
    ])('%s', (_source, openDevice) => {
      let device;

      beforeEach(async () => {
        device = await openDevice(release);
      });

      test('has its deck', async () => {
        expect(await listDecks(getStore(device))).toMatchObject([
          { name: 'Capitals', description: 'South America', icon: 'globe', totalCount: 2 },
        ]);
      });

      test('has its cards and schedules', async () => {
        expect(await listAllCards(device)).toMatchObject([
          {
            front: 'Capital of Peru',
            back: 'Lima',
            notes: 'リマ 🦙',
            stability: 5.8,
            due: Date.UTC(2027, 0, 14, 4),
          },
          { front: 'Capital of Chile', back: 'Santiago', state: 'new' },
        ]);
      });

      test('has its image', async () => {
        const [card] = await listAllCards(device);

        expect(await readImage(getStore(device), card.imageId)).toBe(
          readFixture('image.jpg', 'base64'),
        );
      });

      test('has its review logs', async () => {
        const logs = await device.database.queryRows(
          'SELECT rating FROM review_logs ORDER BY reviewedAt',
        );

        expect(logs).toEqual([{ rating: 4 }, { rating: 3 }]);
      });

      test('has its settings', async () => {
        expect(await getSettings(device.database)).toMatchObject({
          newPerDay: 7,
          targetRetention: 0.85,
          reminderEnabled: true,
          reminderTime: '08:30',
        });
      });
    });
  },
);
