import {
  collapseWhiteSpace,
  MAX_ITEM_DETAIL_LENGTH,
  MAX_ITEM_TITLE_LENGTH,
  mergeRanges,
  sanitizeText,
  truncateText,
} from '@tachles/common';
import { mapArray, removeDuplicates } from './collections.js';

/** Sentences with one space between them make one source range. */
const MAX_RANGE_GAP = 1;

const formatLine = (text) => collapseWhiteSpace(sanitizeText(text));

/** Returns `text` as one storable line of at most `maxLength` code units. */
export function formatField(text, maxLength) {
  return truncateText(formatLine(text), maxLength);
}

/** Returns `detail`, which is one line or an array of lines, as storable text. */
function formatDetail(detail) {
  const lines = Array.isArray(detail) ? detail : [detail];
  return truncateText(lines.map(formatLine).join('\n'), MAX_ITEM_DETAIL_LENGTH);
}

function toSourceRange(source) {
  if (!source.message) return { messageIndex: source.index, startOffset: 0, endOffset: source.text.length };
  return { messageIndex: source.message.index, startOffset: source.startOffset, endOffset: source.endOffset };
}

/**
 * Builds a digest item within the length limits. `sources` holds analyzed messages, sentences or clauses, in any order
 * and with repeats. Other fields are copied to the item.
 */
export function buildItem({ type, title, detail = '', sources, ...fields }) {
  const sourceRanges = mergeRanges(sources.map(toSourceRange), MAX_RANGE_GAP);
  return {
    type,
    title: formatField(title, MAX_ITEM_TITLE_LENGTH),
    detail: formatDetail(detail),
    sourceRefs: removeDuplicates(mapArray(sourceRanges, (range) => range.messageIndex)),
    sourceRanges,
    ...fields,
  };
}
