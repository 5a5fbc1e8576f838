import { getDate } from '../dates/wall-clock.js';
import { mapArray } from '../text/collections.js';
import { findLexiconEntry } from './lexicon.js';

/** In a shorter chat, the words of its only topic would count as common. */
const MIN_CHAT_LENGTH = 150;
const WEIGHT_BY_KIND = { subjectNoun: 1, subject: 1, noun: 1, other: 0.6, name: 0.5, verb: 0.4 };

/**
 * Something that two messages can have in common. There is one object per keyword in a chat.
 * @typedef {object} Keyword
 * @property {'subjectNoun' | 'noun' | 'name' | 'verb' | 'other' | 'subject' | 'date' | 'event' | 'todo'} kind
 * @property {number} weight The higher, the more a match says. It is 0 for dates, events and to-dos.
 * @property {import('./posts.js').Post[]} posts Those that have it. For a word they are in chat order.
 * @property {Keyword[]} subjects Those of a subject noun, the narrowest first.
 * @property {object | null} item The event or to-do.
 */

export const isNoun = (keyword) => keyword.kind === 'subjectNoun' || keyword.kind === 'noun';

/** @returns {Keyword} */
export function createKeyword(kind, item = null) {
  return { kind, weight: 0, posts: [], subjects: [], item };
}

/** Returns the table that interns the Keywords of the words and days of `chat`. */
export function createKeywordTable({ messages, members }) {
  const senders = new Set(messages.map((message) => message.sender));
  const firstNames = new Set([...senders].map((sender) => members.getFirstName(sender)?.toLowerCase()));
  const keywordsById = new Map();
  const keywordsByWord = new Map();

  function internKeyword(id, kind) {
    if (!keywordsById.has(id)) keywordsById.set(id, createKeyword(kind));
    return keywordsById.get(id);
  }

  function analyzeWord(token) {
    const entry = findLexiconEntry(token);
    if (entry?.lemma === null) return null;
    if (firstNames.has(token.normalized)) return internKeyword(`name:${token.normalized}`, 'name');
    if (!entry) return internKeyword(token.term, token.verbs.length > 0 ? 'verb' : 'other');
    const noun = internKeyword(`lemma:${entry.lemma}`, 'subjectNoun');
    noun.subjects = entry.subjects.map((subject) => internKeyword(`subject:${subject}`, 'subject'));
    return noun;
  }

  /** Returns null for a stop word, a general word and any token that is not a word. */
  function getKeyword(token) {
    if (!token.term) return null;
    let keyword = keywordsByWord.get(token.normalized);
    if (keyword === undefined) {
      keyword = analyzeWord(token);
      keywordsByWord.set(token.normalized, keyword);
    }
    return keyword;
  }

  return {
    getKeyword,
    listKeywords: (tokens) => [...new Set(mapArray(tokens, getKeyword))].filter(Boolean),
    getDayKeyword: (wallClock) => internKeyword(getDate(wallClock), 'date'),

    /** Sets each `weight`. Every post must have its keywords. */
    assignWeights() {
      const maxLogCount = Math.log(Math.max(messages.length, MIN_CHAT_LENGTH) + 1);
      for (const keyword of keywordsById.values()) {
        const rarity = 1 - Math.log(Math.max(keyword.posts.length, 1)) / maxLogCount;
        keyword.weight = (WEIGHT_BY_KIND[keyword.kind] ?? 0) * rarity;
      }
    },
  };
}
