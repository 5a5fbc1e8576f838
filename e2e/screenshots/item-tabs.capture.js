import { createItemDriver } from '../support/item-driver';
import { test } from './fixtures';

const SEARCH_QUERIES = { en: 'trip', he: 'טיול' };
const TAB_NAMES = ['todos', 'pinned', 'search'];

async function captureTabs({ app, captureScreen }, suffix) {
  for (const name of TAB_NAMES) {
    await app.openTab(name);
    await captureScreen(name + suffix);
  }
}

async function enterQuery(app, language) {
  await app.openTab('search');
  await app.getByRole('textbox', 'search:field').fill(SEARCH_QUERIES[language]);
}

test('To-dos, Pinned and Search with items', async ({ app, page, demo: _demo, language, captureScreen }) => {
  const { rows, selectFilter } = createItemDriver({ app, page });
  await enterQuery(app, language);
  await captureTabs({ app, captureScreen }, '');

  await app.setAirplaneMode(true);
  await captureTabs({ app, captureScreen }, '-offline');

  await app.setAirplaneMode(false);
  await app.openTab('todos');
  await selectFilter('todos:filters.done');
  await rows.first().getByRole('button').first().click();
  await app.pressButton('items:actions.dismiss');
  await captureScreen('todos-done-with-undo');
});

test('To-dos, Pinned and Search without items', async ({ app, page, server, language, captureScreen }) => {
  let failRequests;
  const failure = new Promise((resolve) => {
    failRequests = () => resolve({ status: 500, json: { code: 'internal_error' } });
  });
  await page.route(`${server.url}/{spaces,search}*`, async (route) => route.fulfill(await failure));
  await app.launchAndSignIn();
  await app.openTab('todos');
  await captureScreen('todos-loading');

  failRequests();
  await enterQuery(app, language);
  await captureTabs({ app, captureScreen }, '-error');

  await page.unrouteAll();
  await page.reload();
  await captureTabs({ app, captureScreen }, '-empty');
  await enterQuery(app, language);
  await captureScreen('search-no-matches');
});
