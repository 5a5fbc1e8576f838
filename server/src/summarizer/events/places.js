import * as en from '../languages/en/event-places.js';
import * as he from '../languages/he/event-places.js';
import { normalizeWord } from '../text/normalize.js';
import { compilePhrases, matchPhraseAt } from '../text/phrases.js';
import { collectTerms, sliceText } from '../text/spans.js';
import { extendRight, isCapitalized } from './words.js';

/**
 * @typedef {object} Place
 * @property {string} text
 * @property {string[]} terms
 * @property {number} confidence A value of CONFIDENCE.
 */

export const CONFIDENCE = { GUESSED: 1, LIKELY: 2, CERTAIN: 3, LABELLED: 4 };

const MAX_PLACE_LENGTH = 5;
const MAX_HEBREW_MODIFIER_COUNT = 3;
const LOCATION_PIN = '📍';
const DETERMINERS = new Set(['the', 'our', 'a']);
const HEBREW_LOCATIVE = /^ו?ב(?=..)/;
const HEBREW_PHRASE_START = /^[ולש]|^מה/;

const LANGUAGES = { en, he };
const VENUE_NOUNS = compilePhrases([...en.VENUE_NOUNS, ...he.VENUE_NOUNS], { allowPrefixes: true });
const OWN_HOME = compilePhrases([...en.OWN_HOME, ...he.OWN_HOME]);
const PREPOSITIONS = new Set([...en.PLACE_PREPOSITIONS, ...he.PLACE_PREPOSITIONS]);
const LOCATIVE_PREPOSITIONS = new Set([...en.LOCATIVE_PREPOSITIONS, ...he.LOCATIVE_PREPOSITIONS]);
const LABELS = new Set([...en.PLACE_LABELS, ...he.PLACE_LABELS]);
const NON_PLACES = new Set([...en.NON_PLACES, ...he.NON_PLACES].map(normalizeWord));

const isVenueAt = (tokens, index) => matchPhraseAt(tokens, index, VENUE_NOUNS) !== null;
const hasVenueNoun = (tokens) => tokens.some((token, index) => isVenueAt(tokens, index));

function isPlaceWord(token) {
  if (token.date || NON_PLACES.has(token.normalized)) return false;
  return (
    token.term !== null ||
    token.kind === 'number' ||
    (token.text.length === 1 && token.text !== 'I' && isCapitalized(token))
  );
}

function isHebrewModifier(token) {
  if (token.normalized === 'של') return true;
  if (!isPlaceWord(token)) return false;
  if (isVenueAt([token], 0)) return !token.normalized.startsWith('ו');
  return (
    token.verbs.length === 0 && !HEBREW_PHRASE_START.test(token.normalized) && !HEBREW_LOCATIVE.test(token.normalized)
  );
}

function createPlace({ message }, tokens, confidence, prefixLength = 0) {
  const words = tokens.at(-1).isStopWord && tokens.length > 1 ? tokens.slice(0, -1) : tokens;
  return { text: sliceText(message, words).slice(prefixLength), terms: collectTerms(words), confidence };
}

/** Matches "Venue: …" and "📍 …", which run to the end of the sentence. */
function matchLabelledPlace(clause, index) {
  const label = clause.tokens[index];
  const isLabel =
    label.text === LOCATION_PIN || (index === 0 && LABELS.has(label.normalized) && label.separator.includes(':'));
  if (!isLabel) return null;
  const tokens = clause.sentence.tokens.filter(
    (token) => token.startOffset > label.startOffset && token.kind !== 'url' && token.kind !== 'emoji' && !token.date,
  );
  return tokens.length > 0 && !LABELS.has(tokens[0].normalized)
    ? createPlace(clause, tokens, CONFIDENCE.LABELLED)
    : null;
}

/** Matches "at ours" and "אצלי", and names the writer, since a reader of the digest cannot tell who that is. */
function matchOwnHome({ tokens, message }, index, members) {
  const match = matchPhraseAt(tokens, index, OWN_HOME);
  if (!match) return null;
  const text = LANGUAGES[tokens[index].language].formatHome(members.getFirstName(message.sender) ?? message.sender);
  return { text, terms: [], confidence: CONFIDENCE.LIKELY };
}

