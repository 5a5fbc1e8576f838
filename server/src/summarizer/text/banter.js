const USUAL_MESSAGES_PER_ITEM = 10;
/** Keeps a short chat from counting as banter. */
const PRIOR_MESSAGE_COUNT = 40;

/** Returns 0 for a chat with the usual number of items for its messages, and more for one with fewer. */
export function measureBanterLevel(messageCount, itemCount) {
  const usualMessageCount = itemCount * USUAL_MESSAGES_PER_ITEM;
  return Math.max(Math.log((messageCount + PRIOR_MESSAGE_COUNT) / (usualMessageCount + PRIOR_MESSAGE_COUNT)), 0);
}
