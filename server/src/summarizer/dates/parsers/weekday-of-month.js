import { resolveMonthDay } from '../calendar.js';
import { createDatePart } from '../part.js';
import { skipTag } from '../surroundings.js';
import { getWeekdayOfMonth } from '../wall-clock.js';
import { parseMonth } from './named-date.js';
import { parseNumber } from './number.js';

const MAX_OCCURRENCE = 4;

/** Parses "second" or "last" into `{ value, last }`, with -1 for "last". */
function parseOccurrence(first) {
  if (first.tags.shift === -1 || first.tags.trailingShift === -1) return { value: -1, last: first };
  const number = parseNumber(first);
  return number?.isOrdinal && number.value <= MAX_OCCURRENCE ? number : null;
}

/** English puts the occurrence before the weekday, and Hebrew after it. */
function parseCountedWeekday(first) {
  if (first.token.language === 'he') {
    const name = skipTag(first, 'dayNoun');
    const occurrence = name.next.tags.the
      ? parseOccurrence(name.next.next)
      : name.next.tags.trailingShift && parseOccurrence(name.next);
    return { name, occurrence, last: occurrence?.last };
  }
  const occurrence = parseOccurrence(first);
  return { name: occurrence?.last.next, occurrence, last: occurrence?.last.next };
}

/** Parses "last Friday of October", "first Sunday of the month" or "שישי האחרון של ינואר". */
export function parseWeekdayOfMonth(first, context) {
  const { name, occurrence, last } = parseCountedWeekday(first);
  if (!occurrence || name.tags.weekday === undefined || !last.next.tags.of) return null;
  const monthStart = skipTag(last.next.next, 'the');
  const month = parseMonth(monthStart, context);
  if (!month && monthStart.tags.durationUnit !== 'month') return null;
  const dateInMonth = month ? resolveMonthDay(month.year, month.month, 1, context.today) : context.today;
  const date = getWeekdayOfMonth(dateInMonth, name.tags.weekday, occurrence.value);
  return createDatePart(first, month?.last ?? monthStart, 'calendar', [date]);
}
