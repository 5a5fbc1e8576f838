import { hasOutcomeCue } from './outcomes.js';

/** A later mention of a noun that is further away than this is likely to be about another thing of that kind. */
const MAX_DISTANCE = 150;

const getStartIndex = ([post]) => post.message.index;

/** Tells whether two Subjects are the same event or the same thing. */
export function isSameSubject(left, right) {
  if (left.event && right.event) return left.event === right.event;
  const [thing, other] = left.event ? [right, left] : [left, right];
  return other.event ? other.keywords.includes(thing.keywords[0]) : other.keywords[0] === thing.keywords[0];
}

/** Returns the thread that announces the event of `subject`, and the later threads that open with its outcome. */
function listFollowUps(thread, { keywords, modifiers, event }, posts) {
  const isFollowUp = (post) =>
    post.message.index > getStartIndex(thread.posts) &&
    post.message.index < thread.posts.at(-1).message.index + MAX_DISTANCE &&
    post.thread.posts.find(({ sentences }) => sentences.length > 0) === post &&
    hasOutcomeCue(post.message.tokens);
  const isAfterEvent = ({ message }) => !event || message.sentAt > event.startAt;
  const names = event ? [...keywords, ...modifiers] : keywords.slice(0, 1);
  const reports = names.flatMap((keyword) => keyword.posts.filter((post) => isAfterEvent(post) && isFollowUp(post)));
  const announcement = event && posts[event.sourceRefs[0]];
  const openings = announcement && !announcement.digression ? [announcement, ...reports] : reports;
  return openings.map((post) => post.thread);
}

/**
 * Returns the passages of a topic in chat order: those of its `threads`, and of the small threads that linking missed,
 * which often tell how the matter ended.
 * @param {Set<object>} usedThreads Those that belong to a topic already. The small threads are added to it.
 */
export function collectPassages({ threads, subject }, usedThreads, posts) {
  const followUps = new Set(listFollowUps(threads[0], subject, posts)).difference(usedThreads);
  for (const thread of followUps) usedThreads.add(thread);
  return [...threads, ...followUps]
    .flatMap(({ passages }) => passages)
    .sort((left, right) => getStartIndex(left) - getStartIndex(right));
}
