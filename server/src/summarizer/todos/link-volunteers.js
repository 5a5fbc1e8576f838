import { getLast } from '../text/collections.js';
import { getListMarker } from '../acts/enumeration.js';
import { hasQuestion } from '../text/spans.js';
import { isPlainNumber } from '../text/tokens.js';
import { isThankedBy } from './context.js';
import { addVolunteerFeatures } from './features/follow-up-features.js';
import { findRelevantUtterance } from './relevance.js';
import { isInReplyRange, isNear, isOfOther, isPlausible, isVacant } from './todo.js';
import { acceptTodo } from './transitions.js';

/** "Me" or "on it" almost always accepts some task, so the best candidate needs less than even odds. */
const MIN_ACCEPTANCE_SCORE = -0.6;
const MAX_BARE_CLAIM_LENGTH = 2;
const MAX_NAME_TERM_COUNT = 2;
const MAX_CLAIM_TERM_COUNT = 5;
const ITEM_NUMBER = /^[1-9]$/;

const hasDoubtMarker = (markers) =>
  markers.refusal || markers.excuse || markers.incomplete || markers.volunteerCall || markers.joke;

const isItemNumber = (token) => isPlainNumber(token) && ITEM_NUMBER.test(token.text);
const isNonVerbTerm = ({ term, verbs }) => term !== null && verbs.length === 0;
const isCalledFor = (todo) => todo.isCalledFor;
const findCall = (todo) => todo.acts.find((act) => act.type === 'volunteerCall');

/** Tells whether `turn` is a further offer for a call such as "we need two drivers". */
function isFurtherOffer(store, todo, { markers, acts }) {
  if (!findCall(todo)?.utterance.markers.severalHelpers || todo.isReleased || !todo.assignee) return false;
  const repeatsVerb = acts.some((act) => act.type === 'commitment' && todo.lemmas.includes(act.action.lemma));
  return repeatsVerb || (markers.acceptance && acts.length === 0 && store.isLatest(todo));
}

/** Gives a member who writes "me too" a copy of the to-do that another has just taken. Returns whether it did. */
export function linkJoining({ store }, turn) {
  const { message, markers, utterances } = turn;
  const isExplicit = markers.joining || markers.too;
  const isJoined = (todo) =>
    todo.isVolunteeredFor &&
    ((isExplicit && isNear(todo, message)) || (isInReplyRange(todo, message) && isFurtherOffer(store, todo, turn)));
  const joined = store.findCandidates(message).filter(isJoined);
  if (joined.length === 0 || joined.some((todo) => todo.assignee === message.sender)) return false;
  acceptTodo(store, store.add(findCall(joined[0]) ?? joined[0].acts[0]), utterances[0].sentence);
  return true;
}

/** Links "I'll take 1" or "2 שלי" to that item of a numbered list. Returns whether it did. */
export function linkItemNumber({ store }, { message }) {
  const { tokens, sentence } = message.clauses[0];
  if (tokens.some(isNonVerbTerm) || !tokens.some(isItemNumber)) return false;
  const numbers = tokens.filter(isItemNumber).map((token) => token.text);
  const isClaimed = (todo) => !todo.assignee && numbers.includes(getListMarker(todo.acts[0].action.clause));
  const todos = store.findCandidates(message).filter(isClaimed);
  for (const todo of todos) acceptTodo(store, todo, sentence);
  return todos.length > 0;
}

/**
 * Tells whether `turn` is short and plain enough to claim a needed thing by naming it: "bread's mine", "צידנית יש לי".
 */
function mayClaimByName(turn) {
  const { message, markers } = turn;
  const isShort =
    markers.possession || markers.self
      ? turn.terms.length <= MAX_CLAIM_TERM_COUNT
      : message.tokens.length <= MAX_BARE_CLAIM_LENGTH;
  return isShort && turn.terms.length > 0 && !hasDoubtMarker(markers) && !message.sentences[0].isQuestion;
}

/** Tells whether `turn` is little more than "me", and the call for `todo` is the latest. */
function isBareAcceptance(store, todo, { message, markers }) {
  // "Sure" accepts a question. After a statement, "you're right" only agrees with it.
  const isPromptAssent =
    markers.assent &&
    message.tokens[0].kind === 'word' &&
    todo.message.index === message.index - 1 &&
    hasQuestion(todo.message);
  const isBare = (markers.acceptance || isPromptAssent) && message.tokens.length <= MAX_BARE_CLAIM_LENGTH;
  return isBare && store.isLatest(todo) && isNear(todo, message);
}

