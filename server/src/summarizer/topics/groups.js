import { countDaysBetween } from '../dates/wall-clock.js';
import { findSubject } from './subject.js';

/** A few subjects turn out to have no summary, so this exceeds the number of topics. */
const MAX_GROUP_COUNT = 17;
const MAX_DAYS_BEFORE_ANNOUNCEMENT = 14;
const MAX_DAYS_AFTER_EVENT = 1;
/** A group returns to these for weeks, each time in other words. */
const RECURRING_FIELDS = ['competition', 'screen', 'sleep'];

/**
 * The threads that have one subject, the most coherent first.
 * @typedef {{ subject: import('./subject.js').Subject, threads: import('../threads/thread.js').Thread[] }} Group
 */

/** Returns the field of `subject` if `thread` is small talk of a recurring kind. */
export function findRecurringField({ keywords: [keyword] }, thread) {
  const field = keyword?.subjects[0] ?? keyword;
  return !thread.hasItem && field?.kind === 'subject' && RECURRING_FIELDS.includes(field.name) ? field : null;
}

/** A thread about "the game" or "the meeting" at another time is about another one, or about all of them. */
function startsNearEvent({ posts: [{ message }] }, { sourceRefs, startAt, endAt }, posts) {
  return (
    countDaysBetween(message.sentAt, posts[sourceRefs[0]].message.sentAt) <= MAX_DAYS_BEFORE_ANNOUNCEMENT &&
    (!startAt || countDaysBetween(endAt ?? startAt, message.sentAt) <= MAX_DAYS_AFTER_EVENT)
  );
}

/** Tells whether `thread` opens with the outcome of a choice that `other` raised. */
function concludes(thread, other, { posts, listItems }) {
  return listItems(thread.posts[0]).some(
    ({ type, sourceRefs }) => type === 'decision' && posts[sourceRefs[0]].thread === other,
  );
}

/** Tells whether `thread`, which is about `subject`, is about the same event or thing as `group`. */
function belongsToGroup(thread, subject, { subject: groupSubject, threads: [groupThread] }, context) {
  if (subject.event && groupSubject.event) return subject.event === groupSubject.event;
  if (concludes(thread, groupThread, context) || concludes(groupThread, thread, context)) return true;
  const field = findRecurringField(subject, thread);
  if (field && field === findRecurringField(groupSubject, groupThread)) return true;
  if (!subject.keywords[0] || subject.keywords[0] !== groupSubject.keywords[0]) return false;
  if (subject.event) return startsNearEvent(groupThread, subject.event, context.posts);
  return !groupSubject.event || startsNearEvent(thread, groupSubject.event, context.posts);
}

/**
 * Returns a Group for each subject that `threads` have, in their order.
 * @param {import('./index.js').TopicContext} context
 */
export function groupBySubject(threads, context) {
  const groups = [];
  for (const thread of threads) {
    const subject = findSubject(thread, context);
    if (!subject) continue;
    const group = groups.find((other) => belongsToGroup(thread, subject, other, context));
    if (!group) groups.push({ subject, threads: [thread] });
    else {
      const isFullerSubject = !group.subject.event && concludes(group.threads[0], thread, context);
      if (subject.event || isFullerSubject) group.subject = subject;
      group.threads.push(thread);
    }
    if (groups.length === MAX_GROUP_COUNT) break;
  }
  return groups;
}
