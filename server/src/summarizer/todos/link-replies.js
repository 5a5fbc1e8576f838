import { getListMarker } from '../acts/enumeration.js';
import { isContinuation, isOffer, isThankedBy } from './context.js';
import { getReminderFeatures, getVolunteerFeatures } from './features/follow-up-features.js';
import { linkUnannouncedCompletion } from './link-progress.js';
import { findRelevantUtterance } from './relevance.js';
import { isInReplyRange, isNear, isPlausible, isVacant, sharesConcept } from './todo.js';
import { acceptTodo } from './transitions.js';

/** "Me" or "on it" almost always accepts some task, so the best candidate needs less than even odds. */
const MIN_ACCEPTANCE_SCORE = -1;
const MAX_CLAIM_TERM_COUNT = 5;
const ITEM_NUMBER = /^[1-9]$/;
const REMINDER_MARKERS = ['reminder', 'extension', 'volunteerCall', 'payment'];

/** Gives a member who writes "me too" a copy of the to-do that another has just taken. Returns whether it did. */
export function linkJoining({ store }, turn) {
  const { message, markers, utterances } = turn;
  if (!markers.has('joining') && !(markers.has('too') && isOffer(turn))) return false;
  const isJoined = (todo) =>
    todo.history.has('volunteered') && todo.assignee !== message.sender && isNear(todo, message);
  const joined = store.findCandidates(message, []).find(isJoined);
  if (joined)
    acceptTodo(
      store,
      store.add(joined.acts.find((act) => act.type === 'volunteerCall') ?? joined.acts[0]),
      utterances[0].sentence,
    );
  return joined !== undefined;
}

/** Links "I'll take 1" or "2 שלי" to that item of a numbered list. Returns whether it did. */
export function linkItemNumber({ store }, turn) {
  const { message, markers } = turn;
  const [{ tokens, sentence }] = message.clauses;
  const isClaim = markers.has('possession') || turn.acts[0]?.type === 'commitment' || markers.has('acceptance');
  if (!isClaim || tokens.some((token) => token.term && token.verbs.length === 0)) return false;
  const numbers = tokens.filter((token) => !token.date && ITEM_NUMBER.test(token.text)).map((token) => token.text);
  if (numbers.length === 0) return false;
  const isClaimed = (todo) => !todo.assignee && numbers.includes(getListMarker(todo.acts[0].action.clause));
  const todos = store.findCandidates(message, []).filter(isClaimed);
  for (const todo of todos) acceptTodo(store, todo, sentence);
  return todos.length > 0;
}

/** Tells whether `turn` may claim a needed thing by having it: "bread's mine", "צידנית יש לי". */
function isPossessionClaim({ message, markers, terms }) {
  const isDoubtful = markers.has('refusal') || markers.has('excuse') || message.sentences[0].isQuestion;
  return markers.has('possession') && terms.length <= MAX_CLAIM_TERM_COUNT && !isDoubtful;
}

/** Links an explicit acceptance ("me"), or one that is only implied ("we have a spare seat"). */
function linkVolunteer(context, turn, todos, maxOverlap) {
  const { store, model } = context;
  const { message, markers, terms } = turn;
  if (store.listTodosCiting(message).some((todo) => todo.assignee === message.sender && isPlausible(todo))) return;
  const isNamed = (todo) => store.measureOverlap(todo, terms) > 0;
  const mayBeOffer = markers.has('self') || markers.has('assent') || turn.dueDates.length > 0;
  const isClaimed = (todo) =>
    isVacant(todo) && todo.message.sender !== message.sender && isNamed(todo) && isInReplyRange(todo, message);
  const isExplicit = markers.has('acceptance') || (isPossessionClaim(turn) && todos.some(isClaimed));
  const options = todos.filter((todo) =>
    isExplicit
      ? isInReplyRange(todo, message) || isNamed(todo)
      : isVacant(todo) && isPlausible(todo) && isInReplyRange(todo, message) && (mayBeOffer || isNamed(todo)),
  );
  const getFeatures = (todo) => getVolunteerFeatures(context, todo, turn, maxOverlap);
  const isThankedOffer = (todo) =>
    markers.has('self') &&
    !markers.has('refusal') &&
    todo.history.has('called') &&
    todo.lastMessage.index === message.index - 1 &&
    isThankedBy(context, message, todo.lastMessage.sender);
  const todo = isExplicit
    ? model.choose('acceptance', turn, options, getFeatures, MIN_ACCEPTANCE_SCORE)
    : (model.choose('volunteer', turn, options, getFeatures) ?? options.find(isThankedOffer));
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
      (isNamed(todo) ||
        (isByRequester(todo) && (hasCue || sharesConcept(todo, turn))) ||
        (hasDeadline && isNear(todo, message))),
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
}
