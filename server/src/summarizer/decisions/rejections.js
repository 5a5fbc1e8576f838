// Finds a decision that has no announcing words, and only turns down what a member brought up.
import { findPhrases, matchPhraseAt } from '../text/phrases.js';
import { opensClause } from './content.js';
import { PREDICATE_WORDS, REJECTIONS } from './cues.js';

const MAX_OPTION_TOKEN_COUNT = 2;

/** Returns the words that `match` turns down. "No, raffles are fine" and "no raffle is complete" have none. */
function listRejectedTokens(sentence, match) {
  const { tokens } = sentence;
  const { label, end } = match;
  if (tokens[end - 1].separator !== ' ' || !tokens[end]?.term) return [];
  const isSubject = tokens[end].separator === ' ' && matchPhraseAt(tokens, end + 1, PREDICATE_WORDS) !== null;
  if (label !== 'substitution' && (isSubject || !opensClause(sentence, match))) return [];
  return tokens.slice(end, end + MAX_OPTION_TOKEN_COUNT);
}

/**
 * Returns the sentence of `post` that turns down an option of one of `offers`, as "So no magician" does after "Do we
 * want a magician?".
 * @param {import('../threads/posts.js').Post[]} offers
 */
export function findRejection(post, offers, getKeyword) {
  const isOffered = (token) => offers.some(({ keywords }) => keywords.includes(getKeyword(token)));
  const wasMentioned = (token) => getKeyword(token)?.posts[0]?.index < post.index;
  const rejectsOption = (sentence, match) =>
    listRejectedTokens(sentence, match).some(match.label === 'withdrawal' ? wasMentioned : isOffered);
  return post.message.sentences.find(
    (sentence) =>
      !sentence.isQuestion && findPhrases(sentence.tokens, REJECTIONS).some((match) => rejectsOption(sentence, match)),
  );
}
