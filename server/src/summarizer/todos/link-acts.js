import { findAmountIndex } from '../acts/amounts.js';
import { collectLinkTerms } from '../acts/link-terms.js';
import { DAY_MS } from '../text/time.js';
import { findAntecedent } from './antecedents/index.js';
import { listPrecedingSentences } from './context.js';
import { addActLinkFeatures } from './features/act-link-features.js';
import { isOverdue, isStale } from './features/link-features.js';
import { releaseExcusedTodo } from './hand-over.js';
import { canLink } from './link-constraints.js';
import { isLikely, isNear, isPlausible, isVacant } from './todo.js';
import { acceptTodo, releaseTodo } from './transitions.js';

/** Above these log-odds, a request that calls for no volunteer is not taken by a doubtful commitment. */
const FIRM_REQUEST_SCORE = 2;
/** A wrong link loses a task, and a missed one only repeats it. */
const MIN_LINK_SCORE = 0.4;
/** "I'll do it" or a closing date makes a poor to-do of its own, so it needs less than even odds to join another. */
const MIN_ANSWER_LINK_SCORE = -1;
/** "In my place", or "I'll bring them" right after a need, is nearly always about an earlier task. */
const MIN_CERTAIN_LINK_SCORE = -3;
const CONTEXT_SENTENCE_COUNT = 2;
const MAX_CONTEXT_TERM_COUNT = 12;

/** Adds a to-do for `act`, known by the terms of its action, of its antecedent and of the sentences before it. */
function addTodo(context, act) {
  const { store } = context;
  const { sentence } = act.utterance;
  const todo = store.add(act);
  for (const span of [sentence, ...listPrecedingSentences(context, sentence, CONTEXT_SENTENCE_COUNT)]) {
    const isRelated = span.message.sender === sentence.message.sender || act.type === 'commitment';
    if (isRelated) store.addContextTerms(todo, span.terms, MAX_CONTEXT_TERM_COUNT);
  }
  todo.antecedent = act.action.isAnaphoric && isPlausible(act) ? findAntecedent(context, todo, act) : null;
  if (todo.antecedent) store.addTerms(todo, collectLinkTerms(todo.antecedent.tokens));
  return todo;
}

/** Tells whether `act` is a side remark in a task for others: "Everyone pay me, I'll send the link". */
function isSideRemark(todo, act) {
  const isStrongerRequest = ({ type, score }) => (type === 'request' || type === 'volunteerCall') && score > act.score;
  const isBySameSender = (other) => other.turn.message.sender === act.turn.message.sender && !todo.isRefused;
  return todo.acts.filter(isStrongerRequest).some((other) => other.subject === 'everyone' || isBySameSender(other));
}

function applyCommitment(store, todo, act) {
  const isHeld = todo.assignee
    ? todo.status === 'accepted' && !todo.isReleased
    : todo.score > FIRM_REQUEST_SCORE && !todo.isCalledFor;
  const isTooWeak =
    todo.acts.length > 1 && !isLikely(act) && !act.turn.markers.acceptance && (isHeld || act.turn.markers.refusal);
  if (!isTooWeak && !isSideRemark(todo, act)) acceptTodo(store, todo, act.utterance.sentence);
}

function applyRequest({ store, chat }, todo, act) {
  const { message, utterances } = act.turn;
  // "We need to book the hall. Any takers?"
  const nextUtterance = utterances[act.utterance.sentence.index + 1];
  if (nextUtterance?.markers.volunteerCall && nextUtterance.acts.length === 0) todo.isCalledFor = true;

  const isMainAct = act.score === todo.score && todo.message === message;
  const isByAssignee = todo.assignee === message.sender;
  if (act.addressee && act.addressee !== todo.assignee) {
    const isAvailable = todo.status === 'open' || todo.isReleased || isByAssignee;
    if (!isMainAct && !(isAvailable && isLikely(act))) return;
    store.assign(todo, act.addressee, 'requested');
    // The name may belong to a member who is saved under another, and who is about to answer.
    todo.isReleased = !chat.members.has(act.addressee);
  } else if (isByAssignee && act.type === 'volunteerCall' && todo.message !== message) {
    releaseTodo(store, todo);
  } else if (isByAssignee && isMainAct && act.type !== 'need') {
    // What looked like the sender's own plan only led up to this request.
    store.assign(todo, null, 'open');
  }
}

