import { findBest } from '../text/collections.js';
import { findPhrase, findPhrases, hasPhrase, matchPhraseAt } from '../text/phrases.js';
import { collectLabels } from '../threads/compile-tables.js';
import { LAUGHTER, SECOND_PERSON } from '../threads/cues.js';
import { measureLength } from '../threads/passages.js';
import { removePreamble } from '../threads/wording.js';
import { ANSWER_CUES, AUXILIARIES, INTERROGATIVE_OPENINGS, INVERSIONS, QUESTION_CUES, QUESTION_TYPES } from './cues.js';

const MIN_TOKEN_COUNT = 3;
const COMPLETE_TERM_COUNT = 2;
const CERTAIN_SIGNS = ['questionMark', 'inversion'];
const EMPHATIC_PUNCTUATION = /\?\?|\?!|!\?/;

/**
 * @typedef {object} Question
 * @property {import('../threads/posts.js').Post} post
 * @property {object} sentence The message's main interrogative sentence.
 * @property {object[]} tokens Those of `sentence` after any preamble.
 * @property {Set<string>} cues Labels of QUESTION_CUES.
 * @property {'time' | 'amount' | 'place' | 'person' | 'open' | 'polar'} type
 * @property {import('../threads/posts.js').Keyword[]} keywords
 */

/** "Can renters come" asks, while "Can bring cups" and "Do not park" only omit their subject. */
function opensWithInversion(tokens) {
  const [, subject] = tokens;
  if (!subject || !matchPhraseAt(tokens, 0, AUXILIARIES)) return false;
  return Boolean(subject.date || (subject.term && subject.verbs.length === 0) || matchPhraseAt(tokens, 0, INVERSIONS));
}

/** Returns the strongest sign that `sentence` is a question, or null if there is none. */
function findQuestionSign(sentence) {
  const { tokens, text } = sentence;
  if (sentence.hasQuestionMark) return 'questionMark';
  if (tokens.length < MIN_TOKEN_COUNT || text.endsWith('!')) return null;
  const clauses = sentence.clauses.map(removePreamble);
  if (clauses.some(opensWithInversion)) return 'inversion';
  const cues = collectLabels(tokens, QUESTION_CUES);
  if (cues.has('inquiry')) return 'inquiry';
  // Whoever types a full stop would also type a question mark.
  if (text.endsWith('.')) return null;
  if (sentence.isQuestion || clauses.some((clause) => matchPhraseAt(clause, 0, INTERROGATIVE_OPENINGS)))
    return 'opening';
  return cues.has('alternative') && (sentence.language === 'he' || hasPhrase(tokens, INVERSIONS))
    ? 'alternative'
    : null;
}

/** A question word counts only where it asks: not in "a dentist who takes Maccabi". */
function findQuestionType(sentence, tokens) {
  const inquiry = findPhrases(tokens, QUESTION_CUES).find((match) => match.label === 'inquiry');
  const openings = [...sentence.clauses.map(removePreamble), inquiry ? tokens.slice(inquiry.end) : []];
  const matches = openings.map((opening) => findPhrase(opening, QUESTION_TYPES));
  return matches.find((match) => match && match.start <= 1)?.label ?? 'polar';
}

/** Levels off, so that the first complete question of a message wins over its follow-ups. */
function measureCompleteness({ terms, isQuestion }) {
  return Math.min(terms.length, COMPLETE_TERM_COUNT) + Number(isQuestion);
}

/** @returns {Question | null} */
export function findQuestion(post, { getKeyword }) {
  if (post.message.kind !== 'text') return null;
  const sentence = findBest(post.message.sentences.filter(findQuestionSign), measureCompleteness, 0);
  const tokens = sentence ? removePreamble(sentence) : [];
  if (tokens.length < MIN_TOKEN_COUNT || !tokens.some((token) => token.term)) return null;
  const cues = collectLabels(sentence.tokens, QUESTION_CUES);
  const isEcho = sentence.terms.length <= COMPLETE_TERM_COUNT && collectLabels(tokens, ANSWER_CUES).has('echo');
  if (cues.has('idiom') || isEcho) return null;
  return {
    post,
    sentence,
    tokens,
    cues,
    type: findQuestionType(sentence, tokens),
    keywords: [...new Set(tokens.map(getKeyword))].filter(Boolean),
  };
}

/** Returns the features that tell a real question to the group from banter, a request or an aside to one member. */
export function describeQuestion({ post, sentence, tokens, cues, type, keywords }, { chat, getPassage }) {
  const { message } = post;
  const sign = findQuestionSign(sentence);
  const items = [...post.keywords].map((keyword) => keyword.item).filter(Boolean);
  const namesMemberAt = (index) => tokens.length > 0 && chat.members.matchNameAt(tokens, index) !== null;
  return {
    type,
    isInquiry: cues.has('inquiry'),
    hasAlternative: cues.has('alternative'),
    isRhetorical: cues.has('rhetorical'),
    isSuggestion: cues.has('suggestion'),
    isRequest: cues.has('request'),
    sign,
    isCertainQuestion: CERTAIN_SIGNS.includes(sign),
    isUnmarkedWhClause: !sentence.hasQuestionMark && type !== 'polar' && !cues.has('inquiry'),
    isEmphatic: EMPHATIC_PUNCTUATION.test(sentence.text),
    hasSecondPerson: hasPhrase(tokens, SECOND_PERSON),
    hasLaughter: hasPhrase(message.tokens, LAUGHTER),
    addressesMember: message.text.includes('@') || namesMemberAt(0) || namesMemberAt(tokens.length - 1),
    length: measureLength(sentence),
    keywordCount: Math.log1p(keywords.length),
    hasContext: message.sentences.length > 1,
    hasSubjectNoun: keywords.some((keyword) => keyword.kind === 'subjectNoun'),
    opensPassage: getPassage(message)[0] === post,
    isTakenTodo: items.some((item) => item.assignee || item.assignedToAll),
  };
}