/** Matches "in the main hall", "at Jump Barn" and "אצל סבתא". */
function matchPrepositionalPlace(clause, index) {
  const { tokens } = clause;
  const preposition = tokens[index];
  const isLocative = LOCATIVE_PREPOSITIONS.has(preposition.normalized) || preposition.separator.includes('@ ');
  if (!isLocative && !PREPOSITIONS.has(preposition.normalized)) return null;
  const start = index + (DETERMINERS.has(tokens[index + 1]?.normalized) ? 2 : 1);
  if (start >= tokens.length || !isPlaceWord(tokens[start])) return null;

  if (preposition.language === 'he') {
    const words = tokens.slice(index, extendRight(tokens, start + 1, MAX_HEBREW_MODIFIER_COUNT, isHebrewModifier));
    return isLocative || isVenueAt(tokens, start) ? createPlace(clause, words, CONFIDENCE.LIKELY) : null;
  }
  const words = trimToName(tokens.slice(start, extendRight(tokens, start + 1, MAX_PLACE_LENGTH, isPlaceWord)));
  if (hasVenueNoun(words)) return createPlace(clause, words, isLocative ? CONFIDENCE.CERTAIN : CONFIDENCE.LIKELY);
  if (!isLocative || words.every((token) => token.kind === 'number')) return null;
  if (words.some(isCapitalized)) return createPlace(clause, words, CONFIDENCE.CERTAIN);
  return preposition.normalized === 'at' ? createPlace(clause, words, CONFIDENCE.GUESSED) : null;
}

/** Drops the words after the last venue noun, proper name or number: the "tonight" of "main hall tonight". */
function trimToName(words) {
  const lastIndex = words.findLastIndex(
    (token, index) => isVenueAt(words, index) || isCapitalized(token) || token.kind === 'number',
  );
  return lastIndex === -1 ? words : words.slice(0, lastIndex + 1);
}

/** Matches "בלובי", "במועדון של הצופים", and any other word with the prefix ב right after a date. */
function matchHebrewLocative(clause, index) {
  const { tokens } = clause;
  const token = tokens[index];
  const [prefix] = HEBREW_LOCATIVE.exec(token.normalized) ?? [];
  if (!prefix || !isPlaceWord(token) || VENUE_NOUNS.root.children.has(token.normalized)) return null;
  const venue = matchPhraseAt(tokens, index, VENUE_NOUNS);
  if (!venue && (!tokens[index - 1]?.date || token.verbs.length > 0)) return null;
  const words = tokens.slice(
    index,
    extendRight(tokens, venue?.end ?? index + 1, MAX_HEBREW_MODIFIER_COUNT, isHebrewModifier),
  );
  return createPlace(clause, words, venue ? CONFIDENCE.CERTAIN : CONFIDENCE.GUESSED, prefix.length);
}

/** Matches a clause that is nothing but a place, as in "16th, 8pm, the Plough". */
function matchBarePlace(clause, index) {
  const { tokens, sentence, language } = clause;
  if (index > 0 ? !tokens[index - 1].date : clause === sentence.message.clauses[0] && sentence.clauses.length === 1)
    return null;
  const hasArticle = tokens[index].normalized === 'the';
  const start = index + Number(hasArticle);
  if (start === tokens.length || !isPlaceWord(tokens[start])) return null;
  const end = extendRight(tokens, start + 1, MAX_PLACE_LENGTH, language === 'he' ? isHebrewModifier : isPlaceWord);
  if (end < tokens.length && !tokens[end].date) return null;
  const words = tokens.slice(start, end);
  if (language === 'he')
    return VENUE_NOUNS.root.children.has(words[0].normalized) ? createPlace(clause, words, CONFIDENCE.CERTAIN) : null;
  if (hasVenueNoun(words) && trimToName(words).length === words.length)
    return createPlace(clause, words, CONFIDENCE.LIKELY);
  const followsDate = sentence.dates[0]?.endOffset <= words[0].startOffset;
  return followsDate && words.every(isCapitalized)
    ? createPlace(clause, words, hasArticle ? CONFIDENCE.LIKELY : CONFIDENCE.GUESSED)
    : null;
}

const MATCHERS = [matchLabelledPlace, matchOwnHome, matchPrepositionalPlace, matchHebrewLocative, matchBarePlace];

/** Returns every candidate Place of `sentence`, in order. */
export function findPlaces(sentence, members) {
  const places = [];
  for (const clause of sentence.clauses) {
    for (let index = 0; index < clause.tokens.length; index++) {
      for (const matchPlace of MATCHERS) {
        const place = matchPlace(clause, index, members);
        if (place) places.push(place);
      }
    }
  }
  return places;
}