function getMinLinkScore(act, candidates) {
  if (act.utterance.markers.substitution) return MIN_CERTAIN_LINK_SCORE;
  const {
    type,
    action,
    turn: { message },
  } = act;
  const isJustAsked = (todo) =>
    todo.assignee === message.sender && todo.message.sender !== message.sender && isNear(todo, message);
  const isJustNeeded = (todo) =>
    isVacant(todo) && todo.message.index === message.index - 1 && todo.message.sender !== message.sender;
  if (type === 'commitment' && action.terms.length === 0 && candidates.some(isJustNeeded))
    return MIN_CERTAIN_LINK_SCORE;
  const isAnswer = (action.isAnaphoric && action.category === 'handle') || candidates.some(isJustAsked);
  return (type === 'commitment' && isAnswer) || act.form === 'closingDate' ? MIN_ANSWER_LINK_SCORE : MIN_LINK_SCORE;
}

/** Tells whether `act` promises, for a new day, what another member took on for a day that has long passed. */
function isNewOccurrence(context, todo, { type, turn }) {
  const isHeldByOther = todo.status === 'accepted' && !todo.isReleased && todo.assignee !== turn.message.sender;
  return (
    type === 'commitment' &&
    isHeldByOther &&
    turn.dueDates.length > 0 &&
    turn.message.timeMs - todo.lastMessage.timeMs > DAY_MS &&
    isOverdue(context, todo, turn.message)
  );
}

function listCandidates(context, act) {
  const { store } = context;
  const { turn, utterance, action } = act;
  const isLinkable = (todo) =>
    canLink(store, todo, act) && !isStale(context, todo, turn) && !isNewOccurrence(context, todo, act);
  // In "I'll file the claim, it'll be in by Sunday", the pronoun stands for the task of its own message.
  const continuesTask = (other) => other.turn === turn && other.type === act.type && isLikely(other);
  const ownTodos = action.isAnaphoric
    ? store.listTodosCiting(turn.message).filter((todo) => todo.acts.some(continuesTask))
    : [];
  if (ownTodos.length > 0) return ownTodos.filter(isLinkable);
  return store.findCandidates(turn.message, utterance.passageTerms, turn.concepts).filter(isLinkable);
}

/** Tells whether `act` says how to pay the amount that its message has just named: "It's £12 each. Pay by Friday". */
function isPaymentOfAmount(todo, { turn, type, action }) {
  if (todo.message !== turn.message || todo.acts.at(-1).form !== 'payment') return false;
  return type !== 'commitment' && action.category === 'pay' && findAmountIndex(action.tokens) === -1;
}

/** Links `act` to the to-do that it accepts or restates, or adds a to-do for it. */
export function linkAct(context, act) {
  const { store, model } = context;
  const isCommitment = act.type === 'commitment';
  const candidates = listCandidates(context, act);
  const addFeatures = (sum, todo) => addActLinkFeatures(sum, context, todo, act);
  const decision = isCommitment ? 'commitment' : 'restatement';
  const linked =
    model.choose(decision, act, candidates, addFeatures, getMinLinkScore(act, candidates)) ??
    candidates.find((todo) => isPaymentOfAmount(todo, act)) ??
    releaseExcusedTodo(context, act);
  if (linked) store.addAct(linked, act);
  const todo = linked ?? addTodo(context, act);

  if (todo.status === 'done') return;
  if (isCommitment) applyCommitment(store, todo, act);
  else applyRequest(context, todo, act);
}
