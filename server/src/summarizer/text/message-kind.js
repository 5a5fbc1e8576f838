const KIND_PATTERNS = Object.entries({
  poll: /^(?:POLL|סקר):\s*\n/,
  event: /^(?:EVENT|אירוע):/,
  location: /^(?:location|מיקום): https?:/im,
  placeholder: /^(?:<[^<>\n]+>|This message was deleted\.?|ה?הודעה ה?זו נמחקה\.?)$/,
}).map(([kind, pattern]) => ({ kind, pattern }));

/**
 * Tells what a member typed from what WhatsApp generated.
 * @returns {'text' | 'poll' | 'event' | 'location' | 'placeholder'}
 */
export function getMessageKind(text) {
  return KIND_PATTERNS.find(({ pattern }) => pattern.test(text))?.kind ?? 'text';
}
