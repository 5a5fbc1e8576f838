import { act, fireEvent, screen } from '@testing-library/react-native';

import { enterText, pressByRole } from '../../../../test/interactions';
import { createFailingAdapter, seedChat } from '../../../../test/item-screens';
import { buildMessages, renderApp } from '../../../../test/render-app';

const UPLOAD = {
  messages: buildMessages([
    ['Dana Levi', 'Who can bring cups to the picnic?'],
    ['Tom', 'צריך אישור לטיול'],
  ]),
  items: [
    { type: 'todo', title: 'Bring cups', detail: 'Compostable ones', sourceRefs: [0] },
    { type: 'decision', title: 'No glass cups', sourceRefs: [1] },
  ],
};

async function renderSearch(renderOptions) {
  const seed = await seedChat(UPLOAD);
  return { ...seed, ...(await renderApp({ account: seed.account, url: '/search', ...renderOptions })) };
}

async function enterQuery(query) {
  await enterText('Search all chats', query);
}

test('groups results by item type', async () => {
  await renderSearch();

  await enterQuery('cups');
  await screen.findByText('Bring cups');

  expect(screen.root).toHaveTextContent(/To-dos · 1Bring cups.*Decisions · 1No glass cups/);
});

test.each([
  ['title', 'glass', 'glass'],
  ['detail', 'compostable', 'Compostable'],
  ['excerpt', 'picnic', 'picnic'],
  ['Hebrew excerpt with another prefix', 'הטיול', 'טיול'],
])('highlights a match in the %s', async (_field, query, expected) => {
  await renderSearch();

  await enterQuery(query);

  expect(await screen.findByTestId('highlight')).toHaveTextContent(expected);
});

test('a one-character query shows the prompt instead of results', async () => {
  await renderSearch();
  await enterQuery('cups');
  await screen.findByText('Bring cups');

  await enterQuery('c');

  expect(await screen.findByText(/^Type at least 2 characters/)).toBeOnTheScreen();
});

test('shows "No matches"', async () => {
  await renderSearch();

  await enterQuery('plumber');

  expect(await screen.findByText('No matches')).toBeOnTheScreen();
});

test('a result opens its Digest at that item', async () => {
  const { chat, items, getPathnameWithParams } = await renderSearch();
  const decision = items.find((item) => item.type === 'decision');

  await enterQuery('glass');
  fireEvent.press(await screen.findByText('No glass cups'));

  await screen.findByRole('heading', { name: 'Class 3B parents' });
  expect(getPathnameWithParams()).toBe(`/chats/${chat.id}?itemId=${decision.id}`);
});

test('searches the cached items offline', async () => {
  const { device } = await renderSearch({ url: '/todos' });
  await screen.findByRole('tab', { name: 'All 1' });
  act(() => device.connectivity.setConnected(false));

  await pressByRole('tab', 'Search');
  await enterQuery('picnic');

  expect(await screen.findByText('Bring cups')).toBeOnTheScreen();
});

test('shows an error when the server fails', async () => {
  await renderSearch({ httpAdapter: createFailingAdapter(/^\/search/).httpAdapter });

  await enterQuery('cups');

  expect(await screen.findByText("Couldn't load this")).toBeOnTheScreen();
});
