import { matchPhraseAt } from '../text/phrases.js';
import { HOUR_MS, MINUTE_MS } from '../text/time.js';
import { REPLY_OPENINGS, SUBJECT_SHIFTS } from './cues.js';
import { getDelayMs } from './posts.js';

/** Linking repairs a surplus boundary but not a missing one, so low odds suffice. */
const MIN_BOUNDARY_SCORE = -2.1;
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

const isLinkKind = ({ kind }) => kind !== 'name' && kind !== 'verb';

/** Compares the keywords of `post` with those of the posts from `contextStartIndex` on. */
function compareKeywords({ keywords, message }, contextStartIndex) {
  const comparison = { newCount: 0, isShared: false, hasNewSubject: false, resumesItem: false };
  for (const keyword of keywords) {
    if (keyword.lastPostIndex >= contextStartIndex) {
      comparison.isShared ||= isLinkKind(keyword);
    } else {
      comparison.newCount++;
      comparison.hasNewSubject ||= keyword.kind === 'subject';
      comparison.resumesItem ||= keyword.item !== null && keyword.item.sourceRefs[0] < message.index;
    }
  }
  return comparison;
}

/** Tells whether the sender of `posts[index]`, and any greeting, are among the few posts before it. */
function describePreceding(posts, index) {
  const preceding = { hasSender: false, hasGreeting: false };
  for (let other = Math.max(index - NEIGHBOUR_COUNT, 0); other < index; other++) {
    preceding.hasSender ||= posts[other].message.sender === posts[index].message.sender;
    preceding.hasGreeting ||= posts[other].isGreeting;
  }
  return preceding;
}

/** Tells whether one of the few posts after `posts[index]` has a word of the posts before it. */
function continuesContextLater(posts, index, contextStartIndex) {
  const endIndex = Math.min(index + 1 + NEIGHBOUR_COUNT, posts.length);
  for (let next = index + 1; next < endIndex && getDelayMs(posts[index], posts[next]) <= LONG_PAUSE_MS; next++) {
    for (const keyword of posts[next].keywords) {
      if (keyword.lastPostIndex >= contextStartIndex && isLinkKind(keyword)) return true;
    }
  }
  return false;
}

function describeBoundary(post, posts, contextStartIndex) {
  const { index, sender, tokens, sentences } = post.message;
  const previous = posts[index - 1];
  const preceding = describePreceding(posts, index);
  const pauseMs = getDelayMs(previous, post);
  const nextPauseMs = index + 1 < posts.length ? getDelayMs(post, posts[index + 1]) : Infinity;
  const isLast = nextPauseMs > LONG_PAUSE_MS;
  const comparison = compareKeywords(post, contextStartIndex);
  return {
    followsShortPause: pauseMs >= SHORT_PAUSE_MS,
    previousLength: measureLength(previous.message),
    sentenceCount: Math.log1p(sentences.length),
    continuesOwnMessage: sender === previous.message.sender && pauseMs < CONTINUATION_DELAY_MS,
    isSenderActive: preceding.hasSender,
    isQuestion: post.hasQuestion,
    opensWithShift: matchPhraseAt(tokens, 0, SUBJECT_SHIFTS) !== null,
    opensAsReply: matchPhraseAt(tokens, 0, REPLY_OPENINGS) !== null,
    isFirstGreeting: post.isGreeting && !preceding.hasGreeting,
    announcesEvent: post.newItemType === 'event',
    resumesItem: comparison.resumesItem,
    sharesKeyword: comparison.isShared,
    hasNewSubject: comparison.hasNewSubject,
    newKeywordCount: Math.log1p(comparison.newCount),
    nextPause: isLast ? 0 : Math.log1p(nextPauseMs / MINUTE_MS),
    isLast,
    contextContinuesLater: continuesContextLater(posts, index, contextStartIndex),
  };
}

function startPassage(post) {
  post.passage = [post];
  return post.passage;
}

function continuePassage(post, passage) {
  post.passage = passage;
  passage.push(post);
}

/** Splits `posts` into passages: runs of consecutive posts on one subject. A long pause always ends a passage. */
export function splitPassages(posts, model) {
  const passages = [];
  let contextStartIndex = 0;
  posts.forEach((post, index) => {
    const followsLongPause = index === 0 || getDelayMs(posts[index - 1], post) >= LONG_PAUSE_MS;
    contextStartIndex = followsLongPause ? index : Math.max(contextStartIndex, index - CONTEXT_POST_COUNT);
    if (!followsLongPause)
      post.boundaryScore = model.score('boundary', post, describeBoundary(post, posts, contextStartIndex));
    if (post.boundaryScore > MIN_BOUNDARY_SCORE) passages.push(startPassage(post));
    else continuePassage(post, posts[index - 1].passage);
    if (post.digression) passages.push(startPassage(post.digression));
    for (const keyword of post.keywords) keyword.lastPostIndex = index;
  });
  return passages;
}
