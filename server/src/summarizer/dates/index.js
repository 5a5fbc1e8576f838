import { mapArray } from '../text/collections.js';
import { detectLanguage } from '../text/spans.js';
import { tokenizeWithoutTerms } from '../text/tokens.js';
import { createLexemes } from './lexemes.js';
import { CONVENTIONS_BY_LANGUAGE, hasDateWord } from './lexicon.js';
import { mergeParts } from './merge.js';
import { findParts } from './parsers/index.js';
import { resolveTime } from './resolve-time.js';
import { resolveDays } from './resolve.js';
import { shareDays, shareWeeks } from './share.js';
import { getIntroducer, isDatePreposition } from './surroundings.js';
import { addDays, createDateTime, getDate, getMinuteOfDay, MINUTES_PER_HOUR } from './wall-clock.js';

/**
 * @typedef {object} DateMatch
 * @property {string} value '2026-11-05' or '2026-11-05T08:00'.
 * @property {string | null} endValue Null except for a range.
 * @property {number} startOffset Includes the preposition, so that the text reads well without the match.
 * @property {number} endOffset
 * @property {string} kind How the text names the day: 'calendar' (5 Nov), 'dayOfMonth' (the 5th), 'weekday'
 *   (Friday), 'qualifiedWeekday' (next Friday), 'relative' (tomorrow), 'duration' (in a week), 'holiday' or 'period'
 *   (end of the month). With 'time' it names none, and the day of `value` is the next that has that time.
 * @property {boolean} hasDay False for a time that stands apart from its day, or has none.
 * @property {boolean} isDeadline Follows a word such as "by" or "עד".
 * @property {boolean} isRejected Follows "not" or "instead of", or is the old date of a move.
 * @property {boolean} isMeridiemGuessed The text does not say which half of the day the time is in.
 */

const END_OF_MORNING = 11 * MINUTES_PER_HOUR;

function createContext(text, tokens, lexemes, { sentAt, dateOrder = 'dayFirst', memberNames = [] }) {
  return {
    text,
    lexemes,
    today: getDate(sentAt),
    minuteOfDay: getMinuteOfDay(sentAt),
    dateOrder,
    memberNames,
    conventions: CONVENTIONS_BY_LANGUAGE[detectLanguage(tokens, 'en')],
    adjacentPart: null,
  };
}

/** Rejects a merged `part` that is still uncertain, or is a habit or a greeting: "every Monday", "happy Friday". */
function isDate(part) {
  const introducer = getIntroducer(part.first);
  const isHabit = introducer.tags.nonDatePrefix || introducer.previous.tags.pluralWeekday !== undefined;
  return part.isCertain && (part.day?.kind === 'calendar' || !isHabit);
}

function getStartOffset({ first }, previousPart) {
  const introducer = getIntroducer(first);
  // The ב of יום ב may already end the previous match.
  if (introducer === previousPart?.last || first.previous === previousPart?.last) return first.token.startOffset;
  // A separate "to" or "for" belongs to the verb before it.
  const belongsToVerb = introducer.tags.to && introducer.token.text.length > 1;
  if (introducer.tags.in || (isDatePreposition(introducer) && !belongsToVerb)) return introducer.token.startOffset;
  return (first.previous.tags.the ? first.previous : first).token.startOffset;
}

/** Includes the closing parenthesis of "Friday (8th)". */
function getEndOffset({ first, last }, text) {
  const isUnclosed = text[last.endOffset] === ')' && text.slice(first.endOffset, last.endOffset).includes('(');
  return isUnclosed ? last.endOffset + 1 : last.endOffset;
}

/** Returns today, or tomorrow if the time of `part` is well past. */
function getImpliedDate(part, time, { today, minuteOfDay }) {
  const isPast = time
    ? time.start + MINUTES_PER_HOUR < minuteOfDay
    : part.dayPart === 'morning' && minuteOfDay > END_OF_MORNING;
  return isPast ? addDays(today, 1) : today;
}

function createDateMatch(part, previousPart, context) {
  const time = part.time ? resolveTime(part, part.date, context) : null;
  const date = part.date ?? getImpliedDate(part, time, context);
  return {
    value: time ? createDateTime(date, time.start) : date,
    endValue: time?.end ? createDateTime(part.endDate ?? date, time.end) : part.endDate,
    startOffset: getStartOffset(part, previousPart),
    endOffset: getEndOffset(part, context.text),
    kind: part.kind,
    hasDay: Boolean(part.day || part.weekday),
    isDeadline: part.isDeadline,
    isRejected: part.isRejected,
    isMeridiemGuessed: Boolean(part.time?.isAmbiguous) && !part.dayPart,
  };
}

/**
 * Finds the English and Hebrew dates and times in `text`, resolved against the wall-clock time `sentAt`.
 * @param {string} text
 * @param {object} options
 * @param {string} options.sentAt
 * @param {'dayFirst' | 'monthFirst'} [options.dateOrder] How to read "3/11".
 * @param {string[]} [options.memberNames] Display names, so that a member called שני is not read as Monday.
 * @param {import('../text/tokens.js').Token[]} [options.tokens] The tokens of `text`, if the caller has them.
 * @returns {DateMatch[]} In text order.
 */
export function findDates(text, options) {
  const tokens = options.tokens ?? tokenizeWithoutTerms(text);
  if (!hasDateWord(tokens)) return [];
  const lexemes = createLexemes(text, tokens);
  const context = createContext(text, tokens, lexemes, options);
  const parts = shareWeeks(mergeParts(findParts(lexemes, context)), text).filter(isDate);
  if (parts.length === 0) return [];
  const resolvedParts = shareDays(resolveDays(parts, context), text);
  return mapArray(resolvedParts, (part, index) =>
    createDateMatch(part, index > 0 ? resolvedParts[index - 1] : null, context),
  );
}
