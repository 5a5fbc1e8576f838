import { findAmountIndex } from '../acts/amounts.js';
import { getTaskNounKind } from '../acts/task-nouns.js';
import { NON_DIGITS } from '../text/token-patterns.js';
import { getTokenAt } from '../text/tokens.js';
import { isContinuation } from './context.js';
import { areSeparateTasks, isSelfContained } from './separate-tasks.js';
import { isForEveryone, isInReplyRange, isLikely, isNear, isPlausible, sharesConcept } from './todo.js';

/** How many words can hold the subject of a message. More are read before a task is taken from its assignee. */
const SUBJECT_LENGTH = 2;
const OPENING_LENGTH = 6;

const getAmount = ({ action: { tokens } }) => getTokenAt(tokens, findAmountIndex(tokens))?.text.replace(NON_DIGITS, '');

function namesOtherAmount(todo, act) {
  const amount = act.action.category === 'pay' && getAmount(act);
  const knownAmounts = amount ? todo.acts.map(getAmount).filter(Boolean) : [];
  return knownAmounts.length > 0 && !knownAmounts.includes(amount);
}

/**
 * Tells whether a message opens with a thing of its own, for its pronoun to stand for: "The cake's here. I'll cut it".
 */
function opensWithOtherThing(todo, { sender, terms, tokens }) {
  const isSharedSubject = todo.terms.hasAny(terms) || todo.contextTerms.hasAny(terms);
  if (isSharedSubject || todo.isReleased || todo.assignee === sender) return false;
  return tokens.slice(0, todo.assignee ? OPENING_LENGTH : SUBJECT_LENGTH).some(getTaskNounKind);
}

/** Tells whether the object of `act` is something other than that of `todo`: "I'll order the cake" after cups. */
function namesOtherThing(todo, { type, action, turn, utterance }) {
  const { message } = turn;
  const isCommitment = type === 'commitment';
  const isHeldByOther =
    isCommitment &&
    todo.assignee !== null &&
    todo.assignee !== message.sender &&
    !todo.isReleased &&
    !(todo.status === 'requested' && todo.lemmas.includes(action.lemma));
  if (action.isAnaphoric) {
    const isOtherErrand =
      action.category !== 'handle' && !todo.lemmas.includes(action.lemma) && !todo.terms.hasAny(message.terms);
    return (isHeldByOther && isOtherErrand) || (isCommitment && opensWithOtherThing(todo, message));
  }
  if (todo.terms.hasAny(action.terms)) return false;
  if (todo.assignee === message.sender) return todo.status === 'accepted' && utterance.markers.addition;
  if (isHeldByOther) return true;
  const hasNewNoun = action.nounKind !== null && action.category !== 'pay' && !todo.contextTerms.has(action.nounTerm);
  return (
    hasNewNoun &&
    !(isCommitment && sharesConcept(todo, turn)) &&
    todo.acts.some((other) => other.action.nounKind || (!isCommitment && isSelfContained(other)))
  );
}

/** Tells whether `act` is a different errand for a task that stays with its assignee: "I'll buy you the fabric". */
function isHelpBeside(todo, { type, action, turn }) {
  const isTaken = todo.status === 'accepted' && !todo.isReleased && todo.assignee !== turn.message.sender;
  return (
    type === 'commitment' &&
    isTaken &&
    isNear(todo, turn.message) &&
    action.lemma !== null &&
    action.category !== 'handle' &&
    !todo.lemmas.includes(action.lemma) &&
    turn.markers.beneficiary
  );
}

/** A task for everyone and a task for one member stay apart, even when they are about the same thing. */
function hasOtherAudience(todo, act) {
  if (!isLikely(todo)) return false;
  if (todo.assignee)
    return act.subject === 'everyone' || (act.form === 'payment' && act.isClear) || isHelpBeside(todo, act);
  const isForAll = (other) =>
    other.isForEveryone && (other.subject === 'everyone' || other.action.category === 'pay' || !other.action.lemma);
  if (todo.isCalledFor || !(todo.reschedule || todo.acts.some(isForAll))) return false;
  if (act.type === 'commitment') return act.turn.message.sender !== todo.message.sender;
  return act.addressee !== null && act.action.category !== 'pay' && isLikely(act);
}

/** Tells whether `act` can show that a doubtful `todo` was meant: it continues it, or takes up a need or a request. */
function canConfirm(todo, { type, turn: { message } }) {
  const firstType = todo.acts[0].type;
  if (firstType === 'need' || firstType === 'volunteerCall' || isContinuation(todo.lastMessage, message)) return true;
  return (
    firstType === 'request' &&
    (type === 'commitment'
      ? todo.assignee === message.sender || isPlausible(todo)
      : todo.message.sender === message.sender)
  );
}

const namesSameObject = (store, todo, { nounTerm, terms, lemma }) =>
  todo.terms.has(nounTerm) || (todo.lemmas.includes(lemma) && todo.terms.hasAny(terms)) || store.isLatest(todo);

/** An act refers to a task by naming it, by following it closely, or by coming from someone involved in it. */
function canReferTo(store, todo, act) {
  const { message } = act.turn;
  if (!isLikely(todo) && !canConfirm(todo, act)) return false;
  const overlap = store.measureOverlap(todo, act.utterance.passageTerms);
  if (isInReplyRange(todo, message)) return overlap > 0 || isPlausible(todo) || act.type === 'commitment';
  const isInvolved =
    message.sender === todo.assignee || (message.sender === todo.message.sender && act.type !== 'commitment');
  // Long after a task, one shared word from a bystander is a coincidence, unless it is the object of the act.
  if (overlap > 1 || (overlap > 0 && (isInvolved || namesSameObject(store, todo, act.action)))) return true;
  return (
    isPlausible(todo) && Number(isInvolved) + Number(!isSelfContained(act)) + Number(sharesConcept(todo, act.turn)) > 1
  );
}

/** Tells whether `act` can be part of a `todo` that its own message has raised. */
function canElaborate(todo, act) {
  const isOutweighed = !isPlausible(todo) && isPlausible(act) && todo.acts[0].type !== 'need';
  return !isOutweighed && !todo.acts.some((other) => areSeparateTasks(other, act));
}

/** Tells whether `act` can be about `todo` at all. The model chooses among the to-dos for which it can. */
export function canLink(store, todo, act) {
  if (todo.status === 'done' && (act.type !== 'commitment' || isLikely(act))) return false;
  if (todo.message === act.turn.message) return canElaborate(todo, act);
  if (act.form === 'payment' && isLikely(act) && !todo.isPayment && !isContinuation(todo.lastMessage, act.turn.message))
    return false;
  if (act.utterance.markers.substitution && !act.action.nounKind) return isPlausible(todo) && !isForEveryone(todo);
  return (
    canReferTo(store, todo, act) &&
    !hasOtherAudience(todo, act) &&
    !namesOtherAmount(todo, act) &&
    !namesOtherThing(todo, act)
  );
}
