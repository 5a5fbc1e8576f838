import { MODALS } from '../../acts/cues.js';
import { findPhrases } from '../../text/phrases.js';
import { MINUTE_MS } from '../../text/time.js';
import { isOffer, isThankedBy, listFollowingTurns } from '../context.js';
import { getCurrentDueDate } from '../due-date.js';
import { measureVerbSimilarity } from '../verb-similarity.js';
import { isLikely, isNear, NEAR_MESSAGE_COUNT, sharesConcept } from '../todo.js';
import { getProximityFeatures, getRelation, getTimingFeatures, namesParticipant } from './link-features.js';

const MAX_BARE_REPORT_LENGTH = 3;
/** Sooner than this after a request, "done" may only mean "agreed". */
const MIN_COMPLETION_DELAY_MS = 5 * MINUTE_MS;
const SMALL_NUMBER = /^\d\d?$/;
const PERSON_PRONOUN = /^(?:him|her)$/;
const LONG_MESSAGE_TERM_COUNT = 15;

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

const isCount = ({ kind, date, text }) => kind === 'number' && !date && SMALL_NUMBER.test(text);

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
  const asksForHelp = markers.volunteerCall || acts.some((act) => act.type === 'volunteerCall' || act.form === 'favor');
  const signCount = Number(markers.refusal) + Number(markers.excuse) + Number(asksForHelp);
  const isTakeOver = (next) => next.message.sender !== message.sender && isOffer(next);
  return signCount > 1 || (signCount === 1 && listFollowingTurns(context, message).some(isTakeOver));
}

/** Tells whether `turn` opens by stating where or how the object of `todo` is: "the tank is full", "השקים בחצר". */
function isStateReport(todo, { message, markers, acts, dueDates }) {
  const [subjectTerm] = message.sentences[0].terms;
  return (
    todo.terms.has(subjectTerm) &&
    message.dayNumber > todo.message.dayNumber &&
    dueDates.length === 0 &&
    !acts.some(isLikely) &&
    !hasSetbackMarker(markers) &&
    !findPhrases(message.tokens, MODALS).some(({ label }) => label === 'negation' || label === 'future')
  );
}

function getTurnFeatures(context, todo, turn, maxOverlap) {
  const { message, terms } = turn;
  return {
    proximity: getProximityFeatures(context, todo, message, terms),
    timing: getTimingFeatures(context, todo, turn),
    hasBetterMatch: maxOverlap > context.store.measureOverlap(todo, terms),
    sharesConcept: sharesConcept(todo, turn),
    isAboutOtherTodo: context.store.isCited(message),
    isQuestion: message.sentences[0].isQuestion,
    isLongMessage: terms.length >= LONG_MESSAGE_TERM_COUNT,
  };
}

/** Returns the features of the hypothesis that the sender of `turn` takes `todo`. */
export function getVolunteerFeatures(context, todo, turn, maxOverlap) {
  const { message, markers } = turn;
  const { members, messages } = context.chat;
  const isPreviousSpeaker = messages[todo.message.index - 1]?.sender === message.sender;
  return {
    turn: getTurnFeatures(context, todo, turn, maxOverlap),
    // A list may name a member who appears in the export only as a phone number.
    relation:
      todo.assignee && !members.has(todo.assignee) && !members.getFirstName(message.sender)
        ? 'vacant'
        : getRelation(todo, message.sender),
    isLatest: context.store.isLatest(todo),
    namesParticipant: namesParticipant(todo, turn),
    isAskedWithoutName: todo.acts[0].subject === 'listener' && !todo.assignee && (isPreviousSpeaker || markers.assent),
    isThanked: isThankedBy(context, message, todo.message.sender),
    mentionsSelf: markers.self,
    offersNamedThing: markers.self && todo.terms.hasAny(turn.terms),
    hasAssent: markers.assent,
    isExcuse: markers.refusal || markers.excuse,
  };
}

