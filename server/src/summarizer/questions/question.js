import { findBest } from '../text/collections.js';
import { findPhrase, hasPhrase, matchPhraseAt, skipPhrases } from '../text/phrases.js';
import { collectLabels } from '../threads/compile-tables.js';
import { LAUGHTER } from '../threads/cues.js';
import { measureLength } from '../threads/passages.js';
import { isNoun } from '../threads/posts.js';
import { INTERROGATIVE_OPENINGS, QUESTION_CUES, QUESTION_PREAMBLES, QUESTION_TYPES } from './cues.js';

const MIN_TOKEN_COUNT = 3;
const EMPHATIC_PUNCTUATION = /\?\?|\?!|!\?/;

/**
 * @typedef {object} Question
 * @property {import('../threads/posts.js').Post} post
 * @property {object} sentence The message's fullest interrogative sentence.
 * @property {object[]} tokens Those of `sentence` after any preamble.
 * @property {Set<string>} cues Labels of QUESTION_CUES.
 * @property {'time' | 'amount' | 'place' | 'person' | 'open' | 'polar'} type
 * @property {import('../threads/posts.js').Keyword[]} keywords
 */

function removePreamble({ tokens }) {
  return tokens.slice(skipPhrases(tokens, 0, QUESTION_PREAMBLES));
}

function isInterrogative(sentence) {
  if (sentence.isQuestion) return true;
  return (
    sentence.clauses.some(({ tokens }) => {
      const start = skipPhrases(tokens, 0, QUESTION_PREAMBLES);
      return matchPhraseAt(tokens, start, INTERROGATIVE_OPENINGS) !== null;
    }) || collectLabels(sentence.tokens, QUESTION_CUES).has('inquiry')
  );
}

/** @returns {Question | null} */
export function findQuestion(post, { getKeyword }) {
  if (post.message.kind !== 'text') return null;
  const sentence = findBest(post.message.sentences.filter(isInterrogative), ({ terms }) => terms.length, 0);
  if (!sentence || sentence.tokens.length < MIN_TOKEN_COUNT || post.message.terms.length === 0) return null;
  const tokens = removePreamble(sentence);
  return {
    post,
    sentence,
    tokens,
    cues: collectLabels(sentence.tokens, QUESTION_CUES),
    type: findPhrase(tokens, QUESTION_TYPES)?.label ?? 'polar',
    keywords: [...new Set(tokens.map(getKeyword))].filter(Boolean),
  };
}

/** Returns the features that tell a real question to the group from banter, a request or an aside to one member. */
export function describeQuestion({ post, sentence, tokens, cues, type, keywords }, { chat, getPassage }) {
  const { message } = post;
  const items = [...post.keywords].map((keyword) => keyword.item).filter(Boolean);
  const namesMemberAt = (index) => tokens.length > 0 && chat.members.matchNameAt(tokens, index) !== null;
  return {
    type,
    ...Object.fromEntries([...cues].map((label) => [`${label}Cue`, true])),
    hasQuestionMark: sentence.hasQuestionMark,
    isUnmarkedWhClause: !sentence.hasQuestionMark && type !== 'polar' && !cues.has('inquiry'),
    isEmphatic: EMPHATIC_PUNCTUATION.test(sentence.text),
    hasLaughter: hasPhrase(message.tokens, LAUGHTER),
    addressesMember: message.text.includes('@') || namesMemberAt(0) || namesMemberAt(tokens.length - 1),
    length: measureLength(sentence),
    keywordCount: Math.log1p(keywords.length),
    hasNoun: keywords.some(isNoun),
    hasSubjectNoun: keywords.some((keyword) => keyword.kind === 'subjectNoun'),
    opensPassage: getPassage(message)[0] === post,
    isTakenTodo: items.some((item) => item.assignee || item.assignedToAll),
    isEventSource: items.some((item) => item.type === 'event'),
  };
}
