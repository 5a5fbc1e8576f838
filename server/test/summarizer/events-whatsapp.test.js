import assert from 'node:assert/strict';
import { test } from 'node:test';
import { extractEventsFrom, listStartTimes } from '../support/events.js';

const EVENT_CARD = [
  'EVENT: Lantern making',
  `Event Start time: ${Date.parse('2026-12-12T15:00Z')}`,
  'Event Cancelled: false',
  'Event Description: Glue is provided',
  'Event Location Name: School yard',
].join('\n');
const COFFEE_MORNING = 'Coffee morning on Friday 13th at 10';

test('reads the name, description and place of an event card', () => {
  const [event] = extractEventsFrom([EVENT_CARD]);

  assert.deepEqual([event.title, event.detail, event.place], ['Lantern making', 'Glue is provided', 'School yard']);
});

test('converts the start of an event card to timeZone', () => {
  const events = extractEventsFrom([EVENT_CARD], { timeZone: 'Asia/Jerusalem' });

  assert.deepEqual(listStartTimes(events), ['2026-12-12T17:00']);
});

test('reads a Hebrew event card', () => {
  const [event] = extractEventsFrom([
    'אירוע: מסיבת סיום\nמיקום האירוע: גן השלושה\nשעת ההתחלה של האירוע: 12.12.2026, 17:00',
  ]);

  assert.deepEqual([event.title, event.startAt, event.place], ['מסיבת סיום', '2026-12-12T17:00', 'גן השלושה']);
});

test('reads typed text that only starts like an event card', () => {
  assert.deepEqual(listStartTimes(extractEventsFrom(['EVENT: quiz night on 20 Nov at 7pm'])), ['2026-11-20T19:00']);
});

test('keeps two event cards for one day apart', () => {
  const events = extractEventsFrom([EVENT_CARD, EVENT_CARD.replace('Lantern making', 'Storytelling')]);

  assert.deepEqual(
    events.map((event) => event.title),
    ['Lantern making', 'Storytelling'],
  );
});

test('marks a cancelled event card as cancelled', () => {
  const [event] = extractEventsFrom([EVENT_CARD.replace('false', 'true')]);

  assert.equal(event.cancelled, true);
});

test('cancels the event that a notice names', () => {
  const events = extractEventsFrom([
    EVENT_CARD,
    COFFEE_MORNING,
    ['WhatsApp', '🗓 Canceled Lantern making', '2026-11-09T09:00:00'],
  ]);

  assert.deepEqual(
    events.map((event) => event.cancelled),
    [true, false],
  );
});

test('takes a shared place that follows the announcement', () => {
  const [event] = extractEventsFrom([COFFEE_MORNING, 'Copper Pot (2 Mill Lane): https://foursquare.com/v/1']);

  assert.equal(event.place, 'Copper Pot (2 Mill Lane)');
});

test('takes the link of a bare pin as the place', () => {
  const [event] = extractEventsFrom([COFFEE_MORNING, 'location: https://maps.google.com/?q=32.1,34.8']);

  assert.equal(event.place, 'https://maps.google.com/?q=32.1,34.8');
});

test('dates an event by the leading option of a poll', () => {
  const poll = 'POLL:\nClass party\nOPTION: Sat 5 Dec 4pm (2 votes)\nOPTION: Sat 12 Dec 4pm (9 votes)';

  assert.deepEqual(listStartTimes(extractEventsFrom([poll])), ['2026-12-12T16:00']);
});
