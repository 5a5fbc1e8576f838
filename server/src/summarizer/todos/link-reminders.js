import { isContinuation } from './context.js';
import { addReminderFeatures } from './features/follow-up-features.js';
import { findRelevantUtterance } from './relevance.js';
import { isInReplyRange, isNear, isOfOther, isPlausible, sharesConcept } from './todo.js';

const hasReminderMarker = (markers) =>
  markers.reminder || markers.extension || markers.volunteerCall || markers.payment;

export const mayRemind = ({ markers, dueDates }) => dueDates.length > 0 || hasReminderMarker(markers);

const isByRequester = (todo, message) =>
  todo.message.sender === message.sender || isContinuation(todo.lastMessage, message);

/** Returns the tasks of others that `turn` names, or that its sender raised, unless it is about something else. */
function listRemindedTodos({ store, occasions }, turn) {
  const { message, terms, concepts, dueDates } = turn;
  const hasMarker = hasReminderMarker(turn.markers);
  const hasDeadline = dueDates.some((date) => date.isDeadline);
  const isConnected = (todo) =>
    todo.terms.hasAny(terms) ||
    (hasDeadline && isNear(todo, message)) ||
    (isByRequester(todo, message) &&
      (hasMarker || hasDeadline || isInReplyRange(todo, message) || sharesConcept(todo, turn)));
  const hasOtherSubject = ({ acts, sentence }) =>
    acts.some((act) => act.isClear && act.action.category !== 'statement') ||
    sentence.clauses.some(occasions.isAnnouncement);
  if (turn.utterances.every(hasOtherSubject)) return [];
  const isReminded = (todo) =>
    isPlausible(todo) &&
    isConnected(todo) &&
    isOfOther(todo, message) &&
    (turn.utterances.length === 1 || !hasOtherSubject(findRelevantUtterance(store, todo, turn)));
  return store.findCandidates(message, terms, concepts).filter(isReminded);
}

/** Links reminders, extensions and afterthoughts. One message may have them for several tasks. */
export function linkReminders(context, turn) {
  const { store, model } = context;
  const { message, markers, terms } = turn;
  let options = listRemindedTodos(context, turn);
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
