import assert from 'node:assert/strict';
import { test } from 'node:test';
import { mergeOverrides } from '../../src/items/overrides.js';

const TODO = {
  type: 'todo',
  extracted: { title: 'Pay', assignee: null, assignedToAll: true, done: true },
  overrides: {},
};
const EVENT = {
  type: 'event',
  extracted: { startAt: '2030-05-03T17:00', endAt: '2030-05-03T19:00', allDay: false },
  overrides: {},
};

test('removes an override that is set back to the extracted value', () => {
  const item = { ...TODO, overrides: { title: 'Pay 20', pinned: true } };

  assert.deepEqual(mergeOverrides(item, { title: 'Pay', pinned: false }), {});
});

test('reopens a to-do that the summarizer reported as done', () => {
  assert.deepEqual(mergeOverrides(TODO, { done: false }), { done: false });
});

test('clears assignedToAll when an assignee is set', () => {
  assert.deepEqual(mergeOverrides(TODO, { assignee: 'Tom' }), { assignee: 'Tom', assignedToAll: false });
});

test('keeps an end that still follows the new start', () => {
  const expected = { startAt: '2030-05-03T18:00', endAt: '2030-05-03T19:00', allDay: false };

  assert.deepEqual(mergeOverrides(EVENT, { startAt: '2030-05-03T18:00' }), expected);
});

test('makes an event all-day and clears its end when it moves to a later date', () => {
  assert.deepEqual(mergeOverrides(EVENT, { startAt: '2030-05-04' }), {
    startAt: '2030-05-04',
    endAt: null,
    allDay: true,
  });
});
