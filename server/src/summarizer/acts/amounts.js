import { hasPhrase, matchPhraseAt, matchPhraseBefore } from '../text/phrases.js';
import { CURRENCY_SYMBOL } from '../text/token-patterns.js';
import { isPlainNumber } from '../text/tokens.js';
import { createWordIdSet } from '../text/word-ids.js';
import { CURRENCIES, MARKERS, SUM_NAMES } from './cues.js';

const BANKNOTE_IDS = createWordIdSet(['fiver', 'tenner']);
const TALLY_WORD = /^(?:of|מתוך)$/;
const SUM = /^\d{2,4}$/;
const SHARE_WORD = /^(?:מכל|לכל)$/;

function isSumAt(tokens, index) {
  const token = tokens[index];
  // "21 of 29 paid"
  if (index > 1 && tokens[index - 2].kind === 'number' && TALLY_WORD.test(tokens[index - 1].normalized)) return false;
  const neighbours = tokens.slice(Math.max(index - 1, 0), index + 2);
  const isShare =
    token.text.length > 1 &&
    (['perPerson', 'payment'].includes(matchPhraseAt(tokens, index + 1, MARKERS)?.label) ||
      SHARE_WORD.test(tokens[index + 1]?.normalized));
  // "Deposit 200"
  const isNamedSum = SUM.test(token.text) && matchPhraseBefore(tokens, index, SUM_NAMES) !== null;
  return isShare || isNamedSum || token.text.search(CURRENCY_SYMBOL) !== -1 || hasPhrase(neighbours, CURRENCIES);
}

export function isAmountAt(tokens, index) {
  const token = tokens[index];
  return isPlainNumber(token) ? isSumAt(tokens, index) : BANKNOTE_IDS[token.wordId] === 1;
}

export function findAmountIndex(tokens) {
  for (let index = 0; index < tokens.length; index++) if (isAmountAt(tokens, index)) return index;
  return -1;
}
