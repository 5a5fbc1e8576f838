import { extractDecisions } from '../../src/summarizer/decisions/index.js';
import { extractQuestions } from '../../src/summarizer/questions/index.js';
import { findBest } from '../../src/summarizer/text/collections.js';
import { createModel } from '../../src/summarizer/text/model.js';
import { analyzeConversation } from '../../src/summarizer/threads/index.js';
import { extractTopics } from '../../src/summarizer/topics/index.js';
import { fitWeights } from './fit-weights.js';
import { recordFeatures } from './record-features.js';
import { createThreadLabeller } from './thread-labeller.js';

/** The features of each stage depend on the stages before it. Linking also learns from its own mistakes. */
const STAGES = [['boundary'], ['link'], ['link'], ['topic', 'decision'], ['title', 'question']];
const CERTAIN_SCORE = 2;
/** These models have few features, so a weak penalty does best in cross-validation. */
const L2_PENALTY = 1;

/** Returns a model that adds to `examplesByDecision`. The `labeller` answers where `weights` has no entry yet. */
function createRecordingModel(labeller, weights, examplesByDecision) {
  const model = createModel(weights);

  /** Records `options` as one example, and returns their scores. */
  function scoreOptions(decision, subject, options, getFeatures) {
    const isLabelNeeded = decision in examplesByDecision || !weights[decision];
    const entries = options.map((option) => ({
      features: getFeatures(option),
      isCorrect: isLabelNeeded ? labeller[decision](subject, option) : null,
    }));
    const example = entries.filter(({ isCorrect }) => isCorrect !== null);
    if (example.length > 0) examplesByDecision[decision]?.push(example);
    if (weights[decision]) return entries.map(({ features }) => model.score(decision, subject, features));
    return entries.map(({ isCorrect }) => (isCorrect ? CERTAIN_SCORE : -CERTAIN_SCORE));
  }

  function choose(decision, subject, options, addFeatures, minScore) {
    const scores = scoreOptions(decision, subject, options, (option) => recordFeatures(addFeatures, option));
    return findBest(options, (option) => scores[options.indexOf(option)], minScore);
  }

  const score = (decision, subject, features) => scoreOptions(decision, subject, [subject], () => features)[0];
  const scoreOption = (decision, subject, option, addFeatures) =>
    score(decision, subject, recordFeatures(addFeatures, option));

  return { score, scoreOption, choose };
}

/** Runs the extractors on one chat and adds to `examplesByDecision`. */
function collectExamples({ chat, linkItems, labels }, weights, examplesByDecision) {
  const model = createRecordingModel(createThreadLabeller(labels), weights, examplesByDecision);
  const conversation = analyzeConversation(chat, linkItems, model);
  if (examplesByDecision.boundary || examplesByDecision.link) return;
  const decisions = extractDecisions(conversation);
  extractQuestions(conversation, decisions);
  extractTopics(conversation, decisions);
}

/** Returns the weights of the thread model for `corpus`, a list of `{ chat, linkItems, labels }`. */
export function trainThreadWeights(corpus) {
  const weights = {};
  for (const decisions of STAGES) {
    const examplesByDecision = Object.fromEntries(decisions.map((decision) => [decision, []]));
    for (const entry of corpus) collectExamples(entry, weights, examplesByDecision);
    for (const decision of decisions) weights[decision] = fitWeights(examplesByDecision[decision], L2_PENALTY);
  }
  return weights;
}
