import { MAX_SENDER_LENGTH } from '../limits.js';
import { collapseWhiteSpace, removeBidiControls, sanitizeText } from '../text.js';
import { CONTENT_LABELS, SENDERLESS_NOTICE_PHRASES } from './markers.js';
import { memoize } from './memoize.js';

const BLANK_SENDER = '~';
const UNSAVED_CONTACT_PREFIX = /^~ ?(?=.)/;
const NOTICE_PREFIX = /^(?:- |🗓 )/;
/** A quotation that is still open at the colon, as in `X created group "Trip: maybe"`, in any language. */
const OPEN_QUOTATION = / ["“„«][^\s"“”»][^"“”»]*$/;
const SENDER_BEFORE_SPACED_COLON = new RegExp(`^.{1,${MAX_SENDER_LENGTH}}?(?=:\\s|:$)`);
/** A colon before a digit or a slash belongs to a time or a link. */
const SENDER_BEFORE_BARE_COLON = new RegExp(`^.{1,${MAX_SENDER_LENGTH}}?(?=:[^\\d/])`);
const NAME_CONTINUATION = /^ [^\n:<\u200e\u200f]{1,25}:(?= )/;
const MIN_ENTRY_COUNT_FOR_COLON_NAME = 3;

/** Removes direction marks, special spaces and the `~` of an unsaved contact, unless that is the whole name. */
export function normalizeSender(rawSender) {
  return collapseWhiteSpace(removeBidiControls(sanitizeText(rawSender))).replace(UNSAVED_CONTACT_PREFIX, '');
}

/**
 * Separates the sender of each entry from its body. `sender` is null for a notice that has none.
 *
 * @returns {Promise<{ sentAt: string, sender: string | null, body: string }[]>}
 */
export async function splitSenders(entries, scheduler) {
  const parseSenderOnce = memoize(parseSender);
  const splitEntries = [];
  await scheduler.forEach(entries, ({ sentAt, content }) => {
    const rawSender = (SENDER_BEFORE_SPACED_COLON.exec(content) ?? SENDER_BEFORE_BARE_COLON.exec(content))?.[0];
    const sender = rawSender ? parseSenderOnce(rawSender) : null;
    splitEntries.push({ sentAt, sender, body: sender ? content.slice(rawSender.length + 1) : content });
  });
  await restoreColonNames(splitEntries, scheduler);
  return splitEntries;
}

function parseSender(rawSender) {
  const sender = normalizeSender(rawSender);
  const isNotice =
    NOTICE_PREFIX.test(sender) ||
    OPEN_QUOTATION.test(sender) ||
    SENDERLESS_NOTICE_PHRASES.some((phrase) => sender.includes(phrase));
  return isNotice ? null : sender || BLANK_SENDER;
}

/** In a name such as "Plumber: Avi", the second half starts every body of the apparent sender. Updates `entries`. */
async function restoreColonNames(entries, scheduler) {
  const continuations = new Map();
  await scheduler.forEach(entries, ({ sender, body }) => {
    if (!continuations.has(sender)) continuations.set(sender, { text: findNameContinuation(body), entryCount: 0 });
    const continuation = continuations.get(sender);
    if (continuation.text && body.startsWith(continuation.text)) continuation.entryCount += 1;
    else continuation.text = null;
  });
  await scheduler.forEach(entries, (entry) => {
    const { text, entryCount } = continuations.get(entry.sender);
    if (!entry.sender || !text || entryCount < MIN_ENTRY_COUNT_FOR_COLON_NAME) return;
    entry.sender = normalizeSender(`${entry.sender}:${text.slice(0, -1)}`.slice(0, MAX_SENDER_LENGTH));
    entry.body = entry.body.slice(text.length);
  });
}

function findNameContinuation(body) {
  const text = NAME_CONTINUATION.exec(body)?.[0];
  if (!text) return null;
  return CONTENT_LABELS.some((label) => label.toLowerCase() === text.trim().toLowerCase()) ? null : text;
}