/** Returns the features of the hypothesis that `turn`, by the assignee of `todo`, answers it or reports on it. */
export function getProgressFeatures(context, todo, turn, { maxOverlap, isOnlyTask }) {
  const { message, markers, pastVerbs } = turn;
  const pastVerbSimilarity = pastVerbs.reduce((best, verb) => Math.max(best, measureVerbSimilarity(todo, verb)), 0);
  const isAnswer = todo.status === 'requested' && isNear(todo, message);
  const mayBeAssent = isAnswer && message.timeMs - todo.lastMessage.timeMs < MIN_COMPLETION_DELAY_MS;
  const turnFeatures = getTurnFeatures(context, todo, turn, maxOverlap);
  return {
    turn: turnFeatures,
    isStateReport: turnFeatures.timing.isDueToday && isStateReport(todo, turn),
    isAnswer,
    isOnlyTask,
    isFirstAnswer: isAnswer && todo.lastMessage.sender !== message.sender,
    isPrompted: isPrompted(context, todo, turn),
    pastVerbSimilarity,
    hasSamePastVerb: pastVerbSimilarity === 1,
    namesVerb: namesVerb(todo, message),
    isWithdrawal: isWithdrawal(context, turn),
    hasPastVerb: pastVerbs.length > 0,
    isBareReport:
      turn.terms.length <= 1 &&
      message.tokens.length <= MAX_BARE_REPORT_LENGTH &&
      ((pastVerbSimilarity === 1 && !hasOwnObject(message)) ||
        (markers.completion && context.store.isLatest(todo) && !mayBeAssent)),
    hasDate: turn.dueDates.length > 0,
    hasAssent: todo.status === 'requested' && (markers.assent || markers.acceptance),
    hasCompletion: markers.completion,
    hasResult: markers.result,
    hasPromise: turn.acts.some((act) => act.form === 'promise'),
    isIncomplete: markers.incomplete,
    hasRefusal: markers.refusal,
    hasExcuse: markers.excuse,
  };
}

/** Returns the features of the hypothesis that `turn` reminds others of `todo`, or adds to what was said about it. */
export function getReminderFeatures(context, todo, turn, maxOverlap) {
  const { message, markers, dueDates } = turn;
  const isRequester = todo.message.sender === message.sender;
  const turnFeatures = getTurnFeatures(context, todo, turn, maxOverlap);
  const isNamed = turnFeatures.proximity.overlap > 0;
  const hasCue = markers.reminder || markers.extension || dueDates.some((date) => date.isDeadline);
  return {
    turn: turnFeatures,
    relation: getRelation(todo, message.sender),
    isRequester,
    isRequesterCue: isRequester && hasCue && !todo.assignee,
    hasTally: !todo.assignee && hasTally(turn),
    isStillVacant: isNamed && !todo.assignee && todo.isCalledFor,
    hasSamePastVerb: turn.pastVerbs.some((verb) => measureVerbSimilarity(todo, verb) === 1),
  };
}

/** Returns the features of the hypothesis that the dated `sentence` of `turn` sets a new due date for `todo`. */
export function getRescheduleFeatures(context, todo, turn, { sentence, maxOverlap }) {
  const { message, markers, acts, dueDates } = turn;
  const statesOtherTask = (act) =>
    isLikely(act) && act.action.lemma !== null && !act.action.isAnaphoric && !todo.terms.hasAny(act.action.terms);
  const dueDate = getCurrentDueDate(context, todo);
  const hasDeadline = dueDates.some((date) => date.isDeadline);
  return {
    turn: getTurnFeatures(context, todo, turn, maxOverlap),
    relation: getRelation(todo, message.sender),
    isByBystander: message.sender !== todo.assignee && message.sender !== todo.message.sender,
    isUndated: dueDate === null,
    isDueAtEvent: Boolean(dueDate?.occasion),
    isNamedBesideDate: todo.terms.hasAny(sentence.terms),
    hasDeadline,
    hasExtension: markers.extension,
    isIncomplete: markers.incomplete || markers.reminder || markers.excuse,
    hasTally: !todo.assignee && hasTally(turn),
    statesOtherTask: acts.some(statesOtherTask),
    repeatsVerb: acts.some((act) => todo.lemmas.includes(act.action.lemma) || act.form === 'delivery'),
    isWithdrawal: todo.assignee === message.sender && isWithdrawal(context, turn),
    isReport:
      todo.assignee !== null &&
      (markers.completion || turn.pastVerbs.some((verb) => measureVerbSimilarity(todo, verb) > 0)),
  };
}
