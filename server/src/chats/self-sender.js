const MAX_STORED_NAME_COUNT = 20;

/** Related Chats are imports of one group: they have the same title in the same Space. */
export function areChatsRelated(firstChat, secondChat) {
  return firstChat.spaceId === secondChat.spaceId && firstChat.normalizedTitle === secondChat.normalizedTitle;
}

/**
 * Returns `{ selfSender, isSelfSenderAnswered }` for a new Chat. The answer in a related Chat, even a skip, takes
 * precedence over `storedNames`, because another member of this group can have a name that the user has elsewhere.
 */
export function inferSelfSender(senders, relatedChats, storedNames) {
  const relatedAnswers = relatedChats.filter((chat) => chat.isSelfSenderAnswered).map((chat) => chat.selfSender);
  const answer = [...relatedAnswers, ...storedNames].find((name) => name === null || senders.includes(name));
  return { selfSender: answer ?? null, isSelfSenderAnswered: answer !== undefined };
}

/** An answer given in `answeredChat` applies to its related Chats, and to unanswered Chats that have that sender. */
export function selectChatsForAnswer(chats, answeredChat, selfSender) {
  return chats.filter(
    (chat) => areChatsRelated(chat, answeredChat) || (!chat.isSelfSenderAnswered && chat.senders.includes(selfSender)),
  );
}

/** Removes `previousName`, because a changed answer means that it was wrong. `name` is null for a skip. */
export function replaceStoredName(storedNames, previousName, name) {
  const otherNames = storedNames.filter((candidate) => candidate !== previousName && candidate !== name);
  return name === null ? otherNames : [name, ...otherNames].slice(0, MAX_STORED_NAME_COUNT);
}
