import { BOUNDARY, isDigits } from '../lexemes.js';
import { createPart } from '../part.js';
import { followsRescheduling, isDatePreposition, isPhraseEnd, skipTag } from '../surroundings.js';
import { parseShift, skipShift } from './shift.js';

const APOSTROPHE = /['’]/;

function getWeekdayValue({ tags, token, previous, next }) {
  if (tags.pluralWeekday !== undefined && APOSTROPHE.test(token.text)) return tags.pluralWeekday;
  const isPrefix = next.token === token || (isDigits(next) && next.gap !== ' ');
  return tags.weekday ?? (previous.tags.dayNoun && !isPrefix ? tags.weekdayLetter : undefined);
}

/** Tells whether an ambiguous name such as "sat" or שני is a weekday even with no date or time beside it. */
function hasWeekdayContext(name, { memberNames }) {
  if (!isPhraseEnd(name)) return false;
  const { previous, token } = name;
  if (previous.tags.on || previous.tags.deadline) return true;
  const standsAlone = previous === BOUNDARY && name.next === BOUNDARY;
  if (!standsAlone && !isDatePreposition(previous) && !previous.tags.rejection) return false;
  const isFirstName = (form) => memberNames.some((memberName) => `${memberName} `.startsWith(`${form} `));
  return !token.forms.some(isFirstName);
}

function isVerbToSit(name) {
  if (name.token.normalized !== 'לשבת' || followsRescheduling(name)) return false;
  return Boolean(name.next.tags.sittingComplement || name.previous.previous.tags.modal);
}

/** Parses "Friday", "next Fri", "Monday week", "יום ה׳" or "חמישי הבא". */
export function parseWeekday(first, context) {
  const name = skipTag(skipShift(first), 'dayNoun');
  const value = getWeekdayValue(name);
  if (value === undefined) return null;
  const { the, countedNoun } = first.previous.tags;
  const isHebrewModifier =
    first === name && name.token.language === 'he' && (countedNoun || (the && name.tags.ordinal));
  if (isHebrewModifier || isVerbToSit(name)) return null;

  const { shift, last } = parseShift(first, name);
  // In British and Irish English, "Monday week" is a week after the coming Monday.
  const isWeekLater = last.next.token.normalized === 'week' && isPhraseEnd(last.next);
  const isCertain = !name.tags.ambiguous || first !== last || hasWeekdayContext(name, context);
  const part = createPart(first, isWeekLater ? last.next : last, isCertain);
  part.weekday = { value, shift, isWeekLater, mayBeToday: Boolean(name.tags.dayPart) };
  part.dayPart = name.tags.dayPart ?? null;
  return part;
}
