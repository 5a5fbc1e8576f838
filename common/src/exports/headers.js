import { MAX_MESSAGE_LENGTH } from '../limits.js';
import { DIGIT } from './digits.js';
import { parseHeaderTime } from './header-time.js';
import { escapeRegExp } from './templates.js';

// The constants below are regular expression sources.
const LINE_PREFIX = '[\\ufeff\\u200e\\u200f\\u202a\\u202b ]{0,4}';
const DAY_PERIOD = '[^0-9٠-٩۰-۹\\r\\n[\\]:,–-]{0,16}?';
const FRAMES = [
  { opening: '\\[', closing: '\\] ?' }, // iOS and desktop
  { opening: '', closing: '[ \\u00a0][-–][ \\u00a0]' }, // Android
  { opening: '', closing: ': ' }, // iOS until 2018
];
const LAYOUTS = [false, true].flatMap((isTimeFirst) => FRAMES.map((frame) => ({ ...frame, isTimeFirst })));
const ANY_SEPARATORS = {
  date: '\\u200f?[./-] ?',
  time: '[:.]',
  dateTime: '(?:\\.| г\\.)?[,،]?[ \\u00a0](?:klo |kl\\. |à |às |at |בשעה )?',
};

const DATE_SEPARATOR = new RegExp(ANY_SEPARATORS.date);
const TIME_SEPARATOR = new RegExp(`${DIGIT}(${ANY_SEPARATORS.time})`);

/**
 * Finds the lines that start with a header in the shape of the file's first one. Holding the file to one shape keeps
 * pasted messages and typed schedules inside the message that contains them.
 *
 * @returns {Promise<{ startOffset: number, endOffset: number, dateText: string, time: string }[]>}
 */
export async function findHeaders(text, scheduler) {
  const format = detectHeaderFormat(text);
  if (!format) return [];
  const headers = [];
  let lineOffset = 0;
  await scheduler.repeat(() => {
    const header = matchHeader(text, lineOffset, format);
    if (header) headers.push(header);
    lineOffset = text.indexOf('\n', lineOffset) + 1;
    return lineOffset > 0;
  });
  return headers;
}

function detectHeaderFormat(text) {
  // A file that was cut by hand can start inside a message, so the first header is at most one message away.
  const sample = text.slice(0, MAX_MESSAGE_LENGTH);
  const [firstHeader] = LAYOUTS.map((layout) => ({ layout, match: findFirstMatch(sample, layout) }))
    .filter(({ match }) => match)
    .sort((first, second) => first.match.index - second.match.index);
  if (!firstHeader) return null;

  const { layout, match } = firstHeader;
  const { dateText, timeText, dateTimeSeparator } = getGroups(match, layout.isTimeFirst);
  const separators = {
    date: escapeRegExp(DATE_SEPARATOR.exec(dateText)[0]),
    time: escapeRegExp(TIME_SEPARATOR.exec(timeText)[1]),
    dateTime: escapeRegExp(dateTimeSeparator),
  };
  return { pattern: new RegExp(buildHeaderSource(layout, separators), 'y'), isTimeFirst: layout.isTimeFirst };
}

function findFirstMatch(text, layout) {
  return new RegExp(`^${buildHeaderSource(layout, ANY_SEPARATORS)}`, 'm').exec(text);
}

function buildHeaderSource({ opening, closing, isTimeFirst }, separators) {
  const date = `${DIGIT}{1,4}${separators.date}${DIGIT}{1,2}${separators.date}${DIGIT}{1,4}`;
  const time = `${DAY_PERIOD}${DIGIT}{1,2}(?:${separators.time}${DIGIT}{2}){1,2}${DAY_PERIOD}`;
  const [first, second] = isTimeFirst ? [time, date] : [date, time];
  return `${LINE_PREFIX}${opening}${LINE_PREFIX}(${first})(${separators.dateTime})(${second})${closing}`;
}

function getGroups(match, isTimeFirst) {
  return { dateText: match[isTimeFirst ? 3 : 1], dateTimeSeparator: match[2], timeText: match[isTimeFirst ? 1 : 3] };
}

function matchHeader(text, startOffset, { pattern, isTimeFirst }) {
  pattern.lastIndex = startOffset;
  const match = pattern.exec(text);
  if (!match) return null;
  const { dateText, timeText } = getGroups(match, isTimeFirst);
  const time = parseHeaderTime(timeText);
  return time && { startOffset, endOffset: pattern.lastIndex, dateText, time };
}
