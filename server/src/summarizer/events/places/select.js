// Chooses the venue among the several places that a Mention may have.
import * as en from '../../languages/en/event-places.js';
import * as he from '../../languages/he/event-places.js';
import { compileBilingualPhrases, compilePhrases, hasPhrase } from '../../text/phrases.js';
import { findClauseOf, isInClause, isInClauses } from '../clauses.js';
import { findCues, hasChangeCue } from '../cues.js';
import { isDisruptionPredicate, isTransport } from '../kinds.js';
import { matchRoute } from './english.js';
import { findPlaces } from './index.js';
import { CONFIDENCE } from './place.js';

const PROPER_NAME_ENDING = / \p{Lu}\S*$/u;
const SOURCE_INTRODUCTION = /(?<!\p{L})(\p{L}+) (?:from (?:the )?|מה?)$/u;
const MAX_VERB_TO_VENUE_DISTANCE = 6;

const TASK_WORDS = compileBilingualPhrases(en.TASK_WORDS, he.TASK_WORDS);
const NOTICE_WORDS = new Set([...en.NOTICE_WORDS, ...he.NOTICE_WORDS]);
const NOTICE_PHRASES = compilePhrases([...NOTICE_WORDS]);
const VAGUE_VENUES = new Set([...en.VAGUE_VENUES, ...he.VAGUE_VENUES]);

/** Matches the second place of "the hall has a leak, so we're moving to the gym". */
export function isNewVenue({ isDestination, sentence, startOffset }) {
  if (!isDestination) return false;
  const precedingTokens = sentence.tokens.filter(({ endOffset }) => endOffset <= startOffset);
  return hasChangeCue(precedingTokens.slice(-MAX_VERB_TO_VENUE_DISTANCE));
}

/** Matches the words of "book club" and "school fair" that only look like a place. */
function isPartOfName({ text, startOffset, endOffset }, { keyword, name }) {
  if (!keyword) return false;
  const { clause, start, end, isPredicate } = keyword;
  const isInTail = endOffset > clause.tokens[start].endOffset && endOffset <= clause.tokens[end - 1].endOffset;
  if (isInTail && !isPredicate) return true;
  if (text.length > name.text.length || !name.text.toLowerCase().startsWith(text.toLowerCase())) return false;
  const keywordOffset = clause.tokens[start].endOffset;
  return !PROPER_NAME_ENDING.test(text) || (keywordOffset > startOffset && keywordOffset <= endOffset);
}

/** Matches "Boots need to be in school by Friday" beside an announcement. */
const statesDeadline = ({ dates }) => dates.some((date) => date.isDeadline && date.hasDay);

/** Matches "tickets at the office" and the reason for a closure, beside the clauses that name and date the event. */
function isInSideRemark(place, { keyword, message, day }) {
  const clause = findClauseOf(place, message);
  if (!day || clause === keyword?.clause || clause.dates.length > 0) return false;
  if (isDisruptionPredicate(keyword) && clause.terms.length > place.terms.length) return true;
  const precedingTokens = clause.tokens.filter(({ endOffset }) => endOffset <= place.startOffset);
  return hasPhrase(precedingTokens, TASK_WORDS) || findCues(precedingTokens).task;
}

/** Matches "a letter from the school". */
function isSourceOfNotice({ sentence, startOffset }) {
  if (!hasPhrase(sentence.tokens, NOTICE_PHRASES)) return false;
  const precedingText = sentence.message.text.slice(sentence.startOffset, startOffset);
  return NOTICE_WORDS.has(SOURCE_INTRODUCTION.exec(precedingText.toLowerCase())?.[1]);
}

function cannotBeVenue(place, mention) {
  return (
    VAGUE_VENUES.has(place.text) ||
    isPartOfName(place, mention) ||
    isInClauses(place, mention.foreignClauses) ||
    mention.keywords.some(({ isObstacle, clause }) => isObstacle && isInClause(place, clause)) ||
    isInSideRemark(place, mention) ||
    isSourceOfNotice(place)
  );
}

function findRoute({ anchor, keyword }) {
  return anchor.clauses
    .filter((clause) => clause !== keyword.clause)
    .map(matchRoute)
    .find(Boolean);
}

function selectPlace(mention) {
  const { sentences, anchor, act, keyword, chat } = mention;
  const route = isTransport(keyword) && findRoute(mention);
  if (route) return route;
  const isExcluded = (place) => cannotBeVenue(place, mention);
  const ratePlace = (place) => place.confidence - Number(place.sentence !== anchor);
  let best = null;
  for (const sentence of sentences) {
    const mayHaveNewVenue = act === 'change' || sentence === anchor;
    if (!mayHaveNewVenue && best && ratePlace(best) >= CONFIDENCE.CERTAIN) break;
    if (sentence !== anchor && statesDeadline(sentence)) continue;
    for (const place of findPlaces(sentence, chat.members, isExcluded)) {
      if (mayHaveNewVenue && isNewVenue(place)) return place;
      if (ratePlace(place) > (best ? ratePlace(best) : 0)) best = place;
    }
  }
  return best;
}

/** Returns the Place of `mention` that is most likely its venue, or null. Finding it is costly, so it is done once. */
export function getPlace(mention) {
  if (mention.place === undefined) mention.place = selectPlace(mention);
  return mention.place;
}
