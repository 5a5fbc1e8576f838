import * as enNames from '../languages/en/event-names.js';
import * as en from '../languages/en/event-times.js';
import * as heNames from '../languages/he/event-names.js';
import * as he from '../languages/he/event-times.js';
import { WeightedSum } from '../text/weighted-sum.js';
import { compileBilingualPhrases, removePhrases } from '../text/phrases.js';
import { collectTerms } from '../text/spans.js';
import { repeatsDay } from './conversation.js';
import { findCues, findLeadingCues, isPlanQuestioned, statesPrivatePlan } from './cues.js';
import { isExplicitDay, isVagueDay } from './days.js';
import { isDailyHours, isDayOff, isDisruption, isDisruptionPredicate } from './kinds.js';
import { isContentWord } from './names/name-words.js';
import { CONFIDENCE } from './places/place.js';
import { getPlace } from './places/select.js';

/** A mention with this score starts a candidate, which must reach MIN_EVENT_SCORE by the end of the chat. */
export const MIN_CANDIDATE_SCORE = 2.5;
export const MIN_EVENT_SCORE = 4.5;

const ROUTINE_TIMES = compileBilingualPhrases(en.ROUTINE_TIMES, he.ROUTINE_TIMES);
const GROUP_SUBJECTS = compileBilingualPhrases(enNames.GROUP_SUBJECTS, heNames.GROUP_SUBJECTS);
const LINK = /https?:|www\./;
/** Bounds the work for each mention of a long message. */
const MAX_BROADCAST_TOKEN_COUNT = 500;

/** The evidence for and against a mention being the announcement of a group event. */
const WEIGHTS = {
  category: { occasion: 3, meeting: 3, disruption: 3, themed: 2, activity: 2, appointment: 1.5, unlisted: 1 },
  isNamedElsewhere: -0.5,
  isNameInBackground: -1.5,
  plainStatement: { allDay: 1.5, timed: 1 },
  owner: { elder: 1, other: -2 },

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
  isTripTransport: 1.5,
  isAnnounced: 1,
  invitesGroup: 0.5,
  isConfirmed: 1.5,
  isChange: 1,
  isCancellation: 2.5,
  isQuestion: -1,
  isHypothetical: -1,
  isPersonal: -1.5,
  isPrivatePlan: -3,
  isComplaint: -1.5,
  isDateConflict: -2,
  isWithdrawal: -3,
  isTask: -1.5,
  isPast: -1.5,
  isRoutine: -1.5,
  isUsualHours: -6,
  isJoke: -1,
  isOnScreen: -3,
  hasLink: -0.5,
  isBroadcast: -6,
};

/** Matches a clause of nothing but a name and a day: "The party is on Friday", "ביום ראשון אין גן". */
function isPlainStatement(mention) {
  const { act, anchor, keyword, name, day, cues } = mention;
  if (act === 'proposal' || act === 'aside' || cues.personal || cues.past) return false;
  if (!keyword || keyword.isBackground || keyword.prefix === 'ל') return false;
  const { clause, category } = keyword;
  if (!clause.dates.includes(day) || anchor.message.sentences.some(isPlanQuestioned)) return false;
  // A disruption usually comes with its reason: "The pool is closed on Friday because of a leak".
  if (category === 'disruption' && (!name.isBare || isDayOff(keyword)) && !isVagueDay(day)) return true;
  // Any word can be an unlisted name, as in "All sorted, ready tomorrow at 2".
  if (category === 'unlisted' && anchor.message.clauses.find(({ terms }) => terms.length > 0) !== clause) return false;
  const tokens = removePhrases(removePhrases(clause.tokens, ROUTINE_TIMES), GROUP_SUBJECTS);
  const terms = collectTerms(act === 'change' || category === 'disruption' ? tokens.filter(isContentWord) : tokens);
  // "Late start" has no content word.
  if (terms.length === 0) return isDayOff(keyword);
  return terms.every((term) => name.terms.includes(term) || getPlace(mention)?.terms.includes(term));
}

function addNameFeatures(sum, mention) {
  const { category, isBackground, clause } = mention.keyword;
  sum.addCategory(WEIGHTS.category, category);
  sum.addIf(WEIGHTS.isNamedElsewhere, clause.sentence !== mention.anchor);
  sum.addIf(WEIGHTS.isNameInBackground, isBackground);
  sum.addCategory(WEIGHTS.plainStatement, isPlainStatement(mention) && (mention.time ? 'timed' : 'allDay'));
  sum.addCategory(WEIGHTS.owner, mention.name?.owner && (mention.name.owner.elderGender ? 'elder' : 'other'));
}

