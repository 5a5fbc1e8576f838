import { buildItem } from '../../../test/build-item';
import { buildCalendarEvent } from './calendar-event';

function buildEvent(fields, timeZone = 'Asia/Jerusalem') {
  return buildCalendarEvent(buildItem({ type: 'event', ...fields }), timeZone);
}

test('takes the title, place and notes from the item', () => {
  const event = buildEvent({ title: 'Picnic', place: 'Hadar Park', detail: 'Bring a hat', startAt: '2027-01-22' });

  expect(event).toMatchObject({ title: 'Picnic', location: 'Hadar Park', notes: 'Bring a hat', reminderMinutes: null });
});

test.each([
  ['Asia/Jerusalem', '2027-03-25T10:00', '2027-03-25T08:00Z'],
  ['Asia/Jerusalem', '2027-03-26T10:00', '2027-03-26T07:00Z'],
  ['America/New_York', '2027-11-06T10:00', '2027-11-06T14:00Z'],
  ['America/New_York', '2027-11-07T10:00', '2027-11-07T15:00Z'],
  ['Asia/Kolkata', '2027-01-22T00:15', '2027-01-21T18:45Z'],
  ['UTC', '2027-01-22T10:00:30', '2027-01-22T10:00:30Z'],
])("uses the Chat's time zone: %s %s is %s", (timeZone, startAt, expectedInstant) => {
  expect(buildEvent({ startAt }, timeZone).startDate).toEqual(new Date(expectedInstant));
});

test('moves a time that daylight saving skips forward', () => {
  expect(buildEvent({ startAt: '2027-03-26T02:30' }).startDate).toEqual(new Date('2027-03-26T03:30+03:00'));
});

test.each([
  ['is missing', null, '2027-01-22T11:00'],
  ['is given', '2027-01-22T12:30', '2027-01-22T12:30'],
  ['precedes the start', '2027-01-21T12:30', '2027-01-22T11:00'],
  ['is the same day without a time', '2027-01-22', '2027-01-22T11:00'],
  ['is a later day without a time', '2027-01-24', '2027-01-24T23:59'],
])('when endAt %s (%s), a 10:00 event ends at %s', (_description, endAt, expectedEnd) => {
  expect(buildEvent({ startAt: '2027-01-22T10:00', endAt }, 'UTC').endDate).toEqual(new Date(`${expectedEnd}Z`));
});

test("keeps the days of an all-day event whatever the Chat's time zone", () => {
  const event = buildEvent({ startAt: '2027-01-22', endAt: '2027-01-24', allDay: true }, 'Pacific/Auckland');

  expect(event).toMatchObject({
    isAllDay: true,
    startDate: new Date('2027-01-22T00:00'),
    endDate: new Date('2027-01-24T00:00'),
  });
});

test.each([
  ['2027-01-22', { isAllDay: true, reminderMinutes: 360 }],
  ['2027-01-22T08:00', { isAllDay: false, reminderMinutes: 60 }],
])('gives a to-do due %s a reminder', (dueAt, expectedFields) => {
  expect(buildCalendarEvent(buildItem({ dueAt }), 'UTC')).toMatchObject(expectedFields);
});

test('gives each import of an item the same uid', () => {
  expect(buildEvent({ id: 'item-2', lineageId: 'item-1', startAt: '2027-01-22' }).uid).toBe('item-1');
});
