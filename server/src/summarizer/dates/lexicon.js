import * as enHints from '../languages/en/date-hints.js';
import * as enHolidays from '../languages/en/date-holidays.js';
import * as en from '../languages/en/date-words.js';
import * as heHints from '../languages/he/date-hints.js';
import * as heHolidays from '../languages/he/date-holidays.js';
import * as he from '../languages/he/date-words.js';
import { compilePhrases, matchPhraseAt } from '../text/phrases.js';
import { parseList } from '../text/word-list.js';

/**
 * What a phrase can mean in a date. A word table maps each tag to its phrases, or to its phrases by value. A phrase
 * may have several tags if it is spelled identically under each. Tags named after a preposition are omitted here.
 * @typedef {object} Tags
 * @property {number} [weekday] Sunday is 0. So for `pluralWeekday` and `weekdayLetter`.
 * @property {number} [dayOffset] Days from today.
 * @property {number} [shift] -1, 0 or 1 for "last", "this" or "next". A `trailingShift` follows its noun.
 * @property {number} [durationCount] A count that only a duration can have: "a couple of".
 * @property {number} [hourFraction] In minutes.
 * @property {'am' | 'pm'} [meridiemHint] The half of the day in which the named activity usually happens.
 * @property {true} [ambiguous] Often no date ("sat", "may"), so it needs support from its context.
 * @property {true} [nonDatePrefix] What follows is a habit or a greeting: "every", "happy".
 * @property {true} [nonDatePhrase] Hides the date word inside it: "sat nav".
 * @property {true} [quantityUnit] The number before it is an amount.
 * @property {true} [numberLabel] The number after it is an identifier or a score.
 * @property {true} [countedNoun] The ordinal beside it is no date: "2nd place", "מקום שני".
 * @property {true} [rejection] The date after it does not hold: "instead of".
 * @property {true} [rescheduling] Makes "from X to Y" a move rather than a range.
 */

export const NO_TAGS = Object.freeze({});
export const CONVENTIONS_BY_LANGUAGE = { en: en.DATE_CONVENTIONS, he: he.DATE_CONVENTIONS };

const parseTagValue = (key) => (Number.isNaN(Number(key)) ? key : Number(key));

function indexTagsByPhrase(tables) {
  const tagsByPhrase = new Map();
  const addTag = (phrases, tag, value) => {
    for (const phrase of parseList(phrases)) tagsByPhrase.set(phrase, { ...tagsByPhrase.get(phrase), [tag]: value });
  };
  for (const [tag, entry] of tables.flatMap(Object.entries)) {
    if (typeof entry === 'string') addTag(entry, tag, true);
    else Object.entries(entry).forEach(([key, phrases]) => addTag(phrases, tag, parseTagValue(key)));
  }
  return tagsByPhrase;
}

const TAGS_BY_PHRASE = indexTagsByPhrase([
  en.DATE_WORDS,
  enHolidays.HOLIDAY_WORDS,
  enHints.HINT_WORDS,
  he.DATE_WORDS,
  heHolidays.HOLIDAY_WORDS,
  heHints.HINT_WORDS,
]);
const PHRASES = compilePhrases(Object.fromEntries([...TAGS_BY_PHRASE.keys()].map((phrase) => [phrase, [phrase]])), {
  allowPrefixes: true,
});

export function getPrefixTags(letter) {
  return TAGS_BY_PHRASE.get(letter) ?? NO_TAGS;
}

/** Returns `{ tags, prefix, end }` for the longest date phrase at `tokens[start]`, or null. `end` is exclusive. */
export function matchDatePhrase(tokens, start) {
  const match = matchPhraseAt(tokens, start, PHRASES);
  if (!match) return null;
  const { normalized, forms } = tokens[start];
  const firstWord = forms.find((form) => PHRASES.root.children.has(form));
  return { tags: TAGS_BY_PHRASE.get(match.label), prefix: normalized.slice(0, -firstWord.length), end: match.end };
}
