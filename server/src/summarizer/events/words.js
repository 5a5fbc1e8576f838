// Helpers for reading noun phrases, which names and places share.
import { getTokenAt } from '../text/tokens.js';

export { POSSESSIVE_ENDING } from '../languages/en/grammar.js';

const CAPITALIZED = /^\p{Lu}/u;
const PHRASE_SEPARATOR = /^(?:['’]?[ *_]*|[-/]| ?& ?)$/;
const HEBREW_DEFINITE_ADJECTIVE = /^ה(?:.{3,}ית?|(?:חדש|יש[ןנ]|גדול|קט[ןנ]|ראשו[ןנ]|אחרו[ןנ]|קבוע)ה?|משותפ?[ףת])$/;
const TITLE_ABBREVIATION = /^(?:St|Dr|Mrs?|Ms|Mt|vs)$/;

export function isCapitalized({ text, normalized }) {
  return text !== normalized && CAPITALIZED.test(text);
}

/** Returns ה if a noun that loses its `prefix` still needs the article, as באולם החדש does for its adjective. */
export function getHebrewArticle(prefix, nextToken) {
  return prefix !== '' && HEBREW_DEFINITE_ADJECTIVE.test(nextToken?.normalized ?? '') ? 'ה' : '';
}

/** Tells whether the token after `token` may belong to the same noun phrase. */
export function isJoinedToNext(token) {
  return token.separator === ' ' || PHRASE_SEPARATOR.test(token.separator) || TITLE_ABBREVIATION.test(token.text);
}

/** Returns the exclusive end of the phrase that continues from `end` over at most `maxCount` accepted tokens. */
export function extendRight(tokens, end, maxCount, isAccepted) {
  let index = end;
  const limit = Math.min(tokens.length, end + maxCount);
  while (index < limit && isJoinedToNext(tokens[index - 1]) && isAccepted(tokens[index], tokens[index - 1])) index++;
  return index;
}

/** Returns the start of the phrase that continues back from `start` over at most `maxCount` accepted tokens. */
export function extendLeft(tokens, start, maxCount, isAccepted) {
  let index = start;
  const limit = Math.max(0, start - maxCount);
  while (
    index > limit &&
    isJoinedToNext(tokens[index - 1]) &&
    isAccepted(tokens[index - 1], getTokenAt(tokens, index - 2))
  )
    index--;
  return index;
}
