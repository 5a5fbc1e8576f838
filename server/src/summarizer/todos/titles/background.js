import { getUtterance } from '../../acts/index.js';
import { getTaskNounKind } from '../../acts/task-nouns.js';
import { hasPhrase } from '../../text/phrases.js';
import { isSameLine } from '../../text/spans.js';
import { listPrecedingSentences } from '../context.js';
import { FAULTS } from '../title-cues.js';
import { isLikely } from '../todo.js';
import { listHeadingSentences } from './heading.js';
import { lacksNoun, lacksPurpose, needsSubject } from './vagueness.js';

const MIN_PREMISE_TERM_COUNT = 2;
const MAX_PREMISE_DISTANCE = 2;
/** A longer message explains itself. */
const MAX_TERSE_MESSAGE_TERM_COUNT = 7;

/** Tells whether the sentence of `utterance` prompts `message`: a question, a complaint, a refusal or the sender's news. */
function isPrompt({ sentence, markers }, message) {
  if (sentence.isQuestion || markers.includes('refusal') || hasPhrase(sentence.tokens, FAULTS)) return true;
  const isRemark = markers.includes('joke') || sentence.tokens[0].normalized === 'my';
  return sentence.message.sender === message.sender && !isRemark;
}

/** Returns the sentence that the act of `draft` follows from: in its line or, for a terse message, just before it. */
function findPremise(context, draft) {
  const {
    type,
    utterance: { sentence, addressee },
  } = draft.act;
  const { message } = sentence;
  const needsNoun = !draft.isPayment && lacksNoun(draft);
  const maxDistance = needsNoun || message.terms.length <= MAX_TERSE_MESSAGE_TERM_COUNT ? MAX_PREMISE_DISTANCE : 0;
  const isPremise = (earlier) => {
    if (earlier.terms.length < MIN_PREMISE_TERM_COUNT || message.index - earlier.message.index > maxDistance)
      return false;
    const utterance = getUtterance(context, earlier);
    const namesThing = needsNoun && earlier.tokens.some(getTaskNounKind);
    if (utterance.acts.some(isLikely)) return namesThing;
    if (earlier.message === message) return namesThing || isSameLine(earlier, sentence);
    const isAnswered = type === 'commitment' && (namesThing || earlier.message.sender === addressee?.sender);
    return isAnswered || isPrompt(utterance, message);
  };
  return listPrecedingSentences(context, sentence).find(isPremise);
}

/** Returns the sentence before the act of `draft` that names the noun which its title adds, or else its premise. */
function findExplanation(context, draft, subject) {
  const { sentence } = draft.act.utterance;
  const term = draft.filler?.head.term ?? subject?.head?.term;
  if (term) {
    if (sentence.terms.includes(term)) return undefined;
    return listPrecedingSentences(context, sentence).find(({ terms }) => terms.includes(term));
  }
  if (draft.isPayment && subject) return undefined;
  const isIncomplete = draft.isPayment || needsSubject(context.chat, draft) || lacksPurpose(draft);
  return isIncomplete ? findPremise(context, draft) : undefined;
}

/** Returns the sentences on which the title with `draft` and `subject` relies. */
export function listBackground(context, draft, subject) {
  const { act } = draft;
  if (act.form === 'listEntry') return listHeadingSentences(context, act);
  const explanation = findExplanation(context, draft, subject);
  return explanation ? [explanation, act.utterance.sentence] : [act.utterance.sentence];
}
