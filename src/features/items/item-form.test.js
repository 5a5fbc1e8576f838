import { buildItem } from '../../../test/build-item';
import { applyPickedDate, getFormValues, getInitialPickerValue, getItemChanges } from './item-form';

function editItem(fields, values) {
  const item = buildItem(fields);
  return getItemChanges(item, { ...getFormValues(item), ...values });
}

describe('getItemChanges', () => {
  test.each([
    { type: 'todo', assignee: 'Tom', dueAt: '2027-01-22' },
    { type: 'event', startAt: '2027-01-22T10:00', place: 'Hadar Park' },
  ])('is empty for an unedited $type', (fields) => {
    expect(editItem(fields, {})).toEqual({});
  });

  test('trims the title and joins its lines', () => {
    expect(editItem({ title: 'Bring cups' }, { title: ' Bring\nplates ' })).toEqual({ title: 'Bring plates' });
  });

  test('sends both assignment fields when either changes', () => {
    expect(editItem({ assignee: 'Tom' }, { assignee: ' ' })).toEqual({ assignee: null, assignedToAll: false });
  });

  test('sends null for a cleared place', () => {
    expect(editItem({ type: 'event', place: 'Hadar Park' }, { place: '' })).toEqual({ place: null });
  });

  test.each([
    ['a day for an undated event', null, null, '2027-01-22', null, true],
    ['a timed event', '2027-01-22T10:00', '2027-01-22T12:30', '2027-01-25T23:00', '2027-01-26T01:30', false],
    ['a multi-day event', '2027-01-22', '2027-01-24', '2027-01-30', '2027-02-01', true],
    ['a removed time', '2027-01-22T10:00', '2027-01-22T12:30', '2027-01-22', null, true],
    ['a removed date', '2027-01-22', '2027-01-24', null, null, false],
  ])('derives endAt and allDay for %s', (_name, startAt, endAt, date, expectedEndAt, expectedAllDay) => {
    const changes = editItem({ type: 'event', startAt, endAt }, { date });

    expect(changes).toEqual({ startAt: date, endAt: expectedEndAt, allDay: expectedAllDay });
  });
});

test.each([
  [null, 'date', '2027-01-13'],
  ['2027-01-22T18:00', 'date', '2027-01-22T18:00'],
  ['2027-01-22', 'time', '2027-01-22T09:00'],
])('for value %s, the %s picker starts at %s', (value, mode, expected) => {
  expect(getInitialPickerValue(value, mode, new Date('2027-01-13T10:00'))).toBe(expected);
});

test.each([
  ['2027-01-22', 'date', '2027-02-03'],
  ['2027-01-22T18:00', 'date', '2027-02-03T18:00'],
  ['2027-01-22T18:00', 'time', '2027-01-22T07:45'],
])('for value %s, picking a %s gives %s', (value, mode, expected) => {
  expect(applyPickedDate(value, mode, new Date('2027-02-03T07:45'))).toBe(expected);
});
