import { flatMapArray } from '../text/collections.js';
import { isNoun } from '../threads/keywords.js';
import { isShortChat } from '../threads/posts.js';
import { namesSubject } from './relevance.js';

const MIN_NAMING_COUNT = 3;
/** In messages, of which one that names the subject counts twice. */
const MIN_SIZE = 11;
const MIN_SOCIAL_BANTER_LEVEL = 0.3;
const MAX_RARE_POST_COUNT = 6;
const MIN_SHARED_WORD_COUNT = 2;

const isRareWord = (keyword) =>
  (isNoun(keyword) || keyword.kind === 'other') && keyword.posts.length <= MAX_RARE_POST_COUNT;

/** Tells whether other small talk of the chat names `subject`, or has several of the rare words of `posts`. */
function comesUpAgain(posts, subject) {
  const words = [...new Set(flatMapArray(posts, ({ keywords }) => keywords.filter(isRareWord)))];
  const otherPosts = flatMapArray(words, (word) => word.posts).filter(
    (post) => !post.thread.hasItem && !posts.includes(post),
  );
  return otherPosts.some(({ thread }) => {
    const sharedWords = words.filter((word) => thread.counts.has(word));
    return sharedWords.length >= MIN_SHARED_WORD_COUNT || subject.keywords.includes(sharedWords[0]);
  });
}

/** Tells whether `posts`, of which no item came, dwell on `subject` enough for a topic. A brief exchange is mostly jokes. */
export function isSustainedChatter(posts, subject, mentions, conversation) {
  const namingCount = new Set(mentions.filter(namesSubject).map(({ post }) => post)).size;
  if (isShortChat(conversation.posts) || namingCount >= MIN_NAMING_COUNT || posts.length + namingCount >= MIN_SIZE)
    return true;
  return conversation.banterLevel >= MIN_SOCIAL_BANTER_LEVEL && comesUpAgain(posts, subject);
}
