import { collectFlags } from '../text/flags.js';
import { isShortChat } from '../threads/posts.js';
import { QUOTE_CUES } from './cues.js';
import { namesSubject } from './relevance.js';

const MIN_NAMING_COUNT = 3;
/** In messages, of which one that names the subject counts twice. */
const MIN_SIZE = 11;
/** From this level on, a brief complaint or tip is a joke as well. */
const MIN_SOCIAL_BANTER_LEVEL = 0.3;

function isPractical({ message }) {
  const cues = collectFlags(message.tokens, QUOTE_CUES);
  return cues.problem || cues.advice;
}

/** Tells whether `posts`, which no item cites, stay on their subject long enough. A brief exchange is mostly jokes. */
export function isSustainedChatter(posts, mentions, conversation) {
  const namingCount = new Set(mentions.filter(namesSubject).map(({ post }) => post)).size;
  if (isShortChat(conversation.posts) || namingCount >= MIN_NAMING_COUNT || posts.length + namingCount >= MIN_SIZE)
    return true;
  return conversation.banterLevel < MIN_SOCIAL_BANTER_LEVEL && posts.some(isPractical);
}
