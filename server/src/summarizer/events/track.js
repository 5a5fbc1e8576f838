import { getDate } from '../dates/wall-clock.js';
import { applyMention, createEvent } from './event.js';
import { findLinkedEvent, isSameConversation } from './link.js';
import { findMentions } from './mentions.js';
import { MIN_CANDIDATE_SCORE, scoreMention } from './score.js';

/** Bounds the work for each mention. No group plans more than this at once. */
const MAX_OPEN_EVENT_COUNT = 20;

/** Returns the recent mention that names what `mention` only dates: "Are we doing the potluck?" "12/12, 6pm". */
function findNamingMention(mention, unlinkedMentions) {
  if (mention.keyword) return null;
  const candidate = unlinkedMentions.at(-1);
  return candidate && isSameConversation(candidate.message, mention.message) ? candidate : null;
}

function startEvent(mention, unlinkedMentions) {
  if (!mention.day && !mention.passageCues.has('undated')) return null;
  const naming = findNamingMention(mention, unlinkedMentions);
  const namedMention = naming ? { ...mention, keyword: naming.keyword, name: naming.name } : mention;
  const score = scoreMention(namedMention);
  if (score < MIN_CANDIDATE_SCORE) return null;
  const event = createEvent();
  applyMention(event, namedMention, score);
  if (naming) event.sources.push(naming);
  return event;
}

/** Reads `chat` in order, and returns every candidate TrackedEvent in its final state. */
export function trackEvents(chat) {
  const events = new Set();
  const unlinkedMentions = [];
  let openEvents = [];
  for (const message of chat.messages) {
    if (message.kind !== 'text') continue;
    for (const mention of findMentions(message, chat)) {
      const today = getDate(message.sentAt);
      openEvents = openEvents.filter(({ date, endDate }) => date === null || (endDate ?? date) >= today);
      const linkedEvent = findLinkedEvent(mention, openEvents);
      if (linkedEvent)
        applyMention(
          linkedEvent,
          mention,
          scoreMention({ ...mention, keyword: mention.keyword ?? linkedEvent.keyword }),
        );
      const event = linkedEvent ?? startEvent(mention, unlinkedMentions);
      if (event) {
        events.add(event);
        openEvents = [event, ...openEvents.filter((other) => other !== event)].slice(0, MAX_OPEN_EVENT_COUNT);
      } else if (mention.keyword) {
        unlinkedMentions.push(mention);
      }
    }
  }
  return [...events];
}
