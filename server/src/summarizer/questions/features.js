import { hasPhrase, matchPhraseAt } from '../text/phrases.js';
import { HOUR_MS, MINUTE_MS } from '../text/time.js';
import { LAUGHTER, SECOND_PERSON } from '../threads/cues.js';
import { sharesKeyword } from '../threads/keywords.js';
import { measureLength } from '../threads/passages.js';
import { getDelayMs, listPrecedingPosts } from '../threads/posts.js';
import { removePreamble } from '../threads/wording.js';
import { getAnswerForm, isTerse, tellsNews } from './answer-forms.js';
import {
  INVERSIONS,
  NO_QUESTION_CUES,
  PRACTICAL_CUES,
  SURPRISED_OPENINGS,
  THIRD_PERSON,
  UNSPECIFIED_ADDRESSEES,
} from './cues.js';
import { opensWithInversion } from './inversion.js';
import { isEmphatic, isInquiry } from './question.js';
import { findAnswerCues } from './replies.js';

const CERTAIN_SIGNS = ['questionMark', 'inversion'];
const SUBJECT_TOKEN_COUNT = 3;
const NEIGHBOUR_COUNT = 3;
const MAX_SILENCE_MS = 3 * HOUR_MS;
const MIN_BOUNDARY_SCORE = -4;
const MAX_BOUNDARY_SCORE = 2;
const PROMPT_DELAY_MS = 5 * MINUTE_MS;

function measurePromptness(post, reply) {
  return Math.log(MAX_SILENCE_MS / Math.min(getDelayMs(post, reply) + PROMPT_DELAY_MS, MAX_SILENCE_MS));
}

/** Matches "we have a tree?" and "אין עוגה?", which express surprise. */
function isDeclarative({ sentence, tokens, type, cues }) {
  if (type !== 'polar' || cues !== NO_QUESTION_CUES) return false;
  // Hebrew has no other word order for questions.
  if (sentence.language === 'he') return matchPhraseAt(tokens, 0, SURPRISED_OPENINGS) !== null;
  return (
    !hasPhrase(tokens, INVERSIONS) && !sentence.clauses.some((clause) => opensWithInversion(removePreamble(clause)))
  );
}

/** Returns the features that tell a real question to the group from banter. */
export function describeQuestion(question, { chat: { members }, banterLevel, posts, getKeyword }) {
  const { post, sentence, tokens, cues, sign, type, keywords } = question;
  const { message } = post;
  const preceding = listPrecedingPosts(post, posts, NEIGHBOUR_COUNT, HOUR_MS);
  const hasKeyword = (span) => span.tokens.some(getKeyword);
  const namesMemberAt = (index) => members.matchNameAt(tokens, index) !== null;
  return {
    // "Does anyone know…" is in earnest even in a chat of jokes, where the next post more often ignores it.
    banterLevel: isInquiry(cues) ? 0 : banterLevel,
    inquiryBanterLevel: isInquiry(cues) ? banterLevel : 0,
    language: sentence.language,
    type,
    isInquiry: isInquiry(cues),
    asksAnyone: hasPhrase(tokens, UNSPECIFIED_ADDRESSEES),
    isPractical: hasPhrase(tokens, PRACTICAL_CUES),
    hasAlternative: cues.alternative,
    isEitherOrQuestion: cues.alternative && CERTAIN_SIGNS.includes(sign) && !question.asksForChoice,
    isRhetorical: cues.rhetorical,
    isRequest: cues.request,
    sign,
    isCertainQuestion: CERTAIN_SIGNS.includes(sign) || sign === 'inquiry',
    isUnmarkedWhClause: !sentence.hasQuestionMark && type !== 'polar' && !isInquiry(cues),
    isEmphatic: isEmphatic(sentence),
    hasSecondPerson: hasPhrase(tokens, SECOND_PERSON),
    hasThirdPerson: hasPhrase(tokens.slice(0, SUBJECT_TOKEN_COUNT), THIRD_PERSON),
    isDeclarative: isDeclarative(question),
    asksForChoice: question.asksForChoice,
    hasLaughter: hasPhrase(message.tokens, LAUGHTER),
    addressesMember: message.text.includes('@') || namesMemberAt(0) || namesMemberAt(tokens.length - 1),
    length: measureLength(sentence),
    keywordCount: Math.log1p(keywords.length),
    hasSubjectNoun: keywords.some((keyword) => keyword.kind === 'subjectNoun'),
    isAssignedTodo: post.items.some(({ assignee, assignedToAll }) => assignee || assignedToAll),
    opensTodo: post.newItemType === 'todo',
    hasName: keywords.some((keyword) => keyword.kind === 'name'),
    hasPreamble: tokens.length < sentence.tokens.length,
    hasSeveralClauses: sentence.clauses.length > 1 && sentence.clauses.filter(hasKeyword).length > 1,
    followsOwnSentence:
      sentence.index > 0 &&
      !isInquiry(cues) &&
      message.sentences.some((other) => other.index < sentence.index && hasKeyword(other)),
    precedesOwnSentence: sentence.index < message.sentences.length - 1,
    repeatsPrecedingPost: preceding.some((earlier) => sharesKeyword(keywords, earlier.keywords)),
    followsAnnouncement: preceding.some((earlier) => earlier.newItemType !== null),
    isAskerActive: preceding.some((earlier) => earlier.senderIndex === post.senderIndex),
  };
}

