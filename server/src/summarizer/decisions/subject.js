// Finds what a choice was about, which the statement of its result often leaves out.
import { findPhrase, hasPhrase, matchPhraseAt } from '../text/phrases.js';
import { collectTerms, sharesTerm } from '../text/spans.js';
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
  const isReply = next.tokenCount <= MAX_TERSE_TOKEN_COUNT || hasPhrase(next.message.tokens, DECISION_CUES);
  return isReply && getDelayMs(post, next) <= MAX_PAUSE_MS;
}

/** Returns the index of the first of `posts` that names the option with `optionTerms`, or else their count. */
function findMentionIndex(optionTerms, posts) {
  let mentionIndex = posts.length;
  let maxCount = 0;
  // "I'll book it" has one word of "photo book", so the post with the most counts.
  for (let index = 0; index < posts.length && maxCount < MAX_OPTION_TERM_COUNT; index++) {
    const { terms } = posts[index].message;
    const count = sharesTerm(optionTerms, terms) ? optionTerms.filter((term) => terms.includes(term)).length : 0;
    if (count <= maxCount) continue;
    maxCount = count;
    mentionIndex = index;
  }
  return mentionIndex;
}

/** Returns the sentences that can have raised the choice, those nearest to the option's first mention first. */
function listIssueSentences(optionTokens, optionTerms, { post, preceding }) {
  const mentionIndex = findMentionIndex(optionTerms, preceding);
  const sentences = [];
  let next = null;
  for (let index = mentionIndex; index >= Math.max(mentionIndex - MAX_ISSUE_DISTANCE, 0); index--) {
    const issue = index < preceding.length ? preceding[index] : post;
    if (next && !isContinuedBy(issue, next)) break;
    next = issue;
    if (!isReadable(issue.message)) continue;
    for (const sentence of issue.message.sentences) {
      if (issue !== post || sentence.clauses[0].endOffset <= optionTokens[0].startOffset) sentences.push(sentence);
    }
  }
  return sentences;
}

const createSubject = (text, isQuestion, sentence) => (text ? { text, isQuestion, sentence } : null);

/** Returns the Subject that a statement gives to a later one: "summer trip" in "Cornwall for the summer trip". */
export function findStatedSubject({ sentence, content }) {
  const match = findPhrase(content, SUBJECT_INTRODUCERS, 1) ?? findPhrase(content, CHOICE_SUBJECTS, 1);
  return createSubject(match && formatLabel(content.slice(match.start)), false, sentence);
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
  const sentences = listIssueSentences(optionTokens, optionTerms, discussion);
  const opensWithOption = ({ clauses }) =>
    optionTerms.length > 0 && optionTerms.every((term) => clauses[0].terms.includes(term));
  const readQuestion = (sentence) =>
    sentence.tokens.includes(optionTokens[0]) ? null : createSubject(formatQuestion(sentence), true, sentence);
  for (const sentence of sentences) {
    const label = findIntroducedLabel(sentence) || (!opensWithOption(sentence) && findHeading(sentence, conversation));
    const subject = createSubject(label, false, sentence) ?? (asksForOption(sentence) && readQuestion(sentence));
    if (subject) return subject;
  }
  for (const sentence of sentences) {
    const subject =
      (isJointQuestion(sentence) && readQuestion(sentence)) || createSubject(findChoiceNoun(sentence), false, sentence);
    if (subject) return subject;
  }
  return null;
}
