import { buildItem, getTitles } from '../../../test/build-item';
import { foldItems, groupItemsByType, sortItems } from './item-order';

const NOW = new Date('2027-01-13T10:00');

const buildEvent = (startAt) => buildItem({ type: 'event', title: startAt ?? 'undated', startAt });

describe('sortItems', () => {
  test('orders events as upcoming, undated, then past with the latest first', () => {
    const events = ['2027-01-02', null, '2027-01-22', '2027-01-10', '2027-01-14T09:00'].map(buildEvent);

    const titles = getTitles(sortItems(events, NOW));

    expect(titles).toEqual(['2027-01-14T09:00', '2027-01-22', 'undated', '2027-01-10', '2027-01-02']);
  });

  test('orders open to-dos before finished ones', () => {
    const todos = [buildItem({ title: 'done', dueAt: '2027-01-14', done: true }), buildItem({ title: 'open' })];

    expect(getTitles(sortItems(todos, NOW))).toEqual(['open', 'done']);
  });

  test('keeps the position of a finished to-do that is listed as open', () => {
    const todos = [buildItem({ title: 'done', dueAt: '2027-01-14', done: true }), buildItem({ title: 'open' })];

    expect(getTitles(sortItems(todos, NOW, () => false))).toEqual(['done', 'open']);
  });

  test('orders decisions by their latest message', () => {
    const decisions = [
      buildItem({ type: 'decision', title: 'older', sentAt: '2027-01-03T08:00:00' }),
      buildItem({ type: 'decision', title: 'newer', sentAt: '2027-01-11T08:00:00' }),
    ];

    expect(getTitles(sortItems(decisions, NOW))).toEqual(['newer', 'older']);
  });
});

describe('foldItems', () => {
  test('folds past events behind upcoming ones', () => {
    const { items, foldedItems } = foldItems(['2027-01-02', '2027-01-22', '2027-01-10'].map(buildEvent), NOW);

    expect(getTitles(items)).toEqual(['2027-01-22']);
    expect(getTitles(foldedItems)).toEqual(['2027-01-10', '2027-01-02']);
  });

  test('does not fold a single item', () => {
    expect(foldItems(['2027-01-02', '2027-01-22'].map(buildEvent), NOW).foldedItems).toEqual([]);
  });

  test('shows the three latest items when all are past', () => {
    const events = ['2027-01-01', '2027-01-02', '2027-01-03', '2027-01-04', '2027-01-05'].map(buildEvent);

    expect(getTitles(foldItems(events, NOW).items)).toEqual(['2027-01-05', '2027-01-04', '2027-01-03']);
  });

  test('never folds an open to-do without a due date, however old', () => {
    const todos = [...'abcdefgh'].map((title) => buildItem({ title, sentAt: '2026-10-20T08:00:00' }));

    expect(foldItems(todos, NOW).items).toHaveLength(8);
  });
});

test('groupItemsByType follows the digest order and omits absent types', () => {
  const items = [buildItem({ type: 'topic' }), buildItem({ type: 'event' }), buildItem({ type: 'decision' })];

  expect(groupItemsByType(items, NOW).map(({ key }) => key)).toEqual(['event', 'decision', 'topic']);
});
