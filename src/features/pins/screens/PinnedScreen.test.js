import { screen, within } from '@testing-library/react-native';

import { pressButton } from '../../../../test/interactions';
import { createAccount, renderApp } from '../../../../test/render-app';

async function createSpaceWithPins(account, name, titles) {
  const space = await account.createSpace({ name });
  const decisions = titles.map((title) => ({ type: 'decision', title }));
  const { items } = await account.importChat({ spaceId: space.id, items: decisions });
  await Promise.all(items.map((item) => account.api.patch(`/items/${item.id}`, { pinned: true })));
  return space;
}

test('groups pinned items by Space', async () => {
  const account = await createAccount();
  await createSpaceWithPins(account, 'School', ['The gift is a book']);
  await createSpaceWithPins(account, 'Building', ['The code is 4471']);

  await renderApp({ account, url: '/pinned' });
  await screen.findByText('The code is 4471');

  expect(screen.root).toHaveTextContent(/School · 1The gift is a book/);
  expect(screen.root).toHaveTextContent(/Building · 1The code is 4471/);
});

test('unpinning the last item shows the empty state', async () => {
  const account = await createAccount();
  await createSpaceWithPins(account, 'School', ['The gift is a book']);
  await renderApp({ account, url: '/pinned' });

  await pressButton('Unpin: The gift is a book');

  expect(await screen.findByText('Pin items to keep them here')).toBeOnTheScreen();
});

test('the strip on Home shows five pins, and "See all" lists every one', async () => {
  const account = await createAccount();
  await createSpaceWithPins(
    account,
    'School',
    [...'ABCDEFG'].map((letter) => `Decision ${letter}`),
  );
  await renderApp({ account });

  const strip = within(await screen.findByTestId('pinned-strip'));
  expect(strip.getAllByText(/^Decision [A-G]$/)).toHaveLength(5);
  await pressButton('See all');

  expect(await screen.findAllByTestId('item-row')).toHaveLength(7);
});

test("the strip in one Space opens another Space's pinned item", async () => {
  const account = await createAccount();
  await createSpaceWithPins(account, 'School', ['The gift is a book']);
  const otherSpace = await account.createSpace({ name: 'Building' });
  await renderApp({ account, url: `/spaces/${otherSpace.id}` });

  await pressButton(/The gift is a book/);

  expect(await screen.findByText('Source of this decision')).toBeOnTheScreen();
});
