import { isDigits } from '../lexemes.js';
import { skipTag } from '../surroundings.js';
import { MINUTES_PER_DAY, MINUTES_PER_HOUR } from '../wall-clock.js';
import { parseNumber } from './number.js';

/**
 * A time of day as it is written.
 * @typedef {object} Clock
 * @property {number} minuteOfDay
 * @property {boolean} isAmbiguous Could be in either half of the day.
 * @property {'colon' | 'marked' | 'dot' | 'words' | 'bare'} notation `marked` has "pm", "o'clock" or "noon".
 * @property {import('../lexemes.js').Lexeme} last
 * @property {Clock | null} end The end of a range that starts at this time.
 */

export const MAX_HOUR = 23;
export const MAX_AMBIGUOUS_HOUR = 12;
export const NOON = MINUTES_PER_DAY / 2;
/** People round the times that they say. */
export const MINUTE_STEP = 5;

const DIGITAL_TIME = /^([01]?\d|2[0-3])([:.])([0-5]\d)(?::[0-5]\d)?$/;
const COMPACT_TIME = /^(1[0-2]|0?[1-9])()([0-5]\d)$/;
const UNSEPARATED_TIME = /^(0?[1-9](?!00)|0[6-9]|1\d|2[0-2])()(00|15|30|45)$/;
const HALF_HOUR = 30;

export function createClock(minuteOfDay, isAmbiguous, notation, last) {
  return { minuteOfDay, isAmbiguous, notation, last, end: null };
}

/** Returns the time in the `meridiem` half of the day that a 12-hour clock shows as `minuteOfDay`. */
export function applyMeridiem(minuteOfDay, meridiem) {
  return (minuteOfDay % NOON) + (meridiem === 'pm' ? NOON : 0);
}

function createDigitalClock([, hour, separator, minute], last) {
  const minuteOfDay = Number(hour) * MINUTES_PER_HOUR + Number(minute);
  const isAmbiguous = Number(hour) <= MAX_AMBIGUOUS_HOUR && !hour.startsWith('0');
  return createClock(minuteOfDay, isAmbiguous, separator === ':' ? 'colon' : 'dot', last);
}

function parseDigitalTime(first) {
  const { text } = first.token;
  const match = first.tags.digitGroup ? DIGITAL_TIME.exec(text) : first.next.tags.meridiem && COMPACT_TIME.exec(text);
  return match ? createDigitalClock(match, first) : null;
}

/** Parses "1930" or "630", which only a day beside it tells from an amount. */
export function parseUnseparatedClock(first) {
  const match = UNSEPARATED_TIME.exec(first.token.text);
  return match && createDigitalClock(match, first);
}

function parseHour(first) {
  const { namedHour, nonHour } = first.tags;
  if (namedHour) return createClock(namedHour * MINUTES_PER_HOUR, false, 'marked', first);
  const number = parseNumber(first);
  if (!number || number.isOrdinal || nonHour || number.value < 1 || number.value > MAX_HOUR) return null;
  const { value, last } = number;
  if (value === MAX_AMBIGUOUS_HOUR && last.next.tags.namedHour) return parseHour(last.next);
  return createClock(value * MINUTES_PER_HOUR, value <= MAX_AMBIGUOUS_HOUR, 'bare', last);
}

/** Parses "quarter", "twenty" or "20 minutes" into `{ value, last }`. */
function parseMinutes(first) {
  if (first.tags.hourFraction) return { value: first.tags.hourFraction, last: first };
  const number = parseNumber(first);
  if (!number || number.isOrdinal || number.value >= MINUTES_PER_HOUR || number.value % MINUTE_STEP !== 0) return null;
  return {
    value: number.value,
    last: number.last.next.tags.durationUnit === 'minute' ? number.last.next : number.last,
  };
}

function addMinutes(hour, minuteCount, last) {
  const notation = hour.notation === 'bare' ? 'words' : hour.notation;
  return createClock(hour.minuteOfDay + minuteCount, hour.isAmbiguous, notation, last);
}

/** Parses "quarter to eight", "20 past 3", "half 7" or "עשרה לעשר". */
function parseMinutesThenHour(first) {
  const minutes = parseMinutes(first);
  if (!minutes || minutes.value > HALF_HOUR) return null;
  const connector = minutes.last.next;
  const isBritishHalf = first.tags.hourFraction === HALF_HOUR && connector.tags.cardinal;
  const isBefore = connector.tags.minutesTo && minutes.value < HALF_HOUR;
  const hour =
    (isBritishHalf || isBefore || connector.tags.minutesPast) && parseHour(isBritishHalf ? connector : connector.next);
  if (!hour) return null;
  const isPlainNumber = first === minutes.last && !first.tags.hourFraction;
  const { from, between } = first.previous.tags;
  const isRange = isPlainNumber && minutes.value <= MAX_AMBIGUOUS_HOUR && (isDigits(first) || from || between);
  return isBefore && isRange ? null : addMinutes(hour, isBefore ? -minutes.value : minutes.value, hour.last);
}

/** Parses "seven", "seven thirty" or "שבע וחצי". */
function parseHourThenMinutes(first) {
  const hour = parseHour(first);
  if (!hour) return null;
  const { next } = hour.last;
  const minutes = parseMinutes(next.token.language === 'he' ? skipTag(next, 'and') : next);
  // In "field 3 10am", the second number is the hour.
  const isMarked = first.previous.tags.at || (minutes?.value > MAX_AMBIGUOUS_HOUR && next.next.tags.meridiem);
  if (!minutes || (isDigits(next) && !isMarked)) return hour;
  return addMinutes(hour, minutes.value, minutes.last);
}

function parseClockSuffix(clock) {
  const { next } = clock.last;
  return next.tags.clockSuffix ? createClock(clock.minuteOfDay, clock.isAmbiguous, 'marked', next) : clock;
}

function parseMeridiem(clock) {
  const { next } = clock.last;
  if (!next.tags.meridiem) return clock;
  const isTwentyFourHour = clock.minuteOfDay >= NOON + MINUTES_PER_HOUR;
  const minuteOfDay = isTwentyFourHour ? clock.minuteOfDay : applyMeridiem(clock.minuteOfDay, next.tags.meridiem);
  return createClock(minuteOfDay, false, 'marked', next);
}

/** Returns the Clock that could start at `first`, or null. Whether it is a time depends on its context. */
export function parseClock(first) {
  const clock =
    (isDigits(first) && parseDigitalTime(first)) || parseMinutesThenHour(first) || parseHourThenMinutes(first);
  // A suffix can be on either side of the meridiem: "3ish pm", "3pm sharp".
  return clock && parseClockSuffix(parseMeridiem(parseClockSuffix(clock)));
}
