import { collectLinkTerms } from '../acts/action.js';
import { findAntecedent } from './antecedent.js';
import { listPrecedingSentences } from './context.js';
import { getActLinkFeatures } from './features/link-features.js';
import { acceptTodo, releaseTodo } from './transitions.js';

const CONTEXT_SENTENCE_COUNT = 2;
const MAX_CONTEXT_TERM_COUNT = 12;

/** Adds a to-do for `act`, known by the terms of its action, of its antecedent and of the sentences before it. */
function createTodo(context, act) {
  const { store } = context;
  const { sentence } = act.utterance;
  const todo = store.add(act);
  for (const span of [sentence, ...listPrecedingSentences(context, sentence).slice(0, CONTEXT_SENTENCE_COUNT)]) {
    const isRelated = span.message.sender === sentence.message.sender || act.type === 'commitment';
    if (isRelated) store.addTerms(todo, span.terms.slice(0, MAX_CONTEXT_TERM_COUNT), todo.contextTerms);
  }
  todo.antecedent = act.action.isAnaphoric ? findAntecedent(context, todo, act) : null;
  if (todo.antecedent) store.addTerms(todo, collectLinkTerms(todo.antecedent.tokens));
  return todo;
}

/** Links `act` to the to-do that it accepts or restates, or adds a to-do for it. */
export function linkAct(context, act) {
  const { store, model } = context;
  const { message } = act.turn;
  const isCommitment = act.type === 'commitment';
  const candidates = store.findCandidates(message, act.utterance.terms);
  const linked = model.choose(isCommitment ? 'commitment' : 'restatement', act, candidates, (todo) =>
    getActLinkFeatures(context, todo, act),
  );
  if (linked) store.addAct(linked, act);
  const todo = linked ?? createTodo(context, act);

  // A weak act does not overturn what a stronger one says about who is to do the task.
  const isGroupTask = todo.acts.some((other) => other.isForEveryone && other.score > act.score);
  if (isGroupTask || todo.status === 'done') return;
  if (isCommitment) {
    const isOwnRequest = todo.acts.some(
      (other) => other.turn === act.turn && other.type !== 'need' && other.score > act.score,
    );
    if (!isOwnRequest) acceptTodo(store, todo, act.utterance.sentence);
  } else if (act.addressee && act.addressee !== todo.assignee) {
    if (todo.status !== 'accepted' || todo.isReleased) store.assign(todo, act.addressee, 'requested');
  } else if (act.type === 'volunteerCall' && todo.assignee === message.sender) {
    releaseTodo(store, todo);
  } else if (act.isForEveryone && act.score === todo.score && todo.message === message) {
    store.assign(todo, null, 'open');
  }
}
