import { resolveTime } from './resolve-time.js';
import { getIntroducer, isDatePreposition } from './surroundings.js';
import { addDays, createDateTime, getDate, MINUTES_PER_HOUR, parseDayNumber } from './wall-clock.js';

const END_OF_MORNING = 11 * MINUTES_PER_HOUR;

function getStartOffset({ first }, previousPart) {
  const introducer = getIntroducer(first);
  // The ב of יום ב may already end the previous match.
  if (introducer === previousPart?.last || first.previous === previousPart?.last) return first.token.startOffset;
  // A separate "to" or "for" belongs to the verb before it.
  const belongsToVerb = introducer.tags.to && introducer.token.text.length > 1;
  if (introducer.tags.in || (isDatePreposition(introducer) && !belongsToVerb)) return introducer.token.startOffset;
  return (first.previous.tags.the ? first.previous : first).token.startOffset;
}

/** Includes the closing parenthesis of "Friday (8th)". */
function getEndOffset({ first, last }, text) {
  const isUnclosed = text[last.endOffset] === ')' && text.slice(first.endOffset, last.endOffset).includes('(');
  return isUnclosed ? last.endOffset + 1 : last.endOffset;
}

/** Returns today, or tomorrow if the time of `part` is well past. */
function getImpliedDate(part, time, { today, minuteOfDay }) {
  const isPast = time
    ? time.start + MINUTES_PER_HOUR < minuteOfDay
    : part.dayPart === 'morning' && minuteOfDay > END_OF_MORNING;
  return isPast ? addDays(today, 1) : today;
}

/** Returns the DateMatch of a resolved `part`. `previousPart` is the one before it in the text, or null. */
export function createDateMatch(part, previousPart, context) {
  const time = part.time ? resolveTime(part, part.date, context) : null;
  const date = part.date ?? getImpliedDate(part, time, context);
  const value = time ? createDateTime(date, time.start) : date;
  return {
    value,
    day: getDate(value),
    dayNumber: parseDayNumber(value),
    endValue: time?.end ? createDateTime(part.endDate ?? date, time.end) : part.endDate,
    startOffset: getStartOffset(part, previousPart),
    endOffset: getEndOffset(part, context.text),
    kind: part.kind,
    hasDay: Boolean(part.day || part.weekday),
    isDeadline: part.isDeadline,
    isRejected: part.isRejected,
    isMeridiemGuessed: Boolean(part.time?.isAmbiguous) && !part.dayPart,
  };
}
