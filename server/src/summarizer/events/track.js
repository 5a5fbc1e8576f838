import { countDaysBetween, getDate } from '../dates/wall-clock.js';
import { flatMapArray, mapArray } from '../text/collections.js';
import { DAY_MS } from '../text/time.js';
import { startEvent } from './announcement.js';
import { mayUpdate } from './authority.js';
import { findPrecedingQuestion } from './conversation.js';
import { resolveDayInContext } from './date-context.js';
import { applyMention } from './event-state.js';
import { MIN_EVENT_SCORE } from './evidence.js';
import { findLinkedEvent } from './link.js';
import { createMention } from './mentions.js';
import { findPassages } from './passages.js';
import { readWhatsAppMessage } from './whatsapp-messages.js';

/** Bounds the work for each mention. Beyond it, the event that was mentioned least recently takes no more updates. */
const MAX_OPEN_EVENT_COUNT = 24;
/** A candidate that is not convincing yet takes no more updates after this long without a mention. */
const DOUBTFUL_EVENT_TIMEOUT_MS = 7 * DAY_MS;
/** A cancelled event may still get a new date for this long after its old one. */
const MAX_REVIVAL_DAYS = 7;

function findMentions(message, chat) {
  const formattedMentions = readWhatsAppMessage(message, chat);
  if (formattedMentions) return formattedMentions;
  const question = findPrecedingQuestion(message, chat);
  const passages = findPassages(message.sentences, question?.type === 'place' && !question.hasSubject);
  return mapArray(passages, (passage) => createMention(passage, chat));
}

function followEvent(mention, openEvents) {
  const event = findLinkedEvent(mention, openEvents);
  if (!event) return null;
  if (mayUpdate(mention, event)) applyMention(event, mention);
  event.mentions.push(mention);
  return event;
}

function isOpen({ date, endDate, isCancelled, keyword, score, mentions }, today, timeMs) {
  if (score < MIN_EVENT_SCORE && timeMs - mentions.at(-1).message.timeMs > DOUBTFUL_EVENT_TIMEOUT_MS) return false;
  if (date === null || (endDate ?? date) >= today) return true;
  return isCancelled && keyword?.category !== 'activity' && countDaysBetween(date, today) <= MAX_REVIVAL_DAYS;
}

/** Reads `chat` in order, and returns the final EventState of every candidate event. */
export function trackEvents(chat) {
  const events = new Set();
  const unlinkedMentions = [];
  // The events that have not happened yet, most recently mentioned first.
  let openEvents = [];
  for (const mention of flatMapArray(chat.messages, (message) => findMentions(message, chat))) {
    const { sentAt, timeMs } = mention.message;
    const today = getDate(sentAt);
    openEvents = openEvents.filter((event) => isOpen(event, today, timeMs));
    Object.assign(mention, resolveDayInContext(mention, chat, openEvents));
    const event = followEvent(mention, openEvents) ?? startEvent(mention, unlinkedMentions);
    if (event) {
      events.add(event);
      openEvents = [event, ...openEvents.filter((other) => other !== event)].slice(0, MAX_OPEN_EVENT_COUNT);
    } else {
      unlinkedMentions.push(mention);
    }
  }
  return [...events];
}
