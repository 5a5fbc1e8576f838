import {
  collapseWhiteSpace,
  MAX_ITEM_DETAIL_LENGTH,
  MAX_ITEM_TITLE_LENGTH,
  mergeRanges,
  sanitizeText,
  truncateText,
} from '@tachles/common';
import { getLast, mapArray } from './collections.js';

/** Sentences with one space between them make one source range. */
const MAX_RANGE_GAP = 1;

/** Returns `text` as one storable line of at most `maxLength` code units. */
export function formatField(text, maxLength) {
  return truncateText(collapseWhiteSpace(sanitizeText(text)), maxLength);
}

/** Returns `detail`, which is one line or an array of lines, as storable text. */
function formatDetail(detail) {
  const text = Array.isArray(detail) ? detail.map(collapseWhiteSpace).join('\n') : collapseWhiteSpace(detail);
  return truncateText(sanitizeText(text), MAX_ITEM_DETAIL_LENGTH);
}

function toSourceRange(source) {
  if (!source.message) return { messageIndex: source.index, startOffset: 0, endOffset: source.text.length };
  return { messageIndex: source.message.index, startOffset: source.startOffset, endOffset: source.endOffset };
}

function listMessageIndexes(sortedRanges) {
  const indexes = [];
  for (const { messageIndex } of sortedRanges) if (messageIndex !== getLast(indexes)) indexes.push(messageIndex);
  return indexes;
}

/**
 * Builds a digest item within the length limits. `sources` holds analyzed messages, sentences or clauses, in any order
 * and with repeats. Other fields are copied to the item.
 */
export function buildItem(fields) {
  const sourceRanges = mergeRanges(mapArray(fields.sources, toSourceRange), MAX_RANGE_GAP);
  const item = {
    type: fields.type,
    title: formatField(fields.title, MAX_ITEM_TITLE_LENGTH),
    detail: formatDetail(fields.detail ?? ''),
    sourceRefs: listMessageIndexes(sourceRanges),
    sourceRanges,
  };
  // A rest parameter and a spread take several times as long.
  for (const name in fields) {
    if (name !== 'type' && name !== 'title' && name !== 'detail' && name !== 'sources') item[name] = fields[name];
  }
  return item;
}
