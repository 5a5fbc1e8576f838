import * as en from '../languages/en/event-nouns.js';
import * as enNames from '../languages/en/event-names.js';
import * as he from '../languages/he/event-nouns.js';
import * as heNames from '../languages/he/event-names.js';
import { compilePhrases, findPhrases, matchPhraseAt, matchPhraseBefore } from '../text/phrases.js';
import { isNameWord } from './names.js';
import { extendLeft, extendRight, getMatchedPrefix, isJoinedToNext, mergeTables } from './words.js';

/**
 * The words that name or state an event.
 * @typedef {object} Keyword
 * @property {string} concept Its entry in the word table, which synonyms share, or else its term.
 * @property {'occasion' | 'activity' | 'appointment' | 'disruption' | 'themed' | 'unlisted'} category
 * @property {boolean} isPredicate
 * @property {boolean} isBackground Only tells when or why something else happens: "before practice".
 * @property {boolean} isNegated As in "no practice tomorrow".
 * @property {string} prefix Its Hebrew prefix.
 * @property {import('../text/spans.js').Span} clause
 * @property {number} start Index into `clause.tokens`.
 * @property {number} end Exclusive.
 */

const MAX_SUBJECT_LENGTH = 3;

function listConcepts(table, isPredicate) {
  return Object.entries(table).flatMap(([category, entries]) =>
    entries.map((concept) => [concept, { concept, category, isPredicate }]),
  );
}

const CONCEPTS = new Map([
  ...listConcepts(mergeTables(en.EVENT_NOUNS, he.EVENT_NOUNS), false),
  ...listConcepts(mergeTables(en.EVENT_PREDICATES, he.EVENT_PREDICATES), true),
]);
const KEYWORDS = compilePhrases(Object.fromEntries([...CONCEPTS.keys()].map((concept) => [concept, [concept]])), {
  allowPrefixes: true,
});
const BACKGROUND_MARKERS = compilePhrases([...enNames.BACKGROUND_MARKERS, ...heNames.BACKGROUND_MARKERS]);
const NEGATIONS = compilePhrases([...enNames.NEGATIONS, ...heNames.NEGATIONS]);
const SCHEDULING_VERBS = compilePhrases([...enNames.SCHEDULING_VERBS, ...heNames.SCHEDULING_VERBS]);

/** "Night" names an event only with a theme, which English puts before it and Hebrew after: "packing night". */
function hasTheme({ clause: { tokens }, start, end, prefix }) {
  const head = tokens[start];
  const [left, theme] = head.language === 'he' ? [head, tokens[end]] : [tokens[start - 1], tokens[start - 1]];
  return Boolean(theme) && !head.date && prefix === '' && isJoinedToNext(left) && isNameWord(theme);
}

function createKeyword(clause, { start, end, label }) {
  const prefix = getMatchedPrefix(clause.tokens[start], KEYWORDS);
  const isBackground = prefix.includes('מ') || matchPhraseBefore(clause.tokens, start, BACKGROUND_MARKERS) !== null;
  const { concept, category, isPredicate } = CONCEPTS.get(label);
  const isNegated = matchPhraseBefore(clause.tokens, start, NEGATIONS) !== null && clause.dates.length > 0;
  return { concept, category, isPredicate, isBackground, isNegated, prefix, clause, start, end };
}

/** Returns the Keywords of `sentence` that the word tables list, in order. */
export function findKeywords(sentence) {
  const keywords = [];
  for (const clause of sentence.clauses) {
    for (const match of findPhrases(clause.tokens, KEYWORDS)) {
      const keyword = createKeyword(clause, match);
      if (keyword.category !== 'themed' || hasTheme(keyword)) keywords.push(keyword);
    }
  }
  return keywords;
}

function findLeadingNameEnd(tokens) {
  const startsWithNoun = isNameWord(tokens[0]) && tokens[0].verbs.length === 0;
  return startsWithNoun ? extendRight(tokens, 1, MAX_SUBJECT_LENGTH, isNameWord) : 0;
}

function createUnlistedKeyword(clause, start, end, members) {
  const headIndex = clause.language === 'he' ? start : end - 1;
  const head = clause.tokens[headIndex];
  if (start === end || !head.term || members.matchNameAt(clause.tokens, headIndex)) return null;
  const fields = { category: 'unlisted', isPredicate: false, isBackground: false, isNegated: false, prefix: '' };
  return { concept: head.term, ...fields, clause, start: headIndex, end: headIndex + 1 };
}

/** Returns the subject of "the seudah will be on `day`" or "ראיון איתו `day`" as a Keyword, or null. */
export function findSubjectKeyword(sentence, day, members) {
  const clause = sentence.clauses.find((candidate) => candidate.dates.includes(day));
  const { tokens } = clause;
  const dayIndex = tokens.findIndex((token) => token.date === day);
  const verb = matchPhraseBefore(tokens, dayIndex, SCHEDULING_VERBS);
  if (verb)
    return createUnlistedKeyword(
      clause,
      extendLeft(tokens, verb.start, MAX_SUBJECT_LENGTH, isNameWord),
      verb.start,
      members,
    );
  const end = findLeadingNameEnd(tokens);
  const isBesideDay =
    clause.language === 'he'
      ? dayIndex <= MAX_SUBJECT_LENGTH
      : end === dayIndex || ['at', 'in'].includes(tokens[end]?.normalized);
  return isBesideDay ? createUnlistedKeyword(clause, 0, end, members) : null;
}

/** Returns a `sentence` that is only a name, as in "Plant swap!" or "Plant swap is on", as a Keyword, or null. */
export function findHeadingKeyword(sentence, members) {
  const clause = sentence.clauses.find(({ terms }) => terms.length > 0);
  if (!clause) return null;
  const end = findLeadingNameEnd(clause.tokens);
  const isWholeClause = clause.tokens.slice(end).every((token) => token.kind === 'emoji');
  const isHeading = isWholeClause ? end > 1 : matchPhraseAt(clause.tokens, end, SCHEDULING_VERBS) !== null;
  return isHeading ? createUnlistedKeyword(clause, 0, end, members) : null;
}
