// Completes a part from another part of the same text that is too far from it to be merged.

const SENTENCE_END = /[\n!?]|\.\s/;
const MAX_DISTANCE_IN_CHARACTERS = 80;

/** Tells whether the end of `left` and the start of `right` are close together in one sentence of `text`. */
export function isInSameSentence(left, right, text) {
  const [start, end] = [left.last.endOffset, right.first.token.startOffset];
  return end - start <= MAX_DISTANCE_IN_CHARACTERS && !SENTENCE_END.test(text.slice(start, end));
}

/** Gives the weekday of "next week we have a trip, on Wednesday" the week before it. Updates and returns `parts`. */
export function shareWeeks(parts, text) {
  for (let index = 1; index < parts.length; index++) {
    const previous = parts[index - 1];
    const part = parts[index];
    const isLoneWeek = previous.week && !previous.weekday && !previous.day;
    if (isLoneWeek && part.weekday && isInSameSentence(previous, part, text)) part.week ??= previous.week;
  }
  return parts;
}

/** Returns `{ day, isSameSentence }` for the lone time `part`. `day` is null if the text has none for it. */
function findDayOfTime(part, lastDay, nextPart, text) {
  if (lastDay && isInSameSentence(lastDay, part, text)) return { day: lastDay, isSameSentence: true };
  const isBeforeDay = nextPart?.date && !nextPart.time && isInSameSentence(part, nextPart, text);
  return isBeforeDay ? { day: nextPart, isSameSentence: true } : { day: lastDay, isSameSentence: false };
}

/**
 * Gives each lone time in the resolved `parts` the day of its sentence, or else the last day before it. In "Friday at
 * the pub from 7" the day also takes the time, so that both parts have the whole value. Updates and returns `parts`.
 */
export function shareDays(parts, text) {
  if (parts.length === 1) return parts;
  const validParts = parts.filter((part) => !part.isRejected);
  let lastDay = null;
  for (const [index, part] of validParts.entries()) {
    if (part.kind !== 'time') {
      lastDay = part;
      continue;
    }
    const { day, isSameSentence } = findDayOfTime(part, lastDay, validParts[index + 1], text);
    if (!day) continue;
    Object.assign(part, { date: day.date, kind: day.kind, dayPart: part.dayPart ?? day.dayPart });
    const isStartOfDay = isSameSentence && !day.time && !day.isDeadline && !part.isDeadline;
    if (isStartOfDay) Object.assign(day, { time: part.time, dayPart: part.dayPart });
  }
  return parts;
}
