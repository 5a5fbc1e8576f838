import {
  DETERMINERS,
  DIRECTION_PREPOSITIONS,
  LOCATIVE_PREPOSITIONS,
  NAME_JOINERS,
  PLACE_ADVERBS,
  POSITIONS,
  VENUE_SUBJECTS,
} from '../../languages/en/event-places.js';
import { compilePhrases, skipPhrases } from '../../text/phrases.js';
import { capitalize } from '../../threads/wording.js';
import { isHonorific } from '../../threads/words.js';
import { extendRight, isCapitalized, POSSESSIVE_ENDING } from '../words.js';
import { CONFIDENCE, createPlace, isPlaceWord, matchVenueAt } from './place.js';

const MAX_MODIFIER_COUNT = 5;
const VERB_ENDING = /(?:es|ed|ing)$/;
const TITLE_CASE = /^\p{Lu}\p{Ll}/u;
const POSITION_PHRASES = compilePhrases(POSITIONS);
const PREPOSITIONS = new Set([...LOCATIVE_PREPOSITIONS, ...DIRECTION_PREPOSITIONS]);
const CLAUSE_OPENERS = ['ok', 'so', 'right', 'fine', 'and'];
const CONFIRMING_ENDINGS = ['', 'then', 'it is'];

const hasVenueNoun = (words) => words.some((word, index) => matchVenueAt(words, index));

const isTitleCase = (token) => token !== undefined && !token.date && TITLE_CASE.test(token.text);

/** Matches a stop word in a proper name: "Flip Out", "Fox and Hounds", but not "the Bell and Sam is driving". */
function continuesProperName(tokens, index) {
  if (!isTitleCase(tokens[index - 1])) return false;
  if (!NAME_JOINERS.includes(tokens[index].normalized)) return isTitleCase(tokens[index]) && tokens[index].isStopWord;
  const next = tokens[index + 2];
  const endsName =
    !next || next.date || isTitleCase(next) || PREPOSITIONS.has(next.normalized) || matchVenueAt([next], 0);
  return isTitleCase(tokens[index + 1]) && Boolean(endsName);
}

/** Matches the stop word that opens "Mrs Patel's classroom" and "Our Lady of Lourdes". */
function opensProperName(tokens, index) {
  return (tokens[index].text === 'Our' || isHonorific(tokens[index])) && index > 0 && isTitleCase(tokens[index + 1]);
}

/** Reads the noun phrase at `tokens[index]`, without its determiner and without a verb that follows it. */
function readNounPhrase(tokens, index) {
  const hasDeterminer = DETERMINERS.includes(tokens[index]?.normalized) && !opensProperName(tokens, index);
  const start = hasDeterminer ? index + 1 : index;
  if (start >= tokens.length || !(isPlaceWord(tokens[start]) || opensProperName(tokens, start))) return [];
  const isInPhrase = (token) => isPlaceWord(token) || continuesProperName(tokens, tokens.indexOf(token));
  const words = tokens.slice(start, extendRight(tokens, start + 1, MAX_MODIFIER_COUNT, isInPhrase));
  const nameEnds = words.map((word, wordIndex) => {
    const isProperName = isCapitalized(word) || word.kind === 'number';
    return matchVenueAt(words, wordIndex)?.end ?? (isProperName ? wordIndex + 1 : 0);
  });
  return words.slice(0, Math.max(...nameEnds) || words.length);
}

function ratePrepositionalPlace(preposition, words, followsDate) {
  const isAt = preposition.normalized === 'at' || preposition.separator.includes('@ ');
  const isLocative = isAt || LOCATIVE_PREPOSITIONS.includes(preposition.normalized);
  const isFullName = words.length > 1 && isCapitalized(words[0]) && isCapitalized(words.at(-1));
  if (hasVenueNoun(words)) {
    if (isLocative || followsDate) return CONFIDENCE.CERTAIN;
    return isFullName ? CONFIDENCE.LIKELY : CONFIDENCE.GUESSED;
  }
  if (words.every((word) => word.kind === 'number')) return null;
  if (isLocative && words[0].normalized === 'number') return CONFIDENCE.LIKELY;
  if (isLocative && words.some(isCapitalized)) return CONFIDENCE.CERTAIN;
  if (followsDate && preposition.normalized !== 'to') return CONFIDENCE.LIKELY;
  return isAt || (preposition.normalized === 'to' && isFullName) ? CONFIDENCE.GUESSED : null;
}

/** Matches "in the main hall" and "at Jump Barn". */
function matchPrepositionalPlace(clause, index) {
  const { tokens } = clause;
  const preposition = tokens[index];
  const words = readNounPhrase(tokens, skipPhrases(tokens, index + 1, POSITION_PHRASES));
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
  const followsVerb = previous.term !== null && (VERB_ENDING.test(previous.normalized) || !isPlaceWord(previous));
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
  const isProperName = words.every((word) => isCapitalized(word) || NAME_JOINERS.includes(word.normalized));
  if (isAlone && (isVenue || (isProperName && hasArticle && followsDate))) return CONFIDENCE.LIKELY;
  if (isVenue) return followsDate || words.length > 1 ? CONFIDENCE.GUESSED : null;
  if (isAlone && hasArticle && followsDate) return CONFIDENCE.GUESSED;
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
  if (PLACE_ADVERBS.includes(token.normalized) && (clause.tokens.length === 1 || clause.tokens[index - 1]?.date))
    return createPlace(clause, [token], CONFIDENCE.LIKELY);
  const opensClause = index === 0 || (index === 1 && CLAUSE_OPENERS.includes(clause.tokens[0].normalized));
  if (opensClause || clause.tokens[index - 1].date) return token.date ? null : matchBarePlace(clause, index);
  if (token.normalized === 'is' || token.normalized === 'be') return matchPredicativePlace(clause, index);
  return isCapitalized(token) ? matchNamedVenue(clause, index) : null;
}

/** Returns a Place for a `clause` that opens with a route and a date: "Luton to Faro at 7.10". */
export function matchRoute(clause) {
  const [origin, preposition, destination, next] = clause.tokens;
  const isStop = (token) => isPlaceWord(token) && token.verbs.length === 0;
  if (preposition?.normalized !== 'to' || !next?.date || !isStop(origin) || !isStop(destination)) return null;
  const place = createPlace(clause, [origin, preposition, destination], CONFIDENCE.LIKELY);
  return { ...place, text: `${capitalize(origin.text)} to ${capitalize(destination.text)}`, isRoute: true };
}
