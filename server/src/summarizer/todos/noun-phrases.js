import { MODALS } from '../acts/cues.js';
import { getTaskNounKind, isUnprefixedTaskNoun } from '../acts/task-nouns.js';
import { matchPhraseBefore } from '../text/phrases.js';
import { findVerbReadings } from '../text/verbs.js';

const MAX_NOUN_PHRASE_LENGTH = 3;
const MAX_SCANNED_TOKEN_COUNT = 30;
const HEBREW_VERB_ENDING = /...(?:ו|תי)$/;
export const HEBREW_DEFINITE_PREFIX = /^[וש]?ה/;
const HEBREW_CONSTRUCT_ENDING = /(?<!ו)ת$/;
const HEBREW_PARTICLE = /^[בלו]...|^ש[הית]../;

/** @typedef {{ sentence: object, start: number, tokens: object[] }} NounPhrase `start` indexes `sentence.tokens`. */

const isSecondPersonPast = (word) => word.endsWith('ת') && findVerbReadings(`${word}י`).length > 0;

export function isInflectedVerb({ verbs, language, normalized }) {
  return language === 'he'
    ? verbs.length > 0 || HEBREW_VERB_ENDING.test(normalized) || isSecondPersonPast(normalized)
    : verbs.length > 0 && verbs[0].tense !== 'base';
}

function continuesNounPhrase(previous, token) {
  if (previous.separator !== ' ' || isInflectedVerb(previous) || isInflectedVerb(token)) return false;
  // An English noun phrase ends with its head.
  if (token.language === 'en')
    return [null, 'thing'].includes(getTaskNounKind(previous)) || getTaskNounKind(token) !== null;
  // After a definite Hebrew noun, an indefinite word is the predicate: "הברז דולף".
  const isPredicate = HEBREW_DEFINITE_PREFIX.test(previous.normalized) && !token.normalized.startsWith('ה');
  // "בתיקים טופס" is a place and then an object.
  const followsPlace =
    previous.normalized.startsWith('ב') &&
    !isUnprefixedTaskNoun(previous) &&
    !HEBREW_CONSTRUCT_ENDING.test(previous.normalized) &&
    isUnprefixedTaskNoun(token);
  return !isPredicate && !followsPlace && !HEBREW_PARTICLE.test(token.normalized);
}

/** Returns the runs of content words in `sentence` before `endOffset`, which stand in for its NounPhrases. */
export function listNounPhrases(sentence, endOffset = sentence.endOffset) {
  const phrases = [];
  sentence.tokens.slice(0, MAX_SCANNED_TOKEN_COUNT).forEach((token, start, tokens) => {
    if (!token.term || token.endOffset > endOffset || matchPhraseBefore(tokens, start + 1, MODALS)) return;
    const words = phrases.at(-1)?.tokens;
    const continues = start > 0 && words?.at(-1) === tokens[start - 1] && continuesNounPhrase(tokens[start - 1], token);
    if (continues && words.length < MAX_NOUN_PHRASE_LENGTH) words.push(token);
    else phrases.push({ sentence, start, tokens: [token] });
  });
  return phrases;
}
