import { fireEvent, screen } from '@testing-library/react-native';

import { createMemoryDevice } from '../dev/device/memory-device';
import { buildExportFile, buildExportText } from '../e2e/support/exports';
import { createTranslator } from '../e2e/support/translations';
import { renderApp, testServer } from './render-app';

const EXPORT_FILE = buildExportFile('Class 3B', buildExportText([['Dana Levi', 'I will bring cups on Friday']]));

test.each(['en', 'he'])('a new user goes from Sign-in to the source of a to-do (%s)', async (language) => {
  const translate = createTranslator(language);
  const pressButton = async (key) =>
    fireEvent.press((await screen.findAllByRole('button', { name: translate(key) }))[0]);
  const fillField = async (key, text) => fireEvent.changeText(await screen.findByLabelText(translate(key)), text);
  const email = `maya-${language}@example.com`;
  const device = createMemoryDevice();
  device.files.setPickedFile(EXPORT_FILE);
  await renderApp({ device, language });

  await fillField('auth:email.label', email);
  await pressButton('auth:continue');
  await fillField('auth:code.label', await testServer.waitForCode(email));
  await screen.findByText(translate('home:empty.title'));
  await pressButton('common:importChat');
  await pressButton('import:prompt.pickFile');
  await pressButton('import:form.summarize');
  await fillField('spaces:form.name', 'School');
  await pressButton('common:save');
  fireEvent.press(await screen.findByText(/Bring cups/));

  expect(await screen.findByTestId('cited-message')).toHaveTextContent(/Dana Levi.*8:00.*I will bring cups on Friday/);
});
