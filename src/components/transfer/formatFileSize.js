import { round } from 'es-toolkit';

import { BYTES_PER_MEGABYTE } from '../../lib/transfer/limits';

export function formatFileSize(byteCount) {
  if (byteCount < BYTES_PER_MEGABYTE) return `${Math.ceil(byteCount / 1000)} KB`;
  return `${round(byteCount / BYTES_PER_MEGABYTE, 1)} MB`;
}
