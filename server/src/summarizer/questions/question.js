import { collectFlags } from '../text/flags.js';
import { findPhrase, findPhrases, hasPhrase, matchPhraseAt, skipPhrases } from '../text/phrases.js';
import { HOUR_MS } from '../text/time.js';
import { getTokenAt, hasTerm } from '../text/tokens.js';
import { LAUGHTER } from '../threads/cues.js';
import { listPrecedingPosts } from '../threads/posts.js';
import { skipPreamble } from '../threads/wording.js';
import {
  ADVICE_CUES,
  ANSWER_CUES,
  DETAIL_NOUNS,
  EXASPERATIONS,
  IMPERSONAL_OPENINGS,
  INTERROGATIVE_OPENINGS,
  INVERSIONS,
  LEAD_INS,
  PRACTICAL_CUES,
  QUESTION_CUES,
  QUESTION_TYPES,
  UNMARKED_SIGNS,
} from './cues.js';
import { hasInversionAt } from './inversion.js';
import { FACT_TYPES, findAnnouncement, findPremise } from './referents.js';

const MIN_TOKEN_COUNT = 3;
const COMPLETE_TERM_COUNT = 2;
const NO_TOKENS = [];
const HEBREW_DEFINITE_NOUN = /^ה../;
const HEBREW_RELATIVE_PRONOUN = /^ו?ל?(?:מי|מה)$/;
const HEBREW_RELATIVE_PARTICLE = /^ש(?:לא|אין|יש|כבר|עוד|עדיין|רק|גם)$/;
const EMPHATIC_PUNCTUATION = /\?\?|\?!|!\?/;

/**
 * @typedef {object} Question
 * @property {import('../threads/posts.js').Post} post
 * @property {object} sentence The message's main interrogative sentence.
 * @property {object[]} tokens Those of `sentence` after any preamble.
 * @property {object | null} premise The sentence before it, if the question refers to that.
 * @property {import('../text/flags.js').Flags} cues Those of QUESTION_CUES.
 * @property {string} sign See `findQuestionSign`.
 * @property {boolean} asksForChoice Asks what the group should do, rather than for a fact.
 * @property {'time' | 'amount' | 'place' | 'person' | 'open' | 'polar'} type
 * @property {import('../threads/keywords.js').Keyword[]} keywords
 */

export const isEmphatic = ({ text }) => EMPHATIC_PUNCTUATION.test(text);

export const isInquiry = (cues) => cues.inquiry || cues.search;

/** Returns the strongest sign that `sentence` is a question, or null if there is none. */
function findQuestionSign(sentence) {
  const { tokens, text, clauses } = sentence;
  if (sentence.hasQuestionMark) return 'questionMark';
  if (tokens.length === 1 || text.endsWith('!')) return null;
  let hasOpening = sentence.isQuestion;
  // Within a clause, as in "so we know whose is missing", a `search` cue asks nothing.
  let hasSearch = false;
  for (const clause of clauses) {
    const start = skipPreamble(clause.tokens);
    if (hasInversionAt(clause.tokens, start)) return 'inversion';
    hasSearch ||= matchPhraseAt(clause.tokens, start, QUESTION_CUES)?.label === 'search';
    hasOpening ||= matchPhraseAt(clause.tokens, start, INTERROGATIVE_OPENINGS) !== null;
  }
  const cues = collectFlags(tokens, QUESTION_CUES);
  if (hasSearch || cues.inquiry) return 'inquiry';
  // Whoever types a full stop would also type a question mark.
  if (text.endsWith('.')) return null;
  if (hasOpening) return 'opening';
  const mayAsk = sentence.language === 'he' ? clauses.length === 1 : hasPhrase(tokens, INVERSIONS);
  return mayAsk && cues.alternative ? 'alternative' : null;
}

/** Matches "מי שלא נרשם", in which the question word at `index` is a relative pronoun. */
function opensRelativeClause(tokens, index) {
  const next = getTokenAt(tokens, index + 1);
  if (next?.language !== 'he' || !HEBREW_RELATIVE_PRONOUN.test(tokens[index].normalized)) return false;
  return next.verbs.some(({ isSubordinate }) => isSubordinate) || HEBREW_RELATIVE_PARTICLE.test(next.normalized);
}

function matchQuestionType(tokens, start) {
  const match = matchPhraseAt(tokens, start, QUESTION_TYPES) ?? matchPhraseAt(tokens, start + 1, QUESTION_TYPES);
  return match && !opensRelativeClause(tokens, match.start) ? match.label : null;
}

/** A question word counts only where it asks: not in "a dentist who takes Maccabi". */
function findQuestionType(sentence, cues) {
  for (let index = 0; index < sentence.clauses.length; index++) {
    const { tokens } = sentence.clauses[index];
    const type = matchQuestionType(tokens, skipPreamble(tokens));
    if (type) return type;
  }
  if (isInquiry(cues) && hasPhrase(sentence.tokens, ADVICE_CUES)) return 'open';
  if (!cues.inquiry) return 'polar';
  const inquiry = findPhrases(sentence.tokens, QUESTION_CUES).findLast((match) => match.label === 'inquiry');
  return matchQuestionType(sentence.tokens, inquiry.end) ?? 'polar';
}

/** Levels off, so that the first complete question of a message wins over its follow-ups. */
function measureCompleteness({ terms, isQuestion }) {
  return Math.min(terms.length, COMPLETE_TERM_COUNT) + Number(isQuestion);
}

