import {
  DETERMINERS,
  DIRECTION_PREPOSITIONS,
  LOCATIVE_PREPOSITIONS,
  VENUE_SUBJECTS,
} from '../../languages/en/event-places.js';
import { extendRight, isCapitalized, POSSESSIVE_ENDING } from '../words.js';
import { CONFIDENCE, createPlace, isPlaceWord, matchVenueAt } from './place.js';

const MAX_MODIFIER_COUNT = 5;
const VERB_ENDING = /(?:es|ed|ing)$/;
const PREPOSITIONS = new Set([...LOCATIVE_PREPOSITIONS, ...DIRECTION_PREPOSITIONS]);
const CLAUSE_OPENERS = ['ok', 'so', 'right', 'fine', 'and'];
const CONFIRMING_ENDINGS = ['', 'then', 'it is'];

const hasVenueNoun = (words) => words.some((word, index) => matchVenueAt(words, index));

/** Reads the noun phrase at `tokens[index]`, without its determiner and without a verb that follows it. */
function readNounPhrase(tokens, index) {
  const start = DETERMINERS.includes(tokens[index]?.normalized) ? index + 1 : index;
  if (start >= tokens.length || !isPlaceWord(tokens[start])) return [];
  const words = tokens.slice(start, extendRight(tokens, start + 1, MAX_MODIFIER_COUNT, isPlaceWord));
  const nameEnds = words.map((word, wordIndex) => {
    const isProperName = isCapitalized(word) || word.kind === 'number';
    return matchVenueAt(words, wordIndex)?.end ?? (isProperName ? wordIndex + 1 : 0);
  });
  return words.slice(0, Math.max(...nameEnds) || words.length);
}

function ratePrepositionalPlace(preposition, words, followsDate) {
  const isAt = preposition.normalized === 'at' || preposition.separator.includes('@ ');
  const isLocative = isAt || LOCATIVE_PREPOSITIONS.includes(preposition.normalized);
  if (hasVenueNoun(words)) return isLocative || followsDate ? CONFIDENCE.CERTAIN : CONFIDENCE.GUESSED;
  if (words.every((word) => word.kind === 'number')) return null;
  if (isLocative && words[0].normalized === 'number') return CONFIDENCE.LIKELY;
  if (isLocative && words.some(isCapitalized)) return CONFIDENCE.CERTAIN;
  if (followsDate && preposition.normalized !== 'to') return CONFIDENCE.LIKELY;
  const isFullName = words.length > 1 && words.every(isCapitalized);
  return isAt || (preposition.normalized === 'to' && isFullName) ? CONFIDENCE.GUESSED : null;
}

/** Matches "in the main hall" and "at Jump Barn". */
function matchPrepositionalPlace(clause, index) {
  const { tokens } = clause;
  const preposition = tokens[index];
  const words = readNounPhrase(tokens, index + 1);
  // "From the office:" names the source of a notice.
  if (preposition.normalized === 'from' && words.at(-1)?.separator.includes(':')) return null;
  // "A restaurant" tells nobody where to go.
  if (words.length === 1 && tokens[index + 1].normalized === 'a') return null;
  const confidence = ratePrepositionalPlace(preposition, words, Boolean(tokens[index - 1]?.date));
  return confidence && createPlace(clause, words, confidence, { isDestination: preposition.normalized === 'to' });
}

/** Matches the name in "the new venue is The Orangery" and "venue will be the terrace". */
function matchPredicativePlace(clause, index) {
  const { tokens } = clause;
  if (!VENUE_SUBJECTS.includes(tokens[index - (tokens[index].normalized === 'be' ? 2 : 1)]?.normalized)) return null;
  const words = readNounPhrase(tokens, index + 1);
  const isPlace = words.some(isCapitalized) || hasVenueNoun(words);
  return isPlace ? createPlace(clause, words, CONFIDENCE.LABELLED, { isDestination: true }) : null;
}

/** Matches a proper name with a venue noun: "leaves Ventry pier", "the Wildwood Farm trip". */
function matchNamedVenue(clause, index) {
  const { tokens } = clause;
  const previous = tokens[index - 1];
  const followsVerb = previous.term !== null && VERB_ENDING.test(previous.normalized);
  const followsArticle = previous.normalized === 'the' && !PREPOSITIONS.has(tokens[index - 2]?.normalized);
  const words = followsVerb || followsArticle ? readNounPhrase(tokens, index) : [];
  if (!hasVenueNoun(words.slice(1))) return null;
  if (followsVerb) return createPlace(clause, words, CONFIDENCE.LIKELY);
  return words.every(isCapitalized) ? createPlace(clause, words, CONFIDENCE.GUESSED) : null;
}

/** Tells whether only a date, "then" or "it is" follows `lastWord` in `tokens`. */
function endsClause(tokens, lastWord) {
  const rest = tokens.slice(tokens.indexOf(lastWord) + 1);
  return Boolean(rest[0]?.date) || CONFIRMING_ENDINGS.includes(rest.map(({ normalized }) => normalized).join(' '));
}

function rateBarePlace({ tokens, sentence }, words, hasArticle) {
  const isAlone = endsClause(tokens, words.at(-1));
  const followsDate = sentence.dates[0]?.endOffset <= words[0].startOffset;
  const isVenue = hasVenueNoun(words);
  const isProperName = words.every(isCapitalized);
  if (isAlone && (isVenue || (isProperName && hasArticle && followsDate))) return CONFIDENCE.LIKELY;
  if (isVenue) return followsDate || words.length > 1 ? CONFIDENCE.GUESSED : null;
  const isBusiness = sentence.dates.length > 0 && words.some(({ text }) => POSSESSIVE_ENDING.test(text));
  return isProperName && (followsDate || isBusiness) && (isAlone || words.length > 1) ? CONFIDENCE.GUESSED : null;
}

/** Matches a place without a preposition, after a comma or a date: "16th, 8pm, the Plough". */
function matchBarePlace(clause, index) {
  const { tokens } = clause;
  const words = readNounPhrase(tokens, index);
  if (words.length === 0 || words[0].verbs.some((verb) => verb.tense !== 'base')) return null;
  const confidence = rateBarePlace(clause, words, words[0] !== tokens[index]);
  return confidence && createPlace(clause, words, confidence);
}

/** Returns the Place that `clause.tokens[index]` starts or introduces, or null. */
export function matchPlaceAt(clause, index) {
  const token = clause.tokens[index];
  if (PREPOSITIONS.has(token.normalized) || token.separator.includes('@ '))
    return matchPrepositionalPlace(clause, index);
  const opensClause = index === 0 || (index === 1 && CLAUSE_OPENERS.includes(clause.tokens[0].normalized));
  if (opensClause || clause.tokens[index - 1].date) return token.date ? null : matchBarePlace(clause, index);
  if (token.normalized === 'is' || token.normalized === 'be') return matchPredicativePlace(clause, index);
  return isCapitalized(token) ? matchNamedVenue(clause, index) : null;
}
