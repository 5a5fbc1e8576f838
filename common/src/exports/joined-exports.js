// A file can join a 24-hour and a 12-hour export. Each has its own header format and date order, so it is read apart.
import { detectDateFormat } from './date-format.js';
import { forEachEntry } from './entries.js';
import { readMessages } from './messages.js';
import { isEncryptionNotice } from './notices.js';
import { parseSender } from './senders.js';

/** Fewer messages at the end of a file, if they are older than the one before them, are more likely pasted. */
const MIN_TRAILING_MESSAGE_COUNT = 3;
const MINUTE_PRECISION_LENGTH = 'YYYY-MM-DDTHH:mm'.length;

const joinRuns = (runs) => runs.map((run) => run.text).join('');

/** Pasted messages precede the message that holds them, and a typed schedule follows the next message. */
async function isExport({ text, previousSentAt, nextSentAt }, knownSenders, options) {
  const entries = [];
  await forEachEntry(text, options, (sentAt, senderLabel, body) => entries.push({ sentAt, senderLabel, body }));
  if (entries.length === 0) return false;
  if (isEncryptionNotice(entries[0].body)) return true;

  const { sentAt: lastSentAt } = entries[entries.length - 1];
  const senderLabels = entries.map((entry) => entry.senderLabel).filter(Boolean);
  if (lastSentAt > (nextSentAt ?? options.latestSentAt)) return false;
  if (lastSentAt < previousSentAt) return nextSentAt === null && senderLabels.length >= MIN_TRAILING_MESSAGE_COUNT;
  return senderLabels.length > 1 || senderLabels.some((senderLabel) => knownSenders.has(parseSender(senderLabel)));
}

function removeRuns(text, runs) {
  let remainder = '';
  let offset = 0;
  for (const run of runs) {
    const runOffset = text.indexOf(run.text, offset);
    remainder += text.slice(offset, runOffset);
    offset = runOffset + run.text.length;
  }
  return remainder + text.slice(offset);
}

/** Returns the messages of both exports by time, and those of an overlap once. Android times have no seconds. */
function mergeMessages(messages, otherMessages) {
  const getKey = ({ sentAt, sender, text }) => `${sentAt.slice(0, MINUTE_PRECISION_LENGTH)}\0${sender}\0${text}`;
  const keys = new Set(messages.map(getKey));
  return [...messages, ...otherMessages.filter((message) => !keys.has(getKey(message)))]
    .sort((first, second) => Number(first.sentAt > second.sentAt) - Number(first.sentAt < second.sentAt))
    .map((message, index) => ({ ...message, index }));
}

/** Reads `text` as one export, and returns the results of `detectDateFormat` and `readMessages`. */
async function readExport(text, options) {
  const { dateOrder, parseDate } = await detectDateFormat(text, options);
  return { dateOrder, ...(await readMessages(text, { ...options, parseDate })) };
}

/** Returns the export that the embedded runs of `firstExport` hold, and those runs, or null if they are message text. */
async function findSecondExport({ embeddedRuns, messages }, firstOptions) {
  if (embeddedRuns.length === 0) return null;
  const longestRun = embeddedRuns.reduce((longest, run) => (run.text.length > longest.text.length ? run : longest));
  const options = { ...firstOptions, format: longestRun.format, nearbySentAt: longestRun.previousSentAt };
  const { parseDate } = await detectDateFormat(joinRuns(embeddedRuns), options);
  const knownSenders = new Set(messages.map((message) => message.sender));
  const runs = [];
  for (const run of embeddedRuns) {
    if (await isExport(run, knownSenders, { ...options, parseDate })) runs.push(run);
  }
  return runs.length > 0 ? { runs, ...(await readExport(joinRuns(runs), options)) } : null;
}

/**
 * Reads the export that starts `text` in `options.format`, and any with the other clock that is joined to it.
 *
 * @returns {Promise<{ dateOrder: string, messages: object[], isChat: boolean, chatName: string | null }>}
 */
export async function readJoinedExports(text, options) {
  const wholeFile = await readExport(text, options);
  const second = await findSecondExport(wholeFile, options);
  if (!second) return wholeFile;
  const nearbySentAt = second.messages[0]?.sentAt;
  const first = await readExport(removeRuns(text, second.runs), { ...options, nearbySentAt });
  return {
    dateOrder: first.dateOrder,
    messages: mergeMessages(first.messages, second.messages),
    isChat: first.isChat || second.isChat,
    chatName: first.chatName ?? second.chatName,
  };
}
