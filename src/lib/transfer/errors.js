/**
 * A file that cannot be read or written. `reason` is one of: damaged, fileTooLarge, textTooLarge,
 * exportTooLarge, empty, utf16, notUtf8, spreadsheet, ankiPackage.
 */
export class TransferError extends Error {
  name = 'TransferError';

  constructor(reason) {
    super(`File rejected: ${reason}`);
    this.reason = reason;
  }
}

export class IncompleteExportError extends Error {
  name = 'IncompleteExportError';

  constructor({ missingImageCount, unreadableCardCount }) {
    super(`Export would omit ${missingImageCount} images and ${unreadableCardCount} cards`);
    this.omissions = { missingImageCount, unreadableCardCount };
  }
}

export class CancellationError extends Error {
  name = 'CancellationError';
}

/**
 * Returns the result of `parse`, and reports any failure as a damaged file. The cause is dropped,
 * because a parser's message can quote card content.
 */
export function parseOrReject(parse) {
  try {
    return parse();
  } catch {
    throw new TransferError('damaged');
  }
}
