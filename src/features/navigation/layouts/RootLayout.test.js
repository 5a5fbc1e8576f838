import { fireEvent, screen } from 'expo-router/testing-library';

import { createMemoryDevice } from '../../../../dev/device/memory-device';
import { createAccount, renderApp } from '../../../../test/render-app';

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

test('recovers from a rendering error on Retry', async () => {
  const errorSpy = jest.spyOn(console, 'error').mockImplementation(() => {});
  const device = createMemoryDevice();
  jest.spyOn(device.splash, 'hide').mockImplementationOnce(() => {
    throw new Error('hide failed');
  });
  await renderApp({ device });

  fireEvent.press(await screen.findByRole('button', { name: 'Retry' }));

  expect(await screen.findByRole('button', { name: 'Continue' })).toBeOnTheScreen();
  errorSpy.mockRestore();
});
