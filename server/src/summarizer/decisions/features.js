import { isSuggestion } from '../questions/answers.js';
import { hasPhrase, matchPhraseAt } from '../text/phrases.js';
import { collectTerms } from '../text/spans.js';
import { HOUR_MS } from '../text/time.js';
import { LAUGHTER, SECOND_PERSON } from '../threads/cues.js';
import { isNoun } from '../threads/keywords.js';
import { measureLength } from '../threads/passages.js';
import { getDelayMs, isCitedByEvent } from '../threads/posts.js';
import { removePreamble } from '../threads/wording.js';
import { statesAmount } from './content.js';
import { CONGRATULATIONS, NEGATIONS, OWN_VERDICTS } from './cues.js';
import { getStance, isAgreement, isNumber, isSameNumber } from './discussion.js';
import { listAnnouncingCues } from './statements.js';

const EXPLICIT_FORMS = ['verdict', 'choice', 'ruling'];
const MAX_SENDER_COUNT = 3;
const MIN_SUPPORTER_COUNT = 2;
const NEAR_POST_COUNT = 6;
const MAX_NEAR_DELAY_MS = 18 * HOUR_MS;
const REACTION_COUNT = 2;
const MAX_VOTE_TOKEN_COUNT = 5;

function countSenders(posts) {
  if (posts.length <= 1) return posts.length;
  return Math.min(new Set(posts.map((post) => post.message.sender)).size, MAX_SENDER_COUNT);
}

const isOwnVerdict = (sentence) => matchPhraseAt(removePreamble(sentence), 0, OWN_VERDICTS) !== null;

const hasLaughter = (post) => hasPhrase(post.message.tokens, LAUGHTER);

/** Returns the features of the wording of `statement`, whose content has `keywords`. */
export function describeWording(statement, keywords, post) {
  const { sentence, cues, content, conclusion } = statement;
  const announcingCues = listAnnouncingCues(statement);
  const form = announcingCues[0] ?? (cues.has('proposal') ? 'proposal' : 'conclusion');
  return {
    form,
    isAnnouncement: announcingCues.length > 0,
    hasSeveralCues: announcingCues.length > 1,
    isConclusion: conclusion !== null,
    conclusion,
    isQuestion: sentence.isQuestion && form !== 'proposal',
    hasDoubt: cues.has('doubt'),
    isPersonal: cues.has('personal') || isOwnVerdict(sentence),
    hasSecondPerson: hasPhrase(content, SECOND_PERSON),
    hasContrast: cues.has('contrast') || cues.has('replacement'),
    hasLaughter: hasLaughter(post),
    messageLength: measureLength(sentence.message),
    hasNoKeyword: keywords.length === 0 && !statesAmount(content),
    hasNoun: keywords.some(isNoun),
    hasDate: content.some(({ date }) => date && date.kind !== 'time'),
    isEventDate: isCitedByEvent(post) && content.some((token) => token.date),
  };
}

/** Returns the features that show a choice being weighed before `statement`. */
export function describeDeliberation({ content, cues }, keywords, discussion, offers) {
  const { post, preceding, precedingInThread } = discussion;
  const number = content.find(isNumber);
  const terms = collectTerms(content);
  const isOption = (token) => (token.term ? terms.includes(token.term) : number && isSameNumber(token, number));
  const isRepeated = (keyword) => keyword.kind !== 'name' && keywords.includes(keyword);
  const namesOption = ({ tokens, terms }) =>
    tokens.length <= MAX_VOTE_TOKEN_COUNT &&
    tokens.some(isOption) &&
    tokens.filter(isOption).length >= Math.max(terms.length - 1, 1);
  const isVote = (earlier) =>
    earlier.message.sender !== post.message.sender &&
    earlier.message.clauses.some(namesOption) &&
    (!earlier.hasQuestion || isSuggestion(earlier));
  const offersChoice = (earlier) => offers.has(earlier);
  const isRestrictive = cues.has('contrast') || hasPhrase(content, NEGATIONS);
  const isSupport = (earlier) => isAgreement(earlier) || (isRestrictive && getStance(earlier) === 'objection');
  const echoes = preceding.filter((earlier) => earlier.keywords.some(isRepeated));
  const near = preceding.slice(-NEAR_POST_COUNT).filter((earlier) => getDelayMs(earlier, post) <= MAX_NEAR_DELAY_MS);
  return {
    echoCount: countSenders(echoes),
    voteCount: countSenders(near.filter(isVote)),
    priorSupportCount: countSenders(near.filter(isSupport)),
    repeatsOfferedChoice: echoes.some(offersChoice),
    followsOfferedChoice: precedingInThread.some(offersChoice),
    followsOwnQuestion: near
      .slice(0, -MIN_SUPPORTER_COUNT)
      .some(
        (earlier) => earlier.message.sender === post.message.sender && (earlier.hasQuestion || offersChoice(earlier)),
      ),
  };
}

