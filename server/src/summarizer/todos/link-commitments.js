import { findBest } from '../text/collections.js';
import { isContinuation, measureDistance } from './context.js';
import { createTodo } from './create-todo.js';
import { findSentenceDueDate, findStatedDueDate, updateDueDate } from './due-date.js';
import { isPlausible } from './evidence.js';
import { measureVerbSimilarity, sumWeights } from './similarity.js';

const MAX_DISTANCE = 30;
const MIN_ACCEPTANCE_SCORE = 2;
const ACCEPTANCE_WEIGHTS = {
  isAsked: 3,
  isCalledFor: 2.2,
  isOpen: 1,
  isOwnContinuation: 2,
  isOwn: 1,
  isTaken: -0.6,
  isForEveryone: -2,
  namesRequester: 1.5,
  overlap: 1.5,
  verbSimilarity: 1,
  isAnaphoric: 1.3,
  hasOtherObject: -0.7,
  isImplausible: -0.6,
  distance: -0.1,
};

function scoreAcceptance({ store }, todo, { action, utterance, turn }) {
  const { message } = turn;
  if (todo.status === 'done') return 0;
  const isOwn = todo.assignee === message.sender;
  const isRequester = todo.turn.message.sender === message.sender;
  const isAvailable = !todo.isForEveryone && (todo.status === 'open' || Boolean(todo.withdrawal));
  const overlap =
    todo.turn === turn
      ? (action?.terms.filter((term) => todo.terms.get(term) === 1).length ?? 0)
      : store.measureOverlap(todo, action && !action.isAnaphoric ? action.terms : utterance.terms);
  const isAnaphoric = !action || action.isAnaphoric;
  const distance = Math.min(measureDistance(todo, message), MAX_DISTANCE);
  const addressee = utterance.addressee?.sender;
  return sumWeights(ACCEPTANCE_WEIGHTS, {
    isAsked: isOwn && (todo.status === 'requested' || todo.lastMessage.sender !== message.sender),
    isCalledFor: isAvailable && !isRequester && (todo.history.has('called') || Boolean(todo.withdrawal)),
    isOpen: isAvailable && !(!isRequester && (todo.history.has('called') || Boolean(todo.withdrawal))),
    isOwnContinuation: isOwn && isContinuation(todo.lastMessage, message),
    isOwn,
    isTaken: !isOwn && !isAvailable,
    isForEveryone: todo.isForEveryone && todo.act.type !== 'need',
    namesRequester: isAvailable && (addressee === todo.turn.message.sender || addressee === todo.assignee),
    overlap: Math.min(overlap, 2),
    verbSimilarity: action ? measureVerbSimilarity(todo, action) : 0.4,
    isAnaphoric,
    hasOtherObject: !isAnaphoric && overlap === 0,
    isImplausible: !isPlausible(todo),
    distance: overlap >= 0.9 ? distance / 4 : distance,
  });
}

export function acceptTodo({ store }, todo, sentence) {
  const { sender } = sentence.message;
  if (todo.turn.message.sender !== sender) todo.history.add(todo.assignee === sender ? 'agreed' : 'volunteered');
  if (todo.withdrawal) todo.sources.push(todo.withdrawal);
  todo.withdrawal = null;
  store.assign(todo, sender, 'accepted');
  store.cite(todo, sentence);
}

function findAcceptedTodo(context, reply) {
  const candidates = context.store.findCandidates(reply.turn.message, reply.utterance.terms);
  return findBest(candidates, (todo) => scoreAcceptance(context, todo, reply), MIN_ACCEPTANCE_SCORE);
}

/** Links "I'll bring them" to the to-do that it accepts or postpones, or adds a to-do for it. */
export function linkCommitment(context, act, utterance, turn) {
  const { action } = act;
  const accepted = findAcceptedTodo(context, { action, utterance, turn });
  // A member who promises to do what everyone must do does not take the task from the others.
  if (accepted?.isForEveryone && accepted.act.type !== 'need') return accepted;
  const todo = accepted ?? createTodo(context, act, turn);
  if (accepted) {
    context.store.addAction(todo, action);
    todo.forms.add(act.form);
  }
  acceptTodo(context, todo, utterance.sentence);
  updateDueDate(todo, findStatedDueDate(action) ?? findSentenceDueDate(utterance.sentence));
  return todo;
}

/** Links a reply without a verb, such as "me" or "on it", to the to-do that it accepts. */
export function linkAcceptance(context, utterance, turn) {
  const todo = findAcceptedTodo(context, { action: null, utterance, turn });
  if (!todo || (todo.isForEveryone && todo.act.type !== 'need')) return null;
  acceptTodo(context, todo, utterance.sentence);
  updateDueDate(todo, findSentenceDueDate(utterance.sentence));
  return todo;
}

/** Gives a member who writes "me too" a copy of the to-do for which another member has just volunteered. */
export function linkJoining(context, { sentence }, { message }) {
  const joined = context.store
    .findCandidates(message, [])
    .find(
      (todo) =>
        todo.history.has('volunteered') && todo.assignee !== message.sender && measureDistance(todo, message) <= 3,
    );
  if (!joined) return null;
  const todo = createTodo(context, joined.act, joined.turn);
  todo.actions = [...joined.actions];
  todo.forms = new Set(joined.forms);
  acceptTodo(context, todo, sentence);
  return todo;
}
