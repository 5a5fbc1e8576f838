import { sanitizeText } from '@tachles/common';
import { addDays } from 'date-fns/addDays';
import { lightFormat } from 'date-fns/lightFormat';

const LINE_END = '\r\n';
const MAX_LINE_BYTES = 75;
const MAX_FILE_STEM_LENGTH = 40;
const DEFAULT_FILE_STEM = 'tachles';

const LINE_BREAKS = /\r\n?|\n/g;
const RESERVED_CHARACTERS = /[\\;,]/g;
const CONTROLS_EXCEPT_TAB = /(?!\t)\p{Cc}/gu;
const NON_ALPHANUMERIC_RUNS = /[^\p{L}\p{M}\p{N}]+/gu;
const ISO_SEPARATORS_AND_FRACTION = /[-:]|\.\d+/g;

/**
 * Returns `{ fileName, text }`: an iCalendar file (RFC 5545) with one event.
 * @param {import('./calendar-event').CalendarEvent} event
 */
export function buildCalendarFile(event, now) {
  const lines = [
    'BEGIN:VCALENDAR',
    'VERSION:2.0',
    'PRODID:-//Tachles//Tachles//EN',
    'BEGIN:VEVENT',
    `UID:${event.uid}`,
    `DTSTAMP:${formatInstant(now)}`,
    ...buildTimeLines(event),
    ...buildTextLines({ SUMMARY: event.title, LOCATION: event.location, DESCRIPTION: event.notes }),
    ...buildAlarmLines(event),
    'END:VEVENT',
    'END:VCALENDAR',
  ];
  return { fileName: buildFileName(event.title), text: lines.map((line) => foldLine(line) + LINE_END).join('') };
}

function buildTimeLines({ isAllDay, startDate, endDate }) {
  if (!isAllDay) return [`DTSTART:${formatInstant(startDate)}`, `DTEND:${formatInstant(endDate)}`];
  // DTEND is exclusive.
  return [`DTSTART;VALUE=DATE:${formatDay(startDate)}`, `DTEND;VALUE=DATE:${formatDay(addDays(endDate, 1))}`];
}

function buildTextLines(textByProperty) {
  return Object.entries(textByProperty)
    .filter(([, text]) => text)
    .map(([property, text]) => `${property}:${escapeText(text)}`);
}

function buildAlarmLines({ title, reminderMinutes }) {
  if (reminderMinutes === null) return [];
  const description = `DESCRIPTION:${escapeText(title)}`;
  return ['BEGIN:VALARM', 'ACTION:DISPLAY', description, `TRIGGER:-PT${reminderMinutes}M`, 'END:VALARM'];
}

function formatInstant(date) {
  return date.toISOString().replace(ISO_SEPARATORS_AND_FRACTION, '');
}

function formatDay(date) {
  return lightFormat(date, 'yyyyMMdd');
}

function escapeText(text) {
  return sanitizeText(text)
    .replace(RESERVED_CHARACTERS, '\\$&')
    .replace(LINE_BREAKS, '\\n')
    .replace(CONTROLS_EXCEPT_TAB, '');
}

/** Splits `line` into lines of at most MAX_LINE_BYTES of UTF-8, between code points. */
function foldLine(line) {
  const encoder = new TextEncoder();
  let foldedLine = '';
  let lineByteCount = 0;
  for (const character of line) {
    const characterByteCount = encoder.encode(character).length;
    if (lineByteCount + characterByteCount > MAX_LINE_BYTES) {
      foldedLine += `${LINE_END} `;
      lineByteCount = 1;
    }
    foldedLine += character;
    lineByteCount += characterByteCount;
  }
  return foldedLine;
}

function buildFileName(title) {
  const stem = title.slice(0, MAX_FILE_STEM_LENGTH).replace(NON_ALPHANUMERIC_RUNS, ' ').trim();
  return `${stem || DEFAULT_FILE_STEM}.ics`;
}
