import { isPlainNumber } from '../text/tokens.js';

const MAX_LINK_TERM_COUNT = 80;

const isLinkNumber = (token) => isPlainNumber(token) && token.word.numberTerm !== null;

/** Returns the terms of `tokens` and their numbers, since a payment is often known only by its amount. */
export function collectLinkTerms(tokens) {
  const terms = [];
  for (let index = 0; index < tokens.length && terms.length < MAX_LINK_TERM_COUNT; index++) {
    const token = tokens[index];
    const term = isLinkNumber(token) ? token.word.numberTerm : token.term;
    if (term !== null && !terms.includes(term)) terms.push(term);
  }
  return terms;
}

/** Like `collectLinkTerms` for a message or a sentence, whose own `terms` are usually the same. */
export function getSpanLinkTerms({ tokens, terms }) {
  return terms.length <= MAX_LINK_TERM_COUNT && !tokens.some(isLinkNumber) ? terms : collectLinkTerms(tokens);
}
