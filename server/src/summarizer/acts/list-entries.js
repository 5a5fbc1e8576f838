import { hasPhrase, matchPhraseAt, skipPhrases } from '../text/phrases.js';
import { sliceText } from '../text/spans.js';
import { createAct } from './act.js';
import { createAction } from './action.js';
import {
  DETERMINERS,
  LIST_INSTRUCTIONS,
  MODALS,
  NON_TASK_HEADINGS,
  OPEN_SLOT_WORDS,
  RELATIVES,
  SELF_NAMES,
  SIGN_OFFS,
  SIGN_UP_HEADINGS,
} from './cues.js';
import { isOrdinal } from './enumeration.js';
import { matchPersonAt, PROPER_NAME } from './people.js';
import { detectRotaEntries } from './rota-entries.js';
import { getTaskNounKind, isEmptyObjectAt } from './task-nouns.js';

const MAX_ENTRY_LENGTH = 18;
const MAX_UNSEPARATED_ENTRY_LENGTH = 5;
const MAX_BARE_ENTRY_LENGTH = 6;
/** "אבא של נועם" */
const MAX_RELATIVE_NAME_LENGTH = 4;
const MAX_NAME_SUFFIX_LENGTH = 2;
const MAX_HEADING_SENTENCE_COUNT = 3;
const MIN_ENTRY_COUNT = 2;
const COLUMN_SEPARATOR = /^[^\n]*?(?:[:=→—]| [-–]|[-–]\s)/;
const TRAILING_DASH = /^ *[-–]$/;
const BOOKED_KINDS = ['service', 'food'];
const NO_LIST = new Map();

const removeBullets = (tokens) => tokens.slice(isOrdinal(tokens[0]) ? 1 : 0).filter((token) => token.kind !== 'emoji');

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
  const separatorToken = sentence.tokens.find(
    ({ separator }, index) =>
      COLUMN_SEPARATOR.test(separator) || (index === sentence.tokens.length - 1 && TRAILING_DASH.test(separator)),
  );
  const isInLeftColumn = separatorToken
    ? (token) => token.startOffset <= separatorToken.startOffset
    : (token) => token.date || token.kind === 'number';
  const rightStart = tokens.findIndex((token) => !isInLeftColumn(token));
  if (tokens.length === 0) return null;
  if (rightStart === 0) return splitAtName(tokens, members);
  if (rightStart !== -1) return { left: tokens.slice(0, rightStart), right: tokens.slice(rightStart) };
  const isHeading = tokens[0].lineIndex === 0 && !separatorToken?.separator.includes('-');
  return isHeading || (separatorToken?.separator.includes(':') && tokens.length > 2)
    ? null
    : { left: tokens, right: [] };
}

function parseLine(sentence, members) {
  const columns = matchPhraseAt(sentence.tokens, 0, SIGN_OFFS) ? null : splitColumns(sentence, members);
  // "All by Friday" is the deadline of the list.
  if (
    !columns ||
    (columns.right.length === 0 && sentence.dates.some((date) => date.isDeadline) && sentence.terms.length === 0)
  )
    return [];
  const [leftSender, rightSender] = [columns.left, columns.right].map((tokens) =>
    readNameColumn(tokens, sentence.message, members),
  );
  return { sentence, ...columns, sender: rightSender ?? leftSender, isNameFirst: !rightSender && leftSender !== null };
}

/** Returns `{ sentence, tokens, name }`. A name that is no member's is read from the column of `namedLine`'s name. */
function readEntry({ sentence, left, right, sender, isNameFirst }, namedLine) {
  if (sender) return { sentence, tokens: isNameFirst ? right : left, name: sender };
  if (skipPhrases(right, 0, OPEN_SLOT_WORDS) === right.length) return { sentence, tokens: left, name: null };
  const [name, tokens] = namedLine?.isNameFirst ? [left, right] : [right, left];
  const text = sliceText(sentence.message, name);
  const isName = PROPER_NAME.test(text) || (name.length <= MAX_RELATIVE_NAME_LENGTH && hasPhrase(name, RELATIVES));
  return namedLine && name.at(-1)?.term && isName ? { sentence, tokens, name: text } : [];
}

function readColumnEntries(message, members) {
  const lines = message.sentences.flatMap((sentence) => parseLine(sentence, members));
  const namedLine = lines.find((line) => line.sender);
  // In a list of names that await a thing ("Tom -"), an open line is a name too, even if it is no member's.
  const listsNames = lines.some((line) => line.sender && line.right.length === 0);
  return lines.flatMap((line) => readEntry(line, namedLine)).filter((entry) => entry.name || !listsNames);
}

/** Tells whether `sentence` is a line that only names a thing. */
function isBareEntry({ tokens, terms, dates, isQuestion }) {
  const hasVerb = tokens.some(
    (token) => token.verbs.length > 0 && !getTaskNounKind(token) && (token === tokens[0] || token.language === 'he'),
  );
  // "Friday dinner" is a thing.
  const isDated = dates.length > 0 && !(dates[0].kind === 'weekday' && getTaskNounKind(tokens.at(-1)) === 'food');
  return terms.length > 0 && tokens.length <= MAX_BARE_ENTRY_LENGTH && !isDated && !isQuestion && !hasVerb;
}

