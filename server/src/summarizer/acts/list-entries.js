import { appendToGroup, getLast } from '../text/collections.js';
import { hasPhrase, matchPhraseAt } from '../text/phrases.js';
import { createAct } from './act.js';
import { createAction } from './action.js';
import { readColumnEntries } from './column-entries.js';
import { DETERMINERS, LIST_INSTRUCTIONS, MODALS, NON_TASK_HEADINGS, SIGN_UP_HEADINGS } from './cues.js';
import { removeBullets } from './enumeration.js';
import { detectRotaEntries } from './rota-entries.js';
import { getTaskNounKind, isEmptyObjectAt } from './task-nouns.js';

const MAX_BARE_ENTRY_LENGTH = 6;
const MAX_HEADING_SENTENCE_COUNT = 3;
const MIN_ENTRY_COUNT = 2;
const BOOKED_KINDS = ['service', 'food'];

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
  const columnEntries = readColumnEntries(message, members);
  const hasColumns = columnEntries.length >= MIN_ENTRY_COUNT || opensSignUpList(columnEntries);
  const entries = hasColumns ? columnEntries : readBareEntries(message);
  if (!hasColumns && entries.length < MIN_ENTRY_COUNT) return null;

  const { index, tokens } = entries[0].sentence;
  const heading = message.sentences
    .slice(Math.max(index - MAX_HEADING_SENTENCE_COUNT, 0), index)
    .filter((sentence) => sentence.tokens[0].lineIndex === tokens[0].lineIndex - 1);
  const isCalendar =
    heading.some((sentence) => hasPhrase(sentence.tokens, NON_TASK_HEADINGS)) &&
    entries.every((entry) => entry.tokens.every((token) => token.date));
  if (isCalendar) return null;
  return new Map([
    ...heading.map((sentence) => [sentence, []]),
    ...entries.map((entry) => [entry.sentence, isTaskEntry(entry) ? [createEntryAct(entry, heading)] : []]),
  ]);
}

function groupRotaEntries(entries) {
  const actsBySentence = new Map(entries[0].heading.map(({ sentence }) => [sentence, []]));
  for (const entry of entries) appendToGroup(actsBySentence, entry.action.clause.sentence, entry);
  return actsBySentence;
}

/**
 * Reads `message` as a sign-up list or a rota. Returns the acts of each sentence that belongs to the list: one for each
 * entry, and none for the line that introduces it ("copy and add your name").
 * @returns {Map<object, import('./act.js').Act[]> | null} Null for any other message.
 */
export function detectListEntries(message, members) {
  const hasSeveralLines = message.sentences.length > 1 && getLast(message.tokens).lineIndex > 0;
  const actsBySentence = hasSeveralLines ? detectLineEntries(message, members) : null;
  if (message.dates.length === 0) return actsBySentence;
  const rotaEntries = detectRotaEntries(message, members);
  if (rotaEntries.length === 0) return actsBySentence;
  const lineEntries = [...(actsBySentence?.values() ?? [])].flat();
  return rotaEntries.length > lineEntries.length ? groupRotaEntries(rotaEntries) : actsBySentence;
}
