import { hasNewMessages, listDifferentFields } from '../items/versions.js';
import { getWordSet, subtractWords } from '../lib/words.js';

/**
 * True if new messages replaced part of the title, as a reversed decision does. A release of the summarizer can word
 * the same messages differently, so a title that only gains words, or takes them from elsewhere, has not changed.
 */
function hasTitleChanged({ extracted: { title, excerpts } }, previousItem) {
  const previousTitle = previousItem.extracted.title;
  if (subtractWords(previousTitle, title).length === 0) return false;
  const newExcerpts = excerpts.filter(({ sentAt }) => sentAt >= previousItem.chatPeriodEnd);
  const newMessageWords = getWordSet(newExcerpts.map(({ text }) => text).join(' '));
  const addedWords = subtractWords(title, previousTitle);
  return addedWords.filter((word) => newMessageWords.has(word)).length > addedWords.length / 2;
}

/**
 * True if `item` is shown as changed since `previousItem`. Extraction depends on the surrounding messages and on the
 * release, so a difference counts only if a new message can explain it. `events` are those of the digest of `item`.
 */
export function hasChanged(item, previousItem, events) {
  const isAfterPreviousExport = ({ sentAt }) => sentAt > previousItem.chatPeriodEnd;
  if (item.type === 'topic') return isAfterPreviousExport(item);
  const differentFields = listDifferentFields(item, previousItem);
  if (hasNewMessages(item, previousItem)) return differentFields.length > 0 || hasTitleChanged(item, previousItem);
  // A to-do that is due at an event moves with it, without citing the message that moved it.
  return differentFields.includes('dueAt') && events.some(isAfterPreviousExport);
}
