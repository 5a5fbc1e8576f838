import { createLexemes } from './lexemes.js';
import { countMinutes, parseDuration } from './parsers/duration.js';
import { parseWeek } from './parsers/period.js';
import { followsRescheduling } from './surroundings.js';

function parseAmount(first) {
  const weekShift = parseWeek(first)?.week.shift;
  if (weekShift > 0) return { count: weekShift, unit: 'week' };
  const { to, within, the, same, nonDatePrefix } = first.previous.tags;
  return first.token.date || to || within || the || same || nonDatePrefix ? null : parseDuration(first);
}

/** Parses "half an hour later" or "שעה קודם". */
function parseComparison(first) {
  const duration = parseDuration(first);
  return duration?.last.next.tags.laterTime || duration?.last.next.tags.earlier ? duration : null;
}

/**
 * Returns by how many minutes "pushed back a week" or "הוקדם בשעה" in `text` moves something, negative if to an earlier
 * time, or null. `tokens` are those of one sentence of an analyzed message.
 */
export function findPostponement(text, tokens) {
  const lexemes = createLexemes(text, tokens);
  const duration =
    lexemes.filter(followsRescheduling).map(parseAmount).find(Boolean) ?? lexemes.map(parseComparison).find(Boolean);
  const minuteCount = duration && countMinutes(duration);
  if (!minuteCount) return null;
  return lexemes.some((lexeme) => lexeme.tags.earlier) ? -minuteCount : minuteCount;
}
