import { isContinuation } from './context.js';
import { getReminderFeatures } from './features/follow-up-features.js';
import { linkUnannouncedCompletion } from './link-progress.js';
import { linkNomination, linkVolunteer } from './link-volunteers.js';
import { findRelevantUtterance } from './relevance.js';
import { isNear, isPlausible, sharesConcept } from './todo.js';

const REMINDER_MARKERS = ['reminder', 'extension', 'volunteerCall', 'payment'];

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
      (isNamed(todo) ||
        (isByRequester(todo) && (hasCue || sharesConcept(todo, turn))) ||
        (hasDeadline && isNear(todo, message))),
  );
  const hasOtherSubject = ({ acts, sentence }) =>
    acts.some((act) => act.isClear && act.action.category !== 'statement') ||
    sentence.clauses.some(context.occasions.isAnnouncement);
  options = options.filter((todo) => !hasOtherSubject(findRelevantUtterance(store, todo, turn)));
  for (const todo of options.filter(isNamed)) todo.promptIndex = message.index;
  const isRenewedCall = (todo) =>
    markers.has('volunteerCall') &&
    !todo.assignee &&
    todo.history.has('called') &&
    isByRequester(todo) &&
    store.measureOverlap(todo, terms) >= 1 &&
    !store.isCited(message);
  while (options.length > 0) {
    const todo = model.choose('reminder', { turn }, options, getFeatures) ?? options.find(isRenewedCall);
    if (!todo) return;
    store.cite(todo, findRelevantUtterance(store, todo, turn).sentence);
    if (markers.has('volunteerCall')) todo.history.add('called');
    options = options.filter((option) => option !== todo && isNamed(option));
  }
}

function listTodosOfOthers({ store }, { message, terms, concepts }) {
  const isOfOther = (todo) =>
    todo.status !== 'done' && todo.assignee !== message.sender && todo.lastMessage !== message;
  return store.findCandidates(message, [...terms, ...concepts]).filter(isOfOther);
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
  if (linkUnannouncedCompletion(context, turn, todos)) return;
  linkVolunteer(context, turn, todos, maxOverlap);
  linkReminders(context, turn, todos, maxOverlap);
  linkNomination(context, turn);
}
