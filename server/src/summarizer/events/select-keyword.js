// Chooses the noun that names the event among the several that a Passage may have.
import { sumWeights } from '../text/weighted-sum.js';
import { hasChangeCue, indicatesChange } from './cues.js';
import { hasTime } from './days.js';
import { BOOKING_CONCEPTS } from './keywords.js';
import { findUnlistedKeywords } from './unlisted-keywords.js';
import { isCapitalized, POSSESSIVE_ENDING } from './words.js';

const HEBREW_PREPOSITION = /[בל]/;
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
  isAfterDayClause: -0.3,
  hasPreposition: -0.4,
  isPredicate: -1.3,
  isBusinessName: -1,
  isBooking: -0.5,
  isBackground: -3,
};

const MAX_UNLISTED_RATING = KEYWORD_RATINGS.unlisted + KEYWORD_WEIGHTS.isInAnchor + KEYWORD_WEIGHTS.isInDayClause;

/** Matches "Marco's Pizza". */
function isBusinessName(tokens, index) {
  return index > 0 && isCapitalized(tokens[index]) && POSSESSIVE_ENDING.test(tokens[index - 1].text);
}

function rateKeyword(
  { concept, category, isPredicate, isBackground, prefix, clause, start, end },
  { anchor, day, passageCues },
) {
  const contextRating = sumWeights(KEYWORD_WEIGHTS, {
    isInAnchor: clause.sentence === anchor,
    isInDayClause: clause.dates.includes(day),
    isBeforeAnchor: clause.startOffset < anchor.startOffset,
    isRescheduled: category !== 'unlisted' && indicatesChange(passageCues) && hasChangeCue(clause.tokens.slice(end)),
    isTimedDisruption:
      category === 'disruption' && isPredicate && clause.sentence !== anchor && clause.dates.some(hasTime),
    isAfterDayClause: clause.sentence === anchor && clause.startOffset >= day?.endOffset,
    hasPreposition: prefix !== '' && HEBREW_PREPOSITION.test(prefix),
    isPredicate,
    isBooking: BOOKING_CONCEPTS.includes(concept),
    isBusinessName: category === 'activity' && isBusinessName(clause.tokens, start),
    isBackground,
  });
  return KEYWORD_RATINGS[category] + contextRating;
}

/** In "Can we make it 2? We have swimming", the noun is an excuse. */
function isExcuse({ category, clause }, anchor) {
  return anchor.isQuestion && category === 'activity' && clause.startOffset > anchor.endOffset;
}

export function selectKeyword(passage, members) {
  const { anchor, day, keywords } = passage;
  if (keywords.length === 1 && !day) return isExcuse(keywords[0], anchor) ? null : keywords[0];
  let best = null;
  let bestRating = -Infinity;
  function compareKeyword(keyword) {
    const rating = isExcuse(keyword, anchor) ? -Infinity : rateKeyword(keyword, passage);
    if (rating > bestRating) best = keyword;
    bestRating = Math.max(rating, bestRating);
  }
  keywords.forEach(compareKeyword);
  if (day && bestRating <= MAX_UNLISTED_RATING) findUnlistedKeywords(passage, members).forEach(compareKeyword);
  return best;
}
