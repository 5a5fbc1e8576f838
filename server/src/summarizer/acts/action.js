import { hasPhrase, removePhrases, skipPhrases } from '../text/phrases.js';
import { getWordAt } from '../text/tokens.js';
import { hasImpliedObject, isAnaphoric } from './anaphora.js';
import { PRONOUNS, TITLE_NOISE, VERB_COMPLEMENTS } from './cues.js';
import { readEnumeration } from './enumeration.js';
import { collectLinkTerms } from './link-terms.js';
import { findCoordinatedVerb, findObjectEnd } from './object-end.js';
import { getImpliedLemma, getTaskNounKind, hasNounClass } from './task-nouns.js';

const ARRIVAL_LEMMAS = ['come', 'arrive', 'לבוא', 'להגיע', 'להתייצב', 'להתלבש'];
const HEBREW_PURPOSE_PREFIX = /^[לו]/;
const ENGLISH_PURPOSE_WORD = /^(?:and|to)$/;

/**
 * What is to be done.
 * @typedef {object} Action
 * @property {string | null} lemma Null where the message has no verb.
 * @property {string} category A verb category, or 'statement' where `tokens` describe the task without a verb.
 * @property {object | null} verbToken
 * @property {object[]} tokens The words after the verb.
 * @property {number[]} terms
 * @property {number | null} nounTerm The term of the first task noun in `tokens`.
 * @property {string | null} nounKind
 * @property {boolean} isAnaphoric The object is a pronoun or is missing.
 * @property {object} clause
 */

/** Returns the category of the verb that gives a verb of motion its purpose: "come early and put", "לנסוע לקחת". */
function findPurposeCategory({ lemma, category }, tokens) {
  if (category !== 'other') return undefined;
  // "להגיע עם כובע", "come in uniform"
  const isBrought = (token, index) =>
    (getWordAt(tokens, index - 1) === 'עם' && getTaskNounKind(token) === 'supply') ||
    (ARRIVAL_LEMMAS.includes(lemma) && hasNounClass(token, 'clothing'));
  if (tokens.some(isBrought)) return 'bring';
  const isPurpose = (token, index) =>
    token.verbs.length > 0 &&
    (token.language === 'he'
      ? HEBREW_PURPOSE_PREFIX.test(token.normalized)
      : ENGLISH_PURPOSE_WORD.test(getWordAt(tokens, index - 1)));
  return tokens.find(isPurpose)?.verbs[0].category;
}

const isTaskSignal = (token) => (getTaskNounKind(token) ?? 'thing') !== 'thing';

/** @returns {Action} */
export function createAction(clause, verb, tokens, verbToken = null) {
  const { lemma = null } = verb;
  const category = findPurposeCategory(verb, tokens) ?? verb.category;
  const words = removePhrases(tokens, TITLE_NOISE);
  const lacksObject =
    isAnaphoric(words.slice(skipPhrases(words, 0, VERB_COMPLEMENTS))) ||
    hasImpliedObject(verb, verbToken, words) ||
    (category !== verb.category && hasPhrase(tokens, PRONOUNS));
  const noun = tokens.find(isTaskSignal);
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
  const endsClause = clause.tokens.findLastIndex((token) => token.kind !== 'emoji') < end;
  const continuation = endsClause ? readEnumeration(clause, verb, tokens) : [];
  return createAction(
    clause,
    verb,
    continuation.length > 0 ? [...tokens, ...continuation.slice(0, findObjectEnd(continuation, 0, verb))] : tokens,
    verb.lemma ? clause.tokens[start - 1] : null,
  );
}

/**
 * Returns the verb of `action` and those joined to it: "check" and "book" in "check the dates and book".
 * Without a verb, returns those that its nouns imply.
 */
export function listLemmas({ lemma, verbToken, tokens }) {
  if (!lemma) return tokens.map(getImpliedLemma).filter(Boolean);
  const lemmas = [lemma];
  for (let index = 0; verbToken?.verbs.length > 0 && index < tokens.length; index++) {
    const verbIndex = findCoordinatedVerb(tokens, index, verbToken.verbs[0]);
    if (verbIndex !== -1) lemmas.push(tokens[verbIndex].verbs[0].lemma);
  }
  return lemmas;
}
