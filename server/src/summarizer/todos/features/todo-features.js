import { mapArray, removeDuplicates } from '../../text/collections.js';
import { isLikely, isListed } from '../todo.js';

const MAX_SOURCE_COUNT = 8;
const LONG_MESSAGE_LENGTH = 20;
const SMALL_GROUP_SIZE = 9;
const ERRAND_CATEGORIES = ['book', 'buy', 'check', 'contact', 'maintain', 'prepare', 'transport'];
/** Above these log-odds a task is surely worded as one, and the only doubt is whether it is a repeat. */
const CERTAIN_SCORE = 2;
const MAX_COUNTED_MESSAGES = 4;

/** Returns the features that tell whether `todo`, in its final state, belongs in the digest. */
export function getTodoFeatures({ store }, todo, { dueDate, banterLevel }) {
  const act = todo.mainAct;
  const { markers } = act.turn;
  const messageCount = removeDuplicates(mapArray(todo.sources, ({ message }) => message)).length;
  return {
    score: todo.score / 2,
    excessScore: Math.max(todo.score - CERTAIN_SCORE, 0) / 2,
    scoreRaise: act.isClear && (act.score - act.modelScore) / 2,
    isClear: todo.acts.some((other) => other.isClear),
    form: act.form,
    status: `${act.type}.${todo.status}`,
    messageCount: String(Math.min(messageCount, MAX_COUNTED_MESSAGES)),
    banterLevel,
    unsupportedBanterLevel: messageCount === 1 && !dueDate?.isDeadline && banterLevel,
    hasSeveralActs: todo.acts.length > 1,
    isVolunteeredFor: todo.isVolunteeredFor,
    isCalledFor: todo.isCalledFor,
    isDone: todo.status === 'done',
    hasStatedDate: dueDate !== null && !dueDate.occasion,
    isSupplyForEvent: Boolean(dueDate?.occasion) && (act.action.nounKind !== null || act.action.category === 'bring'),
    isDueLater: dueDate !== null && !dueDate.occasion && dueDate.day > todo.message.day,
    hasNoSubject: !todo.antecedent && todo.acts.every(({ action }) => action.terms.length === 0),
    isStatement: todo.acts.every(({ action }) => action.category === 'statement'),
    isInReminder: markers.reminder || markers.extension,
    isInReport: act.type !== 'commitment' && (markers.completion || act.utterance.pastVerbs.length > 0),
    isOutranked: !isListed(todo) && store.listTodosCiting(act.turn.message).some((other) => other.score > todo.score),
    isInFollowUp: store.listTodosCiting(act.turn.message).some((other) => other.message.index < todo.message.index),
  };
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

/** Returns the features that tell whether `act` says what `todo` is about, and so makes a good title. */
export function getWordingFeatures(todo, act) {
  const { action, turn } = act;
  const otherSources = todo.sources.slice(0, MAX_SOURCE_COUNT).filter((source) => source.message !== turn.message);
  return {
    scoreDeficit: Math.min(todo.score - act.score, 2 * CERTAIN_SCORE) / 2,
    verb: action.category,
    isReply: todo.acts.some(
      (other) => other.turn.message.index < turn.message.index && other.action.lemma !== null && isLikely(other),
    ),
    type: act.type,
    isFirst: act === todo.acts[0],
    isInFirstMessage: turn.message === todo.message,
    hasVerb: action.lemma !== null,
    isAfterthought:
      !action.lemma && todo.acts.some((other) => other.turn === turn && other.action.lemma && isLikely(other)),
    isClear: act.isClear,
    hasNoTerms: action.terms.length === 0,
    hasTaskNoun: action.nounKind !== null,
    isPayment: act.form === 'payment',
    isClaim: act.form === 'claim',
    hasDate: action.clause.dates.length > 0,
    isBareImperative: act.form === 'imperative' && act.addressee === null,
    recurs: otherSources.some((source) => action.terms.some((term) => source.terms.includes(term))),
  };
}
