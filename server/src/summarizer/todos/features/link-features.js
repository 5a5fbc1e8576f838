import { listDueDates } from '../../acts/dates.js';
import { findTaskNounKind } from '../../acts/task-nouns.js';
import { countDaysBetween, getDate } from '../../dates/wall-clock.js';
import { HOUR_MS } from '../../text/time.js';
import { isContinuation } from '../context.js';
import { resolveDueDate } from '../due-date.js';
import { measureVerbSimilarity } from '../verb-similarity.js';

const NEAR_MESSAGE_COUNT = 6;
const MAX_OVERLAP = 2;
const MAX_SCORE = 3;

const clampScore = (score) => Math.max(-MAX_SCORE, Math.min(score, MAX_SCORE)) / MAX_SCORE;
const listAmounts = ({ action }) => (action.category === 'pay' ? action.terms.filter((term) => /^\d/.test(term)) : []);

/** Returns what `todo` is to `sender`. */
function getRelation(todo, sender) {
  if (todo.assignee === sender) return todo.status === 'requested' ? 'asked' : 'own';
  if (todo.assignee) return todo.isReleased ? 'refused' : 'taken';
  if (todo.history.has('refused')) return 'refused';
  if (todo.history.has('called')) return 'calledFor';
  return todo.acts.some((act) => act.isForEveryone) ? 'everyone' : 'unassigned';
}

function getDueFeatures(context, todo, message) {
  const dueDay = resolveDueDate(context, todo)?.day;
  if (!dueDay) return null;
  const daysLeft = countDaysBetween(message.sentAt, dueDay);
  return {
    isDueToday: daysLeft === 0,
    isDueAroundNow: Math.abs(daysLeft) <= 2,
    isOverdue: daysLeft < -2,
    namesDueDay: message.dates.some((date) => getDate(date.value) === dueDay),
  };
}

/** Returns the features of the hypothesis that `turn`, or the part of it that has `terms`, is about `todo`. */
function getSharedFeatures(context, todo, turn, terms) {
  const { message, markers } = turn;
  const requester = todo.message.sender;
  const overlap = context.store.measureOverlap(todo, terms);
  const messageCount = message.index - todo.lastMessage.index;
  const relation = getRelation(todo, message.sender);
  const isNear = messageCount <= NEAR_MESSAGE_COUNT;
  return {
    relation,
    nearRelation: isNear && todo.score > 0 ? relation : null,
    namedRelation: overlap > 0.7 && todo.score > 0 ? relation : null,
    unnamedDistance: overlap === 0 && Math.log1p(messageCount) / 2,
    sharesTaskNoun:
      overlap > 0 &&
      findTaskNounKind(todo.acts[0].action.tokens.filter((token) => terms.includes(token.term))) !== null,
    todoCoverage: overlap / Math.max(todo.terms.size, 1),
    isRequester: requester === message.sender,
    todoScore: clampScore(todo.score),
    isDone: todo.status === 'done',
    overlap: Math.min(overlap, MAX_OVERLAP),
    hasOverlap: Math.min(overlap, 1),
    contextOverlap:
      todo.message !== message && Math.min(context.store.measureContextOverlap(todo, turn.terms), MAX_OVERLAP),
    isNear,
    isLatest: context.store.isLatest(todo),
    logMessageCount: Math.log1p(messageCount) / 2,
    logHours: Math.log1p(Math.abs(message.timeMs - todo.lastMessage.timeMs) / HOUR_MS) / 2,
    isContinuation: isContinuation(todo.lastMessage, message),
    namesParticipant: [requester, todo.assignee, todo.lastMessage.sender].some((sender) =>
      turn.addressees.includes(sender),
    ),
    hasRefusal: markers.has('refusal'),
    hasExcuse: markers.has('excuse'),
    hasReminder: markers.has('reminder'),
    hasExtension: markers.has('extension'),
    ...getDueFeatures(context, todo, message),
  };
}

