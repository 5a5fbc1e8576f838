import { findDates } from '../dates/index.js';
import { hasPhrase, matchPhraseAt, skipPhrases } from '../text/phrases.js';
import { sliceText } from '../text/spans.js';
import { createAct } from './act.js';
import { createAction } from './action.js';
import {
  AMBIGUOUS_WEEKDAYS,
  CONJUNCTIONS,
  NON_TASK_HEADINGS,
  OPEN_SLOT_WORDS,
  ROTA_HEADINGS,
  SELF_NAMES,
} from './cues.js';
import { BRING } from './implied-verbs.js';
import { matchPersonAt, PROPER_NAME } from './people.js';
import { getImpliedLemma, getTaskNounKind } from './task-nouns.js';

const MIN_SLOT_COUNT = 2;
const MIN_SLOT_COUNT_WITHOUT_HEADING = 3;
const MAX_SLOT_COUNT = 100;
const MAX_HEADING_LENGTH = 12;
const FAMILY_PREFIX = 'משפחת';

/** Returns `{ sender, end, isGuessed }` for the name at `message.tokens[start]`, or null. */
function matchNameAt(message, start, members) {
  const { tokens } = message;
  if (start >= tokens.length) return null;
  if (matchPhraseAt(tokens, start, SELF_NAMES)) return { sender: message.sender, end: start + 1 };
  const openSlot = matchPhraseAt(tokens, start, OPEN_SLOT_WORDS);
  if (openSlot) return { sender: null, end: openSlot.end, isGuessed: true };
  const person = matchPersonAt({ tokens, message }, start, members);
  if (person || !tokens[start].term || getTaskNounKind(tokens[start])) return person;
  const isFamily = tokens[start].normalized === FAMILY_PREFIX;
  const end = Math.min(start + (isFamily ? 2 : 1), tokens.length);
  const sender = sliceText(message, tokens.slice(start, end));
  return PROPER_NAME.test(sender) ? { sender, end, isGuessed: !isFamily } : null;
}

const isSlotDay = ({ hasDay, isDeadline }) => hasDay && !isDeadline;

/** Returns `{ value, start, end }` for the day at `tokens[start]`, or null. In a rota, "Sat" and "שני" are days. */
function matchDayAt({ tokens, sentAt }, start) {
  const date = tokens[start]?.date;
  let end = start + 1;
  while (date && tokens[end]?.date === date) end++;
  if (date) return isSlotDay(date) ? { value: date.value, start, end } : null;
  const weekday = matchPhraseAt(tokens, start, AMBIGUOUS_WEEKDAYS);
  return weekday && { value: findDates(weekday.label, { sentAt })[0].value, start, end };
}

/** Returns `{ name, day, end }` for "Monday Tom" or "Tom on Monday" at `message.tokens[start]`, or null. */
function matchSlotAt(message, start, members) {
  const leadingDay = matchDayAt(message, start);
  const name = matchNameAt(message, leadingDay?.end ?? start, members);
  const day = name && (leadingDay ?? matchDayAt(message, name.end));
  return day && { name, day, end: Math.max(name.end, day.end) };
}

/** Returns the consecutive slots from `message.tokens[start]`, or none if the last one continues as a clause. */
function readSlots(message, start, members) {
  const { tokens } = message;
  const slots = [];
  let slot = matchSlotAt(message, start, members);
  while (slot && slots.length < MAX_SLOT_COUNT) {
    slots.push(slot);
    slot = matchSlotAt(message, skipPhrases(tokens, slot.end, CONJUNCTIONS), members);
  }
  if (slots.every(({ name }) => name.isGuessed)) return [];
  const { end } = slots.at(-1);
  return tokens[end]?.kind === 'word' && tokens[end - 1].separator === ' ' ? [] : slots;
}

function isRota(headingTokens, slots) {
  if (headingTokens.length === 0) return slots.length >= MIN_SLOT_COUNT_WITHOUT_HEADING;
  if (slots.length < MIN_SLOT_COUNT || hasPhrase(headingTokens, NON_TASK_HEADINGS)) return false;
  const namesDuty = headingTokens.some((token) => getTaskNounKind(token) || getImpliedLemma(token));
  return namesDuty || hasPhrase(headingTokens, ROTA_HEADINGS);
}

function createEntries({ sentences, tokens }, start, slots) {
  const clauses = sentences.flatMap((sentence) => sentence.clauses);
  const heading = clauses.filter((clause) => clause.startOffset < tokens[start].startOffset);
  return slots.map(({ name, day }) => {
    const clause = clauses.find((other) => other.tokens.includes(tokens[day.start]));
    const action = createAction(clause, BRING, tokens.slice(day.start, day.end));
    return createAct('volunteerCall', 'listEntry', action, { addressee: name.sender, heading, rotaDay: day.value });
  });
}

/** Returns a list entry for each slot of a rota of names by day: "Snack rota: Monday Tom, Tuesday Maya". */
export function detectRotaEntries(message, members) {
  const { tokens, dates } = message;
  const hasSeveralDays = dates.length >= MIN_SLOT_COUNT && dates.filter(isSlotDay).length >= MIN_SLOT_COUNT;
  if (!hasSeveralDays && !hasPhrase(tokens, AMBIGUOUS_WEEKDAYS)) return [];
  for (let start = 0; start <= MAX_HEADING_LENGTH && start < tokens.length; start++) {
    if (start > 0 && tokens[start - 1].separator === ' ') continue;
    const slots = readSlots(message, start, members);
    if (slots.length > 0 && isRota(tokens.slice(0, start), slots)) return createEntries(message, start, slots);
  }
  return [];
}
