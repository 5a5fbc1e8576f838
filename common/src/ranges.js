/** Returns the sorted, disjoint `{ startOffset, endOffset }` ranges that cover the same offsets as `ranges`. */
export function mergeRanges(ranges) {
  const sortedRanges = [...ranges].sort((first, second) => first.startOffset - second.startOffset);
  const mergedRanges = [];
  for (const { startOffset, endOffset } of sortedRanges) {
    const previous = mergedRanges[mergedRanges.length - 1];
    if (previous && startOffset <= previous.endOffset) previous.endOffset = Math.max(previous.endOffset, endOffset);
    else mergedRanges.push({ startOffset, endOffset });
  }
  return mergedRanges;
}
