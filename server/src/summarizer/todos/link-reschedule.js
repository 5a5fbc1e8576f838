import { PRONOUNS } from '../acts/cues.js';
import { findDeadline, listDueDates } from '../acts/dates.js';
import { getTaskNounKind } from '../acts/task-nouns.js';
import { getDate } from '../dates/wall-clock.js';
import { hasPhrase } from '../text/phrases.js';
import { getCurrentDueDate } from './due-date.js';
import { getRescheduleFeatures } from './features/follow-up-features.js';
import { getTimingFeatures } from './features/link-features.js';
import { isForEveryone, isLikely, isNear, isPlausible, sharesConcept } from './todo.js';

/** A missed change leaves a wrong date and often a duplicate to-do, so it needs less than even odds. */
const MIN_RESCHEDULE_SCORE = -0.7;
const MAX_ANSWER_DISTANCE = 2;
const MAX_BARE_DEADLINE_TERM_COUNT = 2;

/** Tells whether a turn says little but a deadline: "the deadline is now Sunday", "צריכה את זה עד חמישי". */
function isBareDeadline({ message, terms, acts, markers }, sentence) {
  const statesTask = ({ type, action }) => type === 'commitment' || (action.lemma !== null && action.terms.length > 0);
  return (
    (findDeadline(sentence) !== undefined || (markers.has('extension') && markers.has('reminder'))) &&
    terms.length <= MAX_BARE_DEADLINE_TERM_COUNT &&
    !sentence.isQuestion &&
    !markers.has('excuse') &&
    !markers.has('refusal') &&
    !acts.some(statesTask) &&
    !message.tokens.some(getTaskNounKind)
  );
}

/** Tells whether the assignee of a task gives a new day for it: "not yet, Monday", "the clues will be tomorrow". */
function isDelay({ markers, acts, pastVerbs }, sentence, isNamed) {
  if (markers.has('incomplete') || acts.some((act) => act.form === 'delivery')) return true;
  if (markers.has('completion') || sentence.isQuestion || pastVerbs.length > 0) return false;
  return isNamed || (sentence.terms.length === 0 && sentence.index > 0);
}

/** Tells whether a turn gives a group more time: "only 8 so far, you have until Monday". */
function isExtension({ message, acts, markers }, sentence, isNamed) {
  const statesTask = (act) => isLikely(act) && act.form !== 'missingThing';
  const hasOtherSubject =
    !isNamed && (sentence.terms.length > MAX_BARE_DEADLINE_TERM_COUNT || message.tokens.some(getTaskNounKind));
  const setsDeadline = findDeadline(sentence) !== undefined || markers.has('reminder');
  return setsDeadline && !acts.some(statesTask) && !hasOtherSubject;
}

/** Tells whether a turn answers the assignee's offer with a deadline: "Great, Kim, get it to him by Friday". */
function isDeadlineForAssignee(todo, { message, acts, addressees }, sentence) {
  const { assignee, lastMessage } = todo;
  const followsOffer =
    isLikely(todo) && lastMessage.sender === assignee && message.index - lastMessage.index <= MAX_ANSWER_DISTANCE;
  const isAddressed =
    addressees.includes(assignee) || acts.some((act) => act.action.lemma && hasPhrase(act.action.tokens, PRONOUNS));
  const hasOtherSubject =
    sentence.tokens.some(getTaskNounKind) ||
    acts.some((act) => act.isForEveryone || act.type === 'commitment' || (act.action.lemma && !act.action.isAnaphoric));
  return followsOffer && isAddressed && findDeadline(sentence) !== undefined && !hasOtherSubject;
}

/** Tells whether a bare deadline follows `todo`, or it is delayed or extended around its due date. */
function isEvidentReschedule(context, todo, turn, sentence) {
  const { message, terms, acts } = turn;
  const isNamed = context.store.measureOverlap(todo, terms) > 0;
  const isDue = isLikely(todo) && getTimingFeatures(context, todo, turn).isDueAroundNow;
  if (todo.assignee === message.sender) return isDue && isDelay(turn, sentence, isNamed);
  const isRequester = todo.message.sender === message.sender;
  if (isDue && isRequester && isForEveryone(todo) && isExtension(turn, sentence, isNamed || sharesConcept(todo, turn)))
    return true;
  if (isDeadlineForAssignee(todo, turn, sentence)) return true;
  const isRecipient = isRequester || acts.some((act) => act.form === 'neededThing');
  return isRecipient && context.store.isLatest(todo) && isBareDeadline(turn, sentence);
}

/** Tells whether the sender of `turn` may set the date of `todo`, and names a fitting one in `sentence`. */
function canReschedule(context, todo, turn, sentence) {
  if (todo.status === 'done' || !isPlausible(todo)) return false;
  const { message, terms, acts, markers } = turn;
  if (acts.some((act) => isLikely(act) && act.addressee && act.addressee !== todo.assignee)) return false;
  const isRefusal =
    markers.has('refusal') &&
    !markers.has('incomplete') &&
    !acts.some((act) => act.type === 'commitment' && isLikely(act));
  const isCompletion =
    !markers.has('incomplete') && !acts.some(isLikely) && turn.pastVerbs.some((verb) => todo.lemmas.has(verb.lemma));
  if ((isRefusal || isCompletion) && todo.assignee === message.sender) return false;
  if (todo.assignee && acts.some((act) => act.isForEveryone && (act.isClear || act.form === 'payment'))) return false;
  const isNamed = context.store.measureOverlap(todo, terms) > 0;
  const isInCharge =
    (todo.assignee ?? todo.message.sender) === message.sender ||
    (isForEveryone(todo) && (isNamed || sharesConcept(todo, turn)));
  if (isInCharge && getTimingFeatures(context, todo, turn).namesLaterDay) return true;

  const deadline = !acts.some((act) => act.isClear && act.action.nounKind) && findDeadline(sentence);
  const isRequester = todo.message.sender === message.sender;
  const isRecipient = todo.assignee !== null && isNear(todo, message) && acts.some((act) => act.type !== 'commitment');
  if (!deadline || !(isRecipient || (isRequester && (isNamed || isNear(todo, message))))) return false;
  return getCurrentDueDate(context, todo)?.day !== getDate(deadline.value);
}

/**
 * Links a message that sets or moves the due date of a task: "you have until Monday", "will be Friday now". Returns the
 * to-do, or null.
 */
export function linkReschedule(context, turn) {
  const { store, model, occasions } = context;
  const { message, terms, concepts } = turn;
  if (turn.dueDates.length === 0) return null;
  const givesNewDate = (sentence) =>
    listDueDates(sentence).length > 0 && !sentence.clauses.some(occasions.isAnnouncement);
  const sentences = message.sentences.filter(givesNewDate);
  const sentence = sentences.findLast(findDeadline) ?? sentences.at(-1);
  if (!sentence) return null;

  const options = store
    .findCandidates(message, [...terms, ...concepts])
    .filter((todo) => canReschedule(context, todo, turn, sentence));
  const rivals = { sentence, maxOverlap: store.measureMaxOverlap(options, terms) };
  const getFeatures = (todo) => getRescheduleFeatures(context, todo, turn, rivals);
  const isEvident = (todo) => isEvidentReschedule(context, todo, turn, sentence);
  const todo = model.choose('reschedule', turn, options, getFeatures, MIN_RESCHEDULE_SCORE) ?? options.find(isEvident);
  if (!todo) return null;
  todo.reschedule = sentence;
  store.cite(todo, sentence);
  return todo;
}
