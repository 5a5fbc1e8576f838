import { buildExportFile, buildExportText } from '../support/exports';
import { test } from './fixtures';

const OVERSIZED_BYTE_COUNT = 6_000_000;
const TRUNCATED_MESSAGE_COUNT = 5000;
const TITLES = { en: 'Class 3B parents', he: 'הורי ג׳2' };
const LINE = ['Dana', 'Who can bring cups on Friday?'];

const buildFile = (language) => buildExportFile(TITLES[language], buildExportText(Array(412).fill(LINE)));

test('Import without a chat', async ({ app, page, captureScreen }) => {
  const refusedFiles = {
    'errors:not_chat_export': 'Milk, eggs, flour',
    'errors:file_too_large': 'x'.repeat(OVERSIZED_BYTE_COUNT),
    'errors:no_recent_messages': buildExportText([LINE], -800),
    'import:fileErrors.unreadable': 'PK\x03\x04',
  };
  await app.launchAndSignIn();
  await app.pressButton('common:importChat');
  await captureScreen('import-guide-iphone');
  await app.getByRole('radio', 'import:guide.platforms.android.name').click();
  await captureScreen('import-guide-android');

  for (const [messageKey, content] of Object.entries(refusedFiles)) {
    await app.pickFile({ name: 'chat.txt', content });
    await app.getText(app.translate(messageKey)).waitFor();
    await captureScreen(`import-${messageKey.match(/\w+$/)[0].replaceAll('_', '-')}`);
  }
  await page.evaluate(() => window.tachlesDevice.shareFiles([]));
  await captureScreen('import-no-file');
  await app.setAirplaneMode(true);
  await captureScreen('import-offline');
});

test('a first import, of a long chat without a name', async ({ app, captureScreen }) => {
  await app.launchAndSignIn();
  await app.shareFile({ name: 'chat.txt', content: buildExportText([LINE]).repeat(TRUNCATED_MESSAGE_COUNT) });
  await captureScreen('import-first');
  await app.pressButton('import:form.summarize');
  await captureScreen('import-name-required');
  await app.getByRole('textbox', 'import:form.name').fill('3B');
  await app.pressButton('common:back');
  await captureScreen('import-discard');
});

test('an edited name', async ({ app, language, captureScreen }) => {
  await app.launchAndSignIn();
  await app.shareFile(buildFile(language));
  await app.getByRole('textbox', 'import:form.name').fill('3B');
  await captureScreen('import-name-edited');
});

test('a re-import and its upload', async ({ app, demo: _demo, page, server, language, captureScreen }) => {
  await app.shareFile(buildFile(language));
  await captureScreen('import-ready');

  let uploadRoute;
  await page.route(`${server.url}/chats`, async (route) => {
    if (route.request().method() === 'POST') uploadRoute = route;
    else await route.continue();
  });
  await app.pressButton('import:form.summarize');
  await captureScreen('processing-uploading');
  await uploadRoute.fulfill({ status: 504 });
  await captureScreen('import-timeout');
  await app.setAirplaneMode(true);
  await captureScreen('import-ready-offline');
});

for (const fields of [{ status: 'summarizing' }, { status: 'failed', failureReason: 'summarize_failed' }]) {
  test(`Processing of a Chat that is ${fields.status}`, async ({
    app,
    demo,
    page,
    server,
    language,
    captureScreen,
  }) => {
    const chat = { ...demo.chats.find(({ title }) => title === TITLES[language]), id: 'new-chat', ...fields };
    await page.route(`${server.url}/chats`, (route) => route.fulfill({ json: { chats: [chat] } }));
    await page.route(`${server.url}/chats/${chat.id}`, (route) => route.fulfill({ json: chat }));

    await page.goto(`/chats/${chat.id}/processing`);

    await app.getText(app.translate('import:processing.steps.reading')).waitFor();
    await captureScreen(`processing-${fields.status}`);
  });
}
