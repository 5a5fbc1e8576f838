import { countDaysBetween } from '../dates/wall-clock.js';
import { flatMapArray } from '../text/collections.js';
import { sharesKeyword } from '../threads/keywords.js';
import { countPosts } from '../threads/thread.js';
import { findRecurringField } from './groups.js';
import { hasOutcomeCue } from './outcomes.js';

/** A mention of a noun that is more messages away than this is likely to be about another thing of that kind. */
const MAX_DISTANCE = 150;

/** Returns the later, smaller threads that open by telling how `subject` ended. */
function listReports(thread, { keywords, modifiers, event }, threads) {
  const names = event ? [...keywords, ...modifiers] : keywords.slice(0, 1);
  const reports = [];
  for (let index = thread.index + 1; index < threads.length; index++) {
    const { opening, posts } = threads[index];
    if (opening.index >= thread.endIndex + MAX_DISTANCE) break;
    const isReport =
      sharesKeyword(names, opening.keywords) &&
      opening.sentences[0].index === 0 &&
      posts.length < thread.posts.length &&
      (!event || opening.message.sentAt > event.startAt) &&
      hasOutcomeCue(opening.message.tokens);
    if (isReport) reports.push(threads[index]);
  }
  return reports;
}

/** Returns the threads near `thread` that are more small talk on its `field`. */
function listSameTalk({ startIndex, endIndex }, field, threads) {
  const isNear = (other) => other.endIndex > startIndex - MAX_DISTANCE && other.startIndex < endIndex + MAX_DISTANCE;
  return threads.filter((other) => isNear(other) && !other.hasItem && countPosts(other, field) > 1);
}

/**
 * Returns the threads that linking missed: an event's announcement, the rest of a decision, the origin of an item that
 * the thread opens with, a report of the outcome, or more of the same talk.
 */
function listFollowUps({ subject, threads: [thread] }, { posts, threads, listItems }) {
  const announcement = subject.event && posts[subject.event.sourceRefs[0]];
  const decisions = flatMapArray(thread.posts, listItems).filter(({ type }) => type === 'decision');
  const field = findRecurringField(subject, thread);
  const sources = [
    ...(announcement && !announcement.digression ? [announcement] : []),
    ...flatMapArray(decisions, ({ sourceRefs }) => sourceRefs).map((index) => posts[index]),
    ...listItems(thread.posts[0]).map(({ sourceRefs }) => posts[sourceRefs[0]]),
  ];
  return [
    ...sources.map((post) => post.thread),
    ...listReports(thread, subject, threads),
    ...(field ? listSameTalk(thread, field, threads) : []),
  ];
}

/** Returns the first post after an event that names it and that a decision cites, such as the minutes of a meeting. */
function findMinutes({ event, keywords: [name] }, decisionPosts) {
  const isMinutes = ({ keywords, message }) =>
    keywords.includes(name) && message.sentAt > event.startAt && countDaysBetween(event.startAt, message.sentAt) <= 1;
  return event?.startAt ? decisionPosts.find(isMinutes) : undefined;
}

/**
 * Returns the passages of the threads of `group` and of their follow-ups, in chat order.
 * @param {Set<object>} usedThreads Those that belong to a topic already. The follow-ups are added to it.
 */
export function collectPassages(group, usedThreads, context) {
  const followUps = new Set(listFollowUps(group, context).filter((thread) => !usedThreads.has(thread)));
  for (const thread of followUps) usedThreads.add(thread);
  const passages = flatMapArray([...group.threads, ...followUps], (thread) => thread.passages);
  const minutes = findMinutes(group.subject, context.decisionPosts);
  // Minutes can belong to the topic of what was decided as well.
  if (minutes && !passages.includes(minutes.passage)) passages.push([minutes]);
  return passages.sort((left, right) => left[0].index - right[0].index);
}
