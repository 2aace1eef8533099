/** Anki's cloze deletions: `{{c1::answer}}`, `{{c1::answer::hint}}` and `{{c1,2::answer}}`. */
import { uniq } from 'es-toolkit';

const OPENING_PATTERN = /\{\{c(\d+(?:,\d+)*)::/gi;
const CLOSING = '}}';
const HINT_SEPARATOR = '::';

function listOpenings(text) {
  return [...text.matchAll(OPENING_PATTERN)].map((match) => ({
    start: match.index,
    contentStart: match.index + match[0].length,
    numbers: match[1].split(',').map(Number),
  }));
}

function buildCard(text, openings, number) {
  let front = text;
  const answers = [];
  // From last to first, which resolves nested deletions first and keeps earlier indexes valid.
  for (const { start, contentStart, numbers } of [...openings].reverse()) {
    const end = front.indexOf(CLOSING, contentStart);
    if (end < 0) continue;
    const [answer, ...hintParts] = front.slice(contentStart, end).split(HINT_SEPARATOR);
    const isHidden = numbers.includes(number);
    if (isHidden) answers.unshift(answer);
    const replacement = isHidden ? `[${hintParts.join(HINT_SEPARATOR) || '...'}]` : answer;
    front = front.slice(0, start) + replacement + front.slice(end + CLOSING.length);
  }
  return { front, back: answers.join(', ') };
}

/** Returns one `{front, back}` per deletion number, or no card if `text` has no deletion. */
export function expandCloze(text) {
  if (!text.includes(CLOSING)) return [];
  const openings = listOpenings(text);
  return uniq(openings.flatMap((opening) => opening.numbers))
    .sort((first, second) => first - second)
    .map((number) => buildCard(text, openings, number));
}
