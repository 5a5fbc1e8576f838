import { startEvent } from './announcement.js';
import { mayUpdate } from './authority.js';
import { sharesConcept } from './concepts.js';
import { isExplicitDay } from './days.js';
import { applyMention } from './event-state.js';
import { findLinkedEvent } from './link.js';
import { createMentionReader } from './mention-reader.js';
import { OpenEvents } from './open-events.js';
import { mayMentionEvent } from './prefilter.js';
import { limitMessages } from './sentences.js';

/** Matches "the bus leaves on Friday at 6" for a trip on Friday. */
function isOtherAnnouncement(mention, event) {
  const { act, day, time, keyword } = mention;
  return act === 'statement' && Boolean(day && time && keyword) && isExplicitDay(day) && !sharesConcept(mention, event);
}

function updateLinkedEvent(mention, openEvents) {
  const event = findLinkedEvent(mention, openEvents);
  if (!event) return null;
  if (mayUpdate(mention, event)) applyMention(event, mention);
  else if (isOtherAnnouncement(mention, event)) return null;
  event.mentions.push(mention);
  event.lastMessage = mention.message;
  return event;
}

/** Reads `chat` in order, and returns the final EventState of every candidate event. */
export function trackEvents(chat) {
  const events = [];
  const openEvents = new OpenEvents();
  const readMentions = createMentionReader(chat, openEvents);
  const messages = limitMessages(chat.messages);
  for (let index = 0; index < messages.length; index++) {
    const message = messages[index];
    openEvents.advanceTo(message);
    if (!mayMentionEvent(message, openEvents, chat)) continue;
    for (const mention of readMentions(message)) {
      const linkedEvent = updateLinkedEvent(mention, openEvents);
      const event = linkedEvent ?? startEvent(mention, readMentions);
      if (!event) continue;
      mention.isLinked = true;
      if (!linkedEvent) events.push(event);
      openEvents.moveToFront(event);
    }
  }
  return events;
}
