import assert from 'node:assert/strict';
import { test } from 'node:test';
import { mergeRanges } from '../src/index.js';

const createRange = (messageIndex, startOffset, endOffset) => ({ messageIndex, startOffset, endOffset });

test('merges overlapping ranges in any order', () => {
  assert.deepEqual(mergeRanges([createRange(0, 3, 9), createRange(0, 0, 5)]), [createRange(0, 0, 9)]);
});

test('merges across a gap only up to maxGap', () => {
  const ranges = [createRange(0, 0, 2), createRange(0, 3, 5), createRange(0, 7, 9)];

  assert.deepEqual(mergeRanges(ranges, 1), [createRange(0, 0, 5), createRange(0, 7, 9)]);
});

test('keeps the ranges of different messages apart', () => {
  assert.deepEqual(mergeRanges([createRange(1, 0, 5), createRange(0, 3, 9)]), [
    createRange(0, 3, 9),
    createRange(1, 0, 5),
  ]);
});
