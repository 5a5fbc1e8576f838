import { collectFlags } from '../text/flags.js';
import { hasPhrase, matchPhraseAt } from '../text/phrases.js';
import { DAY_MS } from '../text/time.js';
import { isNoun, sharesKeyword } from '../threads/keywords.js';
import { getDelayMs } from '../threads/posts.js';
import { statesAmount } from './content.js';
import { ALL_CUES, NEGATIONS, SUBSTITUTION_ENDINGS } from './cues.js';
import { listAnnouncingCues } from './statements.js';
import { findStatedSubject } from './subject.js';
import { hasPredicate } from './vagueness.js';

const WEAK_FORMS = ['conclusion', 'rule', 'rejection'];
const MAX_CONFIRMATION_DELAY_MS = 5 * DAY_MS;
const MAX_CONFIRMATION_DISTANCE = 60;
const MAX_RECENT_DISTANCE = 10;
const MAX_ADJACENT_DISTANCE = 15;
const MAX_OBSTACLE_DISTANCE = 4;
const MAX_LOOKBACK_DECISION_COUNT = 20;
const MAX_SOURCE_COUNT = 6;
const MIN_SHARED_KEYWORD_SHARE = 0.5;

/**
 * @typedef {object} Decision
 * @property {string} form 'poll', 'proposal', 'conclusion' or the cue that announced it.
 * @property {import('./discussion.js').Discussion} discussion
 * @property {import('../threads/keywords.js').Keyword[]} keywords Those of what was chosen.
 * @property {import('./subject.js').Subject | null} subject
 * @property {object[]} sources
 * @property {boolean} isTentative It is an item only if it merges with another decision.
 * @property {import('./statements.js').Statement} [statement] Absent for a poll.
 * @property {boolean} [isBareOption] The statement only names an option.
 * @property {boolean} [isVague] The statement is unclear without its subject.
 * @property {'reversal' | 'replacement' | null} [change] The statement's cue that it overrides an earlier decision.
 * @property {{ text: string, voteCount: number }[]} [options] A poll's options, the winner first.
 * @property {string} [outcome] A poll's winner as a title has it.
 * @property {import('../threads/keywords.js').Keyword[]} [rejectedKeywords] Those of a poll's losing options.
 */

const getPost = (decision) => decision.discussion.post;
const getDistance = (earlier, later) => later.discussion.post.index - earlier.discussion.post.index;
const isSameThread = (earlier, later) => getPost(earlier).thread === getPost(later).thread;
const isAmount = ({ statement }) => Boolean(statement) && statesAmount(statement.content);
const countShared = (earlier, later) =>
  later.keywords.filter((keyword) => keyword.kind !== 'verb' && earlier.keywords.includes(keyword)).length;

/** Tells whether `later` sums up the discussion of the proposal `earlier`, in whatever words. */
function concludesProposal(earlier, later) {
  const { post, preceding } = later.discussion;
  const isSummary = later.form === 'verdict' || Boolean(later.statement?.conclusion);
  if (earlier.form !== 'proposal' || !isSummary || getPost(earlier).passage !== post.passage) return false;
  const index = preceding.indexOf(getPost(earlier));
  return index !== -1 && !preceding.slice(index + 1).some(({ hasQuestion }) => hasQuestion);
}

function isRestatement(earlier, later) {
  const distance = getDistance(earlier, later);
  if (getDelayMs(getPost(earlier), getPost(later)) > MAX_CONFIRMATION_DELAY_MS) return false;
  if (earlier.form === 'poll' && later.form !== 'poll') {
    const isVague = !later.keywords.some(isNoun) && later.keywords.length <= 1;
    if (isVague && distance <= MAX_ADJACENT_DISTANCE && isSameThread(earlier, later)) return true;
    // The announcement after a poll can name its subject or any of its options.
    return sharesKeyword(later.keywords, getPost(earlier).keywords);
  }
  if (distance > 0 && distance <= MAX_RECENT_DISTANCE) {
    if (concludesProposal(earlier, later)) return true;
    if (isAmount(earlier) && isAmount(later) && !later.keywords.some(isNoun)) return true;
  }
  const minSharedCount = MIN_SHARED_KEYWORD_SHARE * Math.min(earlier.keywords.length, later.keywords.length);
  return countShared(earlier, later) >= Math.max(minSharedCount, 1);
}

/** Matches "Luigi's is fully booked" shortly before `later`, where `earlier` chose Luigi's. */
function followsObstacle(earlier, { discussion: { post, preceding }, statement }) {
  const statesObstacle = ({ message, keywords }) =>
    message.index > getPost(earlier).index &&
    keywords.some((keyword) => keyword.kind !== 'verb' && earlier.keywords.includes(keyword)) &&
    collectFlags(message.tokens, ALL_CUES).obstacle;
  if (statesObstacle(post)) return true;
  // A whole sentence or a prohibition in a later message is usually about something else.
  return (
    !statement.cues.contrast &&
    preceding.slice(-MAX_OBSTACLE_DISTANCE).some(statesObstacle) &&
    !hasPredicate(statement.content)
  );
}

