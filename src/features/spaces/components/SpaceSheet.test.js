import { fireEvent, screen } from 'expo-router/testing-library';

import { enterText, pressButton } from '../../../../test/interactions';
import { createAccount, renderApp } from '../../../../test/render-app';

async function enterNewSpaceName(account, name) {
  await renderApp({ account });
  await pressButton('New Space');
  await enterText('Name', name);
}

test('creates a Space with the trimmed name and the chosen emoji', async () => {
  const account = await createAccount();
  await enterNewSpaceName(account, ' School ');

  fireEvent.press(screen.getByRole('radio', { name: '🎒' }));
  await pressButton('Save');

  expect(await screen.findByText('0 chats · updated today')).toBeOnTheScreen();
  expect((await account.api.get('/spaces')).spaces).toMatchObject([{ name: 'School', emoji: '🎒' }]);
});

test('a double tap on Save closes the sheet without a duplicate-name error', async () => {
  await enterNewSpaceName(await createAccount(), 'School');
  const saveButton = screen.getByRole('button', { name: 'Save' });

  fireEvent.press(saveButton);
  fireEvent.press(saveButton);

  expect(await screen.findByText('0 chats · updated today')).toBeOnTheScreen();
  expect(screen.queryByRole('alert')).toBeNull();
});

test('rejects a name of only spaces and direction marks', async () => {
  await enterNewSpaceName(await createAccount(), ' \u200f ');

  await pressButton('Save');

  expect(await screen.findByRole('alert')).toHaveTextContent('Give the Space a name');
});

test('rejects a duplicate name and keeps the input', async () => {
  const account = await createAccount();
  await account.createSpace({ name: 'School' });
  await enterNewSpaceName(account, 'school');

  await pressButton('Save');

  expect(await screen.findByRole('alert')).toHaveTextContent('You already have a Space with this name');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('school');
});

test('asks before discarding a typed name', async () => {
  await enterNewSpaceName(await createAccount(), 'School');

  await pressButton('Close');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});
