import { matchPhraseAt } from '../text/phrases.js';
import { HOUR_MS, MINUTE_MS } from '../text/time.js';
import { REPLY_OPENINGS, SUBJECT_SHIFTS } from './cues.js';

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
  const following = posts
    .slice(index + 1, index + 1 + NEIGHBOUR_COUNT)
    .filter((next) => getDelayMs(post, next) < LONG_PAUSE_MS);
  const pauseMs = getDelayMs(previous, post);
  const isLink = (keyword) => keyword.kind !== 'name' && keyword.kind !== 'verb' && isInContext(keyword);
  return {
    pause: Math.log1p(Math.min(pauseMs, MAX_PAUSE_MS) / MINUTE_MS),
    followsShortPause: pauseMs >= SHORT_PAUSE_MS,
    followsLongPause: pauseMs >= LONG_PAUSE_MS,
    length: measureLength(post.message),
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
    if (index === 0 || model.score('boundary', post, describeBoundary(posts, index, isInContext)) > 0)
      passages.push([]);
    passages.at(-1).push(post);

    if (index > 0 && getDelayMs(posts[index - 1], post) >= LONG_PAUSE_MS) burstStartIndex = index;
    for (const keyword of post.keywords) lastIndexByKeyword.set(keyword, index);
  });
  return passages;
}
