import assert from 'node:assert/strict';
import { test } from 'node:test';
import { analyzeChat } from '../../src/summarizer/text/analyze-chat.js';
import { TermSet } from '../../src/summarizer/text/term-set.js';
import { OccasionIndex } from '../../src/summarizer/todos/occasion-index.js';
import { TodoStore } from '../../src/summarizer/todos/todo-store.js';

test('a to-do keeps only its first 200 terms', () => {
  const chat = analyzeChat([]);
  const store = new TodoStore(chat, new OccasionIndex(chat, []));
  const todo = { terms: new TermSet(), contextTerms: new TermSet() };
  const terms = Array.from({ length: 300 }, (_, index) => index + 1);

  store.addTerms(todo, terms);

  assert.deepEqual(todo.terms.values, terms.slice(0, 200));
});
