import { TransferError } from '../../lib/transfer/errors';
import { MAX_FILE_BYTES, MAX_TEXT_FILE_BYTES } from '../../lib/transfer/limits';
import { Banner, ErrorBanner } from '../ui';
import { formatFileSize } from './formatFileSize';

const MESSAGES_BY_REASON = {
  damaged: {
    title: 'Wrong password or damaged file',
    message: 'Nothing was imported. Check the password, or export the file again.',
  },
  fileTooLarge: {
    title: 'This file is too large',
    message: `Files can be up to ${formatFileSize(MAX_FILE_BYTES)}. Export one deck at a time instead.`,
  },
  textTooLarge: {
    title: 'This file is too large',
    message: `Text files can be up to ${formatFileSize(MAX_TEXT_FILE_BYTES)}. Split it, or export one deck at a time.`,
  },
  exportTooLarge: {
    title: 'Too large for one file',
    message: `Files can be up to ${formatFileSize(MAX_FILE_BYTES)}. Export deck by deck, or remove some images.`,
  },
  empty: { title: 'This file is empty', message: 'Choose a file that has cards in it.' },
  utf16: {
    title: 'This file is saved as UTF-16',
    message: 'Open it, save it as “CSV UTF-8”, and import that file.',
  },
  notUtf8: {
    title: "This file isn't UTF-8 text",
    message: 'Open it, save it as “CSV UTF-8”, and import that file.',
  },
  spreadsheet: {
    title: 'This is a spreadsheet',
    message: 'Open it, save the sheet as “CSV UTF-8”, and import that file.',
  },
  ankiPackage: {
    title: 'This is an Anki package',
    message: 'In Anki, export the deck as “Notes in Plain Text”, and import that file.',
  },
};

export function TransferErrorBanner({ error }) {
  if (!(error instanceof TransferError)) return <ErrorBanner error={error} />;
  return <Banner tone="error" {...MESSAGES_BY_REASON[error.reason]} />;
}
