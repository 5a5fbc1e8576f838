import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { createDate, createDateTime, getWeekday, parseTimeMs } from '../../src/summarizer/dates/wall-clock.js';

const SETTINGS = { seed: 1, numRuns: 500 };
const dates = fc
  .date({ min: new Date('1950-01-01'), max: new Date('2100-01-01'), noInvalidDate: true })
  .map((date) => date.toISOString().slice(0, 10));

test('getWeekday agrees with Date', () => {
  fc.assert(
    fc.property(dates, (date) => assert.equal(getWeekday(date), new Date(date).getUTCDay())),
    SETTINGS,
  );
});

test('parseTimeMs reads a time as UTC', () => {
  assert.equal(parseTimeMs('2026-11-05T08:30:15'), Date.UTC(2026, 10, 5, 8, 30, 15));
});

test('parseTimeMs accepts a time without seconds', () => {
  assert.equal(parseTimeMs('2026-11-05T23:59'), Date.UTC(2026, 10, 5, 23, 59));
});

test('createDateTime carries minutes outside the day over to other days', () => {
  fc.assert(
    fc.property(dates, fc.integer({ min: -5000, max: 5000 }), (date, minuteOfDay) => {
      const expected = new Date(Date.parse(date) + minuteOfDay * 60_000).toISOString().slice(0, 16);

      assert.equal(createDateTime(date, minuteOfDay), expected);
    }),
    SETTINGS,
  );
});

test('createDate accepts 29 February only in a leap year', () => {
  assert.deepEqual([createDate(2028, 2, 29), createDate(2027, 2, 29)], ['2028-02-29', null]);
});

test('createDate rejects a month or a day out of range', () => {
  assert.deepEqual([createDate(2027, 13, 1), createDate(2027, 0, 1), createDate(2027, 1, 0)], [null, null, null]);
});
