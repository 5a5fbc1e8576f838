// Plain text has no direction of its own: the receiving app takes each line's from its first letter. These functions
// add invisible characters only where that would misplace something.
import { DIRECTION_MARKS, getTextDirection, isolateText } from '../../i18n/bidi';

const LETTER = /\p{L}/u;

/** Prefixes a direction mark, unless the first letter of `line` already has `direction`. */
export function applyDirection(line, direction) {
  const [firstLetter = ''] = line.match(LETTER) ?? [];
  return getTextDirection(firstLetter) === direction ? line : DIRECTION_MARKS[direction] + line;
}

/** Isolates `text` if it runs against `direction`. Text without letters, such as a phone number, is left-to-right. */
export function isolateOpposingText(text, direction) {
  return (getTextDirection(text) ?? 'ltr') === direction ? text : isolateText(text, direction);
}
