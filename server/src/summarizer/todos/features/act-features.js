import { findAmountIndex } from '../../acts/amounts.js';
import { MARKERS, SENDER_PRONOUNS } from '../../acts/cues.js';
import { findDeadline, isDeadline, listDueDates } from '../../acts/dates.js';
import { getListMarker } from '../../acts/enumeration.js';
import { NO_MARKERS } from '../../acts/markers.js';
import { getTaskNounKind } from '../../acts/task-nouns.js';
import { getLast, sliceRange } from '../../text/collections.js';
import { collectFlags } from '../../text/flags.js';
import { hasPhrase, matchPhraseAt } from '../../text/phrases.js';
import { HOUR_MS } from '../../text/time.js';
import { isDefiniteMarker, isPlainNumber } from '../../text/tokens.js';
import { isContinuation, isOffer, isShortChat, listFollowingTurns, listPrecedingTurns } from '../context.js';
import { FAULTS } from '../title-cues.js';
import { isLikely } from '../todo.js';

const SHORT_MESSAGE_LENGTH = 7;
const LONG_MESSAGE_LENGTH = 20;
const LOOKAHEAD_MESSAGE_COUNT = 120;
const MAX_RETRACTION_LENGTH = 2;
const SUPPLYING_VERB_CATEGORIES = ['bring', 'book', 'prepare', 'register'];
const ERRAND_VERB_CATEGORIES = [...SUPPLYING_VERB_CATEGORIES, 'buy', 'transport', 'handle'];
const HANDED_IN_KINDS = ['document', 'money', 'supply'];
const EXPLICIT_FORMS = ['call', 'everyone', 'polite', 'favor', 'assignment', 'need', 'promise', 'offer'];

const countMarkers = ({ utterances }, marker) =>
  utterances.reduce((count, { markerLabels }) => count + markerLabels.filter((other) => other === marker).length, 0);
const isConcrete = ({ lemma, category }) => lemma !== null && category !== 'other' && category !== 'unlisted';
const reportsResult = ({ markers, pastVerbs }) => markers.completion || markers.result || pastVerbs.some(isConcrete);
const isCommitment = (act) => act.type === 'commitment';
const isLikelyRequest = (act) => isLikely(act) && !isCommitment(act);
const isLikelyPromise = (act) => isLikely(act) && isCommitment(act);
const haveSameVerb = (left, right) => left.action.lemma !== null && left.action.lemma === right.action.lemma;
const isThanks = (turn) => turn.markers.thanks;
const isAssent = (turn) => turn.markers.assent;
const isAdviceRequest = (turn) => turn.markers.adviceRequest;
const isDismissal = (turn) => turn.markers.dismissal;

/** Tells whether one of the first two `turns` satisfies `isMatch`. */
const hasAdjacentTurn = (turns, isMatch) =>
  (turns.length > 0 && isMatch(turns[0])) || (turns.length > 1 && isMatch(turns[1]));

/**
 * Returns 'result' if the member who is to act, or else the sender, reports on the subject in a later conversation,
 * 'mention' if they only come back to it, or else null.
 */
function findLaterMention({ chat, turns }, { action, addressee, turn: { message } }) {
  const actor = addressee ?? message.sender;
  let kind = null;
  for (const term of action.terms) {
    for (const index of chat.termIndex.listMessageIndexes(
      term,
      message.index + 1,
      message.index + LOOKAHEAD_MESSAGE_COUNT,
    )) {
      const later = turns[index];
      if (later.message.sender !== actor || later.message.timeMs - message.timeMs <= HOUR_MS) continue;
      if (reportsResult(later)) return 'result';
      kind = 'mention';
    }
  }
  return kind;
}

/** Tells whether the member who is to act soon uses the same verb in the past tense. */
function isReportedLater({ chat, messageIndexesByPastVerb }, { type, action, addressee, turn: { message } }) {
  const actor = type === 'commitment' ? message.sender : addressee;
  const indexes = actor && isConcrete(action) && messageIndexesByPastVerb.get(action.lemma);
  if (!indexes) return false;
  const laterIndexes = sliceRange(indexes, message.index + 1, message.index + LOOKAHEAD_MESSAGE_COUNT / 2);
  return laterIndexes.some((index) => chat.messages[index].sender === actor);
}

/** Returns the due dates of `sentence` and of the sender's next sentence, which may open `nextTurn`. */
function listNearbyDates(sentence, nextTurn) {
  const { message, index } = sentence;
  const isContinued = nextTurn !== undefined && isContinuation(message, nextTurn.message);
  const next = message.sentences[index + 1] ?? (isContinued ? nextTurn.message.sentences[0] : null);
  return next?.dates.length > 0 ? [...listDueDates(sentence), ...listDueDates(next)] : listDueDates(sentence);
}

