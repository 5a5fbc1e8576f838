import { countDaysBetween } from '../dates/wall-clock.js';
import { flatMapArray } from '../text/collections.js';
import { countPosts } from '../threads/thread.js';
import { findRecurringField } from './groups.js';
import { hasOutcomeCue } from './outcomes.js';

/** A mention of a noun that is more messages away than this is likely to be about another thing of that kind. */
const MAX_DISTANCE = 150;

const isNear = ({ index }, { startIndex, endIndex }) =>
  index > startIndex - MAX_DISTANCE && index < endIndex + MAX_DISTANCE;

/** Returns the posts that open a later, smaller thread by telling how `subject` ended. */
function listReports(thread, { keywords, modifiers, event }) {
  const isReport = (post) =>
    post.index > thread.startIndex &&
    isNear(post, thread) &&
    post.thread.opening === post &&
    post.thread.posts.length < thread.posts.length &&
    (!event || post.message.sentAt > event.startAt) &&
    hasOutcomeCue(post.message.tokens);
  return flatMapArray(event ? [...keywords, ...modifiers] : keywords.slice(0, 1), ({ posts }) =>
    posts.filter(isReport),
  );
}

/**
 * Returns the threads that linking missed: an event's announcement, the rest of a decision, the origin of an item that
 * the thread opens with, a report of the outcome, or more of the same talk.
 */
function listFollowUps({ subject, threads: [thread] }, { posts, listItems }) {
  const announcement = subject.event && posts[subject.event.sourceRefs[0]];
  const decisions = flatMapArray(thread.posts, listItems).filter(({ type }) => type === 'decision');
  const field = findRecurringField(subject, thread);
  const isSameTalk = (post) => !post.thread.hasItem && countPosts(post.thread, field) > 1;
  return [
    ...(announcement && !announcement.digression ? [announcement] : []),
    ...flatMapArray(decisions, ({ sourceRefs }) => sourceRefs).map((index) => posts[index]),
    ...listItems(thread.posts[0]).map(({ sourceRefs }) => posts[sourceRefs[0]]),
    ...listReports(thread, subject),
    ...(field?.posts.filter((post) => isNear(post, thread) && isSameTalk(post)) ?? []),
  ].map((post) => post.thread);
}

/** Returns the first post after an event that names it and that a decision cites, such as the minutes of a meeting. */
function findMinutes({ event, keywords: [name] }, listItems) {
  const isMinutes = (post) =>
    post.message.sentAt > event.startAt &&
    countDaysBetween(event.startAt, post.message.sentAt) <= 1 &&
    listItems(post).some(({ type }) => type === 'decision');
  return event?.startAt ? name?.posts.find(isMinutes) : undefined;
}

/**
 * Returns the passages of the threads of `group` and of their follow-ups, in chat order.
 * @param {Set<object>} usedThreads Those that belong to a topic already. The follow-ups are added to it.
 */
export function collectPassages(group, usedThreads, context) {
  const followUps = new Set(listFollowUps(group, context).filter((thread) => !usedThreads.has(thread)));
  for (const thread of followUps) usedThreads.add(thread);
  const passages = flatMapArray([...group.threads, ...followUps], (thread) => thread.passages);
  const minutes = findMinutes(group.subject, context.listItems);
  // Minutes can belong to the topic of what was decided as well.
  if (minutes && !passages.includes(minutes.passage)) passages.push([minutes]);
  return passages.sort((left, right) => left[0].index - right[0].index);
}
