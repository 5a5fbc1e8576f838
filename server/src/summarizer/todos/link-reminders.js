import { isDeadline } from '../acts/dates.js';
import { isContinuation } from './context.js';
import { addReminderFeatures } from './features/follow-up-features.js';
import { findRelevantUtterance } from './relevance.js';
import { isInReplyRange, isOfOther, isVacant, sharesConcept } from './todo.js';

const hasReminderMarker = (markers) =>
  markers.reminder || markers.extension || markers.volunteerCall || markers.payment;

export const mayRemind = ({ markers, dueDates }) => dueDates.length > 0 || hasReminderMarker(markers);

const isByRequester = (todo, message) =>
  todo.message.sender === message.sender || isContinuation(todo.lastMessage, message);

/** Long after a task that needs no volunteer, one shared word from a bystander is a coincidence. */
function isNamedIn(store, todo, turn) {
  const { message, terms } = turn;
  const overlap = store.measureOverlap(todo, terms);
  if (overlap === 0) return false;
  return (
    overlap > 1 ||
    isVacant(todo) ||
    isInReplyRange(todo, message) ||
    isByRequester(todo, message) ||
    sharesConcept(todo, turn)
  );
}

/** Tells whether the requester of `todo` refers to it without its name: "two drivers missing", "last day tomorrow!". */
function isImpliedByRequester(todo, turn) {
  const { message, markers, terms, dueDates } = turn;
  if (!isByRequester(todo, message)) return false;
  if (sharesConcept(todo, turn)) return true;
  const hasCue = hasReminderMarker(markers) || dueDates.some(isDeadline);
  if (dueDates.length === 0 || !(hasCue || isInReplyRange(todo, message))) return false;
  return todo.contextTerms.hasAny(terms) || (hasCue && !todo.assignee);
}

/** Returns the `candidates` of others that `turn` names or implies, unless it is about something else. */
function listRemindedTodos({ store, occasions }, turn, candidates) {
  const { message } = turn;
  const hasOtherSubject = ({ acts, sentence }) =>
    acts.some((act) => act.isClear && act.action.category !== 'statement') ||
    sentence.clauses.some(occasions.isAnnouncement);
  const otherUtterances = turn.utterances.filter(hasOtherSubject);
  if (otherUtterances.length === turn.utterances.length) return [];
  const isReminded = (todo) =>
    isOfOther(todo, message) &&
    (isNamedIn(store, todo, turn) || isImpliedByRequester(todo, turn)) &&
    (otherUtterances.length === 0 || !otherUtterances.includes(findRelevantUtterance(store, todo, turn)));
  return candidates.filter(isReminded);
}

/** Links reminders, extensions and afterthoughts. One message may have them for several `candidates`. */
export function linkReminders(context, turn, candidates) {
  const { store, model } = context;
  let options = listRemindedTodos(context, turn, candidates);
  if (options.length === 0) return;
  const { message, markers, terms } = turn;
  const maxOverlap = store.measureMaxOverlap(options, terms);
  const addFeatures = (sum, todo) => addReminderFeatures(sum, context, todo, turn, maxOverlap);
  const isRenewedCall = (todo) =>
    markers.volunteerCall &&
    !todo.assignee &&
    todo.isCalledFor &&
    isByRequester(todo, message) &&
    store.measureOverlap(todo, terms) >= 1 &&
    !store.isCited(message);
  while (options.length > 0) {
    const todo = model.choose('reminder', { turn }, options, addFeatures) ?? options.find(isRenewedCall);
    if (!todo) return;
    store.cite(todo, findRelevantUtterance(store, todo, turn).sentence);
    if (markers.volunteerCall) todo.isCalledFor = true;
    options = options.filter((option) => option !== todo && option.terms.hasAny(terms));
  }
}
