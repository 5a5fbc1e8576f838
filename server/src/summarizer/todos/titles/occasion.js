import { listPrecedingTurns } from '../context.js';
import { isRegistration } from './vagueness.js';

const MAX_OCCASION_DISTANCE = 4;
const MAX_ANNOUNCEMENT_DISTANCE = 3;
const MAX_DISCUSSION_DISTANCE = 10;
const PARAGRAPH_BREAK = /\n\s*\n/;

/** Returns the upcoming event that the paragraph of `act` names, at or shortly before its sentence, or undefined. */
export function findNamedOccasion({ occasions }, { utterance: { sentence } }) {
  const { message, index } = sentence;
  const upcoming = occasions.listUpcoming(message);
  for (let distance = 0; distance <= index && distance <= MAX_OCCASION_DISTANCE; distance++) {
    const earlier = message.sentences[index - distance];
    if (distance > 0 && PARAGRAPH_BREAK.test(message.text.slice(earlier.endOffset, sentence.startOffset))) break;
    const isNamed = ({ mainTerm, dateSentence, announcement }) =>
      (dateSentence === earlier || earlier.terms.includes(mainTerm)) && announcement.index <= message.index;
    const occasion = upcoming.find(isNamed);
    if (occasion) return occasion;
  }
  return undefined;
}

/** Returns the event that was first announced in the few messages before `act`, or undefined. */
export function findAnnouncedOccasion(context, { turn: { message } }) {
  const indexes = listPrecedingTurns(context, message)
    .slice(0, MAX_ANNOUNCEMENT_DISTANCE)
    .map((turn) => turn.message.index);
  return context.occasions
    .listUpcoming(message)
    .find(
      ({ announcement, category }) =>
        indexes.includes(announcement.index) && category !== 'disruption' && category !== 'meeting',
    );
}

/** Returns the event that a task serves: the one that dates it, or the one that a lift or a booking is for. */
function findServedOccasion({ occasions }, { act: { action, turn, form }, verb }, dueDate) {
  if (dueDate?.occasion) return dueDate.occasion;
  const { message } = turn;
  if (action.category === 'transport' || form === 'neededHelper')
    return dueDate ? occasions.findNearest(message, ({ day }) => day === dueDate.day) : null;
  const isRecent = (index) => index <= message.index && message.index - index <= MAX_DISCUSSION_DISTANCE;
  const isArrangement =
    verb === null || action.category === 'book' || isRegistration(action) || action.tokens[0]?.normalized === 'us';
  return isArrangement ? occasions.findNearest(message, ({ messageIndexes }) => messageIndexes.some(isRecent)) : null;
}

/** Returns the event that the task of `draft` is for, or null. */
export function findRelatedOccasion(context, draft, dueDate) {
  const occasion = findNamedOccasion(context, draft.act) ?? findServedOccasion(context, draft, dueDate);
  // Nobody registers or books for a closure.
  const isArrangement = ['register', 'book'].includes(draft.act.action.category);
  return isArrangement && occasion?.category === 'disruption' ? null : occasion;
}
