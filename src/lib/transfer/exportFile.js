import { formatISO } from 'date-fns/formatISO';
import { z } from 'zod';

import { writeEnvelope } from './envelope';
import { IncompleteExportError } from './errors';
import { buildPayload } from './exportPayload';
import { encryptPayload } from './payload';
import { createTask } from './task';
import { buildNewPasswordSchema, passwordSchema } from '../account/schemas';
import { verifyEncryptionPassword } from '../vault/encryptionPassword';

export const MIN_FILE_PASSWORD_LENGTH = 8;

const contentShape = { deckId: z.string().nullable(), includesProgress: z.boolean() };

export const exportSchema = z.discriminatedUnion('passwordKind', [
  z.object({ ...contentShape, passwordKind: z.literal('encryption'), ...passwordSchema.shape }),
  z.object({
    ...contentShape,
    passwordKind: z.literal('file'),
    password: buildNewPasswordSchema(MIN_FILE_PASSWORD_LENGTH),
  }),
]);

// A function of its own, so that the payload can be garbage-collected while the file is written.
async function buildEnvelope(runtime, store, options, task) {
  const { payload, counts } = await buildPayload(runtime, store, options, task);
  const hasOmissions = counts.missingImageCount + counts.unreadableCardCount > 0;
  if (hasOmissions && !options.allowsOmissions) throw new IncompleteExportError(counts);
  await task.reportProgress('encrypting', 0);
  return { envelope: await encryptPayload(runtime.crypto, payload, options.password), counts };
}

/**
 * Writes an encrypted file and opens the share sheet. Resolves with `fileName` and the counts of
 * buildPayload once the sheet has closed.
 *
 * @param options The values of exportSchema. Without `allowsOmissions`, a missing image or an
 *   unreadable card rejects with an IncompleteExportError.
 */
export async function exportFile(runtime, store, options, task = createTask()) {
  if (options.passwordKind === 'encryption') {
    await verifyEncryptionPassword(runtime, options.password);
  }
  await task.reportProgress('collecting', 0);
  const { envelope, counts } = await buildEnvelope(runtime, store, options, task);
  const fileName = `hushcards-${formatISO(runtime.clock.now(), { representation: 'date' })}.json`;
  await runtime.sharing.shareJsonFile(fileName, (writeBytes) =>
    writeEnvelope(runtime.crypto, envelope, writeBytes, task),
  );
  return { fileName, ...counts };
}
