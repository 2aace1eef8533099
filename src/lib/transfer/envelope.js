/**
 * The JSON object of an export file. See docs/file-format.md.
 *
 * @typedef {object} Envelope
 * @property {Uint8Array} salt
 * @property {Uint8Array} ciphertext Starts with the nonce, as everywhere else in the app.
 */
import { z } from 'zod';

import { parseOrReject, TransferError } from './errors';
import { createBase64Decoder, readTextSlices, writeBase64Slices } from './slices';
import { NONCE_BYTES } from '../crypto/cipher';
import { decodeBase64, encodeBase64, encodeUtf8 } from '../crypto/encoding';
import { isSupportedKdfParams, KDF_PARAMS, SALT_BYTES } from '../crypto/keyDerivation';

export const FORMAT = 'deck-export';
export const VERSION = 1;

const CIPHERTEXT_START_PATTERN = /"ciphertext"\s*:\s*"/;
const MAX_HEADER_LENGTH = 1_000_000;

// The header is the file's JSON without the content of its ciphertext string.
const headerSchema = z.object({
  format: z.literal(FORMAT),
  v: z.literal(VERSION),
  salt: z.string(),
  kdfParams: z.custom(isSupportedKdfParams),
  nonce: z.string(),
  ciphertext: z.literal(''),
});

export async function writeEnvelope(crypto, { salt, ciphertext }, writeBytes, task) {
  const header = JSON.stringify({
    format: FORMAT,
    v: VERSION,
    salt: encodeBase64(crypto, salt),
    kdfParams: KDF_PARAMS,
    nonce: encodeBase64(crypto, ciphertext.subarray(0, NONCE_BYTES)),
    ciphertext: '',
  });
  const contentIndex = header.lastIndexOf('"');
  await writeBytes(encodeUtf8(header.slice(0, contentIndex)));
  await writeBase64Slices(crypto, ciphertext.subarray(NONCE_BYTES), async (bytes, fraction) => {
    await writeBytes(bytes);
    await task.reportProgress('writing', fraction);
  });
  await writeBytes(encodeUtf8(header.slice(contentIndex)));
}

/** Returns the header, and passes each part of the ciphertext string to `handleCiphertext`. */
async function splitFile(file, handleCiphertext, task) {
  let header = '';
  let position = 'beforeCiphertext';

  function consumeText(text) {
    if (position === 'inCiphertext') {
      const quoteIndex = text.indexOf('"');
      handleCiphertext(quoteIndex < 0 ? text : text.slice(0, quoteIndex));
      if (quoteIndex < 0) return;
      position = 'afterCiphertext';
      header += text.slice(quoteIndex);
      return;
    }
    header += text;
    const match = position === 'beforeCiphertext' && CIPHERTEXT_START_PATTERN.exec(header);
    if (!match) return;
    const contentIndex = match.index + match[0].length;
    const content = header.slice(contentIndex);
    header = header.slice(0, contentIndex);
    position = 'inCiphertext';
    consumeText(content);
  }

  await readTextSlices(file, 'damaged', async (text, fraction) => {
    consumeText(text);
    if (header.length > MAX_HEADER_LENGTH) throw new TransferError('damaged');
    await task.reportProgress('reading', fraction);
  });
  return header;
}

/** @returns {Promise<Envelope>} */
export async function readEnvelope(crypto, file, task) {
  const buffer = new Uint8Array(NONCE_BYTES + Math.ceil(file.size / 4) * 3);
  const decoder = createBase64Decoder(crypto, buffer.subarray(NONCE_BYTES));
  const decodePart = (text) => parseOrReject(() => decoder.appendText(text));
  const headerJson = await splitFile(file, decodePart, task);

  return parseOrReject(() => {
    const header = headerSchema.parse(JSON.parse(headerJson));
    const salt = decodeBase64(crypto, header.salt);
    const nonce = decodeBase64(crypto, header.nonce);
    if (salt.length !== SALT_BYTES || nonce.length !== NONCE_BYTES) {
      throw new RangeError(`salt has ${salt.length} bytes and nonce has ${nonce.length} bytes`);
    }
    buffer.set(nonce);
    return { salt, ciphertext: buffer.subarray(0, NONCE_BYTES + decoder.finishDecoding()) };
  });
}
