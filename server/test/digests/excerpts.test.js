import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { buildExcerpts } from '../../src/digests/excerpts.js';
import { buildMessages } from '../support/messages.js';

/** Returns the excerpt of one message in which `citedText` is cited. */
function buildExcerpt(leadingText, citedText, trailingText) {
  const range = { messageIndex: 0, startOffset: leadingText.length, endOffset: leadingText.length + citedText.length };
  return buildExcerpts(buildMessages([leadingText + citedText + trailingText]), [0], [range])[0];
}

function getHighlightedTexts({ text, highlights }) {
  return highlights.map(({ startOffset, endOffset }) => text.slice(startOffset, endOffset));
}

test('quotes a short message whole', () => {
  const excerpt = buildExcerpt('Hi all. ', 'Bring a hat.', ' Thanks!');

  assert.equal(excerpt.text, 'Hi all. Bring a hat. Thanks!');
  assert.deepEqual(getHighlightedTexts(excerpt), ['Bring a hat.']);
});

test('cuts a long message around the cited range, starting at a word', () => {
  const excerpt = buildExcerpt('earlier '.repeat(100), 'Bring a hat.', ' later'.repeat(100));

  assert.match(excerpt.text, /^…(earlier )+Bring a hat\. later.*…$/);
  assert.deepEqual(getHighlightedTexts(excerpt), ['Bring a hat.']);
});

test('quotes the first and the last two of many source messages', () => {
  const excerpts = buildExcerpts(buildMessages(['a', 'b', 'c', 'd', 'e']), [0, 1, 2, 3, 4], []);

  assert.deepEqual(
    excerpts.map(({ text }) => text),
    ['a', 'd', 'e'],
  );
});

test('sorts and merges overlapping ranges', () => {
  const ranges = [
    { messageIndex: 0, startOffset: 6, endOffset: 11 },
    { messageIndex: 0, startOffset: 0, endOffset: 7 },
  ];

  const [excerpt] = buildExcerpts(buildMessages(['Bring a hat, please']), [0], ranges);

  assert.deepEqual(getHighlightedTexts(excerpt), ['Bring a hat']);
});

test('keeps a short cited range whole in a well-formed excerpt of at most 300 code units', () => {
  const unit = fc.constantFrom('a', 'ש', ' ', '\n', '🎒');
  const surroundingText = fc.string({ unit, maxLength: 500, size: 'max' });
  const citedWords = fc.string({ unit, maxLength: 100, size: 'max' }).map((text) => `x${text}x`);

  const property = fc.property(surroundingText, citedWords, surroundingText, (leadingText, citedText, trailingText) => {
    const excerpt = buildExcerpt(leadingText, citedText, trailingText);

    assert.ok(excerpt.text.length <= 300);
    assert.ok(excerpt.text.isWellFormed() && !excerpt.text.includes('\ufffd'));
    assert.deepEqual(getHighlightedTexts(excerpt), [citedText]);
  });

  fc.assert(property, { seed: 1, numRuns: 500 });
});
