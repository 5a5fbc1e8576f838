import { hasObjectSuffix, hasPrepositionPrefix } from '../acts/anaphora.js';
import { DEMONSTRATIVES, DETERMINERS, PRONOUNS } from '../acts/cues.js';
import { isFirstName } from '../acts/people.js';
import { isUnprefixedTaskNoun } from '../acts/task-nouns.js';
import { matchPhraseAs, matchPhraseAt, matchPhraseBefore, skipPhrases } from '../text/phrases.js';
import {
  COUNTERPART_PRONOUNS,
  OBJECT_CLASSES,
  PARTICLES,
  PREDICATES,
  PREPOSITIONS,
  PRONOUN_CLASSES,
} from './title-cues.js';

const INTRANSITIVE_CATEGORIES = ['other', 'pay'];
const HEBREW_OBJECT_OPENING = /^(?:את|כמה|אם|מי|מה|\d+)$/;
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

/** Returns the reading of `tokens[index]` as a further verb of an action: "sign and return", "לקפוץ לקנות". */
export function findChainedVerb(tokens, index) {
  const token = tokens[index];
  if (token.verbs.length === 0) return undefined;
  if (token.language === 'en') return tokens[index - 1]?.normalized === 'and' ? token.verbs[0] : undefined;
  if (isUnprefixedTaskNoun({ normalized: token.forms[1] })) return undefined;
  return token.normalized.startsWith('ו')
    ? token.verbs[0]
    : token.verbs.find(({ lemma }) => lemma === token.normalized);
}

/** Splits `tokens`, the words after the verb of `action`, into one `{ verb, start, end }` for each verb. */
function splitVerbPhrases(action, tokens) {
  const phrases = [{ verb: action, start: 0, end: tokens.length }];
  for (let index = 0; action.lemma && index < tokens.length; index++) {
    const verb = findChainedVerb(tokens, index);
    if (!verb) continue;
    phrases.at(-1).end = tokens[index].language === 'en' ? index - 1 : index;
    phrases.push({ verb, start: index + 1, end: tokens.length });
  }
  return phrases;
}

/** Tells whether `tokens[index]` is a preposition, or a Hebrew word with one as its prefix. */
export function isPrepositionAt(tokens, index) {
  const token = tokens[index];
  return matchPhraseAt(tokens, index, PREPOSITIONS) !== null || (token.term !== null && hasPrepositionPrefix(token));
}

/** Returns the index after the particles of a verb. Without a verb, "in" can only be a preposition. */
const skipParticles = (tokens, { verb, start }) => (verb.lemma ? skipPhrases(tokens, start, PARTICLES) : start);

function hasDirectObject(tokens, phrase) {
  const first = skipParticles(tokens, phrase);
  if (first >= phrase.end || (first === phrase.end - 1 && matchPhraseAt(tokens, first, PREDICATES))) return false;
  if (!isPrepositionAt(tokens, first)) return true;
  // A Hebrew object may follow a prepositional phrase: "לשלוח לדנה את הטופס".
  const startsObject = (token, index) =>
    index > first &&
    index < phrase.end &&
    !matchPhraseBefore(tokens, index, PREPOSITIONS) &&
    (HEBREW_OBJECT_OPENING.test(token.normalized) || isUnprefixedTaskNoun(token));
  return tokens[first].language === 'he' && tokens.some(startsObject);
}

/** Tells whether none of the verbs of `action` has a direct object in `tokens`. */
export const lacksDirectObject = (action, tokens) =>
  !splitVerbPhrases(action, tokens).some((phrase) => hasDirectObject(tokens, phrase));

/** Matches a pronoun, but not the same word before a noun: "her coat", "משהו קטן". */
function matchPronounAt(tokens, index) {
  const pronoun = matchPhraseAt(tokens, index, PRONOUNS);
  if (pronoun && tokens[index].normalized !== 'משהו') return pronoun;
  const match = pronoun ?? matchPhraseAt(tokens, index, DEMONSTRATIVES);
  if (!match || tokens[match.end]?.term || tokens[match.end]?.normalized === 'of') return null;
  // "A big one", "כל אחד"
  const isModified = index > 0 && tokens[index - 1].term !== null && !findChainedVerb(tokens, index - 1);
  return isModified || tokens[index - 1]?.normalized.endsWith('כל') ? null : match;
}

function createGap(tokens, phrase, { start, end }) {
  const { verb } = phrase;
  const pronounClass = (end > start && matchPhraseAt(tokens, start, PRONOUN_CLASSES)?.label) || null;
  // "Give them a call", "לסגור איתו"
  const isCounterpart =
    end > start &&
    (matchPhraseAt(tokens, start, COUNTERPART_PRONOUNS) !== null ||
      (tokens[start].language === 'en' &&
        INDIRECT_OBJECT_CLASSES.includes(pronounClass) &&
        matchPhraseAt(tokens, end, DETERMINERS) !== null));
  const verbClass = verb.lemma && matchPhraseAs(verb.lemma, tokens, phrase.start - 1, OBJECT_CLASSES)?.label;
  return { start, end, verb, pronounClass, objectClass: isCounterpart ? 'counterpart' : (verbClass ?? null) };
}

/** Returns the Gap of the first pronoun in `phrase` that no noun before it in `tokens` can stand for, or null. */
function findPronounGap(tokens, phrase, followsObject) {
  let followsNoun = followsObject;
  for (let index = phrase.start; index < phrase.end; index++) {
    const pronoun = matchPronounAt(tokens, index);
    if (pronoun) {
      const gap = createGap(tokens, phrase, pronoun);
      // "At yours" is a place.
      const isPlace = gap.pronounClass === null && matchPhraseBefore(tokens, index, PREPOSITIONS) !== null;
      if (PERSONAL_CLASSES.includes(gap.pronounClass)) return tokens.slice(0, index).some(isFirstName) ? null : gap;
      return followsNoun || isPlace ? null : gap;
    }
    followsNoun ||= tokens[index].term !== null;
  }
  return null;
}

const isHebrewAdverbial = (token) =>
  token.language === 'he' && (!token.term || token.verbs.length > 0 || hasPrepositionPrefix(token));

/** Returns the Gap in `tokens`, the words after the verb of `action`, or null if they have none. */
export function findGap(action, tokens) {
  if (action.category === 'statement') return null;
  const phrases = splitVerbPhrases(action, tokens);
  if (action.verbToken && hasObjectSuffix(action.lemma, action.verbToken))
    return createGap(tokens, phrases[0], { start: 0, end: 0 });
  let hasObject = false;
  for (const phrase of phrases) {
    const gap = findPronounGap(tokens, phrase, hasObject);
    if (gap) return gap;
    hasObject ||= hasDirectObject(tokens, phrase);
  }
  const last = phrases.at(-1);
  // "Book your own"
  if (tokens.at(-1)?.normalized === 'own') return createGap(tokens, last, { start: last.end, end: last.end });
  const isOmitted =
    !hasObject &&
    (action.isAnaphoric ||
      (phrases.length > 1 && !action.nounKind) ||
      tokens.length === 0 ||
      (action.category === 'bring' && tokens.every(isHebrewAdverbial)));
  if (!isOmitted || INTRANSITIVE_CATEGORIES.includes(last.verb.category)) return null;
  const index = skipParticles(tokens, last);
  const gap = createGap(tokens, last, { start: index, end: index });
  // A call to drive or to escort needs no passenger.
  return gap.objectClass === 'none' || gap.objectClass === 'passenger' ? null : gap;
}