function addDetailFeatures(sum, mention) {
  const { act, day, time, keyword, message, isDateOpen } = mention;
  sum.addIf(WEIGHTS.hasExplicitDay, day && isExplicitDay(day));
  sum.addIf(WEIGHTS.hasQualifiedWeekday, day?.kind === 'qualifiedWeekday');
  sum.addIf(WEIGHTS.hasVagueDay, day && isVagueDay(day));
  sum.addIf(WEIGHTS.hasDayRange, day?.endValue && !time);
  sum.addIf(WEIGHTS.isDateOpen, isDateOpen && !day);
  sum.addIf(WEIGHTS.isToday, day && act !== 'cancellation' && day.dayNumber === message.dayNumber);
  sum.addIf(WEIGHTS.hasTime, time !== null);
  sum.addIf(WEIGHTS.isDateConflict, day && !time && !isDisruption(keyword) && repeatsDay(mention));
}

function addPlaceFeatures(sum, mention) {
  const { time, passageCues } = mention;
  const place = getPlace(mention);
  const hasPlace = place !== null && place.confidence >= CONFIDENCE.LIKELY;
  sum.addIf(WEIGHTS.hasPlace, hasPlace);
  sum.addIf(WEIGHTS.isHostedByWriter, Boolean(time && place?.host));
  sum.addIf(WEIGHTS.isOnScreen, passageCues.screen && !hasPlace && !passageCues.invitation);
}

/** In "saw it on Sunday" the weekday is the last one, although the date stage reads it as the next. */
function isPastReport({ anchor, day, time, keyword }, cues) {
  if (cues.past) return true;
  // In "the pool is closed on Friday" and "practice is cancelled", the verb is a participle.
  if (isDisruptionPredicate(keyword) || cues.cancellation) return false;
  if (day?.kind !== 'weekday' || time || cues.confirmation || cues.rescheduling) return false;
  const clause = anchor.clauses.find((candidate) => candidate.dates.includes(day));
  return Boolean(clause?.tokens.some(({ verbs }) => verbs.length > 0 && verbs.every((verb) => verb.tense === 'past')));
}

function isBroadcast({ message, sentences, keyword, passageCues }) {
  const isWholeMessage = sentences.length === message.sentences.length;
  const cues = isWholeMessage ? passageCues : findCues(message.tokens.slice(0, MAX_BROADCAST_TOKEN_COUNT));
  const isGroupNotice = cues.invitation || cues.confirmation || keyword?.category === 'disruption';
  return cues.advert || ((cues.salesTalk || cues.timetable) && !isGroupNotice);
}

function addWordingFeatures(sum, mention) {
  const { message, anchor, keyword, act, passageCues } = mention;
  const cues = findLeadingCues(anchor, mention.cues);
  sum.addIf(WEIGHTS.isEventCard, mention.isEventCard);
  sum.addIf(WEIGHTS.isAnswer, mention.isAnswer);
  sum.addIf(WEIGHTS.isTripTransport, mention.isTripTransport);
  sum.addIf(WEIGHTS.isAnnounced, passageCues.announcement || passageCues.start);
  sum.addIf(WEIGHTS.invitesGroup, passageCues.invitation);
  sum.addIf(WEIGHTS.isConfirmed, passageCues.confirmation);
  sum.addIf(WEIGHTS.isChange, act === 'change');
  sum.addIf(WEIGHTS.isCancellation, act === 'cancellation' && keyword !== null);
  sum.addIf(WEIGHTS.isQuestion, isPlanQuestioned(anchor));
  sum.addIf(WEIGHTS.isHypothetical, cues.hypothetical);
  sum.addIf(WEIGHTS.isPersonal, cues.personal);
  sum.addIf(WEIGHTS.isPrivatePlan, act !== 'change' && !mention.cues.invitation && statesPrivatePlan(anchor));
  sum.addIf(WEIGHTS.isComplaint, act === 'statement' && passageCues.complaint);
  sum.addIf(WEIGHTS.isWithdrawal, act === 'withdrawal');
  sum.addIf(WEIGHTS.isTask, cues.task);
  sum.addIf(WEIGHTS.isPast, isPastReport(mention, cues));
  sum.addIf(WEIGHTS.isRoutine, cues.routine);
  sum.addIf(WEIGHTS.isUsualHours, cues.routine && isDailyHours(keyword));
  sum.addIf(WEIGHTS.isJoke, passageCues.joke);
  sum.addIf(WEIGHTS.hasLink, LINK.test(message.text));
  sum.addIf(WEIGHTS.isBroadcast, isBroadcast(mention));
}

/** Returns the score of `mention`, or -Infinity if no place can raise it to `minScore`. */
export function scoreMention(mention, minScore) {
  const sum = new WeightedSum(WEIGHTS);
  if (mention.keyword) addNameFeatures(sum, mention);
  addDetailFeatures(sum, mention);
  addWordingFeatures(sum, mention);
  const maxPlaceScore = WEIGHTS.hasPlace + (mention.time ? WEIGHTS.isHostedByWriter : 0);
  if (sum.total + maxPlaceScore < minScore) return -Infinity;
  addPlaceFeatures(sum, mention);
  return sum.total;
}
