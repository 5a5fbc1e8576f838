import { matchPhraseAt } from '../text/phrases.js';
import { HOUR_MS, MINUTE_MS } from '../text/time.js';
import { REPLY_OPENINGS, SUBJECT_SHIFTS } from './cues.js';

/** Linking repairs a surplus boundary but not a missing one, so about one chance in three suffices. */
const MIN_BOUNDARY_SCORE = -0.8;
const CONTEXT_POST_COUNT = 8;
const NEIGHBOUR_COUNT = 3;
const CONTINUATION_DELAY_MS = 3 * MINUTE_MS;
const SHORT_PAUSE_MS = 20 * MINUTE_MS;
const LONG_PAUSE_MS = 2 * HOUR_MS;
const MAX_PAUSE_MS = 10 * HOUR_MS;
const MAX_TOKEN_COUNT = 30;

/** Returns the time from one post to another. A late delivery can step back in time, which counts as no delay. */
export function getDelayMs(earlier, later) {
  return Math.max(later.message.timeMs - earlier.message.timeMs, 0);
}

export function listFollowingPosts(post, posts, maxDistance, maxDelayMs) {
  const startIndex = post.message.index + 1;
  return posts.slice(startIndex, startIndex + maxDistance).filter((later) => getDelayMs(post, later) <= maxDelayMs);
}

/** Returns a feature that grows with the length of a message or sentence, and levels off. */
export function measureLength({ tokens }) {
  return Math.log1p(Math.min(tokens.length, MAX_TOKEN_COUNT));
}

const hasQuestion = ({ message }) => message.sentences.some((sentence) => sentence.isQuestion);

function hasKeyword(post, isMatch) {
  for (const keyword of post.keywords) if (isMatch(keyword)) return true;
  return false;
}

function describeBoundary(posts, index, isInContext) {
  const post = posts[index];
  const { sender, tokens } = post.message;
  const previous = posts[index - 1];
  const preceding = posts.slice(Math.max(index - NEIGHBOUR_COUNT, 0), index);
  const following = listFollowingPosts(post, posts, NEIGHBOUR_COUNT, LONG_PAUSE_MS);
  const pauseMs = getDelayMs(previous, post);
  const isLink = (keyword) => keyword.kind !== 'name' && keyword.kind !== 'verb' && isInContext(keyword);
  return {
    pause: Math.log1p(Math.min(pauseMs, MAX_PAUSE_MS) / MINUTE_MS),
    followsShortPause: pauseMs >= SHORT_PAUSE_MS,
    followsLongPause: pauseMs >= LONG_PAUSE_MS,
    previousLength: measureLength(previous.message),
    continuesOwnMessage: sender === previous.message.sender && pauseMs < CONTINUATION_DELAY_MS,
    isSenderActive: preceding.some((earlier) => earlier.message.sender === sender),
    isQuestion: hasQuestion(post),
    opensWithShift: matchPhraseAt(tokens, 0, SUBJECT_SHIFTS) !== null,
    opensAsReply: matchPhraseAt(tokens, 0, REPLY_OPENINGS) !== null,
    opensWithUrl: tokens[0]?.kind === 'url',
    isFirstGreeting: post.isGreeting && !preceding.some((earlier) => earlier.isGreeting),
    sharesKeyword: hasKeyword(post, isLink),
    hasNewSubject: hasKeyword(post, (keyword) => keyword.kind === 'subject' && !isInContext(keyword)),
    newKeywordCount: Math.log1p(
      [...post.keywords].filter((keyword) => keyword.weight > 0 && !isInContext(keyword)).length,
    ),
    isTakenUp: hasKeyword(
      post,
      (keyword) => !isInContext(keyword) && following.some((next) => next.keywords.has(keyword)),
    ),
    followsQuestion: hasQuestion(previous),
    nextPause: following.length > 0 ? Math.log1p(getDelayMs(post, following[0]) / MINUTE_MS) : 0,
    isLast: following.length === 0,
    isBridged: following.some((next) => hasKeyword(next, isLink)),
  };
}

/** Splits `posts` into passages: runs of consecutive posts on one subject. */
export function splitPassages(posts, model) {
  const passages = [];
  const lastIndexByKeyword = new Map();
  let burstStartIndex = 0;
  posts.forEach((post, index) => {
    const contextStartIndex = Math.max(index - CONTEXT_POST_COUNT, burstStartIndex);
    const isInContext = (keyword) => lastIndexByKeyword.get(keyword) >= contextStartIndex;
    if (index === 0 || model.score('boundary', post, describeBoundary(posts, index, isInContext)) > MIN_BOUNDARY_SCORE)
      passages.push([]);
    passages.at(-1).push(post);

    if (index > 0 && getDelayMs(posts[index - 1], post) >= LONG_PAUSE_MS) burstStartIndex = index;
    for (const keyword of post.keywords) lastIndexByKeyword.set(keyword, index);
  });
  return passages;
}
