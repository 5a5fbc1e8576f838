import { MAX_MESSAGE_LENGTH } from '../limits.js';
import { removeBidiControls, sanitizeText } from '../text.js';
import { hasCancellationWording } from './event-notices.js';
import * as markers from './markers.js';
import { CONVERSATION_WORDS } from './member-words.js';
import { memoize } from './memoize.js';
import { compileTemplates, joinTemplates } from './templates.js';

const LEFT_TO_RIGHT_MARK = '\u200e';
const RIGHT_TO_LEFT_MARK = '\u200f';
const RIGHT_TO_LEFT_NOTICE_PREFIX = '\u202b\u200f';
const PAGE_COUNT_SEPARATOR = ' • ';

/** No bracket of a placeholder, and no NUL, CR, direction mark or lone surrogate. */
const PLAIN_TEXT = /^[^<([\0\r\u061c\u200e\u200f\u202a-\u202e\u2066-\u2069\ud800-\udfff]*$/u;
const CARRIAGE_RETURNS = /\r+\n?/g;
const ENCRYPTION_NOTICE = compileTemplates(markers.ENCRYPTION_NOTICES);
const RIGHT_TO_LEFT_NOTICE = compileTemplates(markers.RIGHT_TO_LEFT_NOTICES);
const TRAILING_PLACEHOLDER = compileTemplates(markers.TRAILING_PLACEHOLDERS);
const DOCUMENT_PLACEHOLDER = compileTemplates(markers.DOCUMENT_PLACEHOLDERS);
const EMPTY_BODY = compileTemplates([
  ...markers.EMPTY_BODIES,
  ...markers.ENCRYPTION_NOTICES,
  ...markers.EVENT_UPDATES,
  ...markers.TRAILING_PLACEHOLDERS,
  ...markers.DOCUMENT_PLACEHOLDERS,
]);
const LEADING_PLACEHOLDER = new RegExp(`^${joinTemplates(markers.LEADING_PLACEHOLDERS)}`);
const ATTACHMENT_LINE = new RegExp(`^${joinTemplates(markers.ATTACHMENT_LINES)} *(?:\\n|$)`);
const EDIT_MARKER = new RegExp(`[\\u200e\\u200f]?${joinTemplates(markers.EDIT_MARKERS)}$`);
const TIMER_NOTICE_ENDING = new RegExp(`${joinTemplates(markers.TIMER_NOTICE_ENDINGS)}$`);
const CONTENT_LABEL = new RegExp(`^${joinTemplates(markers.CONTENT_LABELS)}`);
/** No notice holds a line break, a link or a mention, or ends in a question mark. */
const MEMBER_CONTENT = /\n|https?:\/\/|@\S|\?$/;
const UNQUOTED_CONVERSATION_WORD = new RegExp(`^[^"“]*\\b${joinTemplates(CONVERSATION_WORDS)}\\b`, 'i');
const HEBREW_WITHOUT_LATIN = /^(?=.*[א-ת])[^A-Za-z]*$/;
/** A placeholder, one word or an extension. Members also type "(file attached)", after a sentence. */
const NAMES_FILE = /^<|^\S+ \(|\.\w{2,5} \(/;

export function isEncryptionNotice(body) {
  return ENCRYPTION_NOTICE.test(cleanText(body));
}

/** Returns the text to keep from a notice without a sender: a cancelled event, or '' for any other. */
export function parseNoticeBody(body) {
  const text = cleanText(body);
  return hasCancellationWording(text) ? text : '';
}

/** Returns a function from a body to what the member wrote, or to '' for a notice or a media or deleted message. */
export function createBodyParser() {
  // Most bodies with markup are the same few placeholders.
  const removeMarkupOnce = memoize(removeMarkup);
  return (rawBody) => {
    const body = rawBody.trim();
    // WhatsApp wrote no such message. It is kept whole for the upload to refuse, and scanning it would block.
    if (body.length > MAX_MESSAGE_LENGTH) return body;
    const text = PLAIN_TEXT.test(body) ? body : removeMarkupOnce(body);
    return EMPTY_BODY.test(text) || TIMER_NOTICE_ENDING.test(text) ? '' : text;
  };
}

function cleanText(body) {
  return removeBidiControls(sanitizeText(body)).replace(CARRIAGE_RETURNS, '\n').trim();
}

function removeMarkup(editedBody) {
  const body = editedBody.replace(EDIT_MARKER, '');
  const caption = findCaptionBeforePlaceholder(body);
  if (caption !== null) return caption;
  const text = cleanText(body);
  return isMarkedNotice(body, text) ? '' : removeLeadingPlaceholder(text);
}

/** iOS gives notices a sender, and sets them off with a direction mark. */
function isMarkedNotice(body, text) {
  return (
    hasNoticeForm(body, text) &&
    !CONTENT_LABEL.test(text) &&
    !MEMBER_CONTENT.test(text) &&
    !hasCancellationWording(text)
  );
}

/** A single mark also starts dictated and pasted messages, so the wording decides. */
function hasNoticeForm(body, text) {
  if (body.startsWith(RIGHT_TO_LEFT_NOTICE_PREFIX)) return true;
  if (body.startsWith(RIGHT_TO_LEFT_MARK)) return RIGHT_TO_LEFT_NOTICE.test(text);
  if (!body.startsWith(LEFT_TO_RIGHT_MARK)) return false;
  return HEBREW_WITHOUT_LATIN.test(text) ? RIGHT_TO_LEFT_NOTICE.test(text) : !UNQUOTED_CONVERSATION_WORD.test(text);
}

/** Returns null if `body` does not end in a marked placeholder. */
function findCaptionBeforePlaceholder(body) {
  const markOffset = Math.max(body.lastIndexOf(LEFT_TO_RIGHT_MARK), body.lastIndexOf(RIGHT_TO_LEFT_MARK));
  if (markOffset === -1) return null;
  const placeholder = cleanText(body.slice(markOffset));
  const isDocument = DOCUMENT_PLACEHOLDER.test(placeholder);
  if (!isDocument && !TRAILING_PLACEHOLDER.test(placeholder)) return null;

  const caption = cleanText(body.slice(0, markOffset));
  const lastLineOffset = caption.lastIndexOf('\n') + 1;
  const [fileName] = caption.slice(lastLineOffset).split(PAGE_COUNT_SEPARATOR);
  const endsWithFileName = isDocument || placeholder.endsWith(`${fileName}>`);
  return endsWithFileName ? caption.slice(0, lastLineOffset).trimEnd() : caption;
}

function removeLeadingPlaceholder(body) {
  const text = body.startsWith(markers.FORWARDED_PREFIX) ? body.slice(markers.FORWARDED_PREFIX.length) : body;
  const attachment = ATTACHMENT_LINE.exec(text);
  if (!attachment) return text.replace(LEADING_PLACEHOLDER, '').trimStart();
  if (!NAMES_FILE.test(attachment[0])) return text;
  // Android repeats the name of a document, with or without its extension, in place of a caption.
  const caption = text.slice(attachment[0].length).trimStart();
  return text.startsWith(caption) ? '' : caption;
}
