import { MAX_EXCERPT_COUNT, MAX_EXCERPT_LENGTH, sanitizeText, truncateText } from '@tachles/common';
import { getHighlights } from '../items/source.js';

const ELLIPSIS = '…';
const MAX_LEADING_CONTEXT_LENGTH = 60;
const WORD_START = /(?<=\s)\S/;

/** Returns the offset at which an excerpt of `text` starts: a word boundary shortly before the first highlight. */
function findStartOffset(text, highlights) {
  if (text.length <= MAX_EXCERPT_LENGTH || highlights.length === 0) return 0;
  const { startOffset } = highlights[0];
  const { endOffset } = highlights.at(-1);
  if (endOffset < MAX_EXCERPT_LENGTH) return 0;
  const remainingLength = MAX_EXCERPT_LENGTH - (endOffset - startOffset) - 2 * ELLIPSIS.length;
  const contextOffset = startOffset - Math.max(0, Math.min(remainingLength, MAX_LEADING_CONTEXT_LENGTH, startOffset));
  const wordOffset = text.slice(contextOffset, startOffset).search(WORD_START);
  return wordOffset === -1 ? startOffset : contextOffset + wordOffset;
}

function buildExcerpt({ index, sender, sentAt, text: fullText }, fullHighlights) {
  const startOffset = findStartOffset(fullText, fullHighlights);
  const prefix = startOffset > 0 ? ELLIPSIS : '';
  const text = sanitizeText(truncateText(prefix + fullText.slice(startOffset), MAX_EXCERPT_LENGTH));
  const shift = prefix.length - startOffset;
  const highlights = fullHighlights
    .map((range) => ({
      startOffset: range.startOffset + shift,
      endOffset: Math.min(range.endOffset + shift, text.length),
    }))
    .filter((range) => range.startOffset < range.endOffset);
  return { index, sender, sentAt, text, highlights };
}

/** The first message states the item, and the last ones hold its latest changes. */
function selectExcerptIndexes([firstIndex, ...laterIndexes]) {
  return [firstIndex, ...laterIndexes.slice(1 - MAX_EXCERPT_COUNT)];
}

/** Returns the quotations that remain after the transcript expires. `sourceRefs` is sorted and not empty. */
export function buildExcerpts(messages, sourceRefs, sourceRanges) {
  return selectExcerptIndexes(sourceRefs).map((index) =>
    buildExcerpt(messages[index], getHighlights(sourceRanges, index)),
  );
}
