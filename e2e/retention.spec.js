import { DAY_MS } from './support/app-driver';
import { expect, test } from './support/fixtures';
import { CLASS_CHAT } from './support/sample-chats';

const CHAT_CONTENT = /Class 3B|paper cups|Dana Levi/;

test.beforeEach(async ({ app, page }) => {
  await app.launchAndSignIn();
  await app.importChat(CLASS_CHAT, { newSpaceName: 'School' });
  await page.getByRole('button', { name: 'Pin: Bring paper cups' }).click();
  await expect.poll(app.readPhoneStorage).toMatch(CHAT_CONTENT);
});

test("the transcript is never written to the phone's storage", async ({ app, page }) => {
  await app.getText(/^Bring paper cups$/).click();
  await expect(page.getByTestId('context-message').first()).toBeVisible();

  expect(await app.readPhoneStorage()).not.toContain('isCited');
});

test("after 30 days a pinned item leaves the screen and the phone's storage, offline too", async ({ app, page }) => {
  await app.setAirplaneMode(true);
  await app.advanceClock(30 * DAY_MS);

  await page.goto('/');

  await expect(app.getText('0 chats')).toBeVisible();
  await expect(app.getText('Bring paper cups')).toHaveCount(0);
  await expect.poll(app.readPhoneStorage).not.toMatch(CHAT_CONTENT);
});

test("deleting a Chat removes it from the phone's storage", async ({ app }) => {
  await app.pressButton('common:more');
  await app.pressButton('chats:deletion.action');
  await app.pressButton('common:delete');

  await expect.poll(app.readPhoneStorage).not.toMatch(CHAT_CONTENT);
});

test("deleting a Space removes its Chats from the phone's storage", async ({ app }) => {
  await app.pressButton('common:back');
  await app.getText('1 chat').click();
  await app.pressButton('spaces:edit');
  await app.pressButton('spaces:deletion.action');
  await app.pressButton('common:delete');

  await expect(app.getText('Create your first Space')).toBeVisible();
  await expect.poll(app.readPhoneStorage).not.toMatch(CHAT_CONTENT);
});

test("signing out removes the tokens and digests from the phone's storage", async ({ app }) => {
  await app.pressButton('common:back');
  await app.openTab('settings');

  await app.pressButton('settings:accountActions.signOut.label');
  await app.pressButton('settings:accountActions.signOut.confirm');

  await expect.poll(app.readPhoneStorage).not.toMatch(/refreshToken|School|paper cups/);
});

test('Request account deletion erases the account', async ({ app, server }) => {
  await app.pressButton('common:back');
  await app.openTab('settings');

  await app.pressButton('settings:accountActions.deleteAccount.label');
  await app.pressButton('settings:accountActions.deleteAccount.confirm');

  await expect(app.getByRole('button', 'auth:continue')).toBeVisible();
  await server.sweepExpired();
  expect(await server.database.countRows('users')).toBe(0);
});
