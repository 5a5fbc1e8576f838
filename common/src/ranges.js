const compareRanges = (left, right) =>
  (left.messageIndex ?? 0) - (right.messageIndex ?? 0) || left.startOffset - right.startOffset;

function isSorted(ranges) {
  for (let index = 1; index < ranges.length; index++) {
    if (compareRanges(ranges[index - 1], ranges[index]) > 0) return false;
  }
  return true;
}

/**
 * Returns sorted copies of `ranges`, in which those of one text that are at most `maxGap` apart are merged.
 *
 * @param {{ startOffset: number, endOffset: number, messageIndex?: number }[]} ranges `messageIndex` identifies the
 *   text, if there are several.
 */
export function mergeRanges(ranges, maxGap = 0) {
  const mergedRanges = [];
  let previous = null;
  for (const range of isSorted(ranges) ? ranges : [...ranges].sort(compareRanges)) {
    const isSameText = previous !== null && previous.messageIndex === range.messageIndex;
    if (isSameText && range.startOffset <= previous.endOffset + maxGap) {
      previous.endOffset = Math.max(previous.endOffset, range.endOffset);
    } else {
      previous = { ...range };
      mergedRanges.push(previous);
    }
  }
  return mergedRanges;
}
