import { mapArray, removeDuplicates } from '../../text/collections.js';
import { sharesTerm } from '../../text/spans.js';
import { isLikely } from '../todo.js';

const MAX_SOURCE_COUNT = 8;
const LONG_MESSAGE_LENGTH = 20;
const SMALL_GROUP_SIZE = 9;
const ERRAND_CATEGORIES = ['book', 'buy', 'check', 'contact', 'maintain', 'prepare', 'transport'];
/** Above these log-odds a task is surely worded as one, and the only doubt is whether it is a repeat. */
const CERTAIN_SCORE = 2;
const MAX_COUNTED_MESSAGES = 4;

const hasNoTerms = ({ action }) => action.terms.length === 0;
const isStatement = ({ action }) => action.category === 'statement';

/** Adds the features that tell whether `todo`, in its final state, belongs in the digest. */
export function addTodoFeatures(sum, todo, { dueDate, banterLevel, isClear, isOutranked, isInFollowUp }) {
  const { weights } = sum;
  const { mainAct: act, acts, score } = todo;
  const { markers } = act.turn;
  const messageCount = removeDuplicates(mapArray(todo.sources, ({ message }) => message)).length;
  const hasStatedDate = dueDate !== null && !dueDate.occasion;
  const isSupply = act.action.nounKind !== null || act.action.category === 'bring';
  const isReport = markers.completion || act.utterance.pastVerbs.length > 0;
  sum.add(weights.score, score / 2);
  sum.add(weights.excessScore, Math.max(score - CERTAIN_SCORE, 0) / 2);
  if (act.isClear) sum.add(weights.scoreRaise, (act.score - act.modelScore) / 2);
  sum.addIf(weights.isClear, isClear);
  sum.addCategory(weights.form, act.form);
  sum.addCategory(weights.status, `${act.type}.${todo.status}`);
  sum.addCategory(weights.messageCount, String(Math.min(messageCount, MAX_COUNTED_MESSAGES)));
  sum.add(weights.banterLevel, banterLevel);
  if (messageCount === 1 && !dueDate?.isDeadline) sum.add(weights.unsupportedBanterLevel, banterLevel);
  sum.addIf(weights.hasSeveralActs, acts.length > 1);
  sum.addIf(weights.isVolunteeredFor, todo.isVolunteeredFor);
  sum.addIf(weights.isCalledFor, todo.isCalledFor);
  sum.addIf(weights.isDone, todo.status === 'done');
  sum.addIf(weights.hasStatedDate, hasStatedDate);
  sum.addIf(weights.isSupplyForEvent, isSupply && dueDate?.occasion);
  sum.addIf(weights.isDueLater, hasStatedDate && dueDate.dayNumber > todo.message.dayNumber);
  sum.addIf(weights.hasNoSubject, !todo.antecedent && acts.every(hasNoTerms));
  sum.addIf(weights.isStatement, acts.every(isStatement));
  sum.addIf(weights.isInReminder, markers.reminder || markers.extension);
  sum.addIf(weights.isInReport, act.type !== 'commitment' && isReport);
  sum.addIf(weights.isOutranked, isOutranked);
  sum.addIf(weights.isInFollowUp, isInFollowUp);
}

/** Returns the features that tell whether a `todo` without an assignee is for everyone or for one volunteer. */
export function getAudienceFeatures({ chat }, todo, dueDate) {
  const act = todo.mainAct;
  const { markers } = act.turn;
  return {
    form: act.form,
    verb: act.action.category,
    subject: act.subject,
    isLongMessage: act.turn.message.tokens.length > LONG_MESSAGE_LENGTH,
    isCalledFor: todo.isCalledFor,
    isSmallGroup: chat.members.count <= SMALL_GROUP_SIZE,
    isErrand: ERRAND_CATEGORIES.includes(act.action.category) && !todo.hasGroupAct,
    hasCallAct: todo.acts.some((other) => other.type === 'volunteerCall' && isLikely(other)),
    hasGroupAct: todo.hasGroupAct,
    mentionsEveryone: markers.everyone || markers.perPerson,
    hasDeadline: Boolean(dueDate?.isDeadline),
  };
}

/** Adds the features that tell whether `act` says what `todo` is about, and so makes a good title. */
export function addWordingFeatures(sum, todo, act) {
  const { weights } = sum;
  const { action, turn, form } = act;
  const hasLikelyVerb = (other) => other.action.lemma !== null && isLikely(other);
  const isEarlier = (other) => other.turn.message.index < turn.message.index && hasLikelyVerb(other);
  const isBeside = (other) => other.turn === turn && hasLikelyVerb(other);
  const repeatsTerm = (source, index) =>
    index < MAX_SOURCE_COUNT && source.message !== turn.message && sharesTerm(action.terms, source.terms);
  sum.add(weights.scoreDeficit, Math.min(todo.score - act.score, 2 * CERTAIN_SCORE) / 2);
  sum.addCategory(weights.verb, action.category);
  sum.addIf(weights.isReply, todo.acts.some(isEarlier));
  sum.addCategory(weights.type, act.type);
  sum.addIf(weights.isFirst, act === todo.acts[0]);
  sum.addIf(weights.isInFirstMessage, turn.message === todo.message);
  sum.addIf(weights.hasVerb, action.lemma !== null);
  sum.addIf(weights.isAfterthought, !action.lemma && todo.acts.some(isBeside));
  sum.addIf(weights.isClear, act.isClear);
  sum.addIf(weights.hasNoTerms, hasNoTerms(act));
  sum.addIf(weights.hasTaskNoun, action.nounKind !== null);
  sum.addIf(weights.isPayment, form === 'payment');
  sum.addIf(weights.isClaim, form === 'claim');
  sum.addIf(weights.isBareImperative, form === 'imperative' && act.addressee === null);
  sum.addIf(weights.recurs, todo.sources.some(repeatsTerm));
}
