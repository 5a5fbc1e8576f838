import { mapArray } from '../text/collections.js';
import { detectLanguage } from '../text/spans.js';
import { tokenizeWithoutTerms } from '../text/tokens.js';
import { createDateMatch } from './date-match.js';
import { createLexemes } from './lexemes.js';
import { CONVENTIONS_BY_LANGUAGE, hasDateWord } from './lexicon.js';
import { mergeParts } from './merge.js';
import { findParts } from './parsers/index.js';
import { resolveDays } from './resolve.js';
import { shareDays, shareWeeks } from './share.js';
import { getIntroducer } from './surroundings.js';
import { getDate, getMinuteOfDay } from './wall-clock.js';

/**
 * @typedef {object} DateMatch
 * @property {string} value '2026-11-05' or '2026-11-05T08:00'.
 * @property {string} day The date of `value`.
 * @property {number} dayNumber The days from 1970 to `day`.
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

/** Most texts have no date, so they share one array. */
const NO_DATES = [];

function createContext(text, tokens, lexemes, { sentAt, dateOrder = 'dayFirst', memberNames = [] }) {
  return {
    text,
    lexemes,
    today: getDate(sentAt),
    minuteOfDay: getMinuteOfDay(sentAt),
    dateOrder,
    memberNames,
    conventions: CONVENTIONS_BY_LANGUAGE[detectLanguage(tokens, 'en')],
    meridiemHint: lexemes.find(({ tags }) => tags.meridiemHint && tags.meridiemHint !== 'allDay')?.tags.meridiemHint,
    // The parsers set the fields from here on.
    booksHeadCount: null,
    previousPart: null,
    adjacentPart: null,
  };
}

/** Rejects a merged `part` that is still uncertain, or is a habit or a greeting: "every Monday", "happy Friday". */
function isDate(part) {
  const introducer = getIntroducer(part.first);
  const isHabit = introducer.tags.nonDatePrefix || introducer.previous.tags.pluralWeekday !== undefined;
  return part.isCertain && (part.day?.kind === 'calendar' || !isHabit);
}

/**
 * Finds the English and Hebrew dates and times in `text`, resolved against the wall-clock time `sentAt`.
 * @param {string} text
 * @param {object} options
 * @param {string} options.sentAt
 * @param {'dayFirst' | 'monthFirst'} [options.dateOrder] How to read "3/11".
 * @param {string[]} [options.memberNames] Display names, so that a member called שני is not read as Monday.
 * @param {import('../text/tokens.js').Token[]} [options.tokens] The tokens of `text`, if the caller has them.
 * @returns {DateMatch[]} In text order. The array must not be modified.
 */
export function findDates(text, options) {
  const tokens = options.tokens ?? tokenizeWithoutTerms(text);
  if (!hasDateWord(tokens)) return NO_DATES;
  const lexemes = createLexemes(text, tokens);
  const context = createContext(text, tokens, lexemes, options);
  const parts = shareWeeks(mergeParts(findParts(lexemes, context)), text).filter(isDate);
  if (parts.length === 0) return NO_DATES;
  const resolvedParts = shareDays(resolveDays(parts, context), text);
  return mapArray(resolvedParts, (part, index) =>
    createDateMatch(part, index > 0 ? resolvedParts[index - 1] : null, context),
  );
}
