import assert from 'node:assert/strict';
import { test } from 'node:test';
import { matchItems } from '../../src/digests/match-items.js';

/** `sentAt` and `text` are those of the first source message. */
function buildItem(
  title,
  sourceHashes,
  { type = 'todo', sentAt = '2026-11-03T08:00:00', text = sourceHashes[0] } = {},
) {
  return { type, extracted: { title, excerpts: [{ sentAt, text }] }, sourceHashes };
}

/** Returns, for each of `items`, the title of its previous version or null. */
function getMatchedTitles(items, previousItems, messageHashes = ['a', 'b', 'c']) {
  const matches = matchItems(items, previousItems, new Set(messageHashes));
  return items.map((item) => matches.get(item)?.extracted.title ?? null);
}

test('matches an item that gained a source message and another title', () => {
  assert.deepEqual(getMatchedTitles([buildItem('Get mugs', ['a', 'b'])], [buildItem('Bring cups', ['a'])]), [
    'Bring cups',
  ]);
});

test("treats a task that starts in another task's reply as new", () => {
  assert.deepEqual(getMatchedTitles([buildItem('Buy ice', ['b'])], [buildItem('Bring cups', ['a', 'b'])]), [null]);
});

test('matches a reworded task whose first message precedes the export', () => {
  const titles = getMatchedTitles([buildItem('Get mugs', ['b'])], [buildItem('Bring cups', ['a', 'b'])], ['b']);

  assert.deepEqual(titles, ['Bring cups']);
});

test('matches a reworded topic by any shared message', () => {
  const buildTopic = (title, sourceHashes) => buildItem(title, sourceHashes, { type: 'topic' });

  assert.deepEqual(getMatchedTitles([buildTopic('Gift', ['b'])], [buildTopic('Party', ['a', 'b'])]), ['Party']);
});

test('does not match items of different types', () => {
  assert.deepEqual(getMatchedTitles([buildItem('Party', ['a'], { type: 'event' })], [buildItem('Party', ['a'])]), [
    null,
  ]);
});

test('distinguishes the tasks of one message by title', () => {
  const previousItems = [buildItem('Bring cups', ['a']), buildItem('Bring plates', ['a'])];
  const items = [
    buildItem('Bring 20 plates', ['a', 'b']),
    buildItem('Bring juice', ['a']),
    buildItem('Bring cups', ['a', 'c']),
  ];

  assert.deepEqual(getMatchedTitles(items, previousItems), ['Bring plates', null, 'Bring cups']);
});

for (const [difference, previousTitles, titles] of [
  ['punctuation', ['Bring cups', 'Bring plates'], ['Bring plates, paper', 'Bring cups, large']],
  ['Hebrew prefixes', ['להביא כוסות', 'להביא צלחות'], ['להביא את הצלחות', 'להביא את הכוסות']],
]) {
  test(`distinguishes the reworded tasks of one message despite ${difference}`, () => {
    const buildTasks = (taskTitles) => taskTitles.map((title) => buildItem(title, ['a']));

    assert.deepEqual(getMatchedTitles(buildTasks(titles), buildTasks(previousTitles)), previousTitles.toReversed());
  });
}

test('matches reworded tasks by the text of their first message when the hashes changed', () => {
  const text = 'We need cups and plates';
  const previousItems = [buildItem('Cups', ['a'], { text }), buildItem('Plates', ['a'], { text })];
  const items = [buildItem('Bring plates', ['b'], { text }), buildItem('Bring cups', ['b'], { text })];

  assert.deepEqual(getMatchedTitles(items, previousItems, ['b']), ['Plates', 'Cups']);
});

test('matches by title when a renamed contact or another time zone changed the hashes', () => {
  const item = buildItem('Bring cups', ['b'], { sentAt: '2026-11-03T01:00:00' });

  assert.deepEqual(getMatchedTitles([item], [buildItem('Bring cups', ['a'])]), ['Bring cups']);
});

test('does not match different tasks whose first messages have the same text', () => {
  const item = buildItem('Buy ice', ['b'], { text: 'I will' });

  assert.deepEqual(getMatchedTitles([item], [buildItem('Bring cups', ['a'], { text: 'I will' })]), [null]);
});

test('treats the same request on the next day as a new task', () => {
  const item = buildItem('Bring cups', ['b'], { sentAt: '2026-11-04T08:00:00' });

  assert.deepEqual(getMatchedTitles([item], [buildItem('Bring cups', ['a'])]), [null]);
});

for (const [description, getTitle] of [
  ['distinct', (index) => `Task ${index}`],
  ['identical', () => 'Bring cups'],
]) {
  test(`matches 1,000 ${description} tasks of one message one to one`, () => {
    const buildItems = () => Array.from({ length: 1000 }, (_, index) => buildItem(getTitle(index), ['a']));

    const matches = matchItems(buildItems(), buildItems(), new Set(['a']));

    assert.equal(new Set(matches.values()).size, 1000);
  });
}
