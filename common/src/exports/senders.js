import { MAX_SENDER_LENGTH } from '../limits.js';
import { collapseWhiteSpace, removeBidiControls, sanitizeText } from '../text.js';
import { SENDERLESS_NOTICE_PHRASES } from './notice-templates.js';

const BLANK_SENDER = '~';
const UNSAVED_CONTACT_PREFIX = /^~ ?(?=.)/;
const NOTICE_PREFIX = /^(?:- |🗓 )/;
/** A quotation that is still open at the colon, as in `X created group "Trip: maybe"`, in any language. */
const OPEN_QUOTATION = / ["“„«][^\s"“”»][^"“”»]*$/;

/** Removes direction marks, special spaces and the `~` of an unsaved contact, unless that is the whole name. */
export function normalizeSender(rawSender) {
  return collapseWhiteSpace(removeBidiControls(sanitizeText(rawSender))).replace(UNSAVED_CONTACT_PREFIX, '');
}

/** Returns the name in the `senderLabel` of a Header, or null if the label is empty or the start of a notice. */
export function parseSender(senderLabel) {
  const sender = normalizeSender(senderLabel.slice(0, senderLabel.lastIndexOf(':')));
  const isNotice =
    !senderLabel ||
    sender.length > MAX_SENDER_LENGTH ||
    NOTICE_PREFIX.test(sender) ||
    OPEN_QUOTATION.test(sender) ||
    SENDERLESS_NOTICE_PHRASES.some((phrase) => sender.includes(phrase));
  return isNotice ? null : sender || BLANK_SENDER;
}
