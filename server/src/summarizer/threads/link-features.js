import { DAY_MS, HOUR_MS } from '../text/time.js';
import { isNoun } from './keywords.js';
import { getDelayMs, isPoll } from './posts.js';
import { countPosts } from './thread.js';

const MAX_NEAR_DELAY_MS = 2 * HOUR_MS;
const MAX_NEAR_DISTANCE = 6;
const MAX_POLL_RESULT_DISTANCE = 9;
const MIN_REPEATED_POST_SHARE = 0.07;

/** Returns the share of the chat's mentions of `keyword` that `postCount` is. */
const measureShare = (keyword, postCount) => postCount / (keyword.postCount || 1);

/** Returns the share of the keyword weight of `post` that `coveredWeight` is. */
function measureCoverage({ threadKeywords }, coveredWeight) {
  if (coveredWeight === 0) return 0;
  let totalWeight = 1;
  for (let index = 0; index < threadKeywords.length; index++) totalWeight += threadKeywords[index].weight;
  return coveredWeight / totalWeight;
}

/** Adds the features of the keywords that both threads have. `exclusivity` is high for words that no third one uses. */
function addOverlapFeatures(sum, later, earlier) {
  let wordProduct = 0;
  let subjectProduct = 0;
  let exclusivity = 0;
  let repeatedCount = 0;
  let dateShare = 0;
  let openingWeight = 0;
  let openingSharesItem = false;
  let opensWithMainNoun = false;
  let sharesMainNoun = false;
  let sharesEvent = false;
  let sharesTodo = false;
  let namesEventDay = false;
  // The longer the thread, the more often a keyword must occur to be characteristic of it.
  const maxIncidentalCount = Math.max(1, earlier.posts.length * MIN_REPEATED_POST_SHARE);
  for (let index = 0; index < later.keywords.length; index++) {
    const keyword = later.keywords[index];
    // Most rare words occur in one passage only.
    const earlierCount = keyword.latestThreadIndex === -1 ? 0 : countPosts(earlier, keyword);
    if (earlierCount === 0) continue;
    const { kind, weight, postCount, item } = keyword;
    if (later.opening.threadKeywords.includes(keyword)) {
      openingWeight += weight;
      openingSharesItem ||= item !== null;
      opensWithMainNoun ||= keyword === earlier.mainNoun;
    }
    sharesMainNoun ||= keyword === later.mainNoun;
    const laterCount = later.counts[index];
    // Only the two parts of one message can have a keyword more often than the chat's messages do.
    if (laterCount >= postCount) continue;
    const product = weight * weight * Math.sqrt(earlierCount * laterCount);
    if (kind === 'subject') subjectProduct += product;
    else wordProduct += product;
    sharesEvent ||= kind === 'event';
    sharesTodo ||= kind === 'todo';
    if (kind === 'date') {
      dateShare = Math.max(dateShare, measureShare(keyword, earlierCount + laterCount));
      namesEventDay ||= earlier.eventDayNumbers.includes(keyword.name);
    } else if (isNoun(keyword) || kind === 'other') {
      exclusivity += (weight * earlierCount) / (postCount - laterCount);
      if (earlierCount > maxIncidentalCount) repeatedCount++;
    }
  }
  const wordSimilarity = Math.sqrt(wordProduct / Math.sqrt(earlier.squaredWordNorm * later.squaredWordNorm));
  const subjectSimilarity = subjectProduct / Math.sqrt(earlier.squaredSubjectNorm * later.squaredSubjectNorm);
  const haveEvents = earlier.eventDayNumbers.length > 0 && later.eventDayNumbers.length > 0;
  const { weights } = sum;
  sum.add(weights.wordSimilarity, wordSimilarity);
  sum.add(weights.subjectSimilarity, subjectSimilarity);
  // Talk of a game or a series returns in other words, while two tasks of one field are often unrelated.
  sum.add(weights.chatterSimilarity, earlier.hasItem || later.hasItem ? 0 : subjectSimilarity);
  sum.add(weights.openingCoverage, measureCoverage(later.opening, openingWeight));
  sum.add(weights.exclusivity, Math.log1p(exclusivity));
  sum.add(weights.repeatedWordCount, Math.log1p(repeatedCount));
  sum.add(weights.sharedDateShare, dateShare);
  sum.add(weights.ownNounCount, later.mainNounCount > 1 && !sharesMainNoun ? Math.log(later.mainNounCount) : 0);
  sum.addIf(weights.openingSharesItem, openingSharesItem);
  sum.addIf(weights.opensWithMainNoun, opensWithMainNoun);
  sum.addIf(weights.sharesEvent, sharesEvent);
  sum.addIf(weights.hasOtherEvent, haveEvents && !sharesEvent);
  sum.addIf(weights.sharesTodo, sharesTodo);
  sum.addIf(weights.namesEventDay, namesEventDay);
}

