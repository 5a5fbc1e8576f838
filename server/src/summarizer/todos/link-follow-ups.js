import { listDueDates } from '../acts/dates.js';
import { findBest } from '../text/collections.js';
import { isContinuation } from './context.js';
import { getProgressFeatures, getReminderFeatures, getVolunteerFeatures } from './features/follow-up-features.js';
import { isInReplyRange } from './link-constraints.js';
import { isPlausible } from './todo-store.js';
import { acceptTodo, releaseTodo } from './transitions.js';

const MIN_FOLLOW_UP_SCORE = Number(process.env.C ?? -0.4);
/** "Me" or "on it" almost always accepts some task, so the best candidate needs little support. */
const MIN_ACCEPTANCE_SCORE = Number(process.env.D ?? -1.2);
const MAX_JOINING_DELAY = 3;
/** A false "done" hides a task, so completion needs better than even odds. */
const MIN_COMPLETION_SCORE = 0.7;
const MARKER_RELEVANCE = 0.5;
const REPLY_MARKERS = [
  'acceptance',
  'assent',
  'refusal',
  'completion',
  'result',
  'incomplete',
  'reminder',
  'extension',
  'volunteerCall',
];

/** Returns the utterance of `turn` that says most about `todo`. */
function findRelevantUtterance(store, todo, turn) {
  const getRelevance = ({ terms, markers, pastVerbs }) =>
    store.measureOverlap(todo, terms) +
    MARKER_RELEVANCE * (pastVerbs.length > 0 || markers.some((marker) => REPLY_MARKERS.includes(marker)));
  return findBest(turn.utterances, getRelevance, 0);
}

/** Applies what an assignee says about a task: yes, no, not yet, or done. */
function applyProgress({ store, model }, todo, turn, features) {
  const { markers } = turn;
  const utterance = findRelevantUtterance(store, todo, turn);
  const hasEvidence = markers.has('completion') || markers.has('result') || turn.pastVerbs.length > 0;
  const isDone =
    hasEvidence &&
    !utterance.markers.includes('incomplete') &&
    model.score('completion', { todo, turn }, features) >= MIN_COMPLETION_SCORE;
  const isAssent = markers.has('assent') || markers.has('acceptance');
  const hasNewDate =
    turn.message.sentences.some((sentence) => listDueDates(sentence).length > 0) && !features.namesDueDay;
  store.cite(todo, utterance.sentence);
  if (isDone) todo.status = 'done';
  else if (markers.has('refusal') && !isAssent && (todo.status === 'requested' || !hasNewDate))
    releaseTodo(store, todo);
  else if (!isAssent && (markers.has('excuse') || markers.has('refusal'))) todo.isReleased = true;
  else if (todo.status === 'requested' && (isAssent || hasNewDate)) acceptTodo(store, todo, utterance.sentence);
}

function linkReminders(context, turn, { todos, maxOverlap }) {
  const { store, model } = context;
  const { message } = turn;
  const isNamed = (todo) => store.measureOverlap(todo, turn.terms) > 0;
  const isByRequester = (todo) => todo.message.sender === message.sender || isContinuation(todo.lastMessage, message);
  let options = todos.filter(
    (todo) => todo.assignee !== message.sender && todo.score > -2 && (isNamed(todo) || isByRequester(todo)),
  );
  for (const todo of options.filter(isNamed)) todo.promptIndex = message.index;
  // One message may remind the group of several tasks.
  while (options.length > 0) {
    const todo = model.choose(
      'reminder',
      { turn },
      options,
      (option) => getReminderFeatures(context, option, turn, maxOverlap),
      MIN_FOLLOW_UP_SCORE,
    );
    if (!todo) return;
    store.cite(todo, findRelevantUtterance(store, todo, turn).sentence);
    if (turn.markers.has('volunteerCall')) todo.history.add('called');
    options = options.filter((option) => option !== todo && isNamed(option));
  }
}

function linkVolunteer(context, turn, { todos, maxOverlap }) {
  const { store, model } = context;
  const { message } = turn;
  const isExplicit = turn.markers.has('acceptance');
  const isAvailable = (todo) =>
    todo.assignee !== message.sender &&
    (!todo.assignee || todo.isReleased || isExplicit) &&
    (isInReplyRange(todo, message) || (isExplicit && store.measureOverlap(todo, turn.terms) > 0));
  if (store.listTodosCiting(message).some((todo) => todo.assignee === message.sender && isPlausible(todo))) return;
  const todo = model.choose(
    isExplicit ? 'acceptance' : 'volunteer',
    turn,
    todos.filter(isAvailable),
    (option) => getVolunteerFeatures(context, option, turn, maxOverlap),
    isExplicit ? MIN_ACCEPTANCE_SCORE : MIN_FOLLOW_UP_SCORE,
  );
  if (todo) acceptTodo(store, todo, findRelevantUtterance(store, todo, turn).sentence);
}

/** Gives a member who writes "me too" a copy of the to-do for which another member has just volunteered. */
function linkJoining({ store }, { message, utterances }, candidates) {
  const joined = candidates.find(
    (todo) =>
      todo.history.has('volunteered') &&
      todo.assignee !== message.sender &&
      message.index - todo.lastMessage.index <= MAX_JOINING_DELAY,
  );
  if (joined) acceptTodo(store, store.add(joined.acts[0]), utterances[0].sentence);
}

function listOpenCandidates(context, turn) {
  const { store } = context;
  const { message, terms } = turn;
  const todos = store
    .findCandidates(message, terms)
    .filter((todo) => todo.lastMessage !== message && todo.status !== 'done');
  const maxOverlap = todos.reduce((max, todo) => Math.max(max, store.measureOverlap(todo, terms)), 0);
  return { todos, maxOverlap };
}

/** Links what the sender of `turn` says about their own tasks: "sure", "can't", "not yet", "done". */
export function linkProgress(context, turn) {
  const { todos, maxOverlap } = listOpenCandidates(context, turn);
  for (const todo of todos.filter(({ assignee }) => assignee === turn.message.sender)) {
    const features = getProgressFeatures(context, todo, turn, maxOverlap);
    if (context.model.score('progress', { todo, turn }, features) >= MIN_FOLLOW_UP_SCORE)
      applyProgress(context, todo, turn, features);
  }
}

/** Links `turn` to the tasks of others that it is about without stating them: "me", "last day tomorrow!". */
export function linkReplies(context, turn) {
  const { todos, maxOverlap } = listOpenCandidates(context, turn);
  if (turn.markers.has('joining')) linkJoining(context, turn, todos);
  linkVolunteer(context, turn, { todos, maxOverlap });
  linkReminders(context, turn, { todos, maxOverlap });
}
