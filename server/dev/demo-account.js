import { randomUUID } from 'node:crypto';
import { normalizeName, parseExport, selectRecentMessages } from '@tachles/common';
import { buildSampleExports } from '../../dev/sample-exports/index.mjs';
import { IN_PROGRESS_STATUSES } from '../src/chats/schemas.js';
import { addMilliseconds, MINUTE_MS, toUtcWallClock } from '../src/lib/time.js';
import { waitUntil } from './wait-until.js';

export const DEMO_EMAIL = 'demo@example.com';
const DEMO_DISPLAY_NAME = 'Maya';
const IDEMPOTENCY_KEY_PREFIX = 'demo:';
/** Seeding counts towards the hourly import limit, which a refresh on every restart could exhaust. */
const MIN_REFRESH_INTERVAL_MS = 15 * MINUTE_MS;

function toLocalWallClock(date) {
  return toUtcWallClock(addMilliseconds(date, -date.getTimezoneOffset() * MINUTE_MS));
}

/** Excludes whatever a developer imported into the demo account. */
async function listSampleChats({ chats }, userId) {
  return (await chats.listChats(userId)).filter((chat) => chat.idempotencyKey.startsWith(IDEMPOTENCY_KEY_PREFIX));
}

async function findOrCreateSpace({ spaces }, session, { spaceName: name, spaceEmoji: emoji }) {
  const existingSpaces = await spaces.listSpaces(session.userId);
  const existingSpace = existingSpaces.find((space) => space.normalizedName === normalizeName(name));
  return existingSpace ?? spaces.createSpace(session, { name, emoji });
}

async function importSample(services, session, sample, now) {
  const space = await findOrCreateSpace(services, session, sample);
  const parsedExport = await parseExport(sample.text, { fileName: sample.fileName, now });
  const { title, dateOrder } = parsedExport;
  const { messages, isTruncated } = selectRecentMessages(parsedExport.messages, now);
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  const chatId = await services.imports.importChat(session, {
    file: Buffer.from(JSON.stringify(messages)),
    fields: { spaceId: space.id, title, langHint: 'auto', dateOrder, timeZone, isTruncated },
    idempotencyKey: IDEMPOTENCY_KEY_PREFIX + randomUUID(),
  });
  await services.chats.setSelfSender(session.userId, chatId, sample.selfSender);
  await waitUntil(`sample ${sample.id} is summarized`, async () => {
    const { status } = await services.chats.getChat(session.userId, chatId);
    return !IN_PROGRESS_STATUSES.includes(status);
  });
  return chatId;
}

/** Pins the Chat's next event, or a decision if there is none. */
async function pinItem({ items: itemService }, userId, chatId, now) {
  const items = await itemService.listChatItems(userId, chatId);
  const [nextEvent] = items
    .filter((item) => item.startAt > now && !item.cancelled)
    .sort((first, second) => first.startAt.localeCompare(second.startAt));
  const item = nextEvent ?? items.findLast(({ type }) => type === 'decision');
  if (item) await itemService.updateItem(userId, item.id, { pinned: true });
}

/** Creates the demo account, or replaces its sample Chats with ones dated relative to the server's clock. */
export async function seedDemoAccount({ services, clock }) {
  const { id: userId } = await services.users.findOrCreateUser(DEMO_EMAIL);
  const samples = buildSampleExports(clock.now());
  const sampleChats = await listSampleChats(services, userId);
  const isUpToDate = (chat) => chat.status === 'done' && clock.now() - chat.createdAt < MIN_REFRESH_INTERVAL_MS;
  if (sampleChats.filter(isUpToDate).length === samples.length) return;

  await services.users.updateUser(userId, { displayName: DEMO_DISPLAY_NAME });
  for (const chat of sampleChats) await services.chats.deleteChat(userId, chat.id);
  const { accessToken } = await services.sessions.createSession(userId);
  const session = await services.sessions.authenticateToken(accessToken);
  const now = toLocalWallClock(clock.now());
  // Spaces are listed by their latest import, so the first sample is imported last.
  for (const sample of samples.toReversed()) {
    const chatId = await importSample(services, session, sample, now);
    await pinItem(services, userId, chatId, now);
  }
  await services.sessions.revokeSession(session.id);
}
