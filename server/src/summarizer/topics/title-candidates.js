import { appendToGroup, findBest } from '../text/collections.js';
import { findPhrases } from '../text/phrases.js';
import { GREETINGS } from '../threads/cues.js';
import { isInNounPosition } from '../threads/posts.js';
import { countPosts } from '../threads/thread.js';
import { findNounPhrase, formatPhrase } from '../threads/noun-phrases.js';

const TITLE_KINDS = ['subjectNoun', 'noun', 'other'];
const MAX_WORD_CANDIDATE_COUNT = 6;
const MIN_PHRASE_EVIDENCE = 2;

/** Maps each keyword of `thread` to the `{ message, index }` of its tokens outside greetings. */
function indexOccurrences(thread, getKeyword) {
  const occurrences = new Map();
  for (const { message, isGreeting } of thread.posts) {
    const greetings = isGreeting ? findPhrases(message.tokens, GREETINGS) : [];
    message.tokens.forEach((token, index) => {
      const keyword = getKeyword(token);
      if (!TITLE_KINDS.includes(keyword?.kind) || greetings.some(({ start, end }) => start <= index && index < end))
        return;
      appendToGroup(occurrences, keyword, { message, index });
    });
  }
  return occurrences;
}

/** Returns the tokens of the phrase in which a word most often occurs ("garage door"), or else of the word alone. */
function findUsualPhrase(occurrences, getKeyword) {
  const phrases = occurrences.map(({ message, index }) => findNounPhrase(message.tokens, index, getKeyword));
  const phrasesByTerms = new Map();
  for (const phrase of phrases.filter(Boolean)) {
    appendToGroup(phrasesByTerms, phrase.tokens.map((token) => token.term).join(), phrase);
  }
  const countEvidence = (uses) => uses.length + Number(uses.some((phrase) => phrase.isDelimited));
  // A phrase used once among many mentions names a detail rather than the subject.
  const uses = findBest(
    phrasesByTerms.values(),
    countEvidence,
    Math.max(MIN_PHRASE_EVIDENCE, Math.sqrt(occurrences.length + 1)),
  );
  if (uses) return uses[0].tokens;
  // Later mentions shorten the phrase that introduced the subject: "lift passes", then "the passes".
  if (phrases[0]?.isDelimited) return phrases[0].tokens;
  const { message, index } = occurrences[Math.max(phrases.indexOf(null), 0)];
  return [message.tokens[index]];
}

/** Returns the possible titles of `thread`: the names of its events, and a phrase for each of its salient words. */
function listTitleCandidates(thread, getKeyword) {
  const occurrencesByKeyword = indexOccurrences(thread, getKeyword);
  const getSalience = (keyword) =>
    (countPosts(thread, keyword) + Number(thread.posts[0].keywords.includes(keyword))) * keyword.weight;
  const words = [...occurrencesByKeyword]
    .sort(([left], [right]) => getSalience(right) - getSalience(left))
    .slice(0, MAX_WORD_CANDIDATE_COUNT)
    .map(([keyword, occurrences]) => {
      const tokens = findUsualPhrase(occurrences, getKeyword);
      return { thread, keyword, occurrences, tokens, text: formatPhrase(tokens) };
    });
  const events = [...thread.counts.keys()]
    .filter((keyword) => keyword.kind === 'event')
    .map((keyword) => ({ thread, keyword, occurrences: [], tokens: [], text: keyword.item.title }));
  return [...events, ...words];
}

function describeTitle({ thread, keyword, occurrences }) {
  const posts = thread.posts.filter((post) => post.keywords.includes(keyword));
  const position = thread.posts.indexOf(posts[0]);
  const nounUses = occurrences.filter(({ message, index }) => isInNounPosition(message.tokens, index));
  return {
    kind: keyword.kind,
    postCount: Math.log(posts.length),
    threadSize: Math.log(thread.posts.length),
    passageShare: new Set(posts.map((post) => post.passage)).size / thread.passageCount,
    passageOpeningCount: Math.log1p(posts.filter((post) => post.passage[0] === post).length),
    exclusivity: posts.length / keyword.posts.length,
    position: Math.log1p(position),
    tokenPosition: Math.log1p(occurrences[0]?.index ?? 0),
    nounUseCount: Math.log1p(nounUses.length),
    subjectPostCount: Math.log1p(Math.max(countPosts(thread, keyword.subjects[0]) - posts.length, 0)),
    senderCount: Math.log(new Set(posts.map((post) => post.message.sender)).size),
    isInPoll: posts.some((post) => post.message.kind === 'poll'),
  };
}

/** Returns the possible titles of `thread` with their scores, best first. */
export function rankTitleCandidates(thread, { getKeyword, model }) {
  return listTitleCandidates(thread, getKeyword)
    .map((candidate) => ({
      ...candidate,
      score: model.score('title', candidate, describeTitle(candidate)),
    }))
    .sort((left, right) => right.score - left.score);
}
