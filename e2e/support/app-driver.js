import { expect } from '@playwright/test';

import { createTranslator } from './translations';

export const HOUR_MS = 3_600_000;
export const DAY_MS = 24 * HOUR_MS;

/** Returns the steps that many tests share, each done through the interface in `language`. */
export function createAppDriver({ page, server, language }) {
  const translate = createTranslator(language);
  const apiUrlPattern = `${server.url}/**`;

  // Screens below the current one stay mounted, so each locator keeps only what is visible.
  const getByRole = (role, key) => page.getByRole(role, { name: translate(key), exact: true });
  const getText = (text) =>
    page.getByText(text).filter({ visible: true }).and(page.locator(':not([aria-hidden="true"] *)'));
  const pressButton = (key) => getByRole('button', key).last().click();
  const openTab = (name) => getByRole('tab', `common:tabs.${name}`).click();

  async function requestCode(email) {
    await getByRole('textbox', 'auth:email.label').fill(email);
    await pressButton('auth:continue');
  }

  /** Signs in on the Sign-in screen, which must be showing. */
  async function signIn(email = 'maya@example.com') {
    await requestCode(email);
    const codeField = getByRole('textbox', 'auth:code.label');
    await codeField.fill(await server.mailServer.waitForCode(email));
    await expect(codeField).toBeHidden();
  }

  async function launchAndSignIn(email) {
    await page.goto('/');
    await signIn(email);
  }

  async function saveSpace(name, emoji = '🎒') {
    await getByRole('textbox', 'spaces:form.name').fill(name);
    await page.getByRole('radio', { name: emoji, exact: true }).click();
    await pressButton('common:save');
  }

  /** Picks `{ name, content }` on the Import screen. */
  async function pickFile({ name, content }) {
    const fileChooser = page.waitForEvent('filechooser');
    await pressButton('import:prompt.pickFile');
    await (await fileChooser).setFiles({ name, mimeType: 'text/plain', buffer: Buffer.from(content) });
  }

  async function summarize() {
    await pressButton('import:form.summarize');
    await page.waitForURL(/\/chats\/[\w-]+$/);
  }

  /** Imports `file` into the Space `spaceName`, or into a new Space `newSpaceName`, and ends on its Digest. */
  async function importChat(file, { spaceName, newSpaceName }) {
    await page.goto('/import');
    await pickFile(file);
    if (newSpaceName) {
      await pressButton('common:newSpace');
      await saveSpace(newSpaceName);
    }
    await page.getByRole('radio', { name: spaceName ?? newSpaceName }).click();
    await summarize();
  }

  /** Advances the clocks of both the server and the phone. */
  async function advanceClock(durationMs) {
    server.clock.advance(durationMs);
    await server.sweepExpired();
    await page.clock.setSystemTime(server.clock.now());
  }

  function setServerReachable(isReachable) {
    return isReachable ? page.unroute(apiUrlPattern) : page.route(apiUrlPattern, (route) => route.abort());
  }

  async function setAirplaneMode(isEnabled) {
    await setServerReachable(!isEnabled);
    await page.evaluate((value) => window.tachlesDevice.setAirplaneMode(value), isEnabled);
  }

  return {
    translate,
    getByRole,
    getText,
    pressButton,
    openTab,
    requestCode,
    signIn,
    launchAndSignIn,
    saveSpace,
    pickFile,
    summarize,
    importChat,
    advanceClock,
    setServerReachable,
    setAirplaneMode,
    shareFile: (file) => page.evaluate((files) => window.tachlesDevice.shareFiles(files), [file]),
    getDeviceCalls: () => page.evaluate(() => window.tachlesDevice.calls),
    readPhoneStorage: () => page.evaluate(() => JSON.stringify(localStorage)),
  };
}
