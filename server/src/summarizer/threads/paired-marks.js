// A title is cut out of a message, which can leave half of a pair of parentheses or quotation marks.
// The patterns do not match the marks of ":(", "1)" and ש"ח.

const UNOPENED_PARENTHESIS = /^([^(]*\p{L}{2})\)/u;
const UNCLOSED_PARENTHESIS = /\([^\s()][^()]*$/;
const UNOPENED_QUOTATION = /^([^"“]*\p{L})["”](?!\p{L})/u;
const UNCLOSED_QUOTATION = / ["“][^\s"”][^"“”]*$/;

/** Returns `text` without a closing mark that nothing opens, and with one for what it leaves open. */
export function balancePairedMarks(text) {
  return text
    .replace(UNOPENED_PARENTHESIS, '$1')
    .replace(UNOPENED_QUOTATION, '$1')
    .replace(UNCLOSED_QUOTATION, (quotation) => quotation + (quotation.includes('“') ? '”' : '"'))
    .replace(UNCLOSED_PARENTHESIS, '$&)');
}
