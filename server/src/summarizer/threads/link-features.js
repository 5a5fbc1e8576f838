import { DAY_MS, HOUR_MS } from '../text/time.js';
import { isNoun } from './keywords.js';
import { findFirstTextPost, getDelayMs, isPoll } from './posts.js';
import { countPosts, isRepeated } from './thread.js';

const MAX_NEAR_DELAY_MS = 2 * HOUR_MS;
const MAX_NEAR_DISTANCE = 6;
const MAX_POLL_RESULT_DISTANCE = 9;

/** Returns the share of the chat's mentions of `keyword` that are in the two threads. */
function measureShare(keyword, earlier, later) {
  return (countPosts(earlier, keyword) + countPosts(later, keyword)) / Math.max(keyword.posts.length, 1);
}

/** Sums up the shared keywords. `exclusivity` is high for words that no third thread uses. */
function sumSharedKeywords(earlier, later) {
  const overlap = {
    wordProduct: 0,
    subjectProduct: 0,
    exclusivity: 0,
    repeatedCount: 0,
    dateShare: 0,
    hasEvent: false,
    hasTodo: false,
    hasEventDay: false,
  };
  later.counts.forEach((laterCount, keyword) => {
    // Most rare words occur in one passage only.
    const earlierCount = laterCount < keyword.posts.length ? countPosts(earlier, keyword) : 0;
    if (earlierCount === 0) return;
    const { kind, weight, posts } = keyword;
    const product = weight * weight * Math.sqrt(earlierCount * laterCount);
    if (kind === 'subject') overlap.subjectProduct += product;
    else overlap.wordProduct += product;
    if (kind === 'event') overlap.hasEvent = true;
    if (kind === 'todo') overlap.hasTodo = true;
    if (kind === 'date') {
      overlap.dateShare = Math.max(overlap.dateShare, measureShare(keyword, earlier, later));
      overlap.hasEventDay ||= earlier.eventDayNumbers.includes(keyword.name);
    }
    if (!isNoun(keyword) && kind !== 'other') return;
    overlap.exclusivity += (weight * earlierCount) / (posts.length - laterCount);
    if (isRepeated(earlier, keyword)) overlap.repeatedCount++;
  });
  return overlap;
}

/** Returns the share of the keyword weight of `post` that `thread` already has. */
function measureCoverage(post, thread) {
  let coveredWeight = 0;
  let totalWeight = 1;
  for (const keyword of post.threadKeywords) {
    totalWeight += keyword.weight;
    if (thread.counts.has(keyword)) coveredWeight += keyword.weight;
  }
  return coveredWeight / totalWeight;
}

/** Returns when `post` was sent relative to the events of a thread, or null if it has none. */
function getEventTiming({ day: { name: dayNumber } }, { eventDayNumbers }) {
  if (eventDayNumbers.length === 0) return null;
  if (eventDayNumbers.includes(dayNumber)) return 'sameDay';
  if (eventDayNumbers.includes(dayNumber - 1) || eventDayNumbers.includes(dayNumber + 1)) return 'adjacentDay';
  return eventDayNumbers.some((eventDayNumber) => eventDayNumber > dayNumber) ? 'before' : 'after';
}

/** Returns the features that tell whether the thread `later` continues the thread `earlier`. */
export function describeLink(earlier, later) {
  const overlap = sumSharedKeywords(earlier, later);
  const opening = findFirstTextPost(later.posts) ?? later.posts[0];
  const { index, sender } = later.posts[0].message;
  const preceding = earlier.posts.findLast((post) => post.message.index <= index);
  const distance = index - preceding.message.index;
  const delayMs = getDelayMs(preceding, opening);
  const subjectSimilarity = overlap.subjectProduct / Math.sqrt(earlier.squaredSubjectNorm * later.squaredSubjectNorm);
  return {
    wordSimilarity: Math.sqrt(overlap.wordProduct / Math.sqrt(earlier.squaredWordNorm * later.squaredWordNorm)),
    subjectSimilarity,
    // Talk of a game or a series returns in other words, while two tasks of one field are often unrelated.
    chatterSimilarity: earlier.hasItem || later.hasItem ? 0 : subjectSimilarity,
    openingCoverage: measureCoverage(opening, earlier),
    exclusivity: Math.log1p(overlap.exclusivity),
    repeatedWordCount: Math.log1p(overlap.repeatedCount),
    openingSharesItem: opening.threadKeywords.some((keyword) => keyword.item && earlier.counts.has(keyword)),
    sharesEvent: overlap.hasEvent,
    hasOtherEvent: earlier.eventDayNumbers.length > 0 && later.eventDayNumbers.length > 0 && !overlap.hasEvent,
    sharesTodo: overlap.hasTodo,
    namesEventDay: overlap.hasEventDay,
    opensWithMainNoun: opening.threadKeywords.includes(earlier.mainNoun),
    sharedDateShare: overlap.dateShare,
    dayMentionShare: measureShare(opening.day, earlier, later),
    eventTiming: getEventTiming(opening, earlier),
    hasSameOpener: earlier.posts[0].message.sender === sender,
    openerActivity: Math.log1p(earlier.senderCounts.get(sender) ?? 0),
    delay: Math.log1p(delayMs / DAY_MS),
    isNear: delayMs < MAX_NEAR_DELAY_MS && distance <= MAX_NEAR_DISTANCE,
    continuationProbability: distance === 1 ? 1 / (1 + Math.exp(later.posts[0].boundaryScore)) : 0,
    earlierHasItem: earlier.hasItem,
    earlierSize: Math.log(earlier.posts.length),
    earlierPassageCount: Math.log(earlier.passages.length),
    laterSize: Math.log(later.posts.length),
    laterNorm: Math.log(later.squaredWordNorm),
    laterGreetingShare: later.greetingCount / later.posts.length,
    newItemType: opening.newItemType,
    opensWithQuestion: opening.hasQuestion,
    opensWithPoll: isPoll(opening),
    followsPoll: distance <= MAX_POLL_RESULT_DISTANCE && preceding.passage.some(isPoll),
    ownNounCount: later.mainNoun && !earlier.counts.has(later.mainNoun) && Math.log(countPosts(later, later.mainNoun)),
  };
}
