import { getDate } from '../dates/wall-clock.js';
import { sumWeights } from '../text/model.js';
import { findCues, statesPrivatePlan } from './cues.js';
import { isExplicitDay, isVagueDay } from './days.js';
import { CONFIDENCE } from './places/place.js';

/** A mention with this score starts a candidate, which must reach MIN_EVENT_SCORE by the end of the chat. */
export const MIN_CANDIDATE_SCORE = 2.5;
export const MIN_EVENT_SCORE = 4.5;

const LINK = /https?:|www\./;

/** The evidence for and against a mention being the announcement of a group event. */
const MENTION_WEIGHTS = {
  category: { occasion: 3, meeting: 3, disruption: 3, themed: 2, activity: 2, appointment: 1.5, unlisted: 1 },
  isNamedElsewhere: -0.5,
  isNameInBackground: -1.5,
  isPlainStatement: 1.5,

  hasExplicitDay: 2,
  hasQualifiedWeekday: 1.5,
  hasVagueDay: -1,
  hasDayRange: 1.5,
  isDateOpen: 3,
  isToday: -2,
  hasTime: 2.5,
  hasPlace: 1,
  isHostedByWriter: 1,

  isEventCard: 20,
  isAnswer: 1,
  isAnnounced: 1,
  invitesGroup: 0.5,
  isConfirmed: 1.5,
  isChange: 1,
  isCancellation: 2.5,
  isQuestion: -1,
  isHypothetical: -1,
  isPersonal: -1.5,
  isPrivatePlan: -3,
  isTask: -1.5,
  isPast: -1.5,
  isRoutine: -1.5,
  isJoke: -1,
  hasLink: -0.5,
  isBroadcast: -5,
};

/** How the rest of the chat responds to a candidate. */
const RESPONSE_WEIGHTS = {
  isNamedAgain: 0.5,
  isNamedByOthers: 0.5,
  isCancelledByName: 0.5,
  isAcceptedProposal: 1,
  isUnansweredProposal: -2,
  isRejectedProposal: -10,
};

const isDisruptionPredicate = (keyword) => keyword?.category === 'disruption' && keyword.isPredicate;

/** Matches a sentence of nothing but a name and a day: "The party is on Friday", "ביום ראשון אין גן". */
function isPlainStatement({ act, anchor, keyword, name, day, time }) {
  if (act !== 'statement' || !name || time || keyword.isBackground || !keyword.clause.dates.includes(day)) return false;
  const hasQuestion = anchor.message.sentences.some((sentence) => sentence.isQuestion);
  // A disruption usually comes with its reason: "The pool is closed on Friday because of a leak".
  const statesDisruption = isDisruptionPredicate(keyword) && day.kind === 'weekday' && !name.isBare;
  return (
    !hasQuestion &&
    anchor.dates.length === 1 &&
    (statesDisruption || anchor.terms.every((term) => name.terms.includes(term)))
  );
}

function describeName(mention) {
  if (!mention.keyword) return null;
  const { category, isBackground, clause } = mention.keyword;
  return {
    category,
    isNamedElsewhere: clause.sentence !== mention.anchor,
    isNameInBackground: isBackground,
    isPlainStatement: isPlainStatement(mention),
  };
}

function describeDetails({ day, time, place, message, isDateOpen }) {
  return {
    hasExplicitDay: day && isExplicitDay(day),
    hasQualifiedWeekday: day?.kind === 'qualifiedWeekday',
    hasVagueDay: day && isVagueDay(day),
    hasDayRange: day?.endValue && !time,
    isDateOpen: isDateOpen && !day,
    isToday: day && getDate(day.value) === getDate(message.sentAt),
    hasTime: time !== null,
    hasPlace: place?.confidence >= CONFIDENCE.LIKELY,
    isHostedByWriter: Boolean(time && place?.host),
  };
}

/** In "saw it on Sunday" the weekday is the last one, although the date stage reads it as the next. */
function isPastReport({ anchor, day, time, cues, keyword }) {
  if (cues.has('past')) return true;
  // In "the pool is closed on Friday", the verb is a participle.
  if (isDisruptionPredicate(keyword)) return false;
  if (day?.kind !== 'weekday' || time || cues.has('confirmation') || cues.has('rescheduling')) return false;
  const clause = anchor.clauses.find((candidate) => candidate.dates.includes(day));
  return Boolean(clause?.tokens.some(({ verbs }) => verbs.length > 0 && verbs.every((verb) => verb.tense === 'past')));
}

function isBroadcast({ message, keyword }) {
  const cues = findCues(message.tokens);
  const isGroupNotice = cues.has('invitation') || cues.has('confirmation') || keyword?.category === 'disruption';
  return cues.has('advert') || ((cues.has('salesTalk') || cues.has('timetable')) && !isGroupNotice);
}

function describeWording(mention) {
  const { message, anchor, keyword, act, cues, passageCues } = mention;
  return {
    isEventCard: mention.isEventCard,
    isAnswer: mention.isAnswer,
    isAnnounced: passageCues.has('announcement') || passageCues.has('start'),
    invitesGroup: passageCues.has('invitation'),
    isConfirmed: passageCues.has('confirmation'),
    isChange: act === 'change',
    isCancellation: act === 'cancellation' && keyword !== null,
    isQuestion: anchor.isQuestion,
    isHypothetical: cues.has('hypothetical'),
    isPersonal: cues.has('personal'),
    isPrivatePlan: act !== 'change' && !passageCues.has('invitation') && statesPrivatePlan(anchor),
    isTask: cues.has('task'),
    isPast: isPastReport(mention),
    isRoutine: cues.has('routine'),
    isJoke: passageCues.has('joke'),
    hasLink: LINK.test(message.text),
    isBroadcast: isBroadcast(mention),
  };
}

export function scoreMention(mention) {
  return sumWeights(MENTION_WEIGHTS, {
    name: describeName(mention),
    details: describeDetails(mention),
    wording: describeWording(mention),
  });
}

/** Returns the score of `event` once the whole chat has been read. */
export function scoreEvent(event) {
  const [announcement] = event.sources;
  const repeats = event.mentions.filter(
    ({ message, keywords }) =>
      message !== announcement.message && keywords.some(({ concept }) => concept === event.keyword?.concept),
  );
  const { responders } = event.sources.at(-1);
  const netAgreement = event.isProposal ? responders.accepting.length - responders.objecting.length : null;
  const responseScore = sumWeights(RESPONSE_WEIGHTS, {
    isNamedAgain: repeats.length > 0,
    isNamedByOthers: repeats.some(({ message }) => message.sender !== announcement.message.sender),
    isCancelledByName: repeats.some(({ act }) => act === 'cancellation'),
    isAcceptedProposal: netAgreement > 1,
    isUnansweredProposal: netAgreement === 0,
    isRejectedProposal: netAgreement < 0,
  });
  return event.score + responseScore;
}
