// An export that was cut by hand lacks its opening notice, so only its times and senders distinguish it from pasted or
// typed lines.
import { detectDateFormat } from './date-format.js';
import { forEachEntry } from './entries.js';
import { isSameFormat } from './header-format.js';
import { parseSender } from './senders.js';

/** Fewer messages at the end of a file, if they are older than the one before them, are more likely part of it. */
const MIN_TRAILING_MESSAGE_COUNT = 3;
/** The same for a format that WhatsApp also writes when messages are copied. */
const MIN_TRAILING_BRACKETED_MESSAGE_COUNT = 20;
/** The time of a typed schedule: a multiple of five minutes, without seconds. */
const ROUND_TIME = /[05]:00$/;
const MINUTE_PRECISION_LENGTH = 'YYYY-MM-DDTHH:mm'.length;

/** Android times have no seconds. */
export const truncateToMinute = (sentAt) => sentAt.slice(0, MINUTE_PRECISION_LENGTH);
export const joinRuns = (runs) => runs.map((run) => run.text).join('');

/** Pasted messages precede the message that holds them, and a typed schedule has round times or follows the next one. */
async function isExport({ text, format, endsIosFile, previousSentAt, nextSentAt }, knownSenders, options) {
  if (endsIosFile) return true;
  const entries = [];
  await forEachEntry(text, options, (sentAt, senderLabel) =>
    entries.push({ sentAt, sender: parseSender(senderLabel) }),
  );
  const messages = entries.filter(({ sender }) => sender !== null);
  if (messages.length === 0) return false;

  const hasKnownSender = messages.some(({ sender }) => knownSenders.has(sender));
  const hasExportPunctuation = format.hasBrackets || format.hasComma;
  const hasRoundTimes = entries.every(({ sentAt }) => ROUND_TIME.test(sentAt));
  if (hasRoundTimes && !(hasExportPunctuation && hasKnownSender)) return false;

  const lastMinute = truncateToMinute(entries[entries.length - 1].sentAt);
  if (lastMinute > (nextSentAt ?? options.latestSentAt)) return false;
  if (lastMinute > truncateToMinute(previousSentAt)) return messages.length > 1 || hasKnownSender;
  const minMessageCount = format.hasBrackets ? MIN_TRAILING_BRACKETED_MESSAGE_COUNT : MIN_TRAILING_MESSAGE_COUNT;
  return nextSentAt === null && messages.length >= minMessageCount;
}

/** Returns the `embeddedRuns` that are an export in the format of the longest one. `messages` are those around them. */
export async function selectExportRuns({ embeddedRuns, messages }, fileOptions) {
  const unpastedRuns = embeddedRuns.filter((run) => !run.continuesPaste);
  if (unpastedRuns.length === 0) return [];
  const longestRun = unpastedRuns.reduce((longest, run) => (run.text.length > longest.text.length ? run : longest));
  const candidates = unpastedRuns.filter((run) => isSameFormat(run.format, longestRun.format));
  const options = { ...fileOptions, format: longestRun.format, nearbySentAt: longestRun.previousSentAt };
  const { parseDate } = await detectDateFormat(joinRuns(candidates), options);
  const knownSenders = new Set(messages.map((message) => message.sender));
  const runs = [];
  for (const run of candidates) {
    if (await isExport(run, knownSenders, { ...options, parseDate })) runs.push(run);
  }
  return runs;
}
