// Decides which mentions may change an event. Most are only about getting there or what to bring.
import { DAYS_PER_WEEK } from '../dates/wall-clock.js';
import { flatMapArray, getLast } from '../text/collections.js';
import { sharesTerm } from '../text/spans.js';
import { findClauseOf } from './clauses.js';
import { hasOtherConcept, sharesConcept } from './concepts.js';
import { findPrecedingQuestion, isSameConversation } from './conversation.js';
import { findCues, hasChangeCue, indicatesChange, isConclusion, statesPrivatePlan } from './cues.js';
import { isExplicitDay, isVagueDay } from './days.js';
import { isDefinite } from './keywords.js';
import { asksToMoveEvent, isMoveGranted } from './move-requests.js';
import { getPlace } from './places/select.js';
import { countDaysMoved } from './schedule.js';
import { findDateRole } from './times.js';
import { statesOnlyVenue } from './venue-statements.js';

const MAX_ONE_OFF_MOVE_DAYS = 21;
/** Enough for the verb and the reason of an update. */
const MAX_UPDATE_TERM_COUNT = 3;

export function isFromOrganizer({ message }, event) {
  return event.organizers.includes(message.sender);
}

const getAnnouncer = (event) => event.mentions[0].message.sender;

/** Matches "can we do 8 instead?" if the announcer accepts it, or asks and several accept, and a granted move request. */
function isAcceptedCounterProposal(mention, event) {
  const { act, day, time, responders, message } = mention;
  if (act !== 'proposal' || !(day ?? time)) return false;
  const announcer = getAnnouncer(event);
  if (asksToMoveEvent(mention)) return sharesConcept(mention, event) && isMoveGranted(mention, announcer);
  if (message.sender === announcer ? !responders.isAccepted : !responders.accepting.includes(announcer)) return false;
  const { terms, tokens } = findClauseOf(day ?? time, message);
  const asksOnlyForDate = terms.length <= Number(hasChangeCue(tokens));
  return asksOnlyForDate && (!day || isSameConversation(getLast(event.sources).message, message));
}

/** "It's cancelled" and "make it 7" are about `event`, but "hoodies cancelled" and "quiet hours start at 10" are not. */
function hasOwnSubject(mention, event) {
  const { act, anchor, time } = mention;
  const place = getPlace(mention);
  // From a guest, "kids are sick, have to cancel" is an excuse.
  const mayCancel = act === 'cancellation' && isFromOrganizer(mention, event);
  const statesUpdate = (clause) =>
    (time && findClauseOf(time, anchor.message) === clause) ||
    (mayCancel && findCues(clause.tokens).cancellation) ||
    (place?.isDestination && hasChangeCue(clause.tokens));
  const clause = flatMapArray(mention.sentences, ({ clauses }) => clauses).find(statesUpdate) ?? anchor;
  const knownTerms = [place, event.place, event.name].flatMap((known) => known?.terms ?? []);
  const ownTermCount = clause.terms.filter((term) => !knownTerms.includes(term)).length;
  return ownTermCount > (act === 'cancellation' || time?.kind === 'bareHour' ? 1 : MAX_UPDATE_TERM_COUNT);
}

/** "Forget it" is about `event` only while that is a proposal under discussion. */
function mayWithdraw(mention, event) {
  if (mention.message.sender !== getAnnouncer(event)) return false;
  return sharesConcept(mention, event) || mention.day !== null || event.isProposal;
}

/** Tells whether `mention`, which is about `event`, may set the fields that `event` lacks. */
export function mayUpdate(mention, event) {
  const { act, isEventCard, day, cues, passageCues, responders } = mention;
  if (isEventCard || isAcceptedCounterProposal(mention, event) || statesOnlyVenue(mention, event)) return true;
  if (act === 'aside' || hasOtherConcept(mention, event)) return false;
  if (act === 'proposal') return event.isProposal;
  if (responders && !isFromOrganizer(mention, event) && !isMoveGranted(mention, getAnnouncer(event))) return false;
  if (act === 'withdrawal') return mayWithdraw(mention, event);
  if (!isFromOrganizer(mention, event) && statesPrivatePlan(mention.keyword?.clause ?? mention.anchor)) return false;
  if (sharesConcept(mention, event)) return true;
  if (act === 'change' && mention.isDateOpen && isFromOrganizer(mention, event)) return true;
  if (!day && (event.isCancelled || hasOwnSubject(mention, event))) return false;
  if (cues.confirmation || (day && cues.start)) return true;
  if (day && isExplicitDay(day) && passageCues.confirmation && !hasFirmDay(event)) return true;
  if (passageCues.task && !(day && cues.rescheduling)) return false;
  return isFromOrganizer(mention, event) || (act !== 'statement' && !cues.personal);
}

/** The answer to "When does the contract start?" does not count, since it is about the contract. */
function isLaterStatementByOrganizer(mention, event) {
  const { act, keyword, message, chat } = mention;
  if (act !== 'statement' || getLast(event.sources).message === message || !isFromOrganizer(mention, event))
    return false;
  const question = keyword ? null : findPrecedingQuestion(message, chat);
  return !question?.terms.length || question.terms.some((term) => event.name?.terms.includes(term));
}

/** Tells whether `mention` has `event` as the subject of its `date`: "the rehearsal is on Tuesday". */
function isSubjectOf(date, { keyword, name, cues }, event) {
  if (!keyword || !event.name || cues.addition) return false;
  const isShortName = keyword.category === 'unlisted' && event.name.terms.includes(keyword.concept);
  if (keyword.concept !== event.keyword?.concept && !isShortName) return false;
  const hasSameName = name.modifierTerms.every((term) => event.name.modifierTerms.includes(term));
  return hasSameName && !keyword.isBackground && keyword.clause.dates.some(({ value }) => value === date.value);
}

