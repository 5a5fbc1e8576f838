// Tells from a question's features the cases in which it is open whatever its score.
import { isShortChat } from '../threads/posts.js';
import { asksAboutAnnouncement, FACT_TYPES } from './referents.js';

/** These suggest a joke, a request or a proposal. */
const DISQUALIFYING_FEATURES = [
  'isRhetorical',
  'isEmphatic',
  'hasLaughter',
  'isRequest',
  'isAssignedTodo',
  'asksForChoice',
];
/** These mark a turn in a running conversation, rather than a new matter for the group. */
const FOLLOW_UP_FEATURES = [
  'hasSecondPerson',
  'hasThirdPerson',
  'addressesMember',
  'isDeclarative',
  'repeatsPrecedingPost',
];
const MIN_TOKEN_COUNT = 5;
const MIN_KEYWORD_COUNT = 3;
/** A busy chat has many brief questions that get an oblique answer. A chat of banter has few. */
const MIN_KEYWORD_COUNT_IN_BANTER = 2;
const MIN_BANTER_LEVEL = 0.5;

const hasAnyFeature = (features, names) => names.some((name) => features[name]);

/** Tells whether the first reply to a question of `type`, if there is one, has nothing in common with an answer. */
function lacksAnswer(type, { firstReply, laterReplyFits, askerContinues }) {
  if (!firstReply) return true;
  const { firstReplyForm, firstReplyTellsNews, firstReplySharesKeyword, isFirstReplyInPassage } = firstReply;
  if (firstReplyForm !== 'other' || firstReplySharesKeyword || laterReplyFits || askerContinues) return false;
  // Any wording can answer "how" or "why".
  return (
    firstReplyTellsNews ||
    (type !== 'open' && !isFirstReplyInPassage && (FACT_TYPES.includes(type) || !firstReply.isFirstReplyTerse))
  );
}

/** Matches a detailed question to the whole group, such as "Does anyone know if the pool opens on Sundays?". */
function isDetailedInquiry({ tokens, keywords }, wording, banterLevel) {
  const { isCertainQuestion, isInquiry, asksAnyone, isPractical, isEitherOrQuestion } = wording;
  const minKeywordCount = banterLevel >= MIN_BANTER_LEVEL ? MIN_KEYWORD_COUNT_IN_BANTER : MIN_KEYWORD_COUNT;
  return (
    isCertainQuestion &&
    ((isInquiry && asksAnyone) || isPractical || isEitherOrQuestion) &&
    tokens.length >= MIN_TOKEN_COUNT &&
    keywords.length >= minKeywordCount &&
    !hasAnyFeature(wording, FOLLOW_UP_FEATURES)
  );
}

/** Tells whether nothing but their timing connects the next posts to a question. */
function isIgnored({ firstReply, replyOverlap, askerThanks, isFollowedByTodo }) {
  if (replyOverlap > 0 || askerThanks || isFollowedByTodo) return false;
  if (!firstReply) return true;
  const { firstReplyForm, firstReplyTellsNews, firstReplySharesKeyword } = firstReply;
  return (
    !firstReplySharesKeyword && (firstReplyForm === 'other' || (firstReplyForm === 'responsive' && firstReplyTellsNews))
  );
}

/** Tells the cases that need no model: nothing like an answer followed, and `question` is evidently in earnest. */
export function isPlainlyOpen(question, { wording, reception }, { posts, banterLevel }) {
  const isPlainQuestion = !hasAnyFeature(wording, DISQUALIFYING_FEATURES);
  // The model takes a prompt post for an answer, but in a running conversation one follows every question.
  if (isPlainQuestion && isDetailedInquiry(question, wording, banterLevel) && isIgnored(reception)) return true;
  if (!lacksAnswer(question.type, reception) || reception.isLaughedAt) return false;
  if (reception.isEchoed) return true;
  const isInterrupted = wording.isInquiry && reception.firstReply?.firstReplyTellsNews;
  const asksForDetail =
    wording.followsAnnouncement &&
    wording.sign === 'questionMark' &&
    !wording.isDeclarative &&
    asksAboutAnnouncement(question, posts);
  return isPlainQuestion && (isShortChat(posts) || isInterrupted || asksForDetail);
}
