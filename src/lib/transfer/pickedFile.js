import { readEnvelope } from './envelope';
import { TransferError } from './errors';
import { MAX_FILE_BYTES, MAX_TEXT_FILE_BYTES } from './limits';
import { readTextSlices } from './slices';
import { createTask } from './task';

const SIGNATURE_BYTES = 256;

const ANKI_PACKAGE_NAME_PATTERN = /\.(apkg|colpkg|anki2|anki21)(\.zip)?$/i;
const SPREADSHEET_NAME_PATTERN = /\.(xls[xmb]?|ods|numbers)$/i;
const JSON_NAME_PATTERN = /\.json$/i;

// Signatures match a file's first bytes, read as one character each.
const ENVELOPE_SIGNATURE = /^(\xEF\xBB\xBF)?\s*\{\s*"(format|v|salt|kdfParams|nonce|ciphertext)"/;
const UTF16_SIGNATURE = /^(\xFF\xFE|\xFE\xFF)/;

async function readText(file, invalidTextReason, task) {
  if (file.size > MAX_TEXT_FILE_BYTES) throw new TransferError('textTooLarge');
  let text = '';
  await readTextSlices(file, invalidTextReason, async (slice, fraction) => {
    // Binary data, and UTF-16 without a byte order mark, can be valid UTF-8.
    if (slice.includes('\0')) throw new TransferError(invalidTextReason);
    text += slice;
    await task.reportProgress('reading', fraction);
  });
  if (text.trim() === '') throw new TransferError('empty');
  return text;
}

/**
 * Resolves with `{name, size}`, plus `envelope` for an export file or `text` for a text deck.
 *
 * @param {import('./slices').ByteSource & {name: string}} file
 */
export async function readImportFile(crypto, file, task = createTask()) {
  const { name, size } = file;
  if (ANKI_PACKAGE_NAME_PATTERN.test(name)) throw new TransferError('ankiPackage');
  if (SPREADSHEET_NAME_PATTERN.test(name)) throw new TransferError('spreadsheet');
  if (size > MAX_FILE_BYTES) throw new TransferError('fileTooLarge');
  if (size === 0) throw new TransferError('empty');

  const signature = String.fromCharCode(...(await file.readBytes(0, SIGNATURE_BYTES)));
  if (JSON_NAME_PATTERN.test(name) || ENVELOPE_SIGNATURE.test(signature)) {
    return { name, size, envelope: await readEnvelope(crypto, file, task) };
  }
  const invalidTextReason = UTF16_SIGNATURE.test(signature) ? 'utf16' : 'notUtf8';
  return { name, size, text: await readText(file, invalidTextReason, task) };
}

/** Resolves as readImportFile does, or with null if the learner closes the picker. */
export function pickImportFile({ crypto, documentPicker }, task) {
  return documentPicker.readPickedFile((file) => readImportFile(crypto, file, task));
}
