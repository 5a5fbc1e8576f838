import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { pressButton, pressByRole } from './interactions';
import { createFailingAdapter, renderDigest } from './item-screens';
import { createAccount, renderApp } from './render-app';

const items = [{ type: 'todo', title: 'Bring cups' }];

async function pullToRefresh() {
  await act(() => screen.UNSAFE_getAllByType(RefreshControl).at(-1).props.onRefresh());
}

async function readStorage({ storage }) {
  return JSON.stringify(await storage.multiGet(await storage.getAllKeys()));
}

/** Renders a digest whose to-do is ticked, with the change still queued because the server answers 500. */
async function renderWithQueuedChange() {
  const { httpAdapter, recover } = createFailingAdapter(/^\/items\//);
  const view = await renderDigest({ items }, { httpAdapter });
  await pressByRole('checkbox', 'Bring cups');
  return { ...view, recover };
}

describe('pull to refresh', () => {
  test('shows a Space that another phone created', async () => {
    const account = await createAccount();
    await renderApp({ account });
    await screen.findByText('Create your first Space');
    await account.createSpace({ name: 'Building' });

    await pullToRefresh();

    expect(await screen.findByText('Building')).toBeOnTheScreen();
  });

  test('reports a failure while the cached digest is shown', async () => {
    await renderDigest({ items }, { httpAdapter: createFailingAdapter(/^\/spaces$/).httpAdapter });
    await screen.findByText('Bring cups');

    await pullToRefresh();

    expect(await screen.findByText('Something went wrong on our side. Try again.')).toBeOnTheScreen();
  });

  test('keeps a change that is still queued', async () => {
    await renderWithQueuedChange();

    await pullToRefresh();

    expect(await screen.findByRole('checkbox', { name: 'Bring cups', checked: true })).toBeOnTheScreen();
  });

  test('sends a queued change', async () => {
    const { fetchItems, recover } = await renderWithQueuedChange();
    recover();

    await pullToRefresh();

    await waitFor(async () => expect(await fetchItems()).toMatchObject([{ done: true }]));
  });
});

test('a launch shows the display name that another phone saved', async () => {
  const account = await createAccount();
  await account.api.patch('/me', { displayName: 'Maya' });

  await renderApp({ account });

  expect(await screen.findByText(/, Maya$/)).toBeOnTheScreen();
});

test("a dismissal that syncs late updates the Chat's counts", async () => {
  const { httpAdapter, recover } = createFailingAdapter(/^\/items\//);
  await renderDigest({ items: [...items, { type: 'todo', title: 'Order the cake' }] }, { httpAdapter });
  fireEvent(await screen.findByText('Bring cups'), 'longPress');
  await pressButton('Dismiss');
  await pullToRefresh();
  recover();

  await pressByRole('checkbox', 'Order the cake');
  for (const name of ['Back', /^School/]) await pressButton(name);

  expect(await screen.findByText('1 to-do')).toBeOnTheScreen();
});

test('a change that the server rejects is reported', async () => {
  const { account, chat } = await renderDigest({ items });
  await screen.findByText('Bring cups');
  await account.api.delete(`/chats/${chat.id}`);

  await pressByRole('checkbox', 'Bring cups');

  expect(await screen.findByText("A change wasn't saved. This has expired or was deleted.")).toBeOnTheScreen();
  expect(await screen.findByText('This digest is no longer kept')).toBeOnTheScreen();
});

test("deleting the open Chat removes it and its queued changes from the phone's storage", async () => {
  const { chat, device } = await renderWithQueuedChange();

  for (const name of ['More actions', 'Delete chat', 'Delete']) await pressButton(name);

  await screen.findByText('0 chats · updated today');
  await waitFor(async () => expect(await readStorage(device)).not.toContain(chat.id));
});

test("deleting a Space removes its queued changes from the phone's storage", async () => {
  const { space, device } = await renderWithQueuedChange();

  for (const name of ['Back', /^School/, 'Edit Space', 'Delete Space', 'Delete']) await pressButton(name);

  await screen.findByText('Create your first Space');
  await waitFor(async () => expect(await readStorage(device)).not.toContain(space.id));
});
