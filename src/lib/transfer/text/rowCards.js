import { expandCloze } from './cloze';
import { convertToPlainText, countMedia } from './markup';
import { cardSchema, MAX_CARD_NOTES_LENGTH, MAX_CARD_SIDE_LENGTH } from '../../cards/schemas';
import { formatNumber } from '../../text';

// The deletions of Anki's image occlusion notes are coordinates, not text.
const IMAGE_OCCLUSION_MARKER = '::image-occlusion:';

function describeIssue({ path: [field], code }, hasMedia) {
  if (field === 'notes') {
    return `The notes are over ${formatNumber(MAX_CARD_NOTES_LENGTH)} characters`;
  }
  if (code !== 'too_small') {
    return `The ${field} is over ${formatNumber(MAX_CARD_SIDE_LENGTH)} characters`;
  }
  return hasMedia ? `The ${field} has only an image or sound` : `The ${field} is empty`;
}

function addNotes(card, notes) {
  return notes ? { ...card, notes } : card;
}

function buildCards(front, back, notes) {
  const clozeCards = expandCloze(front);
  if (clozeCards.length === 0) return [addNotes({ front, back }, notes)];
  // The second field of a cloze note is extra information, not the answer.
  const clozeNotes = [back, notes].filter(Boolean).join('\n');
  return clozeCards.map((card) => addNotes(card, clozeNotes));
}

/** Returns the row's `cards`, or the `reason` for skipping it and the `front` that identifies it. */
export function convertRowToCards(fields, columnChoice, isHtml) {
  const getField = (name) => fields[columnChoice[name]] ?? '';
  const getText = (name) => convertToPlainText(getField(name), isHtml);
  if (getField('front').includes(IMAGE_OCCLUSION_MARKER)) {
    return { reason: 'Hides parts of an image' };
  }

  const cards = buildCards(getText('front'), getText('back'), getText('notes'));
  for (const card of cards) {
    const issue = cardSchema.safeParse(card).error?.issues[0];
    if (!issue) continue;
    const hasMedia = countMedia(getField(issue.path[0]), isHtml) > 0;
    return { reason: describeIssue(issue, hasMedia), front: card.front };
  }
  return { cards };
}
