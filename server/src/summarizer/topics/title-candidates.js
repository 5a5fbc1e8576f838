import { restoreFinalLetter } from '../languages/he/morphology.js';
import { flatMapArray, removeDuplicates } from '../text/collections.js';
import { findPhrases, matchPhraseBefore } from '../text/phrases.js';
import { tokenizeWithoutTerms } from '../text/tokens.js';
import { isNoun } from '../threads/keywords.js';
import { findCompound } from '../threads/noun-phrases.js';
import { countPosts } from '../threads/thread.js';
import { classifyWord, isUsedAsVerb, isProperNoun, isUsedAsNoun, mayBeNoun } from '../threads/word-classes.js';
import { isOption } from './choices.js';
import { CIRCUMSTANCE_PREPOSITIONS, IDIOMS } from './cues.js';
import { listNameKeywords } from './event-names.js';
import { isListEntry } from './excerpts.js';
import { isNounPhrase } from './headings.js';

const HEBREW_CIRCUMSTANCE_PREFIX = /[במ]/;
/** The question in "Hotel or hostel? Hostel" names the rejected option too. */
const OFFERED_CHOICE = /^[^?]* (?:or|או) [^?]*\? /;
const MAX_WORD_CANDIDATE_COUNT = 6;
const MAX_OCCURRENCE_COUNT = 8;
const MIN_REPEAT_COUNT = 3;
const OPENING_BONUS = 1.5;
const MAX_HEADING_TOKEN_COUNT = 4;

/**
 * A noun or an event that may be the subject of a thread.
 * @typedef {object} Candidate
 * @property {import('../threads/thread.js').Thread} thread
 * @property {import('../threads/keywords.js').Keyword} keyword
 * @property {import('../threads/posts.js').Post[]} posts Those of the thread that have the keyword; for a word, the first few.
 * @property {import('../threads/keywords.js').Keyword[]} titleWords The words of an event's title, its head noun first.
 * @property {{ tokens: object[], index: number }[]} occurrences One in each of `posts`. An event has none.
 * @property {string | null} wordClass See `classifyWord`.
 * @property {number} itemTitleCount Of the thread's items whose title has the word.
 * @property {'named' | 'omitted' | null} decisionRole In the titles of the thread's decisions, if it has any.
 */

/** An entry of a sign-up list is a detail, and each copy of the list would count it again. */
function findOccurrence(post, keyword, getKeyword) {
  for (const sentence of post.sentences) {
    const index = sentence.tokens.findIndex((token) => getKeyword(token) === keyword);
    if (index === -1 || isListEntry(sentence)) continue;
    if (findPhrases(sentence.tokens, IDIOMS).some(({ start, end }) => start <= index && index < end)) return null;
    const { tokens } = post.message;
    return { post, tokens, index: tokens.indexOf(sentence.tokens[index]) };
  }
  return null;
}

function listOccurrences(thread, keyword, getKeyword) {
  const occurrences = [];
  let remainingCount = Math.min(countPosts(thread, keyword), MAX_OCCURRENCE_COUNT);
  for (let index = 0; remainingCount > 0; index++) {
    if (!thread.posts[index].threadKeywords.includes(keyword)) continue;
    remainingCount--;
    const occurrence = findOccurrence(thread.posts[index], keyword, getKeyword);
    if (occurrence) occurrences.push(occurrence);
  }
  return occurrences;
}

/** Returns the lower-case titles of the items that cite `thread`: `all` of them, and those of its `decisions`. */
function listItemTitles(thread, listItems) {
  const items = removeDuplicates(flatMapArray(thread.posts, listItems));
  const all = items.map(({ title }) => (title.includes('?') ? title.replace(OFFERED_CHOICE, '') : title).toLowerCase());
  return { all, decisions: all.filter((_, index) => items[index].type === 'decision') };
}

/** Returns null for a word that is not used as a noun. */
function createWordCandidate(thread, keyword, itemTitles, getKeyword) {
  const occurrences = listOccurrences(thread, keyword, getKeyword);
  // A reply of one word cannot open a summary.
  if (occurrences.every(({ tokens }) => tokens.length === 1)) return null;
  const words = occurrences.map(({ tokens, index }) => tokens[index]);
  const { stem } = words[0].word;
  const finalStem = restoreFinalLetter(stem);
  const hasWord = (title) => title.includes(stem) || (finalStem !== stem && title.includes(finalStem));
  const { all, decisions } = itemTitles;
  const candidate = {
    thread,
    keyword,
    posts: occurrences.map(({ post }) => post),
    titleWords: [],
    occurrences,
    wordClass: words.reduce((wordClass, word) => wordClass ?? classifyWord(word).wordClass, null),
    itemTitleCount: all.filter(hasWord).length,
    decisionRole: decisions.length > 0 ? (decisions.some(hasWord) ? 'named' : 'omitted') : null,
  };
  return isNounCandidate(candidate) ? candidate : null;
}

