/** The plaintext of an export file: one JSON record per line, as UTF-8 bytes. */
import { isNil, omitBy } from 'es-toolkit';

import { FORMAT, VERSION } from './envelope';
import { parseOrReject, TransferError } from './errors';
import { MAX_PAYLOAD_BYTES } from './limits';
import { recordSchema } from './records';
import { createByteSource, readTextSlices } from './slices';
import { createCipher, tryDecrypt } from '../crypto/cipher';
import { encodeUtf8 } from '../crypto/encoding';
import { deriveKey, SALT_BYTES } from '../crypto/keyDerivation';

const ASSOCIATED_DATA = `${FORMAT}:${VERSION}`;

export function createPayloadWriter() {
  // The system commits zeroed pages only when they are written, and a growing buffer would be copied.
  const buffer = new Uint8Array(MAX_PAYLOAD_BYTES);
  let byteCount = 0;
  return {
    appendRecord(record) {
      const line = encodeUtf8(`${JSON.stringify(omitBy(record, isNil))}\n`);
      if (byteCount + line.length > buffer.length) throw new TransferError('exportTooLarge');
      buffer.set(line, byteCount);
      byteCount += line.length;
    },
    getPayload: () => buffer.subarray(0, byteCount),
  };
}

/**
 * Awaits `handleRecord(record)` for each record, and rejects at the first invalid one. It awaits
 * `reportFraction` between slices and records, because one image spans many slices.
 */
export async function readRecords(payload, reportFraction, handleRecord) {
  let unfinishedLine = '';
  await readTextSlices(createByteSource(payload), 'damaged', async (text, fraction) => {
    const lines = text.split('\n');
    lines[0] = unfinishedLine + lines[0];
    if (fraction < 1) unfinishedLine = lines.pop();
    for (const line of lines) {
      if (line.trim() === '') continue;
      const record = parseOrReject(() => recordSchema.parse(JSON.parse(line)));
      await reportFraction(fraction);
      await handleRecord(record);
    }
    await reportFraction(fraction);
  });
}

/** @returns {Promise<import('./envelope').Envelope>} */
export async function encryptPayload(crypto, payload, password) {
  const salt = crypto.getRandomBytes(SALT_BYTES);
  const cipher = createCipher(crypto, await deriveKey(crypto, password, salt));
  return { salt, ciphertext: cipher.encryptBytes(payload, ASSOCIATED_DATA) };
}

export async function decryptPayload(crypto, { salt, ciphertext }, password) {
  const cipher = createCipher(crypto, await deriveKey(crypto, password, salt));
  const payload = tryDecrypt(() => cipher.decryptBytes(ciphertext, ASSOCIATED_DATA));
  if (!payload) throw new TransferError('damaged');
  return payload;
}
