import { flatMapArray } from '../text/collections.js';
import { findClauseOf } from './clauses.js';
import { findPrecedingMessage, listPrecedingMessages } from './conversation.js';
import { statesPrivatePlan } from './cues.js';
import { isExplicitDay } from './days.js';
import { createEvent } from './event-state.js';
import { MIN_CANDIDATE_SCORE, scoreMention } from './evidence.js';
import { isOneWord } from './names/index.js';
import { mayNameEvent } from './prefilter.js';

const MAX_LEAD_IN_COUNT = 5;
/** A day in a clause with more terms belongs to what those say. */
const MAX_BARE_DATE_TERM_COUNT = 1;

/** Matches "12/12, 6pm". */
function needsName({ name, day, time, act, anchor, message }) {
  if (name || !day || (!time && day.kind !== 'calendar')) return false;
  if (act === 'aside' || (act === 'change' && !time) || statesPrivatePlan(anchor)) return false;
  return time !== null || findClauseOf(day, message).terms.length <= MAX_BARE_DATE_TERM_COUNT;
}

/** Matches "Are we doing the potluck?". */
function suppliesName({ keyword, act, cues, message }, mention) {
  if (!keyword || keyword.isBackground || keyword.isPredicate || keyword.category === 'unlisted') return false;
  const isPlan = act === 'statement' && (cues.announcement || message.sender === mention.message.sender);
  return act === 'proposal' || isPlan;
}

/** Matches "Closed from Sunday". */
const needsSubject = ({ keyword, name, day }) => day && keyword?.isPredicate && name.isBare && isOneWord(name);

/** Matches "Is the pool closed?". */
function suppliesSubject({ keyword, name }, mention) {
  return keyword?.concept === mention.keyword.concept && keyword.isPredicate && !name.isBare;
}

/** Matches "Dinner is at 7" and "10am". */
const needsDay = ({ day, time, keyword, act, cues }) => !day && time && (keyword ? !cues.past : act === 'statement');

/** Matches "Who's coming on Friday?" before "Dinner is at 7", and "What time is the game on Saturday?" before "10am". */
function suppliesDay({ keyword, day, anchor, message }, mention) {
  if (!day) return false;
  return mention.keyword ? !keyword : keyword !== null && anchor.isQuestion && message !== mention.message;
}

/** Returns the latest unlinked mention of `earlierMessages`, or before `mention` in its own, that `isLeadIn` for it. */
function findLeadIn(mention, earlierMessages, isLeadIn, readMentions) {
  const mentions = flatMapArray([...earlierMessages, mention.message], readMentions);
  return mentions
    .slice(0, mentions.indexOf(mention))
    .filter(({ isLinked }) => !isLinked)
    .slice(-MAX_LEAD_IN_COUNT)
    .findLast((earlier) => isLeadIn(earlier, mention));
}

/** Returns a copy of `mention` with the fields that its `leadIn` supplies, or `mention` itself if it has none. */
function completeMention(mention, readMentions) {
  const { message, chat } = mention;
  if (needsDay(mention)) {
    const previous = findPrecedingMessage(message, chat, ({ dates }) => dates.length > 0, 1);
    const leadIn = findLeadIn(mention, previous ? [previous] : [], suppliesDay, readMentions);
    if (!leadIn) return mention;
    const { keyword, name } = mention.keyword ? mention : leadIn;
    return { ...mention, leadIn, keyword, name, day: leadIn.day, date: leadIn.date, isAnswer: !mention.keyword };
  }
  const isLeadIn = needsName(mention) ? suppliesName : needsSubject(mention) && suppliesSubject;
  const leadIn =
    isLeadIn && findLeadIn(mention, listPrecedingMessages(message, chat).filter(mayNameEvent), isLeadIn, readMentions);
  return leadIn ? { ...mention, leadIn, keyword: leadIn.keyword, name: leadIn.name } : mention;
}

/** Matches "Movie night Friday?" before "yes!". A later message can then add the time. */
function isAcceptedProposal({ keyword, responders }) {
  return Boolean(keyword && !keyword.isBackground && responders?.isAccepted);
}

/** A weekday with neither a name nor a time announces nothing. */
function mayAnnounce({ day, keyword, time, isDateOpen }) {
  return day ? Boolean(keyword || time || isExplicitDay(day) || day.endValue) : isDateOpen;
}

/** Returns the EventState that `mention` announces, alone or with an earlier mention, or null. */
export function startEvent(mention, readMentions) {
  if (!mention.day && !mention.time && !mention.isDateOpen) return null;
  const announcement = completeMention(mention, readMentions);
  if (!mayAnnounce(announcement)) return null;
  const minScore = isAcceptedProposal(mention) ? -Infinity : MIN_CANDIDATE_SCORE;
  const score = scoreMention(announcement, minScore);
  return score >= minScore ? createEvent(announcement, score) : null;
}
