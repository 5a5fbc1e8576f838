import * as fc from 'fast-check';
import ICAL from 'ical.js';

import { buildCalendarFile } from './calendar-file';

const NOW = new Date('2027-01-13T09:30:15.250Z');
const PROPERTY_OPTIONS = { seed: 5545, numRuns: 200 };
const EVENT = {
  uid: '7c9e6679-7425-40de-944b-e07fc1f90ae7',
  title: 'Picnic',
  location: '',
  notes: '',
  isAllDay: false,
  startDate: new Date('2027-01-22T08:00Z'),
  endDate: new Date('2027-01-22T09:00Z'),
  reminderMinutes: null,
};

const buildFile = (fields) => buildCalendarFile({ ...EVENT, ...fields }, NOW);
const parseEvents = (text) => new ICAL.Component(ICAL.parse(text)).getAllSubcomponents('vevent');
const buildAndParse = (fields) => new ICAL.Event(parseEvents(buildFile(fields).text)[0]);

test('writes the required properties, with CRLF line ends and UTC times', () => {
  expect(buildFile().text.split('\r\n')).toEqual([
    'BEGIN:VCALENDAR',
    'VERSION:2.0',
    'PRODID:-//Tachles//Tachles//EN',
    'BEGIN:VEVENT',
    'UID:7c9e6679-7425-40de-944b-e07fc1f90ae7',
    'DTSTAMP:20270113T093015Z',
    'DTSTART:20270122T080000Z',
    'DTEND:20270122T090000Z',
    'SUMMARY:Picnic',
    'END:VEVENT',
    'END:VCALENDAR',
    '',
  ]);
});

test('writes an all-day event as dates with an exclusive end', () => {
  const days = { startDate: new Date('2027-01-30T00:00'), endDate: new Date('2027-01-31T00:00') };

  const { startDate, endDate } = buildAndParse({ ...days, isAllDay: true });

  expect([startDate.toString(), endDate.toString()]).toEqual(['2027-01-30', '2027-02-01']);
});

test('escapes reserved characters and line breaks', () => {
  expect(buildFile({ location: 'a,b;c\\d\r\ne' }).text).toContain('LOCATION:a\\,b\\;c\\\\d\\ne\r\n');
});

test('keeps text that looks like iCalendar lines inside its property', () => {
  const events = parseEvents(buildFile({ notes: 'x\rEND:VEVENT\r\nBEGIN:VEVENT' }).text);

  expect(events.map((event) => event.getFirstPropertyValue('description'))).toEqual(['x\nEND:VEVENT\nBEGIN:VEVENT']);
});

test('keeps long Hebrew text with emoji intact', () => {
  const notes = 'נטיעות ט״ו בשבט 🌳👨‍👩‍👧, להביא כובע. '.repeat(10).trim();

  expect(buildAndParse({ notes }).description).toBe(notes);
});

test('writes a reminder as an alarm before the start', () => {
  const alarm = buildAndParse({ reminderMinutes: 60 }).component.getFirstSubcomponent('valarm');

  expect(alarm.getFirstPropertyValue('trigger').toSeconds()).toBe(-3600);
});

test.each([
  ['Picnic: 3/4 [B]', 'Picnic 3 4 B.ics'],
  ['מסיבת סיום 🎉', 'מסיבת סיום.ics'],
  ['../..', 'tachles.ics'],
])('names the file of %s %s', (title, expectedName) => {
  expect(buildFile({ title }).fileName).toBe(expectedName);
});

test('any printable text is parsed back unchanged', () => {
  const unit = fc.oneof(fc.string({ unit: 'grapheme', maxLength: 1 }), fc.constantFrom(...'\\n\n;,:" א🎉'));
  fc.assert(
    fc.property(fc.string({ unit, maxLength: 200, size: 'max' }), (text) => {
      expect(buildAndParse({ notes: `${text}.` }).description).toBe(`${text}.`);
    }),
    PROPERTY_OPTIONS,
  );
});

test('any text gives well-formed lines of at most 75 bytes without control characters', () => {
  const unit = fc.oneof(
    fc.string({ unit: 'binary', maxLength: 1 }),
    fc.constantFrom('\0', '\r', '\x1b', '\ud83c', 'א'),
  );
  fc.assert(
    fc.property(fc.string({ unit, maxLength: 200, size: 'max' }), (notes) => {
      const lines = buildFile({ notes }).text.split('\r\n');
      expect(lines.filter((line) => Buffer.byteLength(line) > 75 || /(?!\t)[\p{Cc}\p{Cs}]/u.test(line))).toEqual([]);
    }),
    PROPERTY_OPTIONS,
  );
});
