const compareRanges = (left, right) =>
  (left.messageIndex ?? 0) - (right.messageIndex ?? 0) || left.startOffset - right.startOffset;

/**
 * Returns sorted copies of `ranges`, in which those of one text that are at most `maxGap` apart are merged.
 *
 * @param {{ startOffset: number, endOffset: number, messageIndex?: number }[]} ranges `messageIndex` identifies the
 *   text, if there are several.
 */
export function mergeRanges(ranges, maxGap = 0) {
  const mergedRanges = [];
  for (const range of [...ranges].sort(compareRanges)) {
    const previous = mergedRanges[mergedRanges.length - 1];
    const isSameText = previous && previous.messageIndex === range.messageIndex;
    if (isSameText && range.startOffset <= previous.endOffset + maxGap) {
      previous.endOffset = Math.max(previous.endOffset, range.endOffset);
    } else {
      mergedRanges.push({ ...range });
    }
  }
  return mergedRanges;
}
