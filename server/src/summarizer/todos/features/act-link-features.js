import { listDueDates } from '../../acts/dates.js';
import { getLast } from '../../text/collections.js';
import { isSameLine } from '../../text/spans.js';
import { isContinuation } from '../context.js';
import { measureVerbSimilarity } from '../verb-similarity.js';
import { isNear, sharesConcept } from '../todo.js';
import {
  addProximityFeatures,
  clampScore,
  getRelation,
  isOverdue,
  namesDueDay,
  namesParticipant,
} from './link-features.js';

const VAGUE_CATEGORIES = ['handle', 'other', 'statement'];

const hasDueDate = ({ clause }) => listDueDates(clause).length > 0;
const hasActWithVerb = ({ acts }, lemma) => lemma !== null && acts.some(({ action }) => action.lemma === lemma);

/** Adds the features that tell an elaboration from a second task, when one sender states both in a row. */
function addContinuationFeatures(sum, previous, { action, utterance }) {
  const { weights } = sum;
  const { clause, nounTerm } = previous.action;
  sum.addIf(weights.isSameLine, isSameLine(clause, action.clause));
  sum.addIf(weights.startsNewItem, utterance !== previous.utterance && utterance.markers.addition);
  sum.addIf(weights.haveOwnTaskNouns, action.nounTerm !== null && nounTerm !== null && action.nounTerm !== nounTerm);
  sum.addIf(weights.addsDate, hasDueDate(action) && !hasDueDate(previous.action));
}

/** Adds the features that compare the words of `act` with those of `todo`. */
function addWordFeatures(sum, store, todo, { action, turn, utterance }) {
  const { weights } = sum;
  const { message } = turn;
  const { terms, lemma, category, nounTerm } = action;
  const previous = getLast(todo.acts);
  const overlap = store.measureOverlap(todo, terms);
  const verbSimilarity = measureVerbSimilarity(todo, action);
  const isVagueVerb = VAGUE_CATEGORIES.includes(category);
  addProximityFeatures(sum, store, todo, { message, terms, overlap });
  sum.add(weights.coverage, overlap / Math.max(terms.length, 1));
  sum.add(weights.verbSimilarity, verbSimilarity);
  sum.addIf(weights.isSameVerb, hasActWithVerb(todo, lemma));
  sum.addIf(weights.sharesConcept, todo.message !== message && sharesConcept(todo, turn));
  sum.addIf(weights.hasOtherTaskNoun, nounTerm !== null && overlap === 0 && !previous.action.isAnaphoric);
  sum.addIf(weights.areBothPayments, todo.isPayment && (category === 'pay' || utterance.markers.payment));
  if (previous.turn !== turn) {
    sum.addIf(weights.hasOtherVerb, !isVagueVerb && verbSimilarity === 0);
    sum.add(weights.passageOverlap, Math.min(store.measureOverlap(todo, utterance.passageTerms), 1));
  }
  if (isNear(todo, message)) {
    sum.addIf(weights.followsNeed, previous.type === 'need');
    sum.addIf(weights.isNearSameVerb, previous.type !== 'commitment' && todo.lemmas.includes(lemma));
    sum.addIf(weights.isNearAnaphora, action.isAnaphoric);
    sum.addIf(weights.isNearVagueVerb, isVagueVerb);
  }
}

/** Adds the features that compare the members whom `act` and `todo` involve. */
function addMemberFeatures(sum, todo, { type, form, addressee, isForEveryone, turn }) {
  const { weights } = sum;
  const { message, markers } = turn;
  const relation = getRelation(todo, message.sender);
  const isAssignee = relation === 'own' || relation === 'asked';
  const isRequester = todo.message.sender === message.sender;
  const hasOtherAudience = type === 'volunteerCall' ? relation === 'everyone' : isForEveryone && todo.assignee !== null;
  sum.addCategory(weights.relation, relation);
  sum.addIf(weights.isRequester, isRequester);
  sum.addIf(weights.isShortfall, form === 'missingThing' && todo.message !== message && isRequester && !todo.assignee);
  sum.addIf(weights.namesParticipant, namesParticipant(todo, turn));
  sum.addIf(weights.hasOtherAudience, hasOtherAudience);
  sum.addIf(weights.hasOtherAddressee, addressee !== null && addressee !== todo.assignee && !isAssignee);
  sum.addIf(weights.isHandOver, (isAssignee || todo.lastMessage === message) && (markers.refusal || markers.excuse));
}

/** Adds the features of the hypothesis that `act` restates or accepts `todo`. */
export function addActLinkFeatures(sum, context, todo, act) {
  const { weights } = sum;
  const { message, markers } = act.turn;
  const actScore = clampScore(act.score);
  addWordFeatures(sum, context.store, todo, act);
  addMemberFeatures(sum, todo, act);
  if (isContinuation(todo.lastMessage, message)) addContinuationFeatures(sum, getLast(todo.acts), act);
  sum.add(weights.actScore, actScore);
  sum.addIf(weights.isOverdue, isOverdue(context, todo, message));
  sum.addIf(weights.namesDueDay, todo.message !== message && namesDueDay(context, todo, act.turn));
  sum.addIf(weights.hasAcceptance, markers.acceptance || markers.assent);
  if (context.store.isLatest(todo)) {
    sum.addIf(weights.isLatest, true);
    sum.add(weights.latestActScore, actScore);
  }
}
