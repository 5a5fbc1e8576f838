import { screen, within } from '@testing-library/react-native';
import { AxiosError } from 'axios';

import { formatDayOffset } from '../e2e/support/exports';
import { createAccount, nodeHttpAdapter, renderApp } from './render-app';

/** Returns the wall-clock date `dayOffset` days from today. */
export function getDay(dayOffset) {
  return formatDayOffset(dayOffset, 'yyyy-MM-dd');
}

/** Creates a user with one Space and one Chat. `upload` is passed to `importChat`, and defines the Chat's items. */
export async function seedChat({ selfSender, ...upload }) {
  const account = await createAccount();
  const space = await account.createSpace();
  const { chat, items } = await account.importChat({ spaceId: space.id, ...upload });
  if (selfSender) await account.api.patch(`/chats/${chat.id}`, { selfSender });
  const fetchItems = async () => (await account.api.get(`/chats/${chat.id}/items`)).items;
  return { account, space, chat, items, fetchItems };
}

export async function renderDigest(upload, renderOptions) {
  const seed = await seedChat(upload);
  return { ...seed, ...(await renderApp({ account: seed.account, url: `/chats/${seed.chat.id}`, ...renderOptions })) };
}

/** Returns an HTTP adapter that answers 500 to URLs matching `urlPattern` until `recover` is called. */
export function createFailingAdapter(urlPattern) {
  let isFailing = true;
  function httpAdapter(config) {
    if (!isFailing || !urlPattern.test(config.url)) return nodeHttpAdapter(config);
    const response = { status: 500, data: { code: 'internal_error', message: 'Injected failure' } };
    return Promise.reject(new AxiosError('Injected failure', AxiosError.ERR_BAD_RESPONSE, config, null, response));
  }
  function recover() {
    isFailing = false;
  }
  return { httpAdapter, recover };
}

/** Returns queries scoped to the item row whose title is `title`. */
export async function findRow(title) {
  await screen.findByText(title);
  return within(screen.getAllByTestId('item-row').find((row) => within(row).queryByText(title)));
}

export function findDigest() {
  return screen.findByRole('heading', { name: /^Events/ });
}
