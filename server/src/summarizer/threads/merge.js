import { DAY_MS } from '../text/time.js';
import { getDelayMs } from './passages.js';
import { isNoun } from './posts.js';
import { absorbThread, isRepeated } from './thread.js';

const MAX_MERGE_DELAY_MS = 21 * DAY_MS;

function listRepeatedNouns(thread) {
  return [...thread.counts.keys()].filter((keyword) => isNoun(keyword) && isRepeated(thread, keyword));
}

/**
 * Merges two threads when both repeat the main noun of either. Linking misses these, because it sees a thread's first
 * passage before the noun has emerged. `threads` are in order of their first post.
 */
export function mergeThreads(threads) {
  const mergedThreads = [];
  const latestThreadByNoun = new Map();
  for (const later of threads) {
    const nouns = listRepeatedNouns(later);
    const sharedNoun = [later.mainNoun, ...nouns].find((noun) => {
      const earlier = latestThreadByNoun.get(noun);
      if (!earlier || getDelayMs(earlier.posts.at(-1), later.posts[0]) > MAX_MERGE_DELAY_MS) return false;
      return (
        isRepeated(earlier, noun) && (noun === earlier.mainNoun || (noun === later.mainNoun && nouns.includes(noun)))
      );
    });
    const thread = sharedNoun ? latestThreadByNoun.get(sharedNoun) : later;
    if (sharedNoun) absorbThread(thread, later);
    else mergedThreads.push(later);
    for (const noun of nouns) latestThreadByNoun.set(noun, thread);
  }
  return mergedThreads;
}
