import { sharesKeyword } from '../threads/keywords.js';

/** Returns the share of the question's keyword weight that `post` repeats. */
export function measureOverlap({ keywords }, post) {
  if (!sharesKeyword(keywords, post.keywords)) return 0;
  let sharedWeight = 0;
  let totalWeight = 0;
  for (const keyword of keywords) {
    totalWeight += keyword.weight;
    if (post.keywords.includes(keyword)) sharedWeight += keyword.weight;
  }
  return sharedWeight / totalWeight;
}
