import { createFilledArray, getLast, mapArray, removeDuplicates } from '../text/collections.js';
import { findLexiconEntry } from './lexicon.js';

/** In a shorter chat, the words of its only topic would count as common. */
const MIN_CHAT_LENGTH = 150;
const WEIGHT_BY_KIND = { subjectNoun: 1, subject: 1, noun: 1, other: 0.6, name: 0.5, verb: 0.4 };
/** Shared, and never modified. */
const NO_KEYWORDS = [];

/** Something that two messages can have in common. There is one object per keyword in a chat. */
export class Keyword {
  /** The higher, the more a match says. It is 0 for dates, events and to-dos. */
  weight = 0;
  /** The Keywords of the subjects of a subject noun, the narrowest first. */
  subjects = NO_KEYWORDS;
  /** The posts that have it; for a word, in chat order. */
  posts = [];
  /** The index of the latest post with it that `splitPassages` has read. */
  lastPostIndex = -1;
  /** The indexes of the two latest threads with it that `linkPassages` has built. */
  latestThreadIndex = -1;
  previousThreadIndex = -1;

  /**
   * @param {'subjectNoun' | 'noun' | 'name' | 'verb' | 'other' | 'subject' | 'date' | 'event' | 'todo'} kind
   * @param {string | number | null} name A word's stem, a subject's name or a date's day number.
   * @param {object | null} item The event or to-do.
   */
  constructor(kind, name, item = null) {
    this.kind = kind;
    this.name = name;
    this.item = item;
  }

  /** Adds this keyword to `post`, unless that is the last post that got it. */
  addTo(post) {
    if (getLast(this.posts) === post) return;
    this.posts.push(post);
    post.keywords.push(this);
  }

  get postCount() {
    return this.posts.length;
  }
}

export const isNoun = (keyword) => keyword.kind === 'subjectNoun' || keyword.kind === 'noun';

export function sharesKeyword(leftKeywords, rightKeywords) {
  for (let leftIndex = 0; leftIndex < leftKeywords.length; leftIndex++) {
    for (let rightIndex = 0; rightIndex < rightKeywords.length; rightIndex++) {
      if (leftKeywords[leftIndex] === rightKeywords[rightIndex]) return true;
    }
  }
  return false;
}

/** Returns the table that interns the Keywords of the words and days of a chat. */
export function createKeywordTable({ messages, members, wordCount, termLimit, senders }) {
  const firstNames = new Set(senders.map((sender) => members.getFirstName(sender)?.toLowerCase()));
  const memberKeywords = new Map();
  const keywordsByEntry = new Map();
  const subjectKeywords = new Map();
  const dayKeywords = new Map();
  const keywordsByTerm = createFilledArray(termLimit, undefined);
  const keywordsByWordIndex = createFilledArray(wordCount, undefined);
  const allKeywords = [];

  function addKeyword(kind, name) {
    const keyword = new Keyword(kind, name);
    allKeywords.push(keyword);
    return keyword;
  }

  function internKeyword(keywordsByName, name, kind) {
    let keyword = keywordsByName.get(name);
    if (!keyword) keywordsByName.set(name, (keyword = addKeyword(kind, name)));
    return keyword;
  }

  function addLexiconKeyword(entry) {
    const keyword = addKeyword(entry.isNoun ? 'subjectNoun' : 'other', entry.lemma);
    keyword.subjects = mapArray(entry.subjects, (subject) => internKeyword(subjectKeywords, subject, 'subject'));
    keywordsByEntry.set(entry, keyword);
    return keyword;
  }

  function analyzeWord(token) {
    const entry = findLexiconEntry(token);
    if (entry?.lemma === null) return null;
    if (firstNames.has(token.normalized)) return internKeyword(memberKeywords, token.normalized, 'name');
    if (entry) return keywordsByEntry.get(entry) ?? addLexiconKeyword(entry);
    keywordsByTerm[token.term] ??= addKeyword(token.verbs.length > 0 ? 'verb' : 'other', token.word.stem);
    return keywordsByTerm[token.term];
  }

  /** Returns null for a stop word, a general word and any token that is not a word. */
  function getKeyword(token) {
    if (!token.term) return null;
    const { index } = token.word;
    if (keywordsByWordIndex[index] === undefined) keywordsByWordIndex[index] = analyzeWord(token);
    return keywordsByWordIndex[index];
  }

  function listKeywords(tokens) {
    const keywords = [];
    for (let index = 0; index < tokens.length; index++) {
      const keyword = getKeyword(tokens[index]);
      if (keyword) keywords.push(keyword);
    }
    return removeDuplicates(keywords);
  }

  return {
    getKeyword,
    listKeywords,
    getDayKeyword: (dayNumber) => internKeyword(dayKeywords, dayNumber, 'date'),

    /** Sets each `weight`. Every post must have its keywords. */
    assignWeights() {
      const maxLogCount = Math.log(Math.max(messages.length, MIN_CHAT_LENGTH) + 1);
      for (const keyword of allKeywords) {
        const rarity = 1 - Math.log(keyword.postCount || 1) / maxLogCount;
        keyword.weight = (WEIGHT_BY_KIND[keyword.kind] ?? 0) * rarity;
      }
    },
  };
}
