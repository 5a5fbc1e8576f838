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
import { NEGATIONS, OWN_VERDICTS } from './cues.js';
import { getStance, isAgreement, isNumber, isSameNumber } from './discussion.js';
import { listAnnouncingCues } from './statements.js';

const MAX_SENDER_COUNT = 3;
export const MIN_SUPPORTER_COUNT = 2;
const NEAR_POST_COUNT = 6;
const MAX_NEAR_DELAY_MS = 18 * HOUR_MS;
export const REACTION_COUNT = 2;
const MAX_VOTE_TOKEN_COUNT = 5;

function countSenders(posts) {
  if (posts.length <= 1) return posts.length;
  return Math.min(new Set(posts.map((post) => post.message.sender)).size, MAX_SENDER_COUNT);
}

export const isOwnVerdict = (sentence) => matchPhraseAt(removePreamble(sentence), 0, OWN_VERDICTS) !== null;

const isRestrictive = ({ cues, content }) => cues.has('contrast') || hasPhrase(content, NEGATIONS);
const hasLaughter = (post) => hasPhrase(post.message.tokens, LAUGHTER);
/** A longer reply laughs at its own joke. */
const isOnlyLaughter = (post) => post.message.terms.length <= 1 && hasLaughter(post);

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
    hasContrast: isRestrictive(statement) || cues.has('replacement'),
    hasLaughter: hasLaughter(post),
    messageLength: measureLength(sentence.message),
    hasNoKeyword: keywords.length === 0 && !statesAmount(content),
    hasNoun: keywords.some(isNoun),
    // The day on which a rule takes effect makes it no event.
    hasDate: !cues.has('onset') && content.some(({ date }) => date && date.kind !== 'time'),
    isEventDate: isCitedByEvent(post) && content.some((token) => token.date),
  };
}

/** Returns the features that show a choice being weighed before `statement`. */
export function describeDeliberation(statement, keywords, discussion, offers) {
  const { content } = statement;
  const { post, preceding, precedingInThread } = discussion;
  const number = content.find(isNumber);
  const optionTerms = collectTerms(content);
  const isOption = (token) => (token.term ? optionTerms.includes(token.term) : number && isSameNumber(token, number));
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
  const acceptsObjections = isRestrictive(statement);
  const isSupport = (earlier) => isAgreement(earlier) || (acceptsObjections && getStance(earlier) === 'objection');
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
export function describeReception(form, keywords, { following, replies }, statementsByPost) {
  const closesDiscussion = (post) => statementsByPost.get(post)?.some(({ content }) => content.length === 0);
  const isCounterProposal = (post) =>
    statementsByPost.get(post)?.some(({ cues }) => cues.has('proposal')) &&
    !keywords.some((keyword) => post.keywords.includes(keyword));
  // The agreement that follows another proposal is for that one.
  const endIndex = replies.findIndex(isCounterProposal);
  const supportCount = countSenders((endIndex === -1 ? replies : replies.slice(0, endIndex)).filter(isAgreement));
  const isOpposed = replies.some((reply) => getStance(reply) === 'objection');
  const isAccepted = form === 'proposal' && !isOpposed && supportCount > 0;
  return {
    supportCount,
    isOpposed,
    isLaughedAt: replies.slice(0, REACTION_COUNT).some(isOnlyLaughter),
    isSupportedProposal: isAccepted && supportCount >= MIN_SUPPORTER_COUNT,
    isClosedProposal: isAccepted && following.some(closesDiscussion),
  };
}
