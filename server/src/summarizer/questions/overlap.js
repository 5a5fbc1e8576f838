export function sharesKeyword(leftKeywords, rightKeywords) {
  for (let leftIndex = 0; leftIndex < leftKeywords.length; leftIndex++) {
    for (let rightIndex = 0; rightIndex < rightKeywords.length; rightIndex++) {
      if (leftKeywords[leftIndex] === rightKeywords[rightIndex]) return true;
    }
  }
  return false;
}

/** Returns the share of the question's keyword weight that `post` repeats. */
export function measureOverlap({ keywords }, post) {
  if (!sharesKeyword(keywords, post.keywords)) return 0;
  let sharedWeight = 0;
  let totalWeight = 0;
  for (const keyword of keywords) {
    totalWeight += keyword.weight;
    if (post.keywords.includes(keyword)) sharedWeight += keyword.weight;
  }
  return sharedWeight && sharedWeight / totalWeight;
}
