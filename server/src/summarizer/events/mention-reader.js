import { createFilledArray, mapArray } from '../text/collections.js';
import { isUpdate } from './acts.js';
import { findAskedDetail } from './conversation.js';
import { resolveDayInContext } from './date-context.js';
import { createMention } from './mentions.js';
import { findPassages } from './passages.js';
import { locatesEvent } from './venue-statements.js';
import { readCancellationNotice, readWhatsAppMessage } from './whatsapp-messages.js';

const hasCancellationCue = ({ passageCues }) => passageCues.cancellation;

function readTextMessage(message, chat, { events }) {
  const askedDetail = locatesEvent(message, events[0], chat) ? 'place' : findAskedDetail(message, chat);
  const passages = findPassages(message.sentences, askedDetail);
  const notice = passages.some(hasCancellationCue) && readCancellationNotice(message, chat);
  return notice ? [notice] : mapArray(passages, (passage) => createMention(passage, chat));
}

/** Returns a function from a message of `chat` to its Mentions. It reads each message once, when first asked. */
export function createMentionReader(chat, openEvents) {
  const mentionsByIndex = createFilledArray(chat.messages.length, null);
  return function readMentions(message) {
    if (mentionsByIndex[message.index]) return mentionsByIndex[message.index];
    const mentions = readWhatsAppMessage(message, chat) ?? readTextMessage(message, chat, openEvents);
    for (const mention of mentions) {
      resolveDayInContext(mention, openEvents.events);
      mention.isUpdate = isUpdate(mention);
    }
    mentionsByIndex[message.index] = mentions;
    return mentions;
  };
}