/** Returns the lines under a heading such as "Still open:" or "חלוקה". */
function readBareEntries({ sentences }) {
  const heading = sentences
    .slice(0, MAX_HEADING_SENTENCE_COUNT)
    .findLast(({ tokens }) => hasPhrase(tokens, SIGN_UP_HEADINGS));
  if (!heading) return [];
  const lines = sentences.filter(
    ({ tokens, terms }) => tokens[0].lineIndex > heading.tokens[0].lineIndex && terms.length > 0,
  );
  const end = lines.findIndex((line) => !isBareEntry(line));
  const entries = (end === -1 ? lines : lines.slice(0, end)).map((sentence) => ({
    sentence,
    tokens: removeBullets(sentence.tokens),
    name: null,
  }));
  return entries.some(({ tokens }) => tokens.some(getTaskNounKind)) ? entries : [];
}

/** "Ben - not the guitar" and "Ben - charm" are jokes. */
const isTaskEntry = ({ tokens }) =>
  tokens.length > 0 && matchPhraseAt(tokens, 0, MODALS)?.label !== 'negation' && !isEmptyObjectAt(tokens, 0);

/** Tells whether an object follows the first word, which is then a verb: "book the hall", "book Friday lunch". */
function startsObject(tokens) {
  if (tokens[0].language !== 'en') return false;
  const isBooking =
    tokens[0].normalized === 'book' && tokens.some((token) => BOOKED_KINDS.includes(getTaskNounKind(token)));
  return isBooking || matchPhraseAt(tokens, 1, DETERMINERS) !== null;
}

function createEntryAct({ sentence, tokens, name }, heading) {
  const verb =
    tokens.length > 1 &&
    (!getTaskNounKind(tokens[0]) || startsObject(tokens)) &&
    tokens[0].verbs.find((reading) => reading.tense !== 'past' && reading.category !== 'other');
  const action = createAction(sentence.clauses[0], verb || { category: 'bring' }, verb ? tokens.slice(1) : tokens);
  return createAct('volunteerCall', 'listEntry', action, { addressee: name, heading });
}

/** Tells whether the only line of a list follows a request to add more: "Add yourself". */
function opensSignUpList([entry]) {
  if (!entry?.name) return false;
  const { message, tokens } = entry.sentence;
  const previousLine = message.tokens.filter(({ lineIndex }) => lineIndex === tokens[0].lineIndex - 1);
  return hasPhrase(previousLine, LIST_INSTRUCTIONS);
}

function detectLineEntries(message, members) {
  if (!message.tokens.at(-1)?.lineIndex) return NO_LIST;
  const columnEntries = readColumnEntries(message, members);
  const hasColumns = columnEntries.length >= MIN_ENTRY_COUNT || opensSignUpList(columnEntries);
  const entries = hasColumns ? columnEntries : readBareEntries(message);
  if (!hasColumns && entries.length < MIN_ENTRY_COUNT) return NO_LIST;

  const { index, tokens } = entries[0].sentence;
  const heading = message.sentences
    .slice(Math.max(index - MAX_HEADING_SENTENCE_COUNT, 0), index)
    .filter((sentence) => sentence.tokens[0].lineIndex === tokens[0].lineIndex - 1);
  const isCalendar =
    heading.some((sentence) => hasPhrase(sentence.tokens, NON_TASK_HEADINGS)) &&
    entries.every((entry) => entry.tokens.every((token) => token.date));
  if (isCalendar) return NO_LIST;
  return new Map([
    ...heading.map((sentence) => [sentence, []]),
    ...entries.map((entry) => [entry.sentence, isTaskEntry(entry) ? [createEntryAct(entry, heading)] : []]),
  ]);
}

function groupRotaEntries(entries) {
  const actsBySentence = new Map(entries[0].heading.map(({ sentence }) => [sentence, []]));
  for (const entry of entries) {
    const { sentence } = entry.action.clause;
    if (!actsBySentence.has(sentence)) actsBySentence.set(sentence, []);
    actsBySentence.get(sentence).push(entry);
  }
  return actsBySentence;
}

/**
 * Reads `message` as a sign-up list or a rota. Returns the acts of each sentence that belongs to the list: one for each
 * entry, and none for the line that introduces it ("copy and add your name").
 * @returns {Map<object, import('./act.js').Act[]>}
 */
export function detectListEntries(message, members) {
  const actsBySentence = detectLineEntries(message, members);
  const rotaEntries = detectRotaEntries(message, members);
  const isRota = rotaEntries.length > 0 && rotaEntries.length > [...actsBySentence.values()].flat().length;
  return isRota ? groupRotaEntries(rotaEntries) : actsBySentence;
}
