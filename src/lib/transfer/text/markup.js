/** The markup in Anki's fields: HTML, and `[sound:file]` references. */
import { Parser } from 'htmlparser2';

const MARKUP_START_PATTERN = /[[<&\u00A0]/;
const SOUND_PATTERN = /\[sound:[^[\]]+\]/g;
const MEDIA_TAG_PATTERN = /<(?:img|audio|video|object|embed|svg)\b/gi;

const BLOCK_TAG_PATTERN = /^(?:div|p|li|ul|ol|dt|dd|tr|table|h[1-6]|hr|pre|blockquote)$/;
const HIDDEN_TAGS = new Set(['script', 'style', 'svg', 'rp']);
// Without these, 10<sup>2</sup> would read as 102.
const PREFIXES = new Map(Object.entries({ sup: '^', rt: '(' }));
const SUFFIXES = new Map(Object.entries({ rt: ')', td: ' ', th: ' ' }));

function convertHtmlToText(html) {
  const lines = [''];
  let hiddenDepth = 0;

  function appendText(text = '') {
    if (hiddenDepth === 0) lines[lines.length - 1] += text;
  }

  function breakAtBlock(tagName) {
    if (BLOCK_TAG_PATTERN.test(tagName) && lines.at(-1).trim()) lines.push('');
  }

  new Parser({
    ontext: appendText,
    onopentagname(tagName) {
      if (HIDDEN_TAGS.has(tagName)) hiddenDepth += 1;
      if (tagName === 'br') lines.push('');
      breakAtBlock(tagName);
      appendText(PREFIXES.get(tagName));
    },
    onclosetag(tagName) {
      if (HIDDEN_TAGS.has(tagName)) hiddenDepth -= 1;
      appendText(SUFFIXES.get(tagName));
      breakAtBlock(tagName);
    },
  }).end(html);

  const text = lines.map((line) => line.trim()).join('\n');
  return text.replaceAll('\u00A0', ' ');
}

export function convertToPlainText(field, isHtml) {
  if (!MARKUP_START_PATTERN.test(field)) return field;
  const text = isHtml ? convertHtmlToText(field) : field;
  return text.replace(SOUND_PATTERN, '').trim();
}

export function countMedia(field, isHtml) {
  if (!MARKUP_START_PATTERN.test(field)) return 0;
  const countMatches = (pattern) => field.match(pattern)?.length ?? 0;
  return countMatches(SOUND_PATTERN) + (isHtml ? countMatches(MEDIA_TAG_PATTERN) : 0);
}
