import { findDeadline, listDueDates } from '../acts/dates.js';
import { getLast } from '../text/collections.js';
import { getCurrentDueDate } from './due-date.js';
import { isEvidentReschedule } from './evident-reschedule.js';
import { addRescheduleFeatures } from './features/follow-up-features.js';
import { getTimingFeatures } from './features/link-features.js';
import { isForEveryone, isLikely, isNear, namesTodo } from './todo.js';

/** A missed change leaves a wrong date and often a duplicate to-do, so it needs less than even odds. */
const MIN_RESCHEDULE_SCORE = -0.2;

/** Tells whether the date in `turn` belongs to another task, to the assignee's refusal or to the result of `todo`. */
function hasOtherPurpose(todo, { message, acts, markers, pastVerbs }) {
  const isForOthers = (act) =>
    act.addressee
      ? isLikely(act) && act.addressee !== todo.assignee
      : todo.assignee !== null && act.isForEveryone && (act.isClear || act.form === 'payment');
  if (acts.some(isForOthers)) return true;
  if (todo.assignee !== message.sender || markers.incomplete) return false;
  const isRefusal = markers.refusal && !acts.some((act) => act.type === 'commitment' && isLikely(act));
  return isRefusal || (!acts.some(isLikely) && pastVerbs.some((verb) => todo.lemmas.includes(verb.lemma)));
}

/** Tells whether the sender of `turn` may move `todo` to a later day. */
function mayPostpone(todo, turn) {
  if ((todo.assignee ?? todo.message.sender) === turn.message.sender) return true;
  return isForEveryone(todo) && namesTodo(todo, turn);
}

/** Tells whether the sender of `turn` waits for the result of `todo`, and so may set its deadline. */
function maySetDeadline(todo, { message, terms, acts }) {
  const isRequester = todo.message.sender === message.sender;
  if (!isNear(todo, message)) return isRequester && todo.terms.hasAny(terms);
  return isRequester || (todo.assignee !== null && acts.some((act) => act.type !== 'commitment'));
}

/** Tells whether the sender of `turn` may set the date of `todo`, and names a later day or another `deadline`. */
function canReschedule(context, todo, turn, deadline) {
  const isPostponable = mayPostpone(todo, turn);
  const takesDeadline = Boolean(deadline) && maySetDeadline(todo, turn);
  if (!(isPostponable || takesDeadline) || hasOtherPurpose(todo, turn)) return false;
  return (
    (isPostponable && getTimingFeatures(context, todo, turn).namesLaterDay) ||
    (takesDeadline && getCurrentDueDate(context, todo)?.day !== deadline.day)
  );
}

/** Tells whether `sentence` names `todo` and replaces its due day: "the cups are needed by Friday, not Thursday". */
function correctsDueDate(context, todo, sentence) {
  const isDueDay = ({ isRejected, day }) => isRejected && day === getCurrentDueDate(context, todo)?.day;
  return isLikely(todo) && todo.terms.hasAny(sentence.terms) && sentence.dates.some(isDueDay);
}

/** Returns the one of `candidates` for which `sentence` of `turn` gives a new date, or undefined. */
function findRescheduledTodo(context, turn, sentence, candidates) {
  const { store, model } = context;
  const corrected = sentence.dates.length > 1 && candidates.find((todo) => correctsDueDate(context, todo, sentence));
  if (corrected) return corrected;
  const deadline = !turn.acts.some((act) => act.isClear && act.action.nounKind) && findDeadline(sentence);
  const options = candidates.filter((todo) => canReschedule(context, todo, turn, deadline));
  if (options.length === 0) return undefined;
  const evidence = { sentence, maxOverlap: store.measureMaxOverlap(options, turn.terms) };
  const addFeatures = (sum, todo) => addRescheduleFeatures(sum, context, todo, turn, evidence);
  const isEvident = (todo) => isEvidentReschedule(context, todo, turn, sentence);
  return model.choose('reschedule', turn, options, addFeatures, MIN_RESCHEDULE_SCORE) ?? options.find(isEvident);
}

/**
 * Links a message that sets or moves the due date of one of `candidates`: "you have until Monday", "will be Friday
 * now". Returns the to-do, or null.
 */
export function linkReschedule(context, turn, candidates) {
  const givesNewDate = (sentence) =>
    listDueDates(sentence).length > 0 && !sentence.clauses.some(context.occasions.isAnnouncement);
  const sentences = turn.message.sentences.filter(givesNewDate);
  const sentence = sentences.findLast(findDeadline) ?? getLast(sentences);
  const todo = sentence && findRescheduledTodo(context, turn, sentence, candidates);
  if (!todo) return null;
  todo.reschedule = sentence;
  context.store.cite(todo, sentence);
  return todo;
}
