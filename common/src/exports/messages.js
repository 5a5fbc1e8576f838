import { createBodyParser } from './bodies.js';
import { createLabelTally, restoreColonNames, tallyMessage } from './colon-names.js';
import { createRunCollector } from './embedded-runs.js';
import { forEachEntry } from './entries.js';
import { memoize } from './memoize.js';
import { ENCRYPTION_NOTICES } from './notice-templates.js';
import { hasDigestContent, isEncryptionNotice, isMarkedNotice, parseNoticeBody, startsWithMark } from './notices.js';
import { parseSender } from './senders.js';

/**
 * @typedef {{ index: number, sender: string, sentAt: string, text: string }} Message `sentAt` is a wall-clock string.
 */

/** The sender of a kept notice that names none. */
const SYSTEM_SENDER = 'WhatsApp';
/** The encryption notice is among the first entries of an export. */
const OPENING_ENTRY_COUNT = 5;
const MIN_ENCRYPTION_NOTICE_LENGTH = Math.min(...ENCRYPTION_NOTICES.map((template) => template.indexOf('*')));
const ONE_TO_ONE_SENDER_COUNT = 2;

/**
 * Returns the entries of `text` that a digest needs. `chatName` is the sender that iOS gives the encryption notice:
 * the group, or the other person of a one-to-one chat. `hasSecondExport` tells that one of the same format follows
 * the first: an encryption notice is older than the message before it.
 *
 * @returns {Promise<{ messages: Message[], isChat: boolean, chatName: string | null, hasSecondExport: boolean,
 *   embeddedRuns: object[] }>}
 */
export async function readMessages(text, options) {
  const parseBody = createBodyParser();
  const runCollector = createRunCollector(options.format);
  const messages = [];
  const talliesBySender = new Map();
  let entryCount = 0;
  let hasEncryptionNotice = false;
  let chatName = null;
  let isGroup = true;
  let hasSecondExport = false;

  const findMember = memoize((senderLabel) => {
    const sender = parseSender(senderLabel);
    if (!sender) return null;
    if (!talliesBySender.has(sender)) talliesBySender.set(sender, createLabelTally());
    return { sender, tally: talliesBySender.get(sender) };
  });

  function readMemberText(sender, body) {
    const memberText = parseBody(body);
    if (!memberText) return '';
    if (!startsWithMark(body)) {
      if (sender === chatName) isGroup = false;
      return memberText;
    }
    const isFromGroup = isGroup && sender === chatName;
    return isMarkedNotice({ body, text: memberText, sender, isFromGroup }) ? '' : memberText;
  }

  await forEachEntry(text, options, (sentAt, senderLabel, rawBody, hasHeaderLikeLine) => {
    runCollector.addEntry(sentAt, rawBody, hasHeaderLikeLine);
    const member = findMember(senderLabel);
    const messageText = member ? readMemberText(member.sender, rawBody.trim()) : parseNoticeBody(senderLabel + rawBody);
    entryCount += 1;
    if (messageText) {
      messages.push({ index: messages.length, sender: member?.sender ?? SYSTEM_SENDER, sentAt, text: messageText });
      if (member) tallyMessage(member.tally, messageText);
      return;
    }
    // Most dropped entries are short placeholders, and comparing their times would slow the parser.
    if (rawBody.length < MIN_ENCRYPTION_NOTICE_LENGTH) return;
    const stepsBack = messages.length > 0 && sentAt < messages[messages.length - 1].sentAt;
    if ((stepsBack || entryCount <= OPENING_ENTRY_COUNT) && isEncryptionNotice(rawBody)) {
      hasEncryptionNotice = true;
      hasSecondExport ||= stepsBack;
      if (member) chatName ??= member.sender;
    }
  });
  const hasGroupNotices =
    isGroup && talliesBySender.size > ONE_TO_ONE_SENDER_COUNT && talliesBySender.get(chatName)?.messageCount > 0;
  const memberMessages = hasGroupNotices ? removeGroupNotices(messages, chatName) : messages;
  return {
    messages: await restoreColonNames(memberMessages, talliesBySender, options.scheduler),
    isChat: hasEncryptionNotice || talliesBySender.size > 0,
    chatName,
    hasSecondExport,
    embeddedRuns: runCollector.runs,
  };
}

/** Removes the notices of unlisted wording whose sender is the group itself. */
function removeGroupNotices(messages, groupName) {
  return messages
    .filter(({ sender, text }) => sender !== groupName || hasDigestContent(text))
    .map((message, index) => ({ ...message, index }));
}
