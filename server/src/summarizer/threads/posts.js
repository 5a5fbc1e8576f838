import { parseDayNumber } from '../dates/wall-clock.js';
import { mapArray } from '../text/collections.js';
import { hasPhrase, matchPhraseAt } from '../text/phrases.js';
import { hasQuestion } from '../text/spans.js';
import { GREETINGS, REPLY_OPENINGS, SUBJECT_SHIFTS } from './cues.js';
import { findDigression, isCitedBy } from './digressions.js';
import { Keyword } from './keywords.js';
import { isInNounPosition } from './words.js';

/** Bounds the work for a pasted document. */
const MAX_WORD_KEYWORD_COUNT = 100;
const MAX_SHORT_CHAT_LENGTH = 40;
/** Shared, and never modified. */
const NO_ITEMS = [];

/**
 * A message with what it is about. It has all that `splitPassages` and `linkPassages` read, because reading the message
 * again costs several cache misses.
 * @typedef {object} Post
 * @property {import('../text/analyze-chat.js').AnalyzedMessage} message
 * @property {number} index That of the message.
 * @property {number} timeMs That of the message.
 * @property {number} senderIndex That of its message.
 * @property {number} tokenCount
 * @property {number} sentenceCount That of the whole message.
 * @property {object[]} items The events and to-dos that cite the message.
 * @property {import('./keywords.js').Keyword[]} keywords Distinct.
 * @property {import('../text/spans.js').Span[]} sentences Those of the message, without its digression.
 * @property {import('./keywords.js').Keyword[]} threadKeywords Those of `sentences`.
 * @property {Post | null} digression A second announcement in the message, which belongs to another thread.
 * @property {import('./keywords.js').Keyword} day The date on which it was sent.
 * @property {boolean} isGreeting
 * @property {boolean} hasQuestion
 * @property {boolean} isPoll
 * @property {boolean} opensWithShift
 * @property {boolean} opensAsReply
 * @property {'event' | 'todo' | null} newItemType The type of the item whose first source it is.
 * @property {number} boundaryScore The log-odds that it changes the subject. Set by `splitPassages`.
 * @property {Post[]} passage Set by `splitPassages`.
 * @property {import('./thread.js').Thread} thread Set by `linkPassages`.
 */

/** The weights are fitted to long chats, where most proposals and unanswered questions are banter. */
export const isShortChat = (posts) => posts.length <= MAX_SHORT_CHAT_LENGTH;

export const isPoll = (post) => post.isPoll;

/** Returns the first of `posts` that is not a photo or another placeholder, or undefined. */
export const findFirstTextPost = (posts) => posts.find((post) => post.sentences.length > 0);

export const isCitedByEvent = ({ keywords }) => keywords.some(({ item }) => item?.type === 'event');

/** Returns the time from one post to another. A late delivery can step back in time, which counts as no delay. */
export function getDelayMs(earlier, later) {
  return later.timeMs > earlier.timeMs ? later.timeMs - earlier.timeMs : 0;
}

export function listPrecedingPosts(post, posts, maxDistance, maxDelayMs) {
  let startIndex = Math.max(post.index - maxDistance, 0);
  while (getDelayMs(posts[startIndex], post) > maxDelayMs) startIndex++;
  return posts.slice(startIndex, post.index);
}

export function listFollowingPosts(post, posts, maxDistance, maxDelayMs) {
  const startIndex = post.index + 1;
  let endIndex = Math.min(startIndex + maxDistance, posts.length);
  while (endIndex > startIndex && getDelayMs(post, posts[endIndex - 1]) > maxDelayMs) endIndex--;
  return posts.slice(startIndex, endIndex);
}

