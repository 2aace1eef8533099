/**
 * Returns a version 7 UUID: the time, then the random bits of a version 4 UUID.
 *
 * Rows that are written together are then adjacent in every index on their id. The time is no
 * secret, because the server also receives each row's timestamps.
 */
export function generateRowId(crypto, time) {
  const timeDigits = time.toString(16).padStart(12, '0');
  const randomDigits = crypto.generateUuid().slice('xxxxxxxx-xxxx-4'.length);
  return `${timeDigits.slice(0, 8)}-${timeDigits.slice(8)}-7${randomDigits}`;
}
