import { matchPhraseAt } from '../text/phrases.js';
import { isSameLine } from '../text/spans.js';
import { DIGRESSION_OPENINGS } from './cues.js';

/** Tells whether a source range of `item` overlaps `sentence`. */
export function isCitedBy(item, { message, startOffset, endOffset }) {
  return item.sourceRanges.some(
    (range) => range.messageIndex === message.index && range.startOffset < endOffset && startOffset < range.endOffset,
  );
}

/**
 * Returns the sentence with which `message` turns from one announcement to another, or undefined if it has only one.
 * @param {object[]} items The events and to-dos that cite `message`.
 */
export function findDigression({ sentences }, items) {
  if (items.length < 2) return undefined;
  const findFirstSource = (item) => sentences.find((sentence) => isCitedBy(item, sentence));
  const lead = sentences.find((sentence) => items.some((item) => isCitedBy(item, sentence)));
  const eventSources = items.filter(({ type }) => type === 'event').map(findFirstSource);
  return sentences.find(
    (sentence) =>
      sentence.index > lead?.index &&
      (matchPhraseAt(sentence.tokens, 0, DIGRESSION_OPENINGS) ||
        (eventSources.includes(sentence) && eventSources.includes(lead) && !isSameLine(sentence, lead))),
  );
}
