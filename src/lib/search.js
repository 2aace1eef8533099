// Marks that readers treat as optional: Latin, Greek and Cyrillic accents, Hebrew points, Arabic
// vowel marks and tatweel, and variation selectors. Marks that make a different letter, such as
// Japanese dakuten and Indic or Thai vowel signs, are not listed.
const OPTIONAL_MARKS =
  /[\u0300-\u036f\u0591-\u05bd\u05bf\u05c1\u05c2\u05c4\u05c5\u05c7\u064b-\u065f\u0670\ufe00-\ufe0f]|\u0640/g;

// The soft hyphen, and the zero-width and direction characters of Persian, Thai and pasted text.
const INVISIBLE_CHARACTERS = /[\u00ad\u200b-\u200f\u2060]/g;

// Characters that have no Unicode decomposition, with what a learner types for them.
const REPLACEMENTS = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ħ: 'h',
  ı: 'i',
  ς: 'σ',
  '’': "'",
  '‘': "'",
  '“': '"',
  '”': '"',
};
const REPLACED_CHARACTERS = new RegExp(`[${Object.keys(REPLACEMENTS).join('')}]`, 'g');

export function normalizeSearchText(text) {
  return (
    text
      .normalize('NFKD')
      .toLowerCase()
      // Cyrillic short i decomposes into a letter and an accent, but is a letter of its own.
      .replaceAll('и\u0306', 'й')
      .replace(OPTIONAL_MARKS, '')
      .replace(INVISIBLE_CHARACTERS, '')
      .replace(REPLACED_CHARACTERS, (character) => REPLACEMENTS[character])
      .normalize('NFC')
  );
}

/** Returns the entries whose normalised `searchText` contains every word of `query`. */
export function filterBySearchQuery(entries, query) {
  const words = normalizeSearchText(query).split(/\s+/).filter(Boolean);
  return entries.filter((entry) => words.every((word) => entry.searchText.includes(word)));
}
