import assert from 'node:assert/strict';
import { test } from 'node:test';
import { recordFeatures } from '../../eval/training/record-features.js';
import { sumWeights, WeightedSum } from '../../src/summarizer/text/weighted-sum.js';

const WEIGHTS = { bias: 1, isNear: 2, overlap: 4, form: { call: 8 }, isLatest: 16, isDone: 32 };

function addFeatures(sum) {
  const { weights } = sum;
  sum.addIf(weights.isNear, true);
  sum.addIf(weights.isDone, false);
  sum.add(weights.overlap, 0.5);
  sum.addCategory(weights.form, 'call');
  sum.addAll({ isLatest: true });
}

test('a sum has the bias and every kind of feature', () => {
  const sum = new WeightedSum(WEIGHTS);

  addFeatures(sum);

  assert.equal(sum.total, 29);
});

test('a feature without a weight adds nothing', () => {
  const sum = new WeightedSum({});

  addFeatures(sum);

  assert.equal(sum.total, 0);
});

test('nested features count as if they were at the top level', () => {
  assert.equal(sumWeights(WEIGHTS, { isNear: true, shared: { overlap: 0.5, wording: { form: 'call' } } }), 13);
});

test('training records the features that a sum adds', () => {
  assert.equal(sumWeights(WEIGHTS, recordFeatures(addFeatures)), 29);
});
