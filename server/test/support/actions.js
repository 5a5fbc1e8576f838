import { randomUUID } from 'node:crypto';
import { waitUntil } from '../../dev/wait-until.js';
import { IN_PROGRESS_STATUSES } from '../../src/chats/schemas.js';
import { getBody } from './client.js';
import { SAMPLE_MESSAGES } from './messages.js';

const DEFAULT_UPLOAD_FIELDS = {
  title: 'Class parents',
  langHint: 'auto',
  dateOrder: 'dayFirst',
  timeZone: 'Asia/Jerusalem',
  isTruncated: 'false',
};

export async function createSpace(client, name = randomUUID()) {
  return getBody(await client.post('/spaces', { name, emoji: '🎒' }));
}

/** `file` replaces the JSON of `messages`. The fields follow the file, which is the harder order for the server. */
export function buildUploadForm({ messages = SAMPLE_MESSAGES, file = JSON.stringify(messages), ...fields }) {
  const form = new FormData();
  form.append('messages', new Blob([file], { type: 'application/json' }), 'messages.json');
  for (const [name, value] of Object.entries({ ...DEFAULT_UPLOAD_FIELDS, ...fields })) form.append(name, value);
  return form;
}

/** Resolves to the response of POST /chats. Creates a Space unless `spaceId` is given. */
export async function uploadChat(client, { idempotencyKey = randomUUID(), spaceId, ...upload } = {}) {
  const form = buildUploadForm({ ...upload, spaceId: spaceId ?? (await createSpace(client)).id });
  return client.send('POST', '/chats', form, { 'idempotency-key': idempotencyKey });
}

/** Resolves to the Chat once it is done or failed. */
export function waitForChat(client, chatId, waitOptions) {
  async function findFinishedChat() {
    const chat = getBody(await client.get(`/chats/${chatId}`));
    return IN_PROGRESS_STATUSES.includes(chat.status) ? null : chat;
  }
  return waitUntil(`chat ${chatId} is finished`, findFinishedChat, waitOptions);
}

/** Uploads and waits. Resolves to the Chat with its `items`. */
export async function importChat(client, upload) {
  const { chatId } = getBody(await uploadChat(client, upload));
  const chat = await waitForChat(client, chatId);
  return { ...chat, items: await listChatItems(client, chatId) };
}

export async function listChats(client) {
  return getBody(await client.get('/chats')).chats;
}

export async function listSpaces(client) {
  return getBody(await client.get('/spaces')).spaces;
}

export async function listChatItems(client, chatId) {
  return getBody(await client.get(`/chats/${chatId}/items`)).items;
}

export async function listSpaceItems(client, spaceId) {
  return getBody(await client.get(`/spaces/${spaceId}/items`)).items;
}

export async function updateItem(client, item, changes) {
  return getBody(await client.patch(`/items/${item.id}`, changes));
}

export async function searchTitles(client, query) {
  return getTitles(getBody(await client.get(`/search?q=${encodeURIComponent(query)}`)).items);
}

export function getTitles(items) {
  return items.map((item) => item.title);
}
