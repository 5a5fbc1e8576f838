// Selects the few posts that can state a decision, before any costly analysis.
import { createFilledArray } from '../text/collections.js';
import { collectFlags } from '../text/flags.js';
import { matchPhraseAt } from '../text/phrases.js';
import { sharesTerm } from '../text/spans.js';
import { getDelayMs, isShortChat, listFollowingPosts, listPrecedingPosts } from '../threads/posts.js';
import { CONCLUSION_OPENINGS, NO_TRIGGERS, TRIGGERS } from './cues.js';
import {
  asksForOption,
  asksWhatToDo,
  hasNumber,
  isAgreement,
  isNumber,
  MAX_DISCUSSION_DELAY_MS,
  MAX_DISCUSSION_DISTANCE,
  MAX_REPLY_DISTANCE,
} from './discussion.js';
import { findRejection } from './rejections.js';
import { findConclusion, isReadable, listStatements } from './statements.js';

const MIN_REPLY_COUNT = 2;
const NO_POSTS = [];

/** Returns the index of the post in which the sender of `post` writes again after several replies, or -1. */
function findAskerReturnIndex(post, posts) {
  const { index, senderIndex } = post;
  const lastIndex = Math.min(index + MAX_DISCUSSION_DISTANCE, posts.length - 1);
  for (let nextIndex = index + MIN_REPLY_COUNT + 1; nextIndex <= lastIndex; nextIndex++) {
    const next = posts[nextIndex];
    if (next.senderIndex === senderIndex) return getDelayMs(post, next) <= MAX_DISCUSSION_DELAY_MS ? nextIndex : -1;
  }
  return -1;
}

/** Tells whether `post` repeats a term or a number of the posts just before it, as any summing-up does. */
function repeatsDiscussion(post, posts, maxDistance) {
  const { terms, tokens } = post.message;
  const preceding = listPrecedingPosts(post, posts, maxDistance, MAX_DISCUSSION_DELAY_MS);
  for (let index = preceding.length - 1; index >= 0 && terms.length > 0; index--) {
    if (sharesTerm(terms, preceding[index].message.terms)) return true;
  }
  const number = tokens.find(isNumber);
  return number !== undefined && preceding.some(({ message }) => hasNumber(message.tokens, number));
}

const opensWithConclusion = ({ tokens }) => tokens.length > 1 && matchPhraseAt(tokens, 0, CONCLUSION_OPENINGS) !== null;

function mayStateDecision(post, posts, triggers, isAskerReturn, followsOffer) {
  const { message } = post;
  if (triggers.announcement || (triggers.result && (followsOffer || isShortChat(posts)))) return true;
  if (
    triggers.proposal &&
    listFollowingPosts(post, posts, MAX_REPLY_DISTANCE, MAX_DISCUSSION_DELAY_MS).some(isAgreement)
  )
    return true;
  if (triggers.result || triggers.proposal) return repeatsDiscussion(post, posts, MAX_DISCUSSION_DISTANCE);
  const maySumUp =
    isAskerReturn || (triggers.conclusion ? message.sentences.some(findConclusion) : opensWithConclusion(message));
  return maySumUp && repeatsDiscussion(post, posts, MAX_REPLY_DISTANCE);
}

/** Returns the posts that `post`, by its `triggers`, may accept or turn down. */
function listRecentOffers(post, posts, triggers, offerFlags) {
  let offers = NO_POSTS;
  if (!triggers.result && !triggers.rejection) return offers;
  for (let index = Math.max(post.index - MAX_REPLY_DISTANCE, 0); index < post.index; index++) {
    if (offerFlags[index] && getDelayMs(posts[index], post) <= MAX_DISCUSSION_DELAY_MS)
      offers = [...offers, posts[index]];
  }
  return offers;
}

/**
 * @typedef {object} Candidates
 * @property {{ post: object, statement: import('./statements.js').Statement | null }[]} entries In chat order. That of
 *   a poll has no statement.
 * @property {(import('./statements.js').Statement[] | null)[]} statementsByIndex Those of each post.
 * @property {Uint8Array} offerFlags 1 at the index of each post that proposes something, lists alternatives, asks what
 *   to do or is a poll.
 * @property {Uint8Array} askerReturnFlags 1 where a member who asked for an option writes again.
 */

function addStatements(candidates, post, triggers, { posts, chat, getKeyword }) {
  const isAskerReturn = candidates.askerReturnFlags[post.index] === 1;
  const offers = listRecentOffers(post, posts, triggers, candidates.offerFlags);
  const followsOffer = offers.length > 0;
  const rejection = followsOffer || triggers.withdrawal ? findRejection(post, offers, getKeyword) : undefined;
  if (!rejection && !mayStateDecision(post, posts, triggers, isAskerReturn, followsOffer)) return;
  const statements = listStatements(post.message, chat.members, isAskerReturn, rejection);
  candidates.statementsByIndex[post.index] = statements;
  for (const statement of statements) candidates.entries.push({ post, statement });
}

function addPost(candidates, post, conversation) {
  const { offerFlags, askerReturnFlags } = candidates;
  const { message, index, hasQuestion } = post;
  if (post.isPoll) {
    offerFlags[index] = 1;
    candidates.entries.push({ post, statement: null });
    return;
  }
  const triggers = collectFlags(message.tokens, TRIGGERS);
  if (triggers.alternative || triggers.proposal || asksWhatToDo(post)) offerFlags[index] = 1;
  const returnIndex = hasQuestion || triggers.alternative ? findAskerReturnIndex(post, conversation.posts) : -1;
  if (returnIndex !== -1 && message.sentences.some(asksForOption)) askerReturnFlags[returnIndex] = 1;
  const mayBeStatement = triggers !== NO_TRIGGERS || askerReturnFlags[index] === 1 || opensWithConclusion(message);
  if (mayBeStatement && isReadable(message)) addStatements(candidates, post, triggers, conversation);
}

/** @returns {Candidates} */
export function findCandidates(conversation) {
  const { posts } = conversation;
  const candidates = {
    entries: [],
    statementsByIndex: createFilledArray(posts.length, null),
    offerFlags: new Uint8Array(posts.length),
    askerReturnFlags: new Uint8Array(posts.length),
  };
  for (let index = 0; index < posts.length; index++) addPost(candidates, posts[index], conversation);
  return candidates;
}
