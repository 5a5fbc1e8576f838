import { mergeRanges } from '@tachles/common';

const CONTEXT_MESSAGE_COUNT = 2;

/** Returns the sorted, disjoint `{ startOffset, endOffset }` ranges that `sourceRanges` cites in one message. */
export function getHighlights(sourceRanges, messageIndex) {
  return mergeRanges(sourceRanges.filter((range) => range.messageIndex === messageIndex));
}

/** Returns the cited messages and up to CONTEXT_MESSAGE_COUNT messages on each side of them, by index. */
export function selectSourceMessages(messages, sourceRefs, sourceRanges) {
  const selectedMessages = new Set(
    sourceRefs.flatMap((index) =>
      messages.slice(Math.max(0, index - CONTEXT_MESSAGE_COUNT), index + CONTEXT_MESSAGE_COUNT + 1),
    ),
  );
  return [...selectedMessages].map((message) => ({
    ...message,
    isCited: sourceRefs.includes(message.index),
    highlights: getHighlights(sourceRanges, message.index),
  }));
}
