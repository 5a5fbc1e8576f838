import { fireEvent, screen } from 'expo-router/testing-library';

import { createMemoryDevice } from '../../../../dev/device/memory-device';
import { pressButton } from '../../../../test/interactions';
import { createAccount, nodeHttpAdapter, renderApp } from '../../../../test/render-app';

test('sends a signed-out user from a protected route to Sign-in', async () => {
  await renderApp({ url: '/settings' });

  expect(await screen.findByRole('button', { name: 'Continue' })).toBeOnTheScreen();
});

test('selects the pressed tab', async () => {
  await renderApp({ account: await createAccount() });

  fireEvent.press(await screen.findByRole('tab', { name: 'Settings' }));

  expect(await screen.findByRole('tab', { name: 'Settings', selected: true })).toBeOnTheScreen();
});

test('leads from an unknown route to Home', async () => {
  await renderApp({ account: await createAccount(), url: '/unknown' });

  fireEvent.press(await screen.findByRole('button', { name: 'Go to Home' }));

  expect(await screen.findByText('Create your first Space')).toBeOnTheScreen();
});

test('starts in the system language even if the reload fails', async () => {
  const device = createMemoryDevice({
    locale: { getSystemLanguage: () => 'he' },
    layout: { reload: () => Promise.reject(new Error('reload failed')) },
  });

  await renderApp({ device });

  expect(await screen.findByRole('button', { name: 'המשך' })).toBeOnTheScreen();
});

describe('Retry on the crash screen', () => {
  let errorSpy;

  beforeEach(() => {
    errorSpy = jest.spyOn(console, 'error').mockImplementation(() => {});
  });

  afterEach(() => errorSpy.mockRestore());

  test('recovers from a transient error', async () => {
    const device = createMemoryDevice();
    jest.spyOn(device.splash, 'hide').mockImplementationOnce(() => {
      throw new Error('hide failed');
    });
    await renderApp({ device });

    await pressButton('Retry');

    expect(await screen.findByRole('button', { name: 'Continue' })).toBeOnTheScreen();
  });

  test('recovers from a malformed response that was cached', async () => {
    const spacesAdapter = jest.fn(nodeHttpAdapter).mockResolvedValueOnce({ status: 200, data: { spaces: [null] } });
    const httpAdapter = (config) => (config.url === '/spaces' ? spacesAdapter(config) : nodeHttpAdapter(config));
    await renderApp({ account: await createAccount(), httpAdapter });

    await pressButton('Retry');

    expect(await screen.findByText('Create your first Space')).toBeOnTheScreen();
  });
});
