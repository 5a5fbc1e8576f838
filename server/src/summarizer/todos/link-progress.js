import { isContinuation } from './context.js';
import { addProgressFeatures, getReportFeatures, isStateReport } from './features/follow-up-features.js';
import { getTimingFeatures, isStale } from './features/link-features.js';
import { findRelevantUtterance } from './relevance.js';
import { acceptTodo, releaseTodo } from './transitions.js';
import { isInReplyRange, isLikely, isOfOther, isVacant, namesTodo } from './todo.js';
import { measureMaxVerbSimilarity } from './verb-similarity.js';

/** A false "done" hides a task, so completion needs better than even odds. */
const MIN_COMPLETION_SCORE = 0.7;
const MIN_PROGRESS_SCORE = 0.1;
/** A missed withdrawal leaves the wrong assignee and a duplicate to-do, so it needs less than even odds. */
const MIN_WITHDRAWAL_SCORE = -1;

const hasReportMarker = (markers) =>
  markers.completion ||
  markers.result ||
  markers.incomplete ||
  markers.refusal ||
  markers.excuse ||
  markers.volunteerCall ||
  markers.substitution;

/**
 * The hypothesis that a turn answers or reports on a to-do of its sender.
 * @typedef {object} Report
 * @property {import('./todo.js').Todo} todo
 * @property {import('../acts/turn.js').Turn} turn
 * @property {number} maxOverlap The highest overlap of the terms of `turn` with any to-do of its sender.
 * @property {object} features The result of `getReportFeatures`.
 */

/** "Done ✅" or "booked!" from a member with one task. */
const isBareCompletion = ({ isOnlyTask, isBareReport }) => isOnlyTask && isBareReport;

const scoreReport = (context, decision, report) =>
  context.model.scoreOption(decision, report, report, (sum) => addProgressFeatures(sum, context, report));

/** Tells whether a turn backs out of something, and names no other task of its sender better than `todo`. */
const mayWithdrawFrom = (store, { todo, turn, maxOverlap, features }) =>
  features.isWithdrawal && store.measureOverlap(todo, turn.terms) >= maxOverlap;

function isAboutTask(context, { todo, turn }) {
  const { isDueAroundNow, namesDueDay } = getTimingFeatures(context, todo, turn);
  return namesTodo(todo, turn) || isDueAroundNow || namesDueDay;
}

/** Tells whether a turn backs out of something, at a time or in words that point to `todo`. */
function isProbableWithdrawal(context, report) {
  const { todo, turn } = report;
  const { message } = turn;
  if (!mayWithdrawFrom(context.store, report) || context.store.isCited(message)) return false;
  return (
    isAboutTask(context, report) ||
    todo.contextTerms.hasAny(turn.terms) ||
    (isInReplyRange(todo, message) && !isContinuation(todo.lastMessage, message))
  );
}

/** Tells whether there is no doubt that a turn is about the task. */
function isEvidentProgress(context, report) {
  const { refusal, incomplete } = report.turn.markers;
  const { isFirstAnswer, hasAssent, isOnlyTask, isPrompted, hasPromise } = report.features;
  return (
    (isFirstAnswer && (hasAssent || refusal)) ||
    (isOnlyTask && isPrompted && incomplete && hasPromise) ||
    isBareCompletion(report.features) ||
    (refusal && mayWithdrawFrom(context.store, report) && isAboutTask(context, report))
  );
}

function isReportedDone(context, report, utterance) {
  const { todo, turn, features } = report;
  const { completion, result } = turn.markers;
  const hasEvidence = completion || result || turn.pastVerbs.length > 0 || features.isStateReport;
  const isStillPromised = utterance.acts.some(
    (act) => act.form === 'promise' && todo.lemmas.includes(act.action.lemma),
  );
  const hasDoubt = (features.isWithdrawal || isStillPromised) && !features.hasSamePastVerb && !completion;
  if (!hasEvidence || hasDoubt || utterance.markers.incomplete || utterance.sentence.hasQuestionMark) return false;
  return isBareCompletion(features) || scoreReport(context, 'completion', report) >= MIN_COMPLETION_SCORE;
}

const isReport = ({ pastVerbs, dueDates, markers }) =>
  pastVerbs.length > 0 || dueDates.length > 0 || hasReportMarker(markers);

