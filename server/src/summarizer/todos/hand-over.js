import { listPrecedingTurns } from './context.js';
import { isLikely } from './todo.js';
import { measureVerbSimilarity } from './verb-similarity.js';

const EXCUSE_MARKERS = ['refusal', 'excuse', 'substitution', 'volunteerCall'];

/**
 * Returns the unfinished to-dos whose assignee has just made an excuse, each with the turn that has it. An excuse
 * seldom names its task, so it is often understood only when `message` offers to take over.
 * @returns {Map<import('./todo.js').Todo, import('../acts/index.js').Turn>}
 */
export function findExcusedTodos(context, message) {
  const turnsByTodo = new Map();
  for (const turn of listPrecedingTurns(context, message)) {
    if (turn.message.sender === message.sender || !EXCUSE_MARKERS.some((marker) => turn.markers.has(marker))) continue;
    for (const todo of context.store.listAssignedTodos(turn.message)) {
      if (todo.lastMessage.index < turn.message.index) turnsByTodo.set(todo, turn);
    }
  }
  return turnsByTodo;
}

/** Tells whether `act`, after an excuse for `todo`, names no task of its own and has a verb that fits: "I'll take her". */
export function isEvidentHandOver(todo, { action }) {
  return isLikely(todo) && action.terms.length === 0 && measureVerbSimilarity(todo, action) > 0;
}
