import { DAY_MS } from '../support/app-driver';
import { expect, test } from './fixtures';

const SESSION_EXPIRY_MS = 400 * DAY_MS;

test('Sign-in', async ({ app, page, captureScreen }) => {
  await page.goto('/');
  await expect(app.getByRole('button', 'auth:continue')).toBeVisible();
  await captureScreen('sign-in');

  await app.requestCode('maya@example');
  await captureScreen('sign-in-invalid-email');

  await app.setServerReachable(false);
  await app.requestCode('maya@example.com');
  await captureScreen('sign-in-offline');

  await app.setServerReachable(true);
  await app.pressButton('common:retry');
  await expect(app.getByRole('textbox', 'auth:code.label')).toBeVisible();
  await captureScreen('sign-in-code');

  await app.getByRole('textbox', 'auth:code.label').fill('12345678');
  await captureScreen('sign-in-wrong-code');
});

test('an expired session', async ({ app, page, server, captureScreen }) => {
  await app.launchAndSignIn();
  await app.pressButton('common:newSpace');
  server.clock.advance(SESSION_EXPIRY_MS);
  await app.saveSpace('School');
  await expect(page.getByText(app.translate('auth:sessionExpired'))).toBeVisible();
  await captureScreen('sign-in-expired');
});
