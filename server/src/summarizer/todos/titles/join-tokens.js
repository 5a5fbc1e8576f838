import { balancePairedMarks } from '../../threads/paired-marks.js';

const FORMATTING_MARKS_AND_EMOTICONS = /[*_~?!]|[:;]-?[()]+/g;
/** The quotation marks that `balancePairedMarks` does not close. */
const UNCLOSED_QUOTATION = / (['״])(?!.*\1(?!\p{L})).*$/u;

const PAIRED_MARK = /[()"“”]| ['״]/;

const isResult = ({ language, isStopWord, verbs }) => language === 'en' && (isStopWord || verbs[0]?.tense === 'past');

function getSeparator(token, next, isNextLast) {
  if (next.lineIndex > token.lineIndex) return token.separator.includes(':') ? ': ' : ', ';
  // A list writes "posters, up by Friday" for "posters up".
  if (token.separator === ' ' || (token.separator === ', ' && isNextLast && isResult(next))) return ' ';
  const isAdjacent = next.startOffset === token.endOffset + token.separator.length;
  return isAdjacent ? token.separator.replace(FORMATTING_MARKS_AND_EMOTICONS, '') : ' ';
}

/** Joins two texts, either of which may be empty, with a space. */
export const joinWords = (left, right) => (left && right ? `${left} ${right}` : left || right);

const getWrittenText = (tokens, index) => tokens[index].text;

/**
 * Joins `tokens[start..end]` with their original punctuation. `getText(tokens, index, wording)` may rewrite each one.
 */
export function joinTokens(tokens, start = 0, end = tokens.length, getText = getWrittenText, wording = null) {
  let text = '';
  for (let index = start; index < end; index++) {
    if (index > start) text += getSeparator(tokens[index - 1], tokens[index], index === end - 1);
    text += getText(tokens, index, wording);
  }
  text = text.trim();
  return PAIRED_MARK.test(text) ? balancePairedMarks(text.replace(UNCLOSED_QUOTATION, '$&$1')) : text;
}
