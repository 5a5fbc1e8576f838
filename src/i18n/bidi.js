export const DIRECTION_MARKS = { ltr: '\u200e', rtl: '\u200f' };
export const ISOLATE_INITIATORS = { ltr: '\u2066', rtl: '\u2067' };
export const ISOLATE_TERMINATOR = '\u2069';

const DETAIL_SEPARATOR = ' · ';

const LETTER = /\p{L}/u;
const RTL_LETTER = /[\u05d0-\u05f2\u0620-\u06ff\ufb1d-\ufdff]/;
const WORDS = /\p{L}[\p{L}\p{M}'’"׳״]*/gu;
const ISOLATED_RUNS = /[\u2066-\u2068][^\u2069]*\u2069/g;
const BOUNDED_BY_LETTERS = /^\p{L}(?:.*\p{L})?$/u;
const STRONG_CHARACTER = /[\p{L}\u200e\u200f]/u;

const URL = /(?:https?:\/\/|www\.)\S*[^\s.,;:!?)\]]/;
const EMAIL_ADDRESS = /\b[\w.+-]{1,64}@[\w-]+(?:\.[\w-]+)+/;
const MENTION = /@~?[\p{L}\d]+(?: [A-Z][a-z]+)?/u;
const PHONE_NUMBER = /(?:\+\d{1,3}[ -]\(?|\+|\b0)\d{1,4}\)?(?:[ \u2011-]?\d){7,9}/;
const TIME_RANGE = /\d{1,2}:\d{2}[–—]\d{1,2}:\d{2}/;

/** Tokens whose parts the bidi algorithm reorders when the surrounding text has the opposite direction. */
export const ATOMIC_RUNS = new RegExp(
  [URL, EMAIL_ADDRESS, MENTION, PHONE_NUMBER, TIME_RANGE].map((pattern) => pattern.source).join('|'),
  'gu',
);

/**
 * The factor by which the words of a direction must outnumber the others to override the first word. Hebrew sentences
 * often start with a Latin brand name, whereas English ones rarely start with a Hebrew word.
 */
const OVERRIDE_RATIOS = { rtl: 2, ltr: 4 };

const getWordDirection = (word) => (RTL_LETTER.test(word[0]) ? 'rtl' : 'ltr');

/**
 * Returns the direction in which `text` was written, or null if it has no letters. Emoji, numbers, mentions, URLs
 * and isolated runs do not count, unless there is nothing else.
 * @returns {'rtl' | 'ltr' | null}
 */
export function getTextDirection(text) {
  if (!RTL_LETTER.test(text)) return LETTER.test(text) ? 'ltr' : null;
  const words = text.replace(ISOLATED_RUNS, ' ').replace(ATOMIC_RUNS, ' ').match(WORDS) ?? text.match(WORDS) ?? [];
  const rtlCount = words.filter((word) => getWordDirection(word) === 'rtl').length;
  const ltrCount = words.length - rtlCount;
  if (rtlCount >= ltrCount * OVERRIDE_RATIOS.rtl) return 'rtl';
  if (ltrCount >= rtlCount * OVERRIDE_RATIOS.ltr) return 'ltr';
  return getWordDirection(words[0]);
}

/**
 * Isolates a name, phone number or title so that it and the surrounding sentence do not reorder each other. Text that
 * cannot be reordered is returned unchanged.
 * @param {'rtl' | 'ltr'} [sentenceDirection]
 */
export function isolateText(text, sentenceDirection) {
  if (!text) return text;
  const isStable = sentenceDirection === 'ltr' || (sentenceDirection === undefined && BOUNDED_BY_LETTERS.test(text));
  if (isStable && !RTL_LETTER.test(text)) return text;
  return wrapInIsolate(text);
}

function wrapInIsolate(text) {
  return ISOLATE_INITIATORS[getTextDirection(text) ?? 'ltr'] + text + ISOLATE_TERMINATOR;
}

/** Joins the non-empty `parts` of a detail line, such as a date and a place. */
export function joinDetails(parts) {
  const presentParts = parts.filter(Boolean).map(String);
  const hasRtlPart = presentParts.some((part) => getFirstStrongDirection(part) === 'rtl');
  // Unless it is isolated, a Latin part pulls the number that starts the next part to its own side.
  const isolatePart = (part) => (hasRtlPart && isLatinOnly(part) ? wrapInIsolate(part) : part);
  return presentParts.map(isolatePart).join(DETAIL_SEPARATOR);
}

function isLatinOnly(text) {
  return getFirstStrongDirection(text) === 'ltr' && !RTL_LETTER.test(text);
}

/** Applies rule P2 of the Unicode bidi algorithm. */
function getFirstStrongDirection(text) {
  const [character] = text.replace(ISOLATED_RUNS, '').match(STRONG_CHARACTER) ?? [];
  if (!character) return null;
  return character === DIRECTION_MARKS.rtl ? 'rtl' : getWordDirection(character);
}

/**
 * Returns the mark that gives `text` the base `direction`, or '' if it has it already. Android ignores the
 * `writingDirection` style: it uses the first strong character, and left-to-right when there is none.
 */
export function getDirectionPrefix(text, direction) {
  const hasSeveralTokens = text.includes(' ');
  const implicitDirection = getFirstStrongDirection(text) ?? (hasSeveralTokens ? 'ltr' : direction);
  return implicitDirection === direction ? '' : DIRECTION_MARKS[direction];
}
