// One scan rules out most messages, before any of them is split into passages.
import { getTime } from '../dates/wall-clock.js';
import * as en from '../languages/en/event-cues.js';
import * as he from '../languages/he/event-cues.js';
import { compilePhrases, findPhrase } from '../text/phrases.js';
import { findBareHour, mayHaveBareHour } from './bare-hours.js';
import { findAskedDetail } from './conversation.js';
import { isExplicitDay, isStartDate } from './days.js';
import { CONCEPT_PHRASES } from './keywords.js';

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
    ],
    openDate: listPhrases('OPEN_DATE_WORDS', ['dateNoun', 'indefinite']),
  },
  { allowPrefixes: true },
);

const isPreciseDate = (date) => isExplicitDay(date) || date.endValue !== null || getTime(date.value) !== null;

function hasRelevantTrigger(message, hasStartDate, openEvents) {
  const { tokens } = message;
  for (let match = findPhrase(tokens, TRIGGERS); match; match = findPhrase(tokens, TRIGGERS, match.end)) {
    const { label } = match;
    if (hasStartDate || label === 'update' || label === 'openDate' || openEvents.hasNameKey(label)) return true;
    const plannedEvent = openEvents.getPlannedEvent(message);
    const isPossibleUpdate = label === 'possibleUpdate';
    if (plannedEvent && (isPossibleUpdate || !plannedEvent.name)) return true;
    const terms = isPossibleUpdate ? message.terms : [tokens[match.end - 1].term];
    if (terms.some((term) => openEvents.hasNameKey(term))) return true;
  }
  return false;
}

/** Tells whether `message` may announce an event, or name or update one of `openEvents`. */
export function mayMentionEvent(message, openEvents, chat) {
  const { dates, kind, tokens } = message;
  if (tokens.length === 0) return false;
  // A shared place ends with its link.
  if (kind !== 'text' || tokens.at(-1).kind === 'url') return true;
  const startDates = dates.length > 0 ? dates.filter((date) => isStartDate(date, message)) : dates;
  if (startDates.some(isPreciseDate) || hasRelevantTrigger(message, startDates.length > 0, openEvents)) return true;
  if (mayHaveBareHour(message) && message.sentences.some((sentence) => findBareHour(sentence, false))) return true;
  if (!openEvents.getPlannedEvent(message)) return false;
  return startDates.length > 0 || findAskedDetail(message, chat) !== null;
}
