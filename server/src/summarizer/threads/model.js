import { findBest } from '../text/collections.js';
import { createModel } from '../text/model.js';

/**
 * Scores features as they are computed, which is several times faster than scoring an object of them. The caller passes
 * each feature with its entry of `weights`. Training passes an object with the same methods that records the features.
 */
class WeightedSum {
  constructor(weights) {
    this.weights = weights;
    this.total = weights.bias;
  }

  /** Adds a numeric feature. `weight` is undefined for one that training has not seen. */
  add(weight, value) {
    this.total += (weight ?? 0) * value;
  }

  /** Adds a boolean feature. */
  addIf(weight, isTrue) {
    if (isTrue) this.total += weight ?? 0;
  }

  /** Adds a feature whose `value` is a key of `weightsByValue`, or null. */
  addCategory(weightsByValue, value) {
    if (value) this.total += weightsByValue?.[value] ?? 0;
  }
}

function sumFeatures(weights, addFeatures, subject, option) {
  const sum = new WeightedSum(weights);
  addFeatures(sum, subject, option);
  return sum.total;
}

/**
 * Returns a model (see `createModel`) with two more methods, for the decisions that are made for every post or passage.
 * They take `addFeatures(sum, subject, option)`, which adds to a WeightedSum, instead of an object of features.
 */
export function createThreadModel(weightsByDecision) {
  return {
    ...createModel(weightsByDecision),
    scoreBySum: (decision, subject, option, addFeatures) =>
      sumFeatures(weightsByDecision[decision], addFeatures, subject, option),
    chooseBySum: (decision, subject, options, addFeatures, minScore) =>
      findBest(options, (option) => sumFeatures(weightsByDecision[decision], addFeatures, subject, option), minScore),
  };
}
