import { HOST_PREPOSITION, NEARBY_PREPOSITIONS } from '../../languages/he/event-places.js';
import { extendRight, getMatchedPrefix } from '../words.js';
import { CONFIDENCE, createPlace, isPlaceWord, matchVenueAt, VENUE_NOUNS } from './place.js';

const MAX_MODIFIER_COUNT = 4;
const POSSESSIVE = 'של';
const LOCATIVE_PREFIX = 'ב';
const PHRASE_START = /^[בולש]|^מה/;
/** Nouns that are always followed by a name or another noun: רחוב, בית, כיתת. */
const INCOMPLETE_NOUN =
  /(?:[^ו]ת|רחוב|קיבוץ|מושב|כפר|נחל|עין|גני|אולמי|יער|פארק|חוף|הר|מלון|צומת|כיכר|תיכון|קניון|ספר|שער)$/;

const CONFIDENCE_BY_PREFIX = { ב: CONFIDENCE.CERTAIN, וב: CONFIDENCE.CERTAIN, ל: CONFIDENCE.GUESSED };

function isModifier(token, previous) {
  if (token.date || token.kind === 'emoji') return false;
  if (token.normalized === POSSESSIVE) return true;
  if (INCOMPLETE_NOUN.test(previous.normalized) && matchVenueAt([previous], 0) && token.normalized.startsWith('ה'))
    return true;
  if (!isPlaceWord(token)) return false;
  if (previous.normalized === POSSESSIVE || matchVenueAt([token], 0)) return !token.normalized.startsWith('ו');
  return (
    token.verbs.length === 0 &&
    (!PHRASE_START.test(token.normalized) ||
      (INCOMPLETE_NOUN.test(previous.normalized) && !token.normalized.startsWith('ו')))
  );
}

/** Reads from `tokens[start]` through the noun that ends at `nounEnd`, and its modifiers. */
function readNounPhrase(tokens, start, nounEnd) {
  const words = tokens.slice(start, extendRight(tokens, nounEnd, MAX_MODIFIER_COUNT, isModifier));
  return words.at(-1).normalized === POSSESSIVE ? words.slice(0, -1) : words;
}

/** Matches "אצל סבתא", "על הגג" and "ליד השער". */
export function matchPrepositionalPlace(clause, index) {
  const { tokens } = clause;
  const { normalized } = tokens[index];
  const isHost = normalized === HOST_PREPOSITION;
  if (!isHost && !(NEARBY_PREPOSITIONS.includes(normalized) && matchVenueAt(tokens, index + 1))) return null;
  if (!tokens[index + 1]?.term) return null;
  return createPlace(clause, readNounPhrase(tokens, index, index + 2), CONFIDENCE.LIKELY);
}

/** Matches "בלובי", a place that stands alone ("ברביעי, אולם רמז"), and a starting point ("בשבע מרחבת המתנ״ס"). */
export function matchVenue(clause, index) {
  const { tokens, sentence } = clause;
  const venue = tokens[index].language === 'he' && isPlaceWord(tokens[index]) && matchVenueAt(tokens, index);
  if (!venue) return null;
  const prefix = getMatchedPrefix(tokens[index], VENUE_NOUNS);
  const followsDate = Boolean(tokens[index - 1]?.date);
  const isListed = prefix === '' && index === 0 && (sentence.clauses.length > 1 || tokens[0].lineIndex > 0);
  const isCertain = isListed || (followsDate && ['', 'מ', 'מה'].includes(prefix));
  const guess = venue.label === 'locality' ? CONFIDENCE.GUESSED : null;
  const confidence = isCertain ? CONFIDENCE.CERTAIN : (CONFIDENCE_BY_PREFIX[prefix] ?? guess);
  return (
    confidence &&
    createPlace(clause, readNounPhrase(tokens, index, venue.end), confidence, { prefix, isDestination: prefix === 'ל' })
  );
}

/** Matches any other word with the prefix ב. Right after a date, it is most often a place. */
export function matchUnlistedPlace(clause, index) {
  const { tokens } = clause;
  const token = tokens[index];
  const isLocative = token.normalized.startsWith(LOCATIVE_PREFIX) && token.forms.length > 1;
  if (!isLocative || !isPlaceWord(token) || token.verbs.length > 0 || matchVenueAt(tokens, index)) return null;
  const confidence = tokens[index - 1]?.date ? CONFIDENCE.LIKELY : CONFIDENCE.GUESSED;
  return createPlace(clause, readNounPhrase(tokens, index, index + 1), confidence, { prefix: LOCATIVE_PREFIX });
}
