import { countDaysBetween, getDate } from '../dates/wall-clock.js';
import { mayUpdate } from './authority.js';
import { findResponders, isSameConversation } from './conversation.js';
import { resolveDayInContext } from './date-context.js';
import { applyMention, createEvent } from './event-state.js';
import { MIN_CANDIDATE_SCORE, scoreMention } from './evidence.js';
import { findLinkedEvent } from './link.js';
import { createMention } from './mentions.js';
import { findPassages } from './passages.js';
import { readWhatsAppMessage } from './whatsapp-messages.js';

/** Bounds the work for each mention. No group plans more than this at once. */
const MAX_OPEN_EVENT_COUNT = 16;
const MAX_LEAD_IN_COUNT = 3;
/** A cancelled event may still get a new date for this long after its old one. */
const MAX_REVIVAL_DAYS = 7;
const NO_RESPONDERS = { acceptingSenders: [], objectingSenders: [] };

function findMentions(message, chat) {
  return (
    readWhatsAppMessage(message, chat) ??
    findPassages(message.sentences).map((passage) => createMention(passage, chat.members))
  );
}

/** Returns the recent mention that has what `mention` lacks: "Are we doing the potluck?" before "12/12, 6pm". */
function findLeadIn(mention, unlinkedMentions) {
  const hasName = ({ keyword, act, cues, message }) =>
    keyword !== null &&
    !keyword.isBackground &&
    !keyword.isPredicate &&
    keyword.category !== 'unlisted' &&
    (act === 'proposal' ||
      (act === 'statement' && (cues.has('announcement') || message.sender === mention.message.sender)));
  const hasOnlyDay = ({ day, keyword, message }) => day && !keyword && message.index >= mention.message.index - 1;
  const candidates = unlinkedMentions
    .slice(-MAX_LEAD_IN_COUNT)
    .filter(({ message }) => isSameConversation(message, mention.message));
  if (!mention.day)
    return mention.time && mention.keyword && !mention.cues.has('past') ? candidates.findLast(hasOnlyDay) : undefined;
  return !mention.name && (mention.time || mention.day.kind === 'calendar') ? candidates.findLast(hasName) : undefined;
}

function startEvent(mention, unlinkedMentions) {
  const leadIn = findLeadIn(mention, unlinkedMentions);
  const { keyword, name } = mention.name || !leadIn ? mention : leadIn;
  const { day, date } = mention.day || !leadIn ? mention : leadIn;
  const announcement = { ...mention, keyword, name, day, date };
  if ((!announcement.day && !mention.isDateOpen) || scoreMention(announcement) < MIN_CANDIDATE_SCORE) return null;
  const event = createEvent(announcement);
  if (leadIn) event.sources.unshift(leadIn);
  return event;
}

function followEvent(mention, openEvents) {
  const event = findLinkedEvent(mention, openEvents);
  if (!event) return null;
  if (mayUpdate(mention, event)) applyMention(event, mention);
  event.mentions.push(mention);
  return event;
}

function isOpen({ date, endDate, isCancelled, keyword }, today) {
  if (date === null || (endDate ?? date) >= today) return true;
  return isCancelled && keyword?.category !== 'activity' && countDaysBetween(date, today) <= MAX_REVIVAL_DAYS;
}

/** Reads `chat` in order, and returns the final EventState of every candidate event. */
export function trackEvents(chat) {
  const events = new Set();
  const unlinkedMentions = [];
  // The events that have not happened yet, most recently mentioned first.
  let openEvents = [];
  for (const writtenMention of chat.messages.flatMap((message) => findMentions(message, chat))) {
    const today = getDate(writtenMention.message.sentAt);
    openEvents = openEvents.filter((event) => isOpen(event, today));
    const responders = writtenMention.act === 'proposal' ? findResponders(writtenMention.message, chat) : NO_RESPONDERS;
    const mention = Object.assign(writtenMention, resolveDayInContext(writtenMention, chat, openEvents), responders);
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
