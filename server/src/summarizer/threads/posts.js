import { getDate } from '../dates/wall-clock.js';
import { hasPhrase, matchPhraseAt } from '../text/phrases.js';
import { GREETINGS, NOUN_MARKERS } from './cues.js';
import { findLexiconEntry } from './lexicon.js';

const CAPITALIZED_WORD = /^[A-Z][a-z]/;
const HEBREW_ARTICLE = /^ו?ה/;
/** In a shorter chat, the words of its only topic would count as common. */
const MIN_CHAT_LENGTH = 150;
const WEIGHT_BY_KIND = { subjectNoun: 1, subject: 1, noun: 1, other: 0.6, name: 0.5, verb: 0.4 };

/**
 * Something that two messages can have in common. There is one object per keyword in a chat.
 * @typedef {object} Keyword
 * @property {'subjectNoun' | 'noun' | 'name' | 'verb' | 'other' | 'subject' | 'date' | 'event' | 'todo'} kind
 * @property {number} weight The higher, the more a match says. It is 0 for dates, events and to-dos.
 * @property {number} messageCount
 * @property {Keyword | null} subject That of a subject noun.
 * @property {object | null} item The event or to-do.
 * @property {Keyword | null} day That of an event.
 */

/**
 * A message with what it is about.
 * @typedef {object} Post
 * @property {import('../text/analyze-chat.js').AnalyzedMessage} message
 * @property {Set<Keyword>} keywords
 * @property {Keyword} day The date on which it was sent.
 * @property {boolean} isGreeting
 */

export const isNoun = (keyword) => keyword.kind === 'subjectNoun' || keyword.kind === 'noun';

function createKeywordTable(chat) {
  const senders = new Set(chat.messages.map((message) => message.sender));
  const firstNames = new Set([...senders].map((sender) => chat.members.getFirstName(sender)?.toLowerCase()));
  const keywordsById = new Map();
  const keywordsByWord = new Map();

  function intern(id, kind) {
    if (!keywordsById.has(id))
      keywordsById.set(id, { kind, weight: 0, messageCount: 0, subject: null, item: null, day: null });
    return keywordsById.get(id);
  }

  function analyzeWord(token) {
    const entry = findLexiconEntry(token);
    if (entry?.lemma === null) return [];
    if (firstNames.has(token.normalized)) return [intern(`name:${token.normalized}`, 'name')];
    if (!entry) return [intern(token.term, token.verbs.length > 0 ? 'verb' : 'other')];
    const subjects = entry.subjects.map((subject) => intern(`subject:${subject}`, 'subject'));
    const noun = intern(`lemma:${entry.lemma}`, 'subjectNoun');
    noun.subject = subjects[0];
    return [noun, ...subjects];
  }

  /** Returns the word's own keyword, if it has one, followed by those of its subjects. */
  function lookUp(token) {
    if (!keywordsByWord.has(token.normalized)) keywordsByWord.set(token.normalized, analyzeWord(token));
    return keywordsByWord.get(token.normalized);
  }

  const internDay = (wallClock) => intern(getDate(wallClock), 'date');
  return { keywordsById, intern, internDay, lookUp };
}

function isProperNoun(tokens, index) {
  return (
    tokens[index - 1]?.kind === 'word' &&
    tokens[index - 1].separator === ' ' &&
    CAPITALIZED_WORD.test(tokens[index].text)
  );
}

export function isInNounPosition(tokens, index) {
  const token = tokens[index];
  if (token.language === 'he' && token.verbs.length > 0) return false;
  if (HEBREW_ARTICLE.test(token.normalized) || isProperNoun(tokens, index)) return true;
  return tokens[index - 1]?.separator === ' ' && matchPhraseAt(tokens, index - 1, NOUN_MARKERS) !== null;
}

function createPost(message, table) {
  const keywords = new Set();
  message.tokens.forEach((token, index) => {
    if (!token.term) return;
    for (const keyword of table.lookUp(token)) {
      keywords.add(keyword);
      const isUnknown = keyword.kind === 'other' || keyword.kind === 'verb';
      if (isUnknown && isInNounPosition(message.tokens, index)) keyword.kind = 'noun';
    }
  });
  for (const { kind, value } of message.dates) {
    if (kind !== 'time' && getDate(value) > getDate(message.sentAt)) keywords.add(table.internDay(value));
  }
  return { message, keywords, day: table.internDay(message.sentAt), isGreeting: hasPhrase(message.tokens, GREETINGS) };
}

/**
 * Returns a Post for each message, and `getKeyword(token)`. The messages that one of `items` (events and to-dos)
 * cites share a keyword.
 */
export function createPosts(chat, items) {
  const table = createKeywordTable(chat);
  const posts = chat.messages.map((message) => createPost(message, table));
  for (const item of items) {
    const keyword = table.intern(item, item.type);
    keyword.item = item;
    keyword.day = item.startAt ? table.internDay(item.startAt) : null;
    const date = item.startAt ?? item.dueAt;
    for (const index of item.sourceRefs) {
      posts[index].keywords.add(keyword);
      if (date) posts[index].keywords.add(table.internDay(date));
    }
  }
  for (const post of posts) for (const keyword of post.keywords) keyword.messageCount++;
  for (const keyword of table.keywordsById.values()) {
    const rarity =
      1 - Math.log(Math.max(keyword.messageCount, 1)) / Math.log(Math.max(posts.length, MIN_CHAT_LENGTH) + 1);
    keyword.weight = (WEIGHT_BY_KIND[keyword.kind] ?? 0) * rarity;
  }
  return { posts, getKeyword: (token) => (token.term && table.lookUp(token)[0]) || null };
}
