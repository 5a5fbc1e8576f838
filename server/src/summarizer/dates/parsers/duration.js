import { createPart } from '../part.js';
import { isPhraseEnd } from '../surroundings.js';
import {
  addDays,
  addMonths,
  createDateTime,
  DAYS_PER_WEEK,
  getDate,
  getMinuteOfDay,
  MINUTES_PER_HOUR,
} from '../wall-clock.js';
import { createClock } from './clock.js';
import { parseNumber } from './number.js';

const MINUTES_BY_UNIT = { minute: 1, hour: MINUTES_PER_HOUR };
const DAYS_BY_UNIT = { day: 1, week: DAYS_PER_WEEK, fortnight: 2 * DAYS_PER_WEEK };
const MONTHS_BY_UNIT = { month: 1, year: 12 };
const MAX_COUNT = 120;

function parseCount(first) {
  const { durationCount, durationUnit, dual, plural } = first.tags;
  if (durationCount) return { count: durationCount, unitLexeme: first.next };
  // Hebrew has no indefinite article, and says "two weeks" in one word.
  if (durationUnit && !plural && first.token.language === 'he') return { count: dual ? 2 : 1, unitLexeme: first };
  const number = parseNumber(first);
  return number && number.value <= MAX_COUNT ? { count: number.value, unitLexeme: number.last.next } : null;
}

/** Parses "3 days", "half an hour" or "שבוע וחצי" into `{ count, unit, last }`. */
export function parseDuration(first) {
  const amount = parseCount(first);
  const unit = amount?.unitLexeme.tags.durationUnit;
  if (!unit) return null;
  const { count, unitLexeme } = amount;
  const fraction = unitLexeme.next.tags.and && unitLexeme.next.next.tags.hourFraction;
  if (fraction) return { count: count + fraction / MINUTES_PER_HOUR, unit, last: unitLexeme.next.next };
  return { count, unit, last: unitLexeme };
}

/** Returns the length of a duration in minutes, or null if `unit` is a day or longer. */
export function countMinutes({ count, unit }) {
  return unit in MINUTES_BY_UNIT ? Math.round(count * MINUTES_BY_UNIT[unit]) : null;
}

/** Returns `date` moved by `count` of `unit`, which is a day or longer. */
export function addDuration(date, { count, unit }) {
  if (unit in DAYS_BY_UNIT) return addDays(date, Math.trunc(count * DAYS_BY_UNIT[unit]));
  return addMonths(date, Math.trunc(count * MONTHS_BY_UNIT[unit]));
}

/** Fills the slots of `part` with the moment that is `duration` after the message. */
function fillFromNow(part, duration, { today, minuteOfDay }) {
  const { count, unit } = duration;
  const hasTime = unit in MINUTES_BY_UNIT;
  const value = hasTime ? createDateTime(today, minuteOfDay + countMinutes(duration)) : addDuration(today, duration);
  part.day = { kind: 'duration', dates: [getDate(value)], endDate: null };
  if (hasTime) part.time = createClock(getMinuteOfDay(value), false, 'marked', part.last);
  // "Thursday in two weeks" is the Thursday of that week.
  if (unit === 'week' && Number.isInteger(count)) part.week = { shift: count };
}

/** Parses "in 3 days", "two weeks from now", "a week ago" or "בעוד שבועיים". */
export function parseDurationFromNow(first, context) {
  const { within, before } = first.tags;
  const isHebrewAgo = before && first.token.language === 'he';
  const duration = parseDuration(within || isHebrewAgo ? first.next : first);
  if (!duration || (isHebrewAgo && duration.last.tags.dayNoun)) return null;

  const { next } = duration.last;
  const hasSuffix = next.tags.later || next.tags.ago;
  if (!hasSuffix && !within && !isHebrewAgo) return null;
  const count = isHebrewAgo || next.tags.ago ? -duration.count : duration.count;
  const last = hasSuffix ? next : duration.last;
  const part = createPart(first, last, !duration.last.tags.dayNoun || isPhraseEnd(last));
  fillFromNow(part, { count, unit: duration.unit }, context);
  return part;
}

/** Parses the first half of "a week from Friday", "two days before Christmas" or "שבוע אחרי פסח". */
export function parseDayOffset(first) {
  const duration = parseDuration(first);
  if (!duration || duration.unit in MINUTES_BY_UNIT) return null;
  const { count, unit, last } = duration;
  const { before, after, on, dayOffset } = last.next.tags;
  // British "a week on Friday" and "a week tomorrow".
  const isBritishWeek =
    DAYS_BY_UNIT[unit] >= DAYS_PER_WEEK && last.token.language === 'en' && (on || dayOffset !== undefined);
  if (!before && !after && !isBritishWeek) return null;
  const part = createPart(first, dayOffset === undefined ? last.next : last, false);
  part.offset = { count: before ? -count : count, unit };
  return part;
}
