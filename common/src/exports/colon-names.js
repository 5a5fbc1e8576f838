import { MAX_SENDER_LENGTH } from '../limits.js';
import { truncateText } from '../text.js';
import { createBodyParser } from './bodies.js';
import { HEADING_WORDS } from './heading-words.js';
import { CONTENT_LABELS } from './markers.js';

const LEADING_LABEL = /^[^\n:]{1,25}:(?= |$)/;
const WORD_SEPARATOR = /\P{L}+/u;
const MIN_MESSAGE_COUNT = 3;
const LOWER_CASE_CONTENT_LABELS = new Set(CONTENT_LABELS.map((label) => label.toLowerCase()));

/**
 * @typedef {{ label: string | null, messageCount: number }} LabelTally Of one sender. `label` starts each of the
 *   messages so far, colon included.
 */

export const createLabelTally = () => ({ label: null, messageCount: 0 });

export function tallyMessage(tally, text) {
  if (tally.messageCount === 0) tally.label = LEADING_LABEL.exec(text)?.[0] ?? null;
  else if (tally.label && !text.startsWith(tally.label)) tally.label = null;
  tally.messageCount += 1;
}

/** Repairs a name such as "Plumber: Avi", whose second half starts every message of the apparent sender. */
export async function restoreColonNames(messages, talliesBySender, scheduler) {
  const splitNames = [...talliesBySender].filter(([, tally]) => isNameEnding(tally));
  const nameEndings = new Map(splitNames.map(([sender, { label }]) => [sender, label]));
  if (nameEndings.size === 0) return messages;

  const parseBody = createBodyParser();
  const restoredMessages = [];
  await scheduler.runSteps(messages.length, (index) => {
    const { sender, sentAt, text } = messages[index];
    const ending = nameEndings.get(sender);
    const message = { index: restoredMessages.length, sender, sentAt, text };
    if (ending) {
      message.sender = truncateText(`${sender}: ${ending.slice(0, -1)}`, MAX_SENDER_LENGTH);
      message.text = parseBody(text.slice(ending.length).trim());
    }
    if (message.text) restoredMessages.push(message);
    return index + 1;
  });
  return restoredMessages;
}

function isNameEnding({ label, messageCount }) {
  if (!label || messageCount < MIN_MESSAGE_COUNT) return false;
  const lowerCaseLabel = label.toLowerCase();
  const isHeading = lowerCaseLabel.split(WORD_SEPARATOR).some((word) => HEADING_WORDS.has(word));
  return !isHeading && !LOWER_CASE_CONTENT_LABELS.has(lowerCaseLabel);
}
