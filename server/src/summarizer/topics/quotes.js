import { flatMapArray } from '../text/collections.js';
import { collectFlags } from '../text/flags.js';
import { sumWeights } from '../text/weighted-sum.js';
import { findPhrases, hasPhrase, matchPhraseAt } from '../text/phrases.js';
import { GREETINGS, LAUGHTER } from '../threads/cues.js';
import { isNoun } from '../threads/keywords.js';
import { findFirstTextPost } from '../threads/posts.js';
import { classifyWord, isProperNoun } from '../threads/word-classes.js';
import { MAX_QUOTE_LENGTH, removePreamble } from '../threads/wording.js';
import { isWord } from '../threads/words.js';
import { CHOICE_WORDS, DEPENDENT_OPENINGS, INTERJECTIONS, QUOTE_CUES } from './cues.js';
import { hasFigure, isListLine } from './excerpts.js';
import { isNounPhrase } from './headings.js';
import { hasOutcomeCue, isPastReport } from './outcomes.js';
import { findDatedSubject, removeOutdatedDates } from './outdated-dates.js';

const MIN_WORD_COUNT = 2;
const MAX_TERSE_WORD_COUNT = 3;
const MAX_INFORMATIVE_WORD_COUNTS = { en: 14, he: 11 };
const MAX_PROMPT_DISTANCE = 3;

/** What makes an excerpt worth quoting to someone who did not read the thread. */
const QUOTE_WEIGHTS = {
  // How closely it is related to the subject.
  relation: {
    name: 1.2,
    event: 0.6,
    continuation: 0.4,
    preparation: 0,
    field: 0.5,
    reply: 0.4,
    aftermath: 0,
    item: -0.4,
  },
  isPromptReply: 0.1,
  replyDistance: -0.1,
  answersAside: -0.8,
  changesSubject: -1.5,
  // Its role in the thread.
  raisesItem: 1,
  isGroupRequest: 0.5,
  opensPassage: 0.6,
  isByOpener: 0.3,
  // Whether it informs, and can be read alone.
  length: 1.2,
  hasFigure: 0.3,
  isTerse: -0.6,
  isCut: -0.7,
  isThanks: -0.7,
  hasDanglingPronoun: -1,
  isDependent: -1.5,
  // Its tone, unless an item cites it.
  isAdvice: 0.6,
  addressesMember: -0.7,
  isJoke: -1.5,
  isMomentary: -2,
  isGreeting: -3.5,
  isForwarded: -4,
};

/**
 * A Mention that a summary can quote.
 * @typedef {object} Quote
 * @property {import('./relevance.js').Mention} mention
 * @property {{ tokens: object[], isQuestion: boolean }[]} sentences Without preambles and outdated dates.
 * @property {object[]} tokens Those of `sentences`.
 * @property {boolean} isOutcome Has a word that reports how something ended.
 * @property {boolean} isMove Has a word that changes a date.
 * @property {object} role See `describeRole`.
 * @property {object} wording See `describeWording`.
 * @property {object | null} tone See `describeTone`. Null if an item cites it.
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

/** Returns the tokens of a sentence without what links it to the messages before it: "Right,", or the prefix ו. */
function removeOpening(sentenceTokens) {
  const tokens = removePreamble({ tokens: sentenceTokens });
  const end = matchPhraseAt(tokens, 0, INTERJECTIONS)?.end;
  const rest = end && tokens[end - 1].separator !== ' ' ? tokens.slice(end) : tokens;
  const first = rest[0];
  if (!first?.normalized.startsWith('ו')) return rest;
  const isKnownWord = first.isStopWord || first.verbs.length > 0 || classifyWord(first).prefix !== '';
  return isKnownWord || first.normalized.startsWith('וה')
    ? rest.with(0, { ...first, text: first.text.slice(1) })
    : rest;
}

/** Tells whether `sentence` lists the options of a later decision, which makes it a question without a question mark. */
const offersChoice = ({ tokens, message }, items) =>
  items.some(({ type, sourceRefs }) => type === 'decision' && sourceRefs.at(-1) > message.index) &&
  hasPhrase(tokens, CHOICE_WORDS) &&
  isNounPhrase(tokens);

