// Chooses among the several nouns and places that a Passage may have.
import { getTime } from '../dates/wall-clock.js';
import { findBest, flatMapArray } from '../text/collections.js';
import { sumWeights } from '../text/model.js';
import { isInClauses } from './clauses.js';
import { hasChangeCue } from './cues.js';
import { BOOKING_CONCEPTS } from './keywords.js';
import { findPlaces } from './places/index.js';
import { CONFIDENCE } from './places/place.js';
import { findUnlistedKeywords } from './unlisted-keywords.js';
import { isCapitalized, POSSESSIVE_ENDING } from './words.js';

const PROPER_NAME_ENDING = / \p{Lu}\S*$/u;
const MAX_VERB_TO_VENUE_DISTANCE = 4;
const KEYWORD_RATINGS = {
  occasion: 2,
  meeting: 2,
  disruption: 2,
  themed: 1.8,
  appointment: 1.5,
  activity: 1,
  unlisted: -0.4,
};
const KEYWORD_WEIGHTS = {
  isInAnchor: 1.5,
  isInDayClause: 1.2,
  isBeforeAnchor: 0.5,
  isRescheduled: 3,
  // In "They are replacing the valve on Monday. Water will be off from 9", the outage is what members plan around.
  isTimedDisruption: 1.8,
  hasPreposition: -0.4,
  isPredicate: -1.3,
  isBusinessName: -1,
  isBooking: -0.5,
  isBackground: -3,
};

/** Matches "Marco's Pizza". */
function isBusinessName(tokens, index) {
  return index > 0 && isCapitalized(tokens[index]) && POSSESSIVE_ENDING.test(tokens[index - 1].text);
}

function rateKeyword({ concept, category, isPredicate, isBackground, prefix, clause, start, end }, { anchor, day }) {
  const contextRating = sumWeights(KEYWORD_WEIGHTS, {
    isInAnchor: clause.sentence === anchor,
    isInDayClause: clause.dates.includes(day),
    isBeforeAnchor: clause.startOffset < anchor.startOffset,
    isRescheduled: category !== 'unlisted' && hasChangeCue(clause.tokens.slice(end)),
    isTimedDisruption:
      category === 'disruption' &&
      isPredicate &&
      clause.sentence !== anchor &&
      clause.dates.some(({ value }) => getTime(value)),
    hasPreposition: /[בל]/.test(prefix),
    isPredicate,
    isBooking: BOOKING_CONCEPTS.includes(concept),
    isBusinessName: category === 'activity' && isBusinessName(clause.tokens, start),
    isBackground,
  });
  return KEYWORD_RATINGS[category] + contextRating;
}

export function selectKeyword(passage, members) {
  const keywords = [...passage.keywords, ...findUnlistedKeywords(passage, members)];
  // In "Can we make it 2? We have swimming", the noun is an excuse.
  const { anchor } = passage;
  const isExcuse = ({ category, clause }) =>
    anchor.isQuestion && category === 'activity' && clause.startOffset > anchor.endOffset;
  return findBest(
    keywords.filter((keyword) => !isExcuse(keyword)),
    (keyword) => rateKeyword(keyword, passage),
    -Infinity,
  );
}

/** Matches the second place of "the hall has a leak, so we're moving to the gym". */
function isNewVenue({ isDestination, sentence, startOffset }) {
  const precedingTokens = isDestination ? sentence.tokens.filter(({ endOffset }) => endOffset <= startOffset) : [];
  return hasChangeCue(precedingTokens.slice(-MAX_VERB_TO_VENUE_DISTANCE));
}

/** Matches the start of "book club" and "school fair", which only looks like a place. */
function isPartOfName({ text, startOffset, endOffset }, { keyword, name }) {
  if (!name?.text.toLowerCase().startsWith(text.toLowerCase())) return false;
  const keywordOffset = keyword.clause.tokens[keyword.start].endOffset;
  return !PROPER_NAME_ENDING.test(text) || (keywordOffset > startOffset && keywordOffset <= endOffset);
}

/** Matches "Boots need to be in school by Friday" beside an announcement. */
const isAboutErrand = ({ dates }) => dates.some((date) => date.isDeadline && date.hasDay);

export function selectPlace(mention, members) {
  const { sentences, anchor, act } = mention;
  const places = flatMapArray(
    sentences.filter((sentence) => sentence === anchor || !isAboutErrand(sentence)),
    (sentence) =>
      findPlaces(
        sentence,
        members,
        (place) => isPartOfName(place, mention) || isInClauses(place, mention.foreignClauses),
      ),
  );
  const ratePlace = (place) => place.confidence - Number(place.sentence !== anchor);
  return (
    places.find((place) => (act === 'change' || place.sentence === anchor) && isNewVenue(place)) ??
    findBest(places, ratePlace, CONFIDENCE.GUESSED)
  );
}
