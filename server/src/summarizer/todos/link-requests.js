import { SUBJECTS } from '../acts/cues.js';
import { findDeadline } from '../acts/dates.js';
import { findBest } from '../text/collections.js';
import { findPhrases } from '../text/phrases.js';
import { isContinuation, measureDistance } from './context.js';
import { createTodo } from './create-todo.js';
import { findStatedDueDate, updateDueDate } from './due-date.js';
import { isPlausible } from './evidence.js';
import { measureVerbSimilarity, sumWeights } from './similarity.js';

const GROUP_SUBJECTS = ['everyone', 'group', 'listeners'];
const MAX_NEAR_DISTANCE = 6;
const MIN_RESTATEMENT_SCORE = 2;
const RESTATEMENT_WEIGHTS = {
  overlap: 1,
  coverage: 1.5,
  verbSimilarity: 1,
  isNearAnaphora: 1.7,
  isElaboration: 2,
  isHandOver: 2,
  hasOtherAudience: -1.5,
  hasOwnDeadline: -4,
  isDone: -2,
  isImplausible: -1,
};

/** Returns the sender whom `act` asks: one named in its clause, in its sentence, or earlier in the message. */
function findRequestedMember(act, utterance, turn) {
  if (act.addressee) return act.addressee;
  if (act.type === 'volunteerCall' || GROUP_SUBJECTS.includes(act.subject)) return null;
  if (utterance.addressee && (!utterance.addressee.isTrailing || act.form === 'favor'))
    return utterance.addressee.sender;
  const previous = turn.utterances[utterance.sentence.index - 1];
  return previous?.addressee && !previous.addressee.isTrailing ? previous.addressee.sender : null;
}

function isForEveryone(act, turn) {
  if (act.type === 'volunteerCall') return false;
  if (GROUP_SUBJECTS.includes(act.subject) || act.form === 'payment' || turn.markers.has('perPerson')) return true;
  const { clause } = act.action;
  if (findPhrases(clause.tokens, SUBJECTS).some((match) => match.label === 'everyone')) return true;
  if (act.type === 'need') return !turn.markers.has('volunteerCall') && findDeadline(clause.sentence) !== undefined;
  return act.subject !== 'listener' || act.form === 'polite';
}

function scoreRestatement({ store }, todo, { act, turn, member, isGroupTask }) {
  const { action } = act;
  const { message } = turn;
  const overlap = store.measureOverlap(todo, action.terms);
  const isNear = measureDistance(todo, message) <= MAX_NEAR_DISTANCE;
  if (overlap === 0 && !isNear) return 0;
  const isSameTurn = isContinuation(todo.turn.message, message);
  const dueDate = isSameTurn && findStatedDueDate(action);
  const verbSimilarity = measureVerbSimilarity(todo, action);
  const isPayment = action.category === 'pay' && todo.act.action.category === 'pay';
  return sumWeights(RESTATEMENT_WEIGHTS, {
    overlap: isSameTurn ? 0 : Math.min(overlap, 2),
    coverage: isSameTurn
      ? action.terms.filter((term) => todo.terms.get(term) === 1).length / Math.max(action.terms.length, 1)
      : overlap / Math.max(action.terms.length, 1),
    verbSimilarity,
    isNearAnaphora: isNear && action.isAnaphoric,
    isElaboration: isSameTurn && (action.isAnaphoric || act.form === 'deadline' || isPayment),
    isHandOver: isNear && todo.withdrawal?.message.sender === message.sender,
    hasOtherAudience: member
      ? todo.isForEveryone || (todo.assignee !== null && todo.assignee !== member && !todo.withdrawal)
      : isGroupTask
        ? todo.assignee !== null
        : act.type === 'volunteerCall' && todo.isForEveryone,
    hasOwnDeadline: Boolean(dueDate && todo.dueDate && dueDate.value !== todo.dueDate.value),
    isDone: todo.status === 'done',
    isImplausible: !isSameTurn && !isPlausible(todo),
  });
}

/** Links a request, a need or a call for a volunteer to the to-do that it restates, or adds a to-do for it. */
export function linkRequest(context, act, utterance, turn) {
  const { store } = context;
  const member = findRequestedMember(act, utterance, turn);
  const isGroupTask = !member && isForEveryone(act, turn);
  const request = { act, turn, member, isGroupTask };
  const candidates = store.findCandidates(turn.message, act.action.terms);
  const restated = findBest(candidates, (todo) => scoreRestatement(context, todo, request), MIN_RESTATEMENT_SCORE);
  const todo = restated ?? createTodo(context, act, turn);
  if (restated) {
    store.addAction(todo, act.action);
    todo.forms.add(act.form);
    updateDueDate(todo, findStatedDueDate(act.action));
    if (!isContinuation(todo.turn.message, turn.message)) todo.history.add('reminded');
  }
  if (member && member !== todo.assignee) store.assign(todo, member, 'requested');
  else if (!restated || (isGroupTask && todo.status === 'open' && todo.act.type === 'need'))
    todo.isForEveryone = isGroupTask;
  else if (act.type === 'volunteerCall' && todo.act.type === 'need') todo.isForEveryone = false;
  return todo;
}
