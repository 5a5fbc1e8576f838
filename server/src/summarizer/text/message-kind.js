const KIND_PATTERNS = Object.entries({
  poll: /^(?:POLL|סקר):\s*\n/,
  event: /^(?:EVENT|אירוע):/,
  location: /^(?:location|מיקום): https?:/im,
  placeholder: /^(?:<[^<>\n]+>|This message was deleted\.?|ה?הודעה ה?זו נמחקה\.?)$/,
}).map(([kind, pattern]) => ({ kind, pattern }));
/** Each of KIND_PATTERNS needs one of these. */
const KIND_SIGN = /[:<]|deleted|נמחקה/;

/**
 * Tells what a member typed from what WhatsApp generated.
 * @returns {'text' | 'poll' | 'event' | 'location' | 'placeholder'}
 */
export function getMessageKind(text) {
  if (!KIND_SIGN.test(text)) return 'text';
  return KIND_PATTERNS.find(({ pattern }) => pattern.test(text))?.kind ?? 'text';
}
