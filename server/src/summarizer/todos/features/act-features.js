import { isAmountAt } from '../../acts/action.js';
import { DETERMINERS } from '../../acts/cues.js';
import { listDueDates } from '../../acts/dates.js';
import { findTaskNounKind } from '../../acts/task-nouns.js';
import { getDate } from '../../dates/wall-clock.js';
import { matchPhraseAt } from '../../text/phrases.js';
import { HOUR_MS } from '../../text/time.js';
import { listFollowingTurns, listPrecedingTurns } from '../context.js';

const SHORT_MESSAGE_LENGTH = 7;
const LOOKAHEAD_MESSAGE_COUNT = 120;
const LONG_MESSAGE_LENGTH = 16;

const hasMarker = (turns, marker) => turns.some((turn) => turn.markers.has(marker));
const isAsking = (turn) => turn.acts.some((act) => act.type !== 'commitment' && act.score > 0);

function getWordingFeatures({ form, subject, modals, isHypothetical, action, utterance }) {
  return {
    form,
    subject,
    modal: modals.at(-1),
    verb: action.category,
    hasTaskNoun: findTaskNounKind(action.tokens) !== null,
    hasTaskNounNearby: findTaskNounKind(action.clause.sentence.tokens.slice(0, 40)) !== null,
    isHypothetical,
    isAnaphoric: action.isAnaphoric,
    hasNoTerms: action.terms.length === 0,
    hasSeveralTerms: action.terms.length > 1,
    hasDeterminer: matchPhraseAt(action.tokens, 0, DETERMINERS) !== null,
    hasAmount: action.tokens.some((_, index) => isAmountAt(action.tokens, index)),
    hasNumber: action.tokens.some((token) => token.kind === 'number' && !token.date),
    isQuestion: action.clause.hasQuestionMark,
    isLaterAct: utterance.acts[0].action !== action,
    mentionsEveryone: utterance.markers.includes('perPerson') || utterance.markers.includes('everyone'),
    isPrivate: utterance.markers.includes('private'),
  };
}

function getDateFeatures({ action: { clause } }) {
  const { message, sentence } = clause;
  const dates = listDueDates(clause);
  const nearbyDates = message.sentences.slice(sentence.index, sentence.index + 2).flatMap(listDueDates);
  return {
    hasDate: dates.length > 0,
    hasLaterDate: dates.some((date) => getDate(date.value) > getDate(message.sentAt)),
    hasDeadline: dates.some((date) => date.isDeadline),
    hasNearbyDate: nearbyDates.length > 0,
    hasNearbyDeadline: nearbyDates.some((date) => date.isDeadline),
  };
}

/** Tells whether the member who is to act, or else the sender, comes back to the subject in a later conversation. */
function isReportedLater({ chat }, { action, addressee, turn: { message } }) {
  const isReport = (later) => later.sender === (addressee ?? message.sender) && later.timeMs - message.timeMs > HOUR_MS;
  return action.terms.some((term) =>
    chat.termIndex.findMessages(term, message.index + 1, message.index + LOOKAHEAD_MESSAGE_COUNT).some(isReport),
  );
}

function getConversationFeatures(context, act) {
  const { message, markers } = act.turn;
  const preceding = listPrecedingTurns(context, message);
  const reactions = listFollowingTurns(context, message).filter((turn) => turn.message.sender !== message.sender);
  const isCommitment = act.type === 'commitment';
  return {
    hasAddressee: act.addressee !== null,
    isAnswered: reactions.some((turn) => turn.message.sender === act.addressee),
    isAccepted: !isCommitment && reactions.some((turn) => turn.markers.has('acceptance') || turn.markers.has('assent')),
    isFollowedByCommitment:
      !isCommitment && reactions.some((turn) => turn.acts.some(({ form }) => form === 'promise' || form === 'offer')),
    isThanked: isCommitment && hasMarker(reactions, 'thanks'),
    isLaughedAt: hasMarker(reactions.slice(0, 2), 'joke'),
    followsRequest: isCommitment && preceding.some(isAsking),
    followsQuestion:
      !isCommitment &&
      preceding.slice(0, 2).some((turn) => turn.message.sentences.some((sentence) => sentence.isQuestion)),
    followsAdviceRequest: hasMarker(preceding, 'adviceRequest'),
    opensConversation: preceding.length === 0 || message.timeMs - preceding[0].message.timeMs > HOUR_MS,
    continuesOwnMessage: preceding[0]?.message.sender === message.sender,
    isShortMessage: message.tokens.length < SHORT_MESSAGE_LENGTH,
    isLongMessage: message.tokens.length >= LONG_MESSAGE_LENGTH,
    announcesEvent: context.occasions.isAnnouncement(act.action.clause),
    namesEvent: context.occasions
      .listUpcoming(message)
      .some(({ terms }) => act.action.terms.some((term) => terms.has(term))),
    isDismissed: hasMarker(listFollowingTurns(context, message), 'dismissal'),
    isOptional: markers.has('optional'),
    followsTask: preceding.some((turn) => turn.listEntries.length > 0 || turn.acts.some((other) => other.score > 0)),
    isReportedLater: isReportedLater(context, act),
    isByOrganizer: !isCommitment && context.store.hasRaisedTask(message.sender),
    isNearEvent: context.occasions.isUnderDiscussion(message),
    isImmediate: markers.has('immediate'),
    isJoke: markers.has('joke'),
    isAdvert: markers.has('advert'),
    isPayment: markers.has('payment'),
    isPolite: markers.has('polite'),
    isExcuse: markers.has('refusal') || markers.has('excuse'),
  };
}

/** Returns the features that tell a stated task from advice, a joke, an advert or a private plan. */
export function getActFeatures(context, act) {
  return { ...getWordingFeatures(act), ...getDateFeatures(act), ...getConversationFeatures(context, act) };
}
