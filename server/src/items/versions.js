// Comparisons between two versions of one item, from different imports of a group.

const COMPARED_FIELDS = ['startAt', 'endAt', 'place', 'cancelled', 'assignee', 'assignedToAll', 'dueAt', 'done'];

/** True if `item` cites a message sent after the export of `previousItem`. Android times have no seconds, so they tie. */
export function hasNewMessages(item, previousItem) {
  return item.sentAt >= previousItem.chatPeriodEnd && !previousItem.sourceHashes.includes(item.sourceHashes.at(-1));
}

/**
 * Compares extraction with extraction, so a correction by the user is not a difference. Neither is a value that is
 * missing because `item` no longer cites the first message.
 */
export function listDifferentFields(item, previousItem) {
  const hasFirstMessage = item.sourceHashes.includes(previousItem.sourceHashes[0]);
  return COMPARED_FIELDS.filter((field) => {
    const value = item.extracted[field];
    return value !== previousItem.extracted[field] && (hasFirstMessage || Boolean(value));
  });
}
