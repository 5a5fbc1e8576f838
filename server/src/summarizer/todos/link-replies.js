import { getDate } from '../dates/wall-clock.js';
import { findBest } from '../text/collections.js';
import { measureDistance } from './context.js';
import { findSentenceDueDate, updateDueDate } from './due-date.js';
import { resolveDueAt } from './event-date.js';
import { isPlausible } from './evidence.js';
import { acceptTodo } from './link-commitments.js';
import { sumWeights } from './similarity.js';

const MAX_REPLY_DISTANCE = 24;
const MAX_NEAR_DISTANCE = 5;
const MIN_SCORE = 1;
const WITHDRAWAL_WEIGHTS = { base: 0.6, overlap: 1, namesDueDay: 1, isNear: 0.5, asksForReplacement: 0.6 };
const CANCELLATION_WEIGHTS = { overlap: 0.8, isNear: 0.6, isInvolved: 0.4, namesAssignee: 0.5 };

const listTerms = (turn) => turn.utterances.flatMap((utterance) => utterance.terms);

/** Returns the to-dos that the sender of `message` was recently asked to do and has not answered. */
function listPendingRequests(store, message) {
  return store
    .findCandidates(message, [])
    .filter(
      (todo) =>
        todo.status === 'requested' &&
        todo.assignee === message.sender &&
        todo.lastMessage !== message &&
        measureDistance(todo, message) <= MAX_REPLY_DISTANCE,
    );
}

/** Reads the first message of a member after a request as the answer to it. */
export function linkAnswer(context, turn) {
  const { store } = context;
  const { message, markers, utterances } = turn;
  if (utterances.length === 0) return;
  const isAssent = markers.has('assent') || markers.has('acceptance');
  const isRefusal = markers.has('refusal') && !isAssent;
  const dueDate = utterances.map(({ sentence }) => findSentenceDueDate(sentence)).find(Boolean);
  for (const todo of listPendingRequests(store, message)) {
    const { sentence } = utterances[0];
    if (isRefusal) {
      store.assign(todo, null, 'open');
      store.cite(todo, sentence);
      todo.history.add('called').add('refused');
    } else if (isAssent || dueDate) {
      acceptTodo(context, todo, sentence);
      updateDueDate(todo, dueDate);
    } else if (!todo.history.has('answered') && measureDistance(todo, message) <= MAX_NEAR_DISTANCE) {
      // An unclear answer may be an excuse, so another member can still take the task.
      todo.history.add('answered');
      todo.withdrawal = sentence;
      store.cite(todo, sentence);
    }
  }
}

/** Marks the to-do from which its assignee withdraws, so that the next volunteer takes it over. */
export function linkWithdrawal(context, turn) {
  const { store } = context;
  const { message, markers, utterances } = turn;
  if (!markers.has('refusal')) return;
  const terms = listTerms(turn);
  const days = message.dates.map((date) => getDate(date.value));
  const ownTodos = store
    .findCandidates(message, [])
    .filter((todo) => todo.assignee === message.sender && todo.status !== 'done' && isPlausible(todo));
  const scoreTodo = (todo) =>
    sumWeights(WITHDRAWAL_WEIGHTS, {
      base: true,
      overlap: store.measureOverlap(todo, terms),
      namesDueDay: days.includes(getDate(resolveDueAt(context, todo).dueAt ?? '')),
      isNear: measureDistance(todo, message) <= MAX_NEAR_DISTANCE,
      asksForReplacement: markers.has('volunteerCall') || message.text.includes('?'),
    });
  const todo = findBest(ownTodos, scoreTodo, MIN_SCORE);
  if (!todo) return;
  todo.withdrawal = utterances.find((utterance) => utterance.markers.includes('refusal')).sentence;
  store.touch(todo, message);
}

/** Cancels the to-do that "never mind" or "no need" refers to. Returns it, or null. */
export function linkCancellation({ store }, turn) {
  const { message, markers, utterances } = turn;
  if (!markers.has('cancellation')) return null;
  const utterance = utterances.find((candidate) => candidate.markers.includes('cancellation'));
  if (utterance.sentence.isQuestion) return null;
  const terms = listTerms(turn);
  const scoreTodo = (todo) =>
    sumWeights(CANCELLATION_WEIGHTS, {
      overlap: store.measureOverlap(todo, todo.isForEveryone ? utterance.terms : terms),
      isNear: !todo.isForEveryone && measureDistance(todo, message) <= MAX_NEAR_DISTANCE,
      isInvolved: message.sender === todo.assignee || message.sender === todo.turn.message.sender,
      namesAssignee: utterances.some(({ addressee }) => addressee?.sender === todo.assignee),
    });
  const candidates = store
    .findCandidates(message, terms)
    .filter((todo) => todo.status !== 'done' && todo.turn !== turn && isPlausible(todo));
  const todo = findBest(candidates, scoreTodo, MIN_SCORE);
  if (todo) todo.status = 'cancelled';
  return todo;
}