/** Returns the features of the hypothesis that `act` restates or accepts `todo`. */
export function getActLinkFeatures(context, todo, act) {
  const { action, turn } = act;
  const previous = todo.acts.at(-1);
  const isSameMessage = previous.turn === turn;
  const [date, previousDate] = [action, previous.action].map(({ clause }) => listDueDates(clause)[0]?.value);
  const [amounts, todoAmounts] = [listAmounts(act), todo.acts.flatMap(listAmounts)];
  const features = getSharedFeatures(context, todo, turn, action.terms);
  return Object.assign(features, {
    actScore: clampScore(act.score),
    sequence: `${todo.acts[0].type}>${act.type}`,
    verbSimilarity: measureVerbSimilarity(todo, action),
    isSameVerb: action.lemma !== null && action.lemma === previous.action.lemma,
    isGenericVerb: features.isNear && ['handle', 'other', 'statement'].includes(action.category),
    coverage: features.overlap / Math.max(action.terms.length, 1),
    sentenceOverlap: !isSameMessage && Math.min(context.store.measureOverlap(todo, turn.terms), 1),
    isAnaphoric: action.isAnaphoric,
    isNearAnaphora: action.isAnaphoric && features.isNear,
    hasOtherObject: !action.isAnaphoric && !previous.action.isAnaphoric && features.overlap === 0,
    isSameMessage,
    isSameLine: isSameMessage && previous.action.clause.tokens[0].lineIndex === action.clause.tokens[0].lineIndex,
    isSameSentence: previous.utterance === act.utterance,
    startsNewItem: act.utterance.markers.includes('addition'),
    areBothLikely: features.isContinuation && act.score > 0 && todo.score > 0,
    hasOtherDate: features.isContinuation && Boolean(date && previousDate) && date !== previousDate,
    addsDate: features.isContinuation && Boolean(date) && !previousDate,
    areBothPayments: action.category === 'pay' && todo.acts.some((other) => other.action.category === 'pay'),
    hasOtherAmount: amounts.length > 0 && todoAmounts.length > 0 && !todoAmounts.includes(amounts[0]),
    hasOtherAddressee: act.addressee !== null && act.addressee !== todo.assignee,
    hasOtherAudience: act.isForEveryone !== (features.relation === 'everyone'),
    hasAcceptance: turn.markers.has('acceptance') || turn.markers.has('assent'),
  });
}

/** Returns the features of the hypothesis that `turn`, taken as a whole, accepts `todo` or reports on it. */
export function getTurnLinkFeatures(context, todo, turn, maxOverlap) {
  const { message, markers, pastVerbs } = turn;
  const dueDates = message.sentences.flatMap(listDueDates);
  const features = getSharedFeatures(context, todo, turn, turn.terms);
  const isTerse = turn.terms.length <= 2;
  return Object.assign(features, {
    hasBetterMatch: Math.min(maxOverlap, MAX_OVERLAP) > features.overlap,
    isAboutOtherTodo: context.store.isCited(message),
    pastVerbSimilarity: pastVerbs.reduce((best, verb) => Math.max(best, measureVerbSimilarity(todo, verb)), 0),
    hasSamePastVerb: pastVerbs.some((verb) => measureVerbSimilarity(todo, verb) === 1),
    hasPastVerb: pastVerbs.length > 0,
    isFirstReply: features.isNear && todo.lastMessage.sender !== message.sender,
    isPrompted: message.index - todo.promptIndex <= NEAR_MESSAGE_COUNT,
    isAskedWithoutName:
      todo.acts[0].subject === 'listener' &&
      !todo.assignee &&
      features.isNear &&
      (markers.has('assent') || context.chat.messages[todo.message.index - 1]?.sender === message.sender),
    isQuestion: message.sentences.every((sentence) => sentence.isQuestion),
    isTerse,
    hasDate: dueDates.length > 0,
    hasDeadline: dueDates.some((date) => date.isDeadline),
    isRequesterDate: features.isRequester && dueDates.length > 0,
    mentionsSelf: markers.has('self'),
    hasAcceptance: markers.has('acceptance'),
    hasAssent: markers.has('assent'),
    hasCall: markers.has('volunteerCall'),
    hasCompletion: markers.has('completion'),
    hasResult: markers.has('result'),
    isIncomplete: markers.has('incomplete'),
    hasThanks: markers.has('thanks'),
    isJoke: markers.has('joke'),
    isAboutPayment: markers.has('payment') && todo.acts.some((act) => act.action.category === 'pay'),
  });
}
