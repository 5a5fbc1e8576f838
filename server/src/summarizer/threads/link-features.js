import { DAY_MS, HOUR_MS } from '../text/time.js';
import { getDelayMs } from './passages.js';
import { isNoun } from './posts.js';
import { countPosts, getVectorName, weighKeyword } from './thread.js';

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

/** Returns the features that tell whether the thread `later` continues the thread `earlier`. */
export function describeLink(earlier, later) {
  const { sharedKeywords, wordCosine, subjectCosine } = measureOverlap(earlier, later);
  const [opening] = later.posts;
  const preceding = earlier.posts.findLast((post) => post.message.index < opening.message.index);
  const delayMs = getDelayMs(preceding, opening);
  const sharesKind = (kind) => sharedKeywords.some((keyword) => keyword.kind === kind);
  return {
    wordSimilarity: Math.sqrt(wordCosine),
    subjectSimilarity: subjectCosine,
    sharedMainNouns: Number(later.counts.has(earlier.mainNoun)) + Number(earlier.counts.has(later.mainNoun)),
    opensWithSharedNoun: sharedKeywords.some((keyword) => isNoun(keyword) && opening.keywords.has(keyword)),
    sharesTodo: sharesKind('todo'),
    sharesEvent: sharesKind('event'),
    sharesDate: sharesKind('date'),
    isOnMentionedDay: earlier.counts.has(opening.day),
    isOnEventDay: earlier.eventDays.has(opening.day),
    hasSameOpener: earlier.posts[0].message.sender === opening.message.sender,
    delay: Math.log1p(delayMs / DAY_MS),
    isNear: delayMs < MAX_NEAR_DELAY_MS && opening.message.index - preceding.message.index <= MAX_NEAR_DISTANCE,
    earlierSize: Math.log(earlier.posts.length),
    laterSize: Math.log(later.posts.length),
  };
}
