// One scan rules out most messages, before any of them is split into passages.
import { getTime } from '../dates/wall-clock.js';
import * as en from '../languages/en/event-cues.js';
import { CANCELLATION_PARTICLE } from '../languages/en/event-names.js';
import * as he from '../languages/he/event-cues.js';
import { getLast } from '../text/collections.js';
import { compilePhrases, findPhrases } from '../text/phrases.js';
import { findBareHour, mayHaveBareHour } from './bare-hours.js';
import { findAskedDetail } from './conversation.js';
import { isConclusion } from './cues.js';
import { isExplicitDay, isStartDate } from './days.js';
import { MIN_EVENT_SCORE } from './evidence.js';
import { CONCEPT_PHRASES, isTimeOfDay } from './keywords.js';
import { CONFIDENCE } from './places/place.js';

const listPhrases = (tableName, keys) => keys.flatMap((key) => [...en[tableName][key], ...he[tableName][key]]);

/** The label of a keyword is its concept. */
const TRIGGERS = compilePhrases(
  {
    update: listPhrases('EVENT_CUES', ['rescheduling', 'relocation', 'cancellation']),
    ...CONCEPT_PHRASES,
    possibleUpdate: [
      ...listPhrases('EVENT_CUES', ['confirmation', 'alteration', 'obstacle']),
      ...en.WITHDRAWAL_VERBS,
      ...he.WITHDRAWAL_VERBS,
      CANCELLATION_PARTICLE,
    ],
    openDate: listPhrases('OPEN_DATE_WORDS', ['dateNoun', 'indefinite']),
  },
  { allowPrefixes: true },
);

/** Returns the PhraseMatches of TRIGGERS, without "Friday night" and "good morning". */
function findTriggers({ tokens }) {
  const matches = findPhrases(tokens, TRIGGERS);
  return matches.length > 0 ? matches.filter((match) => !isTimeOfDay(tokens, match)) : matches;
}

const isQuestion = ({ sentences }) => sentences.some((sentence) => sentence.isQuestion);
const isPreciseDate = (date) => isExplicitDay(date) || Boolean(date.endValue ?? getTime(date.value));

/** Only such an event gains from a message that does no more than name it. */
const isIncomplete = ({ place, isProposal, score }) =>
  isProposal || score < MIN_EVENT_SCORE || !place || place.confidence === CONFIDENCE.GUESSED;

/** Tells whether a trigger in a `message` without a date can concern one of `openEvents`. */
function isRelevantTrigger({ label, end }, message, openEvents) {
  if (label === 'update' || label === 'openDate') return true;
  const plannedEvent = openEvents.getPlannedEvent(message);
  if (label === 'possibleUpdate') {
    return plannedEvent !== null || message.terms.some((term) => openEvents.listByNameKey(term).length > 0);
  }
  if (plannedEvent?.name === null) return true;
  const events = openEvents.listByNameKey(label).concat(openEvents.listByNameKey(message.tokens[end - 1].term));
  return (
    events.some(isIncomplete) || (events.length > 0 && (isQuestion(message) || message.clauses.some(isConclusion)))
  );
}

/** Tells whether `message` gives a time or a place that the planning of an event has led up to. */
function mayAddDetail(message, hasStartDate, openEvents, chat) {
  if (mayHaveBareHour(message) && message.sentences.some((sentence) => findBareHour(sentence, false))) return true;
  const organizers = openEvents.getPlannedEvent(message)?.organizers;
  if (!organizers) return false;
  if (!organizers.includes(message.sender)) return hasStartDate && isQuestion(message);
  return hasStartDate || findAskedDetail(message, chat) !== null;
}

/** Tells whether `message` may announce an event, or name or update one of `openEvents`. */
export function mayMentionEvent(message, openEvents, chat) {
  const { dates, kind, tokens } = message;
  if (tokens.length === 0) return false;
  // A shared place ends with its link.
  if (kind !== 'text' || getLast(tokens).kind === 'url') return true;
  const startDates = dates.length > 0 ? dates.filter((date) => isStartDate(date, message)) : dates;
  if (startDates.some(isPreciseDate)) return true;
  const triggers = findTriggers(message);
  if (triggers.some((trigger) => startDates.length > 0 || isRelevantTrigger(trigger, message, openEvents))) return true;
  return mayAddDetail(message, startDates.length > 0, openEvents, chat);
}

export function mayNameEvent(message) {
  return findTriggers(message).some(({ label }) => label in CONCEPT_PHRASES);
}
