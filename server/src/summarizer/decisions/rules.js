// Settles from a statement's features the cases that the model need not or cannot.
import { hasPhrase, matchPhraseAt } from '../text/phrases.js';
import { CONGRATULATIONS, GROUP_VERDICTS } from './cues.js';
import { isOwnVerdict, MIN_SUPPORTER_COUNT, REACTION_COUNT } from './features.js';

const EXPLICIT_FORMS = ['verdict', 'choice', 'ruling'];

/** Matches "I decided to cut my hair", a joke and a member's news, none of which the group discussed. */
export function isPrivateDecision({ sentence, cues }, responses, { wording, deliberation, reception }) {
  if (deliberation.echoCount > 0 || deliberation.followsOfferedChoice) return false;
  const isReply = ({ message }) => message.sender !== sentence.message.sender;
  const congratulates = ({ message }) => hasPhrase(message.tokens, CONGRATULATIONS);
  return (
    (reception.isLaughedAt && !wording.hasSeveralCues) ||
    (isOwnVerdict(sentence) && !cues.contrast) ||
    responses.filter(isReply).slice(0, REACTION_COUNT).some(congratulates)
  );
}

/** Tells whether a statement announces a decision by its wording, or else takes up what others said or accept. */
export function hasEvidence({ wording, deliberation, reception }) {
  const { form, conclusion, hasNoun, hasSeveralCues, isPersonal, isQuestion } = wording;
  const { echoCount, voteCount, priorSupportCount, repeatsOfferedChoice, followsOfferedChoice } = deliberation;
  const hasBacking = voteCount > 0 || (echoCount > 0 && priorSupportCount > 0);
  // "Agreed, so much easier" only supports a proposal.
  if (conclusion === 'approval') return form !== 'closure' || hasNoun || echoCount + voteCount > 0;
  switch (form) {
    case 'rejection':
      return repeatsOfferedChoice || hasSeveralCues || conclusion !== null;
    case 'outcome':
      return !isQuestion && (echoCount + voteCount > 0 || (followsOfferedChoice && !isPersonal));
    case 'proposal':
      return reception.supportCount > 0 || hasBacking || (conclusion !== null && echoCount > 0);
    case 'conclusion':
      return voteCount > 0 || (repeatsOfferedChoice && conclusion !== 'unmarked');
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

/** Matches what suffices in a short chat: a proposal that one member accepts, a rule, a summing-up or "We decided". */
export function isLikelyDecision({ sentence }, { wording, deliberation, reception }) {
  const { form, isQuestion, isConclusion, hasDoubt, isPersonal, hasLaughter, hasNoKeyword, hasDate } = wording;
  const { priorSupportCount, echoCount, voteCount, followsOfferedChoice, followsOwnQuestion } = deliberation;
  const { isLaughedAt, isOpposed, supportCount } = reception;
  if (hasLaughter || isLaughedAt || isQuestion || hasDoubt || isOpposed) return false;
  if (form === 'rule') return !isPersonal && !hasNoKeyword;
  if (wording.isEventDate || (hasNoKeyword && voteCount === 0)) return false;
  const followsDiscussion = priorSupportCount > 0 || followsOfferedChoice || followsOwnQuestion;
  const isEchoed = echoCount + voteCount > 0;
  if (form === 'proposal') return !hasDate && (supportCount > 0 || (isConclusion && followsDiscussion));
  if (matchPhraseAt(sentence.tokens, 0, GROUP_VERDICTS)) return true;
  if (isPersonal) return false;
  if (wording.hasSeveralCues || (form === 'closure' && wording.hasContrast)) return true;
  if (hasDate) return false;
  const isReaction = form === 'conclusion' || (form === 'closure' && wording.conclusion === 'approval');
  return isReaction ? followsDiscussion && isEchoed : followsDiscussion || isEchoed;
}