/** Tells whether anything but its time connects `turn` to `todo`. "We danced until two" after the party is chatter. */
function hasLinkEvidence(todo, turn) {
  const { markers, acts, pastVerbs, dueDates } = turn;
  return (
    dueDates.length > 0 ||
    todo.status === 'requested' ||
    acts.some(isLikely) ||
    hasReportMarker(markers) ||
    measureMaxVerbSimilarity(todo, pastVerbs) > 0 ||
    namesTodo(todo, turn)
  );
}

function applyProgress(context, report) {
  const { store } = context;
  const { todo, turn, features } = report;
  const { refusal, excuse, incomplete } = turn.markers;
  const utterance = findRelevantUtterance(store, todo, turn);
  const isAsked = todo.status === 'requested';
  const hasDate = turn.dueDates.length > 0;
  // "Can't today, I'll do it on Monday" is a delay, not a refusal.
  const isDelay = hasDate && (features.hasPromise || incomplete);
  // The features compare `turn` with the last source of `todo`, so they are read before `turn` is cited.
  const isDone = isReportedDone(context, report, utterance);
  if (isReport(turn) || isAsked || turn.acts.some(isLikely)) store.cite(todo, utterance.sentence);
  if (isDone) todo.status = 'done';
  else if (features.hasAssent || isDelay) acceptTodo(store, todo, utterance.sentence);
  else if (refusal && (isAsked || features.isWithdrawal)) releaseTodo(store, todo);
  else if (refusal || excuse || features.isWithdrawal) todo.isReleased = true;
  else if (isAsked && hasDate) acceptTodo(store, todo, utterance.sentence);
}

function canBeAbout(context, todo, turn, maxOverlap) {
  const { message, pastVerbs, dueDates, markers } = turn;
  if (todo.lastMessage === message || !hasLinkEvidence(todo, turn)) return false;
  if (pastVerbs.length > 0 || dueDates.length > 0 || markers.completion) return true;
  const mayBeAnswer = todo.status === 'requested' && isInReplyRange(todo, message);
  return (isReport(turn) || maxOverlap > 0 || mayBeAnswer) && !isStale(context, todo, turn);
}

/** Links what the sender of `turn` says about their own `todos`: "sure", "can't", "not yet", "done". */
export function linkProgress(context, turn, todos) {
  const mayChange = (todo) => todo.status === 'requested' || isStateReport(todo, turn);
  if (!isReport(turn) && turn.acts.length === 0 && !todos.some(mayChange)) return;
  const maxOverlap = context.store.measureMaxOverlap(todos, turn.terms);
  for (const todo of todos) {
    if (!canBeAbout(context, todo, turn, maxOverlap)) continue;
    const isOnlyTask = todos.every((other) => isLikely(other) === (other === todo));
    const report = { todo, turn, maxOverlap, features: getReportFeatures(context, todo, turn, isOnlyTask) };
    const minScore = isProbableWithdrawal(context, report) ? MIN_WITHDRAWAL_SCORE : MIN_PROGRESS_SCORE;
    if (scoreReport(context, 'progress', report) > minScore || (isLikely(todo) && isEvidentProgress(context, report)))
      applyProgress(context, report);
  }
}

/** Tells whether `utterance` names `todo`, and has its verb in the past tense. */
function reportsTodo(store, todo, utterance) {
  const { pastVerbs, markers, sentence } = utterance;
  return (
    pastVerbs.some((verb) => verb.lemma === todo.mainAct.action.lemma) &&
    !sentence.isQuestion &&
    !markers.incomplete &&
    store.measureOverlap(todo, utterance.terms) >= 1
  );
}

/** Links "I fixed the gate" to a task that nobody was known to have taken. Returns whether it did. */
export function linkUnannouncedCompletion({ store }, { message, utterances }) {
  for (const todo of store.listNamedTodos(message, message.terms)) {
    const isUntaken = (todo.isCalledFor || todo.isReleased) && isVacant(todo) && isOfOther(todo, message);
    const report = isUntaken && isLikely(todo) && utterances.find((utterance) => reportsTodo(store, todo, utterance));
    if (!report) continue;
    if (todo.status === 'requested') store.cite(todo, report.sentence);
    else acceptTodo(store, todo, report.sentence);
    todo.status = 'done';
    return true;
  }
  return false;
}
