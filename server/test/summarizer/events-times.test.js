import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { extractEventsFrom, listStartTimes } from '../support/events.js';

const TOUR = 'The castle tour is on Saturday 14 Nov at 10';
const DAY_BEFORE_TOUR = '2026-11-13T09:00:00';

describe('the start among several times', () => {
  const rows = [
    ['Match on Saturday, meet 9.15 for a 10am kick off', '2026-11-07T10:00'],
    ['Concert on 12 Dec, doors 6:30, starts 7', '2026-12-12T19:00'],
    ['משחק בשבת, התכנסות ב-9:15, שריקת פתיחה ב-10:00', '2026-11-07T10:00'],
  ];
  for (const [text, startAt] of rows) {
    test(text, () => assert.deepEqual(listStartTimes(extractEventsFrom([text])), [startAt]));
  }
});

describe('an end that is stated apart from the start', () => {
  const rows = [
    ['Farm trip on the 17th. Coach leaves at 8:45, back by 3', '2026-11-17T15:00'],
    ['הטיול ב-24.11. יציאה ב-7:00, חזרה ב-17:00', '2026-11-24T17:00'],
    ['Nursery is closed from 21 Dec, back on 4 Jan', '2027-01-03'],
    ['Farm trip on the 17th, forms back by the 20th', null],
  ];
  for (const [text, endAt] of rows) test(text, () => assert.equal(extractEventsFrom([text])[0].endAt, endAt));
});

describe('the time after a later message from the organizer', () => {
  const rows = [
    ["The guide rang, it's 11 now not 10", '11:00'],
    ["Tomorrow we're starting half an hour later", '10:30'],
    ['Small change, the guide has another group. So we start at 9.30, not 10', '09:30'],
    ["I'll be there from 8 to get tickets for the tour", '10:00'],
    ['Make it 4, two more want a sandwich', '10:00'],
  ];
  for (const [text, time] of rows) {
    test(text, () => {
      const events = extractEventsFrom([TOUR, ['Dana', text, DAY_BEFORE_TOUR]]);

      assert.deepEqual(listStartTimes(events), [`2026-11-14T${time}`]);
    });
  }
});

test('reads a bare number that answers "What time?" in the evening for an evening event', () => {
  const events = extractEventsFrom(['Quiz night is on Friday 20th', ['Tom', 'What time?'], '8']);

  assert.deepEqual(listStartTimes(events), ['2026-11-20T20:00']);
});

test('does not read "באותה שעה" as a delay of an hour', () => {
  const events = extractEventsFrom(['אסיפת דיירים ב-11.11 ב-20:00 בלובי', 'האסיפה עוברת למקלט, באותה שעה']);

  assert.deepEqual(listStartTimes(events), ['2026-11-11T20:00']);
});

test('starts an event at the time by which to arrive if it has no other', () => {
  const [event] = extractEventsFrom(['Trip on 19 Nov, be at school by 8.15']);

  assert.equal(event.startAt, '2026-11-19T08:15');
});

test('keeps the time of an event that moves to "the same time"', () => {
  const [event] = extractEventsFrom(['מסיבה ב-19.11 ב-17:00', 'האולם תפוס ב19. המסיבה עוברת ל-22.11 אותה שעה']);

  assert.equal(event.startAt, '2026-11-22T17:00');
});

test('announces an all-day event for a day and "after school"', () => {
  const [{ startAt, allDay }] = extractEventsFrom(['Book fair Thursday after school']);

  assert.deepEqual([startAt, allDay], ['2026-11-05', true]);
});
