// Chooses the date of a sentence that is the day of its event.
import { getDate, getTime } from '../dates/wall-clock.js';
import { findBest } from '../text/collections.js';
import { sumWeights } from '../text/model.js';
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

export const isExplicitDay = ({ kind }) => kind === 'calendar' || kind === 'dayOfMonth';
export const isVagueDay = ({ kind }) => kind === 'period' || kind === 'holiday' || kind === 'duration';

/** Tells whether `date`, which `message` states, could be when an event starts. */
export function isStartDate(date, message) {
  const isMomentsAway =
    date.kind === 'duration' && getTime(date.value) !== null && getDate(date.value) === getDate(message.sentAt);
  const isPostponement = date.kind === 'duration' && message.text.endsWith('later', date.endOffset);
  if (isMomentsAway || isPostponement) return false;
  return !date.isDeadline && !date.isRejected && getDate(date.value) >= getDate(message.sentAt);
}

function rateDay(day, sentence) {
  const clause = findClauseOf(day, sentence);
  return sumWeights(DAY_WEIGHTS, {
    followsChange: hasChangeCue(clause.tokens.filter((token) => token.startOffset < day.startOffset)),
    isConclusion: isConclusion(clause),
    isAsked: clause.hasQuestionMark,
    isToday: day.value === getDate(sentence.message.sentAt),
    isTask: findCues(clause.tokens).has('task'),
    isExplicit: isExplicitDay(day),
    hasTime: getTime(day.value) !== null,
    isVague: isVagueDay(day),
  });
}

/** Returns the DateMatch of `sentence` that is most likely the day of an event, or null. */
export function selectDay(sentence) {
  const days = sentence.dates.filter((date) => date.hasDay && isStartDate(date, sentence.message));
  return days.length > 1 ? findBest(days, (day) => rateDay(day, sentence), -Infinity) : (days[0] ?? null);
}
