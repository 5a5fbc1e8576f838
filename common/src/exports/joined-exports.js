// A file can join exports from several phones. Each has its own header format and date order, so it is read apart.
import { joinRuns, selectExportRuns, truncateToMinute } from './cut-exports.js';
import { detectDateFormat } from './date-format.js';
import { readMessages } from './messages.js';

/** @typedef {{ text: string, format: object, nearbySentAt: string }} Part Starts with a header of `format`. */

/** Each level reads its text again, so a file that nests exports without end would take quadratic time. */
const MAX_NESTING_DEPTH = 10;

const createPart = (text, { format, previousSentAt }) => ({ text, format, nearbySentAt: previousSentAt });

function listRunOffsets(text, runs) {
  let endOffset = 0;
  return runs.map((run) => {
    const offset = text.indexOf(run.text, endOffset);
    endOffset = offset + run.text.length;
    return offset;
  });
}

/** Each part reaches to the next run, because a whole export can hold pasted messages in the format of the first. */
function splitAtRuns(text, runs) {
  const offsets = listRunOffsets(text, runs);
  const parts = runs.map((run, index) => createPart(text.slice(offsets[index], offsets[index + 1]), run));
  return { remainder: text.slice(0, offsets[0]), parts };
}

function extractRuns(text, runs) {
  const offsets = listRunOffsets(text, runs);
  const textsAfterRuns = runs.map((run, index) => text.slice(offsets[index] + run.text.length, offsets[index + 1]));
  return {
    remainder: text.slice(0, offsets[0]) + textsAfterRuns.join(''),
    parts: [createPart(joinRuns(runs), runs[0])],
  };
}

/** Returns `{ remainder, parts }`: the text of the first export and the Parts of others, or null if there are none. */
async function separateExports(text, wholeText, options) {
  const fileStarts = wholeText.embeddedRuns.filter((run) => run.startsFile);
  if (fileStarts.length > 0) return splitAtRuns(text, fileStarts);
  const runs = await selectExportRuns(wholeText, options);
  return runs.length > 0 ? extractRuns(text, runs) : null;
}

/** Splits a text that `hasSecondExport` wherever its time steps back, so that merging removes what its parts share. */
function splitAtRestarts(wholeText) {
  const { messages, hasSecondExport } = wholeText;
  if (!hasSecondExport) return [wholeText];
  const groups = [];
  messages.forEach((message, index) => {
    if (index === 0 || message.sentAt < messages[index - 1].sentAt) groups.push([]);
    groups[groups.length - 1].push(message);
  });
  return groups.map((group) => ({ ...wholeText, messages: group }));
}

/** Returns the results of `detectDateFormat` and `readMessages` for each export in `text`, the first one first. */
async function readExports(text, options, depth = 0) {
  const { dateOrder, parseDate } = await detectDateFormat(text, options);
  const wholeText = { dateOrder, ...(await readMessages(text, { ...options, parseDate })) };
  const separation = depth < MAX_NESTING_DEPTH ? await separateExports(text, wholeText, options) : null;
  if (!separation) return splitAtRestarts(wholeText);

  const partExports = [];
  for (const { text: partText, format, nearbySentAt } of separation.parts) {
    partExports.push(await readExports(partText, { ...options, format, nearbySentAt }, depth + 1));
  }
  const laterExports = partExports.flat();
  const nearbySentAt = laterExports[0].messages[0]?.sentAt;
  const firstExports = await readExports(separation.remainder, { ...options, nearbySentAt }, depth + 1);
  return [...firstExports, ...laterExports];
}

/** Returns the messages of all `exports` by time, without those that an earlier export has too. */
function mergeMessages(exports) {
  const getKey = ({ sentAt, sender, text }) => `${truncateToMinute(sentAt)}\0${sender}\0${text}`;
  const earlierKeys = new Set();
  const distinctMessages = exports.flatMap(({ messages }) => {
    const newMessages = messages.filter((message) => !earlierKeys.has(getKey(message)));
    for (const message of newMessages) earlierKeys.add(getKey(message));
    return newMessages;
  });
  return distinctMessages
    .sort((first, second) => Number(first.sentAt > second.sentAt) - Number(first.sentAt < second.sentAt))
    .map((message, index) => ({ ...message, index }));
}

/**
 * Reads the export that starts `text` in `options.format`, and any that is joined to it.
 *
 * @returns {Promise<{ dateOrder: string, messages: object[], isChat: boolean, chatName: string | null }>}
 */
export async function readJoinedExports(text, options) {
  const exports = await readExports(text, options);
  if (exports.length === 1) return exports[0];
  return {
    dateOrder: exports[0].dateOrder,
    messages: mergeMessages(exports),
    isChat: exports.some(({ isChat }) => isChat),
    chatName: exports.find(({ chatName }) => chatName !== null)?.chatName ?? null,
  };
}