function describeFirstReply(question, reply, members) {
  const { post, type, cues } = question;
  const firstReplyForm = getAnswerForm(question, reply, members);
  return {
    firstReplyForm,
    lacksExpectedForm: firstReplyForm === 'other' && (type === 'polar' || (type !== 'open' && isInquiry(cues))),
    boundaryScore: Math.min(Math.max(reply.boundaryScore, MIN_BOUNDARY_SCORE), MAX_BOUNDARY_SCORE),
    promptness: measurePromptness(post, reply),
    isFirstReplyInPassage: reply.passage === post.passage,
    isFirstReplyTerse: isTerse(reply.message),
    firstReplyTellsNews: tellsNews(reply.message),
    firstReplySharesKeyword: sharesKeyword(post.keywords, reply.keywords),
  };
}

/** Returns the features that tell whether the Replies to `question` answer it. */
export function describeReplies(question, { following, firstStatement, direct, overlap, lateOverlap }, members) {
  const { post } = question;
  const next = following.length > 0 ? following[0] : null;
  const followUp =
    firstStatement &&
    following.find(({ senderIndex, index }) => senderIndex === post.senderIndex && index > firstStatement.index);
  const isLaterFit = (reply, index) =>
    index > 0 && getDelayMs(post, reply) < MAX_SILENCE_MS && getAnswerForm(question, reply, members) === 'fitting';
  return {
    firstReply: direct.length > 0 ? describeFirstReply(question, direct[0], members) : null,
    indirectPromptness: direct.length === 0 && firstStatement ? measurePromptness(post, firstStatement) : 0,
    replyCount: Math.log1p(direct.filter((reply) => reply.passage === post.passage).length),
    laterReplyFits: direct.some(isLaterFit),
    replyOverlap: Math.sqrt(overlap),
    lateOverlap,
    isFollowedByTodo: next?.newItemType === 'todo',
    isEchoed: Boolean(next) && findAnswerCues(next).echo,
    isLaughedAt: next?.message.terms.length === 0 && hasPhrase(next.message.tokens, LAUGHTER),
    drawsEmoji: next?.tokenCount > 0 && next.message.tokens.every(({ kind }) => kind === 'emoji'),
    askerThanks: Boolean(followUp) && findAnswerCues(followUp).thanks,
    askerContinues: followUp?.passage === post.passage,
  };
}
