import { expect, test } from './fixtures';

const DEMO_SPACE_NAMES = { en: 'School', he: 'בית ספר' };

test('Home without Spaces', async ({ app, page, server, language, captureScreen }) => {
  const spacesUrl = `${server.url}/spaces`;
  const pendingRoute = new Promise((resolve) => page.route(spacesUrl, resolve, { times: 1 }));
  await app.launchAndSignIn();
  await captureScreen('home-loading');

  await app.setServerReachable(false);
  await (await pendingRoute).abort();
  await captureScreen('home-offline');

  await page.route(spacesUrl, (route) => route.fulfill({ status: 500, json: { code: 'internal_error' } }));
  await app.setServerReachable(true);
  await page.reload();
  await expect(app.getByRole('heading', 'common:loadFailed')).toBeVisible();
  await captureScreen('home-error');

  await page.unroute(spacesUrl);
  await app.pressButton('common:retry');
  await captureScreen('home-empty');

  await app.pressButton('common:newSpace');
  await captureScreen('space-sheet');

  await app.saveSpace(DEMO_SPACE_NAMES[language]);
  await app.getText(DEMO_SPACE_NAMES[language]).click();
  await captureScreen('space-empty');
});

test('Home and Space detail', async ({ app, page, demo, language, captureScreen }) => {
  const space = demo.spaces.find(({ name }) => name === DEMO_SPACE_NAMES[language]);
  const chat = demo.chats.find(({ spaceId }) => spaceId === space.id);
  await expect(page.getByTestId('pinned-strip')).toBeVisible();
  await captureScreen('home');

  await page
    .getByRole('button', { name: new RegExp(`^${space.name}`) })
    .last()
    .click();
  await captureScreen('space');

  await page.getByLabel(chat.title).last().click();
  await captureScreen('chat-menu');
  await app.pressButton('chats:deletion.action');
  await captureScreen('chat-delete');
  await app.pressButton('common:cancel');

  for (const type of ['event', 'todo', 'decision', 'question', 'topic']) {
    await app.getByRole('tab', `spaces:tabs.${type}`).click();
    await captureScreen(`space-${type}s`);
  }

  await app.pressButton('spaces:edit');
  await page.getByRole('radio', { name: '🎓' }).click();
  await captureScreen('space-edit');
  await app.pressButton('common:close');
  await captureScreen('space-discard');
  await app.pressButton('common:discard.keepEditing');
  await app.pressButton('spaces:deletion.action');
  await captureScreen('space-delete');
});

test('Chat cards in every status', async ({ app, page, server, demo, captureScreen }) => {
  const [{ id: spaceId }] = demo.spaces;
  const chats = ['summarizing', 'failed', 'done'].map((status, index) => ({ ...demo.chats[index], spaceId, status }));
  await page.route(`${server.url}/chats`, (route) => route.fulfill({ json: { chats } }));
  await page.route(`${server.url}/chats/${chats[0].id}`, (route) => route.fulfill({ json: chats[0] }));

  await page.goto(`/spaces/${spaceId}`);
  await expect(app.getByRole('progressbar', 'chats:status.summarizing')).toBeVisible();
  await captureScreen('space-statuses');

  await app.setAirplaneMode(true);
  await captureScreen('space-offline');
});
