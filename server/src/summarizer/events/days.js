// Chooses the date of a sentence that is the day of its event.
import { findBest } from '../text/collections.js';
import { sumWeights } from '../text/weighted-sum.js';
import { findClauseOf } from './clauses.js';
import { findCues, hasChangeCue, isConclusion } from './cues.js';

const DAY_WEIGHTS = {
  followsChange: 3,
  isConclusion: 0.5,
  isAsked: 0.5,
  isToday: -1,
  isTask: -2,
  isExplicit: 1,
  hasTime: 1,
  isVague: -1,
};

export const hasTime = ({ value, day }) => value.length > day.length;
export const isExplicitDay = ({ kind }) => kind === 'calendar' || kind === 'dayOfMonth';
export const isVagueDay = ({ kind }) => kind === 'period' || kind === 'holiday' || kind === 'duration';

/** Tells whether `date`, which `message` states, could be when an event starts. */
export function isStartDate(date, message) {
  if (date.isDeadline || date.isRejected || date.dayNumber < message.dayNumber) return false;
  if (date.kind !== 'duration') return true;
  const isMomentsAway = hasTime(date) && date.dayNumber === message.dayNumber;
  const isPostponement = message.text.endsWith('later', date.endOffset);
  return !isMomentsAway && !isPostponement;
}

function rateDay(day, sentence) {
  const clause = findClauseOf(day, sentence);
  return sumWeights(DAY_WEIGHTS, {
    followsChange: hasChangeCue(clause.tokens.filter((token) => token.startOffset < day.startOffset)),
    isConclusion: isConclusion(clause),
    isAsked: clause.hasQuestionMark,
    isToday: day.value === sentence.message.day,
    isTask: findCues(clause.tokens).task,
    isExplicit: isExplicitDay(day),
    hasTime: hasTime(day),
    isVague: isVagueDay(day),
  });
}

/** Returns the DateMatch of `sentence` that is most likely the day of an event, or null. */
export function selectDay(sentence) {
  const { dates, message } = sentence;
  if (dates.length === 0) return null;
  if (dates.length === 1) return dates[0].hasDay && isStartDate(dates[0], message) ? dates[0] : null;
  const days = dates.filter((date) => date.hasDay && isStartDate(date, message));
  return days.length > 1 ? findBest(days, (day) => rateDay(day, sentence), -Infinity) : (days[0] ?? null);
}
