import { findPhrase } from '../text/phrases.js';
import { isCitedBy } from '../threads/digressions.js';
import { hasConjunction } from '../threads/words.js';
import { CANCELLATIONS, NEGATIONS } from './cues.js';

const isConjunction = (token) => token.normalized === 'and' || hasConjunction(token);
const endsClause = ({ separator }) => separator.includes(',');

/**
 * Tells whether a Decision only repeats that an event is cancelled, which the event's own item shows. "Cancel the trip
 * and refund everyone" and "No trip, a film day instead" decide more.
 */
export function repeatsCancellation({ statement, discussion: { post } }) {
  if (!statement || !post.items.some((item) => item.cancelled && isCitedBy(item, statement.sentence))) return false;
  const { content } = statement;
  const match = findPhrase(content, CANCELLATIONS) ?? findPhrase(content, NEGATIONS);
  return match !== null && !content.slice(1).some(isConjunction) && !content.slice(match.start, -1).some(endsClause);
}
