import { hasPhrase } from '../text/phrases.js';
import { HOUR_MS, MINUTE_MS } from '../text/time.js';
import { LAUGHTER, SECOND_PERSON } from '../threads/cues.js';
import { measureLength } from '../threads/passages.js';
import { getDelayMs } from '../threads/posts.js';
import { removePreamble } from '../threads/wording.js';
import { getAnswerForm, isTerse } from './answers.js';
import { INVERSIONS, THIRD_PERSON } from './cues.js';
import { opensWithInversion } from './inversion.js';
import { findAnswerCues, measureOverlap } from './replies.js';

const CERTAIN_SIGNS = ['questionMark', 'inversion'];
const DISQUALIFYING_FEATURES = [
  'isRhetorical',
  'isEmphatic',
  'hasLaughter',
  'isRequest',
  'isAssignedTodo',
  'asksForChoice',
];
const EMPHATIC_PUNCTUATION = /\?\?|\?!|!\?/;
const SUBJECT_TOKEN_COUNT = 3;
const MAX_SILENCE_MS = 3 * HOUR_MS;
const PROMPT_DELAY_MS = 5 * MINUTE_MS;

function measurePromptness(post, reply) {
  return Math.log(MAX_SILENCE_MS / Math.min(getDelayMs(post, reply) + PROMPT_DELAY_MS, MAX_SILENCE_MS));
}

function measureMaxOverlap(question, posts) {
  return posts.reduce((maxOverlap, post) => Math.max(maxOverlap, measureOverlap(question, post)), 0);
}

/** Matches "we have a tree?", which expresses surprise. Hebrew has no other word order for questions. */
function isDeclarative({ sentence, tokens, type, cues }) {
  if (sentence.language !== 'en' || type !== 'polar' || cues.size > 0) return false;
  return (
    !hasPhrase(tokens, INVERSIONS) && !sentence.clauses.some((clause) => opensWithInversion(removePreamble(clause)))
  );
}

/** Returns the features that tell a real question to the group from banter, and whether `replies` answer it. */
export function describeQuestion(
  question,
  { following, statements, direct, late },
  { chat: { members }, banterLevel },
) {
  const { post, sentence, tokens, cues, sign, type, keywords } = question;
  const { message } = post;
  const [first, ...others] = direct;
  const followUp = following.find(
    ({ message: { sender, index } }) => sender === message.sender && index > statements[0]?.message.index,
  );
  const namesMemberAt = (index) => members.matchNameAt(tokens, index) !== null;
  const isPromptFit = (reply) =>
    getDelayMs(post, reply) < MAX_SILENCE_MS && getAnswerForm(question, reply, members) === 'fitting';
  return {
    banterLevel,
    type,
    isInquiry: cues.has('inquiry'),
    hasAlternative: cues.has('alternative'),
    isEitherOrQuestion: cues.has('alternative') && CERTAIN_SIGNS.includes(sign) && !question.asksForChoice,
    isRhetorical: cues.has('rhetorical'),
    isRequest: cues.has('request'),
    sign,
    isCertainQuestion: CERTAIN_SIGNS.includes(sign),
    isUnmarkedWhClause: !sentence.hasQuestionMark && type !== 'polar' && !cues.has('inquiry'),
    isEmphatic: EMPHATIC_PUNCTUATION.test(sentence.text),
    hasSecondPerson: hasPhrase(tokens, SECOND_PERSON),
    hasThirdPerson: hasPhrase(tokens.slice(0, SUBJECT_TOKEN_COUNT), THIRD_PERSON),
    isDeclarative: isDeclarative(question),
    asksForChoice: question.asksForChoice,
    hasLaughter: hasPhrase(message.tokens, LAUGHTER),
    addressesMember: message.text.includes('@') || namesMemberAt(0) || namesMemberAt(tokens.length - 1),
    length: measureLength(sentence),
    keywordCount: Math.log1p(keywords.length),
    hasContext: message.sentences.length > 1,
    hasSubjectNoun: keywords.some((keyword) => keyword.kind === 'subjectNoun'),
    isAssignedTodo: post.keywords.some(({ item }) => item?.assignee || item?.assignedToAll),
    isFollowedByTodo: following[0]?.newItemType === 'todo',
    firstReplyForm: first ? getAnswerForm(question, first, members) : 'none',
    promptness: first ? measurePromptness(post, first) : 0,
    isFirstReplyInPassage: first?.passage === post.passage,
    isFirstReplyTerse: Boolean(first) && isTerse(first),
    indirectPromptness: !first && statements.length > 0 ? measurePromptness(post, statements[0]) : 0,
    laterReplyFits: others.some(isPromptFit),
    replyOverlap: Math.sqrt(measureMaxOverlap(question, statements)),
    lateOverlap: measureMaxOverlap(question, late),
    askerThanks: Boolean(followUp) && findAnswerCues(followUp).has('thanks'),
    askerContinues: followUp?.passage === post.passage,
  };
}

/** Tells whether a question has no reply, and nothing in its wording suggests a joke, a request or a proposal. */
export function isPlainlyOpen(features) {
  return features.firstReplyForm === 'none' && !DISQUALIFYING_FEATURES.some((name) => features[name]);
}
