import { hasNounClass } from '../../acts/task-nouns.js';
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

/** Returns the Hebrew prefix letter next to the stem of a token, if it has one. */
function getInnerPrefix({ normalized, word }) {
  const stemOffset = normalized.indexOf(word.stem.slice(0, -1));
  return stemOffset > 0 ? normalized[stemOffset - 1] : null;
}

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

function hasVerb({ tokens }, lemma) {
  for (let index = 0; index < tokens.length; index++) {
    const { verbs } = tokens[index];
    if (verbs.length > 0 && verbs[0].lemma === lemma) return true;
  }
  return false;
}

/** Returns the features of the hypothesis that `phrase` is what `act`, with its Gap if it has one, is about. */
export function getAntecedentFeatures(
  context,
  { todo, act: { action }, gap, options },
  { phrase, position, distance, rank },
) {
  const { sentence, tokens, head, kind, hasDeterminer } = phrase;
  const { message } = sentence;
  const { category } = gap?.verb ?? action;
  return {
    recurs: context.chat.termIndex.hasMessage(
      head.term,
      message.index - NEARBY_MESSAGE_COUNT,
      message.index + NEARBY_MESSAGE_COUNT,
      (other) => other !== message,
    ),
    isRepeatedBySender: context.chat.termIndex.hasMessage(
      head.term,
      todo.message.index + 1,
      todo.message.index + NEARBY_MESSAGE_COUNT,
      (later) => later.sender === todo.message.sender,
    ),
    recursInSource: isInOtherSource(todo, phrase),
    salience: Math.log(countMentions(options, head.term)),
    sharesVerb: position !== 'sameSentence' && hasVerb(sentence, action.lemma),
    position,
    distance: Math.log1p(distance),
    isInOtherLine: position === 'sameMessage' && !isSameLine(sentence, action.clause),
    isInAdjacentClause:
      position === 'sameSentence' &&
      head.startOffset >= sentence.clauses[Math.max(action.clause.index - 1, 0)].startOffset,
    isFirst: rank === 0,
    opensMessage: rank === 0 && sentence.index === 0,
    opensReport: rank === 0 && todo.status === 'done' && position === 'laterSource' && message === todo.lastMessage,
    length: String(Math.min(tokens.length, MAX_COUNTED_LENGTH)),
    prefix: head.language === 'he' ? getInnerPrefix(head) : null,
    hasDeterminer,
    isRelational: hasNounClass(head, 'relational'),
    followsPreposition: phrase.followsPreposition,
    isPlace: phrase.isPlace,
    isTaskNoun: kind !== null,
    isTakenByOther:
      position === 'earlierMessage' &&
      context.store
        .listTodosCiting(message)
        .some((other) => other !== todo && other.assignee && other.terms.has(head.term)),
    isInTodo: todo.sources.includes(sentence),
    fitsVerb: kind !== null && (OBJECT_KINDS[category]?.includes(kind) ?? false),
    isPassenger: category === 'transport' && isPerson(phrase),
    isEventName: context.occasions.isUpcomingName(head.term, message),
    isBareWord: kind === null && !hasDeterminer && phrase.referent === 'thing',
    mayBeVerb: head.verbs.length > 0,
    referent: phrase.referent,
    isInLongMessage: message.tokens.length > LONG_MESSAGE_LENGTH,
    agreement: gap && gap.pronounClass && (agreesWithPronoun(phrase, gap.pronounClass) ? 'match' : 'mismatch'),
  };
}
