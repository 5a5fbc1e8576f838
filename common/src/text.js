import { MAX_EMAIL_LENGTH } from './limits.js';

const ELLIPSIS = '…';
const REPLACEMENT_CHARACTER = '\ufffd';
const ZERO_WIDTH_JOINER = '\u200d';
const REGIONAL_INDICATOR_LENGTH = 2;

// With the `u` flag a surrogate pair is one code point, so this range matches only unpaired halves.
const LONE_SURROGATES = /[\ud800-\udfff]/gu;
/** Leaves out a single space, so that most texts have no match and are not copied. */
const IRREGULAR_WHITE_SPACE = /\s{2,}|[^\S ]/g;
const BIDI_CONTROLS = /[\u061c\u200e\u200f\u202a-\u202e\u2066-\u2069]/g;
/** A low surrogate, combining mark, joiner, skin tone or emoji tag: each extends the preceding character. */
const STARTS_WITH_CONTINUATION = /^(?:[\udc00-\udfff]|\p{M}|\u200d|[\u{1f3fb}-\u{1f3ff}]|[\u{e0020}-\u{e007f}])/u;
const REGIONAL_INDICATORS = /[\u{1f1e6}-\u{1f1ff}]/gu;
const ENDS_WITH_REGIONAL_INDICATOR = /[\u{1f1e6}-\u{1f1ff}]$/u;
const EMAIL_LOCAL_PART = /^[\w!#$%&'*+/=?^`{|}~-]+(?:\.[\w!#$%&'*+/=?^`{|}~-]+)*$/;
const EMAIL_DOMAIN = /^(?:[a-z\d](?:[a-z\d-]*[a-z\d])?\.)+[a-z][a-z\d-]*[a-z\d]$/i;

/** Removes NUL and replaces lone surrogates, both of which PostgreSQL rejects. */
export function sanitizeText(text) {
  return text.replaceAll('\0', '').replace(LONE_SURROGATES, REPLACEMENT_CHARACTER);
}

export function removeBidiControls(text) {
  return text.replace(BIDI_CONTROLS, '');
}

export function collapseWhiteSpace(text) {
  return text.replace(IRREGULAR_WHITE_SPACE, ' ').trim();
}

/** Returns at most `maxLength` UTF-16 code units, ellipsis included, without splitting an emoji or a marked letter. */
export function truncateText(text, maxLength) {
  if (text.length <= maxLength) return text;
  let endOffset = maxLength - ELLIPSIS.length;
  while (endOffset > 0 && !isCharacterBoundary(text, endOffset)) endOffset -= 1;
  if (endsWithHalfFlag(text.slice(0, endOffset))) endOffset -= REGIONAL_INDICATOR_LENGTH;
  return text.slice(0, endOffset).trimEnd() + ELLIPSIS;
}

function isCharacterBoundary(text, offset) {
  return text[offset - 1] !== ZERO_WIDTH_JOINER && !STARTS_WITH_CONTINUATION.test(text.slice(offset, offset + 2));
}

/** A flag is a pair of regional indicators. */
function endsWithHalfFlag(text) {
  return ENDS_WITH_REGIONAL_INDICATOR.test(text) && text.match(REGIONAL_INDICATORS).length % 2 === 1;
}

/** Accepts exactly one bare address: no display name, list or surrounding white space. */
export function isValidEmail(text) {
  if (text.length > MAX_EMAIL_LENGTH) return false;
  const parts = text.split('@');
  return parts.length === 2 && EMAIL_LOCAL_PART.test(parts[0]) && EMAIL_DOMAIN.test(parts[1]);
}

/** Returns the key by which Space names and chat titles are compared. */
export function normalizeName(text) {
  return collapseWhiteSpace(removeBidiControls(text)).normalize('NFC').toLowerCase();
}
