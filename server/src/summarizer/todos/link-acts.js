import { collectLinkTerms } from '../acts/action.js';
import { findAntecedent } from './antecedent.js';
import { listPrecedingSentences } from './context.js';
import { getActLinkFeatures } from './features/act-link-features.js';
import { canLink } from './link-constraints.js';
import { isPlausible } from './todo.js';
import { acceptTodo, releaseTodo } from './transitions.js';

const CONTEXT_SENTENCE_COUNT = 2;
const MAX_CONTEXT_TERM_COUNT = 12;

/** Adds a to-do for `act`, known by the terms of its action, of its antecedent and of the sentences before it. */
function addTodo(context, act, rivals) {
  const { store } = context;
  const { sentence } = act.utterance;
  const todo = store.add(act);
  const openRivals = rivals.filter(
    (rival) => rival.score > 0 && rival.status !== 'done' && rival.message !== todo.message,
  );
  todo.resemblance = store.measureMaxOverlap(openRivals, act.action.terms) / Math.max(act.action.terms.length, 1);
  for (const span of [sentence, ...listPrecedingSentences(context, sentence).slice(0, CONTEXT_SENTENCE_COUNT)]) {
    const isRelated = span.message.sender === sentence.message.sender || act.type === 'commitment';
    if (isRelated) store.addTerms(todo, span.terms.slice(0, MAX_CONTEXT_TERM_COUNT), todo.contextTerms);
  }
  todo.antecedent = act.action.isAnaphoric && isPlausible(act) ? findAntecedent(context, todo, act) : null;
  if (todo.antecedent) store.addTerms(todo, collectLinkTerms(todo.antecedent.tokens));
  return todo;
}

function applyCommitment(store, todo, act) {
  const { message, markers } = act.turn;
  const isOutweighed = (other) => other.type !== 'need' && other.type !== 'commitment' && other.score > act.score;
  // "Everyone pay me, I'll leave it open until Friday" stays a task for everyone.
  if (
    todo.acts.some(
      (other) => other.turn.message.sender === message.sender && isOutweighed(other) && !todo.history.has('refused'),
    )
  )
    return;
  if (todo.acts.some((other) => other.subject === 'everyone' && isOutweighed(other))) return;
  const needsClearCommitment =
    markers.has('refusal') ||
    (!todo.assignee && !todo.history.has('called') && todo.score > 2) ||
    (todo.status === 'accepted' && !todo.isReleased);
  if (!needsClearCommitment || act.score > 0 || todo.acts.length === 1) acceptTodo(store, todo, act.utterance.sentence);
}

function applyRequest(store, todo, act) {
  const { message, utterances } = act.turn;
  const nextUtterance = utterances[act.utterance.sentence.index + 1];
  if (nextUtterance?.markers.includes('volunteerCall') && nextUtterance.acts.length === 0) todo.history.add('called');
  const isMainAct = act.score === todo.score && todo.message === message;
  if (act.addressee && act.addressee !== todo.assignee) {
    const isAvailable = todo.status === 'open' || todo.isReleased || todo.assignee === message.sender;
    if (isMainAct || (isAvailable && act.score > 0)) store.assign(todo, act.addressee, 'requested');
  } else if (act.type === 'volunteerCall' && todo.assignee === message.sender && todo.message !== message) {
    releaseTodo(store, todo);
  } else if (isMainAct && act.type !== 'need' && !act.addressee && todo.assignee === message.sender) {
    store.assign(todo, null, 'open');
  }
}

/** Links `act` to the to-do that it accepts or restates, or adds a to-do for it. */
export function linkAct(context, act) {
  const { store, model } = context;
  const { message } = act.turn;
  const isCommitment = act.type === 'commitment';
  const candidates = store
    .findCandidates(message, act.utterance.passageTerms)
    .filter((todo) => canLink(store, todo, act));
  const getFeatures = (todo) => getActLinkFeatures(context, todo, act);
  const linked = model.choose(isCommitment ? 'commitment' : 'restatement', act, candidates, getFeatures);
  if (linked) store.addAct(linked, act);
  const todo = linked ?? addTodo(context, act, candidates);

  if (todo.status === 'done') return;
  if (isCommitment) applyCommitment(store, todo, act);
  else applyRequest(store, todo, act);
}
