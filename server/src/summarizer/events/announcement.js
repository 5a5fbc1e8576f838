import { isSameConversation } from './conversation.js';
import { createEvent } from './event-state.js';
import { MIN_CANDIDATE_SCORE, scoreMention } from './evidence.js';

const MAX_LEAD_IN_COUNT = 5;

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

/** Matches "What time is the game on Saturday?" right before "10am". */
function suppliesNameAndDay({ keyword, day, anchor, message }, mention) {
  const isOnlyTime = mention.time && !mention.day && !mention.keyword && mention.act === 'statement';
  return Boolean(isOnlyTime && keyword && day) && anchor.isQuestion && message.index === mention.message.index - 1;
}

/** Matches "Is the pool closed?" before "Closed from Sunday", which omits its subject. */
function suppliesSubject({ keyword, name }, mention) {
  return (
    Boolean(mention.name?.isBare && mention.day) &&
    keyword?.concept === mention.keyword.concept &&
    keyword.isPredicate &&
    !name.isBare
  );
}

/** Returns `mention` with the fields that `leadIn` supplies, or null if it supplies none. */
function completeMention(mention, leadIn) {
  const { keyword, name, day, date } = leadIn;
  if (suppliesName(leadIn, mention) || suppliesSubject(leadIn, mention)) return { ...mention, keyword, name };
  if (suppliesDay(leadIn, mention)) return { ...mention, day, date };
  return suppliesNameAndDay(leadIn, mention) ? { ...mention, keyword, name, day, date, isAnswer: true } : null;
}

/** Matches "Movie night Friday?" before "yes!". A later message can then add the time. */
function isAcceptedProposal({ keyword, responders }) {
  if (!keyword || keyword.isBackground || keyword.category === 'unlisted' || !responders) return false;
  return responders.accepting.length > 1 && responders.objecting.length === 0;
}

/** Returns the EventState that `mention` announces, alone or with one of the earlier `unlinkedMentions`, or null. */
export function startEvent(mention, unlinkedMentions) {
  const leadIn = unlinkedMentions
    .slice(-MAX_LEAD_IN_COUNT)
    .findLast((earlier) => isSameConversation(earlier.message, mention.message) && completeMention(mention, earlier));
  const announcement = leadIn ? completeMention(mention, leadIn) : mention;
  if (!announcement.day && !mention.isDateOpen) return null;
  if (scoreMention(announcement) < MIN_CANDIDATE_SCORE && !isAcceptedProposal(mention)) return null;

  const event = createEvent(announcement);
  if (leadIn) event.sources.unshift(leadIn);
  return event;
}
