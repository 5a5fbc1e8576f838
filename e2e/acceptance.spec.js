// The twelve acceptance checks of the product specification.
import { HOUR_MS } from './support/app-driver';
import { formatDayOffset } from './support/exports';
import { expect, test } from './support/fixtures';
import { BUILDING_CHAT, CLASS_CHAT, PARTY_DAY_OFFSET } from './support/sample-chats';

const SECTION_NAMES = [/^Events/, /^To-dos/, /^Decisions/, /^Open questions/, /^Topics/];
const DARK_SURFACE_COLOR = 'rgb(25, 36, 30)';

test.beforeEach(({ app }) => app.launchAndSignIn());

test('1. a new user sees the empty Home', async ({ app }) => {
  await expect(app.getText('Create your first Space')).toBeVisible();
  await expect(app.getByRole('button', 'common:importChat').first()).toBeVisible();
  await expect(app.getText(/\d+ chats?/)).toHaveCount(0);
});

test('2. a Space is created with 0 chats, and a second of the same name is rejected', async ({ app, page }) => {
  await app.pressButton('common:newSpace');
  await app.saveSpace('School', '🎒');
  await expect(page.getByRole('button', { name: 'School' })).toHaveText(/🎒.*School.*0 chats/);

  await app.pressButton('common:newSpace');
  await app.saveSpace('School');
  await expect(app.getText(app.translate('errors:space_name_taken'))).toBeVisible();
});

test('3. a shared export becomes a Digest with five sections', async ({ app, page }) => {
  await app.pressButton('common:newSpace');
  await app.saveSpace('School');
  await expect(app.getText('0 chats')).toBeVisible();

  await app.shareFile(BUILDING_CHAT);
  await page.getByRole('radio', { name: 'School' }).click();
  await app.summarize();

  await expect(page.getByRole('heading')).toHaveText(['Maple Court', ...SECTION_NAMES]);
  await expect(app.getText('Call the plumber')).toBeVisible();
  await expect(app.getText('None found')).toHaveCount(4);
});

test('4. a random text file is refused and creates no Chat', async ({ app, server }) => {
  await app.pressButton('common:importChat');

  await app.pickFile({ name: 'notes.txt', content: 'Milk\nEggs\nBread' });

  await expect(app.getText('Not a chat export')).toBeVisible();
  expect(await server.database.countRows('chats')).toBe(0);
});

test("5. Source highlights a to-do's messages with their senders and times", async ({ app, page }) => {
  await app.importChat(CLASS_CHAT, { newSpaceName: 'School' });

  await app.getText(/^Bring paper cups$/).click();

  const citedMessages = page.getByTestId('cited-message');
  await expect(citedMessages.filter({ hasText: 'paper cups' })).toHaveText(/Dana Levi.*08:01/);
  await expect(citedMessages.filter({ hasText: 'paper cups' }).getByTestId('highlight')).toHaveText(/bring paper cups/);
  await expect(citedMessages.last()).toHaveText(/Tom Adler.*08:02.*me/);
});

test('6. after 24 hours Source shows the excerpts', async ({ app, page }) => {
  await app.importChat(CLASS_CHAT, { newSpaceName: 'School' });
  await app.advanceClock(25 * HOUR_MS);

  await app.getText(/^Bring paper cups$/).click();

  await expect(app.getText('Full transcript no longer kept')).toBeVisible();
  await expect(page.getByTestId('cited-message').filter({ hasText: 'Who can bring paper cups?' })).toBeVisible();
  await expect(page.getByTestId('context-message')).toHaveCount(0);
});

test('7. a pinned event shows on Home, in Pinned and in another Space until it is unpinned', async ({ app, page }) => {
  await app.importChat(BUILDING_CHAT, { newSpaceName: 'Building' });
  await app.importChat(CLASS_CHAT, { newSpaceName: 'School' });
  await page.getByRole('button', { name: 'Pin: Class party' }).first().click();

  await app.pressButton('common:back');
  await expect(app.getText('Class party')).toBeVisible();
  await page.getByRole('button', { name: 'Building' }).click();
  await expect(app.getText('Maple Court')).toBeVisible();
  await expect(app.getText('Class party')).toBeVisible();
  await app.pressButton('common:back');
  await app.openTab('pinned');
  await page.getByRole('button', { name: 'Unpin: Class party' }).click();

  await expect(app.getText('Pin items to keep them here')).toBeVisible();
  await app.openTab('index');
  await expect(app.getText('Class party')).toHaveCount(0);
});

