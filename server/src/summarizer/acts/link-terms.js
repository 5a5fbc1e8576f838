import { CURRENCY_SYMBOL } from './amounts.js';

const MAX_LINK_TERM_COUNT = 80;
const DIGIT = /\d/;

const isLinkNumber = ({ kind, date, text }) => kind === 'number' && !date && text.length > 1;

/** Returns the terms of `tokens` and their numbers, since a payment is often known only by its amount. */
export function collectLinkTerms(tokens) {
  const terms = [];
  for (const token of tokens) {
    const term = isLinkNumber(token) ? token.text.replace(CURRENCY_SYMBOL, '') : token.term;
    if (term && terms.length < MAX_LINK_TERM_COUNT && !terms.includes(term)) terms.push(term);
  }
  return terms;
}

/** Like `collectLinkTerms` for a message or a sentence, whose own `terms` are usually the same. */
export function getSpanLinkTerms({ text, tokens, terms }) {
  const isSame = terms.length <= MAX_LINK_TERM_COUNT && !(DIGIT.test(text) && tokens.some(isLinkNumber));
  return isSame ? terms : collectLinkTerms(tokens);
}
