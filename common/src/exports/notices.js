import { cleanText } from './clean-text.js';
import { hasCancellationWording } from './event-notices.js';
import { AMBIGUOUS_NOTICES, ENCRYPTION_NOTICES, EXPORTING_MEMBER, MARKED_NOTICES } from './notice-templates.js';
import { normalizeSender } from './senders.js';
import { compileTemplates, getWildcardValues } from './templates.js';

const LEFT_TO_RIGHT_MARK = 0x200e;
const RIGHT_TO_LEFT_MARK = 0x200f;
const RIGHT_TO_LEFT_EMBEDDING = 0x202b;
/** iOS wraps some Hebrew notices in an embedding, which dictation does not write. */
const EMBEDDED_NOTICE_PREFIX = '\u202b\u200f';

const ENCRYPTION_NOTICE = compileTemplates(ENCRYPTION_NOTICES);
const MARKED_NOTICE = compileTemplates(MARKED_NOTICES);
const AMBIGUOUS_NOTICE = compileTemplates(AMBIGUOUS_NOTICES);
/** No notice holds a line break, a link or a mention, or ends in a question mark. */
const MEMBER_CONTENT = /\n|https?:\/\/|@\S|\?$/;
const NAME_SEPARATOR = /,? and |, | ו-?/;
/** "You added the wrong date" is a member's sentence, and "You added Tom" a notice. */
const SENTENCE_FRAGMENT = /^[a-z]|[.!] /;

export function isEncryptionNotice(body) {
  return ENCRYPTION_NOTICE.test(cleanText(body));
}

/** Returns the text to keep from a notice without a sender: a cancelled event, or '' for any other. */
export function parseNoticeBody(body) {
  const text = cleanText(body);
  return hasCancellationWording(text) ? text : '';
}

export function startsWithMark(body) {
  const charCode = body.charCodeAt(0);
  return charCode === LEFT_TO_RIGHT_MARK || charCode === RIGHT_TO_LEFT_MARK || charCode === RIGHT_TO_LEFT_EMBEDDING;
}

/** True if `text` is kept even when it has the sender or the wording of a notice. */
export function hasDigestContent(text) {
  return MEMBER_CONTENT.test(text) || hasCancellationWording(text);
}

/**
 * Tells whether a `body` that starts with a direction mark, and whose clean text is `text`, is an iOS notice. Dictated
 * and pasted messages start with the same marks, so only known wording makes a notice.
 */
export function isMarkedNotice({ body, text, sender, isFromGroup }) {
  if (hasDigestContent(text)) return false;
  if (MARKED_NOTICE.test(text)) return true;
  if (!AMBIGUOUS_NOTICE.test(text)) return false;
  return isFromGroup || body.startsWith(EMBEDDED_NOTICE_PREFIX) || isAboutSender(text, sender);
}

/** A notice names its sender in the third person, or as "You" on the sender's own phone. Members do neither. */
function isAboutSender(text, sender) {
  const includesSender = (names) =>
    [names, ...names.split(NAME_SEPARATOR)].some((name) => normalizeSender(name) === sender);
  const [subject = '', object = ''] = getWildcardValues(AMBIGUOUS_NOTICE, text);
  if (includesSender(subject) || normalizeSender(object) === sender) return true;
  // A member's sentence can end in a signature, which is also the sender's name.
  const isNameList = !object.split(NAME_SEPARATOR).some((name) => SENTENCE_FRAGMENT.test(name));
  return isNameList && (subject === EXPORTING_MEMBER || includesSender(object));
}
