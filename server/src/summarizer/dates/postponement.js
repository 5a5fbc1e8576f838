import { createLexemes, followsRescheduling } from './lexemes.js';
import { countMinutes, parseDuration } from './parsers/duration.js';

function isAmountOfMove(lexeme) {
  const { to, within, the } = lexeme.previous.tags;
  return (
    followsRescheduling(lexeme) && !lexeme.token.date && !to && !within && !the && !lexeme.previous.tags.nonDatePrefix
  );
}

/**
 * Returns by how many minutes "pushed back a week" or "הוקדם בשעה" in `text` moves something, negative if to an earlier
 * time, or null. `tokens` are those of one sentence of an analyzed message.
 */
export function findPostponement(text, tokens) {
  const lexemes = createLexemes(text, tokens);
  const duration = lexemes.filter(isAmountOfMove).map(parseDuration).find(Boolean);
  const minuteCount = duration && countMinutes(duration);
  if (!minuteCount) return null;
  return lexemes.some((lexeme) => lexeme.tags.earlier) ? -minuteCount : minuteCount;
}
