import { expect, test } from './fixtures';

test('an unknown link', async ({ app, page, captureScreen }) => {
  await page.goto('/unknown');
  await expect(app.getByRole('button', 'common:notFound.action')).toBeVisible();
  await captureScreen('not-found');
});

test('a rendering error', async ({ app, page, server, captureScreen }) => {
  await page.route(`${server.url}/spaces`, (route) => route.fulfill({ json: { spaces: [null] } }));
  await app.launchAndSignIn();
  await expect(app.getByRole('heading', 'common:crash.title')).toBeVisible();
  await captureScreen('crash');
});