function listSentences({ excerpt, items }, outdatedDates) {
  const tokenLists = excerpt.sentences.map((sentence) => removeOutdatedDates(sentence, outdatedDates));
  // The second sentence of an excerpt depends on the first.
  if (tokenLists[0].length === 0 && tokenLists[1]?.length > 0) tokenLists[0] = findDatedSubject(excerpt.sentences[0]);
  return excerpt.sentences
    .map((sentence, index) => ({
      tokens: removeOpening(tokenLists[index]),
      isQuestion: sentence.isQuestion || offersChoice(sentence, items),
    }))
    .filter((sentence) => sentence.tokens.some(({ kind }) => kind === 'word' || kind === 'number'));
}

const isImperative = ({ verbs, language, isStopWord }) =>
  !isStopWord && verbs.some(({ tense }) => tense === (language === 'he' ? 'imperative' : 'base'));

function describeRole({ post, items, relation, distance }, opener, posts) {
  const { index, sender } = post.message;
  const opensPassage = findFirstTextPost(post.passage) === post;
  const raisedItems = items.filter(({ sourceRefs }) => sourceRefs[0] === index);
  return {
    relation,
    isPromptReply: relation === 'reply' && distance <= MAX_PROMPT_DISTANCE,
    replyDistance: relation === 'reply' ? distance - 1 : 0,
    answersAside: relation !== 'name' && distance > 1 && posts[index - 1].hasQuestion,
    changesSubject: opensPassage && relation === 'reply',
    raisesItem: raisedItems.length > 0,
    isGroupRequest: raisedItems.some(({ assignedToAll }) => assignedToAll),
    opensPassage,
    isByOpener: sender === opener,
  };
}

function describeWording({ message, startOffset, endOffset }, { tokens, cues, wordCount }, role, getKeyword) {
  const isDangling = cues.pronoun && hasDanglingPronoun(tokens, getKeyword);
  return {
    length: Math.min(wordCount / MAX_INFORMATIVE_WORD_COUNTS[message.language], 1),
    hasFigure: hasFigure(tokens),
    isTerse: wordCount <= MAX_TERSE_WORD_COUNT && !isPastReport(tokens),
    isCut: endOffset - startOffset > MAX_QUOTE_LENGTH,
    isThanks: cues.thanks,
    // In a prompt reply, a pronoun is as likely to stand for the subject.
    hasDanglingPronoun: isDangling && (role.isPromptReply ? 0.5 : 1),
    isDependent: !role.opensPassage && matchPhraseAt(tokens, 0, DEPENDENT_OPENINGS) !== null,
  };
}

function describeTone({ message, isGreeting }, { tokens, cues }, { posts, getKeyword }) {
  const isAdvice = cues.advice || isImperative(tokens[0]);
  const hasVocative = [tokens[0], tokens.at(-1)].some((token) => getKeyword(token)?.kind === 'name');
  const isLaughedAt = matchPhraseAt(posts[message.index + 1]?.message.tokens ?? [], 0, LAUGHTER) !== null;
  return {
    isAdvice,
    addressesMember: !isAdvice && (hasVocative || (cues.listener && !cues.group)),
    isJoke: cues.joke || isLaughedAt || hasPhrase(tokens, LAUGHTER),
    isMomentary: cues.moment,
    isGreeting: isGreeting && hasPhrase(tokens, GREETINGS),
    isForwarded: collectFlags(message.tokens, QUOTE_CUES).forwarded,
  };
}

/**
 * Returns the Quote of `mention`, or null for a fragment.
 * @param {string} opener The member who raised the subject.
 * @param {object[]} outdatedDates The dates to omit.
 */
export function createQuote(mention, opener, outdatedDates, conversation) {
  const { excerpt, post, keywords, items } = mention;
  const raisesTodo = items.some(({ type, sourceRefs }) => type === 'todo' && sourceRefs[0] === post.index);
  if ((keywords.length === 0 && !raisesTodo) || isListLine(excerpt)) return null;
  const sentences = listSentences(mention, outdatedDates);
  const tokens = sentences.length === 1 ? sentences[0].tokens : flatMapArray(sentences, (sentence) => sentence.tokens);
  const wordCount = tokens.filter(isWord).length;
  if (wordCount < MIN_WORD_COUNT) return null;

  const cues = collectFlags(tokens, QUOTE_CUES);
  const isOutcome = !raisesTodo && hasOutcomeCue(tokens);
  const role = describeRole(mention, opener, conversation.posts);
  const wording = describeWording(excerpt, { tokens, cues, wordCount }, role, conversation.getKeyword);
  const tone = items.length === 0 ? describeTone(post, { tokens, cues }, conversation) : null;
  const score = sumWeights(QUOTE_WEIGHTS, { role, wording, tone });
  return { mention, sentences, tokens, isOutcome, isMove: cues.move, role, wording, tone, score };
}
