import { matchPhraseAt } from '../text/phrases.js';
import { DAY_MS, HOUR_MS } from '../text/time.js';
import { listFollowingPosts, listPrecedingPosts } from '../threads/posts.js';
import { STANCES } from './cues.js';

const MAX_DISCUSSION_DISTANCE = 10;
const MAX_DISCUSSION_DELAY_MS = 2 * DAY_MS;
const MAX_REPLY_DISTANCE = 5;
const MAX_REPLY_DELAY_MS = 6 * HOUR_MS;
const MAX_AGREEMENT_TOKEN_COUNT = 10;
const PLUS_ONE = /^\+ ?1\b|^1\+/;

/**
 * The posts around a statement.
 * @typedef {object} Discussion
 * @property {import('../threads/posts.js').Post} post The statement's own.
 * @property {import('../threads/posts.js').Post[]} preceding
 * @property {import('../threads/posts.js').Post[]} precedingInThread
 * @property {import('../threads/posts.js').Post[]} following
 * @property {import('../threads/posts.js').Post[]} replies Those of `following` by other members.
 */

/** @returns {'agreement' | 'objection' | undefined} */
export function getStance({ message }) {
  if (PLUS_ONE.test(message.text)) return 'agreement';
  const match = message.text.includes('?') ? null : matchPhraseAt(message.tokens, 0, STANCES);
  if (match?.label !== 'assent') return match?.label;
  return match.end === message.tokens.length ? 'agreement' : undefined;
}

export const isAgreement = (post) =>
  post.message.tokens.length <= MAX_AGREEMENT_TOKEN_COUNT && getStance(post) === 'agreement';

/** @returns {Discussion} */
export function findDiscussion({ index, sender }, { posts }) {
  const post = posts[index];
  const preceding = listPrecedingPosts(post, posts, MAX_DISCUSSION_DISTANCE, MAX_DISCUSSION_DELAY_MS);
  const nextPosts = listFollowingPosts(post, posts, MAX_REPLY_DISTANCE, MAX_REPLY_DELAY_MS);
  const isInThread = (other) => other.thread === post.thread;
  // A question on another subject takes over the "yes" that follows it.
  const endIndex = nextPosts.findIndex((next) => !isInThread(next) && next.message.text.includes('?'));
  const following = endIndex === -1 ? nextPosts : nextPosts.slice(0, endIndex);
  const replies = following.filter((next) => next.message.sender !== sender);
  return { post, preceding, precedingInThread: preceding.filter(isInThread), following, replies };
}
