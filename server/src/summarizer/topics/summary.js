import { findBest } from '../text/collections.js';
import { sumWeights } from '../text/model.js';
import { hasPhrase, matchPhraseAt } from '../text/phrases.js';
import { GREETINGS, LAUGHTER, OUTCOME_CUES, SECOND_PERSON } from '../threads/cues.js';
import { countPosts } from '../threads/thread.js';
import { quoteSentences, removePreamble } from '../threads/wording.js';

const MIN_WORD_COUNT = 3;
const MIN_ENDING_SCORE = 1;
const MIN_DEVELOPMENT_SCORE = 1.8;
const MAX_TERSE_WORD_COUNT = 4;
const LIST_ENTRY = /^\S+(?: \S+){0,2} [-–] /;

/** What makes a sentence worth quoting to someone who did not read the thread. */
const QUOTE_WEIGHTS = {
  namesSubject: 1.3,
  centrality: 0.6,
  isItemSource: 0.7,
  isDecision: 1.8,
  isByOpener: 0.5,
  hasFigure: 0.3,
  isInOpeningPost: 0.4,
  isTerse: -0.6,
  addressesMember: -0.7,
  isAside: -1.5,
  isGreeting: -1.5,
  isJoke: -1,
};
const OPENING_WEIGHTS = { score: 0.5, distance: -1.2, namesSubject: 0.7 };
const ENDING_WEIGHTS = { score: 1, progress: 2.5, hasOutcomeCue: 0.7 };

function isCitedBy(item, { message, startOffset, endOffset }) {
  return item.sourceRanges.some(
    (range) => range.messageIndex === message.index && range.startOffset < endOffset && startOffset < range.endOffset,
  );
}

/** Returns how much a sentence with `keywords` uses the words that the rest of `thread` does. */
function measureCentrality(keywords, thread) {
  return Math.log1p(keywords.reduce((sum, keyword) => sum + keyword.weight * Math.log(countPosts(thread, keyword)), 0));
}

/** A list's heading or entry means little without the rest of the list. */
function isListLine({ text, tokens }) {
  return LIST_ENTRY.test(text) || tokens.at(-1).separator.includes(':\n');
}

/** Returns the features of `sentence`, or null if it is a fragment that cannot be quoted. */
function describeSentence(sentence, post, { thread, titleKeywords, centralPassages, decisions, conversation }) {
  const tokens = removePreamble(sentence);
  const wordCount = tokens.filter((token) => token.kind === 'word').length;
  if (wordCount < MIN_WORD_COUNT || isListLine(sentence)) return null;
  const keywords = conversation.listKeywords(tokens);
  if (keywords.length === 0) return null;
  return {
    namesSubject: keywords.some((keyword) => titleKeywords.includes(keyword)),
    centrality: measureCentrality(keywords, thread),
    isItemSource: post.keywords.some(({ item }) => item && isCitedBy(item, sentence)),
    isDecision: decisions.some((decision) => isCitedBy(decision, sentence)),
    isByOpener: post.message.sender === thread.posts[0].message.sender,
    hasFigure: tokens.some((token) => token.date || token.kind === 'number'),
    isAside: !centralPassages.has(post.passage),
    isTerse: wordCount <= MAX_TERSE_WORD_COUNT,
    isInOpeningPost: post === thread.posts[0],
    addressesMember: hasPhrase(tokens, SECOND_PERSON) || keywords.some((keyword) => keyword.kind === 'name'),
    isGreeting: post.isGreeting && hasPhrase(tokens, GREETINGS),
    isJoke:
      hasPhrase(tokens, LAUGHTER) ||
      matchPhraseAt(conversation.posts[post.message.index + 1]?.message.tokens ?? [], 0, LAUGHTER) !== null,
    hasOutcomeCue: hasPhrase(tokens, OUTCOME_CUES),
  };
}

function listQuotes(thread, titleKeywords, conversation, allDecisions) {
  // A passage that never names the subject may have been linked by mistake.
  const centralPosts = thread.posts.filter(
    (post, index) => index === 0 || titleKeywords.some((keyword) => post.keywords.includes(keyword)),
  );
  const centralPassages = new Set(centralPosts.map((post) => post.passage));
  const isInThread = (index) => conversation.posts[index].thread === thread;
  const decisions = allDecisions.filter((decision) => decision.sourceRefs.some(isInThread));
  const context = { thread, titleKeywords, centralPassages, decisions, conversation };
  const quotes = [];
  for (const post of thread.posts.filter(({ message }) => message.kind === 'text')) {
    for (const sentence of post.message.sentences) {
      const features = describeSentence(sentence, post, context);
      if (features)
        quotes.push({ sentence, features, index: quotes.length, score: sumWeights(QUOTE_WEIGHTS, features) });
    }
  }
  return quotes;
}

/** Quotes up to three sentences of `thread`: what came up, the main development, and how it ended. */
export function summarizeThread(thread, titleKeywords, conversation, decisions) {
  const quotes = listQuotes(thread, titleKeywords, conversation, decisions);
  const scoreOpening = ({ features, score, index }) =>
    sumWeights(OPENING_WEIGHTS, { score, namesSubject: features.namesSubject, distance: Math.log1p(index) });
  const scoreEnding = ({ features, score, index }) =>
    sumWeights(ENDING_WEIGHTS, { score, hasOutcomeCue: features.hasOutcomeCue, progress: index / quotes.length });
  const isSameText = (quote, other) => quote.sentence.text === other.sentence.text;

  const opening = findBest(quotes, scoreOpening, -Infinity);
  const statements = quotes.filter(
    (quote) => quote.index > opening.index && !quote.sentence.isQuestion && !isSameText(quote, opening),
  );
  const strongStatements = statements.filter((quote) => quote.score >= MIN_ENDING_SCORE);
  const ending =
    findBest(strongStatements, scoreEnding, -Infinity) ?? findBest(statements, (quote) => quote.score, -Infinity);
  const others = statements.filter((quote) => !isSameText(quote, ending));
  const development = findBest(others, (quote) => quote.score, MIN_DEVELOPMENT_SCORE);
  const selected = [opening, development, ending].filter(Boolean).sort((left, right) => left.index - right.index);
  return quoteSentences(
    selected.map((quote) => quote.sentence),
    conversation.chat.members,
  );
}
