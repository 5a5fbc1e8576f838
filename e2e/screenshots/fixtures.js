import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { test as endToEndTest } from '../support/fixtures';

const OUTPUT_DIRECTORY = join(__dirname, '../../screenshots');
// Each list ends with the default, in which the test continues.
const VIEWPORTS = [
  { width: 320, height: 640 },
  { width: 390, height: 844 },
];
const COLOR_SCHEMES = ['dark', 'light'];
const FRAME_INTERVAL_MS = 150;
const SCROLL_DISTANCE = 10_000;

export { expect } from '../support/fixtures';

/** Returns a PNG of the page once two consecutive screenshots are equal, so that no sheet is caught while it moves. */
async function takeStableScreenshot(page, previousImage) {
  await page.waitForTimeout(FRAME_INTERVAL_MS);
  const image = await page.screenshot({ animations: 'disabled' });
  return previousImage?.equals(image) ? image : takeStableScreenshot(page, image);
}

async function scrollToEnd(page, { width, height }) {
  // A virtualized list measures its rows again after a resize.
  await takeStableScreenshot(page);
  await page.mouse.move(width / 2, height / 2);
  await page.mouse.wheel(0, SCROLL_DISTANCE);
}

export const test = endToEndTest.extend({
  /** `captureScreen(name, { scrollsToEnd })` saves the current screen in both themes at both widths. */
  async captureScreen({ page, language }, provide) {
    const languageDirectory = join(OUTPUT_DIRECTORY, language);
    await mkdir(languageDirectory, { recursive: true });
    await provide(async (name, { scrollsToEnd = false } = {}) => {
      for (const viewport of VIEWPORTS) {
        await page.setViewportSize(viewport);
        if (scrollsToEnd) await scrollToEnd(page, viewport);
        for (const colorScheme of COLOR_SCHEMES) {
          await page.emulateMedia({ colorScheme });
          const path = join(languageDirectory, `${name}-${colorScheme}-${viewport.width}.png`);
          await writeFile(path, await takeStableScreenshot(page));
        }
      }
    });
  },

  /** Signs in to the demo account and provides its `{ spaces, chats }`. */
  async demo({ app, server }, provide) {
    const { DEMO_EMAIL, seedDemoAccount } = await import('../../server/dev/demo-account.js');
    await seedDemoAccount(server);
    await app.launchAndSignIn(DEMO_EMAIL);
    const { chats, spaces, users } = server.services;
    const { id: userId } = await users.findOrCreateUser(DEMO_EMAIL);
    await provide({ spaces: await spaces.listSpaces(userId), chats: await chats.listChats(userId) });
  },
});
