import { getLast } from '../text/collections.js';
import { hasPhrase, matchPhraseAt, skipPhrases } from '../text/phrases.js';
import { isSameLine, splitAtBoundaries } from '../text/spans.js';
import { getWordAt, isPlainNumber } from '../text/tokens.js';
import { ACTION_TERMINATORS, CONJUNCTIONS, DETERMINERS, MODALS, SUBJECTS } from './cues.js';
import { isFirstName } from './people.js';
import { BROUGHT_NOUN_KINDS, getTaskNounKind, isUnprefixedTaskNoun } from './task-nouns.js';

const MAX_ITEM_TERM_COUNT = 5;
const MAX_ITEM_COUNT = 8;
const ITEM_SEPARATOR = /[,:\n+]/;
const LIST_MARKER = /(?:^|\n) *(?:(\d\d?)[.)]|[-–•*▪☐⬜]\uFE0F?) +$/;
const MAX_LIST_MARKER_LENGTH = 8;
const ORDINAL_SEPARATOR = /^[.)]/;

const takesThings = ({ category }) => category === 'bring' || category === 'buy';

/** Returns the number of the list item that `clause` opens, an empty string for a bullet, or null for neither. */
export function getListMarker({ message, startOffset }) {
  if (startOffset === 0) return null;
  const match = LIST_MARKER.exec(message.text.slice(Math.max(startOffset - MAX_LIST_MARKER_LENGTH, 0), startOffset));
  return match ? (match[1] ?? '') : null;
}

/** Tells whether `token` has the form of the number of a list item: "2." or "2)". */
const isOrdinal = (token) => isPlainNumber(token) && ORDINAL_SEPARATOR.test(token.separator);

/** Returns the `tokens` of a list item without its number and its emoji. */
export const removeBullets = (tokens) =>
  tokens.slice(isOrdinal(tokens[0]) ? 1 : 0).filter((token) => token.kind !== 'emoji');

export function isConjunctionAt(tokens, index) {
  const { normalized, term, word, language } = tokens[index];
  const hasPrefix = language === 'he' && normalized[0] === 'ו' && (term === null || word.stem[0] !== 'ו');
  return hasPrefix || matchPhraseAt(tokens, index, CONJUNCTIONS) !== null;
}

/** Tells whether `span` names a thing to bring and says nothing about it: "and a water bottle". */
function isBareThing({ tokens, language }) {
  const words = tokens.filter(({ kind, date }) => kind === 'word' && !date);
  // Without a verb after it, אוכל is food and not "I can".
  if (words[0]?.normalized === 'אוכל') return words.length === 1 || isConjunctionAt(words, 1);
  const start = skipPhrases(words, skipPhrases(words, 0, CONJUNCTIONS), DETERMINERS);
  const nouns = words.slice(start);
  const head = nouns.at(language === 'he' ? 0 : -1);
  // A Hebrew noun with the article opens a statement: "הסלטים משותפים".
  if (!head || getWordAt(words, start - 1) === 'no' || (language === 'he' && !isUnprefixedTaskNoun(head))) return false;
  const isNoun = (token) => getTaskNounKind(token) || (token.term && token.verbs.length === 0);
  return BROUGHT_NOUN_KINDS.includes(getTaskNounKind(head)) && nouns.every(isNoun);
}

function isItem(span) {
  if (isBareThing(span)) return true;
  const { tokens, terms } = span;
  if (terms.length === 0 || terms.length > MAX_ITEM_TERM_COUNT || isFirstName(tokens[0])) return false;
  if (tokens[0].verbs.some((verb) => verb.subject !== null && verb.tense !== 'present')) return false;
  if (tokens[1]?.language === 'he' && tokens[1].verbs.length > 0 && !getTaskNounKind(tokens[0])) return false;
  if (isConjunctionAt(tokens, 0))
    return !tokens.slice(0, 2).some((token) => token.verbs.length > 0) && !hasPhrase(tokens, SUBJECTS);
  return ![SUBJECTS, MODALS, ACTION_TERMINATORS].some((table) => matchPhraseAt(tokens, 0, table));
}

