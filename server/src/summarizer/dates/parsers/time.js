import { BOUNDARY, isDigits } from '../lexemes.js';
import { createPart } from '../part.js';
import {
  followsRescheduling,
  isDatePreposition,
  isIntroducedBy,
  isLabelled,
  isLoneNumber,
  isPhraseEnd,
  isQuantity,
  skipTag,
} from '../surroundings.js';
import { MINUTE_STEP, parseClock, parseUnseparatedClock } from './clock.js';
import { parseNumericDate } from './numeric-date.js';
import { findRangeEnd } from './range.js';

const PLAIN_GAP = /^[ ,@]+$/;
const LIST_NUMBER_END = /^[.)] /;
const CLASS_NOUN = /כיתה$/;
const MAX_CLASS_NUMBER = 3;
const PLURAL_OR_PROPER_NOUN = /(?:s|ים|ות|י)$|^\p{Lu}/u;

/** Tells whether `token` could make the number before it a count or a house number: "at 3 schools", "at 9 Elm Road". */
const mayBeCounted = (token) => PLURAL_OR_PROPER_NOUN.test(token.text);

function hasTimePreposition(first) {
  const { previous, gap } = first;
  // "To 5" and "for 5" are amounts, unless something is being moved.
  return gap.includes('@') || (isDatePreposition(previous) && (!previous.tags.to || followsRescheduling(first)));
}

function isFollowedByDayPart({ next }) {
  return Boolean(skipTag(skipTag(skipTag(next, 'of'), 'at'), 'the').tags.dayPart);
}

/** Matches the 2 of the class "כיתה ב2", whose grade is spelled like "at". */
function isClassNumber({ gap, tags, previous }) {
  const followsGrade = gap === '' && previous.token.text === 'ב' && CLASS_NOUN.test(previous.previous.token.text);
  return followsGrade && tags.cardinal <= MAX_CLASS_NUMBER;
}

/** Matches the pronoun "one", and the numbers of "on 5", "the 5" and "between 5 families". */
function cannotBeHour(first, last, isRange) {
  const { previous } = first;
  const isOne = first.tags.cardinal === 1 && first === last && !isDigits(first);
  if (isOne && !(isDatePreposition(previous) && isPhraseEnd(last))) return true;
  return previous.token.normalized === 'on' || previous.tags.the || (previous.tags.between && !isRange);
}

/** Matches the 1 of "tomorrow: 1) hat 2) water". */
const opensList = ({ tags, gap, token }) =>
  tags.cardinal === 1 && gap.includes(':') && LIST_NUMBER_END.test(token.separator);

/** Matches "Friday 7", "Friday 11-2" and "9 tomorrow". */
function isBesideDay(first, last, isRange, { adjacentPart }) {
  if (opensList(first)) return false;
  if (adjacentPart) return isRange || (isPhraseEnd(last) && !mayBeCounted(last.next.token));
  return first.previous === BOUNDARY && (isRange || last.next.tags.dayOffset > 0);
}

function startsMarkedTime(lexeme) {
  const clock = parseClock(lexeme);
  return clock && (clock.notation !== 'bare' || lexeme.previous.tags.at);
}

/** Matches "booked for 10". The number is a head count if the text has a table or another time. */
function isBookedHour({ previous }, context) {
  if (!previous.tags.to || !previous.previous.tags.booking) return false;
  context.booksHeadCount ??= context.lexemes.some(
    (lexeme) => lexeme.tags.bookedByHeadCount || startsMarkedTime(lexeme),
  );
  return !context.booksHeadCount;
}

/** Matches the second hour of "at 10 instead of 8". */
const isRejectedHour = ({ previous }, { previousPart }) =>
  previous.tags.rejection && previous.preceding === previousPart?.last && previousPart.day?.kind !== 'calendar';

function rateBareHour(first, last, isRange, context) {
  if (cannotBeHour(first, last, isRange) || isClassNumber(first)) return null;
  if (
    isFollowedByDayPart(last) ||
    (isLoneNumber(last) && (isBookedHour(first, context) || isRejectedHour(first, context)))
  )
    return 'certain';
  if (!hasTimePreposition(first))
    return isDigits(first) && isBesideDay(first, last, isRange, context) ? 'possible' : null;
  const countsNothing = isPhraseEnd(last) || (first.previous.tags.at && !mayBeCounted(last.next.token));
  return countsNothing ? 'certain' : 'possible';
}

/** Returns 'certain', 'possible' (a time only beside a day), or null for a number with no sign of being a time. */
function rateTime(first, start, end, context) {
  const { last } = end ?? start;
  const hasNotation = (notation) => start.notation === notation || end?.notation === notation;
  if (hasNotation('marked') || first.tags.clockNoun) return 'certain';
  if (hasNotation('colon')) return isLabelled(first) ? 'possible' : 'certain';
  if (isQuantity(first, last)) return null;
  if (start.notation === 'bare' && end?.notation !== 'dot') return rateBareHour(first, last, end !== null, context);
  if (isDatePreposition(first.previous) || isFollowedByDayPart(last)) return 'certain';
  const isUsualNotation = start.notation === 'words' || context.conventions.writesTimesWithDot;
  return isUsualNotation && start.minuteOfDay % MINUTE_STEP === 0 && isPhraseEnd(last) ? 'certain' : 'possible';
}

/** Parses a time or a range of times: "5pm", "at half 7", "11-2", "בשעה 20:00" or "בין תשע לאחת". */
export function parseTime(first, context) {
  // Without a prefix and after another word, as in חצי שעה, the noun is a duration.
  if (first.tags.clockNoun && first.previous.token !== first.token && first.previous !== BOUNDARY) return null;
  const start = parseClock(skipTag(first, 'clockNoun'));
  if (!start || (start.notation === 'dot' && parseNumericDate(first, context))) return null;
  const rangeEnd = parseClock(skipTag(findRangeEnd(first, start.last), 'clockNoun'));
  const end = rangeEnd && (rangeEnd.notation !== 'bare' || isPhraseEnd(rangeEnd.last)) ? rangeEnd : null;
  const rating = rateTime(first, start, end, context);
  if (!rating) return null;
  start.end = end;
  const part = createPart(first, (end ?? start).last, rating === 'certain');
  part.time = start;
  return part;
}

/** Parses the time of "Saturday 1030-1230" and "Friday at 1930". After a deadline or in Hebrew, it is an amount. */
export function parseUnseparatedTime(first, { adjacentPart, conventions }) {
  if (!adjacentPart || adjacentPart.time || !conventions.writesTimesWithDot) return null;
  const start =
    !isIntroducedBy(adjacentPart.first, 'deadline') && PLAIN_GAP.test(first.gap) && parseUnseparatedClock(first);
  if (!start) return null;
  start.end = parseUnseparatedClock(findRangeEnd(first, first));
  const { last } = start.end ?? start;
  if (!isLoneNumber(last) || isQuantity(first, last)) return null;
  return Object.assign(createPart(first, last, false), { time: start, isSuffixOnly: true });
}
