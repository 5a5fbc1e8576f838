import { collectLabels } from '../text/cue-tables.js';
import { findPhrase, hasPhrase, matchPhraseAt, skipPhrases } from '../text/phrases.js';
import { DAY_MS } from '../text/time.js';
import { SUBJECT_SHIFTS } from '../threads/cues.js';
import { getDelayMs, isCitedByEvent, listFollowingPosts } from '../threads/posts.js';
import {
  ANAPHORS,
  ANSWER_CUES,
  ANSWER_EMOJI,
  ANSWER_OPENINGS,
  BACK_REFERENCES,
  COURTESIES,
  GRATITUDE_OPENINGS,
  POLAR_ENDINGS,
} from './cues.js';

const MAX_REPLY_DISTANCE = 8;
const MAX_DIRECT_REPLY_COUNT = 3;
const MAX_REPLY_DELAY_MS = DAY_MS;
const MAX_LATE_ANSWER_DISTANCE = 60;
const MAX_LATE_ANSWER_DELAY_MS = 7 * DAY_MS;
/** A longer message that says "not sure" or "good question" usually goes on to answer. */
const MAX_CUE_MESSAGE_TOKEN_COUNT = 12;
const MAX_GREETING_TOKEN_COUNT = 2;
const MAX_EXISTENTIAL_TOKEN_COUNT = 3;
const MAX_QUALIFIED_ANSWER_TOKEN_COUNT = 4;
const ECHO_CUES = new Set(['echo']);
const NO_TOKENS = [];

/**
 * The posts after a question.
 * @typedef {object} Replies
 * @property {import('../threads/posts.js').Post[]} following The next few.
 * @property {import('../threads/posts.js').Post[]} statements Those of `following` in which others state something.
 *   After a change of subject, only the first and those that refer to the question.
 * @property {import('../threads/posts.js').Post[]} direct The first of `statements` before the subject changes.
 */

/** Returns the share of the question's keyword weight that `post` repeats. */
export function measureOverlap({ keywords }, post) {
  let sharedWeight = 0;
  let totalWeight = 0;
  for (const keyword of keywords) {
    totalWeight += keyword.weight;
    if (post.keywords.includes(keyword)) sharedWeight += keyword.weight;
  }
  return sharedWeight && sharedWeight / totalWeight;
}

export function addressesAsker({ post }, { message: { tokens } }, members) {
  return tokens.length > 0 && members.matchNameAt(tokens, 0)?.sender === post.message.sender;
}

const refersToQuestion = (question, post, members) =>
  measureOverlap(question, post) > 0 || addressesAsker(question, post, members);

/** Returns the labels of ANSWER_CUES in `post`. A long post has none. */
export function findAnswerCues({ message: { text, tokens } }) {
  if (text === '+1') return ECHO_CUES;
  return collectLabels(tokens.length <= MAX_CUE_MESSAGE_TOKEN_COUNT ? tokens : NO_TOKENS, ANSWER_CUES);
}

function opensWithYesOrNo({ tokens, clauses }) {
  const label = matchPhraseAt(tokens, 0, ANSWER_OPENINGS)?.label;
  // "יש" answers, while "יש שליח בלובי" tells something new.
  return label === 'polar' || (label === 'existential' && clauses[0].tokens.length <= MAX_EXISTENTIAL_TOKEN_COUNT);
}

const endsWithYesOrNo = ({ tokens, isQuestion }) =>
  !isQuestion &&
  tokens.length <= MAX_QUALIFIED_ANSWER_TOKEN_COUNT &&
  matchPhraseAt(tokens, tokens.length - 1, POLAR_ENDINGS) !== null;

/** Also matches "For adults, no" and "Welcome! No, just staff". */
export function saysYesOrNo({ message: { sentences } }) {
  const [first, second] = sentences;
  if (first && (opensWithYesOrNo(first) || endsWithYesOrNo(first))) return true;
  return (
    Boolean(second) && (first.isQuestion || first.tokens.length <= MAX_GREETING_TOKEN_COUNT) && opensWithYesOrNo(second)
  );
}

/** Returns the index of the first of `tokens` that is no courtesy, name or decorative emoji. */
export function skipCourtesies(tokens, members) {
  let index = skipPhrases(tokens, 0, COURTESIES);
  while (index < tokens.length) {
    const isDecoration = tokens[index].kind === 'emoji' && (index > 0 || !matchPhraseAt(tokens, 0, ANSWER_EMOJI));
    const end = isDecoration ? index + 1 : members.matchNameAt(tokens, index)?.end;
    if (end === undefined) break;
    index = skipPhrases(tokens, end, COURTESIES);
  }
  return index;
}

/** Matches "Thanks Dana 🙏", but not a bare name or "👍", which can answer. */
function isCourtesy({ tokens, clauses }, members) {
  if (clauses.length === 1 && matchPhraseAt(tokens, 0, GRATITUDE_OPENINGS)) return true;
  if (tokens.length === 0 || skipCourtesies(tokens, members) < tokens.length) return false;
  return members.matchNameAt(tokens, 0)?.end !== tokens.length;
}

