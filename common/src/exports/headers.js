/**
 * The start of an entry, up to its body.
 *
 * @typedef {object} Header
 * @property {string} text
 * @property {string} dateText
 * @property {string} leadingPeriod A day period before the clock, such as "下午", or ''.
 * @property {string} clock `H:mm`, `HH:mm:ss` or the like, in the file's digits and separator.
 * @property {string} trailingPeriod A day period after the clock, such as " PM", or ''.
 * @property {string} senderLabel The apparent sender and the colon after it, or ''.
 */

/** With the longest sender. */
export const MAX_HEADER_LENGTH = 512;

/** Returns a slice of `text` to search with the `pattern` of a HeaderFormat, which needs a break before line 1 too. */
export function sliceLines(text, startOffset, endOffset, { lineBreak }) {
  return (startOffset === 0 ? lineBreak : '') + text.slice(startOffset, endOffset);
}

/** Returns the Header whose captured groups start at `groups[index]`. */
export function createHeader(groups, index, { groupIndexes }) {
  const { date, leadingPeriod, clock, trailingPeriod, senderLabel } = groupIndexes;
  return {
    text: groups[index],
    dateText: groups[index + date],
    leadingPeriod: leadingPeriod === -1 ? '' : groups[index + leadingPeriod],
    clock: groups[index + clock],
    trailingPeriod: trailingPeriod === -1 ? '' : groups[index + trailingPeriod],
    senderLabel: groups[index + senderLabel],
  };
}