test('8. search finds a word of the second chat and opens its Digest', async ({ app, page }) => {
  await app.importChat(CLASS_CHAT, { newSpaceName: 'School' });
  await app.importChat(BUILDING_CHAT, { newSpaceName: 'Building' });
  await app.pressButton('common:back');
  await app.openTab('search');

  await app.getByRole('textbox', 'search:field').fill('plumber');

  const results = page.getByTestId('item-row').filter({ visible: true });
  await expect(results).toHaveText([/Call the plumber/]);
  await results.getByText('Call the plumber').click();
  await expect(page.getByRole('heading', { name: 'Maple Court' })).toBeVisible();
});

test('9. Add to calendar opens a prefilled form, and is disabled without a date', async ({ app, page }) => {
  await app.importChat(CLASS_CHAT, { newSpaceName: 'School' });
  await expect(page.getByRole('button', { name: 'Add to calendar: Museum trip' })).toBeDisabled();

  await page.getByRole('button', { name: 'Add to calendar: Class party' }).click();

  const partyDay = formatDayOffset(PARTY_DAY_OFFSET, 'yyyy-MM-dd');
  const [startDate, endDate] = [new Date(`${partyDay}T17:00`), new Date(`${partyDay}T18:00`)];
  const { calendarEvents } = await app.getDeviceCalls();
  expect(calendarEvents).toMatchObject([{ title: 'Class party', location: 'Hadar Park', startDate, endDate }]);
});

test('10. Hebrew and the dark theme hold after the restart, with a mirrored layout', async ({ app, page }) => {
  await app.openTab('settings');
  await page.getByRole('radio', { name: 'Dark' }).click();
  await page.getByRole('button', { name: /^Language/ }).click();
  await page.getByRole('radio', { name: 'עברית' }).click();

  await Promise.all([page.waitForEvent('load'), app.pressButton('settings:language.restart')]);

  const homeTabBox = await page.getByRole('tab', { name: 'בית' }).boundingBox();
  const settingsTabBox = await page.getByRole('tab', { name: 'הגדרות' }).boundingBox();
  expect(homeTabBox.x).toBeGreaterThan(settingsTabBox.x);
  await expect(page.getByRole('tablist')).toHaveCSS('background-color', DARK_SURFACE_COLOR);
});

test('11. in airplane mode Import is blocked and cached digests open', async ({ app, page }) => {
  await app.importChat(CLASS_CHAT, { newSpaceName: 'School' });
  await expect(app.getText(/^Bring paper cups$/)).toBeVisible();
  await app.setAirplaneMode(true);
  await page.goto('/');

  await app.pressButton('common:importChat');
  await expect(app.getText("You're offline")).toBeVisible();

  await app.pressButton('common:back');
  await page.getByRole('button', { name: 'School' }).click();
  await app.getText('Class 3B parents').click();
  await expect(app.getText(/^Bring paper cups$/)).toBeVisible();
});

test('12. Delete all my data signs out and leaves an empty account', async ({ app, server }) => {
  await app.importChat(CLASS_CHAT, { newSpaceName: 'School' });
  await app.pressButton('common:back');
  await app.openTab('settings');

  await app.pressButton('settings:accountActions.deleteData.label');
  await app.pressButton('settings:accountActions.deleteData.confirm');
  await app.signIn();

  await expect(app.getText('Create your first Space')).toBeVisible();
  expect(await app.readPhoneStorage()).not.toMatch(/School|Class 3B|paper cups/);
  const tableNames = ['users', 'spaces', 'chats', 'transcripts', 'items'];
  expect(await Promise.all(tableNames.map(server.database.countRows))).toEqual([1, 0, 0, 0, 0]);
});
