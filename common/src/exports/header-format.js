import { DIGIT } from '../digits.js';
import { MAX_MESSAGE_LENGTH, MAX_SENDER_LENGTH } from '../limits.js';
import { parseHeaderHour } from './header-time.js';
import { createHeader, MAX_HEADER_LENGTH } from './headers.js';
import { escapeRegExp } from './templates.js';

/**
 * @typedef {object} HeaderFormat
 * @property {RegExp} pattern Matches a line break and a header, which is its first group.
 * @property {RegExp} splitPattern Also matches, with no groups, the line break before what may be another format's header.
 * @property {string} lineBreak
 * @property {number} groupCount
 * @property {Record<string, number>} groupIndexes By field, counted from the first group; -1 if absent.
 * @property {boolean} hasBrackets Like iOS and desktop exports, and messages copied in WhatsApp on any platform.
 * @property {boolean} hasComma Between the date and the time.
 * @property {boolean} hasIsoClock The clock has 24 hours, ASCII digits and colons.
 */

// Regular expression sources. Those in every header avoid counted quantifiers, which are slower.
const ASCII_DIGIT = '\\d';
const ISO_HOUR = '(?:[01]?\\d|2[0-3])';
const SPACE = '[ \\u00a0\\u202f]';
const LINE_PREFIX = '[\\ufeff\\u200e\\u200f\\u202a\\u202b ]?'.repeat(4);
const DAY_PERIOD_CHARACTER = '[^0-9٠-٩۰-۹\\r\\n[\\]:,–-]';
const DATE_TIME_LINK = `(?:(?:klo|kl\\.|à|às|at|בשעה)${SPACE})?`;
const NAME = `.{1,${MAX_SENDER_LENGTH}}?`;
/**
 * Prefers a colon before a space; the first alternative is the fast and usual case of that. A colon before a digit or
 * a slash belongs to a time or a link.
 */
const SENDER_LABEL = `[^:\\r\\n]+: |${NAME}: |${NAME}:(?![\\d/])|`;
const HEADER_LIKE_START = `.{0,16}?${DIGIT}\\u200f?[./:-] ?${DIGIT}`;
const FRAMES = [
  { opening: `\\[${LINE_PREFIX}`, closing: `\\]${SPACE}?` }, // iOS and desktop
  { opening: '', closing: `${SPACE}[-–]${SPACE}` }, // Android
  { opening: '', closing: `:${SPACE}` }, // iOS until 2018
];
const ANY_NOTATION = {
  digit: DIGIT,
  dateSeparator: '[./-]',
  timeSeparator: '[:.]',
  comma: '[,،]?',
  hasLeadingPeriod: true,
  hasTrailingPeriod: true,
  minPeriodLength: 0,
};

const LAYOUTS = [false, true].flatMap((isTimeFirst) => FRAMES.map((frame) => ({ ...frame, isTimeFirst })));
const GENERAL_FORMATS = LAYOUTS.map((layout) => buildFormat(layout, ANY_NOTATION, '\n'));
const DATE_SEPARATOR = /[./-]/;
const NON_ASCII_DIGIT = /[٠-٩۰-۹]/;
const COMMA = /[,،]/;

/**
 * Returns the exact shape of the file's first header, or null if it has none. Holding the file to one shape keeps
 * pasted messages and typed schedules inside the message that contains them.
 *
 * @returns {HeaderFormat | null}
 */
export function detectHeaderFormat(text) {
  const [firstHeaderLine] = findHeaderLines(text);
  return firstHeaderLine?.format ?? null;
}

/** Yields `{ offset, format, content }` for each line with a header of any format. `content` follows the header. */
export function* findHeaderLines(text) {
  const lineBreak = text.includes('\n') ? '\n' : '\r';
  let offset = 0;
  do {
    const endOffset = text.indexOf(lineBreak, offset);
    const line = text.slice(offset, endOffset === -1 ? text.length : endOffset).slice(0, MAX_HEADER_LENGTH);
    const format = detectLineFormat(line, lineBreak);
    // A line that mixes separators, such as "3/11.26", does not match the format that it suggests.
    const match = format?.pattern.exec(lineBreak + line);
    if (match) yield { offset, format, content: line.slice(match[1].length) };
    offset = endOffset + 1;
    // A file that was cut by hand can start inside a message, so the first header is at most one message away.
  } while (offset > 0 && offset < MAX_MESSAGE_LENGTH);
}

