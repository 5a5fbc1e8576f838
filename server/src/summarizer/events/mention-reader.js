import { mapArray } from '../text/collections.js';
import { findAskedDetail } from './conversation.js';
import { resolveDayInContext } from './date-context.js';
import { createMention } from './mentions.js';
import { findPassages } from './passages.js';
import { readWhatsAppMessage } from './whatsapp-messages.js';

function readTypedMessage(message, chat) {
  const passages = findPassages(message.sentences, findAskedDetail(message, chat));
  return mapArray(passages, (passage) => createMention(passage, chat));
}

/** Returns a function from a message of `chat` to its Mentions. It reads each message once, when first asked. */
export function createMentionReader(chat, openEvents) {
  const mentionsByMessage = new Map();
  return function readMentions(message) {
    if (!mentionsByMessage.has(message)) {
      const mentions = readWhatsAppMessage(message, chat) ?? readTypedMessage(message, chat);
      for (const mention of mentions) Object.assign(mention, resolveDayInContext(mention, chat, openEvents.events));
      mentionsByMessage.set(message, mentions);
    }
    return mentionsByMessage.get(message);
  };
}
