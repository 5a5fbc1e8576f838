import { normalizeName } from '@tachles/common';

/** Returns the finished Chats whose title matches `title`, in the order of `chats`. */
export function findImportsByTitle(chats, title) {
  const normalizedTitle = normalizeName(title);
  return chats.filter((chat) => chat.status === 'done' && normalizeName(chat.title) === normalizedTitle);
}

/** Returns the latest finished import that supersedes `chat`, or undefined. `chats` is ordered newest first. */
export function findNewerImport(chats, chat) {
  const newerChats = chats.filter(({ spaceId, createdAt }) => spaceId === chat.spaceId && createdAt > chat.createdAt);
  return findImportsByTitle(newerChats, chat.title)[0];
}
