import { hasPhrase, matchPhraseAt, skipPhrases } from '../text/phrases.js';
import { sliceText } from '../text/spans.js';
import { OPEN_SLOT_WORDS, RELATIVES, SELF_NAMES, SIGN_OFFS } from './cues.js';
import { isDeadline } from './dates.js';
import { removeBullets } from './enumeration.js';
import { matchPersonAt, PROPER_NAME } from './people.js';

const MAX_ENTRY_LENGTH = 18;
const MAX_UNSEPARATED_ENTRY_LENGTH = 5;
/** "אבא של נועם" */
const MAX_RELATIVE_NAME_LENGTH = 4;
const MAX_NAME_SUFFIX_LENGTH = 2;
const COLUMN_SEPARATOR = /^[^\n]*?(?:[:=→—]| [-–]|[-–]\s)/;
const TRAILING_DASH = /^ *[-–]$/;

/** Returns the sender whom a column names. A little more may follow the name: "Dana (Noa's mum)". */
function readNameColumn(tokens, message, members) {
  if (tokens.length === 0) return null;
  if (tokens.length === 1 && matchPhraseAt(tokens, 0, SELF_NAMES)) return message.sender;
  const name = matchPersonAt({ tokens, message }, 0, members);
  return name && (tokens.length - name.end <= MAX_NAME_SUFFIX_LENGTH || tokens[name.end - 1].separator.includes('('))
    ? name.sender
    : null;
}

/** Returns the columns of a short line that has only a space between the name and the thing. */
function splitAtName(tokens, members) {
  if (tokens.length < 2 || tokens.length > MAX_UNSEPARATED_ENTRY_LENGTH) return null;
  const nameEnd = (members.matchNameAt(tokens, 0) ?? matchPhraseAt(tokens, 0, SELF_NAMES))?.end ?? 0;
  const index = nameEnd || (members.matchNameAt(tokens, tokens.length - 1) ? tokens.length - 1 : 0);
  const isThing = tokens[nameEnd]?.term && !tokens[nameEnd].verbs.some((verb) => verb.tense !== 'base');
  return index > 0 && isThing ? { left: tokens.slice(0, index), right: tokens.slice(index) } : null;
}

/** Returns the two columns of "Dana - cups", "12-1 Priya" or "speaker -", or null for another kind of line. */
function splitColumns(sentence, members) {
  const tokens = sentence.tokens.length <= MAX_ENTRY_LENGTH ? removeBullets(sentence.tokens) : [];
  if (tokens.length === 0) return null;
  const separatorToken = sentence.tokens.find(
    ({ separator }, index) =>
      separator !== ' ' &&
      (COLUMN_SEPARATOR.test(separator) || (index === sentence.tokens.length - 1 && TRAILING_DASH.test(separator))),
  );
  const isInLeftColumn = separatorToken
    ? (token) => token.startOffset <= separatorToken.startOffset
    : (token) => token.date || token.kind === 'number';
  const rightStart = tokens.findIndex((token) => !isInLeftColumn(token));
  if (rightStart === 0) return splitAtName(tokens, members);
  if (rightStart !== -1) return { left: tokens.slice(0, rightStart), right: tokens.slice(rightStart) };
  const isHeading = tokens[0].lineIndex === 0 && !separatorToken?.separator.includes('-');
  return isHeading || (separatorToken?.separator.includes(':') && tokens.length > 2)
    ? null
    : { left: tokens, right: [] };
}

/** Returns `{ sentence, left, right, sender, isNameFirst }` for a line with two columns, or null. */
function parseLine(sentence, members) {
  const columns = matchPhraseAt(sentence.tokens, 0, SIGN_OFFS) ? null : splitColumns(sentence, members);
  if (!columns) return null;
  const { left, right } = columns;
  // "All by Friday" is the deadline of the list.
  if (right.length === 0 && sentence.dates.some(isDeadline) && sentence.terms.length === 0) return null;
  const rightSender = readNameColumn(right, sentence.message, members);
  const sender = rightSender ?? readNameColumn(left, sentence.message, members);
  return { sentence, left, right, sender, isNameFirst: !rightSender && sender !== null };
}

/** Returns `{ sentence, tokens, name }` or null. A name that is no member's is in the column of `namedLine`'s name. */
function readEntry({ sentence, left, right, sender, isNameFirst }, namedLine) {
  if (sender) return { sentence, tokens: isNameFirst ? right : left, name: sender };
  if (skipPhrases(right, 0, OPEN_SLOT_WORDS) === right.length) return { sentence, tokens: left, name: null };
  const [name, tokens] = namedLine?.isNameFirst ? [left, right] : [right, left];
  const text = sliceText(sentence.message, name);
  const isName = PROPER_NAME.test(text) || (name.length <= MAX_RELATIVE_NAME_LENGTH && hasPhrase(name, RELATIVES));
  return namedLine && name.at(-1)?.term && isName ? { sentence, tokens, name: text } : null;
}

/** Returns `{ sentence, tokens, name }` for each line of `message` that pairs a thing with a name or an open slot. */
export function readColumnEntries(message, members) {
  const lines = message.sentences.map((sentence) => parseLine(sentence, members)).filter(Boolean);
  const namedLine = lines.find((line) => line.sender);
  // In a list of names that await a thing ("Tom -"), an open line is a name too, even if it is no member's.
  const listsNames = lines.some((line) => line.sender && line.right.length === 0);
  return lines.map((line) => readEntry(line, namedLine)).filter((entry) => entry && (entry.name || !listsNames));
}
