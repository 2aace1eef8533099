/** Lines at the top of a file that describe it: Anki's `#name:value`, and Excel's `sep=;`. */
import { SEPARATORS } from './separator';

const MAX_LINE_COUNT = 20;
const MAX_LINE_LENGTH = 2000;

// A spreadsheet can quote the line, and pads it with separators to the width of the table.
function buildPattern(source) {
  return new RegExp(`^[\\s",;]*${source}[\\s",;|]*$`, 'i');
}

/** Each `read` takes the pattern's groups and returns the properties that the line sets. */
const DIRECTIVES = [
  {
    pattern: buildPattern(`#separator: *(${Object.keys(SEPARATORS).join('|')})`),
    read: ([name]) => ({ separator: SEPARATORS[name.toLowerCase()] }),
  },
  {
    pattern: buildPattern('(?:#separator:|sep=) *([\\t,;|: ])'),
    read: ([separator]) => ({ separator }),
  },
  {
    pattern: buildPattern('#html: *(true|false)'),
    read: ([value]) => ({ isHtml: value.toLowerCase() === 'true' }),
  },
  {
    pattern: buildPattern('#(?:guid|notetype|deck|tags) column: *(\\d+)'),
    read: ([number], { metadataIndexes }) => ({
      metadataIndexes: [...metadataIndexes, Number(number) - 1],
    }),
  },
  {
    pattern: /^\s*("?)#columns:(.*)$/i,
    read: ([quote, names]) => ({ columnsLine: quote + names }),
  },
  { pattern: buildPattern('#deck:([^\\t",;]*)'), read: ([name]) => ({ deckName: name.trim() }) },
  { pattern: buildPattern('#(?:tags|notetype|if matches):[^\\t",;]*'), read: () => ({}) },
];

/** Returns `{directives, body}`. In `body` the directives are empty lines, to keep row numbers. */
export function extractDirectives(text) {
  const directives = { isHtml: false, metadataIndexes: [] };
  const lines = text.split('\n', MAX_LINE_COUNT);
  const bodyLines = lines.map((line) => {
    if (line.length > MAX_LINE_LENGTH) return line;
    const directive = DIRECTIVES.find(({ pattern }) => pattern.test(line));
    if (!directive) return line;
    Object.assign(directives, directive.read(directive.pattern.exec(line).slice(1), directives));
    return '';
  });
  return { directives, body: bodyLines.join('\n') + text.slice(lines.join('\n').length) };
}
