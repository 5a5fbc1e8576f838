import { HOUR_MS, MINUTE_MS } from '../text/time.js';
import { getDelayMs } from './posts.js';

/** Linking repairs a surplus boundary but not a missing one, so low odds suffice. */
const MIN_BOUNDARY_SCORE = -2.1;
const CONTEXT_POST_COUNT = 8;
const NEIGHBOUR_COUNT = 3;
const CONTINUATION_DELAY_MS = 3 * MINUTE_MS;
const SHORT_PAUSE_MS = 20 * MINUTE_MS;
const LONG_PAUSE_MS = 2 * HOUR_MS;
const MAX_TOKEN_COUNT = 30;

const scaleTokenCount = (tokenCount) => Math.log1p(Math.min(tokenCount, MAX_TOKEN_COUNT));

/** Returns a feature that grows with the length of a message or sentence, and levels off. */
export const measureLength = ({ tokens }) => scaleTokenCount(tokens.length);

const isLinkKind = ({ kind }) => kind !== 'name' && kind !== 'verb';

/** Compares the keywords of `post` with those of the posts from `startIndex` on. */
function addKeywordFeatures(sum, post, startIndex) {
  let newCount = 0;
  let sharesKeyword = false;
  let hasNewSubject = false;
  let resumesItem = false;
  for (let index = 0; index < post.keywords.length; index++) {
    const keyword = post.keywords[index];
    if (keyword.lastPostIndex >= startIndex) {
      sharesKeyword ||= isLinkKind(keyword);
    } else {
      newCount++;
      hasNewSubject ||= keyword.kind === 'subject';
      resumesItem ||= keyword.item !== null && keyword.item.sourceRefs[0] < post.index;
    }
  }
  const { weights } = sum;
  sum.addIf(weights.resumesItem, resumesItem);
  sum.addIf(weights.sharesKeyword, sharesKeyword);
  sum.addIf(weights.hasNewSubject, hasNewSubject);
  sum.add(weights.newKeywordCount, Math.log1p(newCount));
}

/** Compares `post` with the few posts before it. */
function addPrecedingFeatures(sum, post, posts) {
  let isSenderActive = false;
  let followsGreeting = false;
  for (let index = Math.max(post.index - NEIGHBOUR_COUNT, 0); index < post.index; index++) {
    isSenderActive ||= posts[index].senderIndex === post.senderIndex;
    followsGreeting ||= posts[index].isGreeting;
  }
  const previous = posts[post.index - 1];
  const pauseMs = getDelayMs(previous, post);
  const { weights } = sum;
  sum.addIf(weights.followsShortPause, pauseMs >= SHORT_PAUSE_MS);
  sum.add(weights.previousLength, scaleTokenCount(previous.tokenCount));
  sum.addIf(weights.continuesOwnMessage, post.senderIndex === previous.senderIndex && pauseMs < CONTINUATION_DELAY_MS);
  sum.addIf(weights.isSenderActive, isSenderActive);
  sum.addIf(weights.isFirstGreeting, post.isGreeting && !followsGreeting);
}

/** Tells whether one of the few posts after `post` has a word of the posts from `startIndex` up to `post`. */
function continuesContextLater(post, { posts, startIndex }) {
  const endIndex = Math.min(post.index + 1 + NEIGHBOUR_COUNT, posts.length);
  for (let next = post.index + 1; next < endIndex && getDelayMs(post, posts[next]) <= LONG_PAUSE_MS; next++) {
    const { keywords } = posts[next];
    for (let index = 0; index < keywords.length; index++) {
      if (keywords[index].lastPostIndex >= startIndex && isLinkKind(keywords[index])) return true;
    }
  }
  return false;
}

/** Adds the features that tell whether `post` leaves the subject of `context.posts` from `context.startIndex` on. */
function addBoundaryFeatures(sum, post, context) {
  const { posts, startIndex } = context;
  const nextPauseMs = post.index + 1 < posts.length ? getDelayMs(post, posts[post.index + 1]) : Infinity;
  const isLast = nextPauseMs > LONG_PAUSE_MS;
  const { weights } = sum;
  addPrecedingFeatures(sum, post, posts);
  addKeywordFeatures(sum, post, startIndex);
  sum.add(weights.sentenceCount, Math.log1p(post.sentenceCount));
  sum.addIf(weights.isQuestion, post.hasQuestion);
  sum.addIf(weights.opensWithShift, post.opensWithShift);
  sum.addIf(weights.opensAsReply, post.opensAsReply);
  sum.addIf(weights.announcesEvent, post.newItemType === 'event');
  sum.add(weights.nextPause, isLast ? 0 : Math.log1p(nextPauseMs / MINUTE_MS));
  sum.addIf(weights.isLast, isLast);
  sum.addIf(weights.contextContinuesLater, continuesContextLater(post, context));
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
  const context = { posts, startIndex: 0 };
  const addFeatures = (sum, post) => addBoundaryFeatures(sum, post, context);
  posts.forEach((post, index) => {
    const followsLongPause = index === 0 || getDelayMs(posts[index - 1], post) >= LONG_PAUSE_MS;
    context.startIndex = followsLongPause ? index : Math.max(context.startIndex, index - CONTEXT_POST_COUNT);
    if (!followsLongPause) post.boundaryScore = model.scoreOption('boundary', post, post, addFeatures);
    if (post.boundaryScore > MIN_BOUNDARY_SCORE) passages.push(startPassage(post));
    else continuePassage(post, posts[index - 1].passage);
    if (post.digression) passages.push(startPassage(post.digression));
    const { keywords } = post;
    for (let position = 0; position < keywords.length; position++) keywords[position].lastPostIndex = index;
  });
  return passages;
}
