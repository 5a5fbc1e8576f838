import { getProgressFeatures } from './features/follow-up-features.js';
import { isInReplyRange } from './link-constraints.js';
import { findRelevantUtterance } from './relevance.js';
import { acceptTodo, releaseTodo } from './transitions.js';

/** A false "done" hides a task, so completion needs better than even odds. */
const MIN_COMPLETION_SCORE = 0.7;
const REPORT_MARKERS = ['completion', 'result', 'incomplete', 'refusal', 'excuse'];

function isReportedDone({ model }, todo, turn, utterance, features) {
  const hasEvidence = features.hasCompletion || features.hasResult || features.hasPastVerb;
  if (!hasEvidence || utterance.markers.includes('incomplete') || utterance.sentence.hasQuestionMark) return false;
  return model.score('completion', { todo, turn }, features) >= MIN_COMPLETION_SCORE;
}

function applyProgress(context, todo, turn, features) {
  const { store } = context;
  const utterance = findRelevantUtterance(store, todo, turn);
  const isAssent = turn.markers.has('assent') || turn.markers.has('acceptance');
  const isAsked = todo.status === 'requested';
  const hasNewDate = features.hasDate && !features.namesDueDay;
  store.cite(todo, utterance.sentence);
  if (isReportedDone(context, todo, turn, utterance, features)) todo.status = 'done';
  // "Can't today, Monday" from a member who took the task is a delay, not a refusal.
  else if (features.hasRefusal && !isAssent && (isAsked || !hasNewDate)) releaseTodo(store, todo);
  else if ((features.hasRefusal || features.hasExcuse) && !isAssent) todo.isReleased = true;
  else if (isAsked && (isAssent || hasNewDate)) acceptTodo(store, todo, utterance.sentence);
}

/** Links what the sender of `turn` says about their own tasks: "sure", "can't", "not yet", "done". */
export function linkProgress(context, turn) {
  const { store, model } = context;
  const { message, markers, terms } = turn;
  const isReport =
    turn.pastVerbs.length > 0 || turn.dueDates.length > 0 || REPORT_MARKERS.some((marker) => markers.has(marker));
  const todos = store.listAssignedTodos(message);
  const maxOverlap = store.measureMaxOverlap(todos, terms);
  for (const todo of todos) {
    if (!isReport && maxOverlap === 0 && !(todo.status === 'requested' && isInReplyRange(todo, message))) continue;
    const features = getProgressFeatures(context, todo, turn, maxOverlap);
    if (model.score('progress', { todo, turn }, features) > 0) applyProgress(context, todo, turn, features);
  }
}
