import { flatMapArray } from '../text/collections.js';
import { findClauseOf } from './clauses.js';
import { listPrecedingMessages } from './conversation.js';
import { statesPrivatePlan } from './cues.js';
import { isExplicitDay } from './days.js';
import { createEvent } from './event-state.js';
import { MIN_CANDIDATE_SCORE, scoreMention } from './evidence.js';
import { addPlace } from './mentions.js';
import { isOneWord } from './names/index.js';
import { mayNameEvent } from './prefilter.js';

const MAX_LEAD_IN_COUNT = 5;
/** A day in a clause with more terms belongs to what those say. */
const MAX_BARE_DATE_TERM_COUNT = 1;

/** Matches "Are we doing the potluck?" before "12/12, 6pm". */
function suppliesName(leadIn, mention) {
  if (mention.name || !mention.day || (!mention.time && mention.day.kind !== 'calendar')) return false;
  if (mention.act === 'aside' || (mention.act === 'change' && !mention.time) || statesPrivatePlan(mention.anchor))
    return false;
  if (!mention.time && findClauseOf(mention.day, mention.message).terms.length > MAX_BARE_DATE_TERM_COUNT) return false;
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
    Boolean(mention.name && mention.day) &&
    isOneWord(mention.name) &&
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
  return Boolean(keyword && !keyword.isBackground && responders?.isAccepted);
}

/** A weekday with neither a name nor a time announces nothing. */
function mayAnnounce({ day, keyword, time, isDateOpen }) {
  return day ? Boolean(keyword || time || isExplicitDay(day) || day.endValue) : isDateOpen;
}

/** Returns the latest mention of the conversation that supplies what `mention` lacks, or undefined. */
function findLeadIn(mention, chat, readMentions) {
  const { day, time, name, keyword, message } = mention;
  if (day && (name ? !(name.isBare && keyword?.isPredicate) : !time && !isExplicitDay(day))) return undefined;
  const earlierMessages = day
    ? listPrecedingMessages(message, chat).filter(mayNameEvent)
    : listPrecedingMessages(message, chat, 1).filter(({ dates }) => dates.length > 0);
  const mentions = flatMapArray([...earlierMessages, message], readMentions);
  return mentions
    .slice(0, mentions.indexOf(mention))
    .filter(({ isLinked }) => !isLinked)
    .slice(-MAX_LEAD_IN_COUNT)
    .findLast((earlier) => completeMention(mention, earlier));
}

/** Returns the EventState that `mention` announces, alone or with an earlier mention, or null. */
export function startEvent(mention, chat, readMentions) {
  if (!mention.day && !mention.time && !mention.isDateOpen) return null;
  const leadIn = findLeadIn(mention, chat, readMentions);
  const announcement = leadIn ? completeMention(mention, leadIn) : mention;
  if (!mayAnnounce(announcement)) return null;
  addPlace(announcement, chat.members);
  if (scoreMention(announcement) < MIN_CANDIDATE_SCORE && !isAcceptedProposal(mention)) return null;

  const event = createEvent(announcement);
  if (leadIn) event.sources.unshift(leadIn);
  return event;
}
