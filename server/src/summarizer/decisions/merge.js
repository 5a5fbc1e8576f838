import { DAY_MS } from '../text/time.js';
import { isNoun } from '../threads/posts.js';

const MAX_CONFIRMATION_DELAY_MS = 5 * DAY_MS;
const MAX_CONFIRMATION_DISTANCE = 60;
const MAX_ADJACENT_DISTANCE = 15;
const MAX_LOOKBACK_DECISION_COUNT = 20;
const MIN_SHARED_KEYWORD_SHARE = 0.5;

/**
 * @typedef {object} Decision
 * @property {string} form 'poll', 'proposal', 'conclusion' or the cue that announced it.
 * @property {object} message Where it was last stated.
 * @property {string | null} subject What it is about, if the chat names that apart from the outcome.
 * @property {string} outcome What was chosen.
 * @property {import('../threads/posts.js').Keyword[]} keywords Those of the outcome.
 * @property {string} detail
 * @property {object[]} sources
 * @property {{ voteCount: number, totalVoteCount: number } | null} poll
 * @property {boolean} [isTentative] It is an item only if a later statement confirms it.
 * @property {'reversal' | 'replacement'} [change] The cue that it overrides an earlier decision.
 */

const countShared = (earlier, later) => later.keywords.filter((keyword) => earlier.keywords.includes(keyword)).length;
const getDistance = (earlier, later) => later.message.index - earlier.message.index;

function isRestatement(earlier, later, { posts, getThread }) {
  const distance = getDistance(earlier, later);
  if (distance > MAX_CONFIRMATION_DISTANCE || later.message.timeMs - earlier.message.timeMs > MAX_CONFIRMATION_DELAY_MS)
    return false;
  if (later.keywords.length === 0)
    return distance <= MAX_ADJACENT_DISTANCE && getThread(earlier.message) === getThread(later.message);
  const isOpen = earlier.form === 'poll' || earlier.form === 'proposal';
  if (isOpen && later.form !== 'poll')
    return later.keywords.some((keyword) => posts[earlier.message.index].keywords.has(keyword));
  const sharedCount = countShared(earlier, later);
  return (
    sharedCount > 0 &&
    sharedCount >= MIN_SHARED_KEYWORD_SHARE * Math.min(earlier.keywords.length, later.keywords.length)
  );
}

function isOverridden(earlier, later, { posts, getThread }) {
  if (!later.change || getDistance(earlier, later) === 0) return false;
  const { keywords } = posts[later.message.index];
  if (earlier.keywords.some((keyword) => keywords.has(keyword) && (isNoun(keyword) || later.change === 'reversal')))
    return true;
  return later.change === 'reversal' && getThread(earlier.message) === getThread(later.message);
}

/** A terse confirmation ("Vouchers win") keeps the fuller wording of the poll that it confirms. */
function combine(earlier, later) {
  const sources = [...earlier.sources, ...later.sources];
  const sharedCount = countShared(earlier, later);
  const addsNothing = sharedCount === later.keywords.length && (earlier.form === 'poll' || sharedCount === 0);
  if (addsNothing && !later.change) return { ...earlier, form: later.form, sources, isTentative: false };
  const confirmsPoll = sharedCount > 0 && !later.change;
  return {
    ...later,
    subject: later.subject ?? earlier.subject,
    sources,
    poll: later.poll ?? (confirmsPoll ? earlier.poll : null),
  };
}

/** Merges the statements of one choice, given in chat order, into its final state. */
export function mergeDecisions(candidates, conversation) {
  const decisions = [];
  for (const later of candidates) {
    const earlier = decisions
      .slice(-MAX_LOOKBACK_DECISION_COUNT)
      .findLast(
        (decision) => isOverridden(decision, later, conversation) || isRestatement(decision, later, conversation),
      );
    if (earlier) decisions[decisions.lastIndexOf(earlier)] = combine(earlier, later);
    else decisions.push(later);
  }
  return decisions.filter((decision) => !decision.isTentative);
}
