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

/** Matches what `sanitizeText` or `collapseWhiteSpace` may change. Few texts have any, and one test is faster. */
const IRREGULAR_TEXT = /[\0\ud800-\udfff]|[^\S ]| {2}|^ | $/;

const formatLine = (text) => (IRREGULAR_TEXT.test(text) ? collapseWhiteSpace(sanitizeText(text)) : text);

/** Returns `text` as one storable line of at most `maxLength` code units. */
export function formatField(text, maxLength) {
  return truncateText(formatLine(text), maxLength);
}

/** Returns `detail`, which is one line or an array of lines, as storable text. */
function formatDetail(detail) {
  return truncateText(
    Array.isArray(detail) ? mapArray(detail, formatLine).join('\n') : formatLine(detail),
    MAX_ITEM_DETAIL_LENGTH,
  );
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
