import assert from 'node:assert/strict';
import { test } from 'node:test';
import { extractItems } from './digest-items.js';

const GREETING_COUNT = 45;

/** A day of greetings, after which the lenient rules for short chats no longer apply. */
export const LONG_HISTORY = [Array.from({ length: GREETING_COUNT }, (_, index) => [`Member ${index}`, '👋'])];

/** Returns `field` of each item of `type`. Each of `lines` has the format "sender> text". */
function extractField(type, field, lines, history) {
  const messages = lines.map((line) => line.split('> '));
  return extractItems(type, ...history, messages).map((item) => item[field]);
}

/** Defines one test for each of `rows`, which is `[title, lines, expected]`. The days of `history` precede `lines`. */
export function defineFieldTests(type, field, rows, history = []) {
  for (const [title, lines, expected] of rows) {
    test(title, () => assert.deepEqual(extractField(type, field, lines, history), expected));
  }
}
