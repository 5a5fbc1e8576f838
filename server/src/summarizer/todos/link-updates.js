import { findDeadline } from '../acts/dates.js';
import { getDate } from '../dates/wall-clock.js';
import { findBest } from '../text/collections.js';
import { isContinuation, measureDistance } from './context.js';
import { findSentenceDueDate, updateDueDate } from './due-date.js';
import { resolveDueAt } from './event-date.js';
import { isPlausible } from './evidence.js';
import { measureVerbSimilarity, sumWeights } from './similarity.js';

const MAX_NEAR_DISTANCE = 6;
const MIN_SCORE = 2;
const PROGRESS_WEIGHTS = {
  overlap: 1.6,
  verbSimilarity: 2,
  hasMarker: 0.9,
  isDueToday: 0.7,
  isPrompted: 1.2,
  hasDate: 0.4,
  isTerse: 0.6,
};
const REMINDER_WEIGHTS = {
  overlap: 1.1,
  isRequester: 0.5,
  hasMarker: 0.7,
  hasDeadline: 0.7,
  isContinued: 1,
  verbSimilarity: 0.7,
};

const listPastVerbs = (sentence) =>
  sentence.tokens.flatMap((token) => token.verbs).filter((verb) => verb.tense === 'past');
const measureBestSimilarity = (todo, verbs) =>
  verbs.reduce((best, verb) => Math.max(best, measureVerbSimilarity(todo, verb)), 0);

/** Links what an assignee says about a task: that it is done, under way or postponed. */
function linkProgress(context, candidates, { sentence, terms, markers }, turn) {
  const { store } = context;
  const { message } = turn;
  const ownTodos = candidates.filter(
    (todo) => todo.assignee === message.sender && todo.status !== 'done' && todo.turn !== turn,
  );
  if (ownTodos.length === 0) return null;
  const pastVerbs = listPastVerbs(sentence);
  const dueDate = findSentenceDueDate(sentence);
  const scoreTodo = (todo) =>
    sumWeights(PROGRESS_WEIGHTS, {
      overlap: Math.min(store.measureOverlap(todo, terms), 2),
      verbSimilarity: measureBestSimilarity(todo, pastVerbs),
      hasMarker: markers.includes('completion') || markers.includes('incomplete'),
      isDueToday: getDate(resolveDueAt(context, todo).dueAt ?? '') === getDate(message.sentAt),
      isPrompted: todo.history.has('prompted') && measureDistance(todo, message) <= MAX_NEAR_DISTANCE,
      hasDate: dueDate !== undefined,
      isTerse: terms.length <= 1 && pastVerbs.length > 0,
    }) - (isPlausible(todo) ? 0 : 0.5);
  const todo = findBest(ownTodos, scoreTodo, MIN_SCORE);
  if (!todo) return null;

  const isSameTurn = todo.sources.at(-1).message === message && todo.status === 'accepted';
  store.cite(todo, sentence);
  const isPostponed =
    dueDate &&
    getDate(dueDate.value) > getDate(message.sentAt) &&
    measureBestSimilarity(todo, pastVerbs) === 0 &&
    !markers.includes('completion');
  const isPending = markers.includes('incomplete') || markers.includes('refusal') || sentence.isQuestion || isPostponed;
  if (isPending) {
    todo.history.add('updated');
    updateDueDate(
      todo,
      message.sentences
        .slice(sentence.index, sentence.index + 3)
        .map(findSentenceDueDate)
        .findLast(Boolean),
    );
  } else if (!isSameTurn && (markers.includes('completion') || pastVerbs.length > 0)) {
    todo.status = 'done';
  }
  return todo;
}

/** Links a reminder, an extension or a question about a task from someone other than its assignee. */
function linkReminder({ store }, candidates, { sentence, terms, markers, addressee }, turn) {
  const { message } = turn;
  const deadline = findDeadline(sentence);
  const hasMarker = markers.includes('reminder') || markers.includes('extension') || markers.includes('volunteerCall');
  if (!hasMarker && sentence.dates.length === 0 && !addressee && !sentence.isQuestion) return null;
  const verbs = sentence.tokens.flatMap((token) => token.verbs);
  const scoreTodo = (todo) =>
    sumWeights(REMINDER_WEIGHTS, {
      overlap: Math.min(store.measureOverlap(todo, terms), 1.5),
      isRequester: todo.turn.message.sender === message.sender,
      hasMarker: todo.assignee ? addressee?.sender === todo.assignee || sentence.isQuestion : hasMarker,
      hasDeadline: deadline !== undefined || (sentence.dates.length > 0 && !sentence.isQuestion && !todo.assignee),
      isContinued: todo.lastMessage === message || addressee?.sender === todo.assignee,
      verbSimilarity: measureBestSimilarity(todo, verbs) >= 0.7,
    });
  const todo = findBest(
    candidates.filter(
      (other) =>
        other.assignee !== message.sender && other.status !== 'done' && other.turn !== turn && isPlausible(other),
    ),
    scoreTodo,
    MIN_SCORE,
  );
  if (!todo) return null;
  if (todo.assignee) {
    todo.history.add('prompted');
    store.touch(todo, message);
    if (deadline) store.cite(todo, sentence);
    updateDueDate(todo, deadline);
    return todo;
  }
  todo.history.add('reminded');
  store.cite(todo, sentence);
  const movesDate = turn.markers.has('extension') || (!todo.dueDate && markers.includes('reminder'));
  updateDueDate(todo, movesDate ? findSentenceDueDate(sentence) : deadline);
  return todo;
}

/** Links a sentence that states no task of its own to the to-do that it is about, if any. */
export function linkUpdate(context, utterance, turn) {
  const candidates = context.store.findCandidates(turn.message, utterance.terms);
  return linkProgress(context, candidates, utterance, turn) ?? linkReminder(context, candidates, utterance, turn);
}

/** Links a sentence that adds a date or a call for a volunteer to the task that its sender has just mentioned. */
export function linkAddition({ store }, { sentence, terms, markers }, { message }) {
  const [todo] = store.findCandidates(message, []);
  if (!todo || !isContinuation(todo.lastMessage, message) || todo.status === 'done') return null;
  if (markers.includes('volunteerCall') && !todo.assignee && terms.length <= 1) {
    todo.history.add('called');
    todo.isForEveryone = false;
    store.cite(todo, sentence);
    return todo;
  }
  const dueDate =
    findDeadline(sentence) ??
    ((terms.length <= 2 || todo.assignee === message.sender) && !sentence.isQuestion
      ? findSentenceDueDate(sentence)
      : undefined);
  if (!dueDate || (todo.dueDate && isContinuation(todo.dueDate.message, message))) return null;
  updateDueDate(todo, dueDate);
  store.cite(todo, sentence);
  return todo;
}
