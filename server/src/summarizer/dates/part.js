/**
 * What one parser finds. It fills one or two of the slots from `day` to `time`; merging fills more.
 * @typedef {object} Part
 * @property {import('./lexemes.js').Lexeme} first
 * @property {import('./lexemes.js').Lexeme} last
 * @property {boolean} isCertain False if the part is a date only when merged with another.
 * @property {boolean} isSuffixOnly May only be merged into the part before it.
 * @property {boolean} isEndOfDay Its `day` is today, unless an adjacent part names one.
 * @property {{ kind: string, dates: string[], endDate: string | null } | null} day The likeliest of `dates` is first.
 * @property {{ value: number, shift: number | null, isWeekLater: boolean, mayBeToday: boolean } | null} weekday
 * @property {{ shift: number } | null} week
 * @property {{ count: number, unit: string } | null} offset
 * @property {'morning' | 'noon' | 'afternoon' | 'evening' | 'night' | null} dayPart
 * @property {import('./parsers/clock.js').Clock | null} time
 * @property {string | null} date Null for a lone time. `resolveDays` sets it and the fields below; see DateMatch.
 * @property {string | null} endDate
 * @property {string | null} kind
 * @property {boolean} isDeadline
 * @property {boolean} isRejected
 */

/** Returns a Part with empty slots. One shape for all parts keeps their readers fast. */
export function createPart(first, last, isCertain) {
  return {
    first,
    last,
    isCertain,
    isSuffixOnly: false,
    isEndOfDay: false,
    day: null,
    weekday: null,
    week: null,
    offset: null,
    dayPart: null,
    time: null,
    date: null,
    endDate: null,
    kind: null,
    isDeadline: false,
    isRejected: false,
  };
}

/** Returns a Part that has only a `day`. */
export function createDatePart(first, last, kind, dates, isCertain = true) {
  const part = createPart(first, last, isCertain);
  part.day = { kind, dates, endDate: null };
  return part;
}
