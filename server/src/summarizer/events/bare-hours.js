// The date stage reads a number as a time only beside a preposition or a day. A group that plans an event omits both.
import { applyMeridiem, MAX_AMBIGUOUS_HOUR } from '../dates/parsers/clock.js';
import { createDateTime, MINUTES_PER_HOUR } from '../dates/wall-clock.js';
import * as en from '../languages/en/event-times.js';
import * as he from '../languages/he/event-times.js';
import { compileBilingualPhrases, matchPhraseAt, matchPhraseBefore } from '../text/phrases.js';
import { getTokenAt, getWordAt } from '../text/tokens.js';
import { createWordIdSet } from '../text/word-ids.js';
import { findClauseOf } from './clauses.js';

const SMALL_NUMBER = /(?:^|\s)\d\d?(?![\w:/-])/;
const MINUTE_SUFFIXES = ['', ...Array.from({ length: 12 }, (_, index) => `.${String(5 * index).padStart(2, '0')}`)];
/** From "1" to "23.55", in steps of five minutes. */
export const HOURS = Array.from({ length: 23 }, (_, index) =>
  MINUTE_SUFFIXES.map((suffix) => `${index + 1}${suffix}`),
).flat();
const HOUR_WORDS = createWordIdSet(HOURS);
const EARLIEST_MORNING_HOUR = 8;

const HOUR_INTRODUCERS = compileBilingualPhrases(en.HOUR_INTRODUCERS, he.HOUR_INTRODUCERS);
const HOUR_FOLLOWERS = compileBilingualPhrases(en.HOUR_FOLLOWERS, he.HOUR_FOLLOWERS);
const RANGE_WORDS = new Set([...en.RANGE_WORDS, ...he.RANGE_WORDS]);

/** Matches a clause such as "4 to 9". */
const isHourRange = (tokens) =>
  tokens.length === 3 && RANGE_WORDS.has(tokens[1].normalized) && HOUR_WORDS[tokens[2].wordId] === 1;

/** Tells whether one of HOURS at `tokens[index]` has a word beside it that can mark it as an hour. */
export function mayBeBareHour(tokens, index) {
  if (tokens[index].date) return false;
  if (matchPhraseAt(tokens, index + 1, HOUR_FOLLOWERS) || RANGE_WORDS.has(getWordAt(tokens, index + 1))) return true;
  return matchPhraseBefore(tokens, index, HOUR_INTRODUCERS) !== null;
}

function isBareHour({ tokens, sentence }, index, isTimeAsked) {
  if (matchPhraseAt(tokens, index + 1, HOUR_FOLLOWERS)) return true;
  // A noun after the number makes it a count.
  if (getTokenAt(tokens, index + 1)?.term) return false;
  if (index > 0) return matchPhraseBefore(tokens, index, HOUR_INTRODUCERS) !== null;
  return isTimeAsked || (sentence.dates.length > 0 && isHourRange(tokens));
}

/** Returns the minute of the day that an hour stands for: from 8 in the morning until before 8 in the evening. */
function parseHour({ text }) {
  const [hour, minute = 0] = text.split('.');
  const isMorning = Number(hour) >= EARLIEST_MORNING_HOUR && Number(hour) < MAX_AMBIGUOUS_HOUR;
  return applyMeridiem(Number(hour) * MINUTES_PER_HOUR + Number(minute), isMorning ? 'am' : 'pm');
}

function createDateMatch(token, { tokens, message }) {
  const toValue = (minuteOfDay) => createDateTime(message.day, minuteOfDay);
  const start = parseHour(token);
  const end = isHourRange(tokens) ? parseHour(tokens[2]) : null;
  return {
    value: toValue(start),
    day: message.day,
    dayNumber: message.dayNumber,
    endValue: end && toValue(end > start ? end : applyMeridiem(end, 'pm')),
    startOffset: token.startOffset,
    endOffset: token.endOffset,
    kind: 'bareHour',
    hasDay: false,
    isDeadline: false,
    isRejected: false,
    isMeridiemGuessed: Number.parseInt(token.text) <= MAX_AMBIGUOUS_HOUR,
  };
}

/**
 * Returns a DateMatch for "make it 8", "8 then" or "אז 21" in `sentence`, or null.
 * With `isTimeAsked`, a number that opens a clause is enough.
 */
export function findBareHour(sentence, isTimeAsked) {
  const { tokens } = sentence;
  for (let index = 0; index < tokens.length; index++) {
    const token = tokens[index];
    if (!HOUR_WORDS[token.wordId] || token.date) continue;
    const clause = findClauseOf(token, sentence);
    if (isBareHour(clause, clause.tokens.indexOf(token), isTimeAsked) && SMALL_NUMBER.test(sentence.text))
      return createDateMatch(token, clause);
  }
  return null;
}
