import { appendToGroup, findBest } from '../text/collections.js';
import { isNoun } from '../threads/posts.js';
import { countPosts } from '../threads/thread.js';
import { capitalize } from '../threads/wording.js';
import { findNounPhrase, formatPhrase } from './noun-phrases.js';

const TITLE_KINDS = ['subjectNoun', 'noun', 'other'];
const MAX_CANDIDATE_COUNT = 8;
const MIN_SECOND_PHRASE_SCORE = -1;
const HEBREW_START = /^[א-ת]/;

/** Maps each keyword of `thread` to the `{ tokens, index }` of its occurrences. */
function indexOccurrences(thread, getKeyword) {
  const occurrences = new Map();
  for (const { tokens } of thread.posts.map((post) => post.message)) {
    tokens.forEach((token, index) => appendToGroup(occurrences, getKeyword(token), { tokens, index }));
  }
  return occurrences;
}

/** Returns the phrase in which the thread most often uses a word ("garage door"), or else the word alone. */
function findUsualPhrase(occurrences, getKeyword) {
  const phrasesByWords = new Map();
  for (const phrase of occurrences.map(({ tokens, index }) => findNounPhrase(tokens, index, getKeyword))) {
    if (phrase) appendToGroup(phrasesByWords, phrase.tokens.map((token) => token.term).join(), phrase);
  }
  const countEvidence = (phrases) => phrases.length + Number(phrases.some((phrase) => phrase.isDelimited));
  // A phrase used once among many mentions names a detail rather than the subject.
  const phrases = findBest(phrasesByWords.values(), countEvidence, Math.max(2, Math.sqrt(occurrences.length)));
  if (phrases) return phrases[0].tokens;
  const { tokens, index } =
    occurrences.find((occurrence) => !findNounPhrase(occurrence.tokens, occurrence.index, getKeyword)) ??
    occurrences[0];
  return [tokens[index]];
}

function listCandidates(thread, getKeyword) {
  const occurrences = indexOccurrences(thread, getKeyword);
  const keywords = [...thread.counts.keys()];
  const getSalience = (keyword) =>
    (countPosts(thread, keyword) + Number(thread.posts[0].keywords.has(keyword))) * keyword.weight;
  const words = keywords
    .filter((keyword) => TITLE_KINDS.includes(keyword.kind))
    .sort((left, right) => getSalience(right) - getSalience(left))
    .slice(0, MAX_CANDIDATE_COUNT)
    .map((keyword) => ({ thread, keyword, text: formatPhrase(findUsualPhrase(occurrences.get(keyword), getKeyword)) }));
  const events = keywords
    .filter((keyword) => keyword.kind === 'event')
    .map((keyword) => ({ thread, keyword, text: keyword.item.title }));
  return [...events, ...words];
}

function describeTitle({ thread, keyword, text }, getPassage) {
  const posts = thread.posts.filter((post) => post.keywords.has(keyword));
  const position = thread.posts.indexOf(posts[0]);
  return {
    kind: keyword.kind,
    postCount: Math.log(posts.length),
    passageShare: new Set(posts.map((post) => getPassage(post.message))).size / thread.passageCount,
    exclusivity: posts.length / keyword.messageCount,
    isInOpening: position === 0,
    position: Math.log1p(position),
    isPhrase: text.includes(' '),
    isMainNoun: keyword === thread.mainNoun,
  };
}

function joinPhrases(first, second) {
  if (HEBREW_START.test(first) !== HEBREW_START.test(second)) return first;
  return HEBREW_START.test(first) ? `${first} ו${second}` : `${first} and ${second}`;
}

/** Returns a short noun phrase that names the subject of `thread`, or null if it has no noun. */
export function findThreadTitle(thread, { getKeyword, getPassage, model }) {
  const [best, ...others] = listCandidates(thread, getKeyword)
    .map((candidate) => ({
      ...candidate,
      score: model.score('title', candidate, describeTitle(candidate, getPassage)),
    }))
    .sort((left, right) => right.score - left.score);
  if (!best) return null;
  if (best.text.includes(' ')) return capitalize(best.text);

  const second = others.find(({ keyword, score }) => isNoun(keyword) && score >= MIN_SECOND_PHRASE_SCORE);
  if (!second) return capitalize(best.text);
  const containsBest = second.text.toLowerCase().includes(best.text.toLowerCase().replace(/^ה/, ''));
  return capitalize(containsBest ? second.text : joinPhrases(best.text, second.text));
}
