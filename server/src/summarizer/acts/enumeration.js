import { hasPhrase, matchPhraseAt } from '../text/phrases.js';
import { splitAtBoundaries } from '../text/spans.js';
import { ACTION_TERMINATORS, CONJUNCTIONS, MODALS, SUBJECTS } from './cues.js';
import { isFirstName } from './people.js';
import { getTaskNounKind } from './task-nouns.js';

const MAX_ITEM_TERM_COUNT = 5;
const MAX_ITEM_COUNT = 8;
const ITEM_SEPARATOR = /[,:\n+]/;
const LIST_MARKER = /(?:^|\n) *(?:(\d\d?)[.)]|[-–•*▪☐⬜]\uFE0F?) +$/;
const MAX_LIST_MARKER_LENGTH = 8;

/** Returns the number of the list item that `clause` opens, an empty string for a bullet, or null for neither. */
export function getListMarker({ message, startOffset }) {
  const match = LIST_MARKER.exec(message.text.slice(Math.max(startOffset - MAX_LIST_MARKER_LENGTH, 0), startOffset));
  return match ? (match[1] ?? '') : null;
}

export function isConjunctionAt(tokens, index) {
  const { normalized, term, language } = tokens[index];
  const hasPrefix = language === 'he' && normalized[0] === 'ו' && term?.[0] !== 'ו';
  return hasPrefix || matchPhraseAt(tokens, index, CONJUNCTIONS) !== null;
}

function isItem({ tokens, terms }) {
  if (terms.length === 0 || terms.length > MAX_ITEM_TERM_COUNT || isFirstName(tokens[0])) return false;
  if (tokens[0].verbs.some((verb) => verb.subject !== null && verb.tense !== 'present')) return false;
  if (tokens[1]?.language === 'he' && tokens[1].verbs.length > 0 && !getTaskNounKind(tokens[0])) return false;
  if (isConjunctionAt(tokens, 0))
    return !tokens.slice(0, 2).some((token) => token.verbs.length > 0) && !hasPhrase(tokens, SUBJECTS);
  return ![SUBJECTS, MODALS, ACTION_TERMINATORS].some((table) => matchPhraseAt(tokens, 0, table));
}

/** Returns the items at the start of `spans[start..]`. */
function readItems(spans, start, isListItem) {
  const candidates = spans.slice(start, start + MAX_ITEM_COUNT);
  const itemCount = candidates.findIndex((candidate) => !isListItem(candidate));
  return itemCount === -1 ? candidates : candidates.slice(0, itemCount);
}

/** Returns the tokens that continue `clause` as a list: after its colon, or "a hat and lunch" after "bring water,". */
export function readEnumeration(clause) {
  const { sentence, message } = clause;
  const { separator } = clause.tokens.at(-1);
  if (clause === sentence.clauses.at(-1) && !separator.includes(':')) return [];
  let items = readItems(
    sentence.clauses,
    clause.index + 1,
    (next) => isItem(next) && (next.dates.length === 0 || clause.dates.length === 0),
  );
  if (!separator.includes(':')) {
    const lastIndex = items.findIndex(({ tokens }) => tokens.some((_, index) => isConjunctionAt(tokens, index)));
    items = items.slice(0, lastIndex + 1);
  } else if (separator.includes('\n')) {
    items = readItems(message.sentences, sentence.index + 1, (line) => isItem(line) && line.dates.length === 0);
  }
  return items.flatMap((item) => item.tokens).filter((token) => token.kind !== 'emoji');
}

/** Splits "cups, plates and a cake" into its items. */
export function splitEnumeration(tokens) {
  const isBoundary = (previous, next) => ITEM_SEPARATOR.test(previous.separator) || isConjunctionAt([next], 0);
  const start = tokens.findIndex((token) => token.separator.includes(':')) + 1;
  return splitAtBoundaries(tokens.slice(start), isBoundary).filter((item) => item.some((token) => token.term));
}
