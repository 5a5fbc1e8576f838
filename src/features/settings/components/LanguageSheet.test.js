import { fireEvent, screen } from 'expo-router/testing-library';

import { createMemoryDevice } from '../../../../dev/device/memory-device';
import { pressButton } from '../../../../test/interactions';
import { createAccount, renderApp } from '../../../../test/render-app';

async function selectLanguage(name, { systemLanguage = 'en' } = {}) {
  const device = createMemoryDevice({ locale: { getSystemLanguage: () => systemLanguage } });
  const view = await renderApp({ account: await createAccount(), url: '/settings', device });
  await pressButton(/^(Language|שפה)/);
  fireEvent.press(await screen.findByRole('radio', { name }));
  return view;
}

test('switches to Hebrew with one reload that the next start does not repeat', async () => {
  const { device, unmount } = await selectLanguage('עברית');
  await pressButton('Switch and restart');
  await screen.findByRole('heading', { name: 'הגדרות' });

  unmount();
  await renderApp({ device, url: '/settings' });

  expect(screen.getByRole('heading', { name: 'הגדרות' })).toBeOnTheScreen();
  expect(device.layout.isRtl()).toBe(true);
  expect(device.calls.reloadCount).toBe(1);
});

test('changes nothing when the restart is declined', async () => {
  const { device } = await selectLanguage('עברית');

  await pressButton('Cancel');

  expect(await screen.findByRole('button', { name: /^Language/ })).toHaveTextContent(/System$/);
  expect(device.calls.reloadCount).toBe(0);
});

test('saves a choice that keeps the language without a restart', async () => {
  const { device } = await selectLanguage('English');

  expect(await screen.findByText('English')).toBeOnTheScreen();
  expect(device.calls.reloadCount).toBe(0);
});

test('lays out English left-to-right on a Hebrew phone', async () => {
  const { device } = await selectLanguage('English', { systemLanguage: 'he' });

  await pressButton('החלפה והפעלה מחדש');

  expect(await screen.findByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
  expect(device.layout.isRtl()).toBe(false);
});
