import { HOUR_MS } from '../support/app-driver';
import { formatDayOffset } from '../support/exports';
import { createItemDriver } from '../support/item-driver';
import { REIMPORTED_CHATS } from '../support/reimported-chats';
import { expect, test } from './fixtures';

const CHAT_TITLES = { en: 'Class 3B parents', he: 'הורי ג׳2' };
const SERVER_ERROR = { status: 500, json: { code: 'internal_error' } };

async function loadDemoChat({ demo, server, language }) {
  const chat = demo.chats.find(({ title }) => title === CHAT_TITLES[language]);
  const items = await server.services.items.listChatItems(chat.userId, chat.id);
  return {
    chatPath: `/chats/${chat.id}`,
    items,
    todo: items.find((item) => item.dueAt && !item.done && item.sourceRefs.length > 1),
    updateItem: (item, changes) => server.services.items.updateItem(chat.userId, item.id, changes),
  };
}

/** A trial click waits until the button has stopped moving with its sheet. */
function waitForSheet(app, buttonKey) {
  return app.getByRole('button', buttonKey).click({ trial: true });
}

test('Digest and its sheets', async ({ app, page, demo, server, language, captureScreen }) => {
  const { chatPath, items, todo } = await loadDemoChat({ demo, server, language });
  const { rows, longPressRow } = createItemDriver({ app, page });
  const searchByName = { digest: '', 'digest-todos': `?itemId=${todo.id}`, 'digest-end': `?itemId=${items.at(-1).id}` };
  for (const [name, search] of Object.entries(searchByName)) {
    await page.goto(chatPath + search);
    await rows.first().waitFor();
    await captureScreen(name, { scrollsToEnd: name === 'digest-end' });
  }

  await app.pressButton('common:more');
  await waitForSheet(app, 'chats:deletion.action');
  await captureScreen('digest-menu');
  await app.pressButton('digest:selfSender.title');
  await waitForSheet(app, 'digest:selfSender.none');
  await captureScreen('self-sender');

  await page.goto(`${chatPath}?itemId=${todo.id}`);
  await longPressRow(todo.title);
  await waitForSheet(app, 'items:actions.dismiss');
  await captureScreen('item-menu');
  await app.pressButton('common:edit');
  await waitForSheet(app, 'common:save');
  await captureScreen('edit-todo');
});

test('each item type in Digest and Source', async ({ page, demo, server, language, captureScreen }) => {
  const { chatPath, items } = await loadDemoChat({ demo, server, language });
  const findItemId = (type) => items.find((item) => item.type === type).id;

  await page.goto(`${chatPath}?itemId=${findItemId('decision')}`);
  await page.getByTestId('row-highlight').waitFor();
  await captureScreen('digest-decisions');

  for (const type of ['event', 'decision', 'question', 'topic']) {
    await page.goto(`${chatPath}/items/${findItemId(type)}`);
    await page.getByTestId('cited-message').first().waitFor();
    await captureScreen(`source-${type}`);
  }
});

test('Digest of a chat in the other language', async ({ page, demo, server, language, captureScreen }) => {
  const { chatPath } = await loadDemoChat({ demo, server, language: language === 'he' ? 'en' : 'he' });
  await page.goto(chatPath);
  await page.getByTestId('item-row').first().waitFor();
  await captureScreen('digest-other-language');
  await captureScreen('digest-other-language-end', { scrollsToEnd: true });
});

test('events that need attention', async ({ app, page, demo, server, language, captureScreen }) => {
  const { chatPath, items, updateItem } = await loadDemoChat({ demo, server, language });
  const [distantEvent, undatedEvent, dismissedEvent] = items.filter((item) => item.startAt && !item.cancelled);
  await updateItem(distantEvent, { pinned: true, startAt: formatDayOffset(50, 'yyyy-MM-dd'), endAt: null });
  await updateItem(undatedEvent, { startAt: null, endAt: null });
  await updateItem(dismissedEvent, { dismissed: true });
  const setDateButton = page.getByRole('button', { name: app.translate('items:actions.setDate') }).first();

  await page.goto(`${chatPath}?itemId=${distantEvent.id}`);
  await setDateButton.waitFor();
  await captureScreen('digest-expiring-and-undated');
  await setDateButton.click();
  await waitForSheet(app, 'common:save');
  await captureScreen('edit-event');

  await page.goto(`${chatPath}?itemId=${dismissedEvent.id}`);
  await app.getText(app.translate('items:actions.restore')).waitFor();
  await captureScreen('digest-dismissed', { scrollsToEnd: true });
});

test('Digest of a re-import', async ({ app, page, language, captureScreen }) => {
  const { firstExport, secondExport, spaceName } = REIMPORTED_CHATS[language];
  await app.launchAndSignIn();
  await app.importChat(firstExport, { newSpaceName: spaceName });
  await captureScreen('digest-first-import');

  await app.pressButton('digest:selfSender.skip');
  const firstDigestUrl = page.url();
  await app.importChat(secondExport, { spaceName });
  await createItemDriver({ app, page }).selectFilter('digest:filters.updated');
  await captureScreen('digest-updated');
  await page.goto(firstDigestUrl);
  await app.getByRole('button', 'digest:superseded.action').waitFor();
  await captureScreen('digest-superseded');
});

test('Digest without items', async ({ app, page, demo, server, captureScreen }) => {
  const chat = { ...demo.chats[0], id: crypto.randomUUID(), isTruncated: true };
  const chatUrl = `${server.url}/chats/${chat.id}`;
  await page.goto(`/chats/${chat.id}`);
  await expect(app.getByRole('heading', 'digest:missing.title')).toBeVisible();
  await captureScreen('digest-missing');

  await page.route(`${server.url}/chats`, (route) => route.fulfill({ json: { chats: [chat] } }));
  await page.route(chatUrl, (route) => route.fulfill({ json: chat }));
  const pendingRoute = new Promise((resolve) => page.route(`${chatUrl}/items`, resolve, { times: 1 }));
  await page.reload();
  const itemsRoute = await pendingRoute;
  await captureScreen('digest-loading');
  await itemsRoute.fulfill(SERVER_ERROR);
  await captureScreen('digest-error');

  await app.setAirplaneMode(true);
  await app.pressButton('common:retry');
  await captureScreen('digest-offline');
});

test('Source', async ({ app, page, demo, server, language, captureScreen }) => {
  const { chatPath, todo } = await loadDemoChat({ demo, server, language });
  async function captureSource(name) {
    await page.goto(`${chatPath}/items/${todo.id}`);
    await page.getByTestId('cited-message').first().waitFor();
    await captureScreen(name);
  }

  await captureSource('source');
  await page.route(`${server.url}/items/*/source`, (route) => route.fulfill(SERVER_ERROR), { times: 1 });
  await captureSource('source-error');
  await app.setServerReachable(false);
  await captureSource('source-offline');
  await app.setServerReachable(true);
  await app.advanceClock(25 * HOUR_MS);
  await captureSource('source-expired');
  await page.goto(`${chatPath}/items/${crypto.randomUUID()}`);
  await expect(app.getByRole('heading', 'source:missing.title')).toBeVisible();
  await captureScreen('source-missing');
});
