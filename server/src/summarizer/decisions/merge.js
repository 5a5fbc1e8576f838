import { DAY_MS } from '../text/time.js';
import { isNoun } from '../threads/keywords.js';

const MAX_CONFIRMATION_DELAY_MS = 5 * DAY_MS;
const MAX_CONFIRMATION_DISTANCE = 60;
const MAX_RECENT_DISTANCE = 10;
const MAX_ADJACENT_DISTANCE = 15;
const MAX_LOOKBACK_DECISION_COUNT = 20;
const MAX_SOURCE_COUNT = 6;
const MIN_SHARED_KEYWORD_SHARE = 0.5;

/**
 * @typedef {object} Decision
 * @property {string} form 'poll', 'proposal', 'conclusion' or the cue that announced it.
 * @property {object} message The one that gives the title.
 * @property {string} title
 * @property {import('../threads/keywords.js').Keyword[]} keywords Those of what was chosen.
 * @property {string} detail
 * @property {object[]} sources
 * @property {{ voteCount: number, totalVoteCount: number } | null} poll
 * @property {import('../threads/keywords.js').Keyword[]} [rejectedKeywords] Those of a poll's losing options.
 * @property {boolean} isTentative It is an item only if it merges with another decision.
 * @property {string | null} [amountUnit] The last term of a decision that is only an amount: "£5 per family".
 * @property {boolean} [replacesPrevious] Ends with one of SUBSTITUTION_ENDINGS.
 * @property {'reversal' | 'replacement'} [change] The cue that it overrides an earlier decision.
 */

const countShared = (earlier, later) =>
  later.keywords.filter((keyword) => keyword.kind !== 'verb' && earlier.keywords.includes(keyword)).length;
const getDistance = (earlier, later) => later.message.index - earlier.message.index;

function isRestatement(earlier, later, { posts }) {
  const distance = getDistance(earlier, later);
  const delayMs = later.message.timeMs - earlier.message.timeMs;
  if (distance > MAX_CONFIRMATION_DISTANCE || delayMs > MAX_CONFIRMATION_DELAY_MS) return false;
  if (later.amountUnit && later.amountUnit === earlier.amountUnit && distance <= MAX_RECENT_DISTANCE) return true;

  const isVague = !later.keywords.some(isNoun) && later.keywords.length <= 1 && later.form !== 'poll';
  const isAdjacent =
    distance <= MAX_ADJACENT_DISTANCE && posts[earlier.message.index].thread === posts[later.message.index].thread;
  if (isVague && isAdjacent && earlier.form === 'poll') return true;
  // The announcement after a poll can name its subject or any of its options.
  if (earlier.form === 'poll' && later.form !== 'poll') {
    return later.keywords.some((keyword) => posts[earlier.message.index].keywords.includes(keyword));
  }
  const minSharedCount = MIN_SHARED_KEYWORD_SHARE * Math.min(earlier.keywords.length, later.keywords.length);
  return earlier.title === later.title || countShared(earlier, later) >= Math.max(minSharedCount, 1);
}

function isOverridden(earlier, later, { posts }) {
  if (!later.change || getDistance(earlier, later) === 0) return false;
  const { keywords } = posts[later.message.index];
  const isExplicit = later.change === 'reversal';
  const isRecent = getDistance(earlier, later) <= MAX_RECENT_DISTANCE;
  if (isRecent && later.replacesPrevious && !later.isTentative) return true;
  const identifiesDecision = (keyword) => isExplicit || isNoun(keyword) || (isRecent && keyword.kind !== 'verb');
  if (earlier.keywords.some((keyword) => keywords.includes(keyword) && identifiesDecision(keyword))) return true;
  const sharesSubject = earlier.keywords.some((keyword) => keywords.includes(keyword.subjects[0]));
  return isExplicit && (sharesSubject || posts[earlier.message.index].thread === posts[later.message.index].thread);
}

/** A confirmation ("Vouchers win") keeps the fuller wording of the poll, unless it names a losing option. */
function confirmsPoll(earlier, later) {
  if (!earlier.poll || later.poll || later.change === 'reversal') return false;
  return countShared(earlier, later) > 0
    ? !later.change
    : !later.keywords.some((keyword) => earlier.rejectedKeywords.includes(keyword));
}

function combineDecisions(earlier, later) {
  const sources = [...earlier.sources.slice(-MAX_SOURCE_COUNT), ...later.sources];
  return confirmsPoll(earlier, later)
    ? { ...earlier, form: later.form, sources, isTentative: false }
    : { ...later, sources, isTentative: earlier.isTentative && later.isTentative };
}

/** Merges the statements of one choice, given in chat order, into its final state. */
export function mergeDecisions(candidates, conversation) {
  const decisions = [];
  candidates.forEach((later, index) => {
    // "So that is £8 each" after a decision is its consequence.
    if (later.form === 'conclusion' && candidates[index - 1]?.message === later.message) return;
    const earlier = decisions
      .slice(-MAX_LOOKBACK_DECISION_COUNT)
      .findLast(
        (decision) => isOverridden(decision, later, conversation) || isRestatement(decision, later, conversation),
      );
    if (earlier) decisions[decisions.lastIndexOf(earlier)] = combineDecisions(earlier, later);
    else decisions.push(later);
  });
  return decisions.filter((decision) => !decision.isTentative);
}
