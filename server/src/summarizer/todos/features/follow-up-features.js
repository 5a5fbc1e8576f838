import { MODALS } from '../../acts/cues.js';
import { isDeadline } from '../../acts/dates.js';
import { findPhrases } from '../../text/phrases.js';
import { MINUTE_MS } from '../../text/time.js';
import { isPlainNumber } from '../../text/tokens.js';
import { isOffer, isThankedBy, listFollowingTurns } from '../context.js';
import { getCurrentDueDate } from '../due-date.js';
import { measureMaxVerbSimilarity } from '../verb-similarity.js';
import { isLikely, isNear, NEAR_MESSAGE_COUNT, sharesConcept } from '../todo.js';
import { addProximityFeatures, getRelation, getTimingFeatures, namesParticipant } from './link-features.js';

const MAX_BARE_REPORT_LENGTH = 3;
/** Sooner than this after a request, "done" may only mean "agreed". */
const MIN_COMPLETION_DELAY_MS = 5 * MINUTE_MS;
const SMALL_NUMBER = /^\d\d?$/;
const PERSON_PRONOUN = /^(?:him|her)$/;
const LONG_MESSAGE_TERM_COUNT = 15;

const isPromise = (act) => act.form === 'promise';
const isPlea = (act) => act.type === 'volunteerCall' || act.form === 'favor';
const hasSetbackMarker = (markers) => markers.incomplete || markers.refusal || markers.excuse;

/** Tells whether another member has just brought up `todo` again. */
function isPrompted({ turns }, todo, { message }) {
  const startIndex = Math.max(message.index - NEAR_MESSAGE_COUNT, todo.lastMessage.index);
  for (let index = startIndex; index < message.index; index++) {
    const turn = turns[index];
    if (!todo.terms.hasAny(turn.terms) || turn.message.sender === message.sender) continue;
    if (!todo.acts.some((act) => act.turn === turn)) return true;
  }
  return false;
}

/** "I did German", "got her" */
const hasOwnObject = ({ tokens }) =>
  tokens.some(({ term, verbs, normalized }) => (term && verbs.length === 0) || PERSON_PRONOUN.test(normalized));

const isCount = (token) => isPlainNumber(token) && SMALL_NUMBER.test(token.text);

/** "Only 7 of 12 so far" */
const hasTally = ({ message }) => message.tokens.some(isCount);

/** Tells whether a message has a specific verb of `todo`, in any tense. */
function namesVerb({ lemmas }, { tokens }) {
  const isTodoVerb = ({ lemma, category }) => category !== 'other' && category !== 'handle' && lemmas.includes(lemma);
  return tokens.some(({ verbs }) => verbs.length > 0 && verbs.some(isTodoVerb));
}

/** Tells whether `turn` has two of the signs of backing out: a refusal, an excuse, a plea, or a volunteer after it. */
function isWithdrawal(context, turn) {
  const { message, markers, acts } = turn;
  if (markers.substitution && !isOffer(turn)) return true;
  const asksForHelp = markers.volunteerCall || acts.some(isPlea);
  const signCount = Number(markers.refusal) + Number(markers.excuse) + Number(asksForHelp);
  const isTakeOver = (next) => next.message.sender !== message.sender && isOffer(next);
  return signCount > 1 || (signCount === 1 && listFollowingTurns(context, message).some(isTakeOver));
}

/** Tells whether `turn` opens by stating where or how the object of `todo` is: "the tank is full", "השקים בחצר". */
export function isStateReport(todo, { message, markers, acts, dueDates }) {
  const { terms } = message.sentences[0];
  return (
    terms.length > 0 &&
    todo.terms.has(terms[0]) &&
    message.dayNumber > todo.message.dayNumber &&
    dueDates.length === 0 &&
    !acts.some(isLikely) &&
    !hasSetbackMarker(markers) &&
    !findPhrases(message.tokens, MODALS).some(({ label }) => label === 'negation' || label === 'future')
  );
}

