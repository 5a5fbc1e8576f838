import {
  MAX_EXPORT_BYTES,
  MAX_MESSAGE_COUNT,
  MAX_MESSAGE_LENGTH,
  MAX_SENDER_LENGTH,
  sanitizeText,
  selectRecentMessages,
} from '@tachles/common';
import { z } from 'zod';
import { ApiError } from '../lib/api-error.js';
import { wallClockTimeSchema } from '../lib/schemas.js';
import { addMilliseconds, DAY_MS, toUtcWallClock } from '../lib/time.js';

/** The phone applies the age limit in its own time zone, and the server must keep whatever the phone kept. */
const AGE_TOLERANCE_MS = DAY_MS;

const messagesSchema = z.compile(
  z
    .array(
      z.object({
        sender: z.string().min(1).max(MAX_SENDER_LENGTH).overwrite(sanitizeText),
        sentAt: wallClockTimeSchema,
        text: z.string().overwrite(sanitizeText),
      }),
    )
    .min(1),
);

function parseJson(file) {
  try {
    return JSON.parse(new TextDecoder().decode(file));
  } catch {
    throw new ApiError('not_chat_export', 'messages is not valid JSON');
  }
}

function validateMessages(value) {
  if (Array.isArray(value) && value.length > MAX_MESSAGE_COUNT) {
    throw new ApiError('file_too_large', `messageCount ${value.length} exceeds MAX_MESSAGE_COUNT ${MAX_MESSAGE_COUNT}`);
  }
  const { data: messages, error } = messagesSchema.safeParse(value);
  if (error) {
    const [{ path, message }] = error.issues;
    throw new ApiError('not_chat_export', `${['messages', ...path].join('/')}: ${message}`);
  }
  return messages;
}

function assertTextLengths(messages) {
  let totalLength = 0;
  for (const { text } of messages) {
    if (text.length > MAX_MESSAGE_LENGTH) {
      throw new ApiError('message_too_long', `length ${text.length} exceeds MAX_MESSAGE_LENGTH ${MAX_MESSAGE_LENGTH}`);
    }
    totalLength += text.length;
  }
  if (totalLength > MAX_EXPORT_BYTES) {
    throw new ApiError('file_too_large', `totalLength ${totalLength} exceeds MAX_EXPORT_BYTES ${MAX_EXPORT_BYTES}`);
  }
}

function removeOldMessages(messages, now) {
  try {
    return selectRecentMessages(messages, toUtcWallClock(addMilliseconds(now, -AGE_TOLERANCE_MS))).messages;
  } catch (error) {
    throw error.code === 'no_recent_messages' ? new ApiError(error.code, error.message) : error;
  }
}

function listSendersByActivity(messages) {
  const messageCounts = new Map();
  for (const { sender } of messages) messageCounts.set(sender, (messageCounts.get(sender) ?? 0) + 1);
  return [...messageCounts.keys()].sort((first, second) => messageCounts.get(second) - messageCounts.get(first));
}

/**
 * Validates the bytes of an uploaded message array, and throws an ApiError that names the cause if they are unusable.
 * @returns `{ messagesJson, statistics: { messageCount, periodStart, periodEnd, senders } }`
 */
export function parseTranscript(file, now) {
  const uploadedMessages = validateMessages(parseJson(file));
  assertTextLengths(uploadedMessages);
  const messages = removeOldMessages(uploadedMessages, now);
  // File order is not always chronological, for example after the phone changed time zone.
  const sentTimes = messages.map((message) => message.sentAt).sort();
  return {
    messagesJson: JSON.stringify(messages),
    statistics: {
      messageCount: messages.length,
      periodStart: sentTimes[0],
      periodEnd: sentTimes.at(-1),
      senders: listSendersByActivity(messages),
    },
  };
}