/** Returns null for an event whose name is not a noun phrase. */
function createEventCandidate(thread, keyword, context) {
  const titleTokens = tokenizeWithoutTerms(keyword.item.title);
  if (!isNounPhrase(titleTokens)) return null;
  const titleWords = listNameKeywords(keyword.item, titleTokens, context);
  const posts = thread.posts.filter(
    ({ threadKeywords }) => threadKeywords.includes(keyword) || threadKeywords.includes(titleWords[0]),
  );
  return {
    thread,
    keyword,
    posts,
    titleWords,
    occurrences: [],
    wordClass: null,
    itemTitleCount: 0,
    decisionRole: null,
  };
}

/** A word that no table knows must be used as a noun. Most English words that a thread repeats are nouns too. */
function isNounCandidate({ wordClass, occurrences, itemTitleCount }) {
  if (wordClass) return wordClass === 'noun' && !occurrences.every(({ tokens, index }) => isUsedAsVerb(tokens, index));
  const isRepeatedWord = (token) =>
    token.language === 'en' && occurrences.length + itemTitleCount >= MIN_REPEAT_COUNT && mayBeNoun(token);
  return occurrences.some(({ tokens, index }) => isUsedAsNoun(tokens, index) || isRepeatedWord(tokens[index]));
}

/** Returns the words that `thread` repeats, opens with or raises an item with, and its subject nouns, the most salient first. */
function listSalientWords({ keywords, counts, posts, opening }) {
  const itemPosts = posts.filter(({ newItemType }) => newItemType);
  const itemKeywords = flatMapArray(itemPosts, (post) => post.keywords);
  const words = [];
  for (let index = 0; index < keywords.length; index++) {
    const keyword = keywords[index];
    if (!isNoun(keyword) && keyword.kind !== 'other') continue;
    const bonus = opening.keywords.includes(keyword) ? OPENING_BONUS : Number(itemKeywords.includes(keyword));
    const useCount = counts[index] + bonus;
    if (useCount > 1 || keyword.kind === 'subjectNoun') words.push({ keyword, salience: useCount * keyword.weight });
  }
  return words.sort((left, right) => right.salience - left.salience);
}

/**
 * Returns the Candidates of `thread`: its events whose names are noun phrases, and its most salient nouns.
 * @param {import('./index.js').TopicContext} context
 */
export function listCandidates(thread, context) {
  const itemTitles = listItemTitles(thread, context.listItems);
  const eventKeywords = thread.keywords.filter(({ kind }) => kind === 'event');
  const events = eventKeywords.map((keyword) => createEventCandidate(thread, keyword, context)).filter(Boolean);
  const nouns = [];
  for (const { keyword } of listSalientWords(thread)) {
    const candidate = createWordCandidate(thread, keyword, itemTitles, context.getKeyword);
    if (candidate) nouns.push(candidate);
    if (nouns.length === MAX_WORD_CANDIDATE_COUNT) break;
  }
  return [...events, ...nouns];
}

/** Tells whether an occurrence of a noun says where or how something happened, rather than what. */
function isCircumstance({ tokens, index }) {
  const { start } = findCompound(tokens, index);
  return (
    HEBREW_CIRCUMSTANCE_PREFIX.test(classifyWord(tokens[start]).prefix) ||
    matchPhraseBefore(tokens, start, CIRCUMSTANCE_PREPOSITIONS) !== null
  );
}

function describeWord({ thread, keyword, posts, occurrences, wordClass, itemTitleCount, decisionRole }) {
  const [{ tokens, index }] = occurrences;
  const clause = posts[0].message.clauses.find(({ endOffset }) => endOffset > tokens[index].startOffset);
  const isFirstCircumstance = isCircumstance(occurrences[0]);
  const [field] = keyword.subjects;
  return {
    wordClass,
    isProperNoun: isProperNoun(tokens, index),
    isCircumstance: isFirstCircumstance,
    isAlwaysCircumstance: isFirstCircumstance && occurrences.slice(1).every(isCircumstance),
    isInHeading: clause.tokens.length <= MAX_HEADING_TOKEN_COUNT && posts[0].passage[0] === posts[0],
    isInQuestion: clause.sentence.isQuestion,
    isOption: isOption(occurrences[0]),
    isUsedOnce: posts.length === 1,
    itemTitleCount: Math.log1p(itemTitleCount),
    decisionRole,
    tokenPosition: Math.log1p(index),
    fieldPostCount: field ? Math.log1p(Math.max(countPosts(thread, field) - posts.length, 0)) : 0,
  };
}

export const countSenders = (posts) => removeDuplicates(posts.map((post) => post.senderIndex)).length;

/** Returns the features that tell whether `candidate` is what its thread is about. */
export function describeCandidate(candidate) {
  const { thread, keyword, posts } = candidate;
  return {
    word: keyword.item ? null : describeWord(candidate),
    kind: keyword.kind,
    isAnnouncedHere: keyword.item !== null && posts.some(({ index }) => index === keyword.item.sourceRefs[0]),
    eventPostCount: keyword.item && Math.log(posts.length),
    postCount: Math.log(posts.length),
    passageShare: removeDuplicates(posts.map((post) => post.passage)).length / thread.passages.length,
    passageOpeningCount: Math.log1p(posts.filter((post) => post.passage[0] === post).length),
    position: Math.log1p(thread.posts.indexOf(posts[0])),
    senderCount: Math.log(countSenders(posts)),
  };
}
