import { MAX_SENDER_LENGTH } from '../limits.js';
import { collapseWhiteSpace, removeBidiControls, sanitizeText } from '../text.js';
import { SENDERLESS_NOTICE_PHRASES } from './markers.js';

const BLANK_SENDER = '~';
const UNSAVED_CONTACT_PREFIX = /^~ ?(?=.)/;
const NOTICE_PREFIX = /^(?:- |🗓 )/;
/** A quotation that is still open at the colon, as in `X created group "Trip: maybe"`, in any language. */
const OPEN_QUOTATION = / ["“„«][^\s"“”»][^"“”»]*$/;
/** A colon before a digit or a slash belongs to a time or a link. */
const SENDER_BEFORE_BARE_COLON = new RegExp(`^.{1,${MAX_SENDER_LENGTH}}?(?=:(?![\\d/]))`);

/** Removes direction marks, special spaces and the `~` of an unsaved contact, unless that is the whole name. */
export function normalizeSender(rawSender) {
  return collapseWhiteSpace(removeBidiControls(sanitizeText(rawSender))).replace(UNSAVED_CONTACT_PREFIX, '');
}

/** Returns the text before the colon that ends the sender, or '' if the first line of `content` has no such colon. */
export function findRawSender(content) {
  const colonOffset = content.indexOf(': ');
  const rawSender = colonOffset > 0 && colonOffset <= MAX_SENDER_LENGTH ? content.slice(0, colonOffset) : '';
  if (rawSender && !rawSender.includes('\n')) return rawSender;
  return SENDER_BEFORE_BARE_COLON.exec(content)?.[0] ?? '';
}

/** Returns the sender's name, or null if `rawSender` is empty or the start of a notice. */
export function parseSender(rawSender) {
  const sender = normalizeSender(rawSender);
  const isNotice =
    !rawSender ||
    NOTICE_PREFIX.test(sender) ||
    OPEN_QUOTATION.test(sender) ||
    SENDERLESS_NOTICE_PHRASES.some((phrase) => sender.includes(phrase));
  return isNotice ? null : sender || BLANK_SENDER;
}
