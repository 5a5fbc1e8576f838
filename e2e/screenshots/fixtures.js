import { join } from 'node:path';

import { test as endToEndTest } from '../support/fixtures';

const OUTPUT_DIRECTORY = join(__dirname, '../../screenshots');
// Each list ends with the default, in which the test continues.
const VIEWPORTS = [
  { width: 320, height: 640 },
  { width: 390, height: 844 },
];
const COLOR_SCHEMES = ['dark', 'light'];
const ANIMATION_DURATION_MS = 400;

export { expect } from '../support/fixtures';

export const test = endToEndTest.extend({
  /** `captureScreen(name)` saves the current screen in both themes at both widths. */
  async captureScreen({ page, language }, provide) {
    await provide(async (name) => {
      for (const viewport of VIEWPORTS) {
        await page.setViewportSize(viewport);
        for (const colorScheme of COLOR_SCHEMES) {
          await page.emulateMedia({ colorScheme });
          await page.waitForTimeout(ANIMATION_DURATION_MS);
          await page.screenshot({
            path: join(OUTPUT_DIRECTORY, language, `${name}-${colorScheme}-${viewport.width}.png`),
          });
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
