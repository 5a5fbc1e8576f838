import { hasAnyTag } from '../lexicon.js';
import { isAdjacent } from '../merge.js';
import { parseDayOfMonth } from './day-of-month.js';
import { parseDayOffset, parseDurationFromNow } from './duration.js';
import { parseHebrewDate } from './hebrew-date.js';
import { parseHanukkahCandle, parseHoliday } from './holiday.js';
import {
  createDayRangeParser,
  parseDayAfterListedDate,
  parseDayBeforeListedDate,
  parseDayPair,
  parseDayThenMonth,
  parseMonthThenDay,
} from './named-date.js';
import { parseNumericDate } from './numeric-date.js';
import { parsePeriodEdge, parseWeek, parseWeekend } from './period.js';
import { parseDayPart, parseRelativeDay } from './relative-day.js';
import { parseTime, parseUnseparatedTime } from './time.js';
import { parseWeekdayOfMonth } from './weekday-of-month.js';
import { parseWeekday } from './weekday.js';

// Each parser is (lexeme, context) → Part or null, and is listed with the tags that its part can start with.
// Of two parts of equal length, the earlier parser's wins.
const PARSERS = [
  [parseDayThenMonth, ['cardinal', 'ordinal']],
  [parseMonthThenDay, ['month']],
  [parseNumericDate, ['digitGroup', 'cardinal']],
  [createDayRangeParser(parseDayThenMonth), ['cardinal']],
  [createDayRangeParser(parseNumericDate), ['cardinal']],
  [parseDayPair, ['digitGroup', 'month']],
  [parseDayBeforeListedDate, ['cardinal']],
  [parseDayAfterListedDate, ['cardinal']],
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
  [parseUnseparatedTime, ['cardinal']],
  [parseDayPart, ['dayPart']],
];

const parsersByTags = new Map();

function getParsers(tags) {
  let parsers = parsersByTags.get(tags);
  if (!parsers) {
    parsers = PARSERS.filter(([, startTags]) => hasAnyTag(tags, startTags)).map(([parse]) => parse);
    parsersByTags.set(tags, parsers);
  }
  return parsers;
}

function parseLongestPart(parsers, lexeme, context) {
  let longest = null;
  for (const parse of parsers) {
    const part = parse(lexeme, context);
    if (part && (!longest || part.last.endOffset > longest.last.endOffset)) longest = part;
  }
  return longest;
}

/**
 * Returns the Parts of `lexemes` in order, without overlaps. Parsers see the last part as `context.previousPart`, and
 * also as `context.adjacentPart` if only connectors follow it.
 */
export function findParts(lexemes, context) {
  const parts = [];
  for (const lexeme of lexemes) {
    const { previousPart } = context;
    if (previousPart && lexeme.endOffset <= previousPart.last.endOffset) continue;
    const parsers = getParsers(lexeme.tags);
    if (parsers.length === 0) continue;
    context.adjacentPart = previousPart && isAdjacent(previousPart.last, lexeme) ? previousPart : null;
    const part = parseLongestPart(parsers, lexeme, context);
    if (!part) continue;
    parts.push(part);
    context.previousPart = part;
  }
  return parts;
}
