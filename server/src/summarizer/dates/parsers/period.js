import { getWeekdayInWeek, resolveMonthDay } from '../calendar.js';
import { createDatePart, createPart } from '../part.js';
import { getIntroducer, isDatePreposition, skipTag } from '../surroundings.js';
import { addMonths, getEndOfMonth, getWeekdayOnOrAfter, setDayOfMonth, WEEKDAYS } from '../wall-clock.js';
import { parseMonth } from './named-date.js';
import { parseShift, skipShift } from './shift.js';

const MIDDLE_OF_MONTH = 15;

const createPeriodPart = (first, last, date) => createDatePart(first, last, 'period', [date]);

function getMonthEdge(edge, dateInMonth) {
  return edge === 'end'
    ? getEndOfMonth(dateInMonth)
    : setDayOfMonth(dateInMonth, edge === 'start' ? 1 : MIDDLE_OF_MONTH);
}

function getUpcomingMonthEdge(edge, today) {
  const date = getMonthEdge(edge, today);
  return date >= today ? date : getMonthEdge(edge, addMonths(today, 1));
}

function getWeekEdge(edge, shift, context) {
  const weekday = edge === 'start' ? context.conventions.firstWeekday : WEEKDAYS.FRIDAY;
  return shift ? getWeekdayInWeek(weekday, shift, context) : getWeekdayOnOrAfter(context.today, weekday);
}

/** Parses "end of the month", "mid March", "start of next week" or "סוף היום". */
export function parsePeriodEdge(first, context) {
  const edge = first.tags.periodEdge;
  const { today } = context;
  const periodStart = first.tags.durationUnit ? first : skipTag(skipTag(first.next, 'of'), 'the');
  const month = parseMonth(periodStart, context);
  if (month)
    return createPeriodPart(first, month.last, getMonthEdge(edge, resolveMonthDay(month.year, month.month, 1, today)));

  const noun = skipShift(periodStart);
  const { shift, last } = parseShift(periodStart, noun);
  const unit = noun.tags.dayOffset === 0 ? 'day' : noun.tags.durationUnit;
  if (unit === 'month') return createPeriodPart(first, last, getUpcomingMonthEdge(edge, today));
  if (unit === 'day' && edge === 'end' && !getIntroducer(first).tags.at) {
    return Object.assign(createPeriodPart(first, last, today), { isEndOfDay: true });
  }
  const isSpecific = shift !== null || periodStart !== first.next || isDatePreposition(first.previous);
  if (unit !== 'week' || edge === 'middle' || !isSpecific) return null;
  return createPeriodPart(first, last, getWeekEdge(edge, shift, context));
}

/** Parses "this weekend", "over the weekend" or "בסופ״ש" as the first day of the weekend that is still ahead. */
export function parseWeekend(first, context) {
  const noun = skipShift(first);
  if (!noun.tags.weekend) return null;
  const { shift, last } = parseShift(first, noun);
  if (shift === null && !first.previous.tags.the && !isDatePreposition(first.previous)) return null;
  const date = getWeekdayInWeek(context.conventions.firstWeekendDay, shift ?? 0, context);
  return createPeriodPart(first, last, !shift && date < context.today ? context.today : date);
}

/** Parses "next week" or "השבוע", which is too vague for a date, but tells the week of a weekday beside it. */
export function parseWeek(first) {
  const noun = skipShift(first);
  if (noun.tags.durationUnit !== 'week' || noun.tags.dual) return null;
  const { shift, last } = parseShift(first, noun);
  if (shift === null && !first.previous.tags.the) return null;
  const part = createPart(first, last, false);
  part.week = { shift: shift ?? 0 };
  return part;
}
