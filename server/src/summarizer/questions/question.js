import { findBest, mapArray } from '../text/collections.js';
import { collectLabels } from '../text/cue-tables.js';
import { findPhrases, hasPhrase, matchPhraseAt } from '../text/phrases.js';
import { removePreamble } from '../threads/wording.js';
import {
  ANSWER_CUES,
  IMPERSONAL_OPENINGS,
  INTERROGATIVE_OPENINGS,
  INVERSIONS,
  QUESTION_CUES,
  QUESTION_TYPES,
} from './cues.js';
import { opensWithInversion } from './inversion.js';

const MIN_TOKEN_COUNT = 3;
const COMPLETE_TERM_COUNT = 2;
const HEBREW_DEFINITE_NOUN = /^ה../;
const FACT_TYPES = ['time', 'amount', 'place'];

/**
 * @typedef {object} Question
 * @property {import('../threads/posts.js').Post} post
 * @property {object} sentence The message's main interrogative sentence.
 * @property {object[]} tokens Those of `sentence` after any preamble.
 * @property {Set<string>} cues Labels of QUESTION_CUES.
 * @property {string} sign See `findQuestionSign`.
 * @property {boolean} asksForChoice Asks what the group should do, rather than for a fact.
 * @property {'time' | 'amount' | 'place' | 'person' | 'open' | 'polar'} type
 * @property {import('../threads/keywords.js').Keyword[]} keywords
 */

/** Returns the strongest sign that `sentence` is a question, or null if there is none. */
function findQuestionSign(sentence) {
  const { tokens, text } = sentence;
  if (sentence.hasQuestionMark) return 'questionMark';
  if (tokens.length < MIN_TOKEN_COUNT || text.endsWith('!')) return null;
  const clauses = mapArray(sentence.clauses, removePreamble);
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

function matchQuestionType(tokens, start) {
  return (matchPhraseAt(tokens, start, QUESTION_TYPES) ?? matchPhraseAt(tokens, start + 1, QUESTION_TYPES))?.label;
}

/** A question word counts only where it asks: not in "a dentist who takes Maccabi". */
function findQuestionType(sentence, tokens) {
  const clauseType = mapArray(sentence.clauses, (clause) => matchQuestionType(removePreamble(clause), 0)).find(Boolean);
  if (clauseType) return clauseType;
  const inquiry = findPhrases(tokens, QUESTION_CUES).find((match) => match.label === 'inquiry');
  return (inquiry && matchQuestionType(tokens, inquiry.end)) ?? 'polar';
}

/** Levels off, so that the first complete question of a message wins over its follow-ups. */
function measureCompleteness({ terms, isQuestion }) {
  return Math.min(terms.length, COMPLETE_TERM_COUNT) + Number(isQuestion);
}

/** Without a content word, only a complete question such as "What time do they get back?" is clear on its own. */
function isSelfContained({ hasQuestionMark }, tokens, type) {
  if (!tokens.some((token) => token.term)) return FACT_TYPES.includes(type) && tokens.length >= MIN_TOKEN_COUNT;
  // Hebrew needs no auxiliary, subject or copula: "צריך ויזה?", "הצהרון פתוח?".
  const isNominalSentence =
    tokens.length > 1 &&
    HEBREW_DEFINITE_NOUN.test(tokens[0].normalized) &&
    !HEBREW_DEFINITE_NOUN.test(tokens[1].normalized) &&
    tokens.every((token) => token.term);
  const isShortForm = hasQuestionMark && (isNominalSentence || matchPhraseAt(tokens, 0, IMPERSONAL_OPENINGS) !== null);
  return tokens.length >= MIN_TOKEN_COUNT || isShortForm;
}

const isJointFutureVerb = ({ verbs }) =>
  verbs.some(({ subject, tense }) => subject === 'speakers' && tense === 'future');

/** @returns {Question | null} */
export function findQuestion(post, { listKeywords }) {
  if (post.message.kind !== 'text') return null;
  const sentence = findBest(post.message.sentences.filter(findQuestionSign), measureCompleteness, 0);
  if (!sentence) return null;
  const tokens = removePreamble(sentence);
  const type = findQuestionType(sentence, tokens);
  if (!isSelfContained(sentence, tokens, type)) return null;
  const cues = collectLabels(sentence.tokens, QUESTION_CUES);
  const isEcho = sentence.terms.length <= COMPLETE_TERM_COUNT && collectLabels(tokens, ANSWER_CUES).has('echo');
  if (cues.has('idiom') || isEcho) return null;
  return {
    post,
    sentence,
    tokens,
    cues,
    sign: findQuestionSign(sentence),
    type,
    asksForChoice: cues.has('suggestion') || tokens.some(isJointFutureVerb),
    keywords: listKeywords(tokens),
  };
}
