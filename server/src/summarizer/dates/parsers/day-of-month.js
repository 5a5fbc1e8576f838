import { listUpcomingDaysOfMonth } from '../calendar.js';
import { BOUNDARY, isDigits } from '../lexemes.js';
import { createDatePart } from '../part.js';
import { followsRescheduling, getIntroducer, isDatePreposition, isPhraseEnd, skipTag } from '../surroundings.js';
import { MAX_HOUR } from './clock.js';
import { parseDayNumeral } from './named-date.js';

const MAX_LOW_ORDINAL = 6;

/** Hebrew marks the day with the article, as in ה-20. Without it, ב-29 is a day only because it is no hour. */
function hasHebrewDayForm(first, day) {
  const { tags, token } = first.previous;
  // The low ordinals are also weekdays, which leaves forms such as עד העשירי.
  const isOrdinalDeadline = day.value > MAX_LOW_ORDINAL && getIntroducer(first).tags.deadline;
  if (!isDigits(first)) return tags.the && (!day.isOrdinal || isOrdinalDeadline);
  if (tags.the) return first.gap !== ' ' || token.text === 'ה';
  return day.value > MAX_HOUR && (tags.on || (tags.to && followsRescheduling(first)));
}

function hasDayForm(first, day) {
  if (first.previous.token.language === 'he') return hasHebrewDayForm(first, day);
  return day.isOrdinal && first.token.language !== 'he';
}

/** Low ordinals modify all kinds of nouns ("the 2nd bus"), high ones only a few ("the 30th birthday"). */
function modifiesNoun({ value, last }) {
  const { countedNoun, numberLabel, durationUnit, quantityUnit } = last.next.tags;
  if (countedNoun || numberLabel || durationUnit || quantityUnit) return true;
  return value <= MAX_LOW_ORDINAL && !isPhraseEnd(last);
}

/** Parses a day without the name of its month: "the 14th", "ה-20" or "10 לחודש". */
export function parseDayOfMonth(first, { today, adjacentPart }) {
  const day = parseDayNumeral(first);
  if (!day) return null;
  const createDayPart = (last, isCertain) =>
    createDatePart(first, last, 'dayOfMonth', listUpcomingDaysOfMonth(day.value, today), isCertain);
  const isIntroduced = Boolean(first.previous.tags.the) || isDatePreposition(first.previous);
  const noun = day.last.next.tags.of ? skipTag(day.last.next.next, 'the') : BOUNDARY;
  // After another word, as in "משלמים 20 לחודש", it is a monthly amount.
  const startsPhrase = isIntroduced || first.previous === BOUNDARY || adjacentPart;
  if (noun.tags.durationUnit === 'month' && startsPhrase) return createDayPart(noun, true);

  if (!hasDayForm(first, day)) return null;
  const isUnlikely = modifiesNoun(day) || (!isDigits(first) && !isIntroduced);
  if (isUnlikely) return adjacentPart?.weekday ? createDayPart(day.last, false) : null;
  // "The first" and "my 30th" are rarely dates, but "on the first" and "the 14th" are.
  const isCertain = isDigits(first) ? isIntroduced : day.isOrdinal && isDatePreposition(getIntroducer(first));
  return createDayPart(day.last, isCertain);
}
