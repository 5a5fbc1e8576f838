import { collectLabels } from '../text/cue-tables.js';
import { sumWeights } from '../text/model.js';
import { findPhrases, hasPhrase, matchPhraseAt } from '../text/phrases.js';
import { GREETINGS, LAUGHTER } from '../threads/cues.js';
import { isNoun } from '../threads/keywords.js';
import { removePreamble } from '../threads/wording.js';
import { DEPENDENT_OPENINGS, INTERJECTIONS, QUOTE_CUES } from './cues.js';
import { hasFigure, isListLine } from './excerpts.js';
import { hasOutcomeCue } from './outcomes.js';
import { removeOutdatedDates } from './outdated-dates.js';
import { classifyWord, isProperNoun } from './word-classes.js';

const MIN_WORD_COUNT = 2;
const MAX_TERSE_WORD_COUNT = 3;
const MAX_INFORMATIVE_WORD_COUNTS = { en: 14, he: 11 };
const MAX_PROMPT_DISTANCE = 3;
const MAX_UNCUT_LENGTH = 180;

/** What makes an excerpt worth quoting to someone who did not read the thread. */
const QUOTE_WEIGHTS = {
  tie: { name: 1.2, event: 0.6, continuation: 0.4, preparation: 0, field: 0.5, reply: 0.4, aftermath: 0, item: -0.4 },
  replyDistance: -0.1,
  isPromptReply: 0.1,
  answersAside: -0.8,
  changesSubject: -1.5,
  isGroupRequest: 0.5,
  isForwarded: -4,
  length: 1.2,
  raisesItem: 1,
  opensPassage: 0.6,
  isByOpener: 0.3,
  hasFigure: 0.3,
  isAdvice: 0.6,
  isTerse: -0.6,
  isCut: -0.7,
  addressesMember: -0.7,
  isThanks: -0.7,
  isGreeting: -3.5,
  hasDanglingPronoun: -1,
  isDependent: -1.5,
  isMomentary: -2,
  isJoke: -1.5,
};

/**
 * A Mention that a summary can quote.
 * @typedef {object} Quote
 * @property {import('./relevance.js').Mention} mention
 * @property {{ tokens: object[], isQuestion: boolean }[]} sentences Without preambles and outdated dates.
 * @property {object[]} tokens Those of `sentences`.
 * @property {boolean} isOutcome Has a word that reports how something ended.
 * @property {boolean} isMove Has a word that changes a date.
 * @property {object} features
 * @property {number} score
 */

/** Tells whether a pronoun in `tokens` comes before any word that it could stand for. */
function hasDanglingPronoun(tokens, getKeyword) {
  const pronoun = findPhrases(tokens, QUOTE_CUES).find(({ label }) => label === 'pronoun');
  const isAntecedent = (token, index) => {
    const keyword = getKeyword(token);
    return (
      (keyword && (isNoun(keyword) || keyword.kind === 'name')) ||
      classifyWord(token).wordClass ||
      isProperNoun(tokens, index)
    );
  };
  return pronoun !== undefined && !tokens.slice(0, pronoun.start).some(isAntecedent);
}

const isWord = ({ kind }) => kind === 'word';

/** Returns the tokens of `sentence` without what ties it to the messages before it: "Right,", or the prefix ו. */
function removeOpening(sentence) {
  const tokens = removePreamble(sentence);
  const end = matchPhraseAt(tokens, 0, INTERJECTIONS)?.end;
  const [first, ...rest] = end && tokens[end - 1].separator !== ' ' ? tokens.slice(end) : tokens;
  if (!first) return [];
  const isKnownWord = first.isStopWord || first.verbs.length > 0 || classifyWord(first).prefix !== '';
  const hasConjunction = first.normalized.startsWith(isKnownWord ? 'ו' : 'וה');
  return [hasConjunction ? { ...first, text: first.text.slice(1) } : first, ...rest];
}

