import { listDueDates } from '../../acts/dates.js';
import { isSameLine } from '../../text/spans.js';
import { measureVerbSimilarity } from '../verb-similarity.js';
import { isNear, sharesConcept } from '../todo.js';
import {
  clampScore,
  getProximityFeatures,
  getRelation,
  isOverdue,
  namesDueDay,
  namesParticipant,
} from './link-features.js';

const VAGUE_CATEGORIES = ['handle', 'other', 'statement'];

const getFirstDate = ({ action }) => listDueDates(action.clause)[0]?.value;

/** Returns the features that tell an elaboration from a second task, when one sender states both in a row. */
function getContinuationFeatures(previous, act) {
  const [previousDate, date] = [previous, act].map(getFirstDate);
  return {
    isSameLine: isSameLine(previous.action.clause, act.action.clause),
    startsNewItem: act.utterance !== previous.utterance && act.utterance.markers.addition,
    haveOwnTaskNouns:
      act.action.nounTerm !== null &&
      previous.action.nounTerm !== null &&
      act.action.nounTerm !== previous.action.nounTerm,
    addsDate: Boolean(date) && !previousDate,
  };
}

/** Returns the features of the hypothesis that `act` restates or accepts `todo`. */
export function getActLinkFeatures(context, todo, act) {
  const { action, turn, utterance } = act;
  const { message, markers } = turn;
  const previous = todo.acts.at(-1);
  const relation = getRelation(todo, message.sender);
  const proximity = getProximityFeatures(context, todo, message, action.terms);
  const isClose = isNear(todo, message);
  const isLatest = context.store.isLatest(todo);
  const verbSimilarity = measureVerbSimilarity(todo, action);
  return {
    proximity,
    continuation: proximity.isContinuation && getContinuationFeatures(previous, act),
    relation,
    isRequester: todo.message.sender === message.sender,
    isLatest,
    isOverdue: isOverdue(context, todo, message),
    hasOtherVerb: previous.turn !== turn && !VAGUE_CATEGORIES.includes(action.category) && verbSimilarity === 0,
    sharesConcept: todo.message !== message && sharesConcept(todo, turn),
    isShortfall:
      act.form === 'missingThing' &&
      todo.message !== message &&
      todo.message.sender === message.sender &&
      !todo.assignee,
    namesDueDay: todo.message !== message && namesDueDay(context, todo, turn),
    namesParticipant: namesParticipant(todo, turn),
    latestActScore: isLatest && clampScore(act.score),
    actScore: clampScore(act.score),
    followsNeed: isClose && previous.type === 'need',
    verbSimilarity,
    isSameVerb: action.lemma !== null && todo.acts.some((other) => other.action.lemma === action.lemma),
    coverage: proximity.overlap / Math.max(action.terms.length, 1),
    passageOverlap: previous.turn !== turn && Math.min(context.store.measureOverlap(todo, utterance.passageTerms), 1),
    isNearSameVerb: isClose && previous.type !== 'commitment' && todo.lemmas.includes(action.lemma),
    isNearAnaphora: isClose && action.isAnaphoric,
    isNearVagueVerb: isClose && VAGUE_CATEGORIES.includes(action.category),
    hasOtherTaskNoun: action.nounTerm !== null && proximity.overlap === 0 && !previous.action.isAnaphoric,
    areBothPayments: (action.category === 'pay' || utterance.markers.payment) && todo.isPayment,
    hasOtherAudience:
      act.type === 'volunteerCall' ? relation === 'everyone' : act.isForEveryone && todo.assignee !== null,
    hasOtherAddressee: act.addressee !== null && act.addressee !== todo.assignee && todo.assignee !== message.sender,
    isHandOver:
      (relation === 'own' || relation === 'asked' || todo.lastMessage === message) &&
      (markers.refusal || markers.excuse),
    hasAcceptance: markers.acceptance || markers.assent,
  };
}
