import { findBest } from './collections.js';

/** @typedef {Record<string, boolean | number | string | null>} Features A string value selects one weight of a group. */

/** Returns the weighted sum of `features`. */
export function sumWeights(weights, features) {
  let sum = weights.bias ?? 0;
  for (const name in features) {
    const value = features[name];
    if (!value) continue;
    sum += typeof value === 'string' ? (weights[name]?.[value] ?? 0) : (weights[name] ?? 0) * value;
  }
  return sum;
}

/**
 * Creates the linear model that settles the decisions that rules leave open. `weightsByDecision` has one set of
 * weights for each kind of decision. Training wraps these two methods to record their arguments; `subject` tells it
 * what a decision is about.
 */
export function createModel(weightsByDecision) {
  const score = (decision, subject, features) => sumWeights(weightsByDecision[decision], features);
  return {
    /** Returns the log-odds that the answer to a yes-or-no decision is yes. */
    score,

    /** Returns the likeliest of `options`, or null if none reaches the log-odds `minScore`. */
    choose: (decision, subject, options, getFeatures, minScore = 0) =>
      findBest(options, (option) => score(decision, subject, getFeatures(option)), minScore),
  };
}
