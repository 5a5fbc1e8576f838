import { balancePairedMarks } from '../../threads/paired-marks.js';

const FORMATTING_MARKS_AND_EMOTICONS = /[*_~?!]|[:;]-?[()]+/g;
/** The quotation marks that `balancePairedMarks` does not close. */
const UNCLOSED_QUOTATION = / (['״])(?!.*\1(?!\p{L})).*$/u;

const isResult = ({ language, isStopWord, verbs }) => language === 'en' && (isStopWord || verbs[0]?.tense === 'past');

function getSeparator(token, next, isNextLast) {
  if (!next) return '';
  if (next.lineIndex > token.lineIndex) return token.separator.includes(':') ? ': ' : ', ';
  // A list writes "posters, up by Friday" for "posters up".
  if (token.separator === ' ' || (token.separator === ', ' && isNextLast && isResult(next))) return ' ';
  const isAdjacent = next.startOffset === token.endOffset + token.separator.length;
  return isAdjacent ? token.separator.replace(FORMATTING_MARKS_AND_EMOTICONS, '') : ' ';
}

/** Joins `tokens` with their original punctuation. `getText` may rewrite each one. */
export function joinTokens(tokens, getText = (token) => token.text) {
  let text = '';
  for (let index = 0; index < tokens.length; index++)
    text += getText(tokens[index], index) + getSeparator(tokens[index], tokens[index + 1], index === tokens.length - 2);
  return balancePairedMarks(text.trim().replace(UNCLOSED_QUOTATION, '$&$1'));
}
