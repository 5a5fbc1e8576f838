import { matchPhraseAt } from '../text/phrases.js';
import { HOUR_MS, MINUTE_MS } from '../text/time.js';
import { REPLY_OPENINGS, SUBJECT_SHIFTS } from './cues.js';
import { getDelayMs, listFollowingPosts, listPrecedingPosts } from './posts.js';

/** Linking repairs a surplus boundary but not a missing one, so low odds suffice. */
const MIN_BOUNDARY_SCORE = -1.5;
const CONTEXT_POST_COUNT = 8;
const NEIGHBOUR_COUNT = 3;
const CONTINUATION_DELAY_MS = 3 * MINUTE_MS;
const SHORT_PAUSE_MS = 20 * MINUTE_MS;
const LONG_PAUSE_MS = 2 * HOUR_MS;
const MAX_TOKEN_COUNT = 30;

/** Returns a feature that grows with the length of a message or sentence, and levels off. */
export function measureLength({ tokens }) {
  return Math.log1p(Math.min(tokens.length, MAX_TOKEN_COUNT));
}

function describeBoundary(post, posts, isInContext) {
  const { index, sender, tokens, sentences } = post.message;
  const previous = posts[index - 1];
  const preceding = listPrecedingPosts(post, posts, NEIGHBOUR_COUNT, Infinity);
  const following = listFollowingPosts(post, posts, NEIGHBOUR_COUNT, LONG_PAUSE_MS);
  const pauseMs = getDelayMs(previous, post);
  const newKeywords = post.keywords.filter((keyword) => !isInContext(keyword));
  const isLink = (keyword) => keyword.kind !== 'name' && keyword.kind !== 'verb' && isInContext(keyword);
  return {
    followsShortPause: pauseMs >= SHORT_PAUSE_MS,
    previousLength: measureLength(previous.message),
    sentenceCount: Math.log1p(sentences.length),
    continuesOwnMessage: sender === previous.message.sender && pauseMs < CONTINUATION_DELAY_MS,
    isSenderActive: preceding.some((earlier) => earlier.message.sender === sender),
    isQuestion: post.hasQuestion,
    opensWithShift: matchPhraseAt(tokens, 0, SUBJECT_SHIFTS) !== null,
    opensAsReply: matchPhraseAt(tokens, 0, REPLY_OPENINGS) !== null,
    isFirstGreeting: post.isGreeting && !preceding.some((earlier) => earlier.isGreeting),
    announcesEvent: post.newItemType === 'event',
    continuesItem: post.keywords.some((keyword) => keyword.item && isInContext(keyword)),
    resumesItem: newKeywords.some(({ item }) => item && item.sourceRefs[0] < index),
    sharesKeyword: post.keywords.some(isLink),
    hasNewSubject: newKeywords.some((keyword) => keyword.kind === 'subject'),
    newKeywordCount: Math.log1p(newKeywords.length),
    isRepeatedLater: following.some((next) => next.keywords.some((keyword) => newKeywords.includes(keyword))),
    nextPause: following.length > 0 ? Math.log1p(getDelayMs(post, following[0]) / MINUTE_MS) : 0,
    isLast: following.length === 0,
    contextContinuesLater: following.some((next) => next.keywords.some(isLink)),
  };
}

/** Splits `posts` into passages: runs of consecutive posts on one subject. A long pause always ends a passage. */
export function splitPassages(posts, model) {
  const passages = [];
  const lastIndexByKeyword = new Map();
  let contextStartIndex = 0;
  const isInContext = (keyword) => (lastIndexByKeyword.get(keyword) ?? -1) >= contextStartIndex;
  posts.forEach((post, index) => {
    const followsLongPause = index === 0 || getDelayMs(posts[index - 1], post) >= LONG_PAUSE_MS;
    contextStartIndex = followsLongPause ? index : Math.max(contextStartIndex, index - CONTEXT_POST_COUNT);
    if (!followsLongPause)
      post.boundaryScore = model.score('boundary', post, describeBoundary(post, posts, isInContext));
    if (post.boundaryScore > MIN_BOUNDARY_SCORE) passages.push([]);
    post.passage = passages.at(-1);
    post.passage.push(post);
    for (const keyword of post.keywords) lastIndexByKeyword.set(keyword, index);
  });
  return passages;
}
