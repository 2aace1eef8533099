import { createTestCard, rateCardById } from '../../../../test-support/builders';
import { createLocalDevice, getStore } from '../../../../test-support/devices';
import { exportToText, importExportText } from '../../../../test-support/node/transfer';
import { listReviewLogsOfDeletedCards } from '../../../db/reviewLogTransfer';
import { deleteDeck } from '../../cards/decks';
import { getStreak } from '../../progress/streak';

let device;
let exportText;

beforeEach(async () => {
  device = await createLocalDevice();
  const card = await createTestCard(getStore(device));
  await rateCardById(getStore(device), card.id, 'easy');
  await deleteDeck(getStore(device), card.deckId);
  exportText = await exportToText(device);
});

test('an export of all data keeps the streak of a deleted deck', async () => {
  const otherDevice = await createLocalDevice();
  otherDevice.clock.setTime(device.clock.now());

  await importExportText(otherDevice, exportText);

  expect((await getStreak(getStore(otherDevice))).dayCount).toBe(1);
});

test('import does not duplicate the stored log of a deleted card', async () => {
  await importExportText(device, exportText);

  expect(await listReviewLogsOfDeletedCards(device.database)).toHaveLength(1);
});
