import { isSuggestion } from '../questions/answers.js';
import { hasPhrase, matchPhraseAt } from '../text/phrases.js';
import { collectTerms, sharesTerm } from '../text/spans.js';
import { HOUR_MS } from '../text/time.js';
import { LAUGHTER, SECOND_PERSON } from '../threads/cues.js';
import { isNoun, sharesKeyword } from '../threads/keywords.js';
import { measureLength } from '../threads/passages.js';
import { getDelayMs, isCitedByEvent, listFollowingPosts } from '../threads/posts.js';
import { skipPreamble } from '../threads/wording.js';
import { statesAmount } from './content.js';
import { NEGATIONS, OWN_VERDICTS } from './cues.js';
import { getStance, isAgreement, isNumber, isSameNumber, MAX_REPLY_DISTANCE } from './discussion.js';
import { listAnnouncingCues } from './statements.js';

const MAX_SENDER_COUNT = 3;
export const MIN_SUPPORTER_COUNT = 2;
const NEAR_POST_COUNT = 6;
const MAX_NEAR_DELAY_MS = 18 * HOUR_MS;
const MAX_REPLY_DELAY_MS = 6 * HOUR_MS;
export const REACTION_COUNT = 2;
const MAX_VOTE_TOKEN_COUNT = 5;

function addSender(senderIndexes, { senderIndex }) {
  if (senderIndexes.length < MAX_SENDER_COUNT && !senderIndexes.includes(senderIndex)) senderIndexes.push(senderIndex);
}

export const isOwnVerdict = ({ tokens }) => matchPhraseAt(tokens, skipPreamble(tokens), OWN_VERDICTS) !== null;

const isDay = ({ date }) => date !== null && date.kind !== 'time';
const isDate = ({ date }) => date !== null;
const isRestrictive = ({ cues, content }) => cues.contrast || hasPhrase(content, NEGATIONS);
const hasLaughter = (post) => hasPhrase(post.message.tokens, LAUGHTER);
/** A longer reply laughs at its own joke. */
const isOnlyLaughter = (post) => post.message.terms.length <= 1 && hasLaughter(post);

/** Returns the features of the wording of `statement`, whose content has `keywords`. */
export function describeWording(statement, keywords, post) {
  const { sentence, cues, content, conclusion } = statement;
  const announcingCues = listAnnouncingCues(statement);
  const form = announcingCues[0] ?? (cues.proposal ? 'proposal' : 'conclusion');
  return {
    form,
    isAnnouncement: announcingCues.length > 0,
    hasSeveralCues: announcingCues.length > 1,
    isConclusion: conclusion !== null,
    conclusion,
    isQuestion: sentence.isQuestion && form !== 'proposal',
    hasDoubt: cues.doubt,
    isPersonal: cues.personal || isOwnVerdict(sentence),
    hasSecondPerson: hasPhrase(content, SECOND_PERSON),
    hasContrast: isRestrictive(statement) || cues.replacement,
    hasLaughter: hasLaughter(post),
    messageLength: measureLength(sentence.message),
    hasNoKeyword: keywords.length === 0 && !statesAmount(content),
    hasNoun: keywords.some(isNoun),
    // The day on which a rule takes effect makes it no event.
    hasDate: !cues.onset && sentence.dates.length > 0 && content.some(isDay),
    isEventDate: sentence.dates.length > 0 && content.some(isDate) && isCitedByEvent(post),
  };
}

/** Tells whether a short clause of `post` says little more than the option with `optionTerms` and any `number`. */
function isVote(post, optionTerms, number) {
  const { message } = post;
  if (!number && !sharesTerm(optionTerms, message.terms)) return false;
  const isOption = (token) => (token.term ? optionTerms.includes(token.term) : number && isSameNumber(token, number));
  const namesOption = ({ tokens, terms }) =>
    tokens.length <= MAX_VOTE_TOKEN_COUNT && tokens.filter(isOption).length >= Math.max(terms.length - 1, 1);
  return message.clauses.some(namesOption) && (!post.hasQuestion || isSuggestion(post));
}

