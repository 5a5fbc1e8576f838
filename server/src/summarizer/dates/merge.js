import { BOUNDARY } from './lexemes.js';
import { isIntroducedBy } from './surroundings.js';
import { getWeekday } from './wall-clock.js';

const MAX_CONNECTOR_COUNT = 3;
const INLINE_GAP = /^[^\n!?.;/]*$/;
const ABBREVIATION_GAP = /^\.,? ?$/;
const MAX_ABBREVIATION_LENGTH = 5;

function isConnector({ tags }) {
  return tags.at || tags.on || tags.of || tags.the || tags.from || tags.between || tags.deadline;
}

function isInline({ gap, preceding }) {
  if (gap === ' ' || INLINE_GAP.test(gap)) return true;
  const { weekday, month, meridiem } = preceding.tags;
  const isAbbreviation = preceding.token.language === 'en' && preceding.token.text.length <= MAX_ABBREVIATION_LENGTH;
  return isAbbreviation && (weekday ?? month ?? meridiem) !== undefined && ABBREVIATION_GAP.test(gap);
}

/** Tells whether only commas and words such as "at" and "on the" are between the lexemes `last` and `first`. */
export function isAdjacent(last, first) {
  let lexeme = last.following;
  for (let count = 0; count <= MAX_CONNECTOR_COUNT && lexeme !== BOUNDARY && isInline(lexeme); count++) {
    if (lexeme === first) return true;
    if (!isConnector(lexeme)) return false;
    lexeme = lexeme.following;
  }
  return false;
}

function fallsOnWeekday(day, weekday) {
  return day.dates.some((date) => getWeekday(date) === weekday.value);
}

function hasConflict(left, right) {
  const repeatsSlot = (left.weekday && right.weekday) || (left.week && right.week) || (left.time && right.time);
  if (right.offset || repeatsSlot) return true;
  if (left.offset && !left.day && !left.weekday) return !right.day && !right.weekday;
  if (left.day && right.day) return !right.day.dates.includes(left.day.dates[0]);
  // A weekday before a date that disagrees is a slip of the writer. After the date, it starts something else.
  if (left.day && right.weekday) return !left.week && !fallsOnWeekday(left.day, right.weekday);
  return Boolean(left.weekday && right.day && !right.isCertain && !fallsOnWeekday(right.day, left.weekday));
}

/** Extends `left` over `right`, and moves the slots of `right` into it. */
function appendPart(left, right) {
  left.last = right.last;
  left.isEndOfDay ||= right.isEndOfDay;
  left.isDeadline ||= isIntroducedBy(right.first, 'deadline') && !left.offset;
  if (left.day && right.day) right.day.dates = [left.day.dates[0]];
  left.day = right.day ?? left.day;
  left.dayPart = right.dayPart ?? left.dayPart;
  left.weekday ??= right.weekday;
  left.week ??= right.week;
  left.time ??= right.time;
  // Two doubtful parts confirm each other in "sat 21st" and "sun morning", but not in "next week at 3 schools".
  const isConfirmed = Boolean(left.weekday && (left.day || left.week || left.dayPart || left.time?.end));
  left.isCertain ||= right.isCertain || isConfirmed;
}

/** Merges each run of adjacent `parts` that describes one moment into one of them, and returns those that remain. */
export function mergeParts(parts) {
  const merged = [];
  for (const part of parts) {
    const previous = merged.at(-1);
    const followsPrevious = previous && isAdjacent(previous.last, part.first);
    if (followsPrevious && previous.isEndOfDay && (part.day || part.weekday)) {
      merged[merged.length - 1] = Object.assign(part, { first: previous.first, isCertain: true });
    } else if (followsPrevious && part.isEndOfDay && (previous.day || previous.weekday)) {
      previous.last = part.last;
    } else if (followsPrevious && !hasConflict(previous, part)) {
      appendPart(previous, part);
    } else if (!part.isSuffixOnly) {
      merged.push(part);
    }
  }
  return merged;
}
