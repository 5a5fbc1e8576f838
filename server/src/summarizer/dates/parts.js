import { hasAnyTag, NO_TAGS } from './lexicon.js';
import { isAdjacent } from './merge.js';
import { parseDayOfMonth } from './parsers/day-of-month.js';
import { parseDayOffset, parseDurationFromNow } from './parsers/duration.js';
import { parseHebrewDate } from './parsers/hebrew-date.js';
import { parseHanukkahCandle, parseHoliday } from './parsers/holiday.js';
import { createDayRangeParser, parseDayThenMonth, parseMonthThenDay } from './parsers/named-date.js';
import { parseNumericDate } from './parsers/numeric-date.js';
import { parsePeriodEdge, parseWeek, parseWeekend } from './parsers/period.js';
import { parseDayPart, parseRelativeDay } from './parsers/relative-day.js';
import { parseTime } from './parsers/time.js';
import { parseWeekdayOfMonth } from './parsers/weekday-of-month.js';
import { parseWeekday } from './parsers/weekday.js';
import { getIntroducer } from './surroundings.js';

/**
 * What one parser finds. It fills one or two of the optional slots; merging fills more.
 * @typedef {object} Part
 * @property {import('./lexemes.js').Lexeme} first
 * @property {import('./lexemes.js').Lexeme} last
 * @property {boolean} isCertain False if the part is a date only when merged with another.
 * @property {boolean} [isSuffixOnly] May only be merged into the part before it.
 * @property {boolean} [isEndOfDay] Its `day` is today, unless an adjacent part names one.
 * @property {boolean} [isDeadline] Set by merging, for "tomorrow by 5".
 * @property {{ kind: string, dates: string[], endDate?: string }} [day] `dates` has the likeliest reading first.
 * @property {{ value: number, shift: number | null, isWeekLater: boolean, mayBeToday: boolean }} [weekday]
 * @property {{ shift: number }} [week]
 * @property {{ count: number, unit: string }} [offset]
 * @property {'morning' | 'noon' | 'afternoon' | 'evening' | 'night'} [dayPart]
 * @property {import('./parsers/clock.js').Clock} [time] Its `end` is a second Clock for a range.
 */

// Each parser is (lexeme, context) → Part or null, and is listed with the tags that its part can start with.
// Of two parts of equal length, the earlier parser's wins.
const PARSERS = [
  [parseDayThenMonth, ['cardinal', 'ordinal']],
  [parseMonthThenDay, ['month']],
  [parseNumericDate, ['digitGroup', 'cardinal']],
  [createDayRangeParser(parseDayThenMonth), ['cardinal']],
  [createDayRangeParser(parseNumericDate), ['cardinal']],
  [parseWeekdayOfMonth, ['cardinal', 'ordinal', 'shift', 'weekday', 'dayNoun']],
  [parseHanukkahCandle, ['candle', 'cardinal', 'ordinal']],
  [parseHoliday, ['holiday', 'eve', 'shift']],
  [parseHebrewDate, ['hebrewNumeral', 'weekdayLetter', 'to']],
  [parseWeekday, ['weekday', 'pluralWeekday', 'dayNoun', 'shift']],
  [parseRelativeDay, ['dayOffset']],
  [parseDurationFromNow, ['within', 'before', 'cardinal', 'durationCount']],
  [parseDayOffset, ['cardinal', 'durationCount', 'durationUnit']],
  [parsePeriodEdge, ['periodEdge']],
  [parseWeekend, ['weekend', 'shift']],
  [parseWeek, ['durationUnit', 'shift']],
  [parseDayOfMonth, ['cardinal', 'ordinal']],
  [parseTime, ['digitGroup', 'cardinal', 'hourFraction', 'namedHour', 'clockNoun']],
  [parseDayPart, ['dayPart']],
];

const parsersByTags = new Map();

function getParsers(tags) {
  if (!parsersByTags.has(tags)) {
    const parsers = PARSERS.filter(([, startTags]) => hasAnyTag(tags, startTags)).map(([parse]) => parse);
    parsersByTags.set(tags, parsers);
  }
  return parsersByTags.get(tags);
}

function parseLongestPart(lexeme, context) {
  let longest = null;
  for (const parse of getParsers(lexeme.tags)) {
    const part = parse(lexeme, context);
    if (part && (!longest || part.last.endOffset > longest.last.endOffset)) longest = part;
  }
  return longest;
}

/** Returns the Parts of `lexemes` in order, without overlaps. Parsers see the part just before as `adjacentPart`. */
export function findParts(lexemes, context) {
  const parts = [];
  for (const lexeme of lexemes) {
    const previousPart = parts.at(-1);
    if (lexeme.tags === NO_TAGS || lexeme.endOffset <= previousPart?.last.endOffset) continue;
    const adjacentPart = previousPart && isAdjacent(previousPart.last, lexeme) ? previousPart : null;
    const part = parseLongestPart(lexeme, adjacentPart ? { ...context, adjacentPart } : context);
    if (part) parts.push(part);
  }
  return parts;
}

/** Rejects a merged `part` that is still uncertain, or is a habit or a greeting: "every Monday", "happy Friday". */
export function isDate(part) {
  const introducer = getIntroducer(part.first);
  const isHabit = introducer.tags.nonDatePrefix || introducer.previous.tags.pluralWeekday !== undefined;
  return part.isCertain && (part.day?.kind === 'calendar' || !isHabit);
}
