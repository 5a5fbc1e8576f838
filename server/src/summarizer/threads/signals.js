// All that can make a message a greeting, a question or part of a decision, so that one pass over its tokens serves
// every stage and excludes most messages.
import * as enDecisions from '../languages/en/decision-cues.js';
import * as enQuestions from '../languages/en/question-cues.js';
import * as enTopics from '../languages/en/topic-words.js';
import * as heDecisions from '../languages/he/decision-cues.js';
import * as heQuestions from '../languages/he/question-cues.js';
import * as heTopics from '../languages/he/topic-words.js';
import { compileBilingualPhrases } from '../text/phrases.js';

const OPTIONAL_ENDS = /^(?:\S+\? )+|(?: \S+\?)+$/g;

/**
 * Returns the phrases of `lists` without their optional first and last words. They occur in the same messages, and a
 * search for them no longer stops at every "the".
 */
const removeOptionalEnds = (...lists) => lists.flat().map((phrase) => phrase.replace(OPTIONAL_ENDS, ''));

function listSignals(decisions, { QUESTION_CUES, INVERSIONS }, { GREETINGS }) {
  const { proposal, victory, outcome, plan, news, ...announcements } = decisions.DECISION_CUES;
  const { denial, substitution, withdrawal } = decisions.REJECTIONS;
  return {
    greeting: GREETINGS,
    announcement: removeOptionalEnds(...Object.values(announcements)),
    proposal: removeOptionalEnds(proposal),
    result: [victory, outcome, plan, news].flat(),
    conclusion: [decisions.CONCLUSION_OPENINGS, decisions.CONCLUSION_ENDINGS].flatMap(Object.values).flat(),
    rejection: removeOptionalEnds(denial, substitution),
    withdrawal,
    alternative: Object.values(decisions.ALTERNATIVE_WORDS).flat(),
    question: removeOptionalEnds(QUESTION_CUES.inquiry, QUESTION_CUES.search, QUESTION_CUES.alternative, INVERSIONS),
  };
}

export const SIGNALS = compileBilingualPhrases(
  listSignals(enDecisions, enQuestions, enTopics),
  listSignals(heDecisions, heQuestions, heTopics),
);
