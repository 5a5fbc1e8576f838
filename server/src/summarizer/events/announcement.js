import { isSameConversation } from './conversation.js';
import { createEvent } from './event-state.js';
import { MIN_CANDIDATE_SCORE, scoreMention } from './evidence.js';

const MAX_LEAD_IN_COUNT = 3;

/** Matches "Are we doing the potluck?" before "12/12, 6pm". */
function suppliesName(leadIn, mention) {
  if (mention.name || !mention.day || (!mention.time && mention.day.kind !== 'calendar')) return false;
  const { keyword, act, cues, message } = leadIn;
  if (!keyword || keyword.isBackground || keyword.isPredicate || keyword.category === 'unlisted') return false;
  const isPlan = act === 'statement' && (cues.has('announcement') || message.sender === mention.message.sender);
  return act === 'proposal' || isPlan;
}

/** Matches "Who's coming on Friday?" right before "Dinner is at 7". */
function suppliesDay(leadIn, mention) {
  if (mention.day || !mention.time || !mention.keyword || mention.cues.has('past')) return false;
  return leadIn.day !== null && !leadIn.keyword && leadIn.message.index >= mention.message.index - 1;
}

/** Returns the EventState that `mention` announces, alone or with one of the earlier `unlinkedMentions`, or null. */
export function startEvent(mention, unlinkedMentions) {
  const leadIn = unlinkedMentions
    .slice(-MAX_LEAD_IN_COUNT)
    .filter(({ message }) => isSameConversation(message, mention.message))
    .findLast((candidate) => suppliesName(candidate, mention) || suppliesDay(candidate, mention));
  const supplied =
    leadIn && (mention.day ? { keyword: leadIn.keyword, name: leadIn.name } : { day: leadIn.day, date: leadIn.date });
  const announcement = supplied ? { ...mention, ...supplied } : mention;
  if ((!announcement.day && !mention.isDateOpen) || scoreMention(announcement) < MIN_CANDIDATE_SCORE) return null;

  const event = createEvent(announcement);
  if (leadIn) event.sources.unshift(leadIn);
  return event;
}
