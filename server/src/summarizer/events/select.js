// Chooses among the several nouns, times and places that a Passage may have.
import { getTime } from '../dates/wall-clock.js';
import { findBest, flatMapArray } from '../text/collections.js';
import { sumWeights } from '../text/model.js';
import { findCues, hasChangeCue, isConclusion } from './cues.js';
import { isStartDate } from './days.js';
import { findPlaces } from './places/index.js';
import { CONFIDENCE } from './places/place.js';
import { findUnlistedKeywords } from './unlisted-keywords.js';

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
  hasPreposition: -0.4,
  isPredicate: -1.2,
  isBackground: -3,
};

function rateKeyword({ category, isPredicate, isBackground, prefix, clause, end }, { anchor, day }) {
  const contextRating = sumWeights(KEYWORD_WEIGHTS, {
    isInAnchor: clause.sentence === anchor,
    isInDayClause: clause.dates.includes(day),
    isBeforeAnchor: clause.startOffset < anchor.startOffset,
    isRescheduled: category !== 'unlisted' && hasChangeCue(clause.tokens.slice(end)),
    hasPreposition: /[בל]/.test(prefix),
    isPredicate: isPredicate && category !== 'occasion',
    isBackground,
  });
  return KEYWORD_RATINGS[category] + contextRating;
}

export function selectKeyword(passage, members) {
  const keywords = [...passage.keywords, ...findUnlistedKeywords(passage, members)];
  return findBest(keywords, (keyword) => rateKeyword(keyword, passage), -Infinity);
}

/** Prefers the start to other times, as in "doors 6:30, show at 7". */
export function selectTime({ sentences, day, anchor }) {
  if (day && getTime(day.value)) return day;
  const isStartTime = (date) => getTime(date.value) !== null && isStartDate(date, anchor.message);
  const clauses = flatMapArray(sentences, (sentence) => sentence.clauses).filter(({ dates }) =>
    dates.some(isStartTime),
  );
  const rateClause = (clause) => Number(isConclusion(clause)) - 2 * Number(findCues(clause.tokens).has('sideTime'));
  return findBest(clauses, rateClause, -Infinity)?.dates.find(isStartTime) ?? null;
}

/** Matches the second place of "the hall has a leak, so we're moving to the gym". */
function isNewVenue({ isDestination, sentence, startOffset }) {
  const precedingTokens = isDestination ? sentence.tokens.filter(({ endOffset }) => endOffset <= startOffset) : [];
  return hasChangeCue(precedingTokens.slice(-MAX_VERB_TO_VENUE_DISTANCE));
}

export function selectPlace({ sentences, anchor, name }, members) {
  const places = flatMapArray(sentences, (sentence) => findPlaces(sentence, members)).filter(
    (place) => !name?.text.startsWith(place.text),
  );
  const ratePlace = (place) => place.confidence - Number(place.sentence !== anchor);
  return places.find(isNewVenue) ?? findBest(places, ratePlace, CONFIDENCE.GUESSED);
}
