// One scan rules out most messages, before any of them is split into passages.
import { hasDateWord } from '../dates/lexicon.js';
import { findPostponement } from '../dates/postponement.js';
import * as en from '../languages/en/event-cues.js';
import * as enNames from '../languages/en/event-names.js';
import * as he from '../languages/he/event-cues.js';
import * as heNames from '../languages/he/event-names.js';
import { addFlags, createFlags } from '../text/flags.js';
import { compilePhrases, findPhrases } from '../text/phrases.js';
import { hasQuestion } from '../text/spans.js';
import { HOURS, mayBeBareHour } from './bare-hours.js';
import { findAskedDetail } from './conversation.js';
import { isConclusion, statesOpenDate } from './cues.js';
import { hasTime, isExplicitDay, isStartDate } from './days.js';
import { MIN_EVENT_SCORE } from './evidence.js';
import { CONCEPT_PHRASES, followsNegation, isTimeOfDay } from './keywords.js';
import { findPlaces } from './places/index.js';
import { CONFIDENCE } from './places/place.js';
import { limitSentences } from './sentences.js';
import { isShortStatement, locatesEvent } from './venue-statements.js';
import { isSharedPlace } from './whatsapp-messages.js';
import { POSSESSIVE_ENDING } from './words.js';

const listCues = (...labels) => labels.flatMap((label) => [...en.EVENT_CUES[label], ...he.EVENT_CUES[label]]);

/** The label of a keyword is its concept. */
const TRIGGERS = compilePhrases(
  {
    update: [...listCues('rescheduling', 'relocation', 'cancellation'), ...en.MOVE_REQUESTS, ...he.MOVE_REQUESTS],
    ...CONCEPT_PHRASES,
    withdrawal: [...en.WITHDRAWAL_VERBS, ...he.WITHDRAWAL_VERBS],
    predicate: [...enNames.CANCELLATION_ENDINGS, ...heNames.CANCELLATION_ENDINGS, ...enNames.OWN_HOME_OPENINGS],
    preposition: enNames.VENUE_PREPOSITIONS,
    alteration: listCues('alteration'),
    outcome: listCues('confirmation', 'obstacle'),
    openDate: [en, he].flatMap(({ OPEN_DATE_WORDS }) => [...OPEN_DATE_WORDS.dateNoun, ...OPEN_DATE_WORDS.indefinite]),
    hour: HOURS,
  },
  { allowPrefixes: true },
);
const NO_TRIGGERS = createFlags(['update', 'keyword', 'withdrawal', 'alteration', 'outcome', 'openDate', 'hour']);

const isPreciseDate = (date) => isExplicitDay(date) || date.endValue !== null || hasTime(date);
const isDoubtful = ({ isProposal, score }) => isProposal || score < MIN_EVENT_SCORE;
const isUnsettled = ({ isProposal, isCancelled, name }) => isProposal || isCancelled || name === null;
const statesPostponement = ({ tokens, message }) =>
  hasDateWord(tokens) && findPostponement(message.text, tokens) !== null;
const lacksPlace = ({ place }) => !place || place.confidence === CONFIDENCE.GUESSED;
const followsContractedNoun = (tokens, index) =>
  index > 0 && tokens[index - 1].term !== null && POSSESSIVE_ENDING.test(tokens[index - 1].text);

/** Returns the key of NO_TRIGGERS for `match`, or null for "Friday night", "show off" and a count. */
function classifyTrigger(match, tokens, followsKeyword) {
  const { label, start } = match;
  if (label === 'hour') return mayBeBareHour(tokens, start) ? label : null;
  if (label === 'predicate') return followsKeyword || followsContractedNoun(tokens, start) ? 'update' : null;
  if (label === 'preposition') return followsContractedNoun(tokens, start) ? 'update' : null;
  if (label in NO_TRIGGERS) return label;
  return isTimeOfDay(tokens, match) ? null : 'keyword';
}

/** Returns the Flags of the kinds of trigger among `matches`. */
function classifyTriggers(matches, tokens) {
  let triggers = NO_TRIGGERS;
  for (let index = 0; index < matches.length; index++) {
    const kind = classifyTrigger(matches[index], tokens, triggers.keyword);
    if (kind !== null && !triggers[kind]) triggers = addFlags(triggers, [kind]);
  }
  return triggers;
}

