import { fireEvent, screen, waitFor } from 'expo-router/testing-library';

import { enterText, pressButton } from '../../../../test/interactions';
import { createAccount, nodeHttpAdapter, renderApp } from '../../../../test/render-app';

let account;

beforeEach(async () => {
  account = await createAccount();
});

const renderSettings = (options) => renderApp({ account, url: '/settings', ...options });

async function selectTheme(name) {
  fireEvent.press(screen.getByRole('radio', { name }));
  await screen.findByRole('radio', { name, checked: true });
}

test('greets the user by the saved display name', async () => {
  await renderSettings();

  await pressButton(/Add your name/);
  await enterText('Name (optional)', 'Maya ');
  await pressButton('Save');
  fireEvent.press(await screen.findByRole('tab', { name: 'Home' }));

  expect(await screen.findByRole('heading', { name: /, Maya$/ })).toBeOnTheScreen();
});

test('keeps the theme after a restart', async () => {
  const { device, unmount } = await renderSettings();
  await selectTheme('Dark');

  unmount();
  await renderApp({ device, url: '/settings' });

  expect(screen.getByRole('radio', { name: 'Dark' })).toBeChecked();
});

test('copies the theme to the account', async () => {
  await renderSettings();

  await selectTheme('Dark');

  await waitFor(async () => expect((await account.api.get('/me')).theme).toBe('dark'));
});

test('states the retention periods and the privacy promise', async () => {
  await renderSettings();

  expect(screen.getByText('Messages are kept for 24 hours')).toBeOnTheScreen();
  expect(screen.getByText('Digests are kept for 30 days')).toBeOnTheScreen();
  expect(screen.getByText(/not sold, not used for ads and not shared with third parties/)).toBeOnTheScreen();
});

test('signs out after confirmation', async () => {
  await renderSettings();

  await pressButton('Sign out');
  await pressButton('Yes, sign out');

  expect(await screen.findByRole('button', { name: 'Continue' })).toBeOnTheScreen();
});

test('signing out deletes the temporary files', async () => {
  const { device } = await renderSettings();
  device.calls.temporaryFileDeletionCount = 0;

  await pressButton('Sign out');
  await pressButton('Yes, sign out');

  await waitFor(() => expect(device.calls.temporaryFileDeletionCount).toBe(1));
});

test('deletes all data and signs out', async () => {
  await account.createSpace();
  await renderSettings();

  await pressButton('Delete all my data');
  await pressButton('Delete everything');
  await screen.findByText('Your data was deleted');

  const { api } = await createAccount({ email: account.email });
  expect((await api.get('/spaces')).spaces).toEqual([]);
  expect(screen.getByRole('button', { name: 'Continue' })).toBeOnTheScreen();
});

test('requests account deletion and signs out', async () => {
  await renderSettings();

  await pressButton('Request account deletion');
  await pressButton('Delete my account');

  expect(await screen.findByText('Your account is being deleted')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Continue' })).toBeOnTheScreen();
});

test('reports a deletion that failed', async () => {
  const httpAdapter = (config) =>
    config.method === 'delete' ? Promise.reject(new Error('Network Error')) : nodeHttpAdapter(config);
  await renderSettings({ httpAdapter });

  await pressButton('Delete all my data');
  await pressButton('Delete everything');

  expect(await screen.findByRole('alert')).toHaveTextContent("You're offline");
});
