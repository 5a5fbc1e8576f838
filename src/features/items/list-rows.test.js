import { buildItem } from '../../../test/build-item';
import { buildListRows } from './list-rows';

const SECTION = {
  key: 'todo',
  label: 'To-dos',
  items: [buildItem({ title: 'open' })],
  foldedItems: [buildItem({ title: 'past' }), buildItem({ title: 'done' })],
};

const getKeys = (rows) => rows.map((row) => row.key);

test('a folded section ends with its fold row', () => {
  expect(getKeys(buildListRows([SECTION], () => false))).toEqual(['todo:label', 'open', 'todo:fold']);
});

test('an expanded section lists its folded items after the fold row', () => {
  expect(getKeys(buildListRows([SECTION], () => true))).toEqual(['todo:label', 'open', 'todo:fold', 'past', 'done']);
});

test('the label counts folded items', () => {
  expect(buildListRows([SECTION], () => false)[0].count).toBe(3);
});

test('marks the first and last row of the card', () => {
  const rows = buildListRows([SECTION], () => true);

  expect(getKeys(rows.filter((row) => row.isFirst))).toEqual(['open']);
  expect(getKeys(rows.filter((row) => row.isLast))).toEqual(['done']);
});

test('a section without items has an empty row', () => {
  expect(getKeys(buildListRows([{ key: 'event', items: [] }], () => false))).toEqual(['event:empty']);
});
