import { createFilledArray, mapArray, removeDuplicates } from '../text/collections.js';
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
  postCount = 0;
  /** For a word, the index of the first post with it. */
  firstPostIndex = -1;
  /** The index of the latest post with it that the current pass over the posts has read. */
  lastPostIndex = -1;
  /** The indexes of the two latest threads with it that `linkPassages` has built. */
  latestThreadIndex = -1;
  previousThreadIndex = -1;

  /**
   * @param {'subjectNoun' | 'noun' | 'name' | 'verb' | 'other' | 'subject' | 'date' | 'event' | 'todo'} kind
   * @param {string | number | null} name A subject's name or a date's day number.
   * @param {object | null} item The event or to-do.
   */
  constructor(kind, name = null, item = null) {
    this.kind = kind;
    this.name = name;
    this.item = item;
  }

  /** Adds this keyword to `post`, unless that is the last post that got it. */
  addTo(post) {
    if (this.lastPostIndex === post.index) return;
    if (this.postCount++ === 0) this.firstPostIndex = post.index;
    this.lastPostIndex = post.index;
    post.keywords.push(this);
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

/** Interns the Keywords of the words and days of a chat. */
export class KeywordTable {
  #keywordsByFirstName;
  /** By lexicon entry, subject name or day number. */
  #keywordsByKey = new Map();
  #keywordsByTerm;
  #keywordsByWordIndex;
  #allKeywords;

  constructor({ members, wordCount, termLimit, senders }) {
    const firstNames = senders.map((sender) => members.getFirstName(sender)?.toLowerCase());
    this.#keywordsByFirstName = new Map(firstNames.map((name) => [name, new Keyword('name')]));
    this.#allKeywords = [...this.#keywordsByFirstName.values()];
    this.#keywordsByTerm = createFilledArray(termLimit, undefined);
    this.#keywordsByWordIndex = createFilledArray(wordCount, undefined);
  }

  addKeyword(kind, name, item) {
    const keyword = new Keyword(kind, name, item);
    this.#allKeywords.push(keyword);
    return keyword;
  }

  #internKeyword(kind, key) {
    let keyword = this.#keywordsByKey.get(key);
    if (!keyword) this.#keywordsByKey.set(key, (keyword = this.addKeyword(kind, key)));
    return keyword;
  }

  #addLexiconKeyword(entry) {
    const keyword = this.addKeyword(entry.isNoun ? 'subjectNoun' : 'other');
    keyword.subjects = mapArray(entry.subjects, (subject) => this.#internKeyword('subject', subject));
    this.#keywordsByKey.set(entry, keyword);
    return keyword;
  }

  #analyzeWord(token) {
    const entry = findLexiconEntry(token);
    if (entry?.lemma === null) return null;
    const memberKeyword = this.#keywordsByFirstName.get(token.normalized);
    if (memberKeyword) return memberKeyword;
    if (entry) return this.#keywordsByKey.get(entry) ?? this.#addLexiconKeyword(entry);
    return (this.#keywordsByTerm[token.term] ??= this.addKeyword(token.verbs.length > 0 ? 'verb' : 'other'));
  }

  /** Returns null for a stop word, a general word and any token that is not a word. */
  getKeyword(token) {
    if (!token.term) return null;
    const { index } = token.word;
    if (this.#keywordsByWordIndex[index] === undefined) this.#keywordsByWordIndex[index] = this.#analyzeWord(token);
    return this.#keywordsByWordIndex[index];
  }

  /** Returns the distinct keywords of `tokens`. */
  listKeywords(tokens) {
    const keywords = [];
    for (let index = 0; index < tokens.length; index++) {
      const keyword = this.getKeyword(tokens[index]);
      if (keyword) keywords.push(keyword);
    }
    return removeDuplicates(keywords);
  }

  getDayKeyword(dayNumber) {
    return this.#internKeyword('date', dayNumber);
  }

  /** Sets each `weight`, and resets `lastPostIndex` for the next pass. All `chatLength` posts must have their keywords. */
  completeKeywords(chatLength) {
    const maxLogCount = Math.log(Math.max(chatLength, MIN_CHAT_LENGTH) + 1);
    for (const keyword of this.#allKeywords) {
      const rarity = keyword.postCount > 1 ? 1 - Math.log(keyword.postCount) / maxLogCount : 1;
      keyword.weight = (WEIGHT_BY_KIND[keyword.kind] ?? 0) * rarity;
      keyword.lastPostIndex = -1;
    }
  }
}
