import { findPhrase, hasPhrase, matchPhraseAt, removePhrases } from '../text/phrases.js';
import {
  ACTION_TERMINATORS,
  COMPLEMENTIZERS,
  COMPOUNDS,
  CONJUNCTIONS,
  CURRENCIES,
  DEMONSTRATIVES,
  MARKERS,
  PREPOSITIONS,
  PRONOUNS,
  TITLE_NOISE,
} from './cues.js';
import { isConjunctionAt, readEnumeration } from './enumeration.js';
import { getImpliedLemma, getTaskNounKind, isUnprefixedTaskNoun } from './task-nouns.js';

const MAX_LINK_TERM_COUNT = 80;
const MAX_COMPLEMENTIZER_DISTANCE = 6;
const MAX_OBJECT_LENGTH = 24;
const MAX_ADVERBIAL_LENGTH = 2;
const CURRENCY_SYMBOL = /[£$€₪₹]/g;
const CLAUSE_TAKING_CATEGORIES = ['check', 'contact'];
const TRANSITIVE_CATEGORIES = ['bring', 'transport', 'buy', 'book', 'send', 'prepare', 'maintain'];
const HEBREW_REFLEXIVE_INFINITIVE = /^לה(?:ת(?!ק)|צט)/;
const TALLY_WORD = /^(?:of|מתוך)$/;
const HEBREW_OBJECT_MARKER = /^(?:את|אותי|אותנו|אותך|אתכם)$/;
const HEBREW_TEMPORAL_PREPOSITION = /^(?:לפני|אחרי)$/;
const HEBREW_SUBORDINATE_VERB = /^ש[הינתא].../;
const HEBREW_PURPOSE_PREFIX = /^[לו]/;
const ENGLISH_PURPOSE_WORD = /^(?:and|to)$/;
const HEBREW_PREPOSITION_PREFIX = /^[לבמ]/;
export const HEBREW_TEMPORAL_PREFIX = /^כש../;

/** Stands in for the verb of an Action that has none and gets none. */
export const STATEMENT = { category: 'statement' };

/**
 * What is to be done.
 * @typedef {object} Action
 * @property {string | null} lemma Null where the message has no verb.
 * @property {string} category A verb category, or 'statement' where `tokens` describe the task without a verb.
 * @property {object | null} verbToken
 * @property {object[]} tokens The words after the verb.
 * @property {string[]} terms
 * @property {string | null} nounTerm The term of the first task noun in `tokens`.
 * @property {string | null} nounKind
 * @property {boolean} isAnaphoric The object is a pronoun or is missing.
 * @property {object} clause
 */

export function isAmountAt(tokens, index) {
  const token = tokens[index];
  if (token.kind !== 'number' || token.date) return false;
  if (index > 1 && tokens[index - 2].kind === 'number' && TALLY_WORD.test(tokens[index - 1].normalized)) return false;
  const neighbours = tokens.slice(Math.max(index - 1, 0), index + 2);
  const isShare =
    token.text.length > 1 && ['perPerson', 'payment'].includes(matchPhraseAt(tokens, index + 1, MARKERS)?.label);
  return isShare || token.text.search(CURRENCY_SYMBOL) !== -1 || hasPhrase(neighbours, CURRENCIES);
}

export const findAmountIndex = (tokens) => tokens.findIndex((_, index) => isAmountAt(tokens, index));

/** Returns the terms of `tokens` and their numbers, since a payment is often known only by its amount. */
export function collectLinkTerms(tokens) {
  const terms = [];
  for (const token of tokens) {
    const isNumber = token.kind === 'number' && !token.date && token.text.length > 1;
    const term = isNumber ? token.text.replace(CURRENCY_SYMBOL, '') : token.term;
    if (term && terms.length < MAX_LINK_TERM_COUNT && !terms.includes(term)) terms.push(term);
  }
  return terms;
}

