import { restoreFinalLetter } from '../languages/he/morphology.js';
import { flatMapArray, removeDuplicates } from '../text/collections.js';
import { matchPhraseBefore } from '../text/phrases.js';
import { tokenizeWithoutTerms } from '../text/tokens.js';
import { countPosts } from '../threads/thread.js';
import { CIRCUMSTANCE_PREPOSITIONS } from './cues.js';
import { isListEntry } from './excerpts.js';
import { findCompound } from './title-phrases.js';
import { isNounPhrase } from './title.js';
import { classifyWord, isUsedAsVerb, isProperNoun, isUsedAsNoun, mayBeNoun } from './word-classes.js';

const WORD_KINDS = ['subjectNoun', 'noun', 'other'];
const HEBREW_CIRCUMSTANCE_PREFIX = /[במ]/;
const MAX_WORD_CANDIDATE_COUNT = 6;
const MAX_OCCURRENCE_COUNT = 6;
const MIN_REPEAT_COUNT = 3;
const OPENING_BONUS = 0.5;
const MAX_HEADING_TOKEN_COUNT = 4;

/**
 * A noun or an event that may be the subject of a thread.
 * @typedef {object} Candidate
 * @property {import('../threads/thread.js').Thread} thread
 * @property {import('../threads/keywords.js').Keyword} keyword
 * @property {import('../threads/posts.js').Post[]} posts Those of the thread that have the keyword.
 * @property {{ tokens: object[], index: number }[]} occurrences In the first few of `posts`. An event has none.
 * @property {string | null} wordClass See `classifyWord`.
 * @property {number} itemTitleCount Of the thread's items whose title has the word.
 * @property {boolean} isInDecision One of those items is a decision.
 */

function createCandidate(keyword, { thread, typedPosts, items, getKeyword }) {
  const posts = typedPosts.filter((post) => post.threadKeywords.includes(keyword));
  const findOccurrence = ({ message: { tokens } }) => ({
    tokens,
    index: tokens.findIndex((token) => getKeyword(token) === keyword),
  });
  const occurrences = keyword.item ? [] : posts.slice(0, MAX_OCCURRENCE_COUNT).map(findOccurrence);
  const words = occurrences.map(({ tokens, index }) => tokens[index]);
  const wordClass = words.map((word) => classifyWord(word).wordClass).find(Boolean) ?? null;
  const stems = words.length > 0 ? [words[0].term, restoreFinalLetter(words[0].term)] : [];
  const titledItems = items.filter(({ title }) => stems.some((stem) => title.toLowerCase().includes(stem)));
  const isInDecision = titledItems.some(({ type }) => type === 'decision');
  return { thread, keyword, posts, occurrences, wordClass, itemTitleCount: titledItems.length, isInDecision };
}

/** A word that no table knows must be used as a noun. Most English words that a thread repeats are nouns too. */
function isNounCandidate({ wordClass, occurrences, itemTitleCount }) {
  if (wordClass) return wordClass === 'noun' && !occurrences.every(({ tokens, index }) => isUsedAsVerb(tokens, index));
  const isRepeatedWord = (token) =>
    token.language === 'en' && occurrences.length + itemTitleCount >= MIN_REPEAT_COUNT && mayBeNoun(token);
  return occurrences.some(({ tokens, index }) => isUsedAsNoun(tokens, index) || isRepeatedWord(tokens[index]));
}

/** Returns the words that `thread` repeats, opens with or raises an item with, and its subject nouns, the most salient first. */
function listSalientWords({ counts }, typedPosts) {
  const keyPosts = typedPosts.filter((post, index) => index === 0 || post.newItemType);
  const words = [];
  counts.forEach((count, keyword) => {
    if (!WORD_KINDS.includes(keyword.kind)) return;
    const useCount =
      count +
      Number(keyPosts.some(({ keywords }) => keywords.includes(keyword))) +
      OPENING_BONUS * Number(typedPosts[0].keywords.includes(keyword));
    if (useCount > 1 || keyword.kind === 'subjectNoun') words.push({ keyword, salience: useCount * keyword.weight });
  });
  return words.sort((left, right) => right.salience - left.salience).map(({ keyword }) => keyword);
}

/**
 * Returns the Candidates of `thread`: its events whose names are noun phrases, and its most salient nouns.
 * @param {import('./index.js').TopicContext} context
 */
export function listCandidates(thread, { getKeyword, listItems }) {
  // Each copy of a sign-up list would count its entries again.
  const typedPosts = thread.posts.filter(({ sentences }) => sentences.length > 0 && !isListEntry(sentences[0]));
  if (typedPosts.length === 0) return [];
  const items = removeDuplicates(flatMapArray(thread.posts, listItems));
  const toCandidate = (keyword) => createCandidate(keyword, { thread, typedPosts, items, getKeyword });
  const events = [...thread.counts.keys()]
    .filter(({ kind, item }) => kind === 'event' && isNounPhrase(tokenizeWithoutTerms(item.title)))
    .map(toCandidate)
    .filter(({ posts }) => posts.length > 0);
  const nouns = listSalientWords(thread, typedPosts).values().map(toCandidate).filter(isNounCandidate);
  return [...events, ...nouns.take(MAX_WORD_CANDIDATE_COUNT)];
}

function isCircumstance({ tokens, index }) {
  const { start } = findCompound(tokens, index);
  return (
    HEBREW_CIRCUMSTANCE_PREFIX.test(classifyWord(tokens[start]).prefix) ||
    matchPhraseBefore(tokens, start, CIRCUMSTANCE_PREPOSITIONS) !== null
  );
}

function describeWord({ thread, keyword, posts, occurrences, wordClass, itemTitleCount, isInDecision }) {
  const [{ tokens, index }] = occurrences;
  const clause = posts[0].message.clauses.find(({ endOffset }) => endOffset > tokens[index].startOffset);
  return {
    wordClass,
    isProperNoun: isProperNoun(tokens, index),
    isCircumstance: isCircumstance(occurrences[0]),
    isInHeading: clause.tokens.length <= MAX_HEADING_TOKEN_COUNT && posts[0].passage[0] === posts[0],
    isInQuestion: clause.sentence.isQuestion,
    isUsedOnce: posts.length === 1,
    itemTitleCount: Math.log1p(itemTitleCount),
    isInDecision,
    tokenPosition: Math.log1p(index),
    fieldPostCount: Math.log1p(Math.max(countPosts(thread, keyword.subjects[0]) - posts.length, 0)),
  };
}

/** Returns the features that tell whether `candidate` is what its thread is about. */
export function describeCandidate(candidate) {
  const { thread, keyword, posts } = candidate;
  return {
    word: keyword.item ? null : describeWord(candidate),
    kind: keyword.kind,
    postCount: Math.log(posts.length),
    passageShare: new Set(posts.map((post) => post.passage)).size / thread.passages.length,
    passageOpeningCount: Math.log1p(posts.filter((post) => post.passage[0] === post).length),
    position: Math.log1p(thread.posts.indexOf(posts[0])),
    senderCount: Math.log(new Set(posts.map((post) => post.message.sender)).size),
  };
}
