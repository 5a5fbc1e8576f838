import { hasPhrase, matchPhraseAt } from '../text/phrases.js';
import { DAY_MS } from '../text/time.js';
import { LAUGHTER } from '../threads/cues.js';
import { getDelayMs, measureLength } from '../threads/passages.js';
import { isNoun } from '../threads/posts.js';
import { ALTERNATIVE_WORDS, STANCES } from './cues.js';
import { isAnnouncement } from './statements.js';

const MAX_DISCUSSION_DISTANCE = 10;
const MAX_REPLY_DISTANCE = 5;
const MAX_DISCUSSION_DELAY_MS = 2 * DAY_MS;
const MAX_COUNT = 3;
const PLUS_ONE = /^\+ ?1\b|^1\+/;
const FORMS = ['verdict', 'victory', 'choice', 'closure', 'consultation', 'reversal', 'rule', 'outcome'];

/** @returns {'agreement' | 'objection' | undefined} */
export function getStance({ message }) {
  if (PLUS_ONE.test(message.text)) return 'agreement';
  return message.text.includes('?') ? undefined : matchPhraseAt(message.tokens, 0, STANCES)?.label;
}

/** Returns the posts shortly before `post`. */
export function listDiscussion(post, posts) {
  const { index } = post.message;
  const preceding = posts.slice(Math.max(index - MAX_DISCUSSION_DISTANCE, 0), index);
  return preceding.filter((earlier) => getDelayMs(earlier, post) <= MAX_DISCUSSION_DELAY_MS);
}

/** Returns the posts of other members shortly after `post`, in its thread. */
export function listReplies({ message }, { posts, getThread }) {
  return posts
    .slice(message.index + 1, message.index + 1 + MAX_REPLY_DISTANCE)
    .filter((reply) => reply.message.sender !== message.sender && getThread(reply.message) === getThread(message));
}

function countSenders(posts, isMatch) {
  return Math.min(new Set(posts.filter(isMatch).map((post) => post.message.sender)).size, MAX_COUNT);
}

export function getForm(statement) {
  if (isAnnouncement(statement)) return FORMS.find((label) => statement.cues.has(label));
  return statement.cues.has('proposal') ? 'proposal' : 'conclusion';
}

/** Returns the features that tell whether `statement`, whose content has `keywords`, settles a choice for the group. */
export function describeStatement(statement, keywords, conversation, statementsByPost) {
  const { sentence, cues, content } = statement;
  const post = conversation.posts[sentence.message.index];
  const discussion = listDiscussion(post, conversation.posts);
  const threadDiscussion = discussion.filter(
    (earlier) => conversation.getThread(earlier.message) === conversation.getThread(post.message),
  );
  const replies = listReplies(post, conversation);
  const form = getForm(statement);
  const repeatsContent = (other) => keywords.some((keyword) => keyword.kind !== 'name' && other.keywords.has(keyword));
  const isProposal = (other) => statementsByPost.get(other).some((earlier) => earlier.cues.has('proposal'));
  const offersChoice = (other) =>
    other.message.kind === 'poll' || isProposal(other) || hasPhrase(other.message.tokens, ALTERNATIVE_WORDS);
  const supportCount = countSenders(replies, (reply) => getStance(reply) === 'agreement');
  return {
    form,
    announcingCueCount: Math.min(FORMS.filter((label) => cues.has(label)).length, 2),
    isConclusion: statement.isConclusion,
    isQuestion: sentence.isQuestion && form !== 'proposal',
    hasDoubt: cues.has('doubt'),
    isPersonal: cues.has('personal'),
    hasContrast: cues.has('contrast') || cues.has('replacement'),
    hasLaughter: hasPhrase(post.message.tokens, LAUGHTER),
    isLaughedAt: replies.slice(0, 2).some((reply) => hasPhrase(reply.message.tokens, LAUGHTER)),
    messageLength: measureLength(post.message),
    hasNoKeyword: keywords.length === 0,
    hasNoun: keywords.some(isNoun),
    namesMember: keywords.some((keyword) => keyword.kind === 'name'),
    hasDate: content.some((token) => token.date),
    echoCount: countSenders(discussion, repeatsContent),
    repeatsOfferedChoice: discussion.some((earlier) => repeatsContent(earlier) && offersChoice(earlier)),
    followsOfferedChoice: threadDiscussion.some(offersChoice),
    priorSupportCount: countSenders(
      threadDiscussion.slice(-MAX_REPLY_DISTANCE),
      (earlier) => getStance(earlier) === 'agreement',
    ),
    supportCount,
    isSupportedProposal: form === 'proposal' && supportCount >= 2,
    isOpposedProposal: form === 'proposal' && replies.some((reply) => getStance(reply) === 'objection'),
  };
}
