import { DAY_MS } from './support/app-driver';
import { buildExportFile, buildExportText } from './support/exports';
import { expect, test } from './support/fixtures';
import { BUILDING_CHAT } from './support/sample-chats';

const TODO_TITLE = 'Call the plumber';
const OUTAGES = {
  'no network': (app) => app.setAirplaneMode(true),
  'an unreachable server': (app) => app.setServerReachable(false),
};

/** Returns an array that receives the body of each item change that the server confirms. */
function recordConfirmedChanges(page) {
  const changes = [];
  page.on('response', (response) => {
    const request = response.request();
    const isItemChange = request.method() === 'PATCH' && request.url().includes('/items/');
    if (isItemChange && response.ok()) changes.push(request.postDataJSON());
  });
  return changes;
}

async function pinOfflineAndLoseSession({ app, page, server }) {
  await app.setAirplaneMode(true);
  await page.getByRole('button', { name: `Pin: ${TODO_TITLE}` }).click();
  const { tokens } = await page.evaluate(() => JSON.parse(localStorage.getItem('secure:session.v1')));
  await fetch(`${server.url}/auth/sign-out`, {
    method: 'POST',
    headers: { Authorization: `Bearer ${tokens.accessToken}` },
  });
  await app.setAirplaneMode(false);
  await expect(app.getText(app.translate('auth:sessionExpired'))).toBeVisible();
}

test.beforeEach(async ({ app }) => {
  await app.launchAndSignIn();
  await app.importChat(BUILDING_CHAT, { newSpaceName: 'Building' });
  await expect(app.getText(TODO_TITLE)).toBeVisible();
});

for (const [outageName, startOutage] of Object.entries(OUTAGES)) {
  test.describe(`after a cold start with ${outageName}`, () => {
    test("Import says that you're offline", async ({ app, page }) => {
      await startOutage(app);

      await page.goto('/import');

      await expect(app.getText("You're offline")).toBeVisible();
    });

    test('Source shows the excerpts', async ({ app, page }) => {
      await startOutage(app);
      await page.reload();

      await app.getText(TODO_TITLE).click();

      await expect(page.getByTestId('cited-message').first()).toContainText('Sam, can you call the plumber?');
    });

    test('Pinned shows an item that was pinned offline', async ({ app, page }) => {
      await startOutage(app);
      await page.getByRole('button', { name: `Pin: ${TODO_TITLE}` }).click();

      await page.goto('/pinned');

      await expect(app.getText(TODO_TITLE)).toBeVisible();
    });
  });
}

test('changes made offline survive a restart and sync in order', async ({ app, page }) => {
  const confirmedChanges = recordConfirmedChanges(page);
  await app.setServerReachable(false);
  await page.getByRole('button', { name: `Pin: ${TODO_TITLE}` }).click();
  await page.getByRole('button', { name: `Unpin: ${TODO_TITLE}` }).click();
  await page.getByRole('checkbox', { name: TODO_TITLE }).click();
  await page.reload();
  await expect(app.getText(app.translate('common:offlineBanner'))).toBeVisible();

  await app.setServerReachable(true);

  await expect.poll(() => confirmedChanges).toEqual([{ pinned: true }, { pinned: false }, { done: true }]);
});

test('a queued pin syncs when its user signs in after the session ended', async ({ app, page, server }) => {
  const confirmedChanges = recordConfirmedChanges(page);
  await pinOfflineAndLoseSession({ app, page, server });

  await app.signIn();

  await expect.poll(() => confirmedChanges).toEqual([{ pinned: true }]);
});

test('another user sees and replays nothing of the first', async ({ app, page, server }) => {
  await pinOfflineAndLoseSession({ app, page, server });
  const itemRequestUrls = [];
  page.on('request', (request) => request.url().includes('/items') && itemRequestUrls.push(request.url()));

  await app.signIn('tom@example.com');

  await expect(app.getText('Create your first Space')).toBeVisible();
  expect(await app.readPhoneStorage()).not.toMatch(/plumber|Building|Maple Court|pinned/);
  expect(itemRequestUrls).toEqual([]);
});

test('an expired access token is refreshed without a new sign-in', async ({ app, page }) => {
  const confirmedChanges = recordConfirmedChanges(page);
  await app.advanceClock(2 * DAY_MS);

  await page.getByRole('checkbox', { name: TODO_TITLE }).click();

  await expect.poll(() => confirmedChanges).toEqual([{ done: true }]);
});

test('a prefixed Hebrew query gives the same results online and offline', async ({ app, page }) => {
  const lines = [
    ['רונית', 'מי יכול להביא כוסות?'],
    ['אבי', 'אני'],
  ];
  await app.importChat(buildExportFile('הורי הגן', buildExportText(lines)), { spaceName: 'Building' });
  async function expectSearchResult() {
    await page.goto('/search');
    await app.getByRole('textbox', 'search:field').fill('והַכּוֹסוֹת');
    await expect(page.getByTestId('item-row')).toHaveText([/להביא כוסות/]);
  }

  await expectSearchResult();
  await app.setAirplaneMode(true);
  await expectSearchResult();
});