/** `maxOverlap` is the highest overlap of the terms of `turn` with any of the competing to-dos. */
function addTurnFeatures(sum, context, todo, turn, maxOverlap) {
  const { weights } = sum;
  const { store } = context;
  const { message, terms } = turn;
  const overlap = store.measureOverlap(todo, terms);
  addProximityFeatures(sum, store, todo, { message, terms, overlap });
  sum.addAll(getTimingFeatures(context, todo, turn));
  sum.addIf(weights.hasBetterMatch, maxOverlap > overlap);
  sum.addIf(weights.sharesConcept, sharesConcept(todo, turn));
  sum.addIf(weights.isAboutOtherTodo, store.isCited(message));
  sum.addIf(weights.isQuestion, message.sentences[0].isQuestion);
  sum.addIf(weights.isLongMessage, terms.length >= LONG_MESSAGE_TERM_COUNT);
}

/** Adds the features of the hypothesis that the sender of `turn` takes `todo`. */
export function addVolunteerFeatures(sum, context, todo, turn, maxOverlap) {
  const { weights } = sum;
  const { message, markers } = turn;
  const { members, messages } = context.chat;
  const isAskedWithoutName =
    todo.acts[0].subject === 'listener' &&
    !todo.assignee &&
    (messages[todo.message.index - 1]?.sender === message.sender || markers.assent);
  // A list may name a member who appears in the export only as a phone number.
  const mayBeListed = todo.assignee && !members.has(todo.assignee) && !members.getFirstName(message.sender);
  addTurnFeatures(sum, context, todo, turn, maxOverlap);
  sum.addCategory(weights.relation, mayBeListed ? 'vacant' : getRelation(todo, message.sender));
  sum.addIf(weights.isLatest, context.store.isLatest(todo));
  sum.addIf(weights.namesParticipant, namesParticipant(todo, turn));
  sum.addIf(weights.isAskedWithoutName, isAskedWithoutName);
  sum.addIf(weights.isThanked, isThankedBy(context, message, todo.message.sender));
  sum.addIf(weights.mentionsSelf, markers.self);
  sum.addIf(weights.offersNamedThing, markers.self && todo.terms.hasAny(turn.terms));
  sum.addIf(weights.hasAssent, markers.assent);
  sum.addIf(weights.isExcuse, markers.refusal || markers.excuse);
}

/** Returns those features of a report in `turn` on `todo` that rules read too. */
export function getReportFeatures(context, todo, turn, isOnlyTask) {
  const { message, markers, pastVerbs } = turn;
  const pastVerbSimilarity = measureMaxVerbSimilarity(todo, pastVerbs);
  const isAsked = todo.status === 'requested';
  const isAnswer = isAsked && isNear(todo, message);
  const mayBeAssent = isAnswer && message.timeMs - todo.lastMessage.timeMs < MIN_COMPLETION_DELAY_MS;
  return {
    isStateReport: isStateReport(todo, turn) && getTimingFeatures(context, todo, turn).isDueToday,
    isAnswer,
    isOnlyTask,
    isFirstAnswer: isAnswer && todo.lastMessage.sender !== message.sender,
    isPrompted: isPrompted(context, todo, turn),
    pastVerbSimilarity,
    hasSamePastVerb: pastVerbSimilarity === 1,
    isWithdrawal: isWithdrawal(context, turn),
    isBareReport:
      turn.terms.length <= 1 &&
      message.tokens.length <= MAX_BARE_REPORT_LENGTH &&
      ((pastVerbSimilarity === 1 && !hasOwnObject(message)) ||
        (markers.completion && context.store.isLatest(todo) && !mayBeAssent)),
    hasAssent: isAsked && (markers.assent || markers.acceptance),
    hasPromise: turn.acts.some(isPromise),
  };
}

