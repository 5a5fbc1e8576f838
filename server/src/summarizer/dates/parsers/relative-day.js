import { BOUNDARY } from '../lexemes.js';
import { createDatePart, createPart } from '../part.js';
import { getIntroducer, isDatePreposition, isPhraseEnd } from '../surroundings.js';
import { addDays } from '../wall-clock.js';

/** Parses "today", "tonight", "the day after tomorrow" or "מחרתיים". */
export function parseRelativeDay(first, { today }) {
  const { dayOffset, dayPart, endOfDay } = first.tags;
  const part = createDatePart(first, first, 'relative', [addDays(today, dayOffset)]);
  part.isEndOfDay = Boolean(endOfDay);
  part.dayPart = dayPart ?? null;
  return part;
}

/** Parses "morning" or "בערב". Alone, it is a date only as in "I'll call in the morning". */
export function parseDayPart(first) {
  const { dayPart } = first.tags;
  const introducer = getIntroducer(first);
  const isHebrewAdverb = first.token.language === 'he' && (dayPart !== 'noon' || isDatePreposition(introducer));
  const isAdverbial = isHebrewAdverb || introducer.tags.in || introducer.tags.deadline;
  const part = createPart(first, first, Boolean(isAdverbial) && dayPart !== 'night' && isPhraseEnd(first));
  part.dayPart = dayPart;
  // In "quiz night Friday" and "coffee morning at 9", the word belongs to the name before it.
  part.isSuffixOnly = !isAdverbial && introducer !== BOUNDARY && !isDatePreposition(introducer);
  return part;
}
