import { findBest } from '../text/collections.js';
import { sumWeights } from '../text/weighted-sum.js';
import { isForEveryone, isNear, isPlausible } from './todo.js';
import { acceptTodo } from './transitions.js';
import { measureVerbSimilarity } from './verb-similarity.js';

/** Set by hand: a called-off task has no label to learn from. */
const CANCELLATION_WEIGHTS = {
  bias: -1,
  overlap: 0.8,
  isNear: 0.65,
  isInvolved: 0.4,
  namesAssignee: 0.5,
  isUnlikely: -0.6,
};

/** Returns the to-do to which the "never mind" or "no need" of `utterance` refers, or null. */
function findCalledOffTodo(store, turn, utterance) {
  const { message } = turn;
  const scoreTodo = (todo) => {
    const isGroupTask = isForEveryone(todo);
    return sumWeights(CANCELLATION_WEIGHTS, {
      overlap: store.measureOverlap(todo, isGroupTask ? utterance.terms : turn.terms),
      isNear: !isGroupTask && isNear(todo, message),
      isUnlikely: todo.score < 0,
      isInvolved: message.sender === todo.assignee || message.sender === todo.message.sender,
      namesAssignee: turn.addressees.includes(todo.assignee),
    });
  };
  const candidates = store
    .findCandidates(message, turn.terms)
    .filter((todo) => todo.status !== 'done' && isPlausible(todo));
  return findBest(candidates, scoreTodo, 0);
}

/** Tells whether `act` promises what `todo` asked of others: "never mind, I'll bring them myself". */
function isTakeOver(todo, { type, action, turn }) {
  if (type !== 'commitment' || todo.assignee === turn.message.sender) return false;
  return action.isAnaphoric ? measureVerbSimilarity(todo, action) > 0 : todo.terms.hasAny(action.terms);
}

/**
 * Cancels the to-do that `turn` calls off, unless its sender promises to do it instead. Returns the act with that
 * promise, which is then linked, or null.
 */
export function linkCancellation({ store }, turn) {
  const utterance = turn.utterances.find(({ markers, sentence }) => markers.cancellation && !sentence.isQuestion);
  const todo = utterance && findCalledOffTodo(store, turn, utterance);
  if (!todo) return null;
  const takeOver = turn.acts.find((act) => isTakeOver(todo, act));
  if (!takeOver) {
    todo.status = 'cancelled';
    return null;
  }
  store.addAct(todo, takeOver);
  acceptTodo(store, todo, takeOver.utterance.sentence);
  return takeOver;
}
