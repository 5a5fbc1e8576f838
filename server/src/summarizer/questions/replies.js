// Tells what a post after a question does.
import { addFlags, collectFlags } from '../text/flags.js';
import { findPhrase, hasPhrase, matchPhraseAt, skipPhrases } from '../text/phrases.js';
import { isCitedByEvent } from '../threads/posts.js';
import {
  ANAPHORS,
  ANSWER_CUES,
  ANSWER_EMOJI,
  ANSWER_OPENINGS,
  BACK_REFERENCES,
  COURTESIES,
  GRATITUDE_OPENINGS,
  NO_ANSWER_CUES,
  POLAR_ENDINGS,
} from './cues.js';
import { measureOverlap } from './overlap.js';

/** A longer message that says "not sure" or "good question" usually goes on to answer. */
const MAX_CUE_MESSAGE_TOKEN_COUNT = 12;
const MAX_GREETING_TOKEN_COUNT = 2;
const MAX_EXISTENTIAL_TOKEN_COUNT = 3;
const MAX_QUALIFIED_ANSWER_TOKEN_COUNT = 4;
const ECHO_CUES = addFlags(NO_ANSWER_CUES, ['echo']);

export function addressesAsker({ post }, { message: { tokens } }, members) {
  return tokens.length > 0 && members.matchNameAt(tokens, 0)?.sender === post.message.sender;
}

/** Returns the Flags of ANSWER_CUES in `post`. A long post has none. */
export function findAnswerCues({ message: { text, tokens } }) {
  if (text === '+1') return ECHO_CUES;
  return tokens.length <= MAX_CUE_MESSAGE_TOKEN_COUNT ? collectFlags(tokens, ANSWER_CUES) : NO_ANSWER_CUES;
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
  if (sentences.length === 0) return false;
  const first = sentences[0];
  if (opensWithYesOrNo(first) || endsWithYesOrNo(first)) return true;
  const isLeadIn = sentences.length > 1 && (first.isQuestion || first.tokens.length <= MAX_GREETING_TOKEN_COUNT);
  return isLeadIn && opensWithYesOrNo(sentences[1]);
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
  if (matchPhraseAt(tokens, 0, GRATITUDE_OPENINGS) && clauses.length === 1) return true;
  if (tokens.length === 0 || skipCourtesies(tokens, members) < tokens.length) return false;
  return members.matchNameAt(tokens, 0)?.end !== tokens.length;
}

/** Matches "following", "no idea" and "thanks", but not "not sure, I think it's at 5". */
export function isNonAnswer(post, members) {
  const cues = findAnswerCues(post);
  return ((cues.echo || cues.ignorance) && !cues.guess) || isCourtesy(post.message, members);
}

/** Matches "great" after "I'll check". */
export function acknowledgesNonAnswer(post, previous) {
  if (post.tokenCount > 1) return false;
  return findAnswerCues(post).thanks && findAnswerCues(previous).ignorance;
}

/** "מה-6" only looks like a question word. */
const isAsking = ({ isQuestion, hasQuestionMark, tokens }) =>
  hasQuestionMark || (isQuestion && !tokens[0].separator.includes('-'));
export const isOnlyQuestion = (post) => post.hasQuestion && post.message.sentences.every(isAsking);

export function isOnlyGreeting(question, post) {
  if (!post.isGreeting) return false;
  const givesTime = question.type === 'time' && post.message.dates.length > 0;
  return !givesTime && !saysYesOrNo(post) && measureOverlap(question, post) === 0;
}

/** Matches "It's Wednesday, not Tuesday" after a `question` that is about neither a time nor a place. */
function isUnrequestedEventUpdate({ type, sentence }, post) {
  if (post.items.length === 0 || type === 'time' || type === 'place' || sentence.dates.length > 0) return false;
  return post.message.dates.length > 0 && isCitedByEvent(post);
}

/** Matches "They start on Monday" after "When can they start?": a date with no term that `question` lacks. */
function givesRequestedTime({ type, sentence }, { message: { dates, sentences } }) {
  return type === 'time' && dates.length > 0 && sentences[0].terms.every((term) => sentence.terms.includes(term));
}

/** Matches "Is it the blue one?" and "זה לא של דנה?", which are about the thing that `question` looks for. */
function isFollowUpQuestion({ cues }, { message: { tokens } }) {
  return cues.search && findPhrase(tokens.slice(0, 2), ANAPHORS)?.label === 'thing';
}

/** Tells whether `post` turns from `question` to another matter, which takes over the replies that follow. */
export function changesSubject(question, post, decisionFlags) {
  const { tokens, sentences } = post.message;
  if (post.hasQuestion && isAsking(sentences[0])) return !saysYesOrNo(post) && !isFollowUpQuestion(question, post);
  const isNews =
    post.newItemType ||
    decisionFlags[post.index] === 1 ||
    isUnrequestedEventUpdate(question, post) ||
    post.opensWithShift;
  if (!isNews || question.asksForChoice || question.cues.request || saysYesOrNo(post)) return false;
  const offersHelp = post.items.some(({ assignee }) => assignee === post.message.sender);
  if (
    (offersHelp && (question.cues.search || hasPhrase(tokens, BACK_REFERENCES))) ||
    givesRequestedTime(question, post)
  )
    return false;
  const isShared = (keyword) =>
    keyword.kind !== 'verb' && keyword.kind !== 'subject' && post.keywords.includes(keyword);
  return !question.post.keywords.some(isShared);
}