/** Tells whether `act` is a promise that replaces what its sentence calls off: "never mind, I'll bring plates". */
function isReplacement({ type, action: { clause } }) {
  const isCancellation = ({ index, tokens }) => index < clause.index && collectFlags(tokens, MARKERS).cancellation;
  return type === 'commitment' && clause.sentence.clauses.some(isCancellation);
}

/** Tells whether `act` is called off, or was sent to the wrong chat, for which the sender's bare "oops" is enough. */
function isDismissed(act, following) {
  const { utterance, turn } = act;
  const next = following.length > 0 ? following[0] : null;
  const isRetracted =
    next?.markers.retraction &&
    next.message.tokens.length <= MAX_RETRACTION_LENGTH &&
    isContinuation(turn.message, next.message);
  return isRetracted || following.some(isDismissal) || (utterance.markers.cancellation && !isReplacement(act));
}

function getSharedFeatures(context, act, following) {
  const { occasions } = context;
  const { action, utterance } = act;
  const { message, markers } = act.turn;
  const dates = listDueDates(action.clause);
  const nearbyDates = listNearbyDates(utterance.sentence, following[0]);
  const announcesEvent = occasions.isAnnouncement(action.clause);
  const laterMention = findLaterMention(context, act);
  const isNearEvent = occasions.isUnderDiscussion(message);
  const namesEvent =
    (utterance.markers.occasion && isNearEvent) || action.terms.some((term) => occasions.isUpcomingName(term, message));
  const isSupplyingVerb = SUPPLYING_VERB_CATEGORIES.includes(action.category);
  return {
    form: act.form,
    isExplicit: EXPLICIT_FORMS.includes(act.form),
    verb: action.category,
    isConcreteVerb: isConcrete(action),
    isSupplyingVerb,
    isErrandVerb: ERRAND_VERB_CATEGORIES.includes(action.category),
    isVagueOrEvent: action.isAnaphoric || (action.lemma !== null && !isConcrete(action)) || announcesEvent,
    hasTaskNoun: action.nounKind !== null,
    hasKnownNoun: action.nounKind !== null || action.tokens.some(getTaskNounKind),
    isListItem: message.sentences.length > 1 && getListMarker(action.clause) !== null,
    isAnaphoric: action.isAnaphoric,
    hasDefiniteObject: !action.isAnaphoric && action.tokens.slice(0, 2).some(isDefiniteMarker),
    hasQuantity: action.lemma !== null && action.tokens.some(isPlainNumber),
    suppliesNamedThing: action.lemma !== null && isSupplyingVerb && !action.isAnaphoric,
    // "If you haven't paid, please do" is a real request.
    isHypothetical: act.isHypothetical && act.form !== 'polite' && !(act.addressee && act.subject === 'listener'),
    hasLaterDate: dates.some((date) => date.dayNumber > message.dayNumber),
    hasDeadline: dates.some(isDeadline),
    hasNearbyDate: nearbyDates.length > 0,
    hasNearbyDeadline: nearbyDates.some(isDeadline),
    announcesEvent,
    namesEvent,
    isUndatedForEvent: namesEvent && nearbyDates.length === 0,
    followsDate: utterance.sentence.index > 0 && message.sentences[utterance.sentence.index - 1].dates.length > 0,
    isNearEvent,
    isMentionedLater: laterMention !== null,
    isConfirmedLater: laterMention === 'result',
    isReportedLater: isReportedLater(context, act),
    isImmediate: utterance.markers.immediate && dates.length === 0,
    isInShortChat: isShortChat(context),
    isJoke: markers.joke,
    isDismissed: isDismissed(act, following),
  };
}

function getCommitmentFeatures(act, preceding, reactions) {
  const { action, utterance, turn } = act;
  const firstMarkers = reactions.length > 0 ? reactions[0].markers : NO_MARKERS;
  const previous = preceding.length > 0 ? preceding[0].message : null;
  const isRequestedVerb = (other) => !isCommitment(other) && haveSameVerb(other, act);
  return {
    isJoint: act.subject === 'speakers' || action.clause.tokens[0].normalized === "we'll",
    offersOwnThing: action.category === 'bring' && turn.markers.possession,
    hasFrontedObject: action.tokens[0]?.startOffset < action.verbToken?.startOffset,
    isPrivate: utterance.markers.private,
    isExcuse: turn.markers.refusal,
    isForSomeone: utterance.markers.beneficiary || utterance.addressee !== null,
    thanksOthers: utterance.markers.thanks,
    isAddressed: hasAdjacentTurn(preceding, (other) => other.addressees.includes(turn.message.sender)),
    isApproved: firstMarkers.assent,
    isApprovedProposal:
      (firstMarkers.assent || firstMarkers.polite || firstMarkers.thanks) && act.modals.includes('proposal'),
    isThanked: reactions.some(isThanks),
    followsRequest: preceding.some(({ acts, listEntries }) => listEntries.length > 0 || acts.some(isLikelyRequest)),
    repeatsRequestedVerb: preceding.some(({ acts }) => acts.some(isRequestedVerb)),
    followsFault: previous !== null && previous.sender !== turn.message.sender && hasPhrase(previous.tokens, FAULTS),
    followsCommitment: preceding.some(({ acts, listEntries }) => listEntries.length > 0 || acts.some(isLikelyPromise)),
  };
}

