import { hasPhrase, matchPhraseAt } from '../text/phrases.js';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../text/time.js';
import { collectLabels } from '../threads/compile-tables.js';
import { LAUGHTER } from '../threads/cues.js';
import { getDelayMs } from '../threads/passages.js';
import { ANSWER_CUES, ANSWER_OPENINGS } from './cues.js';

const MAX_REPLY_DISTANCE = 8;
const MAX_REPLY_DELAY_MS = DAY_MS;
const MAX_LATE_ANSWER_DISTANCE = 60;
const MAX_LATE_ANSWER_DELAY_MS = 7 * DAY_MS;
const MAX_SILENCE_MS = 3 * HOUR_MS;
/** A longer message that says "not sure" or "good question" usually goes on to answer. */
const MAX_NON_ANSWER_TOKEN_COUNT = 12;

function analyzeReply(post) {
  const { tokens, sentences } = post.message;
  const cues = collectLabels(tokens, ANSWER_CUES);
  const isNonAnswer = (cues.has('echo') || cues.has('ignorance')) && tokens.length <= MAX_NON_ANSWER_TOKEN_COUNT;
  const isOnlyQuestion = sentences.length > 0 && sentences.every((sentence) => sentence.hasQuestionMark);
  return { post, cues, isNonAnswer, isOnlyQuestion };
}

/** Tells whether `message` has the form that a question of `type` asks for, such as a time for "when". */
function hasAnswerForm(type, message, members) {
  const { tokens } = message;
  if (tokens.length === 0) return false;
  const start = members.matchNameAt(tokens, 0)?.end ?? 0;
  const opening = matchPhraseAt(tokens, start, ANSWER_OPENINGS)?.label;
  if (opening === type || opening === 'statement') return true;
  if (type === 'polar' || type === 'open') return opening === 'person' || opening === 'polar';
  if (type === 'place') return message.kind === 'location' || Boolean(tokens[start]?.normalized.startsWith('ב'));
  return type !== 'person' && tokens.some((token) => token.kind === 'number' || (type === 'time' && token.date));
}

/** Returns the share of the question's keyword weight that `post` repeats. */
function measureOverlap({ keywords }, post) {
  let sharedWeight = 0;
  let totalWeight = 0;
  for (const keyword of keywords) {
    totalWeight += keyword.weight;
    if (post.keywords.has(keyword)) sharedWeight += keyword.weight;
  }
  return sharedWeight && sharedWeight / totalWeight;
}

function listFollowingPosts(post, posts, maxDistance, maxDelayMs) {
  const startIndex = post.message.index + 1;
  return posts.slice(startIndex, startIndex + maxDistance).filter((later) => getDelayMs(post, later) <= maxDelayMs);
}

const isStatement = (reply) => !reply.isNonAnswer && !reply.isOnlyQuestion;

function measureLateOverlap(question, posts) {
  const overlaps = listFollowingPosts(question.post, posts, MAX_LATE_ANSWER_DISTANCE, MAX_LATE_ANSWER_DELAY_MS)
    .filter((post) => measureOverlap(question, post) > 0 && isStatement(analyzeReply(post)))
    .map((post) => measureOverlap(question, post));
  return Math.max(0, ...overlaps);
}

/** Returns the features that tell whether anyone answered `question`. */
export function describeAnswers(question, { chat, posts, getPassage }) {
  const { message } = question.post;
  const replies = listFollowingPosts(question.post, posts, MAX_REPLY_DISTANCE, MAX_REPLY_DELAY_MS).map(analyzeReply);
  const isByAsker = ({ post }) => post.message.sender === message.sender;
  const reactions = replies.filter((reply) => !isByAsker(reply) && !reply.isNonAnswer);
  const statements = reactions.filter(isStatement).map((reply) => reply.post);
  const [first] = statements;
  const nextQuestion = reactions.find(({ post }) => post.message.sentences.some((sentence) => sentence.isQuestion));
  const precedesNextQuestion = (post) => !nextQuestion || post.message.index <= nextQuestion.post.message.index;
  const fitsQuestion = (post) => precedesNextQuestion(post) && hasAnswerForm(question.type, post.message, chat.members);
  const namesAsker = ({ message: { tokens } }) =>
    tokens.length > 0 && chat.members.matchNameAt(tokens, 0)?.sender === message.sender;
  const followUp = replies.find((reply) => isByAsker(reply) && reply.post.message.index > first?.message.index);
  const isInPassage = (post) => getPassage(post.message) === getPassage(message);
  const silenceMs = first ? Math.min(getDelayMs(question.post, first), MAX_SILENCE_MS) : MAX_SILENCE_MS;
  return {
    silence: Math.log1p(silenceMs / MINUTE_MS),
    hasNoStatement: !first,
    hasReplyInPassage: statements.some((post) => isInPassage(post) && precedesNextQuestion(post)),
    firstReplyFits: Boolean(first) && fitsQuestion(first),
    laterReplyFits: statements.slice(1).some(fitsQuestion),
    replyOverlap: Math.sqrt(Math.max(0, ...statements.map((post) => measureOverlap(question, post)))),
    lateOverlap: measureLateOverlap(question, posts),
    replyNamesAsker: statements.some(namesAsker),
    isLaughedAt: Boolean(first) && hasPhrase(first.message.tokens, LAUGHTER),
    askerThanks: Boolean(followUp?.cues.has('thanks')),
    askerContinues: Boolean(followUp) && isInPassage(followUp.post),
    askerResolves: replies.some((reply) => isByAsker(reply) && reply.cues.has('resolution')),
    isEchoed: replies
      .slice(0, 3)
      .some(
        (reply) =>
          reply.isNonAnswer && precedesNextQuestion(reply.post) && !(first?.message.index < reply.post.message.index),
      ),
  };
}