function hasOtherPlace(mention, event) {
  const place = event.place && getPlace(mention);
  return place !== null && !sharesTerm(place.terms, event.place.terms);
}

/** Tells whether `mention` announces `event` again for another day, which moves it without saying so. */
function isReannouncement(mention, event) {
  const { day, keyword, name, message } = mention;
  const lastMessage = getLast(event.sources).message;
  if (day.kind === 'relative' || lastMessage === message || !isSubjectOf(day, mention, event)) return false;
  const dayDistance = countDaysMoved(mention, event);
  if (keyword.category === 'occasion' && isExplicitDay(day) && !hasOtherPlace(mention, event)) {
    return dayDistance <= MAX_ONE_OFF_MOVE_DAYS && (!name.isBare || isDefinite(keyword));
  }
  if (dayDistance >= DAYS_PER_WEEK || !isFromOrganizer(mention, event)) return false;
  const isIdentified = keyword.category !== 'activity' || !name.isBare || (isDefinite(keyword) && dayDistance === 1);
  return isIdentified || isSameConversation(lastMessage, message);
}

/** Matches an organizer's next message if it gives a reason for a new day, or is nothing but one: "14.12 then". */
function isCorrection(mention, event) {
  const { anchor, message, passageCues } = mention;
  if (!isLaterStatementByOrganizer(mention, event)) return false;
  const isOnlyDate =
    anchor.terms.length === 0 && message.dates.length === anchor.dates.length && mention.day.kind !== 'relative';
  return passageCues.obstacle || (isOnlyDate && isSameConversation(getLast(event.sources).message, message));
}

/** A new day reinstates a cancelled event, except that the next practice is no replacement for a cancelled one. */
function mayReinstate({ message }, { isCancelled, keyword, sources }) {
  return isCancelled && (keyword?.category !== 'activity' || getLast(sources).message === message);
}

const statesFirmDay = ({ day, time }) => day !== null && (time !== null || !isVagueDay(day));

function hasFirmDay({ isProposal, sources }) {
  return !isProposal && sources.some(statesFirmDay);
}

/** Tells whether `mention` may move `event` to another day, rather than being about another event. */
export function mayChangeDay(mention, event) {
  const { act, day, anchor, cues } = mention;
  if (act === 'change' || !hasFirmDay(event) || mayReinstate(mention, event)) return true;
  if (!day || !event.date || event.isCancelled) return false;
  if (act === 'proposal') return isAcceptedCounterProposal(mention, event);
  // The first date of a cancellation is the cancelled one, unless it says that the event moves.
  if (act === 'cancellation') return anchor.dates[0] !== day || indicatesChange(cues);
  return act === 'statement' && (isReannouncement(mention, event) || isCorrection(mention, event));
}

/** Tells whether the time of `mention` replaces that of `event`. The words of `place` may stand beside it. */
export function mayChangeTime(mention, event, place = null) {
  const { time, cues, anchor, message } = mention;
  if (mayChangeDay(mention, event) || cues.confirmation) return true;
  if (mention.act === 'proposal') return isAcceptedCounterProposal(mention, event);
  const role = findDateRole(time, message);
  if (mention.act !== 'statement' || role === 'arrival') return false;
  if (cues.obstacle && isConclusion(findClauseOf(time, message))) return true;
  if (cues.start || role === 'start' || isSubjectOf(time, mention, event)) return true;
  // A reminder can list the time apart from the name: "Fair tomorrow! 12 o'clock in the hall".
  const { terms } = mention.keyword?.concept === event.keyword?.concept ? findClauseOf(time, message) : anchor;
  return isLaterStatementByOrganizer(mention, event) && terms.every((term) => place?.terms.includes(term));
}

/** Tells whether the wording of `mention` lets it replace a place of `event`, whichever place it names. */
export function mayRelocate(mention, event) {
  const { day, cues } = mention;
  if (cues.relocation || cues.confirmation || cues.obstacle || statesOnlyVenue(mention, event)) return true;
  return (day !== null && isSubjectOf(day, mention, event)) || mayChangeDay(mention, event);
}

/** Tells whether the place of `mention` replaces that of `event`. */
export function mayChangePlace(mention, event) {
  const { day, place, keyword, cues } = mention;
  if (cues.relocation && !mention.time && isLaterStatementByOrganizer(mention, event)) return true;
  if (statesOnlyVenue(mention, event)) return true;
  const clause = place.sentence.clauses.findLast(({ startOffset }) => startOffset <= place.startOffset);
  // In "we start at 10, Noa is at the dentist", the place belongs to the reason.
  const isInReason =
    clause && clause !== keyword?.clause && clause.dates.length === 0 && clause.terms.length > place.terms.length + 1;
  const isRestated = clause === keyword?.clause && (day ? isSubjectOf(day, mention, event) : cues.obstacle);
  return (place.isDestination || !isInReason) && (isRestated || mayChangeDay(mention, event) || cues.confirmation);
}

/** Tells whether the day of a change is only its reason or that of a task: "Rain on Friday, so the picnic moves indoors". */
export function isIncidentalDay({ act, anchor, day, time, keyword }) {
  const dayClause = anchor.clauses.find(({ dates }) => dates.includes(day));
  if (act !== 'change' || !dayClause) return false;
  if (findCues(dayClause.tokens).task) return !time && keyword?.clause !== dayClause;
  if (hasChangeCue(dayClause.tokens) || dayClause.terms.length === 0 || keyword?.clause === dayClause) return false;
  const laterClauses = anchor.clauses.filter(({ startOffset }) => startOffset > dayClause.startOffset);
  return laterClauses.some((clause) => isConclusion(clause) || keyword?.clause === clause);
}
