import { hasPrepositionPrefix } from '../../acts/anaphora.js';
import { getTaskNounKind, isUnprefixedTaskNoun } from '../../acts/task-nouns.js';
import { getLast } from '../../text/collections.js';
import { matchPhraseAt, matchPhraseBefore, skipPhrases } from '../../text/phrases.js';
import { getWordAt } from '../../text/tokens.js';
import { PARTICLES, PREDICATES, PREPOSITIONS } from '../title-cues.js';

const HEBREW_OBJECT_OPENING = /^(?:את|כמה|אם|מי|מה|\d+)$/;

/** Returns the reading of `tokens[index]` as a further verb of an action: "sign and return", "לקפוץ לקנות". */
export function findChainedVerb(tokens, index) {
  const token = tokens[index];
  if (token.verbs.length === 0) return undefined;
  if (token.language === 'en') return getWordAt(tokens, index - 1) === 'and' ? token.verbs[0] : undefined;
  // "ואורז" is rice.
  if (token.normalized.startsWith('ו')) return getTaskNounKind(token) ? undefined : token.verbs[0];
  return token.verbs.find(({ lemma }) => lemma === token.normalized);
}

/** Splits `tokens`, the words after the verb of `action`, into one `{ verb, start, end }` for each verb. */
export function splitVerbPhrases(action, tokens) {
  const phrases = [{ verb: action, start: 0, end: tokens.length }];
  for (let index = 0; action.lemma && index < tokens.length; index++) {
    const verb = findChainedVerb(tokens, index);
    if (!verb) continue;
    getLast(phrases).end = tokens[index].language === 'en' ? index - 1 : index;
    phrases.push({ verb, start: index + 1, end: tokens.length });
  }
  return phrases;
}

/** Tells whether `tokens[index]` is a preposition, or a Hebrew word with one as its prefix. */
export function isPrepositionAt(tokens, index) {
  const token = tokens[index];
  return (
    matchPhraseAt(tokens, index, PREPOSITIONS) !== null ||
    (token.language === 'he' && token.term !== null && hasPrepositionPrefix(token))
  );
}

/** Returns the index after the particles of a verb. Without a verb, "in" can only be a preposition. */
export const skipParticles = (tokens, { verb, start }) => (verb.lemma ? skipPhrases(tokens, start, PARTICLES) : start);

export function hasDirectObject(tokens, phrase) {
  const first = skipParticles(tokens, phrase);
  if (first >= phrase.end || (first === phrase.end - 1 && matchPhraseAt(tokens, first, PREDICATES))) return false;
  if (!isPrepositionAt(tokens, first)) return true;
  if (tokens[first].language !== 'he') return false;
  // A Hebrew object may follow a prepositional phrase: "לשלוח לדנה את הטופס".
  for (let index = first + 1; index < phrase.end; index++) {
    const isOpening = HEBREW_OBJECT_OPENING.test(tokens[index].normalized) || isUnprefixedTaskNoun(tokens[index]);
    if (isOpening && !matchPhraseBefore(tokens, index, PREPOSITIONS)) return true;
  }
  return false;
}

/** Tells whether none of the verbs of `action` has a direct object in `tokens`. */
export const lacksDirectObject = (action, tokens) =>
  !splitVerbPhrases(action, tokens).some((phrase) => hasDirectObject(tokens, phrase));
