import { IN_PROGRESS_STATUSES } from '../chats/schemas.js';
import { selectAlreadyOutdatedItems } from './obsolete-items.js';
import { reconcileDigest } from './reconcile.js';

async function saveDigest(transaction, chat, digest, now) {
  const { id: chatId, userId } = chat;
  const relatedChats = (await transaction.chats.listRelated(chat, now)).filter(({ status }) => status === 'done');
  const changes = { status: 'done', isReimport: relatedChats.some(({ periodEnd }) => periodEnd <= chat.periodEnd) };
  // Fails if the Chat was deleted during the job, or another run of the same job finished first.
  if (!(await transaction.chats.transitionStatus(userId, chatId, ['summarizing'], changes))) return;

  const relatedChatIds = relatedChats.map(({ id }) => id);
  const previousItems = await transaction.items.listLatestVersions(userId, relatedChatIds, now);
  const { items, obsoleteItems } = reconcileDigest({ ...chat, ...changes }, digest, previousItems);
  await transaction.items.insertMany(items);
  await transaction.search.upsertEntries(userId, items);
  await transaction.items.markObsolete(userId, obsoleteItems, chatId, now);

  const laterChat = relatedChats.find(({ periodEnd }) => periodEnd > chat.periodEnd);
  if (!laterChat) return;
  // `previousItems` lacks the versions in `laterChat` that are partial.
  const laterItems = await transaction.items.listByChat(userId, laterChat.id, now);
  const latestItems = previousItems.filter((item) => item.chatPeriodEnd >= laterChat.periodEnd);
  const outdatedItems = selectAlreadyOutdatedItems(items, laterChat, [...laterItems, ...latestItems]);
  await transaction.items.markObsolete(userId, outdatedItems, laterChat.id, now);
}

export function createDigestService({ repositories, clock, logger, buildDigest }) {
  async function failChat({ userId, chatId }) {
    await repositories.chats.transitionStatus(userId, chatId, IN_PROGRESS_STATUSES, { status: 'failed' });
  }

  /** Idempotent, because the queue delivers a job at least once. */
  async function summarizeChat({ userId, chatId }) {
    await repositories.chats.transitionStatus(userId, chatId, ['reading'], { status: 'summarizing' });
    const chat = await repositories.chats.findById(userId, chatId, clock.now());
    if (chat?.status !== 'summarizing') return;
    const transcript = await repositories.transcripts.findByChat(userId, chatId, clock.now());
    if (!transcript) {
      await failChat({ userId, chatId });
      return;
    }

    const { langHint, dateOrder, timeZone, messageCount } = chat;
    const digest = await buildDigest({ messagesJson: transcript.messagesJson, langHint, dateOrder, timeZone });
    const { items, invalidItemCount } = digest;
    if (invalidItemCount > 0) logger.error({ chatId, invalidItemCount }, 'summarizer returned invalid items');
    await repositories.runUserTransaction(userId, (transaction) => saveDigest(transaction, chat, digest, clock.now()));
    logger.info({ chatId, messageCount, itemCount: items.length }, 'chat summarized');
  }

  return { summarizeChat, failChat };
}
