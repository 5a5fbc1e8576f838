import * as enCues from '../languages/en/event-cues.js';
import * as enNouns from '../languages/en/event-nouns.js';
import * as heCues from '../languages/he/event-cues.js';
import * as heNouns from '../languages/he/event-nouns.js';
import { compilePhrases, findPhrases } from '../text/phrases.js';

/**
 * A word that names or states an event.
 * @typedef {object} Keyword
 * @property {string} concept Its entry in the word table, which synonyms share.
 * @property {'occasion' | 'activity' | 'appointment' | 'disruption'} category
 * @property {boolean} isPredicate
 * @property {import('../text/spans.js').Span} clause
 * @property {number} start Index into `clause.tokens`.
 * @property {number} end Exclusive.
 */

function mergeTables(english, hebrew) {
  return Object.fromEntries(Object.keys(english).map((label) => [label, [...english[label], ...hebrew[label]]]));
}

function listConcepts(table, isPredicate) {
  return Object.entries(table).flatMap(([category, entries]) =>
    entries.map((concept) => [concept, { concept, category, isPredicate }]),
  );
}

const CONCEPTS = new Map([
  ...listConcepts(mergeTables(enNouns.EVENT_NOUNS, heNouns.EVENT_NOUNS), false),
  ...listConcepts(mergeTables(enNouns.EVENT_PREDICATES, heNouns.EVENT_PREDICATES), true),
]);
const KEYWORDS = compilePhrases(Object.fromEntries([...CONCEPTS.keys()].map((concept) => [concept, [concept]])), {
  allowPrefixes: true,
});
const CUES = compilePhrases(mergeTables(enCues.EVENT_CUES, heCues.EVENT_CUES));
const REPLIES = compilePhrases(mergeTables(enCues.EVENT_REPLIES, heCues.EVENT_REPLIES));

const collectLabels = (tokens, table) => new Set(findPhrases(tokens, table).map((match) => match.label));

/** Returns the Keywords of `sentence`, in order. */
export function findKeywords(sentence) {
  return sentence.clauses.flatMap((clause) =>
    findPhrases(clause.tokens, KEYWORDS).map(({ start, end, label }) => ({
      ...CONCEPTS.get(label),
      clause,
      start,
      end,
    })),
  );
}

/** Returns the set of keys of EVENT_CUES that occur in `span`. */
export function findCues(span) {
  return collectLabels(span.tokens, CUES);
}

/** Returns the set of keys of EVENT_REPLIES that occur in `span`. */
export function findReplyCues(span) {
  return collectLabels(span.tokens, REPLIES);
}
