import { matchPhraseAt } from '../text/phrases.js';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../text/time.js';
import { collectLabels } from '../threads/compile-tables.js';
import { getDelayMs, listFollowingPosts } from '../threads/passages.js';
import { ANSWER_CUES, ANSWER_OPENINGS } from './cues.js';

const MAX_REPLY_DISTANCE = 8;
const MAX_REPLY_DELAY_MS = DAY_MS;
const MAX_LATE_ANSWER_DISTANCE = 60;
const MAX_LATE_ANSWER_DELAY_MS = 7 * DAY_MS;
const MAX_SILENCE_MS = 3 * HOUR_MS;
const PROMPT_DELAY_MS = 5 * MINUTE_MS;
const MIN_ANSWER_OVERLAP = 0.5;
const MIN_RESTATEMENT_OVERLAP = 0.8;
const MAX_TERSE_TOKEN_COUNT = 4;
const HEBREW_LOCATIVE_PREFIX = 'ב';
/** A longer message that says "not sure" or "good question" usually goes on to answer. */
const MAX_NON_ANSWER_TOKEN_COUNT = 12;

function analyzeReply(post) {
  const { tokens, sentences } = post.message;
  const cues = collectLabels(tokens, ANSWER_CUES);
  const isNonAnswer = (cues.has('echo') || cues.has('ignorance')) && tokens.length <= MAX_NON_ANSWER_TOKEN_COUNT;
  const isOnlyQuestion = sentences.length > 0 && sentences.every((sentence) => sentence.isQuestion);
  return { post, cues, isNonAnswer, isOnlyQuestion };
}

/** Returns how `message` opens: 'fitting' if as a question of `type` requires, such as with a time for "when". */
function getAnswerForm(type, message, members) {
  const { tokens } = message;
  if (tokens.length === 0) return 'other';
  const start = members.matchNameAt(tokens, 0)?.end ?? 0;
  const opening = matchPhraseAt(tokens, start, ANSWER_OPENINGS)?.label;
  const fitsByType = {
    polar:
      opening === 'person' || matchPhraseAt(message.sentences[1]?.tokens ?? [], 0, ANSWER_OPENINGS)?.label === 'polar',
    open: opening === 'person' || opening === 'polar',
    place: message.kind === 'location' || tokens[start]?.normalized.startsWith(HEBREW_LOCATIVE_PREFIX),
    amount: tokens.some((token) => token.kind === 'number'),
    time: tokens.some((token) => token.kind === 'number' || token.date),
  };
  if (opening === type || fitsByType[type]) return 'fitting';
  return opening ? 'responsive' : 'other';
}

/** Returns the share of the question's keyword weight that `post` repeats. */
export function measureOverlap({ keywords }, post) {
  let sharedWeight = 0;
  let totalWeight = 0;
  for (const keyword of keywords) {
    totalWeight += keyword.weight;
    if (post.keywords.has(keyword)) sharedWeight += keyword.weight;
  }
  return sharedWeight && sharedWeight / totalWeight;
}

const isStatement = (reply) => !reply.isNonAnswer && !reply.isOnlyQuestion;

/** Returns the statements of the next days that repeat any of the question's words. */
function listLateStatements(question, posts) {
  return listFollowingPosts(question.post, posts, MAX_LATE_ANSWER_DISTANCE, MAX_LATE_ANSWER_DELAY_MS).filter(
    (post) => measureOverlap(question, post) > 0 && isStatement(analyzeReply(post)),
  );
}

/** Returns the statements of other members up to the next question, which takes over the answers that follow. */
function listDirectReplies(reactions) {
  const nextQuestionIndex = reactions.findIndex(({ post }) => post.message.sentences[0]?.isQuestion);
  const directReactions = nextQuestionIndex === -1 ? reactions : reactions.slice(0, nextQuestionIndex);
  return directReactions.map((reaction) => reaction.post).filter((post) => !post.isGreeting);
}

function describeDirectReplies(question, [first, ...others], { chat, getPassage }) {
  if (!first) return { firstReplyForm: 'none' };
  const getForm = (post) => getAnswerForm(question.type, post.message, chat.members);
  return {
    firstReplyForm: getForm(first),
    laterReplyFits: others.some(
      (post) => getForm(post) === 'fitting' && getDelayMs(question.post, post) < MAX_SILENCE_MS,
    ),
    promptness: Math.log(MAX_SILENCE_MS / Math.min(getDelayMs(question.post, first) + PROMPT_DELAY_MS, MAX_SILENCE_MS)),
    isFirstReplyInPassage: getPassage(first.message) === getPassage(question.post.message),
    firstReplyNovelty: Math.log1p([...first.keywords].filter((keyword) => !question.post.keywords.has(keyword)).length),
    isFirstReplyTerse: first.message.tokens.length <= MAX_TERSE_TOKEN_COUNT,
  };
}

/** Tells whether `post` answers `question` beyond doubt, wherever it stands. */
function isPlainAnswer(question, post, members) {
  const { message } = post;
  const asker = question.post.message.sender;
  const overlap = measureOverlap(question, post);
  if (overlap >= MIN_RESTATEMENT_OVERLAP && question.keywords.length > 1 && message.sender !== asker) return true;
  if (getAnswerForm(question.type, message, members) !== 'fitting') return false;
  return overlap >= MIN_ANSWER_OVERLAP || members.matchNameAt(message.tokens, 0)?.sender === asker;
}

/** Returns the features that tell whether anyone answered `question`. */
export function describeAnswers(question, conversation) {
  const { chat, posts, getPassage } = conversation;
  const { message } = question.post;
  const replies = listFollowingPosts(question.post, posts, MAX_REPLY_DISTANCE, MAX_REPLY_DELAY_MS).map(analyzeReply);
  const ownReplies = replies.filter(({ post }) => post.message.sender === message.sender);
  const reactions = replies.filter((reply) => !ownReplies.includes(reply) && !reply.isNonAnswer);
  const statements = reactions.filter(isStatement).map((reply) => reply.post);
  const lateStatements = listLateStatements(question, posts);
  const followUp = ownReplies.find(({ post }) => post.message.index > statements[0]?.message.index);
  const direct = describeDirectReplies(question, listDirectReplies(reactions), conversation);
  const measureMaxOverlap = (candidates) => Math.max(0, ...candidates.map((post) => measureOverlap(question, post)));
  return {
    ...direct,
    replyOverlap: Math.sqrt(measureMaxOverlap(statements)),
    lateOverlap: measureMaxOverlap(lateStatements),
    askerThanks: Boolean(followUp?.cues.has('thanks')),
    askerContinues: Boolean(followUp) && getPassage(followUp.post.message) === getPassage(message),
    isOnlyEchoed: direct.firstReplyForm === 'none' && Boolean(replies[0]?.cues.has('echo')),
    isPlainlyAnswered:
      (direct.firstReplyForm === 'fitting' && direct.isFirstReplyTerse) ||
      Boolean(
        ownReplies[0]?.cues.has('resolution') && ownReplies[0].post.message.tokens.length <= MAX_NON_ANSWER_TOKEN_COUNT,
      ) ||
      [...statements, ...lateStatements].some((post) => isPlainAnswer(question, post, chat.members)),
  };
}
