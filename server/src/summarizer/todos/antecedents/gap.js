import { hasObjectSuffix, hasPrepositionPrefix } from '../../acts/anaphora.js';
import { DEMONSTRATIVES, DETERMINERS, PRONOUNS, VERB_COMPLEMENTS } from '../../acts/cues.js';
import { isFirstName } from '../../acts/people.js';
import { CAPITALIZED_WORD } from '../../languages/en/grammar.js';
import { getLast } from '../../text/collections.js';
import { matchPhraseAs, matchPhraseAt, matchPhraseBefore, skipPhrases } from '../../text/phrases.js';
import { getTokenAt, getWordAt } from '../../text/tokens.js';
import { COUNTERPART_PRONOUNS, OBJECT_CLASSES, PREPOSITIONS, PRONOUN_CLASSES } from '../title-cues.js';
import { findChainedVerb, hasDirectObject, skipParticles, splitVerbPhrases } from './verb-phrases.js';

const INTRANSITIVE_CATEGORIES = ['other', 'pay'];
const PERSONAL_CLASSES = ['man', 'woman'];
const INDIRECT_OBJECT_CLASSES = [...PERSONAL_CLASSES, 'plural', null];

/**
 * The pronoun or the missing object in the words of an action.
 * @typedef {object} Gap
 * @property {number} start
 * @property {number} end Equals `start` for a missing object.
 * @property {{ lemma: string | null, category: string }} verb The verb that governs it.
 * @property {string | null} pronounClass A label of PRONOUN_CLASSES.
 * @property {string | null} objectClass A label of OBJECT_CLASSES.
 */

/** Matches a pronoun, but not the same word before a noun: "her coat", "משהו קטן". */
function matchPronounAt(tokens, index) {
  const pronoun = matchPhraseAt(tokens, index, PRONOUNS);
  if (pronoun && tokens[index].normalized !== 'משהו') return pronoun;
  const match = pronoun ?? matchPhraseAt(tokens, index, DEMONSTRATIVES);
  if (!match || getTokenAt(tokens, match.end)?.term || getWordAt(tokens, match.end) === 'of') return null;
  // "A big one", "כל אחד"
  const isModified = index > 0 && tokens[index - 1].term !== null && !findChainedVerb(tokens, index - 1);
  return isModified || getWordAt(tokens, index - 1).endsWith('כל') ? null : match;
}

/** Tells whether a pronoun is whoever is dealt with, whatever the verb: "give them a call", "לסגור איתו". */
function isCounterpart(tokens, { start, end }, pronounClass) {
  if (tokens[start].language === 'he') return matchPhraseAt(tokens, start, COUNTERPART_PRONOUNS) !== null;
  return INDIRECT_OBJECT_CLASSES.includes(pronounClass) && matchPhraseAt(tokens, end, DETERMINERS) !== null;
}

/** @returns {Gap} */
function createGap(tokens, { verb, start: objectStart }, { start, end }) {
  const isPronoun = end > start;
  const pronounClass = (isPronoun && matchPhraseAt(tokens, start, PRONOUN_CLASSES)?.label) || null;
  const objectClass =
    isPronoun && isCounterpart(tokens, { start, end }, pronounClass)
      ? 'counterpart'
      : (matchPhraseAs(verb.lemma, tokens, objectStart - 1, OBJECT_CLASSES)?.label ?? null);
  return { start, end, verb, pronounClass, objectClass };
}

const isName = (token) => isFirstName(token) || (token.term !== null && CAPITALIZED_WORD.test(token.text));

/** Tells whether a pronoun can stand for one of `tokens[start..end]`, unlike the name or the verb in "ring Dana to book it". */
function hasNoun(tokens, start, end) {
  for (let index = start; index < end; index++) {
    const token = tokens[index];
    const isInfinitive = token.verbs.length > 0 && getWordAt(tokens, index - 1) === 'to';
    if (token.term && !isInfinitive && !(token.language === 'en' && isName(token))) return true;
  }
  return false;
}

/** Returns the Gap of the first pronoun in `phrase` that no noun before it in `tokens` can stand for, or null. */
function findPronounGap(tokens, phrase, followsObject) {
  const start = skipPhrases(tokens, phrase.start, VERB_COMPLEMENTS);
  for (let index = start; index < phrase.end; index++) {
    const pronoun = tokens[index].term === null && matchPronounAt(tokens, index);
    if (!pronoun) continue;
    const gap = createGap(tokens, phrase, pronoun);
    if (PERSONAL_CLASSES.includes(gap.pronounClass)) return tokens.slice(0, index).some(isName) ? null : gap;
    // "At yours" is a place.
    const isPlace = gap.pronounClass === null && matchPhraseBefore(tokens, index, PREPOSITIONS) !== null;
    return followsObject || isPlace || hasNoun(tokens, start, index) ? null : gap;
  }
  return null;
}

const isHebrewAdverbial = (token) =>
  token.language === 'he' && (!token.term || token.verbs.length > 0 || hasPrepositionPrefix(token));

/** Tells whether an action without a direct object leaves one out, unlike "register on the site". */
function impliesObject({ isAnaphoric, nounKind, category }, tokens, verbPhrases) {
  if (isAnaphoric || tokens.length === 0) return true;
  return (verbPhrases.length > 1 && !nounKind) || (category === 'bring' && tokens.every(isHebrewAdverbial));
}

/** Returns the Gap in `tokens`, the words after the verb of `action`, or null if they have none. */
export function findGap(action, tokens) {
  if (action.category === 'statement') return null;
  const phrases = splitVerbPhrases(action, tokens);
  if (action.verbToken && hasObjectSuffix(action.lemma, action.verbToken))
    return createGap(tokens, phrases[0], { start: 0, end: 0 });
  // "אשלם לו"
  const payee = action.category === 'pay' && tokens.length === 1 && matchPhraseAt(tokens, 0, COUNTERPART_PRONOUNS);
  if (payee) return createGap(tokens, phrases[0], payee);
  let hasObject = false;
  for (const phrase of phrases) {
    const gap = findPronounGap(tokens, phrase, hasObject);
    if (gap) return gap;
    hasObject ||= hasDirectObject(tokens, phrase);
  }
  const last = getLast(phrases);
  // "Book your own"
  if (getWordAt(tokens, tokens.length - 1) === 'own')
    return createGap(tokens, last, { start: last.end, end: last.end });
  if (hasObject || !impliesObject(action, tokens, phrases) || INTRANSITIVE_CATEGORIES.includes(last.verb.category))
    return null;
  const index = skipParticles(tokens, last);
  const gap = createGap(tokens, last, { start: index, end: index });
  // A call to drive or to escort needs no passenger.
  return gap.objectClass === 'none' || gap.objectClass === 'passenger' ? null : gap;
}