/** Returns when `post` was sent relative to the events of a thread, or null if it has none. */
function getEventTiming({ day: { name: dayNumber } }, { eventDayNumbers }) {
  if (eventDayNumbers.length === 0) return null;
  if (eventDayNumbers.includes(dayNumber)) return 'sameDay';
  if (eventDayNumbers.includes(dayNumber - 1) || eventDayNumbers.includes(dayNumber + 1)) return 'adjacentDay';
  return eventDayNumbers.some((eventDayNumber) => eventDayNumber > dayNumber) ? 'before' : 'after';
}

/** Adds the features of when and by whom `later` was opened. */
function addOpeningFeatures(sum, later, earlier) {
  const { opening } = later;
  const { index, senderIndex, boundaryScore } = later.posts[0];
  let preceding = earlier.posts[0];
  let openerPostCount = 0;
  for (let position = 0; position < earlier.posts.length; position++) {
    const post = earlier.posts[position];
    if (post.index <= index) preceding = post;
    if (post.senderIndex === senderIndex) openerPostCount++;
  }
  const distance = index - preceding.index;
  const delayMs = getDelayMs(preceding, opening);
  const dayPostCount = countPosts(earlier, opening.day) + countPosts(later, opening.day);
  const { weights } = sum;
  sum.add(weights.dayMentionShare, measureShare(opening.day, dayPostCount));
  sum.addCategory(weights.eventTiming, getEventTiming(opening, earlier));
  sum.addIf(weights.hasSameOpener, earlier.posts[0].senderIndex === senderIndex);
  sum.add(weights.openerActivity, Math.log1p(openerPostCount));
  sum.add(weights.delay, Math.log1p(delayMs / DAY_MS));
  sum.addIf(weights.isNear, delayMs < MAX_NEAR_DELAY_MS && distance <= MAX_NEAR_DISTANCE);
  sum.add(weights.continuationProbability, distance === 1 ? 1 / (1 + Math.exp(boundaryScore)) : 0);
  sum.addIf(weights.followsPoll, distance <= MAX_POLL_RESULT_DISTANCE && preceding.passage.some(isPoll));
}

/** Adds to a WeightedSum the features that tell whether the thread `later` continues the thread `earlier`. */
export function addLinkFeatures(sum, later, earlier) {
  const { weights } = sum;
  addOverlapFeatures(sum, later, earlier);
  addOpeningFeatures(sum, later, earlier);
  sum.addIf(weights.earlierHasItem, earlier.hasItem);
  sum.add(weights.earlierSize, Math.log(earlier.posts.length));
  sum.add(weights.earlierPassageCount, Math.log(earlier.passages.length));
  sum.add(weights.laterSize, Math.log(later.posts.length));
  sum.add(weights.laterNorm, Math.log(later.squaredWordNorm));
  sum.add(weights.laterGreetingShare, later.greetingCount / later.posts.length);
  sum.addCategory(weights.newItemType, later.opening.newItemType);
  sum.addIf(weights.opensWithQuestion, later.opening.hasQuestion);
  sum.addIf(weights.opensWithPoll, later.opening.isPoll);
}
