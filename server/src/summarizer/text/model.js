import { appendToGroup, findBest } from './collections.js';

/**
 * A string value selects one weight of a group. Nested Features count as if they were at the top level, so that
 * decisions can share features without copying them.
 * @typedef {Record<string, boolean | number | string | null | Features>} Features
 */

function addWeights(initialSum, weights, features) {
  let sum = initialSum;
  for (const name in features) {
    const value = features[name];
    if (!value) continue;
    if (value === true) sum += weights[name] ?? 0;
    else if (typeof value === 'number') sum += (weights[name] ?? 0) * value;
    else if (typeof value === 'string') sum += weights[name]?.[value] ?? 0;
    else sum = addWeights(sum, weights, value);
  }
  return sum;
}

/** Returns the weighted sum of `features`. */
export function sumWeights(weights, features) {
  return addWeights(weights.bias ?? 0, weights, features);
}

/** Returns the likeliest option of the outcome with the highest odds in sum, or null if those are below `minScore`. */
function findBestByOutcome(options, getScore, getOutcome, minScore) {
  const groups = new Map();
  for (const option of options) appendToGroup(groups, getOutcome(option), { option, odds: Math.exp(getScore(option)) });
  const sumOdds = (group) => group.reduce((sum, { odds }) => sum + odds, 0);
  const bestGroup = findBest([...groups.values()], sumOdds, Math.exp(minScore));
  return bestGroup && findBest(bestGroup, ({ odds }) => odds, 0).option;
}

/**
 * Creates the linear model that settles the decisions that rules leave open. `weightsByDecision` has one set of
 * weights for each kind of decision. Training wraps these methods to record their arguments; `subject` tells it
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

    /** Like `choose`, but options with the same `getOutcome` support each other instead of competing. */
    chooseByOutcome: (decision, subject, options, getFeatures, minScore, getOutcome) =>
      findBestByOutcome(options, (option) => score(decision, subject, getFeatures(option)), getOutcome, minScore),
  };
}
