import * as en from '../../languages/en/event-places.js';
import * as he from '../../languages/he/event-places.js';
import { getLast } from '../../text/collections.js';
import { normalizeWord } from '../../text/normalize.js';
import { compilePhrases, hasPhrase, matchPhraseAt } from '../../text/phrases.js';
import { collectTerms } from '../../text/spans.js';
import { createWordIdSet } from '../../text/word-ids.js';
import { getHebrewArticle } from '../words.js';

/**
 * @typedef {object} Place
 * @property {string} text
 * @property {string | null} host The member whose home it is.
 * @property {boolean} isDestination Follows "to", as a new venue does.
 * @property {boolean} hasAddedArticle `text` starts with the ה that a Hebrew preposition had absorbed.
 * @property {boolean} hasVenueNoun
 * @property {boolean} isRoute `text` has an origin and a destination: "Luton to Faro".
 * @property {number[]} terms
 * @property {number} confidence A value of CONFIDENCE.
 * @property {import('../../text/spans.js').Span} sentence
 * @property {number} startOffset
 * @property {number} endOffset
 */

export const CONFIDENCE = { GUESSED: 1, LIKELY: 2, CERTAIN: 3, LABELLED: 4 };
export const VENUE_NOUNS = compilePhrases(
  { venue: [...en.VENUE_NOUNS, ...he.VENUE_NOUNS], locality: he.LOCALITIES },
  { allowPrefixes: true },
);

const NON_PLACES = createWordIdSet([...en.NON_PLACES, ...he.NON_PLACES].map(normalizeWord));
const PLACE_MODIFIERS = createWordIdSet(en.PLACE_MODIFIERS);
const BUILDING_LETTER = /^[A-HJ-Z]$/;
const PLAIN_NUMBER = /^\d{1,4}$/;

export function matchVenueAt(tokens, index) {
  return matchPhraseAt(tokens, index, VENUE_NOUNS);
}

export function isPlaceWord({ date, wordId, term, kind, text }) {
  if (date || NON_PLACES[wordId]) return false;
  if (term !== null || PLACE_MODIFIERS[wordId]) return true;
  return kind === 'number' ? PLAIN_NUMBER.test(text) : text.length === 1 && BUILDING_LETTER.test(text);
}

/** Returns the Place that `tokens` of `clause` spell, without the Hebrew `prefix` of the first. */
export function createPlace({ message, sentence }, tokens, confidence, { prefix = '', isDestination = false } = {}) {
  const startOffset = tokens[0].startOffset + prefix.length;
  const { endOffset } = getLast(tokens);
  const article = getHebrewArticle(prefix, tokens[1]);
  const text = article + message.text.slice(startOffset, endOffset);
  return {
    text,
    terms: collectTerms(tokens),
    confidence,
    isDestination,
    hasAddedArticle: article !== '',
    hasVenueNoun: hasPhrase(tokens, VENUE_NOUNS),
    isRoute: false,
    host: null,
    sentence,
    startOffset,
    endOffset,
  };
}
