import { getDayOfMonthBefore, getWeekdayInWeek, resolveWeekday } from './calendar.js';
import { addDuration } from './parsers/duration.js';
import { findListItem, findRangeEnd } from './parsers/range.js';
import { followsRescheduling, getIntroducer, isIntroducedBy } from './surroundings.js';
import { addDays, getDateFields, getWeekday, getWeekdayOnOrAfter, getWeekdayOnOrBefore } from './wall-clock.js';

/** In "the 24th and 26th of March" and "from the 3rd to 7 May", the month of `nextPart` is also that of `part`. */
function inheritMonth(part, nextPart) {
  if (part.day?.kind !== 'dayOfMonth' || nextPart.day?.kind !== 'calendar') return;
  const connector = part.last.following;
  if (connector !== nextPart.first && connector !== getIntroducer(nextPart.first)) return;
  const date = getDayOfMonthBefore(getDateFields(part.day.dates[0]).day, nextPart.day.dates[0]);
  if (date && !followsRescheduling(part.first)) part.day = { kind: 'calendar', dates: [date], endDate: null };
}

function resolveBaseDate({ day, weekday, week }, context) {
  if (weekday && week && (!day || day.kind === 'duration')) return getWeekdayInWeek(weekday.value, week.shift, context);
  if (day) return (weekday && day.dates.find((date) => getWeekday(date) === weekday.value)) ?? day.dates[0];
  return weekday ? resolveWeekday(weekday, context) : null;
}

function getKind({ day, weekday, week }) {
  if (day) return day.kind === 'dayOfMonth' && weekday ? 'calendar' : day.kind;
  if (!weekday) return 'time';
  return week || weekday.shift !== null || weekday.isWeekLater ? 'qualifiedWeekday' : 'weekday';
}

function resolveDay(part, context) {
  const { first, last } = part;
  const date = resolveBaseDate(part, context);
  const isOldDate = last.next.tags.to && isIntroducedBy(first, 'from') && followsRescheduling(first);
  part.date = date && part.offset ? addDuration(date, part.offset) : date;
  part.endDate = part.day?.endDate ?? null;
  part.kind = getKind(part);
  part.isDeadline ||= Boolean(last.next.tags.trailingDeadline) || isIntroducedBy(first, 'deadline');
  part.isRejected = Boolean(isOldDate) || isIntroducedBy(first, 'rejection');
}

/** A weekday on either side of a range is placed by the date on the other: "Fri to Sun 15 Nov", "Fri-Sun 13-15 Nov". */
function resolveRange(start, end) {
  if (!end.day) return { date: start.date, endDate: getWeekdayOnOrAfter(start.date, end.weekday.value) };
  if (start.day) return { date: start.date, endDate: end.date };
  const endDate = end.endDate ?? end.date;
  return { date: getWeekdayOnOrBefore(endDate, start.weekday.value), endDate, kind: end.kind };
}

function isNextListedDay(start, end) {
  const isListed = start.kind === 'calendar' && !start.time && findListItem(start.last) === end.first;
  return isListed && end.date === addDays(start.date, 1);
}

/** Joins "Friday to Sunday", "6.12 - 13.12" and "16 and 17 November" into one part. */
function joinDayRanges(parts) {
  const joined = [];
  for (const part of parts) {
    const start = joined.at(-1);
    const hasDates = start?.date && part.date;
    const range = hasDates && findRangeEnd(start.first, start.last) === part.first && resolveRange(start, part);
    if (range && range.endDate > range.date) Object.assign(start, range, { last: part.last });
    else if (hasDates && isNextListedDay(start, part))
      Object.assign(start, { endDate: part.date, last: part.last, time: part.time, dayPart: part.dayPart });
    else joined.push(part);
  }
  return joined;
}

/** Sets the fields of merged `parts` from `date` to `isRejected`, and returns the parts with ranges joined. */
export function resolveDays(parts, context) {
  for (let index = 1; index < parts.length; index++) inheritMonth(parts[index - 1], parts[index]);
  for (const part of parts) resolveDay(part, context);
  return parts.length > 1 ? joinDayRanges(parts) : parts;
}
