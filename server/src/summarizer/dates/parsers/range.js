import { BOUNDARY, getIntroducer, skipTag } from '../lexemes.js';

const RANGE_DASH = /^\.? ?[-–—] ?$/;

function isRangeConnector(connector, first, { hasRescheduling }) {
  const { until, to, and } = connector.tags;
  if (getIntroducer(first).tags.between) return to || and || until;
  // Without "between", Hebrew ל and English "for" name a purpose or a new date.
  return !hasRescheduling && (until || connector.token.normalized === 'to');
}

/** Returns the lexeme at which the second half of a range would start after `first`…`last`, or BOUNDARY. */
export function findRangeEnd(first, last, context) {
  if (RANGE_DASH.test(last.following.gap)) return last.following;
  return isRangeConnector(last.next, first, context) ? skipTag(skipTag(last.next.next, 'to'), 'the') : BOUNDARY;
}
