import { getProgressFeatures } from './features/follow-up-features.js';
import { isStale } from './features/link-features.js';
import { findRelevantUtterance } from './relevance.js';
import { acceptTodo, releaseTodo } from './transitions.js';
import { isInReplyRange, isLikely, isOfOther, isVacant, sharesConcept } from './todo.js';
import { measureVerbSimilarity } from './verb-similarity.js';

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

/** "Done ✅" or "booked!" from a member with one task. */
const isBareCompletion = ({ isOnlyTask, isBareReport }) => isOnlyTask && isBareReport;

const isAboutTask = ({ proximity, timing, sharesConcept: hasConcept }) =>
  proximity.overlap > 0 || hasConcept || timing.isDueAroundNow || timing.namesDueDay;

function isEvidentWithdrawal({ isWithdrawal, hasRefusal, turn: features }) {
  return isWithdrawal && hasRefusal && isAboutTask(features) && !features.hasBetterMatch;
}

/** Tells whether `turn` backs out of something, at a time or in words that point to `todo`. */
function mayBeWithdrawal(todo, { message }, { isWithdrawal, turn: features }) {
  const { proximity, hasBetterMatch, isAboutOtherTodo } = features;
  if (!isWithdrawal || hasBetterMatch || isAboutOtherTodo) return false;
  return (
    isAboutTask(features) ||
    proximity.contextOverlap > 0 ||
    (isInReplyRange(todo, message) && !proximity.isContinuation)
  );
}

/** Tells whether the features leave no doubt that a turn is about the task. */
function isEvidentProgress(features) {
  const { isFirstAnswer, hasAssent, hasRefusal, isOnlyTask, isPrompted, isIncomplete, hasPromise } = features;
  return (
    (isFirstAnswer && (hasAssent || hasRefusal)) ||
    (isOnlyTask && isPrompted && isIncomplete && hasPromise) ||
    isBareCompletion(features) ||
    isEvidentWithdrawal(features)
  );
}

function isReportedDone({ model }, todo, turn, utterance, features) {
  const hasEvidence = features.hasCompletion || features.hasResult || features.hasPastVerb || features.isStateReport;
  const isStillPromised = utterance.acts.some(
    (act) => act.form === 'promise' && todo.lemmas.includes(act.action.lemma),
  );
  const hasDoubt = (features.isWithdrawal || isStillPromised) && !features.hasSamePastVerb && !features.hasCompletion;
  if (!hasEvidence || hasDoubt || utterance.markers.incomplete || utterance.sentence.hasQuestionMark) return false;
  return isBareCompletion(features) || model.score('completion', { todo, turn }, features) >= MIN_COMPLETION_SCORE;
}

const isReport = ({ pastVerbs, dueDates, markers }) =>
  pastVerbs.length > 0 || dueDates.length > 0 || hasReportMarker(markers);

/** Tells whether anything but its time connects `turn` to `todo`. "We danced until two" after the party is chatter. */
function hasLinkEvidence(todo, turn) {
  const { markers, acts, terms, pastVerbs, dueDates } = turn;
  return (
    dueDates.length > 0 ||
    todo.status === 'requested' ||
    acts.some(isLikely) ||
    hasReportMarker(markers) ||
    todo.terms.hasAny(terms) ||
    sharesConcept(todo, turn) ||
    pastVerbs.some((verb) => measureVerbSimilarity(todo, verb) > 0)
  );
}

function applyProgress(context, todo, turn, features) {
  const { store } = context;
  const utterance = findRelevantUtterance(store, todo, turn);
  const isAsked = todo.status === 'requested';
  const isAssent = isAsked && (turn.markers.assent || turn.markers.acceptance);
  // "Can't today, I'll do it on Monday" is a delay, not a refusal.
  const isDelay = features.hasDate && (features.hasPromise || features.isIncomplete);
  const isNews = isReport(turn) || isAsked || turn.acts.some(isLikely);
  if (isNews) store.cite(todo, utterance.sentence);
  if (isReportedDone(context, todo, turn, utterance, features)) todo.status = 'done';
  else if (isAssent || isDelay) acceptTodo(store, todo, utterance.sentence);
  else if (features.hasRefusal && (isAsked || features.isWithdrawal)) releaseTodo(store, todo);
  else if (features.hasRefusal || features.hasExcuse || features.isWithdrawal) todo.isReleased = true;
  else if (isAsked && features.hasDate) acceptTodo(store, todo, utterance.sentence);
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
  const { store, model } = context;
  const maxOverlap = store.measureMaxOverlap(todos, turn.terms);
  for (const todo of todos.filter((other) => canBeAbout(context, other, turn, maxOverlap))) {
    const isOnlyTask = todos.every((other) => isLikely(other) === (other === todo));
    const features = getProgressFeatures(context, todo, turn, { maxOverlap, isOnlyTask });
    const minScore = mayBeWithdrawal(todo, turn, features) ? MIN_WITHDRAWAL_SCORE : MIN_PROGRESS_SCORE;
    if (model.score('progress', { todo, turn }, features) > minScore || (isLikely(todo) && isEvidentProgress(features)))
      applyProgress(context, todo, turn, features);
  }
}

function findReportedTodo(store, message, { pastVerbs, terms }) {
  const isReported = (todo) =>
    (todo.isCalledFor || todo.isReleased) &&
    isOfOther(todo, message) &&
    isVacant(todo) &&
    isLikely(todo) &&
    pastVerbs.some((verb) => verb.lemma === todo.mainAct.action.lemma) &&
    store.measureOverlap(todo, terms) >= 1;
  return store.listNamedTodos(message, terms).find(isReported);
}

/** Links "I fixed the gate" to a task that nobody was known to have taken. Returns whether it did. */
export function linkUnannouncedCompletion({ store }, { message, utterances }) {
  for (const utterance of utterances) {
    const { pastVerbs, markers, sentence } = utterance;
    if (pastVerbs.length === 0 || sentence.isQuestion || markers.incomplete) continue;
    const todo = findReportedTodo(store, message, utterance);
    if (!todo) continue;
    if (todo.status === 'requested') store.cite(todo, sentence);
    else acceptTodo(store, todo, sentence);
    todo.status = 'done';
    return true;
  }
  return false;
}
