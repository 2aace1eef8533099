/** Counts Unicode code points, as the server and PostgreSQL do. */
export function countCharacters(text) {
  return [...text].length;
}

export function fitsLength(text, maxLength) {
  return text.length <= maxLength || countCharacters(text) <= maxLength;
}

export function formatNumber(value) {
  return value.toLocaleString('en-US');
}

/** formatCount(1, 'card') is "1 card"; formatCount(1200, 'card') is "1,200 cards". */
export function formatCount(count, noun) {
  return `${formatNumber(count)} ${noun}${count === 1 ? '' : 's'}`;
}

export function formatPercent(fraction) {
  return `${Math.round(fraction * 100)}%`;
}
