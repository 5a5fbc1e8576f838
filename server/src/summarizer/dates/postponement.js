import { createLexemes } from './lexemes.js';
import { parseDuration } from './parsers/duration.js';
import { parseWeek } from './parsers/period.js';
import { followsRescheduling } from './surroundings.js';

/** Matches the unit of "a Year 3 trip" and "מסיבת ראש חודש". */
function isInName({ token, previous }, { unit }) {
  const followsNoun = previous.token !== token && Boolean(previous.token.term) && !previous.tags.rescheduling;
  return unit === 'year' || (unit === 'month' && token.language === 'he' && followsNoun);
}

function parseAmount(first) {
  const weekShift = parseWeek(first)?.week.shift;
  if (weekShift > 0) return { count: weekShift, unit: 'week' };
  const { to, within, the, same, nonDatePrefix } = first.previous.tags;
  const duration = first.token.date || to || within || the || same || nonDatePrefix ? null : parseDuration(first);
  return duration && !isInName(first, duration) ? duration : null;
}

/** Parses "half an hour later" or "שעה קודם". */
function parseComparison(first) {
  const duration = parseDuration(first);
  return duration?.last.next.tags.laterTime || duration?.last.next.tags.earlier ? duration : null;
}

/**
 * Returns the `{ count, unit }` by which "pushed back a week" or "הוקדם בשעה" in `text` moves something, or null.
 * `count` is negative for an earlier time. `tokens` are those of one sentence of an analyzed message.
 */
export function findPostponement(text, tokens) {
  const lexemes = createLexemes(text, tokens);
  const duration =
    lexemes.filter(followsRescheduling).map(parseAmount).find(Boolean) ?? lexemes.map(parseComparison).find(Boolean);
  if (!duration?.count) return null;
  const { count, unit } = duration;
  return { count: lexemes.some((lexeme) => lexeme.tags.earlier) ? -count : count, unit };
}