/** Matches "following", "no idea" and "thanks", but not "not sure, I think it's at 5". */
function isNonAnswer(post, members) {
  const cues = findAnswerCues(post);
  return ((cues.has('echo') || cues.has('ignorance')) && !cues.has('guess')) || isCourtesy(post.message, members);
}

/** Matches "great" after "I'll check". */
function acknowledgesNonAnswer(post, previous) {
  if (post.message.tokens.length > 1) return false;
  return findAnswerCues(post).has('thanks') && findAnswerCues(previous).has('ignorance');
}

/** "מה-6" only looks like a question word. */
const isAsking = ({ isQuestion, hasQuestionMark, tokens }) =>
  hasQuestionMark || (isQuestion && !tokens[0].separator.includes('-'));
const isOnlyQuestion = (post) => post.hasQuestion && post.message.sentences.every(isAsking);

function isOnlyGreeting(question, post) {
  const givesTime = question.type === 'time' && post.message.dates.length > 0;
  return post.isGreeting && !givesTime && !saysYesOrNo(post) && measureOverlap(question, post) === 0;
}

/** Matches "It's Wednesday, not Tuesday" after a `question` that is about neither a time nor a place. */
function isUnrequestedEventUpdate({ type, sentence }, post) {
  if (type === 'time' || type === 'place' || sentence.dates.length > 0) return false;
  return post.message.dates.length > 0 && isCitedByEvent(post);
}

/** Matches "They start on Monday" after "When can they start?": a date with no term that `question` lacks. */
function givesRequestedTime({ type, sentence }, { message: { dates, sentences } }) {
  return type === 'time' && dates.length > 0 && sentences[0].terms.every((term) => sentence.terms.includes(term));
}

/** Matches "Is it the blue one?" and "זה לא של דנה?", which are about the thing that `question` looks for. */
function isFollowUpQuestion({ cues }, { message: { tokens } }) {
  return cues.has('search') && findPhrase(tokens.slice(0, 2), ANAPHORS)?.label === 'thing';
}

/** Tells whether `post` turns from `question` to another matter, which takes over the replies that follow. */
function changesSubject(question, post, decisionIndexes) {
  const { index, tokens, sentences } = post.message;
  if (post.hasQuestion && isAsking(sentences[0])) return !saysYesOrNo(post) && !isFollowUpQuestion(question, post);
  const isNews =
    post.newItemType ||
    decisionIndexes.has(index) ||
    isUnrequestedEventUpdate(question, post) ||
    matchPhraseAt(tokens, 0, SUBJECT_SHIFTS);
  if (!isNews || question.asksForChoice || question.cues.has('request') || saysYesOrNo(post)) return false;
  const offersHelp = post.keywords.some(({ item }) => item?.assignee === post.message.sender);
  if (
    (offersHelp && (question.cues.has('search') || hasPhrase(tokens, BACK_REFERENCES))) ||
    givesRequestedTime(question, post)
  )
    return false;
  const isShared = (keyword) =>
    keyword.kind !== 'verb' && keyword.kind !== 'subject' && post.keywords.includes(keyword);
  return !question.post.keywords.some(isShared);
}

/** Returns the statements of the next days that repeat a keyword of the question. */
export function listLateStatements({ post, keywords }, members) {
  const isInRange = (later) =>
    later.message.index - post.message.index <= MAX_LATE_ANSWER_DISTANCE &&
    getDelayMs(post, later) <= MAX_LATE_ANSWER_DELAY_MS;
  const statements = [];
  for (const { posts } of keywords) {
    const startIndex = posts.indexOf(post) + 1;
    for (let index = startIndex; startIndex > 0 && index < posts.length && isInRange(posts[index]); index++) {
      const later = posts[index];
      if (!statements.includes(later) && !isOnlyQuestion(later) && !isNonAnswer(later, members)) statements.push(later);
    }
  }
  return statements;
}

/**
 * @param {{ posts: object[], members: object, decisionIndexes: Set<number> }} context
 * @returns {Replies}
 */
export function findReplies(question, { posts, members, decisionIndexes }, maxDistance = MAX_REPLY_DISTANCE) {
  const following = listFollowingPosts(question.post, posts, maxDistance, MAX_REPLY_DELAY_MS);
  const statements = [];
  const direct = [];
  let isOnSubject = true;
  for (const post of following) {
    if (post.message.sender === question.post.message.sender) continue;
    const isIrrelevant = !isOnSubject && statements.length > 0 && !refersToQuestion(question, post, members);
    if (isIrrelevant || isNonAnswer(post, members)) continue;
    isOnSubject &&= !changesSubject(question, post, decisionIndexes);
    if (isOnlyQuestion(post) || acknowledgesNonAnswer(post, posts[post.message.index - 1])) continue;
    statements.push(post);
    if (isOnSubject && !isOnlyGreeting(question, post)) direct.push(post);
    isOnSubject &&= direct.length < MAX_DIRECT_REPLY_COUNT;
  }
  return { following, statements, direct };
}
