/**
 * Converts large data a slice at a time. Android runs out of memory on strings of 30 to 75 MB.
 *
 * @typedef {{size: number, readBytes: (offset: number, length: number) => Promise<Uint8Array>}} ByteSource
 */
import { TransferError } from './errors';
import { decodeBase64, encodeBase64, encodeUtf8 } from '../crypto/encoding';

// A multiple of 3, so that only the last slice of base64 has padding.
export const SLICE_BYTES = 96 * 1024;

/** @returns {ByteSource} */
export function createByteSource(bytes) {
  return {
    size: bytes.length,
    readBytes: async (offset, length) => bytes.subarray(offset, offset + length),
  };
}

/**
 * Awaits `handleText(text, fraction)` for each slice of a ByteSource. Invalid UTF-8 rejects with a
 * TransferError of `invalidTextReason`.
 */
export async function readTextSlices(source, invalidTextReason, handleText) {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  for (let offset = 0; offset < source.size; offset += SLICE_BYTES) {
    const end = Math.min(offset + SLICE_BYTES, source.size);
    const bytes = await source.readBytes(offset, end - offset);
    let text;
    try {
      text = decoder.decode(bytes, { stream: end < source.size });
    } catch {
      throw new TransferError(invalidTextReason);
    }
    await handleText(text, end / source.size);
  }
}

/** Awaits `writeSlice(asciiBytes, fraction)` for each slice of the base64 of `bytes`. */
export async function writeBase64Slices(crypto, bytes, writeSlice) {
  for (let offset = 0; offset < bytes.length; offset += SLICE_BYTES) {
    const end = Math.min(offset + SLICE_BYTES, bytes.length);
    const base64 = encodeBase64(crypto, bytes.subarray(offset, end));
    await writeSlice(encodeUtf8(base64), end / bytes.length);
  }
}

// Some JSON writers escape the characters "/", "+" and "=".
const JSON_ESCAPE_PATTERN = /\\\/|\\u[0-9a-fA-F]{4}/g;
const MAX_JSON_ESCAPE_LENGTH = 6;

/** Decodes into `output` the base64 content of a JSON string that arrives in arbitrary parts. */
export function createBase64Decoder(crypto, output) {
  let pendingText = '';
  let byteCount = 0;

  function decodePendingText(length) {
    const bytes = decodeBase64(crypto, pendingText.slice(0, length));
    output.set(bytes, byteCount);
    byteCount += bytes.length;
    pendingText = pendingText.slice(length);
  }

  return {
    appendText(text) {
      const decodeEscape = (escape) => JSON.parse(`"${escape}"`);
      pendingText = (pendingText + text).replace(JSON_ESCAPE_PATTERN, decodeEscape);
      // The last characters wait for the next part, because they can be an unfinished escape.
      const groupCount = Math.floor((pendingText.length - MAX_JSON_ESCAPE_LENGTH) / 4);
      if (groupCount > 0) decodePendingText(groupCount * 4);
    },
    /** Returns the number of bytes written to `output`. */
    finishDecoding() {
      decodePendingText(pendingText.length);
      return byteCount;
    },
  };
}
