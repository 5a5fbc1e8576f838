import { normalizeSearchText } from '@tachles/common';

const MAX_SUGGESTION_COUNT = 4;

/** @returns {'everyone' | 'nobody' | 'self' | 'other'} */
export function getAssigneeKind({ assignee, assignedToAll }, selfSender) {
  if (assignedToAll) return 'everyone';
  if (!assignee) return 'nobody';
  return assignee === selfSender ? 'self' : 'other';
}

/** Returns the senders whose name contains `query`, in their original order. */
export function filterSenders(senders, query) {
  const normalizedQuery = normalizeSearchText(query);
  return senders.filter((sender) => normalizeSearchText(sender).includes(normalizedQuery));
}

/** Returns the other senders that complete `text`, or the most active ones when `text` is already a sender's name. */
export function suggestAssignees({ senders, selfSender }, text) {
  const otherSenders = senders.filter((sender) => sender !== selfSender);
  return filterSenders(otherSenders, senders.includes(text) ? '' : text).slice(0, MAX_SUGGESTION_COUNT);
}
