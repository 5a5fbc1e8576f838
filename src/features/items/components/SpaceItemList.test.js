import { fireEvent, screen } from '@testing-library/react-native';

import { pressByRole } from '../../../../test/interactions';
import { createFailingAdapter, getDay, seedChat } from '../../../../test/item-screens';
import { renderApp } from '../../../../test/render-app';

const PARTY = { type: 'event', title: 'Class party', startAt: getDay(10) };
const MATCH = { type: 'event', title: 'Home match', startAt: getDay(4) };

test("lists one type's items from every Chat of the Space, sorted by date", async () => {
  const { account, space } = await seedChat({ items: [PARTY, { type: 'todo', title: 'Bring cups' }] });
  await account.importChat({ spaceId: space.id, title: 'Football', items: [MATCH] });
  await renderApp({ account, url: `/spaces/${space.id}` });

  await pressByRole('tab', 'Events');

  expect(await screen.findAllByTestId('item-row')).toHaveLength(2);
  expect(screen.root).toHaveTextContent(/Home match.*Football.*Class party.*Class 3B parents/);
});

test('a type without items shows its empty state', async () => {
  const { account, space } = await seedChat({ items: [PARTY] });
  await renderApp({ account, url: `/spaces/${space.id}` });

  await pressByRole('tab', 'Decisions');

  expect(await screen.findByText('No decisions yet')).toBeOnTheScreen();
});

test("an item's menu omits Share, which names the Chat, when the Chats fail to load", async () => {
  const { account, space } = await seedChat({ items: [{ type: 'todo', title: 'Bring cups' }] });
  await renderApp({ account, url: `/spaces/${space.id}`, httpAdapter: createFailingAdapter(/^\/chats$/).httpAdapter });
  await pressByRole('tab', 'To-dos');

  fireEvent(await screen.findByText('Bring cups'), 'longPress');

  await screen.findByRole('button', { name: 'Dismiss' });
  expect(screen.queryByRole('button', { name: 'Share' })).toBeNull();
});
