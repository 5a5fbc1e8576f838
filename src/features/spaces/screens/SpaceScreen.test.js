import { randomUUID } from 'node:crypto';

import { fireEvent, screen } from 'expo-router/testing-library';

import { enterText, pressButton } from '../../../../test/interactions';
import { createAccount, renderApp, testServer } from '../../../../test/render-app';

let account;
let spaceId;

beforeEach(async () => {
  account = await createAccount();
  spaceId = (await account.createSpace()).id;
});

const renderSpace = () => renderApp({ account, url: `/spaces/${spaceId}` });

test('shows the expiry and item counts of a Chat', async () => {
  await account.importChat({ spaceId });

  await renderSpace();

  expect(await screen.findByText(/ · expires \d+ \w+$/)).toBeOnTheScreen();
  expect(screen.getByText('2 events')).toBeOnTheScreen();
  expect(screen.getByText('1 to-do')).toBeOnTheScreen();
});

test('updates the card of a Chat that finishes processing', async () => {
  await testServer.pauseSummarizer();
  await account.uploadChat({ spaceId });
  await renderSpace();
  await screen.findByRole('progressbar', { name: 'Summarizing…' });

  await testServer.resumeSummarizer();

  expect(await screen.findByText('1 to-do')).toBeOnTheScreen();
});

test('leads from a failed Chat to its retry', async () => {
  await testServer.failSummarizer();
  await account.importChat({ spaceId });
  await renderSpace();

  fireEvent.press(await screen.findByText("Couldn't summarize, try again"));

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

test('marks the older of two imports of a chat', async () => {
  await account.importChat({ spaceId });
  await account.importChat({ spaceId });

  await renderSpace();

  expect(await screen.findAllByText(/^Earlier import/)).toHaveLength(1);
});

test.each([
  ['Events', 'Class party'],
  ['To-dos', 'Bring cups'],
  ['Decisions', 'The gift is a book voucher'],
  ['Questions', 'Is there school on Friday?'],
  ['Topics', 'Party planning'],
])('lists the items of the %s tab', async (tabName, expectedTitle) => {
  await account.importChat({ spaceId });
  await renderSpace();

  fireEvent.press(await screen.findByRole('tab', { name: tabName }));

  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
});

test('shows the pins of other Spaces', async () => {
  const otherSpace = await account.createSpace({ name: 'Building' });
  const { items } = await account.importChat({
    spaceId: otherSpace.id,
    items: [{ type: 'decision', title: 'New gate code' }],
  });
  await account.api.patch(`/items/${items[0].id}`, { pinned: true });

  await renderSpace();

  expect(await screen.findByText('New gate code')).toBeOnTheScreen();
});

test('opens Import for this Space', async () => {
  const { getPathnameWithParams } = await renderSpace();

  await pressButton('Import into this Space');
  await screen.findByRole('button', { name: 'Pick file' });

  expect(getPathnameWithParams()).toBe(`/import?spaceId=${spaceId}`);
});

test('deletes a Chat after confirmation', async () => {
  await account.importChat({ spaceId });
  await renderSpace();

  await pressButton('Actions for Class 3B parents');
  await pressButton('Delete chat');
  await pressButton('Delete');

  expect(await screen.findByText('No chats here yet')).toBeOnTheScreen();
  expect((await account.api.get('/chats')).chats).toEqual([]);
});

test('renames the Space', async () => {
  await renderSpace();

  await pressButton('Edit Space');
  await enterText('Name', 'Kindergarten');
  await pressButton('Save');

  expect(await screen.findByRole('heading', { name: 'Kindergarten' })).toBeOnTheScreen();
});

test('returns to Home after deleting the Space', async () => {
  await renderSpace();

  await pressButton('Edit Space');
  await pressButton('Delete Space');
  await pressButton('Delete');

  expect(await screen.findByText('Create your first Space')).toBeOnTheScreen();
});

test('explains a Space that does not exist', async () => {
  await renderApp({ account, url: `/spaces/${randomUUID()}` });

  expect(await screen.findByText('This Space was deleted')).toBeOnTheScreen();
});
