/** Decimal, as the file managers of both platforms show sizes. */
export const BYTES_PER_MEGABYTE = 1_000_000;

export const MAX_FILE_BYTES = 100 * BYTES_PER_MEGABYTE;

/** Lower than MAX_FILE_BYTES, because the preview holds the text and all its cards in memory. */
export const MAX_TEXT_FILE_BYTES = 20 * BYTES_PER_MEGABYTE;

// An upper bound on the envelope's other fields and the authentication tag.
const ENVELOPE_OVERHEAD_BYTES = 256;

/** The largest payload whose file, after base64, is within MAX_FILE_BYTES. */
export const MAX_PAYLOAD_BYTES = ((MAX_FILE_BYTES - ENVELOPE_OVERHEAD_BYTES) / 4) * 3;