/** Like `collectLinkTerms` for a message or a sentence, whose own `terms` are usually the same. */
export function getSpanLinkTerms({ tokens, terms }) {
  const isSame = terms.length <= MAX_LINK_TERM_COUNT && !tokens.some((token) => token.kind === 'number');
  return isSame ? terms : collectLinkTerms(tokens);
}

/** Returns the index of the verb if "and VERB" in the tense of `verb` starts at `tokens[index]`, else -1. */
function findCoordinatedVerb(tokens, index, verb) {
  if (!isConjunctionAt(tokens, index)) return -1;
  const verbIndex = matchPhraseAt(tokens, index, CONJUNCTIONS)?.end ?? index;
  return tokens[verbIndex]?.verbs.some((reading) => reading.tense === verb.tense) ? verbIndex : -1;
}

const hasDate = (tokens) => tokens.some((token) => token.date);

function isAnaphoric(tokens) {
  const termIndex = tokens.findIndex((token) => token.term);
  if (termIndex === -1) return findAmountIndex(tokens) === -1;
  return (
    findPhrase(tokens, PRONOUNS)?.start < termIndex ||
    (termIndex > 1 && matchPhraseAt(tokens, 0, DEMONSTRATIVES) !== null)
  );
}

function hasPrepositionPrefix(token) {
  const { normalized, term } = token;
  if (!HEBREW_PREPOSITION_PREFIX.test(normalized) || isUnprefixedTaskNoun(token)) return false;
  return term[0] !== normalized[0] || normalized.startsWith('מה') || getTaskNounKind(token) !== null;
}

/** Tells whether a known object is left out ("אביא לטיול", "I'll pick up from the shop") or is a suffix ("להחזירו"). */
function hasImpliedObject({ lemma, category }, verbToken, tokens) {
  if (!verbToken) return false;
  const isTransitive = TRANSITIVE_CATEGORIES.includes(category) && !HEBREW_REFLEXIVE_INFINITIVE.test(lemma);
  const start = tokens.findIndex((token) => !token.date);
  const startsWithPreposition = start !== -1 && matchPhraseAt(tokens, start, PREPOSITIONS) !== null;
  if (verbToken.language !== 'he') return isTransitive && startsWithPreposition;
  if (verbToken.normalized.startsWith(lemma.slice(0, -1)) && verbToken.normalized.length > lemma.length) return true;
  const words = tokens.filter((token) => token.term);
  const endsWithVerb = words.at(-1)?.verbs.length > 0 && words.at(-1).normalized.startsWith('ו');
  if (endsWithVerb && (words.length === 1 || (words.length === 2 && words[0].normalized.startsWith('ל')))) return true;
  if (!isTransitive || words.length === 0 || tokens.some((token) => HEBREW_OBJECT_MARKER.test(token.normalized)))
    return false;
  const hasLaterObject = words.slice(1).some(isUnprefixedTaskNoun);
  return (
    !hasLaterObject &&
    (startsWithPreposition || (words.length <= MAX_ADVERBIAL_LENGTH && hasPrepositionPrefix(words[0])))
  );
}

/** "Sign the form and return it" is one task, and "book the hall today and order the cake by Friday" is two. */
function startsSecondTask(tokens, start, index, verb) {
  const verbIndex = findCoordinatedVerb(tokens, index, verb);
  if (verbIndex === -1) return false;
  const objects = [tokens.slice(start, index), tokens.slice(verbIndex + 1, verbIndex + MAX_OBJECT_LENGTH)];
  return objects.every((object) => hasDate(object) && !isAnaphoric(object) && object.some((token) => token.term));
}

function endsObject(tokens, index) {
  const token = tokens[index];
  if (token.date) return false;
  if (token.kind === 'emoji' || token.kind === 'url' || HEBREW_TEMPORAL_PREFIX.test(token.normalized)) return true;
  if (
    HEBREW_TEMPORAL_PREPOSITION.test(token.normalized) &&
    HEBREW_SUBORDINATE_VERB.test(tokens.at(index + 1)?.normalized)
  )
    return true;
  if (token.separator === '-' || !matchPhraseAt(tokens, index, ACTION_TERMINATORS)) return false;
  return index === 0 || !matchPhraseAt(tokens, index - 1, COMPOUNDS);
}

