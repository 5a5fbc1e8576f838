/** The "against" of "9 to 2 against selling" is no part of the count, unlike that of "9 for, 2 against". */
const TALLY = /^\d+ ?(?:(?:-|to|מול|נגד) ?\d+(?: in favou?r(?: of)?)?|(?:for|בעד),? \d+ (?:against|נגד))/;
const MAX_TALLY_TOKEN_COUNT = 6;

/** Returns the index after a vote count such as "7 to 4" at `start`, or else `start`. */
export function skipTally(tokens, start) {
  if (tokens[start]?.kind !== 'number') return start;
  const candidates = tokens.slice(start, start + MAX_TALLY_TOKEN_COUNT);
  const [tally = ''] = TALLY.exec(candidates.map(({ text, separator }) => text + separator).join('')) ?? [];
  return start + candidates.filter(({ endOffset }) => endOffset <= tokens[start].startOffset + tally.length).length;
}
