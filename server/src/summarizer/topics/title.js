import { hasPhrase } from '../text/phrases.js';
import { GREETINGS } from '../threads/cues.js';
import { isInNounPosition, isNoun } from '../threads/posts.js';
import { countPosts, isRepeated } from '../threads/thread.js';
import { capitalize, formatTokens, removePreamble } from '../threads/wording.js';
import { splitPrefix } from '../threads/noun-phrases.js';
import { listTitleCandidates } from './title-candidates.js';

const MIN_TITLE_SCORE = -2;
const MIN_CONFIDENT_SCORE = 0;
const MAX_SECOND_NOUN_DEFICIT = 0.8;
const MIN_HEADLINE_TOKEN_COUNT = 3;
const MAX_HEADLINE_TOKEN_COUNT = 9;
const MAX_NAME_WORD_COUNT = 6;
const MAX_HEADLINE_POSITION = 2;

function describeTitle({ thread, keyword, occurrences }, getPassage) {
  const posts = thread.posts.filter((post) => post.keywords.has(keyword));
  const countPassages = (subset) => new Set(subset.map((post) => getPassage(post.message))).size;
  const position = thread.posts.indexOf(posts[0]);
  const nounUses = occurrences.filter(({ message, index }) => isInNounPosition(message.tokens, index));
  return {
    kind: keyword.kind,
    postCount: Math.log(posts.length),
    threadSize: Math.log(thread.posts.length),
    passageShare: countPassages(posts) / countPassages(thread.posts),
    passageOpeningCount: Math.log1p(posts.filter((post) => getPassage(post.message)[0] === post).length),
    exclusivity: posts.length / keyword.messageCount,
    position: Math.log1p(position),
    tokenPosition: Math.log1p(occurrences[0]?.index ?? 0),
    nounUseCount: Math.log1p(nounUses.length),
    subjectPostCount: Math.log1p(Math.max(countPosts(thread, keyword.subject) - posts.length, 0)),
    senderCount: Math.log(new Set(posts.map((post) => post.message.sender)).size),
    isInPoll: posts.some((post) => post.message.kind === 'poll'),
  };
}

/** Returns a short opening sentence with one of `keywords`, such as "סבתא החליקה במקלחת", or null. */
function findHeadline(thread, keywords, getKeyword) {
  const hasKeyword = (tokens) => tokens.some((token) => keywords.includes(getKeyword(token)));
  const sentence = thread.posts
    .slice(0, MAX_HEADLINE_POSITION)
    .flatMap(({ message }) => (message.kind === 'text' ? message.sentences : []))
    .find(({ tokens }) => hasKeyword(tokens) && !hasPhrase(tokens, GREETINGS));
  if (!sentence) return null;
  const headline = [sentence, ...sentence.clauses]
    .map(removePreamble)
    .find(
      (tokens) =>
        tokens.length >= MIN_HEADLINE_TOKEN_COUNT && tokens.length <= MAX_HEADLINE_TOKEN_COUNT && hasKeyword(tokens),
    );
  return headline ? formatTokens(headline) + (sentence.isQuestion ? '?' : '') : null;
}

/** Returns the short event name or poll subject that holds a one-word title: "Gift for Ms Rivera" for "gift". */
function findFullName({ thread, tokens }, candidates) {
  if (tokens.length !== 1) return undefined;
  const eventNames = candidates.filter(({ keyword }) => keyword.kind === 'event').map(({ text }) => text);
  const pollSubjects = thread.posts
    .flatMap(({ message }) => (message.kind === 'poll' ? message.sentences.slice(1, 2) : []))
    .filter((sentence) => !sentence.isQuestion);
  return [...eventNames, ...pollSubjects.map((sentence) => formatTokens(sentence.tokens))].find(
    (name) => name.toLowerCase().includes(tokens[0].term) && name.split(' ').length <= MAX_NAME_WORD_COUNT,
  );
}

/** Widens a one-word title with the next best noun, if the thread repeats that too: "Flights and passports". */
function addSecondNoun(best, second) {
  const [token] = best.tokens;
  if (best.tokens.length !== 1 || second?.tokens[0]?.language !== token.language) return best.text;
  if (second.tokens.some((other) => other.term === token.term)) return second.text;
  const isComparable =
    second.keyword.kind === 'subjectNoun' &&
    isRepeated(second.thread, second.keyword) &&
    best.score - second.score <= MAX_SECOND_NOUN_DEFICIT;
  if (!isComparable) return best.text;
  if (token.language === 'en') return `${best.text} and ${second.text}`;
  return `${splitPrefix(token).base} ו${second.tokens.length === 1 ? splitPrefix(second.tokens[0]).base : second.text}`;
}

/** A word that no table knows needs more evidence, since it may not be a noun at all. */
function canStandAlone({ thread, keyword, score }) {
  return (
    keyword.kind === 'event' ||
    keyword.kind === 'subjectNoun' ||
    (score >= MIN_CONFIDENT_SCORE && isRepeated(thread, keyword))
  );
}

function listKeywords({ thread, keyword, tokens, text }, getKeyword) {
  if (keyword.kind !== 'event') return tokens.map(getKeyword).filter(Boolean);
  const words = text.toLowerCase().split(' ');
  const sourceTokens = thread.posts.flatMap((post) => (post.keywords.has(keyword) ? post.message.tokens : []));
  return [
    keyword,
    ...sourceTokens
      .filter((token) => token.forms.some((form) => words.includes(form) || words.includes(`ה${form}`)))
      .map(getKeyword)
      .filter(Boolean),
  ];
}

/** Returns the possible titles of `thread` with their scores, best first. */
function rankTitleCandidates(thread, { getKeyword, getPassage, model }) {
  return listTitleCandidates(thread, getKeyword)
    .map((candidate) => ({
      ...candidate,
      score: model.score('title', candidate, describeTitle(candidate, getPassage)),
    }))
    .sort((left, right) => right.score - left.score);
}

/**
 * Names the subject of `thread` with a noun phrase, or with its opening line if no noun stands out.
 * @returns {{ text: string, keywords: import('../threads/posts.js').Keyword[] } | null} Null if it has no subject.
 */
export function findThreadTitle(thread, conversation) {
  const { getKeyword } = conversation;
  const candidates = rankTitleCandidates(thread, conversation);
  const [best, second] = candidates;
  if (!best || best.score < MIN_TITLE_SCORE) return null;
  const headline = canStandAlone(best) ? null : findHeadline(thread, [best.keyword, second?.keyword], getKeyword);
  if (!headline && !canStandAlone(best) && !(isNoun(best.keyword) && isRepeated(best.thread, best.keyword)))
    return null;
  return {
    text: capitalize(headline ?? findFullName(best, candidates) ?? addSecondNoun(best, second)),
    keywords: listKeywords(best, getKeyword),
  };
}
