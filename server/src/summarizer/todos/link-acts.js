import { collectLinkTerms } from '../acts/action.js';
import { findAntecedent } from './antecedent.js';
import { listPrecedingSentences } from './context.js';
import { getActLinkFeatures } from './features/act-link-features.js';
import { canLink } from './link-constraints.js';
import { isLikely, isPlausible } from './todo.js';
import { acceptTodo, releaseTodo } from './transitions.js';

/** Above these log-odds, a request that calls for no volunteer is not taken by a doubtful commitment. */
const FIRM_REQUEST_SCORE = 2;
const CONTEXT_SENTENCE_COUNT = 2;
const MAX_CONTEXT_TERM_COUNT = 12;

/** Adds a to-do for `act`, known by the terms of its action, of its antecedent and of the sentences before it. */
function addTodo(context, act, rivals) {
  const { store } = context;
  const { sentence } = act.utterance;
  const todo = store.add(act);
  const openRivals = rivals.filter(
    (rival) => isLikely(rival) && rival.status !== 'done' && rival.message !== todo.message,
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

/** Tells whether `act` is a side remark in a task for others: "Everyone pay me, I'll send the link". */
function isSideRemark(todo, act) {
  const isStrongerRequest = ({ type, score }) => (type === 'request' || type === 'volunteerCall') && score > act.score;
  const isBySameSender = (other) =>
    other.turn.message.sender === act.turn.message.sender && !todo.history.has('refused');
  return todo.acts.filter(isStrongerRequest).some((other) => other.subject === 'everyone' || isBySameSender(other));
}

function applyCommitment(store, todo, act) {
  const isHeld = todo.assignee
    ? todo.status === 'accepted' && !todo.isReleased
    : todo.score > FIRM_REQUEST_SCORE && !todo.history.has('called');
  const isTooWeak = todo.acts.length > 1 && !isLikely(act) && (isHeld || act.turn.markers.has('refusal'));
  if (!isTooWeak && !isSideRemark(todo, act)) acceptTodo(store, todo, act.utterance.sentence);
}

function applyRequest(store, todo, act) {
  const { message, utterances } = act.turn;
  // "We need to book the hall. Any takers?"
  const nextUtterance = utterances[act.utterance.sentence.index + 1];
  if (nextUtterance?.markers.includes('volunteerCall') && nextUtterance.acts.length === 0) todo.history.add('called');

  const isMainAct = act.score === todo.score && todo.message === message;
  const isByAssignee = todo.assignee === message.sender;
  if (act.addressee && act.addressee !== todo.assignee) {
    const isAvailable = todo.status === 'open' || todo.isReleased || isByAssignee;
    if (isMainAct || (isAvailable && isLikely(act))) store.assign(todo, act.addressee, 'requested');
  } else if (isByAssignee && act.type === 'volunteerCall' && todo.message !== message) {
    releaseTodo(store, todo);
  } else if (isByAssignee && isMainAct && act.type !== 'need') {
    // What looked like the sender's own plan only led up to this request.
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
