// An event that is never named is described by the words around its date.
import { formatPurpose, PURPOSE_OPENINGS } from '../../languages/en/event-names.js';
import { findBest, getLast } from '../../text/collections.js';
import { compilePhrases, findPhrase } from '../../text/phrases.js';
import { sliceText, splitAtBoundaries } from '../../text/spans.js';
import { formatWithTitleNoun } from './hebrew.js';
import { trimStatement } from './statement.js';

const MAX_RATED_TERM_COUNT = 2;
/** One term in the sentence with the day, or two in a sentence before it. */
const MIN_STATEMENT_RATING = 2;

const PURPOSE_OPENING_PHRASES = compilePhrases(PURPOSE_OPENINGS);

/** Splits `clause` into the runs of words that are neither a date nor in `place`. A holiday can be the subject. */
function listStatements(clause, place) {
  const isInPlace = (token) =>
    place?.sentence === clause.sentence && token.endOffset > place.startOffset && token.endOffset <= place.endOffset;
  const isOmitted = (token) =>
    (token.date !== null && token.date.kind !== 'holiday') ||
    token.kind === 'emoji' ||
    token.kind === 'url' ||
    isInPlace(token);
  return splitAtBoundaries(clause.tokens, (previous, next) => isOmitted(previous) || isOmitted(next))
    .filter((tokens, index, runs) => !isOmitted(tokens[0]) && !(index > 0 && isInPlace(runs[index - 1][0])))
    .map((tokens) => ({ clause, tokens: trimStatement(tokens) }));
}

/** Returns "Get-together to plan the menu" for "we'll plan the menu and open some wine", or else null. */
function describePurpose({ clause, tokens }) {
  const opening = findPhrase(clause.tokens, PURPOSE_OPENING_PHRASES);
  const verb = opening && clause.tokens[opening.end];
  if (
    !verb?.verbs.some(({ tense, lemma }) => tense === 'base' && lemma !== 'be') ||
    verb.startOffset > tokens[0].startOffset
  )
    return null;
  const lastToken = tokens[tokens.findIndex(({ normalized }) => normalized === 'and') - 1] ?? getLast(tokens);
  return formatPurpose(sliceText(clause.message, [verb, lastToken]));
}

/** Returns the words that best say what happens in a mention without a name, or null. */
export function describeMention({ anchor, sentences, day, message }, place) {
  const statements = sentences
    .filter(({ startOffset }) => startOffset <= anchor.startOffset)
    .flatMap(({ clauses }) => clauses)
    .flatMap((clause) => listStatements(clause, place));
  const rateStatement = ({ clause, tokens }) => {
    const termCount = Math.min(tokens.filter((token) => token.term).length, MAX_RATED_TERM_COUNT);
    return termCount * (1 + Number(clause.sentence === anchor) + Number(clause.dates.includes(day)));
  };
  const statement = findBest(statements, rateStatement, MIN_STATEMENT_RATING);
  return (
    statement &&
    (describePurpose(statement) ?? formatWithTitleNoun(statement.tokens) ?? sliceText(message, statement.tokens))
  );
}
