// Selects the few posts that can state a decision, before any costly analysis.
import { collectLabels } from '../text/cue-tables.js';
import { matchPhraseAt } from '../text/phrases.js';
import { isShortChat, listFollowingPosts, listPrecedingPosts } from '../threads/posts.js';
import { CONCLUSION_OPENINGS, TRIGGERS } from './cues.js';
import {
  asksForOption,
  asksWhatToDo,
  isAgreement,
  isNumber,
  isSameNumber,
  MAX_DISCUSSION_DELAY_MS,
  MAX_DISCUSSION_DISTANCE,
  MAX_REPLY_DISTANCE,
} from './discussion.js';
import { findRejection } from './rejections.js';
import { findConclusion, isReadable, listStatements } from './statements.js';

const MIN_REPLY_COUNT = 2;

/** Returns the post in which the sender of `post` writes again after several replies, if there is one. */
function findAskerReturn(post, posts) {
  return listFollowingPosts(post, posts, MAX_DISCUSSION_DISTANCE, MAX_DISCUSSION_DELAY_MS).find(
    (next, index) => index >= MIN_REPLY_COUNT && next.message.sender === post.message.sender,
  );
}

/** Tells whether `post` repeats a term or a number of the posts just before it, as any summing-up does. */
function repeatsDiscussion(post, posts, maxDistance) {
  const { terms, tokens } = post.message;
  const number = tokens.find(isNumber);
  if (terms.length === 0 && !number) return false;
  const isRepeatedTerm = (term) => terms.includes(term);
  const isRepeatedNumber = (token) => isSameNumber(token, number);
  return listPrecedingPosts(post, posts, maxDistance, MAX_DISCUSSION_DELAY_MS).some(
    ({ message }) => message.terms.some(isRepeatedTerm) || (number && message.tokens.some(isRepeatedNumber)),
  );
}

const opensWithConclusion = ({ tokens }) => tokens.length > 1 && matchPhraseAt(tokens, 0, CONCLUSION_OPENINGS) !== null;

function maySumUp(message, triggers) {
  return triggers.has('conclusion') ? message.sentences.some(findConclusion) : opensWithConclusion(message);
}

/** Returns those of `offers` that `post`, by its `triggers`, may accept or turn down. */
function listRecentOffers(post, posts, triggers, offers) {
  if (!triggers.has('result') && !triggers.has('rejection')) return [];
  return listPrecedingPosts(post, posts, MAX_REPLY_DISTANCE, MAX_DISCUSSION_DELAY_MS).filter((earlier) =>
    offers.has(earlier),
  );
}

function mayStateDecision(post, posts, triggers, { isAskerReturn, followsOffer, rejection }) {
  if (rejection || triggers.has('announcement')) return true;
  if (triggers.has('result') && (followsOffer || isShortChat(posts))) return true;
  if (
    triggers.has('proposal') &&
    listFollowingPosts(post, posts, MAX_REPLY_DISTANCE, MAX_DISCUSSION_DELAY_MS).some(isAgreement)
  )
    return true;
  if (triggers.has('result') || triggers.has('proposal'))
    return repeatsDiscussion(post, posts, MAX_DISCUSSION_DISTANCE);
  return (isAskerReturn || maySumUp(post.message, triggers)) && repeatsDiscussion(post, posts, MAX_REPLY_DISTANCE);
}

/**
 * @typedef {object} Candidates
 * @property {Map<object, import('./statements.js').Statement[]>} statementsByPost In chat order. A poll has none.
 * @property {Set<object>} offers The posts that propose something, list alternatives, ask what to do or are polls.
 */

/** @returns {Candidates} */
export function findCandidates(conversation) {
  const { posts, chat, getKeyword } = conversation;
  const statementsByPost = new Map();
  const offers = new Set();
  const askerReturnIndexes = new Set();
  posts.forEach((post) => {
    const { message } = post;
    if (message.kind === 'poll') {
      offers.add(post);
      statementsByPost.set(post, []);
      return;
    }
    const triggers = collectLabels(message.tokens, TRIGGERS);
    const isAskerReturn = askerReturnIndexes.has(message.index);
    if (triggers.size === 0 && !post.hasQuestion && !isAskerReturn && !opensWithConclusion(message)) return;
    const listsAlternatives = triggers.has('alternative');
    if (listsAlternatives || triggers.has('proposal') || asksWhatToDo(post)) offers.add(post);
    if ((post.hasQuestion || listsAlternatives) && message.sentences.some(asksForOption))
      askerReturnIndexes.add(findAskerReturn(post, posts)?.message.index);
    if (!isReadable(message)) return;
    const recentOffers = listRecentOffers(post, posts, triggers, offers);
    const followsOffer = recentOffers.length > 0;
    const rejection =
      followsOffer || triggers.has('withdrawal') ? findRejection(post, recentOffers, getKeyword) : undefined;
    const context = { isAskerReturn, followsOffer, rejection };
    if (mayStateDecision(post, posts, triggers, context))
      statementsByPost.set(post, listStatements(message, chat.members, context));
  });
  return { statementsByPost, offers };
}
