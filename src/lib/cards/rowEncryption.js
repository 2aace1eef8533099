import { tryDecrypt } from '../crypto/cipher';

const ENCRYPTED_FIELDS = {
  deck: ['name', 'description', 'icon', 'sourceLibraryId'],
  card: ['front', 'back', 'notes'],
};

/** Copies `row`, with each encrypted field converted. An empty field becomes null. */
function convertFields(entity, row, convertValue) {
  const convertedRow = { ...row };
  for (const field of ENCRYPTED_FIELDS[entity]) {
    const associatedData = `${entity}:${row.id}:${field}`;
    convertedRow[field] = row[field] ? convertValue(row[field], associatedData) : null;
  }
  return convertedRow;
}

/** @param {'deck' | 'card'} entity */
export function clearEncryptedFields(entity, row) {
  return convertFields(entity, row, () => null);
}

/** @param {'deck' | 'card'} entity */
export function encryptRow({ cipher }, entity, row) {
  return convertFields(entity, row, cipher.encryptText);
}

/**
 * A row that fails to decrypt is returned with `isUnreadable` and null fields, so that it cannot
 * break a list or a study session.
 *
 * @param {'deck' | 'card'} entity
 */
export function decryptRow({ cipher }, entity, row) {
  const decryptedRow = tryDecrypt(() => convertFields(entity, row, cipher.decryptText));
  return decryptedRow ?? { ...clearEncryptedFields(entity, row), isUnreadable: true };
}
