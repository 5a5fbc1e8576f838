import { parsePoll } from '@tachles/common';
import { QUESTION_TYPES } from '../questions/cues.js';
import { hasPhrase, matchPhraseAt } from '../text/phrases.js';
import { formatTokens } from '../threads/wording.js';
import { YES_NO_OPTIONS, SURVEY_CUES } from './cues.js';

const MIN_VOTE_COUNT = 2;
/** WhatsApp's own limit. */
const MAX_OPTION_COUNT = 12;

function findTokens(message, text) {
  const startOffset = message.text.indexOf(text);
  return message.tokens.filter(
    (token) => token.startOffset >= startOffset && token.endOffset <= startOffset + text.length,
  );
}

/**
 * Returns the decision that a poll with a clear winner makes, or null. A poll that collects answers, such as who is
 * coming, decides nothing.
 * @returns {import('./merge.js').Decision | null}
 */
export function readPollDecision(message, { getKeyword }) {
  const poll = message.kind === 'poll' && parsePoll(message.text);
  if (!poll || poll.options.length > MAX_OPTION_COUNT) return null;
  const options = poll.options.toSorted((left, right) => right.voteCount - left.voteCount);
  const [winner, runnerUp] = options;
  if (winner.voteCount < MIN_VOTE_COUNT || winner.voteCount === runnerUp?.voteCount) return null;

  const questionTokens = findTokens(message, poll.question);
  const [winnerTokens, ...loserTokens] = options.map(({ text }) => findTokens(message, `: ${text} (`));
  const isYesOrNo = matchPhraseAt(winnerTokens, 0, YES_NO_OPTIONS)?.end === winnerTokens.length;
  const isQuestion =
    isYesOrNo || poll.question.includes('?') || matchPhraseAt(questionTokens, 0, QUESTION_TYPES) !== null;
  const outcome = formatTokens(winnerTokens) || winner.text;
  const subject = formatTokens(questionTokens);
  return {
    form: 'poll',
    message,
    title: subject ? `${subject}${isQuestion ? '?' : ':'} ${outcome}` : outcome,
    detail: options.map((option) => `${option.text} (${option.voteCount})`).join(' · '),
    keywords: (isYesOrNo ? questionTokens : winnerTokens).map(getKeyword).filter(Boolean),
    rejectedKeywords: loserTokens.flat().map(getKeyword).filter(Boolean),
    sources: [message],
    poll: { voteCount: winner.voteCount, totalVoteCount: options.reduce((sum, option) => sum + option.voteCount, 0) },
    isTentative: hasPhrase(questionTokens, SURVEY_CUES),
  };
}
