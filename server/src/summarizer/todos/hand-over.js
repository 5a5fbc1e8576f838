import { listPrecedingTurns } from './context.js';
import { findRelevantUtterance } from './relevance.js';
import { isLikely, isPlausible } from './todo.js';
import { releaseTodo } from './transitions.js';
import { measureVerbSimilarity } from './verb-similarity.js';

/** In tokens. A longer message is an announcement of its own. */
const MAX_OFFER_LENGTH = 20;
const MAX_EXCUSE_DISTANCE = 2;

const hasExcuseMarker = (markers) => markers.refusal || markers.excuse || markers.substitution || markers.volunteerCall;

/**
 * Releases and returns the to-do that a bare "I'll take her" takes from a member who has just made an excuse, or
 * returns null. An excuse seldom names its task, so it is often understood only from the offer after it.
 */
export function releaseExcusedTodo(context, act) {
  const { store } = context;
  const { type, action, turn } = act;
  if (type !== 'commitment' || action.terms.length > 0 || !isPlausible(act)) return null;
  if (turn.message.tokens.length > MAX_OFFER_LENGTH) return null;
  const isExcuse = ({ message, markers }) => message.sender !== turn.message.sender && hasExcuseMarker(markers);
  const excuse = listPrecedingTurns(context, turn.message).slice(0, MAX_EXCUSE_DISTANCE).find(isExcuse);
  if (!excuse) return null;
  const todo = [...store.listTodosCiting(excuse.message), ...store.listAssignedTodos(excuse.message)].find(
    (other) =>
      isLikely(other) &&
      other.message !== excuse.message &&
      other.status !== 'done' &&
      other.status !== 'cancelled' &&
      measureVerbSimilarity(other, action) > 0,
  );
  if (!todo) return null;
  if (todo.lastMessage.index < excuse.message.index)
    store.cite(todo, findRelevantUtterance(store, todo, excuse).sentence);
  releaseTodo(store, todo);
  return todo;
}
