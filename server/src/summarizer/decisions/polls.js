import { parsePoll } from '@tachles/common';
import { hasPhrase, skipPhrases } from '../text/phrases.js';
import { tokenize } from '../text/tokens.js';
import { formatTokens } from '../threads/wording.js';
import { AFFIRMATIVE_OPTIONS, SURVEY_CUES } from './cues.js';

const MIN_VOTE_COUNT = 2;

const isAffirmative = (tokens) =>
  skipPhrases(tokens, 0, AFFIRMATIVE_OPTIONS) >= tokens.filter((token) => token.kind !== 'emoji').length;

function listKeywords(message, text, getKeyword) {
  const startOffset = message.text.lastIndexOf(text);
  const tokens = message.tokens.filter(
    (token) => token.startOffset >= startOffset && token.endOffset <= startOffset + text.length,
  );
  return tokens.map(getKeyword).filter(Boolean);
}

/**
 * Returns the decision that a poll with a clear winner makes, or null. A poll that collects answers, such as who is
 * coming, decides nothing.
 * @returns {import('./merge.js').Decision | null}
 */
export function readPollDecision(message, { getKeyword }) {
  const poll = message.kind === 'poll' && parsePoll(message.text);
  if (!poll) return null;
  const options = poll.options.toSorted((left, right) => right.voteCount - left.voteCount);
  const [winner, runnerUp] = options;
  const questionTokens = tokenize(poll.question);
  if (winner.voteCount < MIN_VOTE_COUNT || winner.voteCount === runnerUp?.voteCount) return null;

  const winnerTokens = tokenize(winner.text);
  return {
    form: 'poll',
    message,
    subject: questionTokens.some((token) => token.term) ? formatTokens(questionTokens) : null,
    outcome: formatTokens(winnerTokens) || winner.text,
    keywords: listKeywords(message, isAffirmative(winnerTokens) ? poll.question : winner.text, getKeyword),
    detail: options.map((option) => `${option.text} (${option.voteCount})`).join(' · '),
    sources: [message],
    poll: { voteCount: winner.voteCount, totalVoteCount: options.reduce((sum, option) => sum + option.voteCount, 0) },
    isTentative: hasPhrase(questionTokens, SURVEY_CUES),
  };
}
