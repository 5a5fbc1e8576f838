import { FILLERS, LIST_INSTRUCTIONS, PRONOUNS, ROTA_HEADINGS, SIGN_UP_HEADINGS, SUBJECTS } from '../../acts/cues.js';
import { HEBREW_CONJUNCTION } from '../../languages/he/grammar.js';
import { findBest } from '../../text/collections.js';
import { hasPhrase, removePhrases, skipPhrases } from '../../text/phrases.js';
import { listPrecedingSentences } from '../context.js';
import { LIST_OPENINGS } from '../title-cues.js';
import { joinTokens } from './join-tokens.js';
import { removeNoise, shortenTokens } from './words.js';

const MAX_HEADING_LENGTH = 50;

/** Returns the sentences or clauses that introduce the list of `act`, a list entry. */
function listHeadingSpans(context, { heading, action }) {
  if (heading.length > 0) return heading;
  const namesRota = ({ tokens }) => hasPhrase(tokens, ROTA_HEADINGS);
  return listPrecedingSentences(context, action.clause.message.sentences[0]).filter(namesRota);
}

export const listHeadingSentences = (context, act) =>
  listHeadingSpans(context, act).map((span) => span.sentence ?? span);

/** A heading is its first clause, unless that only tells members how to fill in the list. */
function scoreHeadingClause({ tokens, index }) {
  const termCount = removePhrases(tokens, SIGN_UP_HEADINGS).filter((token) => token.term).length;
  if (termCount === 0) return -Infinity;
  return (hasPhrase(tokens, LIST_INSTRUCTIONS) ? termCount / tokens.length : termCount + 1) / (index + 1);
}

/** Returns the tokens that say what the list of `act` is for: "Snack schedule". */
function listHeadingTokens(context, act) {
  const clauses = listHeadingSpans(context, act).flatMap((span) => span.clauses ?? span);
  const tokens = findBest(clauses, scoreHeadingClause, 0)?.tokens ?? [];
  const start = [FILLERS, LIST_INSTRUCTIONS, LIST_OPENINGS].reduce(
    (index, table) => skipPhrases(tokens, index, table),
    0,
  );
  return shortenTokens(removeNoise(tokens.slice(start)), MAX_HEADING_LENGTH);
}

/** Tells whether the list of `act` has a name ("Closing jobs"), and not just a remark ("you know the drill"). */
export function hasNamedList(context, act) {
  const tokens = listHeadingTokens(context, act);
  const stopWords = tokens.filter(({ isStopWord }) => isStopWord);
  const opensWithNoun = Boolean(tokens[0]?.term) && tokens[0].verbs[0]?.tense !== 'past';
  return opensWithNoun && !hasPhrase(stopWords, SUBJECTS) && !hasPhrase(stopWords, PRONOUNS);
}

/** Returns `tokens`, a line of the list of `act`, after the heading: "Snack schedule: 10/17". */
export function formatListLine(context, act, tokens) {
  const line = joinTokens(tokens).replace(HEBREW_CONJUNCTION, '');
  return [joinTokens(listHeadingTokens(context, act)), line].filter(Boolean).join(': ');
}
