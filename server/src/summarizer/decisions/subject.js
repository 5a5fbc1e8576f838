// Finds what a choice was about, which the statement of its result often leaves out.
import { flatMapArray } from '../text/collections.js';
import { findPhrase, hasPhrase, matchPhraseAt } from '../text/phrases.js';
import { collectTerms } from '../text/spans.js';
import { HOUR_MS } from '../text/time.js';
import { getDelayMs } from '../threads/posts.js';
import { formatTokens, removePreamble } from '../threads/wording.js';
import { CHOICE_SUBJECTS, DECISION_CUES, JOINT_QUESTIONS, SUBJECT_INTRODUCERS } from './cues.js';
import { asksForOption } from './discussion.js';
import { findChoiceNoun, findHeading, findIntroducedLabel, formatLabel } from './labels.js';
import { isReadable } from './statements.js';

const MIN_QUESTION_TOKEN_COUNT = 3;
const MAX_QUESTION_LENGTH = 64;
/** How far the post that raises a choice can be from the first that names the chosen option. */
const MAX_ISSUE_DISTANCE = 4;
const MAX_OPTION_TERM_COUNT = 2;
const MAX_TERSE_TOKEN_COUNT = 5;
const MAX_PAUSE_MS = 3 * HOUR_MS;

/**
 * @typedef {object} Subject
 * @property {string} text A noun phrase, or a question without its question mark.
 * @property {boolean} isQuestion
 * @property {object | null} sentence The one that states it. Null for a poll's question and an event's title.
 */

/** Matches "Do we tip the driver?" and "נותנים טיפ לנהג?". */
function isJointQuestion(sentence) {
  const tokens = removePreamble(sentence);
  if (tokens.length < MIN_QUESTION_TOKEN_COUNT) return false;
  const opensWithJointVerb = tokens[0].verbs.some(({ subject }) => subject === 'speakers');
  const isQuestion = sentence.language === 'en' || sentence.hasQuestionMark;
  return isQuestion && (opensWithJointVerb || matchPhraseAt(tokens, 0, JOINT_QUESTIONS) !== null);
}

/** Returns the text of a question from its last colon, or null if that is too long for a title. */
function formatQuestion(sentence) {
  const tokens = removePreamble(sentence);
  const text = formatTokens(tokens.slice(tokens.findLastIndex(({ separator }) => separator.includes(': ')) + 1));
  return text && text.length <= MAX_QUESTION_LENGTH ? text : null;
}

/** A terse post or a proposal replies to the one before it, even where it opens a passage. */
function isContinuedBy(post, next) {
  if (post.thread === next.thread) return true;
  const isReply = next.message.tokens.length <= MAX_TERSE_TOKEN_COUNT || hasPhrase(next.message.tokens, DECISION_CUES);
  return isReply && getDelayMs(post, next) <= MAX_PAUSE_MS;
}

/** Returns the posts that can have raised the choice, the nearest to the option's first mention first. */
function listIssuePosts(optionTerms, { post, preceding }) {
  const posts = [...preceding, post];
  // "I'll book it" has one word of "photo book", so the post with the most counts.
  const counts = preceding.map(({ message }) => optionTerms.filter((term) => message.terms.includes(term)).length);
  const maxCount = Math.min(Math.max(0, ...counts), MAX_OPTION_TERM_COUNT);
  const mentionIndex = maxCount > 0 ? counts.findIndex((count) => count >= maxCount) : preceding.length;
  let start = mentionIndex;
  const minStart = Math.max(mentionIndex - MAX_ISSUE_DISTANCE, 0);
  while (start > minStart && isContinuedBy(posts[start - 1], posts[start])) start--;
  return posts.slice(start, mentionIndex + 1).reverse();
}

/** Returns the Subject that a statement gives to a later one: "summer trip" in "Cornwall for the summer trip". */
export function findStatedSubject({ sentence, content }) {
  const match = findPhrase(content, SUBJECT_INTRODUCERS, 1) ?? findPhrase(content, CHOICE_SUBJECTS, 1);
  const text = match && formatLabel(content.slice(match.start));
  return text ? { text, isQuestion: false, sentence } : null;
}

/** Returns the first of `sentences` from which one of `readers` reads a Subject. */
function readFirstSubject(sentences, readers) {
  for (const sentence of sentences) {
    for (const { read, isQuestion } of readers) {
      const text = read(sentence);
      if (text) return { text, isQuestion, sentence };
    }
  }
  return null;
}

/**
 * Returns the subject of the choice that the post of `discussion` settles with the option `optionTokens`.
 * @param {import('./discussion.js').Discussion} discussion
 * @returns {Subject | null}
 */
export function findSubject(optionTokens, discussion, conversation) {
  const { getKeyword } = conversation;
  const nouns = optionTokens.filter((token) => getKeyword(token) && getKeyword(token).kind !== 'verb');
  const optionTerms = collectTerms(nouns.length > 0 ? nouns : optionTokens);
  const precedesOption = ({ message, clauses }) =>
    message !== discussion.post.message || clauses[0].endOffset <= optionTokens[0].startOffset;
  const sentences = flatMapArray(listIssuePosts(optionTerms, discussion), ({ message }) =>
    isReadable(message) ? message.sentences.filter(precedesOption) : [],
  );
  const opensWithOption = ({ clauses }) =>
    optionTerms.length > 0 && optionTerms.every((term) => clauses[0].terms.includes(term));
  const isOwn = ({ tokens }) => tokens.includes(optionTokens[0]);
  return (
    readFirstSubject(sentences, [
      { isQuestion: false, read: findIntroducedLabel },
      { isQuestion: false, read: (sentence) => !opensWithOption(sentence) && findHeading(sentence, conversation) },
      { isQuestion: true, read: (sentence) => !isOwn(sentence) && asksForOption(sentence) && formatQuestion(sentence) },
    ]) ??
    readFirstSubject(sentences, [
      {
        isQuestion: true,
        read: (sentence) => !isOwn(sentence) && isJointQuestion(sentence) && formatQuestion(sentence),
      },
      { isQuestion: false, read: (sentence) => findChoiceNoun(sentence, getKeyword) },
    ])
  );
}
