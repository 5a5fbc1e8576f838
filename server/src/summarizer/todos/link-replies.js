import { isContinuation, isOffer } from './context.js';
import { getReminderFeatures, getVolunteerFeatures } from './features/follow-up-features.js';
import { findRelevantUtterance } from './relevance.js';
import { isForEveryone, isInReplyRange, isNear, isPlausible } from './todo.js';
import { acceptTodo } from './transitions.js';

/** "Me" or "on it" almost always accepts some task, so the best candidate needs less than even odds. */
const MIN_ACCEPTANCE_SCORE = -1;
const REMINDER_MARKERS = ['reminder', 'extension', 'volunteerCall', 'payment'];

/** Gives a member who writes "me too" a copy of the to-do that another has just taken. Returns whether it did. */
export function linkJoining({ store }, turn) {
  const { message, markers, utterances } = turn;
  if (!markers.has('joining') && !(markers.has('too') && isOffer(turn))) return false;
  const isJoined = (todo) =>
    todo.history.has('volunteered') && todo.assignee !== message.sender && isNear(todo, message);
  const joined = store.findCandidates(message, []).find(isJoined);
  if (joined) acceptTodo(store, store.add(joined.acts[0]), utterances[0].sentence);
  return joined !== undefined;
}

/** Links an explicit acceptance ("me"), or one that is only implied ("we have a spare seat"). */
function linkVolunteer(context, turn, todos, maxOverlap) {
  const { store, model } = context;
  const { message, markers, terms } = turn;
  if (store.listTodosCiting(message).some((todo) => todo.assignee === message.sender && isPlausible(todo))) return;
  const isExplicit = markers.has('acceptance');
  const isNamed = (todo) => store.measureOverlap(todo, terms) > 0;
  const mayBeOffer = markers.has('self') || markers.has('assent') || turn.dueDates.length > 0;
  const isVacant = (todo) => todo.isReleased || (!todo.assignee && !isForEveryone(todo));
  const options = todos.filter((todo) =>
    isExplicit
      ? isInReplyRange(todo, message) || isNamed(todo)
      : isVacant(todo) && isPlausible(todo) && isInReplyRange(todo, message) && (mayBeOffer || isNamed(todo)),
  );
  const getFeatures = (todo) => getVolunteerFeatures(context, todo, turn, maxOverlap);
  const todo = isExplicit
    ? model.choose('acceptance', turn, options, getFeatures, MIN_ACCEPTANCE_SCORE)
    : model.choose('volunteer', turn, options, getFeatures);
  if (todo) acceptTodo(store, todo, findRelevantUtterance(store, todo, turn).sentence);
}

/** Links reminders, extensions and afterthoughts. One message may have them for several tasks. */
function linkReminders(context, turn, todos, maxOverlap) {
  const { store, model } = context;
  const { message, markers, terms } = turn;
  const hasCue = turn.dueDates.length > 0 || REMINDER_MARKERS.some((marker) => markers.has(marker));
  const isNamed = (todo) => store.measureOverlap(todo, terms) > 0;
  const hasDeadline = turn.dueDates.some((date) => date.isDeadline);
  const isByRequester = (todo) => todo.message.sender === message.sender || isContinuation(todo.lastMessage, message);
  const getFeatures = (todo) => getReminderFeatures(context, todo, turn, maxOverlap);
  let options = todos.filter(
    (todo) =>
      isPlausible(todo) &&
      todo.lastMessage !== message &&
      (isNamed(todo) || (hasCue && isByRequester(todo)) || (hasDeadline && isNear(todo, message))),
  );
  const hasOtherSubject = ({ acts, sentence }) =>
    acts.some((act) => act.isClear) || sentence.clauses.some(context.occasions.isAnnouncement);
  options = options.filter((todo) => !hasOtherSubject(findRelevantUtterance(store, todo, turn)));
  for (const todo of options.filter(isNamed)) todo.promptIndex = message.index;
  while (options.length > 0) {
    const todo = model.choose('reminder', { turn }, options, getFeatures);
    if (!todo) return;
    store.cite(todo, findRelevantUtterance(store, todo, turn).sentence);
    if (markers.has('volunteerCall')) todo.history.add('called');
    options = options.filter((option) => option !== todo && isNamed(option));
  }
}

function listTodosOfOthers({ store }, { message, terms }) {
  const isOfOther = (todo) =>
    todo.status !== 'done' && todo.assignee !== message.sender && todo.lastMessage !== message;
  return store.findCandidates(message, terms).filter(isOfOther);
}

/** Links the "Me!" of "Me! I'll bring my own kit", so that what follows can be read as part of the accepted task. */
export function linkOpeningAcceptance(context, turn) {
  const [{ markers, sentence }] = turn.utterances;
  const [firstAct] = turn.acts;
  if (
    !firstAct ||
    !markers.includes('acceptance') ||
    firstAct.form === 'claim' ||
    firstAct.action.clause === sentence.clauses[0]
  )
    return;
  const todos = listTodosOfOthers(context, turn).filter((todo) => !todo.assignee || todo.isReleased);
  linkVolunteer(context, turn, todos, context.store.measureMaxOverlap(todos, turn.terms));
}

/** Links `turn` to the tasks of others that it is about without stating them: "me", "last day tomorrow!". */
export function linkReplies(context, turn) {
  const todos = listTodosOfOthers(context, turn);
  const maxOverlap = context.store.measureMaxOverlap(todos, turn.terms);
  linkVolunteer(context, turn, todos, maxOverlap);
  linkReminders(context, turn, todos, maxOverlap);
}
