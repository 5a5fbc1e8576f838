import { parseDayNumber } from '../dates/wall-clock.js';
import { mapArray } from '../text/collections.js';
import { hasPhrase } from '../text/phrases.js';
import { getDayNumber } from '../text/time.js';
import { GREETINGS } from './cues.js';
import { findDigression, isCitedBy } from './digressions.js';
import { listNameKeywords } from './event-names.js';
import { createKeyword } from './keywords.js';
import { isInNounPosition } from './words.js';

/** Bounds the work for a pasted document. */
const MAX_WORD_KEYWORD_COUNT = 100;
const MAX_SHORT_CHAT_LENGTH = 40;

/**
 * A message with what it is about.
 * @typedef {object} Post
 * @property {import('../text/analyze-chat.js').AnalyzedMessage} message
 * @property {import('./keywords.js').Keyword[]} keywords Distinct.
 * @property {import('../text/spans.js').Span[]} sentences Those of the message, without its digression.
 * @property {import('./keywords.js').Keyword[]} threadKeywords Those of `sentences`.
 * @property {Post | null} digression A second announcement in the message, which belongs to another thread.
 * @property {import('./keywords.js').Keyword} day The date on which it was sent.
 * @property {boolean} isGreeting
 * @property {boolean} hasQuestion
 * @property {'event' | 'todo' | null} newItemType The type of the item whose first source it is.
 * @property {number} boundaryScore The log-odds that it changes the subject. Set by `splitPassages`.
 * @property {Post[]} passage Set by `splitPassages`.
 * @property {import('./thread.js').Thread} thread Set by `linkPassages`.
 */

/** The weights are fitted to long chats, where most proposals and unanswered questions are banter. */
export const isShortChat = (posts) => posts.length <= MAX_SHORT_CHAT_LENGTH;

export const isPoll = ({ message }) => message.kind === 'poll';

/** Returns the first of `posts` that is not a photo or another placeholder, or undefined. */
export const findFirstTextPost = (posts) => posts.find((post) => post.sentences.length > 0);

export const isCitedByEvent = ({ keywords }) => keywords.some(({ item }) => item?.type === 'event');

/** Returns the events and to-dos that cite a post. */
const listItems = ({ keywords }) => keywords.filter(({ item }) => item).map(({ item }) => item);

/** Returns the time from one post to another. A late delivery can step back in time, which counts as no delay. */
export function getDelayMs(earlier, later) {
  return Math.max(later.message.timeMs - earlier.message.timeMs, 0);
}

export function listPrecedingPosts(post, posts, maxDistance, maxDelayMs) {
  let startIndex = Math.max(post.message.index - maxDistance, 0);
  while (getDelayMs(posts[startIndex], post) > maxDelayMs) startIndex++;
  return posts.slice(startIndex, post.message.index);
}

export function listFollowingPosts(post, posts, maxDistance, maxDelayMs) {
  const startIndex = post.message.index + 1;
  let endIndex = Math.min(startIndex + maxDistance, posts.length);
  while (endIndex > startIndex && getDelayMs(post, posts[endIndex - 1]) > maxDelayMs) endIndex--;
  return posts.slice(startIndex, endIndex);
}

/** Posts get their keywords in chat order, so `post` has `keyword` already only if it is its last post. */
function addKeyword(post, keyword) {
  if (keyword.posts.at(-1) === post) return;
  post.keywords.push(keyword);
  keyword.posts.push(post);
}

function createPost(message, { getKeyword, getDayKeyword }) {
  const { tokens, sentences, dates, timeMs } = message;
  const dayNumber = getDayNumber(timeMs);
  const keywords = [];
  const post = {
    message,
    keywords,
    sentences,
    threadKeywords: keywords,
    digression: null,
    day: getDayKeyword(dayNumber),
    isGreeting: hasPhrase(tokens, GREETINGS),
    hasQuestion: sentences.some((sentence) => sentence.isQuestion),
    newItemType: null,
    boundaryScore: Infinity,
    passage: null,
    thread: null,
  };
  for (let index = 0; index < tokens.length && post.keywords.length < MAX_WORD_KEYWORD_COUNT; index++) {
    const keyword = getKeyword(tokens[index]);
    if (!keyword) continue;
    addKeyword(post, keyword);
    for (const subject of keyword.subjects) addKeyword(post, subject);
    const mayBeNoun = keyword.kind === 'other' || keyword.kind === 'verb';
    if (mayBeNoun && isInNounPosition(tokens, index)) keyword.kind = 'noun';
  }
  for (const { kind, value } of dates) {
    const namedDayNumber = kind === 'time' ? dayNumber : parseDayNumber(value);
    if (namedDayNumber > dayNumber) addKeyword(post, getDayKeyword(namedDayNumber));
  }
  return post;
}

/** Returns the keywords of `post` that come from `sentences`. */
function selectKeywords(post, sentences, { listKeywords, getDayKeyword }) {
  const words = listKeywords(sentences.flatMap(({ tokens }) => tokens));
  const days = sentences.flatMap(({ dates }) => dates).map(({ value }) => getDayKeyword(parseDayNumber(value)));
  const keywords = new Set([...words, ...words.flatMap(({ subjects }) => subjects), ...days]);
  return post.keywords.filter((keyword) =>
    keyword.item ? sentences.some((sentence) => isCitedBy(keyword.item, sentence)) : keywords.has(keyword),
  );
}

/** A message with two announcements would otherwise join their threads into one. */
function separateDigression(post, keywordTable) {
  const firstSentence = findDigression(post.message, listItems(post));
  if (!firstSentence) return;
  const sentences = post.sentences.slice(firstSentence.index);
  const keywords = selectKeywords(post, sentences, keywordTable);
  post.digression = { ...post, sentences, keywords, threadKeywords: keywords };
  post.sentences = post.sentences.slice(0, firstSentence.index);
  post.threadKeywords = selectKeywords(post, post.sentences, keywordTable);
}

/** Returns a Post for each of `messages`. Those that one of `items` (events and to-dos) cites share a keyword. */
export function createPosts(messages, items, keywordTable) {
  const posts = mapArray(messages, (message) => createPost(message, keywordTable));
  for (const item of items) {
    const keyword = createKeyword(item.type, null, item);
    if (item.type === 'event') keyword.titleWords = listNameKeywords(item, messages, keywordTable.listKeywords);
    const date = item.startAt ?? item.dueAt;
    const day = date && keywordTable.getDayKeyword(parseDayNumber(date));
    posts[item.sourceRefs[0]].newItemType ??= item.type;
    for (const index of item.sourceRefs) {
      addKeyword(posts[index], keyword);
      if (day && !posts[index].keywords.includes(day)) addKeyword(posts[index], day);
    }
  }
  for (const post of posts) if (post.newItemType && post.sentences.length > 1) separateDigression(post, keywordTable);
  keywordTable.assignWeights();
  return posts;
}
