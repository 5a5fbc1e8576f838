import assert from 'node:assert/strict';
import { test } from 'node:test';
import { extractItems } from './digest-items.js';

/** Returns `field` of each item of `type`. Each of `lines` has the format "sender> text". */
function extractField(type, field, lines) {
  const messages = lines.map((line) => line.split('> '));
  return extractItems(type, messages).map((item) => item[field]);
}

/** Defines one test for each of `rows`, which is `[title, lines, expected]`. */
export function defineFieldTests(type, field, rows) {
  for (const [title, lines, expected] of rows) {
    test(title, () => assert.deepEqual(extractField(type, field, lines), expected));
  }
}
