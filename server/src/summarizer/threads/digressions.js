import { matchPhraseAt } from '../text/phrases.js';
import { isSameLine } from '../text/spans.js';
import { DIGRESSION_OPENINGS } from './cues.js';

/** Tells whether a source range of `item` overlaps `sentence`. */
export function isCitedBy(item, { message, startOffset, endOffset }) {
  return item.sourceRanges.some(
    (range) => range.messageIndex === message.index && range.startOffset < endOffset && startOffset < range.endOffset,
  );
}

export const opensDigression = ({ tokens }) => matchPhraseAt(tokens, 0, DIGRESSION_OPENINGS) !== null;

/**
 * Returns the sentence with which `message` turns from one announcement to another, or undefined if it has only one.
 * @param {object[]} items The events and to-dos that cite `message`, of which there are several.
 */
export function findDigression({ sentences }, items) {
  const events = items.filter(({ type }) => type === 'event');
  if (events.length < 2 && !sentences.some(opensDigression)) return undefined;
  const lead = sentences.find((sentence) => items.some((item) => isCitedBy(item, sentence)));
  const eventSources = events.map((event) => sentences.find((sentence) => isCitedBy(event, sentence)));
  return sentences.find(
    (sentence) =>
      sentence.index > lead?.index &&
      (opensDigression(sentence) ||
        (eventSources.includes(sentence) && eventSources.includes(lead) && !isSameLine(sentence, lead))),
  );
}