const isPossibleUpdate = (triggers) => triggers.withdrawal || triggers.alteration || triggers.outcome;
const findTriggers = ({ tokens }) => classifyTriggers(findPhrases(tokens, TRIGGERS), tokens);

function namesPlace({ sentences }, { members }) {
  return limitSentences(sentences).some((sentence) => findPlaces(sentence, members, () => false).length > 0);
}

/** Matches "About the picnic" before "Make it 2pm", which needs it to tell what it is about. */
function precedesUpdate({ index }, { messages }) {
  if (index + 1 === messages.length) return false;
  const next = messages[index + 1];
  if (next.dates.length > 0) return true;
  const triggers = findTriggers(next);
  return triggers.update || triggers.hour || triggers.openDate || isPossibleUpdate(triggers);
}

/** Tells whether a `message` with a keyword and no date can add to what is known about an event. */
function mayAddToNamedEvent(message, matches, openEvents, chat) {
  if (openEvents.getPlannedEvent(message)?.name === null) return true;
  const { tokens, clauses } = message;
  const keys = [];
  for (const match of matches)
    if (classifyTrigger(match, tokens, false) === 'keyword') keys.push(match.label, tokens[match.end - 1].term);
  const events = openEvents.listByNameKeys(keys);
  if (events.length === 0) return false;
  if (events.some(isDoubtful) || matches.some(({ start }) => followsNegation(tokens, start))) return true;
  if (hasQuestion(message) || precedesUpdate(message, chat)) return true;
  const mayStateVenue = events.some(lacksPlace) || clauses.some(isConclusion) || isShortStatement(message);
  return mayStateVenue && namesPlace(message, chat);
}

/** Tells whether a `message` with a possible update among its `triggers` and no date can change an event. */
function mayChangeEvent(message, triggers, openEvents, chat) {
  const events = openEvents.listByNameKeys(message.terms);
  const plannedEvent = openEvents.getPlannedEvent(message);
  if (plannedEvent) events.push(plannedEvent);
  if (events.length === 0) return false;
  if (triggers.withdrawal || events.some(isUnsettled) || namesPlace(message, chat)) return true;
  return triggers.alteration && limitSentences(message.sentences).some(statesPostponement);
}

function hasRelevantTrigger(message, hasStartDate, openEvents, chat) {
  const matches = findPhrases(message.tokens, TRIGGERS);
  const triggers = classifyTriggers(matches, message.tokens);
  if (triggers === NO_TRIGGERS) return false;
  if (hasStartDate || triggers.update || triggers.hour) return true;
  return (
    (triggers.openDate && limitSentences(message.sentences).some(statesOpenDate)) ||
    (triggers.keyword && mayAddToNamedEvent(message, matches, openEvents, chat)) ||
    (isPossibleUpdate(triggers) && mayChangeEvent(message, triggers, openEvents, chat))
  );
}

/** Tells whether `message` gives a time or a place that the planning of an event has led up to. */
function mayAddDetail(message, hasStartDate, openEvents, chat) {
  const event = openEvents.getPlannedEvent(message);
  if (!event) return false;
  if (!event.organizers.includes(message.sender)) return hasStartDate && hasQuestion(message);
  return hasStartDate || findAskedDetail(message, chat) !== null;
}

/** Tells whether `message` may announce an event, or name or update one of `openEvents`. */
export function mayMentionEvent(message, openEvents, chat) {
  const { dates, kind, tokens } = message;
  if (tokens.length === 0) return false;
  if (kind === 'event' || kind === 'location') return true;
  let hasStartDate = false;
  for (let index = 0; index < dates.length; index++) {
    if (!isStartDate(dates[index], message)) continue;
    if (isPreciseDate(dates[index])) return true;
    hasStartDate = true;
  }
  return (
    hasRelevantTrigger(message, hasStartDate, openEvents, chat) ||
    isSharedPlace(message) ||
    locatesEvent(message, openEvents.events[0], chat) ||
    mayAddDetail(message, hasStartDate, openEvents, chat)
  );
}

export const mayNameEvent = (message) => findTriggers(message).keyword;