function getRequestFeatures({ store, chat }, act, preceding, reactions) {
  const { action, utterance, turn } = act;
  const { message, markers } = turn;
  const answer = act.addressee && reactions.find((reaction) => reaction.message.sender === act.addressee);
  const repeatsVerb = (other) => isCommitment(other) && haveSameVerb(other, act);
  const isAcceptance = (reaction) => reaction.markers.acceptance || reaction.acts.some(repeatsVerb);
  const isQuestionOfOther = (other) =>
    other.message.sender !== message.sender && getLast(other.message.sentences).isQuestion;
  const isByOrganizer = store.hasRaisedTask(message);
  return {
    isRequest: true,
    isAdvice:
      act.modals.includes('advice') &&
      act.type !== 'volunteerCall' &&
      act.addressee === null &&
      !(act.form === 'everyone' && action.category === 'bring') &&
      !findDeadline(action.clause),
    isReminder: markers.reminder,
    isAskedByName: act.addressee !== null && action.clause.hasQuestionMark,
    isPolite: utterance.markers.polite,
    isForEveryone: act.subject === 'everyone' || markers.perPerson || markers.everyone,
    isPayment:
      action.category === 'pay' &&
      (markers.payment ||
        (markers.perPerson && (action.lemma !== null || findDeadline(utterance.sentence) !== undefined)) ||
        (action.lemma !== null && findAmountIndex(action.tokens) !== -1)),
    isForSender:
      act.form === 'deadline'
        ? hasPhrase(action.tokens, SENDER_PRONOUNS)
        : matchPhraseAt(action.tokens, 0, SENDER_PRONOUNS) !== null,
    opensWithTaskNoun:
      action.category === 'statement' &&
      HANDED_IN_KINDS.includes(action.nounKind) &&
      action.nounTerm === action.terms[0],
    isAmongAssignments:
      act.addressee !== null &&
      turn.acts.some((other) => other.addressee !== null && other.addressee !== act.addressee),
    seeksVolunteer: utterance.markers.recruitment,
    hasCall: act.type === 'need' && (markers.volunteerCall || getLast(turn.acts).type === 'volunteerCall'),
    precedesCall: turn.utterances[utterance.sentence.index + 1]?.markers.volunteerCall ?? false,
    isUnaddressed: act.subject === 'listener' && act.addressee === null,
    hasAddressee: act.addressee !== null,
    isForNonMember: act.addressee !== null && !chat.members.has(act.addressee),
    isAnswered: Boolean(answer) && (isOffer(answer) || answer.markers.assent || answer.markers.refusal),
    isAccepted: reactions.some(isOffer) || (act.subject === 'listener' && hasAdjacentTurn(reactions, isAssent)),
    isAcceptedAtOnce: hasAdjacentTurn(reactions, isAcceptance),
    hasQuestionMark: action.clause.hasQuestionMark,
    followsQuestion: hasAdjacentTurn(preceding, isQuestionOfOther),
    followsAdviceRequest: preceding.some(isAdviceRequest),
    isByOrganizer,
    isShortMessage: message.tokens.length < SHORT_MESSAGE_LENGTH,
    isLongMessage: message.tokens.length >= LONG_MESSAGE_LENGTH,
    isAdvert:
      (markers.advert && countMarkers(turn, 'advert') > Number(isByOrganizer)) ||
      (message.tokens[0].kind === 'emoji' && act.form.endsWith('mperative') && !isByOrganizer),
    isOptional: utterance.markers.optional,
  };
}

/** Returns the features that tell a stated task from advice, a joke, an advert or a private plan. */
export function getActFeatures(context, act) {
  const { message } = act.turn;
  const preceding = listPrecedingTurns(context, message);
  const following = listFollowingTurns(context, message);
  const reactions = following.filter((turn) => turn.message.sender !== message.sender);
  return {
    shared: getSharedFeatures(context, act, following),
    specific: isCommitment(act)
      ? getCommitmentFeatures(act, preceding, reactions)
      : getRequestFeatures(context, act, preceding, reactions),
  };
}