/** Returns the items at the start of `spans[start..]`. The "2." before an item is a span of its own. */
function readItems(spans, start, isListItem) {
  const candidates = spans
    .slice(start, start + 2 * MAX_ITEM_COUNT)
    .filter(({ tokens }) => !tokens.every(isOrdinal))
    .slice(0, MAX_ITEM_COUNT);
  const itemCount = candidates.findIndex((candidate) => !isListItem(candidate));
  return itemCount === -1 ? candidates : candidates.slice(0, itemCount);
}

/** Returns the lines or the numbered sentences that follow `clause` as a list. */
function readItemSentences({ message, sentence }, isListItem) {
  const isListed = (next) => !isSameLine(next, sentence) || isOrdinal(message.sentences[next.index - 1].tokens.at(-1));
  const isUndatedItem = (next) => isListed(next) && isListItem(next) && next.dates.length === 0;
  return readItems(message.sentences, sentence.index + 1, isUndatedItem);
}

/** Returns the clauses from `start` that follow `clause` as a list. One with a second date is another task. */
function readItemClauses({ sentence, dates }, start) {
  return readItems(sentence.clauses, start, (next) => isItem(next) && (next.dates.length === 0 || dates.length === 0));
}

/** Numbered lines are separate tasks, unless they follow a verb such as "bring". */
function readItemsAfterColon(clause, verb) {
  const isItemLine = (line) => isItem(line) && (!getListMarker(line) || (verb.lemma && takesThings(verb)));
  const items = readItemClauses(clause, clause.index + 1);
  return items.length > 0 ? items : readItemSentences(clause, isItemLine);
}

/** Without a colon, a list ends at its conjunction. One that has none must consist of things to bring. */
function readUnmarkedItems(clause, verb, object) {
  const { clauses } = clause.sentence;
  const awaitsThings = takesThings(verb) && object.every((token) => token.date);
  if (clause === getLast(clauses)) return awaitsThings ? readItemSentences(clause, isBareThing) : [];
  // "Bring, if possible, a torch"
  const skipsAside = awaitsThings && !isItem(clauses[clause.index + 1]);
  const items = readItemClauses(clause, clause.index + (skipsAside ? 2 : 1));
  const lastIndex = items.findIndex(({ tokens }) => tokens.some((_, index) => isConjunctionAt(tokens, index)));
  if (lastIndex !== -1 || !takesThings(verb)) return items.slice(0, lastIndex + 1);
  // After two things, a single unlisted word is a third.
  return readItems(items, 0, (item) => isBareThing(item) || (item !== items[0] && item.tokens.length === 1));
}

/**
 * Returns the tokens that continue `object`, the words after `verb` in `clause`, as a list: after a colon, or "a hat
 * and lunch" after "bring water,".
 */
export function readEnumeration(clause, verb, object) {
  const items = getLast(clause.tokens).separator.includes(':')
    ? readItemsAfterColon(clause, verb)
    : readUnmarkedItems(clause, verb, object);
  if (items.length === 0) return [];
  const isNumbered = isOrdinal(clause.message.tokens.find((token) => token.startOffset >= clause.endOffset));
  const isBullet = (token) => token.kind === 'emoji' || (isNumbered && isOrdinal(token));
  return items.flatMap((item) => item.tokens).filter((token) => !isBullet(token));
}

/** Splits "cups, plates and a cake" into its items. */
export function splitEnumeration(tokens) {
  const isBoundary = (previous, next) => ITEM_SEPARATOR.test(previous.separator) || isConjunctionAt([next], 0);
  const start = tokens.findIndex((token) => token.separator.includes(':')) + 1;
  return splitAtBoundaries(tokens.slice(start), isBoundary).filter((item) => item.some((token) => token.term));
}
