import * as enHints from '../languages/en/date-hints.js';
import * as enHolidays from '../languages/en/date-holidays.js';
import * as en from '../languages/en/date-words.js';
import * as heHints from '../languages/he/date-hints.js';
import * as heHolidays from '../languages/he/date-holidays.js';
import * as he from '../languages/he/date-words.js';
import { compilePhrases, hasPhrase } from '../text/phrases.js';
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
 * @property {'am' | 'pm' | 'earlyEvening' | 'allDay'} [meridiemHint] When the named activity usually happens.
 * @property {true} [endOfDay] Means today, unless a day follows: "EOD Friday".
 * @property {true} [trailingDeadline] Makes a deadline of the date before it: "at the latest".
 * @property {true} [ambiguous] Often no date ("sat", "may"), so it needs support from its context.
 * @property {true} [nonDatePrefix] What follows is a habit or a greeting: "every", "happy".
 * @property {true} [nonDatePhrase] Hides the date word inside it: "sat nav".
 * @property {true} [quantityUnit] The number before it is an amount.
 * @property {true} [numberLabel] The number after it is an identifier or a score.
 * @property {true} [countedNoun] The ordinal beside it is no date: "2nd place", "מקום שני".
 * @property {true} [rejection] The date after it does not hold: "instead of".
 * @property {true} [booking] Makes "for 10" a time, unless the text has a noun that is `bookedByHeadCount`.
 * @property {true} [rescheduling] Makes "from X to Y" a move rather than a range.
 */

export const CONVENTIONS_BY_LANGUAGE = { en: en.DATE_CONVENTIONS, he: he.DATE_CONVENTIONS };

const TABLE_ENTRIES = [
  en.DATE_WORDS,
  enHolidays.HOLIDAY_WORDS,
  enHints.HINT_WORDS,
  he.DATE_WORDS,
  heHolidays.HOLIDAY_WORDS,
  heHints.HINT_WORDS,
].flatMap(Object.entries);
const TAG_NAMES = [...new Set(TABLE_ENTRIES.map(([tag]) => tag)), 'digitGroup', 'hebrewNumeral'];
/** Every date has digits or a phrase with one of these tags. */
const CORE_TAGS = parseList(`
  weekday, pluralWeekday, dayOffset, dayPart, cardinal, ordinal, namedHour, durationUnit, weekend, periodEdge, holiday
  candle, hebrewMonth
`);

/** Returns Tags with every key, undefined unless it is in `values`. One shape for all keeps the parsers fast. */
export function createTags(values) {
  return Object.fromEntries(TAG_NAMES.map((tag) => [tag, values[tag]]));
}

export const NO_TAGS = createTags({});

const parseTagValue = (key) => (Number.isNaN(Number(key)) ? key : Number(key));

function indexTagsByPhrase() {
  const valuesByPhrase = new Map();
  const addTag = (phrases, tag, value) => {
    for (const phrase of parseList(phrases))
      valuesByPhrase.set(phrase, { ...valuesByPhrase.get(phrase), [tag]: value });
  };
  for (const [tag, entry] of TABLE_ENTRIES) {
    if (typeof entry === 'string') addTag(entry, tag, true);
    else Object.entries(entry).forEach(([key, phrases]) => addTag(phrases, tag, parseTagValue(key)));
  }
  return new Map([...valuesByPhrase].map(([phrase, values]) => [phrase, createTags(values)]));
}

const TAGS_BY_PHRASE = indexTagsByPhrase();
const PHRASES = [...TAGS_BY_PHRASE.keys()];

/** The label of a match is the phrase as its table spells it. */
export const DATE_PHRASES = compilePhrases(Object.fromEntries(PHRASES.map((phrase) => [phrase, [phrase]])), {
  allowPrefixes: true,
});
const CORE_PHRASES = compilePhrases(
  PHRASES.filter((phrase) => hasAnyTag(getPhraseTags(phrase), CORE_TAGS)),
  { allowPrefixes: true },
);

export function hasAnyTag(tags, tagNames) {
  return tagNames.some((tag) => tags[tag] !== undefined);
}

/** Returns the Tags of a label of DATE_PHRASES, or of a Hebrew prefix letter. */
export function getPhraseTags(phrase) {
  return TAGS_BY_PHRASE.get(phrase) ?? NO_TAGS;
}

const isNumber = (token) => token.kind === 'number';

/** Tells cheaply whether `tokens` can hold a date at all, which most messages cannot. */
export function hasDateWord(tokens) {
  return tokens.some(isNumber) || hasPhrase(tokens, CORE_PHRASES);
}
