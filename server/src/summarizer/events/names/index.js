import { collectTerms } from '../../text/spans.js';
import * as en from './english.js';
import * as he from './hebrew.js';
import { readStatement } from './statement.js';

/**
 * @typedef {object} Name
 * @property {string} text
 * @property {boolean} isBare Has nothing but the keyword.
 * @property {string[]} terms
 * @property {string[]} modifierTerms Without those of the keyword.
 */

/** Returns the Name that is built around `keyword`. */
export function buildName(keyword, members) {
  const keywordTokens = keyword.clause.tokens.slice(keyword.start, keyword.end);
  const { readName, formatName } = keywordTokens[0].language === 'he' ? he : en;
  const tokens = keyword.isPredicate ? readStatement(keyword) : readName(keyword);
  return {
    text: formatName(tokens, keyword, members),
    isBare: tokens.length === keywordTokens.length,
    terms: collectTerms(tokens),
    modifierTerms: collectTerms(tokens.filter((token) => !keywordTokens.includes(token))),
  };
}
