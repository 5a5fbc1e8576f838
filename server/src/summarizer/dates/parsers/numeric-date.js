import { resolveMonthDay } from '../calendar.js';
import { BOUNDARY } from '../lexemes.js';
import { createDatePart } from '../part.js';
import { getIntroducer, isDatePreposition, isQuantity } from '../surroundings.js';
import { countDaysBetween, createDate, getWeekday } from '../wall-clock.js';

const YEAR_LAST_DATE = /^(\d{1,2})([./-])(\d{1,2})(?:\2((?:19|20)?\d{2}))?$/;
const YEAR_FIRST_DATE = /^((?:19|20)\d{2})([./-])(\d{1,2})\2(\d{1,2})$/;
const THREE_FIELDS = /\D\d+\D/;
const DOTTED_PAIR = /^\d+\.\d+$/;
const DOTTED_ROUND_TIME = /^(?:[01]?\d|2[0-3])\.[0-5][05]$/;
const FRACTIONS_AND_IDIOMS = new Set(['1/2', '1/3', '2/3', '1/4', '3/4', '24/7', '10/10', '5/5', '1.5', '2.5']);
const CENTURY = 2000;
/** With no preposition or weekday, a pair of numbers is a date only this close to today. */
const MAX_DAYS_TO_UNMARKED_DATE = 150;

function parseYear(text) {
  if (!text) return undefined;
  return text.length === 2 ? CENTURY + Number(text) : Number(text);
}

/** Returns the date that `text` gives in each order, as `{ dayFirst, monthFirst }`. An invalid one is null. */
export function listNumericReadings(text, today) {
  const isoMatch = YEAR_FIRST_DATE.exec(text);
  if (isoMatch) {
    const date = createDate(Number(isoMatch[1]), Number(isoMatch[3]), Number(isoMatch[4]));
    return { dayFirst: date, monthFirst: date };
  }
  const match = YEAR_LAST_DATE.exec(text);
  if (!match) return { dayFirst: null, monthFirst: null };
  const [left, right, year] = [Number(match[1]), Number(match[3]), parseYear(match[4])];
  return { dayFirst: resolveMonthDay(year, right, left, today), monthFirst: resolveMonthDay(year, left, right, today) };
}

const isHyphenatedField = ({ tags, gap }) => tags.cardinal && gap === '-';

/** Hyphens split tokens, so "2026-11-05" is three lexemes. Two, as in "3-5", are a range or a score. */
function readDigitGroup(first) {
  if (first.tags.digitGroup) return { text: first.token.text, last: first };
  const second = first.following;
  const third = second.following;
  if (!first.tags.cardinal || !isHyphenatedField(second) || !isHyphenatedField(third)) return null;
  return { text: `${first.token.text}-${second.token.text}-${third.token.text}`, last: third };
}

function listCandidateDates(text, { today, dateOrder, conventions }) {
  const { dayFirst, monthFirst } = listNumericReadings(text, today);
  if (conventions.isAlwaysDayFirst) return dayFirst ? [dayFirst] : [];
  if (dateOrder === 'monthFirst') return [monthFirst, dayFirst].filter(Boolean);
  // Whoever puts the month first uses slashes, so "9.30" is not September 30.
  return [dayFirst, DOTTED_PAIR.test(text) ? null : monthFirst].filter(Boolean);
}

/** Tells whether a pair such as "7.10", which is valid as a date, is a time here. */
function isDottedTime(first, dates, { today, conventions, adjacentPart }) {
  const { previous, next, token } = first;
  if (!DOTTED_PAIR.test(token.text)) return false;
  const followsDate = adjacentPart?.day?.kind === 'calendar' && previous.tags.at;
  if (followsDate || previous.tags.clockNoun || next.tags.meridiem) return true;
  if (!conventions.writesTimesWithDot || !DOTTED_ROUND_TIME.test(token.text) || previous.tags.on) return false;
  return dates[0] < today || adjacentPart?.weekday?.value !== getWeekday(dates[0]);
}

function isCertainDate(first, text, date, { today, conventions }) {
  if (THREE_FIELDS.test(text)) return true;
  const isIntroduced = isDatePreposition(getIntroducer(first));
  const isNear = countDaysBetween(today, date) <= MAX_DAYS_TO_UNMARKED_DATE;
  if (FRACTIONS_AND_IDIOMS.has(text)) return isIntroduced && isNear;
  const mayBeDecimal = conventions.writesTimesWithDot && DOTTED_PAIR.test(text) && first.previous !== BOUNDARY;
  return isIntroduced || (isNear && !mayBeDecimal);
}

/** Parses "3/11", "3.11.26" or "2026-11-03". A weekday beside it may later select the reading in the other order. */
export function parseNumericDate(first, context) {
  const digitGroup = readDigitGroup(first);
  if (!digitGroup) return null;
  const { text, last } = digitGroup;
  if (isQuantity(first, last) && !context.adjacentPart && !last.next.tags.dayNoun) return null;
  const dates = listCandidateDates(text, context);
  if (dates.length === 0 || isDottedTime(first, dates, context)) return null;
  return createDatePart(first, last, 'calendar', dates, isCertainDate(first, text, dates[0], context));
}
