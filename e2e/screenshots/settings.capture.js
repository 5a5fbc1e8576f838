import { test } from './fixtures';

const ACCOUNT_ACTIONS = { signOut: 'sign-out', deleteData: 'delete-data', deleteAccount: 'delete-account' };

test('Settings', async ({ app, language, captureScreen }) => {
  await app.launchAndSignIn();
  await app.openTab('settings');
  await captureScreen('settings');

  await app.getText(app.translate('settings:name.add')).click();
  await captureScreen('settings-name');
  await app.pressButton('common:close');

  await app.getText(new RegExp(`^${app.translate('settings:language.title')}$`)).click();
  await captureScreen('settings-language');
  await app.getByRole('radio', `settings:language.options.${language === 'he' ? 'en' : 'he'}`).click();
  await captureScreen('settings-restart');
  await app.pressButton('common:cancel');

  for (const [actionName, fileName] of Object.entries(ACCOUNT_ACTIONS)) {
    await app.pressButton(`settings:accountActions.${actionName}.label`);
    await captureScreen(`settings-${fileName}`);
    await app.pressButton('common:cancel');
  }

  await app.setAirplaneMode(true);
  await captureScreen('settings-offline', { scrollsToEnd: true });
});
