import { act, fireEvent, screen } from 'expo-router/testing-library';

import { createAccount, renderApp } from '../../../../test/render-app';

async function renderHomeWithSpace() {
  const account = await createAccount();
  const space = await account.createSpace();
  await account.importChat({ spaceId: space.id });
  const view = await renderApp({ account });
  await screen.findByText('School');
  return { ...view, space };
}

test('offers a new user the first import', async () => {
  await renderApp({ account: await createAccount() });
  await screen.findByText('Create your first Space');

  fireEvent.press(screen.getByRole('button', { name: 'Import chat' }));

  expect(await screen.findByRole('button', { name: 'Pick file' })).toBeOnTheScreen();
});

test('lists a Space with its chat count and last update', async () => {
  await renderHomeWithSpace();

  expect(screen.getByText('1 chat · updated today')).toBeOnTheScreen();
});

test('opens a Space', async () => {
  await renderHomeWithSpace();

  fireEvent.press(screen.getByText('School'));

  expect(await screen.findByText('Class 3B parents')).toBeOnTheScreen();
});

test('keeps the Spaces and shows a banner when the network is lost', async () => {
  const { device } = await renderHomeWithSpace();

  act(() => device.connectivity.setConnected(false));

  expect(await screen.findByText('Offline. Showing saved digests.')).toBeOnTheScreen();
  expect(screen.getByText('School')).toBeOnTheScreen();
});

test('shows the offline state, not the empty one, when nothing is cached', async () => {
  await renderApp({ account: await createAccount(), httpAdapter: () => Promise.reject(new Error('Network Error')) });

  expect(await screen.findByText("You're offline")).toBeOnTheScreen();
  expect(screen.queryByText('Create your first Space')).toBeNull();
});