/** Tells whether `turn` answers the call for `todo` at once and is thanked for it: "I'm home that day" "Legend". */
function isThankedOffer(context, todo, { message, markers }) {
  const isDirectAnswer = todo.lastMessage.index === message.index - 1;
  return isDirectAnswer && !hasDoubtMarker(markers) && isThankedBy(context, message, todo.lastMessage.sender);
}

/** Returns the to-do that the "me" of `turn` accepts, among those that satisfy `isAvailable`, or null. */
function chooseAcceptedTodo(context, turn, isAvailable) {
  const { store, model } = context;
  const todos = store
    .findCandidates(turn.message, turn.terms, turn.concepts)
    .filter((todo) => isOfOther(todo, turn.message) && isAvailable(todo));
  const maxOverlap = store.measureMaxOverlap(todos, turn.terms);
  const options = todos.filter((todo) => isInReplyRange(todo, turn.message) || todo.terms.hasAny(turn.terms));
  const addFeatures = (sum, todo) => addVolunteerFeatures(sum, context, todo, turn, maxOverlap);
  return model.choose('acceptance', turn, options, addFeatures, MIN_ACCEPTANCE_SCORE);
}

/** Returns the vacant to-do that `turn` takes without a doubt, or undefined. */
function findClaimedTodo(context, turn) {
  const { store } = context;
  const { message } = turn;
  const mayBeClaim = mayClaimByName(turn);
  const isVacancy = (todo) =>
    isVacant(todo) && isPlausible(todo) && isOfOther(todo, message) && todo.message.sender !== message.sender;
  const isClaimed = (todo) =>
    (mayBeClaim && todo.terms.hasAny(turn.terms) && todo.acts[0].type !== 'request') ||
    (todo.isCalledFor && (isBareAcceptance(store, todo, turn) || isThankedOffer(context, todo, turn)));
  return store.findRecentTodo(message, (todo) => isInReplyRange(todo, message) && isClaimed(todo) && isVacancy(todo));
}

/** Tells cheaply whether `linkVolunteer` can find anything in `turn`. */
export function mayVolunteer(store, turn) {
  return (
    turn.markers.acceptance || store.listTodosCitingPrevious(turn.message).some(isCalledFor) || mayClaimByName(turn)
  );
}

/** Links an explicit acceptance ("me"), or one that is only implied ("we have a spare seat"), to a task of others. */
export function linkVolunteer(context, turn, isAvailable = Boolean) {
  const { store } = context;
  const { message, markers } = turn;
  if (store.listTodosCiting(message).some((todo) => todo.assignee === message.sender && isPlausible(todo))) return;
  const accepted = markers.acceptance ? chooseAcceptedTodo(context, turn, isAvailable) : null;
  const todo = accepted ?? findClaimedTodo(context, turn);
  if (todo) acceptTodo(store, todo, findRelevantUtterance(store, todo, turn).sentence);
}

/** Links the "Me!" of "Me! I'll bring my own kit", so that what follows can be read as part of the accepted task. */
export function linkOpeningAcceptance(context, turn) {
  const { markers, sentence } = turn.utterances[0];
  const { form, action } = turn.acts[0];
  if (!markers.acceptance || form === 'claim' || action.clause === sentence.clauses[0]) return;
  linkVolunteer(context, turn, (todo) => !todo.assignee || todo.isReleased);
}

/** Reads a bare "Kim?" as asking that member to take the task that has just been left open. */
export function linkNomination({ store, chat }, { message, utterances }) {
  if (store.listTodosCitingPrevious(message).length === 0 && store.listTodosCiting(message).length === 0) return;
  const utterance = getLast(utterances);
  const { sentence, acts } = utterance;
  if (!sentence.hasQuestionMark || acts.length > 0 || utterance.terms.length > MAX_NAME_TERM_COUNT) return;
  const isJustLeftOpen = (todo) =>
    isVacant(todo) && isPlausible(todo) && todo.status !== 'done' && message.index - todo.lastMessage.index <= 1;
  const todo = store.findRecentTodo(message, isJustLeftOpen);
  const nominee = todo && utterance.addressee?.sender;
  if (!nominee || !chat.members.has(nominee) || todo.lastMessage.sender === nominee) return;
  store.assign(todo, nominee, 'requested');
  store.cite(todo, sentence);
}