/** Returns the features that show how the members took a statement of `form`. */
export function describeReception(form, keywords, { following, replies }, { statementsByPost, offers }) {
  const closesDiscussion = (post) => statementsByPost.get(post)?.some(({ content }) => content.length === 0);
  const isCounterProposal = (post) =>
    offers.has(post) && post.keywords.length > 0 && !keywords.some((keyword) => post.keywords.includes(keyword));
  const supportCount = countSenders(replies.filter((reply) => isAgreement(reply) && !isCounterProposal(reply)));
  const isOpposed = replies.some((reply) => getStance(reply) === 'objection');
  const isAccepted = form === 'proposal' && !isOpposed && supportCount > 0;
  return {
    supportCount,
    isOpposed,
    isLaughedAt: replies.slice(0, REACTION_COUNT).some(hasLaughter),
    isSupportedProposal: isAccepted && supportCount >= MIN_SUPPORTER_COUNT,
    isClosedProposal: isAccepted && following.some(closesDiscussion),
  };
}

/** Matches "I decided to cut my hair", a joke and a member's news, none of which the group discussed. */
export function isPrivateDecision({ sentence, cues }, { replies }, { deliberation, reception }) {
  if (deliberation.echoCount > 0 || deliberation.followsOfferedChoice) return false;
  const congratulates = ({ message }) => hasPhrase(message.tokens, CONGRATULATIONS);
  return (
    reception.isLaughedAt ||
    (isOwnVerdict(sentence) && !cues.has('contrast')) ||
    replies.slice(0, REACTION_COUNT).some(congratulates)
  );
}

/** Tells whether a statement announces a decision by its wording, or else takes up what others said or accept. */
export function hasEvidence({ wording: { form, conclusion }, deliberation, reception }) {
  const { echoCount, voteCount, priorSupportCount, repeatsOfferedChoice, followsOwnQuestion } = deliberation;
  const hasBacking = voteCount > 0 || (echoCount > 0 && priorSupportCount > 0);
  if (conclusion === 'approval') return true;
  switch (form) {
    case 'outcome':
      return echoCount + voteCount > 0;
    case 'proposal':
      return reception.supportCount > 0 || hasBacking || (conclusion !== null && echoCount > 0);
    case 'conclusion':
      return (
        (followsOwnQuestion && voteCount > 0) ||
        (repeatsOfferedChoice && conclusion !== 'unmarked') ||
        (conclusion === 'ending' && hasBacking)
      );
    default:
      return true;
  }
}

/** Matches a summing-up that repeats the option which several members named or accepted. */
function concludesVote({ wording, deliberation }) {
  const { echoCount, voteCount, priorSupportCount, repeatsOfferedChoice, followsOwnQuestion } = deliberation;
  if (wording.hasDate || wording.isEventDate || !(wording.isConclusion || wording.isAnnouncement)) return false;
  const namesOption = voteCount > 0 ? followsOwnQuestion || repeatsOfferedChoice : followsOwnQuestion && echoCount > 0;
  return namesOption && voteCount + priorSupportCount >= MIN_SUPPORTER_COUNT;
}

/** Tells the plain cases, which need no model: "We decided…", a proposal that several accept, or a vote's result. */
export function isExplicitDecision(features) {
  const { wording, reception } = features;
  const { form, isQuestion, hasDoubt, isPersonal, hasLaughter, hasNoKeyword, hasDate } = wording;
  if (hasLaughter || reception.isLaughedAt) return false;
  if (hasNoKeyword) return !isQuestion && !hasDoubt && concludesVote(features);
  // An accepted proposal with a date is an event.
  if (reception.isSupportedProposal || reception.isClosedProposal) return !hasDate && !wording.isEventDate;
  return (
    !isQuestion &&
    !hasDoubt &&
    !isPersonal &&
    (EXPLICIT_FORMS.includes(form) || wording.hasSeveralCues || concludesVote(features))
  );
}

/** Matches what suffices in a short chat: a proposal that one member accepts, a rule, or a summing-up of the replies. */
export function isLikelyDecision({ wording, deliberation, reception }) {
  const { form, isQuestion, isConclusion, hasDoubt, isPersonal, hasLaughter, hasNoKeyword, hasDate } = wording;
  const { priorSupportCount, echoCount, voteCount, followsOfferedChoice, followsOwnQuestion } = deliberation;
  const { isLaughedAt, isOpposed, supportCount } = reception;
  if (hasLaughter || isLaughedAt || isQuestion || hasDoubt || isOpposed) return false;
  if (form === 'rule') return !isPersonal && !hasNoKeyword;
  if (wording.isEventDate || (hasNoKeyword && voteCount === 0)) return false;
  const followsDiscussion = priorSupportCount > 0 || followsOfferedChoice || followsOwnQuestion;
  const isEchoed = echoCount + voteCount > 0;
  if (form === 'proposal') return !hasDate && (supportCount > 0 || (isConclusion && followsDiscussion));
  if (isPersonal) return false;
  if (wording.hasSeveralCues || (form === 'closure' && wording.hasContrast)) return true;
  if (hasDate) return false;
  // "Agreed, so much easier" only supports a proposal.
  const isReaction = form === 'conclusion' || (form === 'closure' && wording.conclusion === 'approval');
  return isReaction ? followsDiscussion && isEchoed : followsDiscussion || isEchoed;
}
