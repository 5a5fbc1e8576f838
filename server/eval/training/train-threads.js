import { extractDecisions } from '../../src/summarizer/decisions/index.js';
import { extractQuestions } from '../../src/summarizer/questions/index.js';
import { createModel } from '../../src/summarizer/text/model.js';
import { analyzeConversation } from '../../src/summarizer/threads/index.js';
import { extractTopics } from '../../src/summarizer/topics/index.js';
import { fitWeights } from './fit-weights.js';
import { createThreadLabeller } from './thread-labeller.js';

/** The features of each stage depend on the stages before it. Linking also learns from its own mistakes. */
const STAGES = [['boundary'], ['link'], ['link'], ['topic', 'question', 'decision'], ['title']];
const CERTAIN_SCORE = 2;

/** Runs the extractors on one chat and adds to `examplesByDecision`. The labels answer where no weights exist yet. */
function collectExamples({ chat, linkItems, labels }, weights, examplesByDecision) {
  const labeller = createThreadLabeller(labels);
  const model = createModel(weights);
  const conversation = analyzeConversation(chat, linkItems, {
    score(decision, subject, features) {
      const examples = examplesByDecision[decision];
      const isCorrect = examples || !weights[decision] ? labeller[decision](subject) : null;
      if (isCorrect !== null) examples?.push([{ features, isCorrect }]);
      if (weights[decision]) return model.score(decision, subject, features);
      return isCorrect ? CERTAIN_SCORE : -CERTAIN_SCORE;
    },
  });
  extractQuestions(conversation);
  extractTopics(conversation, extractDecisions(conversation));
}

/** Returns the weights of the thread model for `corpus`, a list of `{ chat, linkItems, labels }`. */
export function trainThreadWeights(corpus) {
  const weights = {};
  for (const decisions of STAGES) {
    const examplesByDecision = Object.fromEntries(decisions.map((decision) => [decision, []]));
    for (const entry of corpus) collectExamples(entry, weights, examplesByDecision);
    for (const decision of decisions) weights[decision] = fitWeights(examplesByDecision[decision]);
  }
  return weights;
}
