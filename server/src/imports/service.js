import { createHash, randomUUID } from 'node:crypto';
import {
  MAX_CHATS_PER_USER,
  MAX_IMPORTS_PER_HOUR,
  normalizeName,
  SUMMARY_RETENTION_DAYS,
  TRANSCRIPT_RETENTION_HOURS,
} from '@tachles/common';
import { getActiveSession } from '../auth/session-service.js';
import { inferSelfSender } from '../chats/self-sender.js';
import { ApiError } from '../lib/api-error.js';
import { addMilliseconds, DAY_MS, HOUR_MS } from '../lib/time.js';
import { getOwnSpace } from '../spaces/service.js';

const IMPORT_LIMIT = { name: 'importsPerHour', maxCount: MAX_IMPORTS_PER_HOUR, errorCode: 'too_many_imports' };

function buildChat(userId, { file, fields, idempotencyKey }, statistics, now) {
  return {
    ...fields,
    ...statistics,
    id: randomUUID(),
    userId,
    idempotencyKey,
    contentHash: createHash('sha256').update(JSON.stringify(fields)).update(file).digest('base64url'),
    normalizedTitle: normalizeName(fields.title),
    status: 'reading',
    isReimport: false,
    queuedAt: now,
    createdAt: now,
    transcriptExpiresAt: addMilliseconds(now, TRANSCRIPT_RETENTION_HOURS * HOUR_MS),
    summaryExpiresAt: addMilliseconds(now, SUMMARY_RETENTION_DAYS * DAY_MS),
  };
}

/** Returns the id of the Chat that an earlier attempt at the same upload created, or null. */
async function findExistingChatId(transaction, { userId, idempotencyKey, contentHash }) {
  const existingChat = await transaction.chats.findByIdempotencyKey(userId, idempotencyKey);
  if (existingChat && existingChat.contentHash !== contentHash) {
    throw new ApiError('idempotency_conflict', `Idempotency-Key was used for chat ${existingChat.id}, which differs`);
  }
  return existingChat?.id ?? null;
}

async function insertChat(transaction, chat, messagesJson) {
  const { id: chatId, userId, transcriptExpiresAt } = chat;
  const user = await transaction.users.findById(userId);
  const relatedChats = await transaction.chats.listRelated(chat, chat.createdAt);
  await transaction.chats.insert({ ...chat, ...inferSelfSender(chat.senders, relatedChats, user.selfSenders) });
  await transaction.transcripts.insert({ chatId, userId, messagesJson, expiresAt: transcriptExpiresAt });
  await transaction.jobs.enqueue({ userId, chatId });
}

export function createImportService({ repositories, clock, rateLimiter, parseTranscript }) {
  async function enforceLimits(transaction, userId, now) {
    if ((await transaction.chats.countByUser(userId, now)) >= MAX_CHATS_PER_USER) {
      throw new ApiError('chat_limit_reached', `chatCount is at MAX_CHATS_PER_USER ${MAX_CHATS_PER_USER}`);
    }
    await rateLimiter.consumeQuota({ ...IMPORT_LIMIT, subject: userId }, transaction);
  }

  /** Stores `upload` (`{ file, fields, idempotencyKey }`) and its job atomically, and returns the Chat's id. */
  async function importChat({ id: sessionId, userId }, upload) {
    const now = clock.now();
    const { messagesJson, statistics } = await parseTranscript(upload.file, now);
    const chat = buildChat(userId, upload, statistics, now);
    return repositories.runUserTransaction(userId, async (transaction) => {
      // The user's data may have been deleted while the body was uploading.
      await getActiveSession(transaction, sessionId, now);
      const existingChatId = await findExistingChatId(transaction, chat);
      if (existingChatId) return existingChatId;
      const space = await getOwnSpace(transaction, userId, chat.spaceId, now);
      await enforceLimits(transaction, userId, now);
      await insertChat(transaction, chat, messagesJson);
      await transaction.spaces.update({ ...space, updatedAt: now });
      return chat.id;
    });
  }

  return { importChat };
}
