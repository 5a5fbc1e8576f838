import {
  DETERMINERS,
  DIRECTION_PREPOSITIONS,
  LOCATIVE_PREPOSITIONS,
  NAME_JOINERS,
  PLACE_ADVERBS,
  POSITIONS,
  VENUE_SUBJECTS,
} from '../../languages/en/event-places.js';
import { capitalize } from '../../text/capitalize.js';
import { getLast } from '../../text/collections.js';
import { compilePhrases, findPhrase, hasPhrase, matchPhraseAt, skipPhrases } from '../../text/phrases.js';
import { getTokenAt, getWordAt } from '../../text/tokens.js';
import { createWordIdSet } from '../../text/word-ids.js';
import { isHonorific } from '../../threads/words.js';
import { extendRight, isCapitalized, POSSESSIVE_ENDING } from '../words.js';
import { CONFIDENCE, createPlace, isPlaceWord, matchVenueAt, VENUE_NOUNS } from './place.js';

const MAX_MODIFIER_COUNT = 5;
const VERB_ENDING = /(?:es|ed|ing)$/;
const TITLE_CASE = /^\p{Lu}\p{Ll}/u;
const POSITION_PHRASES = compilePhrases(POSITIONS);
const DETERMINER_WORDS = createWordIdSet(DETERMINERS);
const ADVERBS = createWordIdSet(PLACE_ADVERBS);
const PREPOSITIONS = createWordIdSet([...LOCATIVE_PREPOSITIONS, ...DIRECTION_PREPOSITIONS]);
const CLAUSE_OPENERS = createWordIdSet(['ok', 'so', 'right', 'fine', 'and']);
const COPULAS = createWordIdSet(['is', 'be']);
const CONFIRMING_ENDINGS = compilePhrases(['then', 'it is']);

const hasVenueNoun = (words) => hasPhrase(words, VENUE_NOUNS);

const precedesAtSign = ({ separator }) => separator.length > 1 && separator.includes('@ ');

const isTitleCase = (token) => token !== null && !token.date && isCapitalized(token) && TITLE_CASE.test(token.text);

/** Matches a stop word in a proper name: "Flip Out", "Fox and Hounds", but not "the Bell and Sam is driving". */
function continuesProperName(tokens, index) {
  if (!isTitleCase(tokens[index - 1])) return false;
  if (!NAME_JOINERS.includes(tokens[index].normalized)) return isTitleCase(tokens[index]) && tokens[index].isStopWord;
  const next = getTokenAt(tokens, index + 2);
  const endsName = !next || next.date || isTitleCase(next) || PREPOSITIONS[next.wordId] || matchVenueAt([next], 0);
  return isTitleCase(getTokenAt(tokens, index + 1)) && Boolean(endsName);
}

/** Matches the stop word that opens "Mrs Patel's classroom" and "Our Lady of Lourdes". */
function opensProperName(tokens, index) {
  return (
    index > 0 &&
    isTitleCase(getTokenAt(tokens, index + 1)) &&
    (tokens[index].text === 'Our' || isHonorific(tokens[index]))
  );
}

/** Reads the noun phrase at `tokens[index]`, without its determiner and without a verb that follows it, or null. */
function readNounPhrase(tokens, index) {
  if (index >= tokens.length) return null;
  const start = DETERMINER_WORDS[tokens[index].wordId] && !opensProperName(tokens, index) ? index + 1 : index;
  if (start >= tokens.length || !(isPlaceWord(tokens[start]) || opensProperName(tokens, start))) return null;
  const isInPhrase = (token) => isPlaceWord(token) || continuesProperName(tokens, tokens.indexOf(token));
  const words = tokens.slice(start, extendRight(tokens, start + 1, MAX_MODIFIER_COUNT, isInPhrase));
  let nameEnd = 0;
  for (let wordIndex = 0; wordIndex < words.length; wordIndex++) {
    const isProperName = isCapitalized(words[wordIndex]) || words[wordIndex].kind === 'number';
    nameEnd = Math.max(nameEnd, matchVenueAt(words, wordIndex)?.end ?? (isProperName ? wordIndex + 1 : 0));
  }
  return nameEnd > 0 && nameEnd < words.length ? words.slice(0, nameEnd) : words;
}

function ratePrepositionalPlace(preposition, words, followsDate) {
  const isAt = preposition.normalized === 'at' || precedesAtSign(preposition);
  const isLocative = isAt || LOCATIVE_PREPOSITIONS.includes(preposition.normalized);
  const isFullName = words.length > 1 && isCapitalized(words[0]) && isCapitalized(getLast(words));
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
  if (!words) return null;
  // "From the office:" names the source of a notice.
  if (preposition.normalized === 'from' && getLast(words).separator.includes(':')) return null;
  // "A restaurant" tells nobody where to go.
  if (words.length === 1 && tokens[index + 1].normalized === 'a') return null;
  const confidence = ratePrepositionalPlace(preposition, words, index > 0 && tokens[index - 1].date !== null);
  return confidence && createPlace(clause, words, confidence, { isDestination: preposition.normalized === 'to' });
}

