import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { isValidEmail, normalizeName, sanitizeText, truncateText } from '../src/index.js';
import { PROPERTY_OPTIONS, RLM } from './helpers.js';

test('sanitizeText removes NUL and replaces only unpaired surrogates', () => {
  assert.equal(sanitizeText('a\0b 🙂 \ud83d \ude42'), 'ab 🙂 \ufffd \ufffd');
});

test('truncateText returns text at the limit unchanged', () => {
  assert.equal(truncateText('cups', 4), 'cups');
});

test('truncateText counts the ellipsis toward the limit', () => {
  assert.equal(truncateText('paper cups', 7), 'paper…');
});

test('truncateText never splits a character', () => {
  const characters = fc.array(fc.constantFrom('a', 'שָׁ', '🙂', '👍🏽', '👨‍👩‍👧', '🇮🇱', '❤️'));
  const property = fc.property(characters, fc.integer({ min: 1, max: 30 }), (parts, maxLength) => {
    const prefixes = [...parts, ''].map((_, count) => parts.slice(0, count).join(''));

    const result = truncateText(parts.join(''), maxLength);

    assert.ok(result.length <= maxLength);
    assert.ok(prefixes.includes(result.replace('…', '')));
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

for (const address of ['dana@example.com', "o'neil+school@mail.example.co.il"]) {
  test(`isValidEmail accepts ${address}`, () => assert.equal(isValidEmail(address), true));
}

for (const address of ['', 'dana@example', 'a..b@example.com', 'a@example.com,b@example.com', 'a@example.com\n']) {
  test(`isValidEmail rejects ${JSON.stringify(address)}`, () => assert.equal(isValidEmail(address), false));
}

test('normalizeName ignores case, spacing and direction marks', () => {
  assert.equal(normalizeName(`${RLM} Class\u00a0 3B `), 'class 3b');
});