export function isSameFormat(format, otherFormat) {
  return format.pattern.source === otherFormat.pattern.source;
}

function detectLineFormat(line, lineBreak) {
  for (const [index, format] of GENERAL_FORMATS.entries()) {
    const match = format.pattern.exec(format.lineBreak + line);
    const header = match && createHeader(match, 1, format);
    if (header && parseHeaderHour(header) !== null) return buildFormat(LAYOUTS[index], getNotation(header), lineBreak);
  }
  return null;
}

function buildFormat({ opening, closing, isTimeFirst }, notation, lineBreak) {
  const { digit, dateSeparator, timeSeparator, comma, hasLeadingPeriod, hasTrailingPeriod, minPeriodLength } = notation;
  const date = [`${digit}+`, `${digit}${digit}?`, `${digit}+`].join(`\\u200f?${dateSeparator} ?`);
  const minuteOrSecond = `${timeSeparator}[0-5٠-٥۰-۵]${digit}`;
  const hasDayPeriod = hasLeadingPeriod || hasTrailingPeriod;
  const hasIsoClock = digit === ASCII_DIGIT && timeSeparator === ':' && !hasDayPeriod;
  const hour = hasIsoClock ? ISO_HOUR : `${digit}${digit}?`;
  const clock = `${hour}${minuteOrSecond}(?:${minuteOrSecond})?`;
  const period = `(${DAY_PERIOD_CHARACTER}{${minPeriodLength},16}?)`;
  const time = `${hasLeadingPeriod ? period : ''}(${clock})${hasTrailingPeriod ? period : ''}`;
  const parts = [`(${date})(?:\\.| г\\.)?`, DATE_TIME_LINK + time];
  const dateTime = (isTimeFirst ? parts.reverse() : parts).join(comma + SPACE);
  const header = `(${LINE_PREFIX}${opening}${dateTime}${closing}(${SENDER_LABEL}))`;
  return {
    pattern: new RegExp(lineBreak + header),
    splitPattern: new RegExp(`${lineBreak}(?:${header}|(?=${HEADER_LIKE_START}))`),
    lineBreak,
    hasBrackets: opening !== '',
    hasComma: comma !== '',
    hasIsoClock,
    ...getGroupLayout(isTimeFirst, notation),
  };
}

function getGroupLayout(isTimeFirst, { hasLeadingPeriod, hasTrailingPeriod }) {
  const timeNames = [hasLeadingPeriod && 'leadingPeriod', 'clock', hasTrailingPeriod && 'trailingPeriod'].filter(
    Boolean,
  );
  const names = ['text', ...(isTimeFirst ? [...timeNames, 'date'] : ['date', ...timeNames]), 'senderLabel'];
  return {
    groupCount: names.length,
    groupIndexes: {
      date: names.indexOf('date'),
      leadingPeriod: names.indexOf('leadingPeriod'),
      clock: names.indexOf('clock'),
      trailingPeriod: names.indexOf('trailingPeriod'),
      senderLabel: names.indexOf('senderLabel'),
    },
  };
}

function getNotation({ text, dateText, leadingPeriod, clock, trailingPeriod, senderLabel }) {
  return {
    digit: NON_ASCII_DIGIT.test(dateText + clock) ? DIGIT : ASCII_DIGIT,
    dateSeparator: escapeRegExp(DATE_SEPARATOR.exec(dateText)[0]),
    timeSeparator: clock.includes(':') ? ':' : '\\.',
    comma: COMMA.exec(text.slice(0, text.length - senderLabel.length))?.[0] ?? '',
    hasLeadingPeriod: leadingPeriod !== '',
    hasTrailingPeriod: trailingPeriod !== '',
    minPeriodLength: 1,
  };
}
