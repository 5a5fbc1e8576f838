import { hasPhrase, matchPhraseAt } from '../text/phrases.js';
import { LAUGHTER, SECOND_PERSON } from '../threads/cues.js';
import { measureLength } from '../threads/passages.js';
import { isNoun } from '../threads/keywords.js';
import { isCitedByEvent } from '../threads/posts.js';
import { removePreamble } from '../threads/wording.js';
import { statesAmount } from './content.js';
import { ALTERNATIVE_WORDS, OWN_VERDICTS } from './cues.js';
import { getStance, isAgreement } from './discussion.js';
import { getForm, listAnnouncingCues } from './statements.js';

const EXPLICIT_FORMS = ['verdict', 'choice', 'ruling'];
const MAX_SENDER_COUNT = 3;
const MIN_SUPPORTER_COUNT = 2;
const NEAR_POST_COUNT = 5;
const REACTION_COUNT = 2;

function countSenders(posts) {
  return Math.min(new Set(posts.map((post) => post.message.sender)).size, MAX_SENDER_COUNT);
}

/** Returns the features of the wording of `statement`, whose content has `keywords`. */
export function describeWording(statement, keywords) {
  const { sentence, cues, content } = statement;
  const form = getForm(statement);
  const announcingCueCount = listAnnouncingCues(statement).length;
  return {
    form,
    isAnnouncement: announcingCueCount > 0,
    hasSeveralCues: announcingCueCount > 1,
    isConclusion: statement.isConclusion,
    isQuestion: sentence.isQuestion && form !== 'proposal',
    hasDoubt: cues.has('doubt'),
    isPersonal: cues.has('personal') || matchPhraseAt(removePreamble(sentence), 0, OWN_VERDICTS) !== null,
    hasSecondPerson: hasPhrase(content, SECOND_PERSON),
    hasContrast: cues.has('contrast') || cues.has('replacement'),
    hasLaughter: hasPhrase(sentence.message.tokens, LAUGHTER),
    messageLength: measureLength(sentence.message),
    hasNoKeyword: keywords.length === 0,
    hasNoun: keywords.some(isNoun),
    hasDate: content.some((token) => token.date),
  };
}

/** Returns the features that show a choice being weighed before `statement`, or accepted after it. */
export function describeDiscussion(statement, keywords, discussion, statementsByIndex) {
  const { preceding, precedingInThread, following, replies } = discussion;
  const repeatsContent = (post) =>
    keywords.some((keyword) => keyword.kind !== 'name' && post.keywords.includes(keyword));
  const offersChoice = (post) =>
    post.message.kind === 'poll' ||
    statementsByIndex[post.message.index].some(({ cues }) => cues.has('proposal')) ||
    hasPhrase(post.message.tokens, ALTERNATIVE_WORDS);
  const closesDiscussion = (post) => statementsByIndex[post.message.index].some(({ content }) => content.length === 0);
  const isProposal = getForm(statement) === 'proposal';
  const supportCount = countSenders(replies.filter(isAgreement));
  const isOpposed = replies.some((reply) => getStance(reply) === 'objection');
  return {
    echoCount: countSenders(preceding.filter(repeatsContent)),
    repeatsOfferedChoice: preceding.some((post) => repeatsContent(post) && offersChoice(post)),
    followsOfferedChoice: precedingInThread.some(offersChoice),
    priorSupportCount: countSenders(precedingInThread.slice(-NEAR_POST_COUNT).filter(isAgreement)),
    supportCount,
    isOpposed,
    isLaughedAt: replies.slice(0, REACTION_COUNT).some((reply) => hasPhrase(reply.message.tokens, LAUGHTER)),
    isSupportedProposal: isProposal && !isOpposed && supportCount >= MIN_SUPPORTER_COUNT,
    isClosedProposal: isProposal && !isOpposed && supportCount > 0 && following.some(closesDiscussion),
  };
}

/** Tells the plain cases, which need no discussion around them: "We decided…", or a proposal that several accept. */
export function isExplicitDecision({ wording, discussion }) {
  const { form, isQuestion, hasDoubt, isPersonal, hasLaughter, hasNoKeyword, hasDate } = wording;
  if (hasLaughter || discussion.isLaughedAt || hasNoKeyword) return false;
  // An accepted proposal with a date is an event.
  if (discussion.isSupportedProposal || discussion.isClosedProposal) return !hasDate;
  return EXPLICIT_FORMS.includes(form) && !isQuestion && !hasDoubt && !isPersonal;
}

/** Matches what suffices in a short chat: a proposal that one member accepts, a rule, or a summing-up of the replies. */
export function isLikelyDecision({ wording, discussion }, { content }, post) {
  const { form, isQuestion, isConclusion, hasDoubt, isPersonal, hasLaughter, hasNoKeyword, hasDate } = wording;
  const { isLaughedAt, isOpposed, supportCount, priorSupportCount, echoCount, followsOfferedChoice } = discussion;
  if (hasLaughter || isLaughedAt || isQuestion || hasDoubt || isOpposed || isCitedByEvent(post)) return false;
  if (hasNoKeyword && !statesAmount(content)) return false;
  const followsDiscussion = priorSupportCount > 0 || followsOfferedChoice;
  if (form === 'proposal') return !hasDate && (supportCount > 0 || (isConclusion && !post.hasQuestion));
  if (isPersonal) return false;
  if (form === 'rule') return true;
  // "It stays" says nothing outside the chat.
  if (hasDate || (form === 'outcome' && content.filter((token) => token.term).length <= 1)) return false;
  return form === 'conclusion'
    ? followsDiscussion && (echoCount > 0 || hasNoKeyword)
    : followsDiscussion || echoCount > 0;
}
