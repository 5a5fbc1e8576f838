import { MAX_SEARCH_RESULT_COUNT } from '@tachles/common';

import { buildItem, getTitles } from '../../../test/build-item';
import { searchItems } from './offline-search';

test.each([{ title: 'Call the plumber' }, { detail: 'The plumber comes at 8' }, { excerpts: [{ text: 'PLUMBER?' }] }])(
  'finds a word in %j',
  (fields) => {
    const item = buildItem(fields);

    expect(searchItems([item, buildItem({ title: 'Pay dues' })], 'plumber')).toEqual([item]);
  },
);

test('requires every word of the query', () => {
  const items = [buildItem({ title: 'Bring paper cups' }), buildItem({ title: 'Bring plates' })];

  expect(getTitles(searchItems(items, 'cups bring'))).toEqual(['Bring paper cups']);
});

test('ignores a Hebrew prefix in the query', () => {
  expect(getTitles(searchItems([buildItem({ title: 'טיול שנתי' })], 'לטיול'))).toEqual(['טיול שנתי']);
});

test('omits a dismissed item', () => {
  expect(searchItems([buildItem({ title: 'Bring cups', dismissed: true })], 'cups')).toEqual([]);
});

test('returns nothing for a single character', () => {
  expect(searchItems([buildItem({ title: 'Bring cups' })], 'c')).toEqual([]);
});

test('orders the results newest first', () => {
  const items = [
    buildItem({ title: 'Bring cups', sentAt: '2027-01-10T08:00:00' }),
    buildItem({ title: 'Bring plates', sentAt: '2027-01-11T08:00:00' }),
  ];

  expect(getTitles(searchItems(items, 'bring'))).toEqual(['Bring plates', 'Bring cups']);
});

test('returns at most MAX_SEARCH_RESULT_COUNT results', () => {
  const items = Array.from({ length: MAX_SEARCH_RESULT_COUNT + 1 }, (_, index) => buildItem({ title: `Box ${index}` }));

  expect(searchItems(items, 'box')).toHaveLength(MAX_SEARCH_RESULT_COUNT);
});