/**
 * Adds the features of the hypothesis that `turn`, by the assignee of `todo`, answers it or reports on it. `features`
 * is the result of `getReportFeatures`.
 */
export function addProgressFeatures(sum, context, { todo, turn, maxOverlap, features }) {
  const { weights } = sum;
  const { message, markers } = turn;
  addTurnFeatures(sum, context, todo, turn, maxOverlap);
  sum.addAll(features);
  sum.addIf(weights.namesVerb, namesVerb(todo, message));
  sum.addIf(weights.hasPastVerb, turn.pastVerbs.length > 0);
  sum.addIf(weights.hasDate, turn.dueDates.length > 0);
  sum.addIf(weights.hasCompletion, markers.completion);
  sum.addIf(weights.hasResult, markers.result);
  sum.addIf(weights.isIncomplete, markers.incomplete);
  sum.addIf(weights.hasRefusal, markers.refusal);
  sum.addIf(weights.hasExcuse, markers.excuse);
}

/** Adds the features of the hypothesis that `turn` reminds others of `todo`, or adds to what was said about it. */
export function addReminderFeatures(sum, context, todo, turn, maxOverlap) {
  const { weights } = sum;
  const { message, markers, dueDates, pastVerbs } = turn;
  const isRequester = todo.message.sender === message.sender;
  addTurnFeatures(sum, context, todo, turn, maxOverlap);
  sum.addCategory(weights.relation, getRelation(todo, message.sender));
  sum.addIf(weights.isRequester, isRequester);
  sum.addIf(weights.hasSamePastVerb, measureMaxVerbSimilarity(todo, pastVerbs) === 1);
  if (todo.assignee) return;
  sum.addIf(
    weights.isRequesterCue,
    isRequester && (markers.reminder || markers.extension || dueDates.some(isDeadline)),
  );
  sum.addIf(weights.hasTally, hasTally(turn));
  sum.addIf(weights.isStillVacant, todo.isCalledFor && todo.terms.hasAny(turn.terms));
}

/** Adds the features of the hypothesis that the dated `sentence` of `turn` sets a new due date for `todo`. */
export function addRescheduleFeatures(sum, context, todo, turn, { sentence, maxOverlap }) {
  const { weights } = sum;
  const { message, markers, acts, dueDates, pastVerbs } = turn;
  const statesOtherTask = (act) =>
    isLikely(act) && act.action.lemma !== null && !act.action.isAnaphoric && !todo.terms.hasAny(act.action.terms);
  const repeatsVerb = (act) => todo.lemmas.includes(act.action.lemma) || act.form === 'delivery';
  const dueDate = getCurrentDueDate(context, todo);
  addTurnFeatures(sum, context, todo, turn, maxOverlap);
  sum.addCategory(weights.relation, getRelation(todo, message.sender));
  sum.addIf(weights.isByBystander, message.sender !== todo.assignee && message.sender !== todo.message.sender);
  sum.addIf(weights.isUndated, dueDate === null);
  sum.addIf(weights.isDueAtEvent, Boolean(dueDate?.occasion));
  sum.addIf(weights.isNamedBesideDate, todo.terms.hasAny(sentence.terms));
  sum.addIf(weights.hasDeadline, dueDates.some(isDeadline));
  sum.addIf(weights.hasExtension, markers.extension);
  sum.addIf(weights.isIncomplete, markers.incomplete || markers.reminder || markers.excuse);
  sum.addIf(weights.hasTally, !todo.assignee && hasTally(turn));
  sum.addIf(weights.statesOtherTask, acts.some(statesOtherTask));
  sum.addIf(weights.repeatsVerb, acts.some(repeatsVerb));
  sum.addIf(weights.isWithdrawal, todo.assignee === message.sender && isWithdrawal(context, turn));
  if (todo.assignee) sum.addIf(weights.isReport, markers.completion || measureMaxVerbSimilarity(todo, pastVerbs) > 0);
}
