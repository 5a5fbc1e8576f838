const MAX_ENTRY_LENGTH = 16;
const MIN_LIST_LENGTH = 2;
const COLUMN_SEPARATOR = /[:=→—]|\s[-–]|[-–](?:\s|$)/;
const ORDINAL_SEPARATOR = /^[.)]/;
const UNSAVED_NAME = /^(?:[A-Z][a-z]+|[א-ת]+)$/;

/**
 * A line of a sign-up list: "Dana - cups", "12-1 Priya" or the open slot "speaker -".
 * @typedef {object} ListEntry
 * @property {object[]} tokens The thing or the slot.
 * @property {string | null} assignee A sender, a name as written, or null for an open slot.
 * @property {object} sentence
 */

const hasColumnSeparator = (token) => COLUMN_SEPARATOR.test(token.separator.split('\n')[0]);

function removeBullets(tokens) {
  const isOrdinal = tokens[0].kind === 'number' && ORDINAL_SEPARATOR.test(tokens[0].separator);
  return tokens.slice(isOrdinal ? 1 : 0).filter((token) => token.kind !== 'emoji');
}

/** Returns the sender whom a column names. The name may be followed by a little more: "Dana (Noa's mum)". */
function readNameColumn(tokens, members) {
  const name = tokens.length > 0 && members.matchNameAt(tokens, 0);
  return name && tokens.length - name.end <= 2 ? name.sender : null;
}

function parseColumns(left, right, members) {
  const rightSender = readNameColumn(right, members);
  if (rightSender) return { tokens: left, assignee: rightSender, nameColumn: 'right' };
  const leftSender = readNameColumn(left, members);
  if (leftSender) return { tokens: right, assignee: leftSender, nameColumn: 'left' };
  return right.length === 0 ? { tokens: left, assignee: null } : { columns: { left, right } };
}

function parseLine(lineTokens, members) {
  const tokens = lineTokens.length <= MAX_ENTRY_LENGTH ? removeBullets(lineTokens) : [];
  if (tokens.length === 0) return null;
  const separatorToken = lineTokens.find(hasColumnSeparator);
  if (separatorToken) {
    const left = tokens.filter((token) => token.startOffset <= separatorToken.startOffset);
    const isHeading = left.length === tokens.length && separatorToken.separator.includes(':') && !left[0].date;
    return isHeading || left.length === 0 ? null : parseColumns(left, tokens.slice(left.length), members);
  }
  const slotLength = tokens.findIndex((token) => !token.date && token.kind !== 'number');
  if (slotLength === -1) return { tokens, assignee: null };
  const assignee = slotLength > 0 && readNameColumn(tokens.slice(slotLength), members);
  return assignee ? { tokens: tokens.slice(0, slotLength), assignee } : null;
}

/** Reads a line whose name is no member's, from the column in which the other lines have their names. */
function parseUnknownName({ left, right }, nameColumn) {
  const [name, tokens] = nameColumn === 'left' ? [left, right] : [right, left];
  const isName = nameColumn && name.length === 1 && name[0].term && UNSAVED_NAME.test(name[0].text);
  return isName ? { tokens, assignee: name[0].text } : null;
}

/** Returns the ListEntries of `message`, or none if it is not a list. */
export function parseListEntries(message, members) {
  if (message.sentences.length < MIN_LIST_LENGTH || message.tokens.at(-1).lineIndex === 0) return [];
  const lines = message.sentences.map((sentence) => ({ sentence, ...parseLine(sentence.tokens, members) }));
  const nameColumn = lines.find((line) => line.nameColumn)?.nameColumn;
  const entries = lines
    .map((line) => (line.columns ? { sentence: line.sentence, ...parseUnknownName(line.columns, nameColumn) } : line))
    .filter((line) => line.tokens);
  return entries.length >= MIN_LIST_LENGTH ? entries.filter((entry) => entry.tokens.length > 0) : [];
}
