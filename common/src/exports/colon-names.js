import { MAX_SENDER_LENGTH } from '../limits.js';
import { truncateText } from '../text.js';
import { createBodyParser } from './bodies.js';
import { CONTENT_LABELS } from './markers.js';
import { HEADING_WORDS } from './member-words.js';

const LEADING_LABEL = /^[^\n:]{1,25}:(?= |$)/;
const WORD_SEPARATOR = /\P{L}+/u;
const MIN_MESSAGE_COUNT = 3;
const LOWER_CASE_CONTENT_LABELS = new Set(CONTENT_LABELS.map((label) => label.toLowerCase()));

/** Repairs a name such as "Plumber: Avi", whose second half starts every message of the apparent sender. */
export async function restoreColonNames(messages, scheduler) {
  const nameEndings = await findNameEndings(messages, scheduler);
  if (nameEndings.size === 0) return messages;

  const parseBody = createBodyParser();
  const restoredMessages = [];
  await scheduler.forEach(messages, ({ sender, sentAt, text }) => {
    const ending = nameEndings.get(sender);
    const message = { index: restoredMessages.length, sender, sentAt, text };
    if (ending) {
      message.sender = truncateText(`${sender}: ${ending.slice(0, -1)}`, MAX_SENDER_LENGTH);
      message.text = parseBody(text.slice(ending.length));
    }
    if (message.text) restoredMessages.push(message);
  });
  return restoredMessages;
}

/** Maps each sender whose messages all start with one label to that label, colon included. */
async function findNameEndings(messages, scheduler) {
  const candidates = new Map();
  await scheduler.forEach(messages, ({ sender, text }) => {
    const candidate = candidates.get(sender);
    if (!candidate) candidates.set(sender, { label: LEADING_LABEL.exec(text)?.[0], messageCount: 1 });
    else if (candidate.label && text.startsWith(candidate.label)) candidate.messageCount += 1;
    else candidate.label = undefined;
  });
  const names = [...candidates].filter(([, candidate]) => isNameEnding(candidate));
  return new Map(names.map(([sender, { label }]) => [sender, label]));
}

function isNameEnding({ label, messageCount }) {
  if (!label || messageCount < MIN_MESSAGE_COUNT) return false;
  const lowerCaseLabel = label.toLowerCase();
  const isHeading = lowerCaseLabel.split(WORD_SEPARATOR).some((word) => HEADING_WORDS.has(word));
  return !isHeading && !LOWER_CASE_CONTENT_LABELS.has(lowerCaseLabel);
}
