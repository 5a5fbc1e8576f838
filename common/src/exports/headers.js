import { MAX_MESSAGE_LENGTH } from '../limits.js';
import { convertDigitsToAscii, DIGIT } from './digits.js';
import { parseHeaderTime } from './header-time.js';
import { escapeRegExp } from './templates.js';

/**
 * @typedef {{ pattern: RegExp, isTimeFirst: boolean, hasIsoClock: boolean }} HeaderFormat
 * @typedef {object} Header The start of a line, up to the sender.
 * @property {string} text
 * @property {string} dateText
 * @property {string} hourText
 * @property {string} minuteAndSecond `:mm` or `:mm:ss`.
 * @property {string} dayPeriod A marker such as " PM", or ''.
 */

// Regular expression sources.
const ASCII_DIGIT = '\\d';
const SPACE = '[ \\u00a0\\u202f]';
const LINE_PREFIX = '[\\ufeff\\u200e\\u200f\\u202a\\u202b ]{0,4}';
const DAY_PERIOD = '[^0-9٠-٩۰-۹\\r\\n[\\]:,–-]{0,16}?';
const DATE_TIME_LINK = `(?:(?:klo|kl\\.|à|às|at|בשעה)${SPACE})?`;
const FRAMES = [
  { opening: `\\[${LINE_PREFIX}`, closing: `\\]${SPACE}?` }, // iOS and desktop
  { opening: '', closing: `${SPACE}[-–]${SPACE}` }, // Android
  { opening: '', closing: `:${SPACE}` }, // iOS until 2018
];
const ANY_NOTATION = { digit: DIGIT, dateSeparator: '[./-]', timeSeparator: '[:.]', comma: '[,،]?' };

const LAYOUTS = [false, true].flatMap((isTimeFirst) => FRAMES.map((frame) => ({ ...frame, isTimeFirst })));
const GENERAL_FORMATS = LAYOUTS.map((layout) => buildFormat(layout, ANY_NOTATION));
const DATE_SEPARATOR = /[./-]/;
const COMMA = /[,،]/;
const LINES = /.+/g;

/**
 * Returns the exact shape of the file's first header, or null if it has none. Holding the file to one shape keeps
 * pasted messages and typed schedules inside the message that contains them.
 *
 * @returns {HeaderFormat | null}
 */
export function detectHeaderFormat(text) {
  // A file that was cut by hand can start inside a message, so the first header is at most one message away.
  for (const [line] of text.slice(0, MAX_MESSAGE_LENGTH).matchAll(LINES)) {
    for (const [index, format] of GENERAL_FORMATS.entries()) {
      const header = matchHeader(line, 0, format);
      if (header && parseHeaderTime(header)) return buildFormat(LAYOUTS[index], getNotation(header));
    }
  }
  return null;
}

/** @returns {Header | null} */
export function matchHeader(text, offset, { pattern, isTimeFirst, hasIsoClock }) {
  pattern.lastIndex = offset;
  const match = pattern.exec(text);
  if (!match) return null;
  const timeIndex = isTimeFirst ? 1 : 2;
  const minuteAndSecond = match[timeIndex + 2];
  return {
    text: match[0],
    dateText: match[isTimeFirst ? match.length - 1 : 1],
    hourText: match[timeIndex + 1],
    minuteAndSecond: hasIsoClock ? minuteAndSecond : convertDigitsToAscii(minuteAndSecond).replaceAll('.', ':'),
    dayPeriod: match[timeIndex] + match[timeIndex + 3],
  };
}

function buildFormat({ opening, closing, isTimeFirst }, { digit, dateSeparator, timeSeparator, comma }) {
  const hasIsoClock = digit === ASCII_DIGIT && timeSeparator === ':';
  const date = [`${digit}{1,4}`, `${digit}{1,2}`, `${digit}{1,4}`].join(`\\u200f?${dateSeparator} ?`);
  const clock = `(${digit}{1,2})((?:${timeSeparator}[0-5٠-٥۰-۵]${digit}){1,2})`;
  const parts = [`(${date})(?:\\.| г\\.)?`, `${DATE_TIME_LINK}(${DAY_PERIOD})${clock}(${DAY_PERIOD})`];
  const dateTime = (isTimeFirst ? parts.reverse() : parts).join(comma + SPACE);
  return { pattern: new RegExp(LINE_PREFIX + opening + dateTime + closing, 'y'), isTimeFirst, hasIsoClock };
}

function getNotation({ text, dateText, hourText }) {
  return {
    digit: convertDigitsToAscii(text) === text ? ASCII_DIGIT : DIGIT,
    dateSeparator: escapeRegExp(DATE_SEPARATOR.exec(dateText)[0]),
    timeSeparator: text.includes(`${hourText}:`) ? ':' : '\\.',
    comma: COMMA.exec(text)?.[0] ?? '',
  };
}
