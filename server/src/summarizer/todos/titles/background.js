import { getUtterance } from '../../acts/index.js';
import { getTaskNounKind } from '../../acts/task-nouns.js';
import { hasPhrase } from '../../text/phrases.js';
import { isSameLine } from '../../text/spans.js';
import { HOUR_MS } from '../../text/time.js';
import { listPrecedingSentences } from '../context.js';
import { FAULTS } from '../title-cues.js';
import { isLikely } from '../todo.js';
import { listHeadingSentences } from './heading.js';
import { lacksPurpose } from './vagueness.js';

const MIN_PREMISE_TERM_COUNT = 2;
const MAX_PREMISE_DISTANCE = 2;
const MAX_OPENING_DISTANCE = 8;
const MIN_PAUSE_MS = HOUR_MS;
/** A longer message explains itself. */
const MAX_TERSE_MESSAGE_TERM_COUNT = 7;

/** Tells whether the sentence of `utterance` prompts `message`: a question, a complaint, a refusal or the sender's news. */
function isPrompt({ sentence, markers }, message) {
  if (sentence.isQuestion || markers.refusal || hasPhrase(sentence.tokens, FAULTS)) return true;
  const isRemark = markers.joke || sentence.tokens[0].normalized === 'my';
  return sentence.message.sender === message.sender && !isRemark;
}

/** Returns the sentence that the act of `draft` follows from: in its line or, for a terse message, just before it. */
function findPremise(context, draft) {
  const {
    type,
    utterance: { sentence, addressee },
  } = draft.act;
  const { message } = sentence;
  const needsNoun = draft.lacksNoun;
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

function isIncomplete(draft) {
  const { type, utterance } = draft.act;
  const isPayment = draft.isPayment || (type === 'commitment' && utterance.markers.payment);
  return isPayment || draft.needsSubject || lacksPurpose(draft);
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
  return isIncomplete(draft) ? findPremise(context, draft) : undefined;
}

/** Returns the first turn of the exchange that `message` continues, or undefined if that began too long before it. */
function findOpeningTurn(turns, message) {
  for (let index = message.index; message.index - index <= MAX_OPENING_DISTANCE; index--) {
    const followsPause = index === 0 || turns[index].message.timeMs - turns[index - 1].message.timeMs > MIN_PAUSE_MS;
    if (followsPause) return index === message.index ? undefined : turns[index];
  }
  return undefined;
}

/** Returns the sentence that raised the matter of an incomplete task: "The gate is broken again" for "Call the council". */
function findOpening(context, draft) {
  const { message } = draft.act.utterance.sentence;
  const turn = findOpeningTurn(context.turns, message);
  if (!turn?.utterances.some((utterance) => isPrompt(utterance, message))) return undefined;
  // An announcement starts a subject of its own.
  if (message.clauses.some(context.occasions.isAnnouncement) && turn.message.sender !== message.sender)
    return undefined;
  const isMatter = ({ sentence: { tokens, terms, isQuestion }, acts }) =>
    terms.length >= MIN_PREMISE_TERM_COUNT &&
    !acts.some(isLikely) &&
    (isQuestion || hasPhrase(tokens, FAULTS) || tokens.some(getTaskNounKind));
  return turn.utterances.find(isMatter)?.sentence;
}

/** Returns the sentences on which the title with `draft` and `subject` relies. */
export function listBackground(context, draft, subject) {
  const { act } = draft;
  if (act.form === 'listEntry') return listHeadingSentences(context, act);
  const { sentence } = act.utterance;
  const explanation = findExplanation(context, draft, subject);
  const opening = !subject && isIncomplete(draft) && findOpening(context, draft);
  return explanation || opening ? [opening, explanation, sentence].filter(Boolean) : [sentence];
}