const isImperative = ({ verbs, language, isStopWord }) =>
  !isStopWord && verbs.some(({ tense }) => tense === (language === 'he' ? 'imperative' : 'base'));

/**
 * Returns the Quote of `mention`, or null for a fragment.
 * @param {string} opener The member who raised the subject.
 * @param {object[]} outdatedDates The dates to omit.
 */
export function createQuote(mention, opener, outdatedDates, { posts, getKeyword }) {
  const { excerpt, post, keywords, items, tie } = mention;
  const { index, sender } = post.message;
  if (keywords.length === 0 || isListLine(excerpt)) return null;
  const sentences = excerpt.sentences
    .map((sentence) => ({
      tokens: removeOpening({ tokens: removeOutdatedDates(sentence, outdatedDates) }),
      isQuestion: sentence.isQuestion,
    }))
    .filter((sentence) => sentence.tokens.some(({ kind }) => kind === 'word' || kind === 'number'));
  const tokens = sentences.flatMap((sentence) => sentence.tokens);
  const wordCount = tokens.filter(isWord).length;
  if (wordCount < MIN_WORD_COUNT) return null;

  const cues = collectLabels(tokens, QUOTE_CUES);
  const isOutcome = hasOutcomeCue(tokens);
  const opensPassage = post.passage.find(({ message }) => message.tokens.length > 0) === post;
  const isAdvice = items.length === 0 && (cues.has('advice') || isImperative(tokens[0]));
  const isPromptReply = tie === 'reply' && mention.distance <= MAX_PROMPT_DISTANCE;
  const hasVocative = [tokens[0], tokens.at(-1)].some((token) => getKeyword(token)?.kind === 'name');
  const isLaughedAt = matchPhraseAt(posts[index + 1]?.message.tokens ?? [], 0, LAUGHTER) !== null;
  const features = {
    tie,
    length: Math.min(wordCount / MAX_INFORMATIVE_WORD_COUNTS[post.message.language], 1),
    raisesItem: items.some(({ sourceRefs }) => sourceRefs[0] === index),
    opensPassage,
    changesSubject: opensPassage && tie === 'reply',
    isByOpener: sender === opener,
    hasFigure: hasFigure(tokens),
    replyDistance: tie === 'reply' ? mention.distance - 1 : 0,
    isForwarded: items.length === 0 && collectLabels(post.message.tokens, QUOTE_CUES).has('forwarded'),
    isGroupRequest: items.some(({ assignedToAll, sourceRefs }) => assignedToAll && sourceRefs[0] === index),
    isAdvice,
    isTerse: wordCount <= MAX_TERSE_WORD_COUNT && !isOutcome,
    isCut: excerpt.endOffset - excerpt.startOffset > MAX_UNCUT_LENGTH,
    addressesMember: !isAdvice && items.length === 0 && (hasVocative || (cues.has('listener') && !cues.has('group'))),
    isThanks: cues.has('thanks'),
    isGreeting: post.isGreeting && items.length === 0 && hasPhrase(tokens, GREETINGS),
    isPromptReply,
    answersAside: tie !== 'name' && mention.distance > 1 && posts[index - 1].hasQuestion,
    // In a prompt reply, a pronoun most likely stands for the subject.
    hasDanglingPronoun: hasDanglingPronoun(tokens, getKeyword) && (isPromptReply ? 0.5 : 1),
    isDependent: !opensPassage && matchPhraseAt(tokens, 0, DEPENDENT_OPENINGS) !== null,
    isMomentary: cues.has('moment') && items.length === 0,
    isJoke: items.length === 0 && (cues.has('joke') || isLaughedAt || hasPhrase(tokens, LAUGHTER)),
  };
  return {
    mention,
    sentences,
    tokens,
    isOutcome,
    isMove: cues.has('move'),
    features,
    score: sumWeights(QUOTE_WEIGHTS, features),
  };
}
