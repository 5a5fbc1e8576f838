const WINDOW_MESSAGE_COUNT = 60;
/** The share of messages with a worded task in a group that is neither mostly chatter nor mostly planning. */
const TYPICAL_SHARE = 0.08;
/** How many typical messages are added to a window, so that a very short chat is not extreme. */
const PRIOR_MESSAGE_COUNT = 10;

const isWordedTask = ({ form, action }) =>
  action.lemma !== null && action.nounKind !== null && action.category !== 'other' && form !== 'tersePlan';

/**
 * Returns a function that measures how much planning surrounds a message, as the log of its ratio to TYPICAL_SHARE.
 * "I'll bring the snacks" is usually a joke amid banter, and a task amid other tasks.
 */
export function indexTaskDensity(turns) {
  const cumulativeCounts = [0];
  for (const { acts, listEntries } of turns)
    cumulativeCounts.push(cumulativeCounts.at(-1) + Number(listEntries.length > 0 || acts.some(isWordedTask)));

  return function measureTaskDensity({ index }) {
    const start = Math.max(index - WINDOW_MESSAGE_COUNT, 0);
    const end = Math.min(index + WINDOW_MESSAGE_COUNT, turns.length);
    const taskCount = cumulativeCounts[end] - cumulativeCounts[start] + TYPICAL_SHARE * PRIOR_MESSAGE_COUNT;
    return Math.log(taskCount / (end - start + PRIOR_MESSAGE_COUNT) / TYPICAL_SHARE);
  };
}
