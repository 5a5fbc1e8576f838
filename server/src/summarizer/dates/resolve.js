import { getDayOfMonthBefore, getWeekdayInWeek, resolveWeekday } from './calendar.js';
import { addDuration } from './parsers/duration.js';
import { findRangeEnd } from './parsers/range.js';
import { followsRescheduling, getIntroducer, isIntroducedBy } from './surroundings.js';
import { getDateFields, getWeekday, getWeekdayOnOrAfter, getWeekdayOnOrBefore } from './wall-clock.js';

/** In "the 24th and 26th of March" and "from the 3rd to 7 May", the month of `nextPart` is also that of `part`. */
function takeMonthOf(nextPart, part) {
  if (part.day?.kind !== 'dayOfMonth' || nextPart?.day?.kind !== 'calendar') return part;
  const connector = part.last.following;
  if (connector !== nextPart.first && connector !== getIntroducer(nextPart.first)) return part;
  const date = getDayOfMonthBefore(getDateFields(part.day.dates[0]).day, nextPart.day.dates[0]);
  return date && !followsRescheduling(part.first) ? { ...part, day: { kind: 'calendar', dates: [date] } } : part;
}

function resolveBaseDate({ day, weekday, week }, context) {
  if (weekday && week && (!day || day.kind === 'duration')) return getWeekdayInWeek(weekday.value, week.shift, context);
  if (day) return day.dates.find((date) => getWeekday(date) === weekday?.value) ?? day.dates[0];
  return weekday ? resolveWeekday(weekday, context) : null;
}

function getKind({ day, weekday, week }) {
  if (day) return day.kind === 'dayOfMonth' && weekday ? 'calendar' : day.kind;
  if (!weekday) return 'time';
  return week || weekday.shift !== null || weekday.isWeekLater ? 'qualifiedWeekday' : 'weekday';
}

function resolveDay(part, context) {
  const date = resolveBaseDate(part, context);
  const isOldDate = isIntroducedBy(part.first, 'from') && part.last.next.tags.to && followsRescheduling(part.first);
  const { first, last, day, weekday, time, dayPart } = part;
  return {
    first,
    last,
    day,
    weekday,
    time,
    dayPart,
    date: date && part.offset ? addDuration(date, part.offset) : date,
    endDate: part.day?.endDate ?? null,
    kind: getKind(part),
    isDeadline: Boolean(part.isDeadline || last.next.tags.trailingDeadline) || isIntroducedBy(part.first, 'deadline'),
    isRejected: Boolean(isOldDate) || isIntroducedBy(part.first, 'rejection'),
  };
}

/** A weekday on either side of a range is placed by the date on the other: "Fri to Sun 15 Nov", "Fri-Sun 13-15 Nov". */
function resolveRange(start, end) {
  if (!end.day) return { date: start.date, endDate: getWeekdayOnOrAfter(start.date, end.weekday.value) };
  if (start.day) return { date: start.date, endDate: end.date };
  const endDate = end.endDate ?? end.date;
  return { date: getWeekdayOnOrBefore(endDate, start.weekday.value), endDate, kind: end.kind };
}

/** Joins "Friday to Sunday" and "6.12 - 13.12" into one part. */
function joinDayRanges(parts) {
  const joined = [];
  for (const part of parts) {
    const start = joined.at(-1);
    const isRangeEnd = start?.date && part.date && findRangeEnd(start.first, start.last) === part.first;
    const range = isRangeEnd && resolveRange(start, part);
    if (range && range.endDate > range.date) Object.assign(start, range, { last: part.last });
    else joined.push(part);
  }
  return joined;
}

/** Adds `date`, `endDate`, `kind`, `isDeadline` and `isRejected` to merged `parts`. `date` is null for a lone time. */
export function resolveDays(parts, context) {
  return joinDayRanges(parts.map((part, index) => resolveDay(takeMonthOf(parts[index + 1], part), context)));
}
