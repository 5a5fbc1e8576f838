import { MAX_MESSAGE_LENGTH } from '../limits.js';
import * as markers from './markers.js';
import { memoize } from './memoize.js';
import * as notices from './notice-templates.js';
import { removePlaceholders } from './placeholders.js';
import { joinTemplates } from './templates.js';

// Regular expression sources.
const EMPTY_BODY = `${joinTemplates([
  ...markers.EMPTY_BODIES,
  ...markers.TRAILING_PLACEHOLDERS,
  ...markers.DOCUMENT_PLACEHOLDERS,
  ...notices.ENCRYPTION_NOTICES,
  ...notices.EVENT_UPDATES,
])}\\.?$`;
const TIMER_NOTICE_ENDING = joinTemplates(notices.TIMER_NOTICE_ENDINGS);
/** No bracket of a placeholder, and no NUL, CR, direction mark or surrogate. */
const PLAIN_RUN = '[^<([\\0\\r\\u061c\\u200e\\u200f\\u202a-\\u202e\\u2066-\\u2069\\ud800-\\udfff]*';
const PLAIN_TEXT = `${PLAIN_RUN}(?:[\\ud800-\\udbff][\\udc00-\\udfff]${PLAIN_RUN})*`;

const GENERATED_TEXT = new RegExp(`^${EMPTY_BODY}|${TIMER_NOTICE_ENDING}$`);
/** A body that needs no change, as most do. One test for all the conditions is faster than one for each. */
const PLAIN_BODY = new RegExp(`^(?!${EMPTY_BODY})${PLAIN_TEXT}$(?<!${TIMER_NOTICE_ENDING})`);

/** Returns a function from a trimmed body to its text, or to '' for a media, deleted or empty message. */
export function createBodyParser() {
  // Most bodies that are not plain are the same few placeholders.
  const removeGeneratedTextOnce = memoize(removeGeneratedText);
  return (body) => {
    // WhatsApp wrote no such message. It is kept whole for the upload to refuse, and scanning it would block.
    if (body.length > MAX_MESSAGE_LENGTH) return body;
    return PLAIN_BODY.test(body) ? body : removeGeneratedTextOnce(body);
  };
}

function removeGeneratedText(body) {
  const text = removePlaceholders(body);
  return GENERATED_TEXT.test(text) ? '' : text;
}
