import { BOUNDARY } from '../lexemes.js';
import { followsRescheduling, getIntroducer, skipTag } from '../surroundings.js';

const RANGE_DASH = /^\.? ?[-–—] ?$/;
const LIST_SIGN = /^ ?[&+] ?$/;

function isRangeConnector(connector, first) {
  const { until, to, and } = connector.tags;
  if (getIntroducer(first).tags.between) return to || and || until;
  // Without "between", Hebrew ל and English "for" name a purpose or a new date.
  return (until || connector.token.normalized === 'to') && !followsRescheduling(first);
}

/** Returns the lexeme at which the second half of a range would start after `first`…`last`, or BOUNDARY. */
export function findRangeEnd(first, last) {
  if (RANGE_DASH.test(last.following.gap)) return last.following;
  return isRangeConnector(last.next, first) ? skipTag(skipTag(last.next.next, 'to'), 'the') : BOUNDARY;
}

/** Returns the lexeme that "and" or "&" joins to `last`, or BOUNDARY. */
export function findListItem(last) {
  if (LIST_SIGN.test(last.following.gap)) return last.following;
  return last.next.tags.and ? skipTag(last.next.next, 'the') : BOUNDARY;
}
