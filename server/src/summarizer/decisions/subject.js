// Finds what a choice was about, which the statement of its result often leaves out.
import { flatMapArray } from '../text/collections.js';
import { findPhrase, getMatchedPrefix, hasPhrase, matchPhraseAt } from '../text/phrases.js';
import { collectTerms } from '../text/spans.js';
import { HOUR_MS } from '../text/time.js';
import { findNounPhrase, formatPhrase } from '../threads/noun-phrases.js';
import { getDelayMs } from '../threads/posts.js';
import { formatTokens, removePreamble } from '../threads/wording.js';
import {
  ALTERNATIVE_WORDS,
  CHOICE_SUBJECTS,
  DECISION_CUES,
  HEADING_FILLERS,
  JOINT_QUESTIONS,
  NEGATIONS,
  STANCES,
  SUBJECT_INTRODUCERS,
} from './cues.js';
import { isSpecific } from './content.js';
import { asksForOption } from './discussion.js';
import { isReadable } from './statements.js';
import { hasPredicate } from './vagueness.js';

const MAX_LABEL_TOKEN_COUNT = 7;
const MAX_PLAIN_HEADING_TERM_COUNT = 2;
const HEADING_END = /:|\s[-–]/;
const TRAILING_PREPOSITION = /(?: (?:to|in|at)(?: the)?)?(?:^| )[בלה]?$/;
const MIN_QUESTION_TOKEN_COUNT = 3;
const MAX_QUESTION_LENGTH = 64;
/** How far the post that raises a choice can be from the first that names the chosen option. */
const MAX_ISSUE_DISTANCE = 4;
const MAX_OPTION_TERM_COUNT = 2;
const MAX_TERSE_TOKEN_COUNT = 5;
const MAX_PURPOSE_DISTANCE = 3;
const MAX_PAUSE_MS = 3 * HOUR_MS;

/**
 * @typedef {object} Subject
 * @property {string} text A noun phrase, or a question without its question mark.
 * @property {boolean} isQuestion
 * @property {object | null} sentence The one that states it. Null for a poll's question and an event's title.
 */

/** Returns the text of `tokens` if they are a short noun phrase, or else null. */
function formatLabel(tokens) {
  const start = tokens.findIndex((token) => token.term || token.date);
  const end = tokens.findLastIndex(
    (token, index) => (!token.isStopWord || token.verbs.length > 0) && !matchPhraseAt(tokens, index, HEADING_FILLERS),
  );
  const phrase = tokens.slice(start, end + 1);
  const isNounPhrase =
    !hasPredicate(tokens) && ![ALTERNATIVE_WORDS, NEGATIONS, DECISION_CUES].some((table) => hasPhrase(tokens, table));
  if (!isNounPhrase || phrase.length > MAX_LABEL_TOKEN_COUNT || !phrase.some(isSpecific)) return null;
  const [first] = phrase;
  const text = formatTokens(phrase);
  return first.term ? formatPhrase([first]) + text.slice(first.text.length) : text;
}

/** Returns the words after "Regarding" or "Any ideas for". */
function findIntroducedLabel({ clauses }) {
  for (const clause of clauses) {
    const tokens = removePreamble(clause);
    const match = matchPhraseAt(tokens, 0, SUBJECT_INTRODUCERS);
    if (match) return formatLabel(tokens.slice(match.end));
  }
  return null;
}

/** Returns the noun phrase that heads a message, as in "Class assembly. Vikings or Romans?" and "Gift ideas?". */
function findHeading(sentence, { chat: { members }, posts }) {
  const { message } = sentence;
  const clause = message.clauses.find((candidate) => candidate.terms.length > 0);
  if (clause?.sentence !== sentence) return null;
  const tokens = removePreamble(clause);
  if (
    tokens.length === 0 ||
    tokens[0].kind === 'number' ||
    tokens[0].verbs.some(({ tense }) => tense === 'past') ||
    matchPhraseAt(tokens, 0, STANCES) ||
    members.matchNameAt(tokens, 0)
  )
    return null;
  const headsQuestion =
    !clause.hasQuestionMark && sentence.clauses.at(-1) === clause && message.sentences.some(asksForOption);
  const isPlainHeading =
    clause.terms.length <= MAX_PLAIN_HEADING_TERM_COUNT && (headsQuestion || HEADING_END.test(tokens.at(-1).separator));
  // A lone "chocolate cake" in the middle of a discussion is a vote.
  const mayBeVote =
    message.clauses.length === 1 && !sentence.isQuestion && posts[message.index].passage[0].message !== message;
  return isPlainHeading || (hasPhrase(tokens, CHOICE_SUBJECTS) && !mayBeVote) ? formatLabel(tokens) : null;
}

/** Matches "for the party" and "למסיבה" at the noun `tokens[index]`. */
function statesPurpose(tokens, index) {
  if (tokens[index].language === 'he') return getMatchedPrefix(tokens[index], CHOICE_SUBJECTS) === 'ל';
  return tokens.slice(Math.max(index - MAX_PURPOSE_DISTANCE, 0), index).some(({ normalized }) => normalized === 'for');
}

/** Returns the phrase around a noun such as "gift" or "menu" in a question, a list of options or a purpose. */
function findChoiceNoun({ tokens, isQuestion }, getKeyword) {
  const index = findPhrase(tokens, CHOICE_SUBJECTS)?.start;
  if (!tokens[index]?.term || !(isQuestion || statesPurpose(tokens, index) || hasPhrase(tokens, ALTERNATIVE_WORDS)))
    return null;
  return formatPhrase(findNounPhrase(tokens, index, getKeyword)?.tokens ?? [tokens[index]]);
}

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

/**
 * Returns the Subject that a statement gives to one that confirms or replaces it: its own question, or "summer trip"
 * in "Cornwall for the summer trip".
 */
export function findStatedSubject({ sentence, content }, isConfirmed) {
  const match = findPhrase(content, SUBJECT_INTRODUCERS, 1) ?? findPhrase(content, CHOICE_SUBJECTS, 1);
  const label = match && formatLabel(content.slice(match.start));
  if (label) return { text: label, isQuestion: false, sentence };
  if (!isConfirmed || !sentence.hasQuestionMark || content[0].verbs.length === 0) return null;
  return { text: formatTokens(removePreamble(sentence)), isQuestion: true, sentence };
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

/** Returns "Trip" for the `title` "Trip to Tenby" if Tenby is the option in `optionTokens`. */
function removeOption(title, optionTokens) {
  const word = optionTokens.find(({ term }) => term)?.text;
  const index = word ? title.indexOf(word) : -1;
  return (index > 0 && title.slice(0, index).replace(TRAILING_PREPOSITION, '')) || title;
}

/** Returns the Subject for the event that the members were arranging when they reached a decision, or null. */
export function findOccasion(optionTokens, { post, preceding }) {
  const events = preceding
    .filter(({ passage, newItemType }) => passage === post.passage && newItemType === 'event')
    .flatMap(({ keywords }) => keywords.filter(({ item }) => item?.type === 'event'));
  return events.length === 1
    ? { text: removeOption(events[0].item.title, optionTokens), isQuestion: false, sentence: null }
    : null;
}
