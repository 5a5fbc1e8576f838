import { appendToGroup, findBest } from './collections.js';
import { sumWeights, WeightedSum } from './weighted-sum.js';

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
 * weights for each kind of decision. `addFeatures(sum, option)` adds the features of one option to a WeightedSum.
 * Training wraps these methods to record their arguments; `subject` tells it what a decision is about.
 */
export function createModel(weightsByDecision) {
  function scoreOption(decision, subject, option, addFeatures) {
    const sum = new WeightedSum(weightsByDecision[decision]);
    addFeatures(sum, option);
    return sum.total;
  }

  return {
    /** Returns the log-odds that the answer to a yes-or-no decision with the given Features is yes. */
    score: (decision, subject, features) => sumWeights(weightsByDecision[decision], features),

    /** Returns the log-odds of one `option`. */
    scoreOption,

    /** Returns the likeliest of `options`, or null if none reaches the log-odds `minScore`. */
    choose: (decision, subject, options, addFeatures, minScore = 0) =>
      findBest(options, (option) => scoreOption(decision, subject, option, addFeatures), minScore),

    /** Like `choose`, but options with the same `getOutcome` support each other instead of competing. */
    chooseByOutcome: (decision, subject, options, addFeatures, minScore, getOutcome) =>
      findBestByOutcome(options, (option) => scoreOption(decision, subject, option, addFeatures), getOutcome, minScore),
  };
}
