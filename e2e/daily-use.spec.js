import { HOUR_MS } from './support/app-driver';
import { expect, test } from './support/fixtures';
import { createItemDriver } from './support/item-driver';
import { REIMPORTED_CHATS } from './support/reimported-chats';

async function changeItems({ app, items }, { keywords, editedTitle }) {
  await items.getRow(keywords.done).getByRole('checkbox').click();
  await items.getRowButton(keywords.pinned, 'items:actions.pin').click();

  await items.pressRow(keywords.edited);
  await app.pressButton('common:edit');
  await app.getByRole('textbox', 'items:form.title').fill(editedTitle);
  await app.pressButton('common:save');
  await app.pressButton('common:back');

  await items.pressRow(keywords.dismissed);
  await app.pressButton('items:actions.dismiss');
}

async function expectUserChanges({ items }, { keywords, editedTitle }) {
  await expect(items.getRow(keywords.done).getByRole('checkbox')).toBeChecked();
  await expect(items.getRowButton(keywords.pinned, 'items:actions.unpin')).toBeVisible();
  await expect(items.getRow(keywords.edited)).toContainText(editedTitle);
  await expect(items.getRow(keywords.dismissed)).toHaveCount(0);
}

async function expectChangeMarks({ app, items }, { keywords }) {
  await items.selectFilter('digest:filters.updated');

  await expect(items.getRow(keywords.pinned)).toContainText(app.translate('items:changes.changed'));
  await expect(items.getRow(keywords.pinned)).toContainText('18:30');
  await expect(items.getRow(keywords.added)).toContainText(app.translate('items:changes.new'));
}

async function expectNoDuplicates({ app, items, page }, { keywords, spaceName }) {
  await page.goto('/todos');
  await items.selectFilter('todos:filters.all');
  await expect(items.getRow(keywords.edited)).toHaveCount(1);
  await expect(items.rows).toHaveCount(2);
  await items.selectFilter('todos:filters.done');
  await expect(items.rows).toHaveText([new RegExp(keywords.done)]);

  await app.openTab('pinned');
  await expect(items.rows).toHaveText([/18:30/]);

  await app.openTab('search');
  await app.getByRole('textbox', 'search:field').fill(keywords.done);
  await expect(items.rows.getByRole('checkbox')).toHaveCount(1);

  await app.openTab('index');
  await app.getText(spaceName).last().click();
  await items.selectFilter('common:itemTypes.event');
  await expect(items.rows).toHaveText([/18:30/]);
}

for (const [language, chat] of Object.entries(REIMPORTED_CHATS)) {
  test.describe(language, () => {
    test.use({ language });

    test("a re-import keeps the user's changes and marks what is new", async ({ app, page }) => {
      test.slow();
      const drivers = { app, page, items: createItemDriver({ app, page }) };
      await app.launchAndSignIn();
      await app.importChat(chat.firstExport, { newSpaceName: chat.spaceName });
      await changeItems(drivers, chat);
      await expectUserChanges(drivers, chat);

      await app.advanceClock(25 * HOUR_MS);
      await app.importChat(chat.secondExport, { spaceName: chat.spaceName });

      await expectUserChanges(drivers, chat);
      await expectChangeMarks(drivers, chat);
      await expectNoDuplicates(drivers, chat);
    });

    test("a Space's tab scrolls into view when it is selected", async ({ app, page }) => {
      await page.setViewportSize({ width: 320, height: 640 });
      await app.launchAndSignIn();
      await app.pressButton('common:newSpace');
      await app.saveSpace(chat.spaceName);
      await app.getText(chat.spaceName).click();

      for (const tabName of ['topic', 'chats']) {
        const tab = app.getByRole('tab', `spaces:tabs.${tabName}`);
        // Unlike `click`, this does not scroll the tab into view first.
        await tab.dispatchEvent('click');
        await expect(tab).toBeInViewport({ ratio: 1 });
      }
    });
  });
}
