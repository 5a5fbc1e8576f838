import { act, screen, waitFor } from '@testing-library/react-native';

import { enterText, pressButton, pressByRole } from '../../../../test/interactions';
import { findRow, renderDigest } from '../../../../test/item-screens';
import { buildMessages } from '../../../../test/render-app';

const items = [{ type: 'todo', title: 'Bring cups', assignee: 'Tom' }];

test('the to-dos of the chosen sender read "You"', async () => {
  await renderDigest({ items });

  await pressButton('Pick my name');
  await pressByRole('radio', 'Tom');

  expect(await (await findRow('Bring cups')).findByText('You')).toBeOnTheScreen();
});

test('Skip removes the prompt', async () => {
  await renderDigest({ items });

  await pressButton('Skip');

  await waitFor(() => expect(screen.queryAllByText('Which one is you?').length).toBe(0));
});

test('the choice can be changed from the menu', async () => {
  await renderDigest({ items, selfSender: 'Tom' });
  const row = await findRow('Bring cups');

  await pressButton('More actions');
  await pressButton('Which one is you?');
  await pressByRole('radio', 'Dana Levi');

  expect(await row.findByText('Tom')).toBeOnTheScreen();
});

test('a sender beyond the listed ones is found by typing', async () => {
  const messages = buildMessages(Array.from({ length: 100 }, (_, index) => [`Parent ${index}`, 'Thanks']));
  await renderDigest({ items, messages });

  await pressButton('Pick my name');
  await enterText('Find your name', '99');

  expect(screen.getByRole('radio')).toHaveAccessibleName('Parent 99');
});

test('a choice made offline applies at once and syncs later', async () => {
  const { account, chat, device } = await renderDigest({ items });
  const row = await findRow('Bring cups');
  act(() => device.connectivity.setConnected(false));

  await pressButton('Pick my name');
  await pressByRole('radio', 'Tom');
  await row.findByText('You');
  act(() => device.connectivity.setConnected(true));

  await waitFor(async () => expect(await account.api.get(`/chats/${chat.id}`)).toMatchObject({ selfSender: 'Tom' }));
});
