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
/** No notice holds a link or a mention, or ends in a question mark. */
const MEMBER_CONTENT = /https?:\/\/|@\S|\?$/;
const NAME_SEPARATOR = /,? and |, | ו-?/;
/** "You added the wrong date" is a member's sentence, and "You added Tom" a notice. */
const LOWER_CASE_START = /^[a-z]/;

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

/**
 * Tells whether a `body` that starts with a direction mark, and whose clean text is `text`, is an iOS notice. Dictated
 * and pasted messages start with the same marks, so only known wording makes a notice.
 */
export function isMarkedNotice({ body, text, sender, isFromGroup }) {
  if (MEMBER_CONTENT.test(text) || hasCancellationWording(text)) return false;
  if (MARKED_NOTICE.test(text)) return true;
  if (!AMBIGUOUS_NOTICE.test(text)) return false;
  return isFromGroup || body.startsWith(EMBEDDED_NOTICE_PREFIX) || isAboutSender(text, sender);
}

/** A notice names its sender in the third person, or as "You" on the sender's own phone. Members do neither. */
function isAboutSender(text, sender) {
  const values = getWildcardValues(AMBIGUOUS_NOTICE, text);
  const [subject, object = ''] = values;
  if (subject === EXPORTING_MEMBER && !LOWER_CASE_START.test(object)) return true;
  const names = values.flatMap((value) => [value, ...value.split(NAME_SEPARATOR)]);
  return names.some((name) => normalizeSender(name) === sender);
}
