import { getWeekdayInWeek, resolveWeekday } from './calendar.js';
import { followsRescheduling, getIntroducer } from './lexemes.js';
import { addDuration } from './parsers/duration.js';
import { findRangeEnd } from './parsers/range.js';
import { getWeekday, getWeekdayOnOrAfter } from './wall-clock.js';

const SENTENCE_END = /[\n!?]|\.\s/;
const MAX_DAY_TO_TIME_DISTANCE = 80;

function resolveBaseDate({ day, weekday, week }, context) {
  if (day) return day.dates.find((date) => getWeekday(date) === weekday?.value) ?? day.dates[0];
  if (!weekday) return null;
  return week ? getWeekdayInWeek(weekday.value, week.shift, context) : resolveWeekday(weekday, context);
}

/** Tells whether `tag` is on one of the two words that introduce `part`, as in "not on Friday" and "עד ליום שני". */
function isIntroducedBy({ first }, tag) {
  const introducer = getIntroducer(first);
  const { at, on, to, from } = introducer.tags;
  return Boolean(introducer.tags[tag] || ((at || on || to || from) && introducer.previous.tags[tag]));
}

function getKind({ day, weekday, week }) {
  if (day) return day.kind === 'dayOfMonth' && weekday ? 'calendar' : day.kind;
  if (!weekday) return 'time';
  return week || weekday.shift !== null || weekday.isWeekLater ? 'qualifiedWeekday' : 'weekday';
}

function resolveDay(part, context) {
  const date = resolveBaseDate(part, context);
  const isOldDate = isIntroducedBy(part, 'from') && part.last.next.tags.to && followsRescheduling(part.first);
  return {
    ...part,
    date: date && part.offset ? addDuration(date, part.offset) : date,
    endDate: part.day?.endDate ?? null,
    kind: getKind(part),
    isDeadline: isIntroducedBy(part, 'deadline'),
    isRejected: Boolean(isOldDate) || isIntroducedBy(part, 'rejection'),
  };
}

/** Joins "Friday to Sunday" and "6.12 - 13.12" into one part. */
function joinDayRanges(parts) {
  const joined = [];
  for (const part of parts) {
    const start = joined.at(-1);
    const isRangeEnd = start?.date && part.date && findRangeEnd(start.first, start.last) === part.first;
    const endDate = isRangeEnd && (part.day ? part.date : getWeekdayOnOrAfter(start.date, part.weekday.value));
    if (isRangeEnd && endDate > start.date) Object.assign(start, { endDate, last: part.last });
    else joined.push(part);
  }
  return joined;
}

function isInSameSentence(left, right, text) {
  const [start, end] = [left.last.endOffset, right.first.token.startOffset];
  return end - start <= MAX_DAY_TO_TIME_DISTANCE && !SENTENCE_END.test(text.slice(start, end));
}

/**
 * Gives each time without a day the day of its sentence, or else the last day before it. In "Friday at the pub from 7"
 * the day also takes the time, so that both parts have the whole value.
 */
function shareDays(parts, { text }) {
  const validParts = parts.filter((part) => !part.isRejected);
  let lastDay = null;
  validParts.forEach((part, index) => {
    if (part.kind !== 'time') {
      lastDay = part;
      return;
    }
    const nextPart = validParts[index + 1];
    const isAfterDay = lastDay && isInSameSentence(lastDay, part, text);
    const isBeforeDay = nextPart?.date && !nextPart.time && isInSameSentence(part, nextPart, text);
    const day = !isAfterDay && isBeforeDay ? nextPart : lastDay;
    if (!day) return;
    Object.assign(part, { date: day.date, kind: day.kind, dayPart: part.dayPart ?? day.dayPart });
    if ((isAfterDay || isBeforeDay) && !day.time && !day.isDeadline && !part.isDeadline)
      Object.assign(day, { time: part.time, dayPart: part.dayPart });
  });
}

/** Adds `date`, `endDate`, `kind`, `isDeadline` and `isRejected` to merged `parts`. `date` is null for a lone time. */
export function resolveDays(parts, context) {
  const resolvedParts = joinDayRanges(parts.map((part) => resolveDay(part, context)));
  shareDays(resolvedParts, context);
  return resolvedParts;
}
