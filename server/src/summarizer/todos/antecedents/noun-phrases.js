import { hasPrepositionPrefix } from '../../acts/anaphora.js';
import { AUXILIARIES, CURRENCIES, DETERMINERS, MODALS, RELATIVES, SUBJECTS } from '../../acts/cues.js';
import { getUtterance } from '../../acts/index.js';
import { isFirstName, matchPersonAt } from '../../acts/people.js';
import { getTaskNounKind, hasNounClass, isUnprefixedTaskNoun } from '../../acts/task-nouns.js';
import { CAPITALIZED_WORD, POSSESSIVE_ENDING } from '../../languages/en/grammar.js';
import { HEBREW_PLURAL_ENDING, HEBREW_PREPOSITION_PREFIX } from '../../languages/he/grammar.js';
import { getLast } from '../../text/collections.js';
import { matchPhraseAt, matchPhraseBefore } from '../../text/phrases.js';
import { getTokenAt, getWordAt } from '../../text/tokens.js';
import { findVerbReadings } from '../../text/verbs.js';
import {
  DESCRIPTION_OPENINGS,
  FAMILY_NAMES,
  HONORIFICS,
  MEASURES,
  PLACE_PREPOSITIONS,
  PREDICATES,
  PREPOSITIONS,
} from '../title-cues.js';