/** Returns the index in `tokens` after the object that begins at `start`. */
export function findObjectEnd(tokens, start, verb) {
  const maxEnd = Math.min(tokens.length, start + MAX_OBJECT_LENGTH);
  let end = start;
  // "Check if the hall is free" has a clause as its object, which its "if" and its subject do not end.
  const complementizer =
    CLAUSE_TAKING_CATEGORIES.includes(verb.category) &&
    findPhrase(tokens.slice(start, start + MAX_COMPLEMENTIZER_DISTANCE), COMPLEMENTIZERS);
  if (complementizer) end = Math.min(start + complementizer.end + 1, maxEnd);
  // "תדאגו שיהיה להם כובע"
  else if (verb.lemma === 'לדאוג' && start < maxEnd && tokens[start].normalized.startsWith('ש')) end++;
  while (end < maxEnd && !endsObject(tokens, end) && !startsSecondTask(tokens, start, end, verb)) end++;
  return end;
}

/** Returns the category of the verb that gives a verb of motion its purpose: "come early and put", "לנסוע לקחת". */
function findPurposeCategory({ category }, tokens) {
  if (category !== 'other') return undefined;
  // "להגיע עם כובע"
  if (tokens.some((token, index) => tokens[index - 1]?.normalized === 'עם' && getTaskNounKind(token) === 'supply'))
    return 'bring';
  const isPurpose = (token, index) =>
    token.verbs.length > 0 &&
    (token.language === 'he'
      ? HEBREW_PURPOSE_PREFIX.test(token.normalized)
      : ENGLISH_PURPOSE_WORD.test(tokens[index - 1]?.normalized));
  return tokens.find(isPurpose)?.verbs[0].category;
}

/** @returns {Action} */
export function createAction(clause, verb, tokens, verbToken = null) {
  const { lemma = null } = verb;
  const category = findPurposeCategory(verb, tokens) ?? verb.category;
  const words = removePhrases(tokens, TITLE_NOISE);
  const lacksObject =
    isAnaphoric(words) ||
    hasImpliedObject(verb, verbToken, words) ||
    (category !== verb.category && hasPhrase(tokens, PRONOUNS));
  const noun = tokens.find((token) => ![null, 'thing'].includes(getTaskNounKind(token)));
  return {
    lemma,
    category,
    verbToken,
    tokens,
    nounTerm: noun?.term ?? null,
    nounKind: noun ? getTaskNounKind(noun) : null,
    terms: collectLinkTerms(tokens),
    isAnaphoric: lacksObject,
    clause,
  };
}

/** Returns the Action of `verb` whose object is `clause.tokens[start..end]`, with any list that continues it. */
export function readAction(clause, verb, start, end = findObjectEnd(clause.tokens, start, verb)) {
  const tokens = clause.tokens.slice(start, end);
  const continuation = end === clause.tokens.length ? readEnumeration(clause) : [];
  return createAction(
    clause,
    verb,
    [...tokens, ...continuation.slice(0, findObjectEnd(continuation, 0, verb))],
    verb.lemma ? clause.tokens[start - 1] : null,
  );
}

/**
 * Returns the verb of `action` and those joined to it: "check" and "book" in "check the dates and book".
 * Without a verb, returns those that its nouns imply.
 */
export function listLemmas({ lemma, verbToken, tokens }) {
  if (!lemma) return tokens.map(getImpliedLemma).filter(Boolean);
  const tense = verbToken?.verbs[0]?.tense;
  const verbIndexes = tokens.map((_, index) => findCoordinatedVerb(tokens, index, { tense }));
  return [lemma, ...verbIndexes.filter((index) => index !== -1).map((index) => tokens[index].verbs[0].lemma)];
}
