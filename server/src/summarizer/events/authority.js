// Decides which mentions may change an event. Most are only about getting there or what to bring.
import { countDaysBetween, DAYS_PER_WEEK } from '../dates/wall-clock.js';
import { hasOtherConcept, sharesConcept } from './concepts.js';
import { isSameConversation } from './conversation.js';
import { findCues, hasChangeCue, isConclusion } from './cues.js';
import { isVagueDay } from './days.js';

export function isFromOrganizer({ message }, event) {
  return event.organizers.has(message.sender);
}

/** Matches "can we do Saturday?" if the organizer of `event` answers "sure". */
function isAcceptedCounterProposal({ day, anchor, responders, message }, event) {
  if (!responders?.accepting.includes(event.mentions[0].message.sender)) return false;
  const asksOnlyForDay = anchor.clauses.some(({ dates, terms }) => dates.includes(day) && terms.length === 0);
  return asksOnlyForDay && isSameConversation(event.sources.at(-1).message, message);
}

/** Tells whether `mention`, which is about `event`, may set the fields that `event` lacks. */
export function mayUpdate(mention, event) {
  const { act, message, day, cues, passageCues } = mention;
  if (message.kind === 'event' || isAcceptedCounterProposal(mention, event)) return true;
  if (act === 'aside' || hasOtherConcept(mention, event)) return false;
  if (act === 'proposal') return event.isProposal;
  if (sharesConcept(mention, event) || cues.has('confirmation') || (day && cues.has('start'))) return true;
  if (passageCues.has('task') && !(day && cues.has('rescheduling'))) return false;
  return isFromOrganizer(mention, event) || (act !== 'statement' && !cues.has('personal'));
}

function isLaterStatementByOrganizer(mention, event) {
  const isInNewMessage = event.sources.at(-1)?.message !== mention.message;
  return mention.act === 'statement' && isInNewMessage && isFromOrganizer(mention, event);
}

/** Tells whether `mention` has `event` as the subject of its `date`: "the rehearsal is on Tuesday". */
function isSubjectOf(date, { keyword, name, cues }, event) {
  if (!keyword || keyword.concept !== event.keyword?.concept || cues.has('addition')) return false;
  const hasSameName = name.modifierTerms.every((term) => event.name.modifierTerms.includes(term));
  return hasSameName && !keyword.isBackground && keyword.clause.dates.includes(date);
}

/** Tells whether `mention` may move `event` to another day, rather than being about another event. */
export function mayChangeDay(mention, event) {
  const { act, day, keyword, name, anchor, message } = mention;
  if (act === 'change' || event.isProposal || event.isCancelled || isAcceptedCounterProposal(mention, event))
    return true;
  if (act === 'cancellation') return day !== null && anchor.dates[0] !== day;
  if (day && event.sources.every((source) => !source.day || (isVagueDay(source.day) && !source.time))) return true;
  if (!day || !event.date || !isLaterStatementByOrganizer(mention, event)) return false;
  if (mention.passageCues.has('obstacle')) return true;
  if (day.kind === 'relative') return false;

  const isFollowUp = isSameConversation(event.sources.at(-1).message, message);
  // Nothing but a date, as in "14.12 then".
  if (!keyword) return isFollowUp && anchor.terms.length === 0 && message.dates.length === anchor.dates.length;
  const isOneOff = isFollowUp || keyword.category === 'occasion' || !name.isBare;
  const isNearby = Math.abs(countDaysBetween(event.date, mention.date)) < DAYS_PER_WEEK;
  return isOneOff && isNearby && isSubjectOf(day, mention, event);
}

/** Tells whether the time of `mention` replaces that of `event`. */
export function mayChangeTime(mention, event) {
  const { time, cues, anchor } = mention;
  if (mayChangeDay(mention, event) || cues.has('confirmation')) return true;
  if (mention.act !== 'statement' || cues.has('sideTime')) return false;
  if (cues.has('start') || isSubjectOf(time, mention, event)) return true;
  return anchor.terms.length === 0 && isLaterStatementByOrganizer(mention, event);
}

/** Tells whether the place of `mention` replaces that of `event`. */
export function mayChangePlace(mention, event) {
  return mayChangeDay(mention, event) || mention.cues.has('confirmation');
}

/** Tells whether the day of a change is only its reason or an errand: "Rain on Friday, so the picnic moves indoors". */
export function isSideDay({ act, anchor, day, time, keyword }) {
  const dayClause = anchor.clauses.find(({ dates }) => dates.includes(day));
  if (act !== 'change' || !dayClause) return false;
  if (findCues(dayClause.tokens).has('task')) return !time && keyword?.clause !== dayClause;
  if (hasChangeCue(dayClause.tokens) || dayClause.terms.length === 0 || keyword?.clause === dayClause) return false;
  const laterClauses = anchor.clauses.filter(({ startOffset }) => startOffset > dayClause.startOffset);
  return laterClauses.some((clause) => isConclusion(clause) || keyword?.clause === clause);
}
