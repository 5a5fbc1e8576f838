import { isAmountAt } from '../acts/action.js';
import { DAY_MS } from '../text/time.js';
import { isPayment, isPlausible } from './todo.js';

const MAX_REPLY_MESSAGE_COUNT = 20;
const MAX_REPLY_DELAY_MS = 2 * DAY_MS;

const getLineIndex = ({ action }) => action.clause.tokens[0].lineIndex;
const getAmount = ({ action: { tokens } }) =>
  tokens.find((_, index) => isAmountAt(tokens, index))?.text.replace(/\D/g, '');
const isSelfContained = (act) => !act.action.isAnaphoric && act.action.category !== 'statement' && isPlausible(act);

function getActor({ type, addressee, turn, isForEveryone }) {
  if (type === 'commitment') return turn.message.sender;
  return addressee ?? (type === 'volunteerCall' ? 'volunteer' : isForEveryone && 'everyone');
}

/** Tells whether two acts of one message are clearly two tasks, rather than a task and its elaboration. */
function areSeparateTasks(first, second) {
  if (first.addressee && second.addressee && first.addressee !== second.addressee) return true;
  const [firstActor, secondActor] = [first, second].map(getActor);
  const isSameLine = getLineIndex(first) === getLineIndex(second);
  if (
    !isSameLine &&
    (first.type === 'volunteerCall') !== (second.type === 'volunteerCall') &&
    first.action.lemma &&
    second.action.category !== 'handle' &&
    second.utterance.terms.length > 1
  )
    return true;
  if (!isSelfContained(second) || !(first.addressee || isSelfContained(first))) return false;
  if (firstActor && secondActor && firstActor !== secondActor) return true;
  if (first.type === 'volunteerCall' && second.type === 'volunteerCall') return true;
  return !isSameLine && first.action.category !== 'pay';
}

/** Tells whether `message` comes soon enough after the last message about `todo` to refer to it without naming it. */
export function isInReplyRange(todo, message) {
  const { index, timeMs } = todo.lastMessage;
  return message.index - index <= MAX_REPLY_MESSAGE_COUNT && message.timeMs - timeMs <= MAX_REPLY_DELAY_MS;
}

/** Tells whether `act`, which shares no term with `todo`, is about something else: "I'll order the cake" after cups. */
function namesOtherThing(store, todo, act) {
  const { action, turn } = act;
  if (action.isAnaphoric || store.measureContextOverlap(todo, action.terms) > 0) return false;
  const isTaken = todo.status !== 'open' && todo.assignee !== turn.message.sender && !todo.isReleased;
  if (isTaken && act.type === 'commitment') return true;
  return (
    action.nounKind !== null &&
    action.category !== 'pay' &&
    todo.acts.some((other) => other.action.nounKind) &&
    todo.assignee !== turn.message.sender
  );
}

/** Tells whether `act` can be about `todo` at all. The model chooses among the to-dos for which it can. */
export function canLink(store, todo, act) {
  const { message, markers } = act.turn;
  if (todo.status === 'done' && act.type !== 'commitment') return false;
  const amounts = todo.acts.map(getAmount).filter(Boolean);
  if (
    act.action.category === 'pay' &&
    getAmount(act) &&
    amounts.length > 0 &&
    !amounts.includes(getAmount(act)) &&
    (todo.message !== message || (act.action.clause.dates.length > 0 && todo.acts[0].action.clause.dates.length > 0))
  )
    return false;
  if (todo.message === message) {
    return (
      (isPlausible(todo) || !isPlausible(act) || todo.acts[0].type === 'need') &&
      !todo.acts.some((other) => areSeparateTasks(other, act))
    );
  }
  if (store.measureOverlap(todo, act.utterance.passageTerms) > 0) return true;
  if (namesOtherThing(store, todo, act)) return false;
  if (isInReplyRange(todo, message)) return isPlausible(todo) || act.type === 'commitment';
  const isInvolved = message.sender === todo.assignee || message.sender === todo.message.sender;
  return isPlausible(todo) && isInvolved && (!isSelfContained(act) || (isPayment(todo) && markers.has('payment')));
}
