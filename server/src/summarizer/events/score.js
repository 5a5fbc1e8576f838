import { countDaysBetween } from '../dates/wall-clock.js';
import { CONFIDENCE } from './places.js';
import { findCues } from './vocabulary.js';

/** A mention with this score starts an event, which needs MIN_EVENT_SCORE by the end of the chat to be reported. */
export const MIN_CANDIDATE_SCORE = 2.5;
export const MIN_EVENT_SCORE = 4;

const hasCategory = (category) => (mention) => mention.keyword?.category === category;
const hasCue = (cue) => (mention) => mention.cues.has(cue);
const hasPassageCue = (cue) => (mention) => mention.passageCues.has(cue);
const hasDayKind =
  (...kinds) =>
  (mention) =>
    kinds.includes(mention.day?.kind);
const countDaysAhead = ({ day, message }) => (day ? countDaysBetween(message.sentAt, day.value) : null);

/** The evidence for and against a mention being the announcement of a group event, as [weight, test]. */
export const FEATURES = {
  namesOccasion: [3, hasCategory('occasion')],
  namesDisruption: [3, hasCategory('disruption')],
  namesAppointment: [2, hasCategory('appointment')],
  namesActivity: [1.5, hasCategory('activity')],
  isNamedElsewhere: [-0.5, ({ keyword, anchor }) => keyword && keyword.clause.sentence !== anchor],
  hasExplicitDay: [1.5, hasDayKind('calendar', 'dayOfMonth')],
  hasWeekday: [0.5, hasDayKind('weekday')],
  hasVagueDay: [-1, hasDayKind('period', 'holiday', 'duration')],
  isToday: [-1.5, (mention) => countDaysAhead(mention) === 0],
  hasTime: [2, ({ time }) => time],
  hasDayRange: [1, ({ day, time }) => day?.endValue && !time],
  hasPlace: [1, ({ place }) => place?.confidence >= CONFIDENCE.LIKELY],
  isAnnounced: [1, hasPassageCue('announcement')],
  invitesGroup: [0.5, hasPassageCue('invitation')],
  isConfirmed: [1, hasPassageCue('confirmation')],
  isRescheduled: [0.5, hasCue('rescheduling')],
  isQuestion: [-1, ({ anchor }) => anchor.isQuestion],
  isHypothetical: [-1, hasCue('hypothetical')],
  isPersonal: [-1.5, hasCue('personal')],
  isTask: [-1.5, hasCue('task')],
  isPast: [-1.5, hasCue('past')],
  isRoutine: [-1.5, hasCue('routine')],
  isJoke: [-1, hasPassageCue('joke')],
  isAdvert: [-3.5, ({ message }) => findCues(message).has('advert')],
};

export function scoreMention(mention) {
  return Object.values(FEATURES).reduce((score, [weight, test]) => (test(mention) ? score + weight : score), 0);
}
