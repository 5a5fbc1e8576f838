import { buildItem } from '../../../test/build-item';
import { isExpiringBeforeDate, isLongPastDue, isPastDue, isPastEvent } from './item-dates';

const NOW = new Date('2027-01-13T10:00');

test.each([
  ['2027-01-12', true],
  ['2027-01-13', false],
  ['2027-01-13T09:59', true],
  ['2027-01-13T10:30', false],
  [null, false],
])('isPastDue for dueAt %s is %s', (dueAt, expected) => {
  expect(isPastDue(buildItem({ dueAt }), NOW)).toBe(expected);
});

test.each([
  ['2027-01-06', false],
  ['2027-01-05', true],
  [null, false],
])('isLongPastDue for dueAt %s is %s', (dueAt, expected) => {
  expect(isLongPastDue(buildItem({ dueAt }), NOW)).toBe(expected);
});

test.each([
  [{ startAt: '2027-01-12T23:00' }, true],
  [{ startAt: '2027-01-13T08:00' }, false],
  [{ startAt: '2027-01-10', endAt: '2027-01-13' }, false],
  [{ startAt: null }, false],
])('isPastEvent for %j is %s', (fields, expected) => {
  expect(isPastEvent(buildItem({ type: 'event', ...fields }), NOW)).toBe(expected);
});

test.each([
  [{ type: 'event', startAt: '2027-03-01' }, true],
  [{ type: 'todo', dueAt: '2027-03-01' }, true],
  [{ type: 'event', startAt: '2027-02-01' }, false],
  [{ type: 'event', startAt: '2027-03-01', cancelled: true }, false],
  [{ type: 'todo', dueAt: '2027-03-01', done: true }, false],
  [{ type: 'decision' }, false],
])('isExpiringBeforeDate for %j is %s', (fields, expected) => {
  expect(isExpiringBeforeDate(buildItem({ expiresAt: '2027-02-12T12:00:00Z', ...fields }))).toBe(expected);
});
