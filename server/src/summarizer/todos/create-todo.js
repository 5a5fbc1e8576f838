import { collectLinkTerms } from '../acts/action.js';
import { findAntecedent } from './antecedent.js';
import { findStatedDueDate, updateDueDate } from './due-date.js';

const CONTEXT_TERM_STRENGTH = 0.5;
const MAX_CONTEXT_TERM_COUNT = 12;

/** Adds a to-do for `act`, known by the terms of its action, of what its pronoun stands for, and of the words around it. */
export function createTodo({ chat, store }, act, turn) {
  const { action } = act;
  const { sentence } = action.clause;
  const todo = store.add(act, turn);
  const previousSentence = turn.message.sentences[sentence.index - 1];
  for (const span of [sentence, previousSentence]) {
    store.addTerms(todo, span?.terms.slice(0, MAX_CONTEXT_TERM_COUNT) ?? [], CONTEXT_TERM_STRENGTH);
  }
  todo.antecedent = action.isAnaphoric ? findAntecedent(chat, action) : null;
  if (todo.antecedent) {
    store.addTerms(todo, collectLinkTerms(todo.antecedent.tokens), 1);
    todo.sources.push(todo.antecedent.sentence);
  }
  updateDueDate(todo, findStatedDueDate(action));
  return todo;
}
