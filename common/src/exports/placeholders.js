import { cleanText } from './clean-text.js';
import * as markers from './markers.js';
import { compileTemplates, joinTemplates } from './templates.js';

const LEFT_TO_RIGHT_MARK = '\u200e';
const RIGHT_TO_LEFT_MARK = '\u200f';
const PAGE_COUNT_SEPARATOR = ' • ';

const TRAILING_PLACEHOLDER = compileTemplates(markers.TRAILING_PLACEHOLDERS);
const DOCUMENT_PLACEHOLDER = compileTemplates(markers.DOCUMENT_PLACEHOLDERS);
const LEADING_PLACEHOLDER = new RegExp(`^${joinTemplates(markers.LEADING_PLACEHOLDERS)}`);
const ATTACHMENT_LINE = new RegExp(`^${joinTemplates(markers.ATTACHMENT_LINES)} *(?:\\n|$)`);
const EDIT_MARKER = new RegExp(`[\\u200e\\u200f]?${joinTemplates(markers.EDIT_MARKERS)}$`);
/** A placeholder, one word or an extension. Members also type "(file attached)", after a sentence. */
const NAMES_FILE = /^<|^\S+ \(|\.\w{2,5} \(/;

/** Returns the clean text of `editedBody` without its "edited" marker and its placeholder for media. */
export function removePlaceholders(editedBody) {
  const body = editedBody.replace(EDIT_MARKER, '');
  return findCaptionBeforePlaceholder(body) ?? removeLeadingPlaceholder(cleanText(body));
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