const MAX_ENGLISH_LENGTH = 4;
const MAX_HEBREW_LENGTH = 3;
const MAX_SCANNED_TOKEN_COUNT = 30;
const ENGLISH_PLURAL_ENDING = /[^su'’]s$|^(?:children|people)$/i;
const ENGLISH_PAST_ENDING = /...(?<!e)ed$/;
const HEBREW_PLURAL_CONSTRUCT_ENDING = /(?:ים|ות|י)$/;
const HEBREW_VERB_ENDING = /...(?:ו|תי)$/;
const HEBREW_DEFINITE_PREFIX = /^[וש]?מ?ה/;
const HEBREW_CONSTRUCT_ENDING = /(?<!ו)ת$/;
const HEBREW_PARTICLE = /^[בלו]...|^ש[הית]..|^מה../;

/**
 * A run of content words, which stands in for a parsed noun phrase.
 * @typedef {object} NounPhrase
 * @property {object} sentence
 * @property {number} start Indexes `sentence.tokens`.
 * @property {object[]} tokens
 * @property {string} previousWord The normalized word before it, or an empty string.
 * @property {object} head The last token in English, the first in Hebrew.
 * @property {string | null} kind The kind of its task noun.
 * @property {'name' | 'person' | 'organization' | 'thing'} referent A name is a person's or, if unknown, may be.
 * @property {boolean} hasDeterminer Includes the Hebrew article.
 * @property {boolean} followsPreposition
 * @property {boolean} isPlace
 * @property {boolean} isPlural
 */

const isSecondPersonPast = (word) => word[word.length - 1] === 'ת' && findVerbReadings(`${word}י`).length > 0;

function isInflectedVerb(token) {
  const { verbs, language, normalized } = token;
  if (language !== 'he') return verbs.length > 0 ? verbs[0].tense !== 'base' : ENGLISH_PAST_ENDING.test(normalized);
  const hasVerbForm = verbs.length > 0 || HEBREW_VERB_ENDING.test(normalized) || isSecondPersonPast(normalized);
  return hasVerbForm && !isUnprefixedTaskNoun(token) && !hasNounClass(token, 'person');
}

/** Tells whether `tokens[index]` is a unit ("£5 per child", "size 10") or describes whoever is addressed ("אתה היחיד"). */
function isDescriptionAt(tokens, index) {
  const isPriceUnit = index > 1 && tokens[index - 2].kind === 'number' && tokens[index - 1].normalized === 'a';
  const isMeasure = getTokenAt(tokens, index + 1)?.kind === 'number' && matchPhraseAt(tokens, index, MEASURES) !== null;
  return isPriceUnit || isMeasure || matchPhraseBefore(tokens, index, DESCRIPTION_OPENINGS) !== null;
}

/** Tells whether `tokens[index]` stands between a determiner and a noun, as in "the folding chairs". */
function isModifierAt(tokens, index) {
  const { language, separator } = tokens[index];
  const precedesNoun = language === 'en' && separator === ' ' && Boolean(getTokenAt(tokens, index + 1)?.term);
  return precedesNoun && matchPhraseBefore(tokens, index, DETERMINERS) !== null;
}

/** "The ivy touching the wires" */
const isParticipleAt = (tokens, index) =>
  getWordAt(tokens, index + 1) === 'the' && tokens[index].separator === ' ' && tokens[index].normalized.endsWith('ing');

function isNounAt(tokens, index) {
  const token = tokens[index];
  if (!token.term) return false;
  const isPredicate = matchPhraseAt(tokens, index, PREDICATES) !== null || isInflectedVerb(token);
  if (isPredicate ? !isModifierAt(tokens, index) : matchPhraseAt(tokens, index, MODALS)?.end === index + 1)
    return false;
  return !matchPhraseAt(tokens, index, CURRENCIES) && !isDescriptionAt(tokens, index) && !isParticipleAt(tokens, index);
}

/** Tells whether the noun `tokens[index]` is in the phrase of the noun before it. */
function continuesNounPhrase(tokens, index, members) {
  const previous = tokens[index - 1];
  const token = tokens[index];
  if (previous.separator !== ' ' && previous.separator !== '-') return false;
  // An English noun phrase ends with its head.
  if (token.language === 'en') {
    // In "the owner's number", a pronoun may stand for either.
    if (hasNounClass(previous, 'person') && POSSESSIVE_ENDING.test(previous.text)) return false;
    if (getTaskNounKind(token)) return true;
    if (CAPITALIZED_WORD.test(token.text) || members.matchNameAt(tokens, index))
      return CAPITALIZED_WORD.test(previous.text);
    const endsPhrase = token.separator !== ' ' || matchPhraseAt(tokens, index + 1, AUXILIARIES) !== null;
    return endsPhrase || (getTaskNounKind(previous) ?? 'thing') === 'thing';
  }
  if (HEBREW_PARTICLE.test(token.normalized) || isFirstName(previous) || matchPhraseAt(tokens, index - 1, FAMILY_NAMES))
    return false;
  // After a definite Hebrew noun, an indefinite word is the predicate: "הברז דולף".
  const isPredicate = token.normalized[0] !== 'ה' && HEBREW_DEFINITE_PREFIX.test(previous.normalized);
  // "בתיקים טופס" is a place and then an object.
  const followsAdverbial =
    HEBREW_PREPOSITION_PREFIX.test(previous.normalized) &&
    !isUnprefixedTaskNoun(previous) &&
    !HEBREW_CONSTRUCT_ENDING.test(previous.normalized) &&
    isUnprefixedTaskNoun(token);
  return !isPredicate && !followsAdverbial;
}

function hasPlacePrefix(token) {
  return token.normalized[0] === 'ב' && !isUnprefixedTaskNoun(token) && !isFirstName(token);
}

function classifyReferent(sentence, start, headIndex, members) {
  const { tokens } = sentence;
  const head = tokens[headIndex];
  const hasHonorific =
    (start > 0 && matchPhraseAt(tokens, start - 1, HONORIFICS)) ||
    (headIndex > start && matchPhraseAt(tokens, start, HONORIFICS));
  if (hasHonorific || matchPhraseAt(tokens, headIndex, FAMILY_NAMES)) return 'name';
  if (hasNounClass(head, 'person') || matchPhraseAt(tokens, headIndex, RELATIVES)) return 'person';
  if (hasNounClass(head, 'organization')) return 'organization';
  if (getTaskNounKind(head)) return 'thing';
  const isProperNoun = head.language === 'en' && headIndex > 0 && CAPITALIZED_WORD.test(head.text);
  // "Robin I've got one"
  const isVocative =
    start === 0 && head.language === 'en' && headIndex === 0 && matchPhraseAt(tokens, 1, SUBJECTS)?.label === 'speaker';
  if (isProperNoun || isVocative) return 'name';
  const isCommonNoun = getWordAt(tokens, start - 1) === 'the';
  return !isCommonNoun && matchPersonAt(sentence, start, members) ? 'name' : 'thing';
}

function hasPluralEnding({ language, normalized, text }, phraseLength) {
  if (language === 'en') return ENGLISH_PLURAL_ENDING.test(text);
  return (phraseLength > 1 ? HEBREW_PLURAL_CONSTRUCT_ENDING : HEBREW_PLURAL_ENDING).test(normalized);
}

/** @returns {NounPhrase} */
function createNounPhrase(sentence, start, end, members) {
  const tokens = sentence.tokens.slice(start, end);
  const isHebrew = tokens[0].language === 'he';
  const head = isHebrew ? tokens[0] : getLast(tokens);
  const referent = classifyReferent(sentence, start, isHebrew ? start : end - 1, members);
  const determiner =
    matchPhraseBefore(sentence.tokens, start, DETERMINERS) ?? matchPhraseAt(sentence.tokens, start, DETERMINERS);
  return {
    sentence,
    start,
    tokens,
    previousWord: getWordAt(sentence.tokens, start - 1),
    head,
    kind: getTaskNounKind(head) ?? getTaskNounKind(isHebrew ? getLast(tokens) : tokens[0]),
    referent,
    hasDeterminer: determiner !== null || (isHebrew && HEBREW_DEFINITE_PREFIX.test(head.normalized)),
    followsPreposition:
      matchPhraseBefore(sentence.tokens, determiner?.start ?? start, PREPOSITIONS) !== null ||
      (isHebrew && hasPrepositionPrefix(head)),
    isPlace:
      (isHebrew && referent !== 'name' && hasPlacePrefix(head)) ||
      matchPhraseBefore(sentence.tokens, start, PLACE_PREPOSITIONS) !== null,
    isPlural: referent !== 'name' && hasPluralEnding(head, tokens.length),
  };
}

function readNounPhrases(sentence, members) {
  const { tokens } = sentence;
  const tokenCount = Math.min(tokens.length, MAX_SCANNED_TOKEN_COUNT);
  const phrases = [];
  for (let start = 0, end = 1; start < tokenCount; start = end++) {
    if (!isNounAt(tokens, start) || matchPhraseAt(tokens, start, SUBJECTS)?.label === 'someone') continue;
    const maxLength = tokens[start].language === 'he' ? MAX_HEBREW_LENGTH : MAX_ENGLISH_LENGTH;
    const limit = Math.min(start + maxLength, tokenCount);
    while (end < limit && tokens[end].term && continuesNounPhrase(tokens, end, members) && isNounAt(tokens, end)) end++;
    phrases.push(createNounPhrase(sentence, start, end, members));
  }
  return phrases;
}

/** Returns the NounPhrases of `sentence`. The result must not be modified. */
export function listNounPhrases(context, sentence) {
  const utterance = getUtterance(context, sentence);
  return (utterance.nounPhrases ??= readNounPhrases(sentence, context.chat.members));
}
