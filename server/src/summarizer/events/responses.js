// Settles, once the whole chat has been read, whether a candidate is an event.
import { getLast } from '../text/collections.js';
import { sumWeights } from '../text/weighted-sum.js';
import { isSmallTalk } from './conversation.js';
import { MIN_EVENT_SCORE } from './evidence.js';

/** How the rest of the chat responds to a candidate. */
const RESPONSE_WEIGHTS = {
  isNamedAgain: 0.5,
  isNamedByOthers: 0.5,
  isCancelledByName: 1,
  hasChosenDestination: 2,
  isSmallTalk: -2.5,
  isAcceptedProposal: 2,
  isUnansweredProposal: -2,
  isRejectedProposal: -10,
};

const countNetAgreement = ({ responders }) => responders && responders.accepting.length - responders.objecting.length;

const outweighsSmallTalk = (score) => score + RESPONSE_WEIGHTS.isSmallTalk >= MIN_EVENT_SCORE;

/** No reply outweighs a full announcement. */
export const isCertain = ({ isProposal, score }) => !isProposal && outweighsSmallTalk(score);

/** Tells whether the candidate `event` is an event of the group. */
export function isGroupEvent(event, chat) {
  if (isCertain(event)) return true;
  if (event.isProposal && event.isCancelled) return false;
  const announcement = event.sources[0];
  const repeats = event.mentions.filter(
    ({ message, keywords }) =>
      message !== announcement.message && keywords.some(({ concept }) => concept === event.keyword?.concept),
  );
  const netAgreement = event.isProposal ? countNetAgreement(getLast(event.sources)) : null;
  const hasChosenDestination = event.destination !== null;
  const responseScore = sumWeights(RESPONSE_WEIGHTS, {
    isNamedAgain: repeats.length > 0,
    isNamedByOthers: repeats.some(({ message }) => message.sender !== announcement.message.sender),
    isCancelledByName: event.isCancelled && repeats.length > 0,
    hasChosenDestination,
    isAcceptedProposal:
      event.name !== null &&
      event.sources.some((source) => source.responders?.isAccepted || countNetAgreement(source) > 1),
    isUnansweredProposal: netAgreement === 0,
    isRejectedProposal: netAgreement < 0,
  });
  const score = event.score + responseScore;
  if (score < MIN_EVENT_SCORE) return false;
  if (outweighsSmallTalk(score) || hasChosenDestination || announcement.passageCues.invitation) return true;
  return !isSmallTalk(announcement.message, chat);
}
