import assert from 'node:assert/strict';
import { test } from 'node:test';
import { extractEventsFrom } from '../support/events.js';

test('a chat with more than 20,000 clauses gives the events of its latest messages', () => {
  const fillerLines = Array(201).fill('fine, '.repeat(100));

  const events = extractEventsFrom(['Picnic on 14 Nov at 12', ...fillerLines, 'Concert on 20 Nov at 6pm']);

  assert.deepEqual(
    events.map(({ title }) => title),
    ['Concert'],
  );
});

test('a chat with more than 1,000 events gives those announced last', () => {
  const lines = Array.from({ length: 1005 }, (_, index) => `Meeting on ${(index % 30) + 1} Dec at 7pm`);

  const events = extractEventsFrom(lines.map((text, index) => [`Member ${index}`, text]));

  assert.equal(events.length, 1000);
  assert.deepEqual(events.at(-1).sourceRefs, [1004]);
});
