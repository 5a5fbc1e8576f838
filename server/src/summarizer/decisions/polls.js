import { parsePoll } from '@tachles/common';
import { QUESTION_TYPES } from '../questions/cues.js';
import { hasPhrase, matchPhraseAt } from '../text/phrases.js';
import { MINUTE_MS } from '../text/time.js';
import { getDelayMs } from '../threads/posts.js';
import { formatTokens, removePreamble } from '../threads/wording.js';
import { SURVEY_CUES, VOTING_INSTRUCTIONS, YES_NO_OPTIONS } from './cues.js';
import { findDiscussion } from './discussion.js';
import { findOccasion } from './occasion.js';
import { findSubject } from './subject.js';
import { formatOutcome } from './wording.js';

const MIN_VOTE_COUNT = 2;
/** WhatsApp's own limit. */
const MAX_OPTION_COUNT = 12;
const MAX_INTRODUCTION_DELAY_MS = 5 * MINUTE_MS;
const MIN_INTRODUCTION_TOKEN_COUNT = 4;
const MAX_INTRODUCTION_LENGTH = 40;

function findTokens(message, text) {
  const startOffset = message.text.indexOf(text);
  return message.tokens.filter(
    (token) => token.startOffset >= startOffset && token.endOffset <= startOffset + text.length,
  );
}

/** Returns `tokens` without clauses such as "(one vote per flat)", unless nothing else is left. */
function removeInstructions(tokens, { clauses }) {
  if (!hasPhrase(tokens, VOTING_INSTRUCTIONS)) return tokens;
  const instructions = clauses.filter((clause) => hasPhrase(clause.tokens, VOTING_INSTRUCTIONS));
  const instructionTokens = new Set(instructions.flatMap((clause) => clause.tokens));
  const rest = tokens.filter((token) => !instructionTokens.has(token));
  return rest.length > 0 ? rest : tokens;
}

/** Returns the short sentence with which the sender of a poll led up to it in the post before, or null. */
function findIntroduction({ post, preceding }) {
  const previous = preceding.at(-1);
  if (previous?.senderIndex !== post.senderIndex || previous.message.kind !== 'text') return null;
  if (previous.isGreeting || hasPhrase(previous.message.tokens, VOTING_INSTRUCTIONS)) return null;
  const [sentence] = previous.message.sentences;
  if (!sentence || sentence.tokens.length < MIN_INTRODUCTION_TOKEN_COUNT) return null;
  if (getDelayMs(previous, post) > MAX_INTRODUCTION_DELAY_MS) return null;
  const text = formatTokens(removePreamble(sentence));
  return text.length <= MAX_INTRODUCTION_LENGTH ? text : null;
}

/** Returns the text that tells what a poll with the winning option `winnerTokens` is about, or null. */
function findLabel(winnerTokens, discussion, conversation) {
  const subject = findSubject(winnerTokens, discussion, conversation);
  if (subject && !subject.isQuestion) return subject.text;
  return findOccasion(winnerTokens, discussion)?.text ?? findIntroduction(discussion);
}

/** Returns the poll's question as a Subject. One without a keyword, such as "Where?", gets the discussion's label. */
function readSubject(questionTokens, isYesOrNo, winnerTokens, discussion, conversation) {
  const { message } = discussion.post;
  const tokens = removeInstructions(questionTokens, message);
  const isQuestion =
    isYesOrNo ||
    tokens.some((token) => token.separator.includes('?')) ||
    matchPhraseAt(tokens, 0, QUESTION_TYPES) !== null;
  const isVague = conversation.listKeywords(tokens).every((keyword) => keyword.kind === 'verb');
  const label = isVague && winnerTokens.length > 0 ? findLabel(winnerTokens, discussion, conversation) : null;
  const parts = [label, formatTokens(tokens)].filter(Boolean);
  return parts.length > 0 ? { text: parts.join(': '), isQuestion, sentence: null } : null;
}

/**
 * Returns the decision that a poll with a clear winner makes, or null. A poll that collects answers, such as who is
 * coming, decides nothing.
 * @returns {import('./merge.js').Decision | null}
 */
export function readPollDecision(post, conversation) {
  const { message } = post;
  const poll = parsePoll(message.text);
  if (!poll || poll.options.length > MAX_OPTION_COUNT) return null;
  const options = poll.options.toSorted((left, right) => right.voteCount - left.voteCount);
  const [winner, runnerUp] = options;
  if (winner.voteCount < MIN_VOTE_COUNT || winner.voteCount === runnerUp?.voteCount) return null;

  const questionTokens = findTokens(message, poll.question);
  const [winnerTokens, ...loserTokens] = options.map(({ text }) => findTokens(message, `: ${text} (`));
  const isYesOrNo = matchPhraseAt(winnerTokens, 0, YES_NO_OPTIONS)?.end === winnerTokens.length;
  const keywords = conversation.listKeywords(isYesOrNo ? questionTokens : winnerTokens);
  const discussion = findDiscussion(post, conversation.posts);
  return {
    form: 'poll',
    discussion,
    options,
    keywords,
    rejectedKeywords: conversation.listKeywords(loserTokens.flat()),
    subject: readSubject(questionTokens, isYesOrNo, winnerTokens, discussion, conversation),
    outcome: formatTokens(winnerTokens) || winner.text,
    sources: [message],
    isTentative: hasPhrase(questionTokens, SURVEY_CUES),
  };
}

/** Returns the `title`, `detail`, `sources` and `poll` of a decision that a poll made. */
export function writePollDecision({ subject, outcome, options, sources }) {
  return {
    sources,
    title: subject ? formatOutcome(subject, outcome) : outcome,
    detail: options.map((option) => `${option.text} (${option.voteCount})`).join(' · '),
    poll: {
      voteCount: options[0].voteCount,
      totalVoteCount: options.reduce((sum, option) => sum + option.voteCount, 0),
    },
  };
}