export function mayHaveQuestion({ hasQuestion, tokenCount, message }) {
  if (hasQuestion || tokenCount <= 1) return hasQuestion && message.kind === 'text';
  const { kind, tokens } = message;
  return kind === 'text' && (hasPhrase(tokens, UNMARKED_SIGNS) || hasInversionAt(tokens, skipPreamble(tokens)));
}

/** Returns the first of the most complete questions in `sentences` and its sign, or null. */
function findMainQuestion({ sentences }) {
  let best = null;
  // The question usually comes last, and then the sentences before it need no reading.
  for (let index = sentences.length - 1; index >= 0; index--) {
    const sentence = sentences[index];
    if (best && measureCompleteness(sentence) < measureCompleteness(best.sentence)) continue;
    const sign = findQuestionSign(sentence);
    if (sign) best = { sentence, sign };
  }
  return best;
}

/** Matches "which terminal", and Hebrew, which needs no auxiliary, subject or copula: "צריך ויזה?", "הצהרון פתוח?". */
function isTwoWordQuestion({ hasQuestionMark }, tokens, type) {
  const [first, second] = tokens;
  if (!second?.term) return false;
  if (type !== 'polar' && !first.term) return true;
  const isNominalSentence =
    first.term && HEBREW_DEFINITE_NOUN.test(first.normalized) && !HEBREW_DEFINITE_NOUN.test(second.normalized);
  return hasQuestionMark && Boolean(isNominalSentence || matchPhraseAt(tokens, 0, IMPERSONAL_OPENINGS));
}

/** Without a content word, only a complete question such as "What time do they get back?" is clear on its own. */
function isSelfContained(sentence, tokens, type) {
  if (tokens.length < MIN_TOKEN_COUNT) return isTwoWordQuestion(sentence, tokens, type);
  return tokens.some(hasTerm) || FACT_TYPES.includes(type);
}

/** Matches "What time?" and "Dress code?", which make sense only after an announcement. */
function asksForDetail(tokens, type) {
  return FACT_TYPES.includes(type) || findPhrase(tokens, DETAIL_NOUNS)?.end === tokens.length;
}

/** Returns the tokens of the post after `post` if it is only a reaction to it, such as laughter. */
function getReactionTokens(post, posts, cues) {
  const next = posts[post.index + 1]?.message;
  if (next?.terms.length !== 0) return NO_TOKENS;
  // After an inquiry that interrupts a conversation, laughter is about the conversation.
  return isInquiry(cues) && listPrecedingPosts(post, posts, 1, HOUR_MS).length > 0 ? NO_TOKENS : next.tokens;
}

/** Matches a set phrase ("How are you?"), and a complaint or a joke by its wording or by the `reaction` to it. */
function isRhetorical(sentence, cues, reaction) {
  if (cues.idiom) return true;
  const { tokens } = sentence;
  if (!cues.rhetorical || isInquiry(cues)) return hasPhrase(reaction, LAUGHTER) && !hasPhrase(tokens, PRACTICAL_CUES);
  const drawsEmoji = reaction[0]?.kind === 'emoji';
  return drawsEmoji || isEmphatic(sentence) || hasPhrase(tokens, EXASPERATIONS) || hasPhrase(tokens, LAUGHTER);
}

/** Matches "Was wondering the same?" and "no idea whose it is". */
function isReaction({ terms, tokens, hasQuestionMark }) {
  if (terms.length > COMPLETE_TERM_COUNT) return false;
  const cues = collectFlags(tokens, ANSWER_CUES);
  return cues.echo || (cues.ignorance && !hasQuestionMark);
}

const skipOpening = (tokens, start) => skipPreamble(tokens, skipPhrases(tokens, start, LEAD_INS));

function removeLeadIn(tokens) {
  const start = skipOpening(tokens, 0);
  // A lead-in can be on either side of a preamble.
  return start === 0 ? tokens : tokens.slice(skipOpening(tokens, start));
}

const isJointFuture = ({ subject, tense }) => subject === 'speakers' && tense === 'future';

/** Matches "מה נקנה?". After a noun, the same spelling is its predicate: "המקום נגיש?". */
function opensWithJointFuture(tokens) {
  return Boolean(tokens.find(({ term, verbs }) => term || verbs.length > 0)?.verbs.some(isJointFuture));
}

/** @returns {Question | null} */
export function findQuestion(post, { posts, listKeywords }) {
  const main = findMainQuestion(post.message);
  if (!main) return null;
  const { sentence, sign } = main;
  const cues = collectFlags(sentence.tokens, QUESTION_CUES);
  const tokens = removeLeadIn(sentence.tokens);
  if (tokens.length === 0 || isReaction(sentence) || isRhetorical(sentence, cues, getReactionTokens(post, posts, cues)))
    return null;

  const type = findQuestionType(sentence, cues);
  const keywords = listKeywords(tokens);
  const premise = findPremise(sentence, tokens, keywords);
  const isClear =
    isSelfContained(sentence, tokens, type) ||
    (premise !== null && (isInquiry(cues) || (type !== 'polar' && tokens.length > 1))) ||
    (asksForDetail(tokens, type) && findAnnouncement(post, posts) !== null);
  if (!isClear) return null;
  return {
    post,
    sentence,
    tokens,
    premise,
    cues,
    sign,
    type,
    asksForChoice: cues.suggestion || (sentence.language === 'he' && opensWithJointFuture(tokens)),
    keywords: premise && keywords.length === 0 ? listKeywords(premise.tokens) : keywords,
  };
}