/** Returns a Post without keywords. */
function createPost(message, day) {
  const { index, timeMs, tokens, sentences, kind } = message;
  const keywords = [];
  return {
    message,
    index,
    timeMs,
    senderIndex: message.senderIndex,
    tokenCount: tokens.length,
    sentenceCount: sentences.length,
    items: NO_ITEMS,
    keywords,
    sentences,
    threadKeywords: keywords,
    digression: null,
    day,
    isGreeting: hasPhrase(tokens, GREETINGS),
    hasQuestion: hasQuestion(message),
    isPoll: kind === 'poll',
    opensWithShift: matchPhraseAt(tokens, 0, SUBJECT_SHIFTS) !== null,
    opensAsReply: matchPhraseAt(tokens, 0, REPLY_OPENINGS) !== null,
    newItemType: null,
    boundaryScore: Infinity,
    passage: null,
    thread: null,
  };
}

function addWordKeywords(post, { getKeyword }) {
  const { tokens } = post.message;
  for (let index = 0; index < tokens.length && post.keywords.length < MAX_WORD_KEYWORD_COUNT; index++) {
    const keyword = getKeyword(tokens[index]);
    if (!keyword) continue;
    keyword.addTo(post);
    const { subjects, kind } = keyword;
    for (let position = 0; position < subjects.length; position++) subjects[position].addTo(post);
    if ((kind === 'other' || kind === 'verb') && isInNounPosition(tokens, index)) keyword.kind = 'noun';
  }
}

function addDateKeywords(post, { getDayKeyword }) {
  const { dates, dayNumber } = post.message;
  for (let index = 0; index < dates.length; index++) {
    const date = dates[index];
    if (date.kind !== 'time' && date.dayNumber > dayNumber) getDayKeyword(date.dayNumber).addTo(post);
  }
}

/** Gives the sources of `item` a keyword of their own, and that of its day. */
function addItemKeywords(posts, item, { getDayKeyword }) {
  const keyword = new Keyword(item.type, null, item);
  const date = item.startAt ?? item.dueAt;
  const day = date && getDayKeyword(parseDayNumber(date));
  posts[item.sourceRefs[0]].newItemType ??= item.type;
  for (const index of item.sourceRefs) {
    const post = posts[index];
    post.items = post.items === NO_ITEMS ? [item] : [...post.items, item];
    keyword.addTo(post);
    if (day && !post.keywords.includes(day)) day.addTo(post);
  }
}

/** Returns the keywords of `post` that come from `sentences`. */
function selectKeywords(post, sentences, { listKeywords, getDayKeyword }) {
  const words = listKeywords(sentences.flatMap(({ tokens }) => tokens));
  const days = sentences.flatMap(({ dates }) => dates).map(({ dayNumber }) => getDayKeyword(dayNumber));
  const keywords = new Set([...words, ...words.flatMap(({ subjects }) => subjects), ...days]);
  return post.keywords.filter((keyword) =>
    keyword.item ? sentences.some((sentence) => isCitedBy(keyword.item, sentence)) : keywords.has(keyword),
  );
}

/** A message with two announcements would otherwise join their threads into one. */
function separateDigression(post, keywordTable) {
  const firstSentence = findDigression(post.message, post.items);
  if (!firstSentence) return;
  const sentences = post.sentences.slice(firstSentence.index);
  const keywords = selectKeywords(post, sentences, keywordTable);
  // A spread would give the copy another hidden class than the other posts.
  const fields = { sentences, keywords, threadKeywords: keywords };
  post.digression = Object.assign(createPost(post.message, post.day), post, fields);
  post.sentences = post.sentences.slice(0, firstSentence.index);
  post.threadKeywords = selectKeywords(post, post.sentences, keywordTable);
}

/** Returns a Post for each of `messages`. Those that one of `items` (events and to-dos) cites share a keyword. */
export function createPosts(messages, items, keywordTable) {
  const posts = mapArray(messages, (message) => {
    const post = createPost(message, keywordTable.getDayKeyword(message.dayNumber));
    addWordKeywords(post, keywordTable);
    addDateKeywords(post, keywordTable);
    return post;
  });
  items.forEach((item) => addItemKeywords(posts, item, keywordTable));
  posts.forEach((post) => {
    if (post.newItemType && post.items.length > 1 && post.sentenceCount > 1) separateDigression(post, keywordTable);
  });
  keywordTable.assignWeights();
  return posts;
}
