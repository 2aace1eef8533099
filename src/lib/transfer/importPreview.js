import { omit } from 'es-toolkit';

import { parseOrReject, TransferError } from './errors';
import { decryptPayload, readRecords } from './payload';
import { createTask } from './task';
import { decodeBase64 } from '../crypto/encoding';

/**
 * Decrypts an export file and validates every record, without changing any data. Resolves with
 * `{payload, decks, cardCount, imageCount, reviewCount, settings}`, where each deck is
 * `{name, icon, cardCount}`. Import parses `payload` again, so that no image is in memory twice.
 */
export async function previewImport(crypto, { envelope, password }, task = createTask()) {
  const payload = await decryptPayload(crypto, envelope, password);
  const preview = { decks: [], cardCount: 0, imageCount: 0, reviewCount: 0, settings: null };

  function countCard({ image, reviewLogs }) {
    if (preview.decks.length === 0) throw new TransferError('damaged');
    preview.decks.at(-1).cardCount += 1;
    preview.cardCount += 1;
    preview.reviewCount += reviewLogs?.length ?? 0;
    if (!image) return;
    parseOrReject(() => decodeBase64(crypto, image));
    preview.imageCount += 1;
  }

  const reportFraction = (fraction) => task.reportProgress('checking', fraction);
  await readRecords(payload, reportFraction, (record) => {
    if (record.type === 'card') {
      countCard(record);
    } else if (record.type === 'deck') {
      preview.decks.push({ name: record.name, icon: record.icon, cardCount: 0 });
    } else {
      if (preview.settings) throw new TransferError('damaged');
      preview.settings = omit(record, ['type', 'reviewLogs']);
      preview.reviewCount += record.reviewLogs?.length ?? 0;
    }
  });
  if (preview.decks.length === 0 && !preview.settings) throw new TransferError('damaged');
  return { ...preview, payload };
}
