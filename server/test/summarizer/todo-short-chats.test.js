import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { extractTodosFrom } from '../support/todos.js';
import * as en from './fixtures/short-chats-en.js';
import * as he from './fixtures/short-chats-he.js';

function listFields({ title, assignee, assignedToAll, dueAt, done }) {
  return [title, assignedToAll ? 'everyone' : assignee, dueAt, done ? 'done' : 'open'];
}

for (const [language, { SHORT_CHATS }] of Object.entries({ English: en, Hebrew: he })) {
  describe(`to-dos of a short ${language} chat`, () => {
    for (const { name, lines, expected } of SHORT_CHATS) {
      test(`reads ${name}`, () => {
        assert.deepEqual(extractTodosFrom(lines).map(listFields), expected);
      });
    }
  });
}
