import { findAmountIndex } from '../acts/action.js';
import { listDueDates } from '../acts/dates.js';
import { getTaskNounKind } from '../acts/task-nouns.js';
import { isSameLine } from '../text/spans.js';
import { DAY_MS } from '../text/time.js';
import { isPayment, isPlausible } from './todo.js';

const MAX_REPLY_MESSAGE_COUNT = 20;
const MAX_REPLY_DELAY_MS = 2 * DAY_MS;
const NON_DIGITS = /\D/g;

const areDifferent = (left, right) => Boolean(left && right) && left !== right;
const getAmount = ({ action: { tokens } }) => tokens[findAmountIndex(tokens)]?.text.replace(NON_DIGITS, '');
const getDeadline = ({ action }) => listDueDates(action.clause).find((date) => date.isDeadline)?.value;
const isSelfContained = (act) => !act.action.isAnaphoric && act.action.category !== 'statement' && isPlausible(act);

/** Returns who is to act, or null where the wording leaves it open. */
function getActor({ type, addressee, turn, isForEveryone }) {
  if (type === 'commitment') return turn.message.sender;
  if (type === 'volunteerCall') return 'a volunteer';
  return addressee ?? (isForEveryone ? 'everyone' : null);
}

/** Tells whether two acts of one message are clearly two tasks, rather than a task and its elaboration. */
function areSeparateTasks(first, second) {
  if (areDifferent(first.addressee, second.addressee) || areDifferent(getDeadline(first), getDeadline(second)))
    return true;
  const shareLine = isSameLine(first.action.clause, second.action.clause);
  const haveOtherActors = areDifferent(getActor(first), getActor(second));
  if (haveOtherActors && first.score > 0 && (second.subject === 'everyone' || first.type === 'commitment')) return true;
  if (!shareLine && second.form === 'call' && first.action.lemma && second.utterance.terms.length > 1) return true;
  if (
    first.action.category === 'other' &&
    first.utterance !== second.utterance &&
    !first.addressee &&
    first.type === 'request'
  )
    return true;
  if (!isSelfContained(second) || !(first.addressee || isSelfContained(first))) return false;
  if (haveOtherActors || (first.type === 'volunteerCall' && second.type === 'volunteerCall')) return true;
  if (first.action.category === 'pay') return false;
  return !shareLine || (second.utterance !== first.utterance && second.utterance.markers.includes('addition'));
}

function hasOtherAmount(todo, act) {
  const amounts = todo.acts.map(getAmount).filter(Boolean);
  return (
    act.action.category === 'pay' &&
    amounts.length > 0 &&
    amounts.every((amount) => areDifferent(amount, getAmount(act)))
  );
}

/** Tells whether the message opens with a thing of its own: "The tea towel's here. I'll wrap it". */
function opensWithOtherThing(store, todo, { terms, tokens }) {
  const isSharedSubject = store.measureOverlap(todo, terms) + store.measureContextOverlap(todo, terms) > 0;
  return !isSharedSubject && !todo.isReleased && tokens.slice(0, todo.assignee ? 6 : 2).some(getTaskNounKind);
}

/** Tells whether the object of `act` is something other than that of `todo`: "I'll order the cake" after cups. */
function namesOtherThing(store, todo, { type, action, turn, utterance }) {
  // A pronoun stands for a thing in its own message rather than for one in an earlier message.
  if (action.isAnaphoric)
    return (
      type === 'commitment' && todo.assignee !== turn.message.sender && opensWithOtherThing(store, todo, turn.message)
    );
  if (store.measureOverlap(todo, action.terms) > 0) return false;
  if (todo.assignee === turn.message.sender)
    return utterance.markers.includes('addition') && todo.status === 'accepted';
  if (type === 'commitment' && todo.assignee && !todo.isReleased) return true;
  const isKnownNoun = action.nounKind === null || action.category === 'pay' || todo.contextTerms.has(action.nounTerm);
  return (
    !isKnownNoun &&
    todo.acts.some((other) => other.action.nounKind || (type !== 'commitment' && isSelfContained(other)))
  );
}

/** Tells whether `message` comes soon enough after the last message about `todo` to refer to it without naming it. */
export function isInReplyRange(todo, message) {
  const { index, timeMs } = todo.lastMessage;
  return message.index - index <= MAX_REPLY_MESSAGE_COUNT && message.timeMs - timeMs <= MAX_REPLY_DELAY_MS;
}

/** Tells whether `act` can be about `todo` at all. The model chooses among the to-dos for which it can. */
export function canLink(store, todo, act) {
  const { message, markers } = act.turn;
  if (todo.status === 'done' && (act.type !== 'commitment' || act.score > 0)) return false;
  if (todo.message === message) {
    const isOutweighed = !isPlausible(todo) && isPlausible(act) && todo.acts[0].type !== 'need';
    return !isOutweighed && !todo.acts.some((other) => areSeparateTasks(other, act));
  }
  if (todo.assignee && todo.score > 0 && act.subject === 'everyone') return false;
  // A member's own promise does not take a task from everyone else.
  const isGroupTask =
    todo.score > 0 && (todo.acts[0].subject === 'everyone' || todo.acts[0].form === 'payment') && !todo.assignee;
  if (isGroupTask && act.type === 'commitment' && message.sender !== todo.message.sender && !act.action.isAnaphoric)
    return false;
  if (isGroupTask && act.addressee && act.action.category !== 'pay' && act.score > 0) return false;
  const isInvolved = message.sender === todo.assignee || message.sender === todo.message.sender;
  const isReachable =
    store.measureOverlap(todo, act.utterance.passageTerms) > 0 ||
    (isInReplyRange(todo, message) && (isPlausible(todo) || act.type === 'commitment')) ||
    (isPlausible(todo) && isInvolved && (!isSelfContained(act) || (isPayment(todo) && markers.has('payment'))));
  return isReachable && !hasOtherAmount(todo, act) && !namesOtherThing(store, todo, act);
}
