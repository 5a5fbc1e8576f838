import { screen, waitFor } from '@testing-library/react-native';

import { pressButton } from '../../../../test/interactions';
import { getDay, renderDigest, seedChat } from '../../../../test/item-screens';
import { renderApp } from '../../../../test/render-app';
import { ItemSummary } from './ItemSummary';

// Every row renders one ItemSummary, so this spy counts row renders.
jest.mock('./ItemSummary', () => ({ ItemSummary: jest.fn(jest.requireActual('./ItemSummary').ItemSummary) }));

/** The mocked viewport holds 22 rows, and the list draws a few more beyond it. */
const MAX_MOUNTED_ROW_COUNT = 40;
const TODOS = Array.from({ length: 500 }, (_, index) => ({
  type: 'todo',
  title: `Task ${index}`,
  dueAt: getDay(index),
}));

test('a 500-item digest mounts only the rows near the viewport', async () => {
  await renderDigest({ items: TODOS });
  await screen.findByText('To-dos · 500');

  expect(screen.getAllByTestId('item-row').length).toBeLessThan(MAX_MOUNTED_ROW_COUNT);
});

test('one pin re-renders one row', async () => {
  const { fetchItems } = await renderDigest({ items: TODOS });
  await screen.findByText('Task 20');
  ItemSummary.mockClear();

  await pressButton('Pin: Task 3');
  await screen.findByLabelText('Unpin: Task 3');
  await waitFor(async () => expect((await fetchItems()).some((item) => item.pinned)).toBe(true));

  expect(ItemSummary.mock.calls.map(([props]) => props.item.title)).toEqual(['Task 3']);
});

test('the itemId parameter unfolds and scrolls to a distant item', async () => {
  const { account, chat, items } = await seedChat({ items: TODOS.map((todo) => ({ ...todo, done: true })) });
  const { id } = items.find((item) => item.title === 'Task 100');

  await renderApp({ account, url: `/chats/${chat.id}?itemId=${id}` });

  expect(await screen.findByText('Task 100')).toBeOnTheScreen();
  expect(screen.getAllByTestId('row-highlight')).toHaveLength(1);
});
