import { isSameLine } from '../../text/spans.js';
import { isPerson } from '../antecedents/constraints.js';

const NEARBY_MESSAGE_COUNT = 60;
const LONG_MESSAGE_LENGTH = 10;
const MAX_COUNTED_LENGTH = 3;
/** The kinds of task noun that are usual objects for a verb category. */
const OBJECT_KINDS = {
  book: ['service'],
  bring: ['supply', 'food'],
  buy: ['supply', 'food', 'thing'],
  contact: ['service'],
  maintain: ['thing', 'service', 'supply'],
  prepare: ['document', 'food'],
  register: ['document'],
  send: ['document'],
  transport: ['supply', 'food'],
};
const HEBREW_FEMININE_ENDING = /[הת]$/;

/** Checks the agreement that `canFillGap` cannot require, as a list is plural and an ending may mislead. */
function agreesWithPronoun({ isPlural, head, referent }, pronounClass) {
  if (pronounClass === 'plural') return isPlural || referent === 'organization';
  if (referent === 'name' || (pronounClass !== 'masculine' && pronounClass !== 'feminine')) return true;
  return HEBREW_FEMININE_ENDING.test(head.normalized) === (pronounClass === 'feminine');
}

function countMentions(options, term) {
  let count = 0;
  for (let index = 0; index < options.length; index++) if (options[index].phrase.head.term === term) count++;
  return count;
}

function isInOtherSource({ sources }, { sentence, tokens }) {
  for (const { message } of sources) {
    if (message !== sentence.message && tokens.some(({ term }) => message.terms.includes(term))) return true;
  }
  return false;
}

/** Adds the features of `phrase` itself. */
function addPhraseFeatures(sum, phrase) {
  const { weights } = sum;
  const { tokens, head, kind, referent, hasDeterminer } = phrase;
  sum.addCategory(weights.length, String(Math.min(tokens.length, MAX_COUNTED_LENGTH)));
  sum.addCategory(weights.referent, referent);
  sum.addIf(weights.hasDeterminer, hasDeterminer);
  sum.addIf(weights.followsPreposition, phrase.followsPreposition);
  sum.addIf(weights.isTaskNoun, kind !== null);
  sum.addIf(weights.isBareWord, kind === null && !hasDeterminer && referent === 'thing');
  sum.addIf(weights.mayBeVerb, head.verbs.length > 0);
}

/** Adds where else the chat mentions the head of `phrase`. */
function addMentionFeatures(sum, { chat: { termIndex }, occasions }, { todo, options }, phrase) {
  const { weights } = sum;
  const { term } = phrase.head;
  const { message } = phrase.sentence;
  const isMentioned = (startIndex, count, isMatch) =>
    termIndex.hasMessage(term, startIndex, startIndex + count, isMatch);
  const isOther = (other) => other !== message;
  const isBySender = (later) => later.sender === todo.message.sender;
  sum.add(weights.salience, Math.log(countMentions(options, term)));
  sum.addIf(weights.isEventName, occasions.isUpcomingName(term, message));
  sum.addIf(weights.recursInSource, isInOtherSource(todo, phrase));
  sum.addIf(weights.recurs, isMentioned(message.index - NEARBY_MESSAGE_COUNT, 2 * NEARBY_MESSAGE_COUNT, isOther));
  sum.addIf(weights.isRepeatedBySender, isMentioned(todo.message.index + 1, NEARBY_MESSAGE_COUNT - 1, isBySender));
}

/** Adds where an option is relative to the `clause` of the act and to the sources of `todo`. */
function addPositionFeatures(sum, { store }, todo, clause, { phrase: { sentence, head }, position, distance, rank }) {
  const { weights } = sum;
  const { message } = sentence;
  const previousClause = clause.sentence.clauses[Math.max(clause.index - 1, 0)];
  const isReport = todo.status === 'done' && position === 'laterSource' && message === todo.lastMessage;
  const isTaker = (other) => other !== todo && other.assignee && other.terms.has(head.term);
  sum.addCategory(weights.position, position);
  sum.add(weights.distance, Math.log1p(distance));
  sum.addIf(weights.isInOtherLine, position === 'sameMessage' && !isSameLine(sentence, clause));
  sum.addIf(weights.isInAdjacentClause, position === 'sameSentence' && head.startOffset >= previousClause.startOffset);
  sum.addIf(weights.opensMessage, rank === 0 && sentence.index === 0);
  sum.addIf(weights.opensReport, rank === 0 && isReport);
  sum.addIf(weights.isTakenByOther, position === 'earlierMessage' && store.listTodosCiting(message).some(isTaker));
  sum.addIf(weights.isInTodo, todo.sources.includes(sentence));
  sum.addIf(weights.isInLongMessage, message.tokens.length > LONG_MESSAGE_LENGTH);
}

/** Adds the features of the hypothesis that the phrase of `option` is what the act of a Search is about. */
export function addAntecedentFeatures(sum, context, search, option) {
  const { weights } = sum;
  const { todo, act, gap } = search;
  const { phrase } = option;
  const { category } = gap?.verb ?? act.action;
  addPhraseFeatures(sum, phrase);
  addMentionFeatures(sum, context, search, phrase);
  addPositionFeatures(sum, context, todo, act.action.clause, option);
  sum.addIf(weights.fitsVerb, phrase.kind !== null && OBJECT_KINDS[category]?.includes(phrase.kind));
  sum.addIf(weights.isPassenger, category === 'transport' && isPerson(phrase));
  if (gap?.pronounClass)
    sum.addCategory(weights.agreement, agreesWithPronoun(phrase, gap.pronounClass) ? 'match' : 'mismatch');
}
