import {
  ARRIVAL_VERBS,
  ENTRANCE_NOUN,
  HOST_PREPOSITION,
  INCOMPLETE_NOUNS,
  JOURNEY_NOUNS,
  LOCATION_VERBS,
  MOVING_VERBS,
  NEARBY_PREPOSITIONS,
  PLACE_NAME_WORDS,
  SPATIAL_PREPOSITIONS,
  VENUE_INTRODUCERS,
} from '../../languages/he/event-places.js';
import { getLast } from '../../text/collections.js';
import { getMatchedPrefix } from '../../text/phrases.js';
import { getTokenAt } from '../../text/tokens.js';
import { createWordIdSet } from '../../text/word-ids.js';
import { isContentWord } from '../names/name-words.js';
import { extendRight } from '../words.js';
import { CONFIDENCE, createPlace, isPlaceWord, matchVenueAt, VENUE_NOUNS } from './place.js';

const MAX_MODIFIER_COUNT = 4;
const MAX_ANSWER_LENGTH = 2;
const POSSESSIVE = 'של';
const LOCATIVE_PREFIX = 'ב';
const PHRASE_START = /^[בולש]|^מה/;
const CONSTRUCT_PLURAL = /(?:אולמי|גני)$/;
const NAME_START = /^(?:ה|ב[ןתר]$)/;
const MONTH_AFTER_DAY = /ט["״]?ו בשבט$/;
const CONSTRUCT_ENDING = /[^ו]ת$/;

const PREPOSITIONS = createWordIdSet([HOST_PREPOSITION, ...SPATIAL_PREPOSITIONS, ...NEARBY_PREPOSITIONS]);
const NEARBY_WORDS = createWordIdSet(NEARBY_PREPOSITIONS);

const CONFIDENCE_BY_PREFIX = {
  ב: CONFIDENCE.CERTAIN,
  וב: CONFIDENCE.CERTAIN,
  ל: CONFIDENCE.GUESSED,
  מה: CONFIDENCE.GUESSED,
};

/** Tells whether `token` is a venue noun that a name or another noun must follow: רחוב, בית, כיתת. */
function needsName(token) {
  if (token.forms.some((form) => INCOMPLETE_NOUNS.includes(form))) return true;
  return CONSTRUCT_ENDING.test(token.normalized) && matchVenueAt([token], 0) !== null;
}

function isModifier(token, previous) {
  const { normalized, verbs, date } = token;
  if (normalized === POSSESSIVE || PLACE_NAME_WORDS.includes(normalized)) return true;
  if (date || (normalized.startsWith('ו') && !CONSTRUCT_PLURAL.test(previous.normalized))) return false;
  if (!isPlaceWord(token)) return needsName(previous) && NAME_START.test(normalized);
  if (previous.normalized === POSSESSIVE || matchVenueAt([token], 0)) return true;
  if (previous.forms.includes(ENTRANCE_NOUN) && normalized.startsWith('ל') && verbs.length === 0) return true;
  if (token.term && !isContentWord(token) && !needsName(previous) && !normalized.startsWith('ה')) return false;
  return verbs.length === 0 && (needsName(previous) || !PHRASE_START.test(normalized));
}

/** Reads from `tokens[start]` through the noun that ends at `nounEnd`, and its modifiers. */
function readNounPhrase(tokens, start, nounEnd) {
  const words = tokens.slice(start, extendRight(tokens, nounEnd, MAX_MODIFIER_COUNT, isModifier));
  return getLast(words).normalized === POSSESSIVE ? words.slice(0, -1) : words;
}

/** Matches "אצל סבתא", "על הגג" and "ליד השער". */
function matchPrepositionalPlace(clause, index) {
  const { tokens } = clause;
  const { normalized } = tokens[index];
  const followsDate = index > 0 ? tokens[index - 1].date !== null : clause.sentence.dates.length > 0;
  const takesAnyNoun = normalized === HOST_PREPOSITION || (followsDate && SPATIAL_PREPOSITIONS.includes(normalized));
  if (!takesAnyNoun && !(NEARBY_PREPOSITIONS.includes(normalized) && matchVenueAt(tokens, index + 1))) return null;
  if (!tokens[index + 1]?.term) return null;
  return createPlace(clause, readNounPhrase(tokens, index, index + 2), CONFIDENCE.LIKELY);
}

/** Matches the venue of "מחר תגיע לגן אחות", whose verb has no subject before it. */
function precedesSubject(tokens, index) {
  const followsVerb = index > 0 && ARRIVAL_VERBS.includes(tokens[index - 1].normalized);
  return followsVerb && !tokens[index - 2]?.term && !needsName(tokens[index]);
}

/** Matches "בלובי", a place that stands alone ("ברביעי, אולם רמז"), and a starting point ("בשבע מרחבת המתנ״ס"). */
function matchVenue(clause, index, venue) {
  const { tokens, sentence } = clause;
  const { normalized, endOffset } = tokens[index];
  const isMonth = normalized === 'בשבט' && MONTH_AFTER_DAY.test(clause.message.text.slice(0, endOffset));
  if (isMonth || !isPlaceWord(tokens[index])) return null;
  const prefix = getMatchedPrefix(tokens[index], VENUE_NOUNS);
  const followsDate = index > 0 && tokens[index - 1].date !== null;
  const isAddress = sentence.index > 0 && getLast(tokens).kind === 'number' && needsName(tokens[0]);
  const isListed =
    prefix === '' && index === 0 && (isAddress || sentence.clauses.length > 1 || tokens[0].lineIndex > 0);
  const isCertain = isListed || (followsDate && ['', 'מ', 'מה'].includes(prefix));
  const guess = venue.label === 'locality' ? CONFIDENCE.GUESSED : null;
  const confidence = isCertain ? CONFIDENCE.CERTAIN : (CONFIDENCE_BY_PREFIX[prefix] ?? guess);
  if (!confidence) return null;
  const words = precedesSubject(tokens, index)
    ? tokens.slice(index, venue.end)
    : readNounPhrase(tokens, index, venue.end);
  return createPlace(clause, words, confidence, { prefix, isDestination: prefix === 'ל' });
}

/** Matches any word with the prefix ל after a verb of moving or a journey: "המסיבה עוברת למתבן", "טיול לגמלא". */
function matchUnlistedDestination(clause, index) {
  const { tokens } = clause;
  const token = tokens[index];
  const isDestination = index > 0 && isPlaceWord(token) && token.verbs.length === 0;
  if (!isDestination) return null;
  const previousWord = tokens.findLast(({ date }, otherIndex) => otherIndex < index && !date);
  const followsJourney = previousWord?.forms.some((form) => JOURNEY_NOUNS.includes(form));
  if (!followsJourney && !MOVING_VERBS.includes(tokens[index - 1].normalized)) return null;
  return createPlace(clause, readNounPhrase(tokens, index, index + 1), CONFIDENCE.GUESSED, {
    prefix: 'ל',
    isDestination,
  });
}

/** Matches any other word with the prefix ב, beside a date, after a booking or as a whole answer. */
function matchUnlistedPlace(clause, index) {
  const { tokens } = clause;
  const token = tokens[index];
  if (token.forms.length === 1 || !isPlaceWord(token) || token.verbs.length > 0) return null;
  const previous = getTokenAt(tokens, index - 1);
  const followsBooking = VENUE_INTRODUCERS.includes(previous?.normalized);
  const isWholeAnswer = token === clause.message.tokens[0] && clause.message.tokens.length <= MAX_ANSWER_LENGTH;
  const isLikely = followsBooking || isWholeAnswer || previous?.date || LOCATION_VERBS.includes(previous?.normalized);
  if (!isLikely && !getTokenAt(tokens, index + 1)?.date) return null;
  // The name of a restaurant can have any words, as "דג על הגדה" does.
  const isRestOfClause = followsBooking && tokens.length - index <= MAX_MODIFIER_COUNT && !getLast(tokens).date;
  const words = isRestOfClause ? tokens.slice(index) : readNounPhrase(tokens, index, index + 1);
  const confidence = isLikely ? CONFIDENCE.LIKELY : CONFIDENCE.GUESSED;
  return createPlace(clause, words, confidence, { prefix: LOCATIVE_PREFIX });
}

/** Matches a name in Latin letters: "ב-iJump". */
function matchLatinName(clause, index) {
  const isInName = (token) => token.language === 'en' && isPlaceWord(token);
  const words = clause.tokens.slice(index + 1, extendRight(clause.tokens, index + 1, MAX_MODIFIER_COUNT, isInName));
  return words.length > 0 ? createPlace(clause, words, CONFIDENCE.LIKELY) : null;
}

/** Returns the Place that `clause.tokens[index]` starts, or null. */
export function matchHebrewPlaceAt(clause, index) {
  const { date, isStopWord, language, normalized, wordId } = clause.tokens[index];
  if (date || language !== 'he') return null;
  if (normalized === LOCATIVE_PREFIX) return matchLatinName(clause, index);
  if (isStopWord || NEARBY_WORDS[wordId]) return PREPOSITIONS[wordId] ? matchPrepositionalPlace(clause, index) : null;
  const venue = matchVenueAt(clause.tokens, index);
  if (venue) return matchVenue(clause, index, venue);
  if (normalized[0] === LOCATIVE_PREFIX) return matchUnlistedPlace(clause, index);
  return normalized[0] === 'ל' ? matchUnlistedDestination(clause, index) : null;
}