const isNotName = ({ kind }) => kind !== 'name';

/** Returns the features that show a choice being weighed before `statement`. */
export function describeDeliberation(statement, keywords, { post, preceding }, offerFlags) {
  const number = statement.content.find(isNumber);
  const optionTerms = collectTerms(statement.content);
  const optionKeywords = keywords.filter(isNotName);
  const acceptsObjections = isRestrictive(statement);
  const echoSenders = [];
  const voters = [];
  const supporters = [];
  let repeatsOfferedChoice = false;
  let followsOfferedChoice = false;
  let followsOwnQuestion = false;
  for (let distance = preceding.length; distance > 0; distance--) {
    const earlier = preceding[preceding.length - distance];
    const isOffer = offerFlags[earlier.index] === 1;
    if (sharesKeyword(optionKeywords, earlier.keywords)) {
      addSender(echoSenders, earlier);
      repeatsOfferedChoice ||= isOffer;
    }
    followsOfferedChoice ||= isOffer && earlier.thread === post.thread;
    if (distance > NEAR_POST_COUNT || getDelayMs(earlier, post) > MAX_NEAR_DELAY_MS) continue;
    if (earlier.senderIndex === post.senderIndex)
      followsOwnQuestion ||= distance > MIN_SUPPORTER_COUNT && (earlier.hasQuestion || isOffer);
    else if (isVote(earlier, optionTerms, number)) addSender(voters, earlier);
    if (isAgreement(earlier) || (acceptsObjections && getStance(earlier) === 'objection'))
      addSender(supporters, earlier);
  }
  return {
    echoCount: echoSenders.length,
    voteCount: voters.length,
    priorSupportCount: supporters.length,
    repeatsOfferedChoice,
    followsOfferedChoice,
    followsOwnQuestion,
  };
}

/** Returns the posts after `post`, up to a question or a suggestion that takes over the "yes" that follows it. */
export function listResponses(post, posts) {
  const following = listFollowingPosts(post, posts, MAX_REPLY_DISTANCE, MAX_REPLY_DELAY_MS);
  for (let index = 0; index < following.length; index++) {
    const next = following[index];
    if (next.hasQuestion && (next.thread !== post.thread || isSuggestion(next))) return following.slice(0, index);
  }
  return following;
}

const isProposal = ({ cues }) => cues.proposal;
const isBareClosure = ({ content }) => content.length === 0;

/** Returns the features that show how the `responses` to `post` took its statement of `form`. */
export function describeReception(form, keywords, post, responses, statementsByIndex) {
  const supporters = [];
  let replyCount = 0;
  let isOpposed = false;
  let isLaughedAt = false;
  let isClosed = false;
  // The agreement that follows another proposal is for that one.
  let hasCounterProposal = false;
  for (const response of responses) {
    const statements = statementsByIndex[response.index];
    if (statements?.some(isBareClosure)) isClosed = true;
    if (response.senderIndex === post.senderIndex) continue;
    if (statements?.some(isProposal) && !sharesKeyword(keywords, response.keywords)) hasCounterProposal = true;
    const stance = getStance(response);
    if (stance === 'agreement' && !hasCounterProposal && isAgreement(response)) addSender(supporters, response);
    isOpposed ||= stance === 'objection';
    isLaughedAt ||= replyCount < REACTION_COUNT && isOnlyLaughter(response);
    replyCount++;
  }
  const supportCount = supporters.length;
  const isAccepted = form === 'proposal' && !isOpposed && supportCount > 0;
  return {
    supportCount,
    isOpposed,
    isLaughedAt,
    isSupportedProposal: isAccepted && supportCount >= MIN_SUPPORTER_COUNT,
    isClosedProposal: isAccepted && isClosed,
  };
}
