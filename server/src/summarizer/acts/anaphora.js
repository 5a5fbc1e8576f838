import { getLast } from '../text/collections.js';
import { findPhrase, matchPhraseAt } from '../text/phrases.js';
import { findAmountIndex } from './amounts.js';
import { ADVERBIAL_OPENINGS, DEMONSTRATIVES, PRONOUNS } from './cues.js';
import { getTaskNounKind, isUnprefixedTaskNoun } from './task-nouns.js';

const MAX_ADVERBIAL_LENGTH = 2;
const TRANSITIVE_CATEGORIES = ['bring', 'transport', 'buy', 'book', 'send', 'prepare', 'maintain'];
const HEBREW_INTRANSITIVE_INFINITIVE = /^לה(?:ת(?!ק)|צט|גיע$)/;
const HEBREW_OBJECT_MARKER = /^(?:את|אותי|אותנו|אותך|אתכם)$/;
const HEBREW_PREPOSITION_PREFIX = /^[לבמ]/;

/** Tells whether the object in `tokens` is a pronoun or has no noun. */
export function isAnaphoric(tokens) {
  const termIndex = tokens.findIndex((token) => token.term);
  if (termIndex === -1) return findAmountIndex(tokens) === -1;
  return (
    findPhrase(tokens, PRONOUNS)?.start < termIndex ||
    (termIndex > 1 && matchPhraseAt(tokens, 0, DEMONSTRATIVES) !== null)
  );
}

/** Tells whether a Hebrew content word starts with ל, ב or מ as a preposition. */
export function hasPrepositionPrefix(token) {
  const { normalized, word } = token;
  if (!HEBREW_PREPOSITION_PREFIX.test(normalized) || isUnprefixedTaskNoun(token)) return false;
  return word.stem[0] !== normalized[0] || normalized.startsWith('מה') || getTaskNounKind(token) !== null;
}

/** "להחזירו" */
export function hasObjectSuffix(lemma, { normalized, language }) {
  return language === 'he' && normalized.length > lemma.length && normalized.startsWith(lemma.slice(0, -1));
}

/** Tells whether a known object is left out ("אביא לטיול", "I'll pick up from the shop") or is a suffix ("להחזירו"). */
export function hasImpliedObject({ lemma, category }, verbToken, tokens) {
  if (!verbToken) return false;
  const isTransitive = TRANSITIVE_CATEGORIES.includes(category) && !HEBREW_INTRANSITIVE_INFINITIVE.test(lemma);
  if (!isTransitive && verbToken.language !== 'he') return false;
  const start = tokens.findIndex((token) => !token.date);
  const startsWithPreposition = start !== -1 && matchPhraseAt(tokens, start, ADVERBIAL_OPENINGS) !== null;
  if (verbToken.language !== 'he') return startsWithPreposition;
  if (hasObjectSuffix(lemma, verbToken)) return true;
  const words = tokens.filter((token) => token.term);
  const endsWithVerb = getLast(words)?.verbs.length > 0 && getLast(words).normalized.startsWith('ו');
  if (endsWithVerb && (words.length === 1 || (words.length === 2 && words[0].normalized.startsWith('ל')))) return true;
  if (!isTransitive || words.length === 0 || tokens.some((token) => HEBREW_OBJECT_MARKER.test(token.normalized)))
    return false;
  const hasLaterObject = words.slice(1).some(isUnprefixedTaskNoun);
  return (
    !hasLaterObject &&
    (startsWithPreposition || (words.length <= MAX_ADVERBIAL_LENGTH && hasPrepositionPrefix(words[0])))
  );
}
