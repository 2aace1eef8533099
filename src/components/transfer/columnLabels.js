const MAX_LABEL_LENGTH = 60;

/** Returns the start of a cell's text, on one line. */
export function truncateCell(text) {
  const characters = [...text.replace(/\s+/g, ' ')];
  const ellipsis = characters.length > MAX_LABEL_LENGTH ? '…' : '';
  return characters.slice(0, MAX_LABEL_LENGTH).join('') + ellipsis;
}

export function getColumnLabel({ index, name }) {
  return truncateCell(name) || `Column ${index + 1}`;
}
