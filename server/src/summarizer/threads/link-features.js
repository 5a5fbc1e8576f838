import { DAY_MS, HOUR_MS } from '../text/time.js';
import { getDelayMs } from './passages.js';
import { isNoun } from './posts.js';
import { countPosts, getVectorName, isRepeated, weighKeyword } from './thread.js';

const MAX_NEAR_DELAY_MS = 2 * HOUR_MS;
const MAX_NEAR_DISTANCE = 6;

function measureOverlap(earlier, later) {
  const sharedKeywords = [];
  const products = { word: 0, subject: 0 };
  later.counts.forEach((count, keyword) => {
    const earlierCount = countPosts(earlier, keyword);
    if (earlierCount === 0) return;
    sharedKeywords.push(keyword);
    products[getVectorName(keyword)] += weighKeyword(keyword, count) * weighKeyword(keyword, earlierCount);
  });
  const getCosine = (name) => products[name] / Math.sqrt(earlier.squaredNorms[name] * later.squaredNorms[name]);
  return { sharedKeywords, wordCosine: getCosine('word'), subjectCosine: getCosine('subject') };
}

/** Returns the share of the keyword weight of `post` that `thread` already has. */
function measureCoverage(post, thread) {
  let coveredWeight = 0;
  let totalWeight = 1;
  for (const keyword of post.keywords) {
    totalWeight += keyword.weight;
    if (thread.counts.has(keyword)) coveredWeight += keyword.weight;
  }
  return coveredWeight / totalWeight;
}

/** Returns the share of the chat's mentions of `keyword` that are in the two threads. */
function measureShare(keyword, earlier, later) {
  return (countPosts(earlier, keyword) + countPosts(later, keyword)) / Math.max(keyword.messageCount, 1);
}

/** Is high for a word that the two threads repeat and the rest of the chat does not use. */
function measureExclusivity(keyword, earlier, later) {
  return Math.log(countPosts(earlier, keyword) + countPosts(later, keyword)) * measureShare(keyword, earlier, later);
}

/** Returns the features that tell whether the thread `later` continues the thread `earlier`. */
export function describeLink(earlier, later) {
  const { sharedKeywords, wordCosine, subjectCosine } = measureOverlap(earlier, later);
  const sharedWords = sharedKeywords.filter((keyword) => isNoun(keyword) || keyword.kind === 'other');
  const sharesKind = (kind) => sharedKeywords.some((keyword) => keyword.kind === kind);
  const [opening] = later.posts;
  const { index, sender } = opening.message;
  const preceding = earlier.posts.findLast((post) => post.message.index < index);
  const delayMs = getDelayMs(preceding, opening);
  return {
    wordSimilarity: Math.sqrt(wordCosine),
    subjectSimilarity: subjectCosine,
    openingCoverage: measureCoverage(opening, earlier),
    exclusivity: Math.max(0, ...sharedWords.map((keyword) => measureExclusivity(keyword, earlier, later))),
    repeatedWordCount: Math.log1p(sharedWords.filter((keyword) => isRepeated(earlier, keyword)).length),
    hasOwnNoun: countPosts(later, later.mainNoun) > 1 && !earlier.counts.has(later.mainNoun),
    sharesTodo: sharesKind('todo'),
    sharesEvent: sharesKind('event'),
    hasOtherEvent: earlier.eventDays.size > 0 && later.eventDays.size > 0 && !sharesKind('event'),
    sharedDateShare: Math.max(
      0,
      ...sharedKeywords.filter(({ kind }) => kind === 'date').map((date) => measureShare(date, earlier, later)),
    ),
    dayMentionShare: measureShare(opening.day, earlier, later),
    isOnEventDay: earlier.eventDays.has(opening.day),
    earlierHasItem: earlier.hasItem,
    opensWithGreeting: opening.isGreeting,
    hasSameOpener: earlier.posts[0].message.sender === sender,
    openerActivity: Math.log1p(earlier.senderCounts.get(sender) ?? 0),
    delay: Math.log1p(delayMs / DAY_MS),
    isNear: delayMs < MAX_NEAR_DELAY_MS && index - preceding.message.index <= MAX_NEAR_DISTANCE,
    earlierSize: Math.log(earlier.posts.length),
    earlierPassageCount: Math.log(earlier.passageCount),
    laterSize: Math.log(later.posts.length),
  };
}
