import { act, fireEvent, screen } from '@testing-library/react-native';

import { createMemoryDevice } from '../../../dev/device/memory-device';
import { buildRepeatedExport } from '../../../test/build-repeated-export';
import { enterText, pressButton } from '../../../test/interactions';
import { createAccount, renderApp, testServer } from '../../../test/render-app';

function createDeviceWithShare() {
  const device = createMemoryDevice();
  device.incomingShare.receiveFiles([buildRepeatedExport()]);
  return device;
}

async function signIn(email) {
  await enterText('Email', email);
  fireEvent.press(screen.getByRole('button', { name: 'Continue' }));
  await enterText('Code', await testServer.waitForCode(email));
}

test('a share that launches the app opens Import, and its copy is deleted', async () => {
  const { device } = await renderApp({ account: await createAccount(), device: createDeviceWithShare() });

  expect(await screen.findByDisplayValue('Class 3B')).toBeOnTheScreen();
  expect(device.calls.releasedFileNames).toEqual(['WhatsApp Chat with Class 3B.txt']);
});

test('a share to the running app opens Import above the current screen', async () => {
  const { device, getPathname } = await renderApp({ account: await createAccount(), url: '/pinned' });

  act(() => device.incomingShare.receiveFiles([buildRepeatedExport()]));
  await screen.findByDisplayValue('Class 3B');
  fireEvent.press(screen.getByRole('button', { name: 'Back' }));

  expect(getPathname()).toBe('/pinned');
});

test('a second share replaces the export without stacking another Import', async () => {
  const { device, getPathname } = await renderApp({ account: await createAccount(), device: createDeviceWithShare() });
  await screen.findByDisplayValue('Class 3B');

  act(() => device.incomingShare.receiveFiles([buildRepeatedExport({ title: 'Maple Court' })]));
  await screen.findByDisplayValue('Maple Court');
  fireEvent.press(screen.getByRole('button', { name: 'Back' }));

  expect(getPathname()).toBe('/');
});

test('a second share keeps an edited name', async () => {
  const { device } = await renderApp({ account: await createAccount(), device: createDeviceWithShare() });
  await enterText('Chat name', 'Parents');

  act(() => device.incomingShare.receiveFiles([buildRepeatedExport({ messageCount: 5 })]));
  await screen.findByText('5 messages');

  expect(screen.getByLabelText('Chat name')).toHaveDisplayValue('Parents');
});

test('an edited name is restored after the session expires during the upload', async () => {
  const account = await createAccount();
  await account.createSpace();
  await renderApp({ account, device: createDeviceWithShare() });
  await screen.findByRole('radio', { name: 'School' });
  await enterText('Chat name', 'Parents');
  await account.api.post('/auth/sign-out', {});

  await pressButton('Summarize');
  await signIn(account.email);

  expect(await screen.findByDisplayValue('Parents')).toBeOnTheScreen();
});

test('a share waits through sign-in', async () => {
  await renderApp({ device: createDeviceWithShare() });

  await signIn('share@example.com');

  expect(await screen.findByDisplayValue('Class 3B')).toBeOnTheScreen();
});

describe('when the session turns out to have expired', () => {
  let account;

  beforeEach(async () => {
    account = await createAccount();
    await account.api.post('/auth/sign-out', {});
    await renderApp({ account, device: createDeviceWithShare() });
  });

  test('Import reopens after the same user signs in', async () => {
    await signIn(account.email);

    expect(await screen.findByDisplayValue('Class 3B')).toBeOnTheScreen();
  });

  test('another user does not get the export', async () => {
    await signIn('other@example.com');

    await screen.findByText('Create your first Space');
    expect(screen.queryByDisplayValue('Class 3B')).toBeNull();
  });
});

test('a share without a file says so and offers the picker', async () => {
  const { device } = await renderApp({ account: await createAccount() });

  act(() => device.incomingShare.receiveFiles([]));

  expect(await screen.findByText('No file came with that share')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Pick file' })).toBeEnabled();
});