/** Matches the name in "the new venue is The Orangery" and "venue will be the terrace". */
function matchPredicativePlace(clause, index) {
  const { tokens } = clause;
  if (!VENUE_SUBJECTS.includes(getWordAt(tokens, index - (tokens[index].normalized === 'be' ? 2 : 1)))) return null;
  const words = readNounPhrase(tokens, index + 1);
  const isPlace = words && (words.some(isCapitalized) || hasVenueNoun(words));
  return isPlace ? createPlace(clause, words, CONFIDENCE.LABELLED, { isDestination: true }) : null;
}

/** Matches a proper name with a venue noun: "leaves Ventry pier", "the Wildwood Farm trip". */
function matchNamedVenue(clause, index) {
  const { tokens } = clause;
  if (!findPhrase(tokens, VENUE_NOUNS, index + 1)) return null;
  const previous = tokens[index - 1];
  const followsVerb = previous.term !== null && (VERB_ENDING.test(previous.normalized) || !isPlaceWord(previous));
  const followsArticle = previous.normalized === 'the' && !(index > 1 && PREPOSITIONS[tokens[index - 2].wordId]);
  const words = (followsVerb || followsArticle) && readNounPhrase(tokens, index);
  if (!words || !findPhrase(words, VENUE_NOUNS, 1)) return null;
  if (followsVerb) return createPlace(clause, words, CONFIDENCE.LIKELY);
  return words.every(isCapitalized) ? createPlace(clause, words, CONFIDENCE.GUESSED) : null;
}

/** Tells whether only a date, "then" or "it is" follows `lastWord` in `tokens`. */
function endsClause(tokens, lastWord) {
  const end = tokens.indexOf(lastWord) + 1;
  return (
    end === tokens.length ||
    tokens[end].date !== null ||
    matchPhraseAt(tokens, end, CONFIRMING_ENDINGS)?.end === tokens.length
  );
}

function rateBarePlace({ tokens, sentence }, words, hasArticle, followsDate) {
  const isAlone = endsClause(tokens, getLast(words));
  if (hasVenueNoun(words)) {
    if (isAlone) return CONFIDENCE.LIKELY;
    return followsDate || words.length > 1 ? CONFIDENCE.GUESSED : null;
  }
  const isProperName = words.every((word) => isCapitalized(word) || NAME_JOINERS.includes(word.normalized));
  if (isAlone && hasArticle && followsDate) return isProperName ? CONFIDENCE.LIKELY : CONFIDENCE.GUESSED;
  if (!isProperName || !(isAlone || words.length > 1)) return null;
  const isBusiness = sentence.dates.length > 0 && words.some(({ text }) => POSSESSIVE_ENDING.test(text));
  return followsDate || isBusiness ? CONFIDENCE.GUESSED : null;
}

/** Matches a place without a preposition, after a comma or a date: "16th, 8pm, the Plough". */
function matchBarePlace(clause, index) {
  const { tokens, sentence } = clause;
  const { dates } = sentence;
  if (dates.length === 0 && !findPhrase(tokens, VENUE_NOUNS, index)) return null;
  const words = readNounPhrase(tokens, index);
  if (!words || words[0].verbs.some((verb) => verb.tense !== 'base')) return null;
  const followsDate = dates.length > 0 && dates[0].endOffset <= words[0].startOffset;
  const confidence = rateBarePlace(clause, words, words[0] !== tokens[index], followsDate);
  return confidence && createPlace(clause, words, confidence);
}

/** Returns the Place that `clause.tokens[index]` starts or introduces, or null. */
export function matchEnglishPlaceAt(clause, index) {
  const { tokens } = clause;
  const token = tokens[index];
  if (PREPOSITIONS[token.wordId] || precedesAtSign(token)) return matchPrepositionalPlace(clause, index);
  if (token.date) return null;
  const followsDate = index > 0 && tokens[index - 1].date !== null;
  if (ADVERBS[token.wordId] && (tokens.length === 1 || followsDate))
    return createPlace(clause, [token], CONFIDENCE.LIKELY);
  if (followsDate || index === 0 || (index === 1 && CLAUSE_OPENERS[tokens[0].wordId]))
    return matchBarePlace(clause, index);
  if (COPULAS[token.wordId]) return matchPredicativePlace(clause, index);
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
