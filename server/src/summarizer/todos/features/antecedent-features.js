import { DETERMINERS, PLURAL_PRONOUNS, RELATIVES } from '../../acts/cues.js';
import { getTaskNounKind } from '../../acts/task-nouns.js';
import { hasPhrase, matchPhraseBefore } from '../../text/phrases.js';
import { isInflectedVerb } from '../noun-phrases.js';

const NEARBY_MESSAGE_COUNT = 60;
const LONG_MESSAGE_LENGTH = 10;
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
const PLURAL_ENDING = /(?:[^s]s|ים|ות)$/;

/** Returns the Hebrew prefix letter next to the stem of a token, if it has one. */
const getInnerPrefix = ({ normalized, term }) => normalized[normalized.indexOf(term.slice(0, -1)) - 1];

/** Returns the other messages nearby that have a word of a NounPhrase, once for each such word. */
function listMentions({ termIndex }, { sentence: { message }, tokens }) {
  const mentions = [];
  for (const { term } of tokens) {
    const nearby = termIndex.findMessages(
      term,
      message.index - NEARBY_MESSAGE_COUNT,
      message.index + NEARBY_MESSAGE_COUNT,
    );
    for (const other of nearby) if (other !== message) mentions.push(other);
  }
  return mentions;
}

function getRecurrenceFeatures({ chat, store }, todo, phrase) {
  const mentions = listMentions(chat, phrase);
  return {
    recurs: mentions.length > 0,
    recursInSource: mentions.some((other) => store.listTodosCiting(other).includes(todo)),
    isRepeatedBySender: mentions.some(
      (other) => other.index > todo.message.index && other.sender === todo.message.sender,
    ),
  };
}

/** Returns the features of the hypothesis that `phrase` is what `act` is about. */
export function getAntecedentFeatures(context, todo, act, { phrase, position, distance, rank }) {
  const { sentence, start, tokens } = phrase;
  const { message } = sentence;
  const hasDeterminer = matchPhraseBefore(sentence.tokens, start, DETERMINERS) !== null;
  const isTaskNoun = tokens.some(getTaskNounKind);
  const isPlural = tokens.some((token) => PLURAL_ENDING.test(token.normalized));
  return {
    recurrence: getRecurrenceFeatures(context, todo, phrase),
    position,
    distance: Math.log1p(distance),
    isPreviousSentence: position !== 'laterSource' && distance === 0,
    isFirst: rank === 0,
    opensMessage: rank === 0 && sentence.index === 0,
    length: String(tokens.length),
    prefix: tokens[0].language === 'he' && getInnerPrefix(tokens[0]),
    hasDeterminer,
    isTaskNoun,
    isInTodo: todo.sources.includes(sentence),
    fitsVerb: tokens.some((token) => OBJECT_KINDS[act.action.category]?.includes(getTaskNounKind(token))),
    isPassenger: act.action.category === 'transport' && hasPhrase(tokens, RELATIVES),
    isEventName: context.occasions.listUpcoming(message).some(({ terms }) => terms.has(tokens[0].term)),
    isBareWord: tokens[0].language === 'en' && !isTaskNoun && !hasDeterminer,
    isVerb: isInflectedVerb(tokens[0]),
    mayBeVerb: tokens[0].verbs.length > 0,
    isName: context.chat.members.matchNameAt(sentence.tokens, start) !== null,
    isInQuestion: sentence.isQuestion,
    isInLongMessage: message.tokens.length > LONG_MESSAGE_LENGTH,
    agreement: hasPhrase(act.action.tokens, PLURAL_PRONOUNS) && (isPlural ? 'plural' : 'mismatch'),
  };
}
