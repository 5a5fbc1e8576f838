import { startEvent } from './announcement.js';
import { mayUpdate } from './authority.js';
import { sharesConcept } from './concepts.js';
import { isExplicitDay } from './days.js';
import { applyMention } from './event-state.js';
import { findLinkedEvent } from './link.js';
import { createMentionReader } from './mention-reader.js';
import { addPlace } from './mentions.js';
import { OpenEvents } from './open-events.js';
import { mayMentionEvent } from './prefilter.js';
import { limitMessages } from './sentences.js';

/** Matches "the bus leaves on Friday at 6" for a trip on Friday. */
function isOtherAnnouncement(mention, event) {
  const { act, day, time, keyword } = mention;
  return act === 'statement' && Boolean(day && time && keyword) && isExplicitDay(day) && !sharesConcept(mention, event);
}

function mayGivePlace({ act, responders }, event) {
  return act === 'proposal' ? event.isProposal || responders.accepting.length > 0 : act !== 'aside';
}

function updateLinkedEvent(mention, openEvents, members) {
  const event = findLinkedEvent(mention, openEvents);
  if (!event) return null;
  if (mayGivePlace(mention, event)) addPlace(mention, members);
  if (mayUpdate(mention, event)) applyMention(event, mention);
  else if (isOtherAnnouncement(mention, event)) return null;
  event.mentions.push(mention);
  return event;
}

/** Reads `chat` in order, and returns the final EventState of every candidate event. */
export function trackEvents(chat) {
  const events = new Set();
  const openEvents = new OpenEvents();
  const readMentions = createMentionReader(chat, openEvents);
  for (const message of limitMessages(chat.messages)) {
    openEvents.advanceTo(message);
    if (!mayMentionEvent(message, openEvents, chat)) continue;
    for (const mention of readMentions(message)) {
      const event = updateLinkedEvent(mention, openEvents, chat.members) ?? startEvent(mention, chat, readMentions);
      if (!event) continue;
      mention.isLinked = true;
      events.add(event);
      openEvents.moveToFront(event);
    }
  }
  return [...events];
}
