import { DETERMINERS, MODALS } from '../acts/cues.js';
import { getTaskNounKind } from '../acts/task-nouns.js';
import { matchPhraseBefore } from '../text/phrases.js';
import { listPrecedingSentences } from './context.js';

const MAX_NOUN_PHRASE_LENGTH = 3;
const MAX_SCANNED_TOKEN_COUNT = 30;
const MAX_SOURCE_COUNT = 6;
const NEARBY_MESSAGE_COUNT = 60;
const LOCATIVE_PREPOSITION = /^(?:in|at|from|on|near|ליד|אצל)$/;
const PLURAL_ENDING = /(?:[^s]s|ים|ות)$/;
const PLURAL_PRONOUN = /^(?:them|em|those|these|אותם|אותן)$/;

const isInflectedVerb = (token) =>
  token.verbs.length > 0 && (token.language === 'he' || token.verbs[0].tense !== 'base');
const getPrefix = ({ normalized, term }) => normalized[normalized.indexOf(term.slice(0, -1)) - 1] ?? null;

function continuesNounPhrase(previous, token) {
  const prefix = token.language === 'he' && getPrefix(token);
  return (
    previous.separator === ' ' && !isInflectedVerb(previous) && !isInflectedVerb(token) && (!prefix || prefix === 'ה')
  );
}

/** Returns the runs of content words in `sentence` before `endOffset`, which stand in for its noun phrases. */
function listNounPhrases(sentence, position, distance, endOffset = sentence.endOffset) {
  const phrases = [];
  sentence.tokens.slice(0, MAX_SCANNED_TOKEN_COUNT).forEach((token, start, tokens) => {
    if (!token.term || token.endOffset > endOffset || matchPhraseBefore(tokens, start + 1, MODALS)) return;
    const words = phrases.at(-1)?.tokens;
    const continues = start > 0 && words?.at(-1) === tokens[start - 1] && continuesNounPhrase(tokens[start - 1], token);
    if (continues && words.length < MAX_NOUN_PHRASE_LENGTH) words.push(token);
    else phrases.push({ sentence, start, tokens: [token], position, distance, isFirst: phrases.length === 0 });
  });
  return phrases;
}

function getNounPhraseFeatures(
  { chat, turns },
  todo,
  { action },
  { sentence, start, tokens, position, distance, isFirst },
) {
  const { message } = sentence;
  const mentions = tokens
    .flatMap(({ term }) =>
      chat.termIndex.findMessages(term, message.index - NEARBY_MESSAGE_COUNT, message.index + NEARBY_MESSAGE_COUNT),
    )
    .filter((other) => other !== message);
  const hasPluralPronoun = action.tokens.some((token) => PLURAL_PRONOUN.test(token.normalized));
  return {
    position,
    distance: Math.log1p(distance),
    isFirst,
    isPreviousSentence: position !== 'laterSource' && distance === 0,
    opensMessage: isFirst && sentence.index === 0,
    length: String(tokens.length),
    prefix: tokens[0].language === 'he' ? getPrefix(tokens[0]) : null,
    hasDeterminer: matchPhraseBefore(sentence.tokens, start, DETERMINERS) !== null,
    followsPreposition: sentence.tokens
      .slice(Math.max(start - 2, 0), start)
      .some((token) => LOCATIVE_PREPOSITION.test(token.normalized)),
    isObjectOfTask: turns[message.index].acts.some(
      (other) => other.score > 0 && other.action.tokens.includes(tokens[0]),
    ),
    followsNumber: sentence.tokens[start - 1]?.kind === 'number',
    isTaskNoun: tokens.some(getTaskNounKind),
    isVerb: isInflectedVerb(tokens[0]),
    mayBeVerb: tokens[0].verbs.length > 0,
    isName: chat.members.matchNameAt(sentence.tokens, start) !== null,
    isInQuestion: sentence.isQuestion,
    isBySameSender: message.sender === todo.message.sender,
    isInLongMessage: message.tokens.length > 10,
    recurs: mentions.length > 0,
    recursOften: mentions.length > 2,
    recursInSource: mentions.some((other) =>
      todo.sources.slice(0, MAX_SOURCE_COUNT).some((source) => source.message === other),
    ),
    isRepeatedBySender: mentions.some(
      (other) => other.index > todo.message.index && other.sender === todo.message.sender,
    ),
    agreement:
      hasPluralPronoun && (tokens.some((token) => PLURAL_ENDING.test(token.normalized)) ? 'plural' : 'mismatch'),
  };
}

/**
 * Returns the noun phrase that the pronoun or missing object of `act` stands for, or null if none reaches
 * the log-odds `minScore`.
 * @returns {{ sentence: object, start: number, tokens: object[] } | null}
 */
export function findAntecedent(context, todo, act, minScore) {
  const { clause, verbToken, lemma, terms } = act.action;
  const { sentence } = clause;
  const laterSources = todo.sources
    .slice(0, MAX_SOURCE_COUNT)
    .filter((source) => source.message.index > sentence.message.index);
  const phrases = [
    ...listNounPhrases(sentence, 'sameSentence', 0, verbToken?.startOffset ?? clause.startOffset),
    ...listPrecedingSentences(context, sentence).flatMap((earlier, distance) =>
      listNounPhrases(earlier, earlier.message === sentence.message ? 'sameMessage' : 'earlierMessage', distance),
    ),
    ...laterSources.flatMap((source) => listNounPhrases(source, 'laterSource', 0)),
  ].filter(
    ({ tokens }) =>
      (!act.addressee || context.chat.members.matchNameAt(tokens, 0)?.sender !== act.addressee) &&
      !tokens.some((token) => terms.includes(token.term) || token.verbs.some((verb) => verb.lemma === lemma)),
  );
  return context.model.choose(
    'antecedent',
    todo,
    phrases,
    (phrase) => getNounPhraseFeatures(context, todo, act, phrase),
    minScore,
  );
}
