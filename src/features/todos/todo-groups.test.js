import { buildItem, getTitles } from '../../../test/build-item';
import { getTodoHeadline, groupTodosByDueDate } from './todo-groups';

const WEDNESDAY = new Date('2027-01-13T10:00');
const SUNDAY_INDEX = 0;
const MONDAY_INDEX = 1;

const buildTodos = (dueDates) => dueDates.map((dueAt) => buildItem({ title: dueAt ?? 'undated', dueAt }));

describe('groupTodosByDueDate', () => {
  test('orders the groups by urgency', () => {
    const todos = buildTodos([null, '2027-01-22', '2027-01-15', '2027-01-14', '2027-01-13', '2027-01-12']);

    const groups = groupTodosByDueDate(todos, WEDNESDAY, SUNDAY_INDEX);

    expect(groups.map(({ key, items }) => [key, getTitles(items)])).toEqual([
      ['overdue', ['2027-01-12']],
      ['today', ['2027-01-13']],
      ['thisWeek', ['2027-01-14', '2027-01-15']],
      ['later', ['2027-01-22']],
      ['noDate', ['undated']],
    ]);
  });

  test.each([
    [SUNDAY_INDEX, 'later'],
    [MONDAY_INDEX, 'thisWeek'],
  ])('with firstWeekday %i, next Sunday is in group %s', (firstWeekday, expected) => {
    expect(groupTodosByDueDate(buildTodos(['2027-01-17']), WEDNESDAY, firstWeekday)[0].key).toBe(expected);
  });

  test('folds long-past to-dos in the overdue group', () => {
    const [group] = groupTodosByDueDate(buildTodos(['2026-11-02', '2027-01-12']), WEDNESDAY, SUNDAY_INDEX);

    expect(getTitles(group.items)).toEqual(['2027-01-12']);
    expect(getTitles(group.foldedItems)).toEqual(['2026-11-02']);
  });

  test('never folds an old to-do without a due date', () => {
    const [group] = groupTodosByDueDate([buildItem({ sentAt: '2026-10-20T08:00:00' })], WEDNESDAY, SUNDAY_INDEX);

    expect(group.items).toHaveLength(1);
  });
});

describe('getTodoHeadline', () => {
  test.each([
    [['2027-01-13', '2027-01-12', '2027-01-14'], { key: 'today', count: 1 }],
    [['2027-01-12', '2027-01-14'], { key: 'overdue', count: 1 }],
    [['2027-01-14', '2027-01-15', '2027-01-22'], { key: 'thisWeek', count: 2 }],
    [['2027-01-22', null], { key: 'open', count: 2 }],
    [['2026-11-02'], { key: 'none', count: 0 }],
  ])('for due dates %j is %j', (dueDates, expected) => {
    expect(getTodoHeadline(buildTodos(dueDates), WEDNESDAY, SUNDAY_INDEX)).toEqual(expected);
  });

  test('mentions tomorrow on the last day of the week', () => {
    const headline = getTodoHeadline(buildTodos(['2027-01-17']), new Date('2027-01-16T20:00'), SUNDAY_INDEX);

    expect(headline).toEqual({ key: 'tomorrow', count: 1 });
  });
});