/** Tells whether `later` names another option for the question that `earlier` answered. */
function answersSameQuestion(earlier, later) {
  const sentence = later.subject?.sentence;
  return Boolean(sentence) && sentence === earlier.subject?.sentence && !hasPredicate(later.statement.content);
}

/** Tells whether `later` takes the place of `earlier` without saying so. */
function isReplaced(earlier, later) {
  if (!later.statement || getDistance(earlier, later) === 0) return false;
  return followsObstacle(earlier, later) || answersSameQuestion(earlier, later);
}

/** Tells whether the cue in `later.change` refers to `earlier`. */
function isOverridden(earlier, later) {
  const distance = getDistance(earlier, later);
  if (distance === 0) return false;

  const { keywords } = getPost(later);
  const { content } = later.statement;
  const isExplicit = later.change === 'reversal';
  const isRecent = distance <= MAX_RECENT_DISTANCE;
  const omitsOldOption = later.form === 'choice' || matchPhraseAt(content, content.length - 1, SUBSTITUTION_ENDINGS);
  if (isRecent && omitsOldOption && (!later.isTentative || distance <= MAX_OBSTACLE_DISTANCE)) return true;
  const identifiesDecision = (keyword) => isExplicit || isNoun(keyword) || (isRecent && keyword.kind !== 'verb');
  if (earlier.keywords.some((keyword) => keywords.includes(keyword) && identifiesDecision(keyword))) return true;
  const sharesSubject = earlier.keywords.some((keyword) => keywords.includes(keyword.subjects[0]));
  return isExplicit && (sharesSubject || isSameThread(earlier, later));
}

/** Returns the index of the latest of `decisions` that is about the same choice as `later`, or -1. */
function findSameChoiceIndex(decisions, later) {
  const firstIndex = Math.max(decisions.length - MAX_LOOKBACK_DECISION_COUNT, 0);
  for (let index = decisions.length - 1; index >= firstIndex; index--) {
    const earlier = decisions[index];
    if (later.change && isOverridden(earlier, later)) return index;
    const isNear = getDistance(earlier, later) <= MAX_CONFIRMATION_DISTANCE;
    if (isNear && (isReplaced(earlier, later) || isRestatement(earlier, later))) return index;
  }
  return -1;
}

/** A confirmation ("Vouchers win") keeps the fuller wording of the poll, unless it names a losing option. */
function confirmsPoll(earlier, later) {
  if (!earlier.options || later.options) return false;
  if (countShared(earlier, later) > 0) return !later.change;
  if (later.change === 'reversal' || isReplaced(earlier, later)) return false;
  return !sharesKeyword(later.keywords, earlier.rejectedKeywords);
}

/** "Done, fortnightly" keeps the fuller wording of "Shall we move to fortnightly meetings?". */
function abbreviatesStatement(earlier, later) {
  if (!earlier.statement || !later.statement || later.change || isAmount(later)) return false;
  const [wasNegative, isNegative] = [earlier, later].map(({ statement }) => hasPhrase(statement.content, NEGATIONS));
  return (
    wasNegative === isNegative &&
    later.statement.content.length <= earlier.statement.content.length &&
    later.keywords.every((keyword) => earlier.keywords.includes(keyword))
  );
}

/** Matches "So that's 20 cards each" after "We decided on cards only". */
function isConsequence(earlier, later) {
  const isAnnounced = earlier.statement && listAnnouncingCues(earlier.statement).length > 0 && !earlier.isTentative;
  return isAnnounced && later.form === 'conclusion' && !later.change && !isReplaced(earlier, later);
}

function combineDecisions(earlier, later) {
  if (isConsequence(earlier, later)) return earlier;
  // Once a proposal is confirmed, the reply that accepted it adds nothing.
  const earlierSources = earlier.form === 'proposal' ? [earlier.statement.sentence] : earlier.sources;
  const sources = [...earlierSources.slice(-MAX_SOURCE_COUNT), ...later.sources];
  if (confirmsPoll(earlier, later) || abbreviatesStatement(earlier, later))
    return { ...earlier, form: later.form, sources, isTentative: false };
  const isTentative = earlier.isTentative && later.isTentative;
  const subject = earlier.subject ?? (earlier.statement && findStatedSubject(earlier.statement)) ?? later.subject;
  return { ...later, subject, sources, isTentative };
}

/** Merges the statements of one choice, given in chat order, into its final state. */
export function mergeDecisions(candidates) {
  const decisions = [];
  candidates.forEach((later, index) => {
    // A weak statement or a date after a decision in the same message only adds to it.
    const isAddition = WEAK_FORMS.includes(later.form) || (later.keywords.length === 0 && !isAmount(later));
    if (isAddition && index > 0 && getDistance(candidates[index - 1], later) === 0) return;
    const earlierIndex = findSameChoiceIndex(decisions, later);
    if (earlierIndex === -1) decisions.push(later);
    else decisions[earlierIndex] = combineDecisions(decisions[earlierIndex], later);
  });
  return decisions.filter((decision) => !decision.isTentative);
}
