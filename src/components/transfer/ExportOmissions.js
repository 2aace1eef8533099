import { formatCount } from '../../lib/text';
import { Banner, ConfirmSheet } from '../ui';

function describeOmissions({ missingImageCount, unreadableCardCount }) {
  const parts = [
    missingImageCount > 0 && formatCount(missingImageCount, 'missing image'),
    unreadableCardCount > 0 && formatCount(unreadableCardCount, 'unreadable card'),
  ];
  return parts.filter(Boolean).join(' and ');
}

export function OmissionsSheet({ sheet, omissions, onConfirm }) {
  const message =
    omissions.missingImageCount > 0
      ? 'Not every image is on this phone yet. For a complete file, go online, open Hushcards on the device that added them, and try again.'
      : "Cards that can't be read can't be exported. Everything else will be in the file.";
  return (
    <ConfirmSheet
      sheet={sheet}
      title={`Export without ${describeOmissions(omissions)}?`}
      message={message}
      confirmLabel="Export anyway"
      isDestructive={false}
      onConfirm={onConfirm}
    />
  );
}

/** Renders nothing if the file is complete. */
export function OmissionsBanner({ omissions }) {
  const description = describeOmissions(omissions);
  if (!description) return null;
  return (
    <Banner
      tone="warning"
      title="The file is incomplete"
      message={`It leaves out ${description}.`}
    />
  );
}
