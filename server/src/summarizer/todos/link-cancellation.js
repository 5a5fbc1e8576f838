import { findBest } from '../text/collections.js';
import { sumWeights } from '../text/model.js';
import { isForEveryone, isNear, isPlausible } from './todo.js';

/** Set by hand: a called-off task has no label to learn from. */
const CANCELLATION_WEIGHTS = {
  bias: -1,
  overlap: 0.8,
  isNear: 0.65,
  isInvolved: 0.4,
  namesAssignee: 0.5,
  isUnlikely: -0.6,
};

/** Cancels the to-do to which "never mind" or "no need" in `turn` refers. */
export function linkCancellation({ store }, turn) {
  const { message } = turn;
  const utterance = turn.utterances.find(({ markers, sentence }) => markers.cancellation && !sentence.isQuestion);
  if (!utterance) return;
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
  const todo = findBest(candidates, scoreTodo, 0);
  if (todo) todo.status = 'cancelled';
}
