import { extractTodos } from '../../src/summarizer/todos/index.js';
import { createModel } from '../../src/summarizer/text/model.js';
import { fitWeights } from './fit-weights.js';
import { recordFeatures } from './record-features.js';
import { createTodoLabeller } from './todo-labeller.js';

const ROUND_COUNT = 3;
const CERTAIN_SCORE = 2;
const L2_PENALTY = 2;
/** How many times an example of a set counts. The dev sets are small, but their wording is the least formulaic. */
const WEIGHTS_BY_SET = { dev: 3, 'dev-sparse': 3, everyday: 2, 'everyday-sparse': 2 };

/** Returns a model that answers from the labels, for the first round, when there are no weights yet. */
function createOracle(labeller) {
  const score = (decision, subject) => (labeller[decision](subject) ? CERTAIN_SCORE : -CERTAIN_SCORE);
  const choose = (decision, subject, options) => options.find((option) => labeller[decision](subject, option)) ?? null;
  return { score, scoreOption: score, choose, chooseByOutcome: choose };
}

/** Runs the extractor on one chat, and returns each decision that it met with its right answer. */
function collectExamples({ chat, events, labels }, weights) {
  const labeller = createTodoLabeller(labels.filter((label) => label.type === 'todo'));
  const model = weights ? createModel(weights) : createOracle(labeller);
  // Keyed by subject, so that only the last of repeated decisions about one to-do is kept.
  const examplesByDecision = Object.fromEntries(Object.keys(labeller).map((decision) => [decision, new Map()]));
  const record = (decision, subject, options, addFeatures) =>
    examplesByDecision[decision].set(
      subject,
      options.map((option) => ({ option, features: recordFeatures(addFeatures, option) })),
    );

  extractTodos(chat, events, {
    score(decision, subject, features) {
      record(decision, subject, [null], (sum) => sum.addAll(features));
      return model.score(decision, subject, features);
    },
    scoreOption(decision, subject, option, addFeatures) {
      record(decision, subject, [option], addFeatures);
      return model.scoreOption(decision, subject, option, addFeatures);
    },
    choose(decision, subject, options, addFeatures, minScore) {
      record(decision, subject, options, addFeatures);
      return model.choose(decision, subject, options, addFeatures, minScore);
    },
    chooseByOutcome(decision, subject, options, addFeatures, minScore, getOutcome) {
      record(decision, subject, options, addFeatures);
      return model.chooseByOutcome(decision, subject, options, addFeatures, minScore, getOutcome);
    },
  });
  const todos = [...examplesByDecision.todo.keys()];
  const labelExamples = (decision) =>
    [...examplesByDecision[decision]].map(([subject, options]) =>
      options.map(({ option, features }) => ({ features, isCorrect: labeller[decision](subject, option, todos) })),
    );
  return Object.fromEntries(Object.keys(labeller).map((decision) => [decision, labelExamples(decision)]));
}

const isSettled = (options) => options.length > 0 && options.every((option) => option.isCorrect !== null);

/**
 * Returns the weights of the to-do model for `corpus`, a list of `{ setName, chat, events, labels }`. Each round learns from
 * the states that the previous round's weights lead to, so the model also sees the results of its own mistakes.
 */
export function trainTodoWeights(corpus) {
  let weights = null;
  for (let round = 0; round < ROUND_COUNT; round++) {
    const runs = corpus.flatMap((entry) =>
      Array(WEIGHTS_BY_SET[entry.setName] ?? 1).fill(collectExamples(entry, weights)),
    );
    const fitDecision = (decision) => fitWeights(runs.flatMap((run) => run[decision]).filter(isSettled), L2_PENALTY);
    weights = Object.fromEntries(Object.keys(runs[0]).map((decision) => [decision, fitDecision(decision)]));
  }
  return weights;
}
