import { MAX_EXPORT_BYTES } from '@tachles/common';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { buildRepeatedExport } from '../../../../test/build-repeated-export';
import { enterText, pressButton, pressByRole } from '../../../../test/interactions';
import { findDigest } from '../../../../test/item-screens';
import { createAccount, renderApp } from '../../../../test/render-app';

let account;

beforeEach(async () => {
  account = await createAccount();
});

const findSelectedChip = (name) => screen.findByRole('radio', { name, checked: true });

async function renderWithPickedFile(file, url = '/import') {
  const { device } = await renderApp({ account, url });
  device.files.setPickedFile(file);
  await pressButton('Pick file');
  return device;
}

describe('before a file is picked', () => {
  test("the guide starts with this phone's platform", async () => {
    await renderApp({ account, url: '/import' });

    expect(await findSelectedChip(Platform.select({ ios: 'iPhone', android: 'Android' }))).toBeOnTheScreen();
  });

  test('the guide shows the steps of the chosen platform, in Hebrew too', async () => {
    await renderApp({ account, url: '/import', language: 'he' });

    fireEvent.press(await screen.findByRole('radio', { name: 'אנדרואיד' }));

    expect(screen.getByText('שלוש הנקודות')).toBeOnTheScreen();
  });

  test('importing is blocked while offline', async () => {
    const { device } = await renderApp({ account, url: '/import' });

    act(() => device.connectivity.setConnected(false));

    expect(await screen.findByText("You're offline")).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Pick file' })).toBeDisabled();
  });
});

test.each([
  ['Not a chat export', () => ({ name: 'list.txt', content: 'Milk, eggs' })],
  ['File too large (max 5 MB)', () => ({ name: 'chat.txt', content: new Uint8Array(MAX_EXPORT_BYTES + 1) })],
  ['No messages in the last 90 days', () => buildRepeatedExport({ ageDays: 800 })],
  ["Couldn't open this file", () => ({ name: 'chat.zip', content: 'PK\x03\x04' })],
])('a refused file shows "%s" and its copy is deleted', async (expectedMessage, buildFile) => {
  const device = await renderWithPickedFile(buildFile());

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(device.calls.releasedFileNames).toHaveLength(1);
});

describe('with a valid export', () => {
  test('shows the detected name and message count', async () => {
    await renderWithPickedFile(buildRepeatedExport());

    expect(await screen.findByText('3 messages')).toBeOnTheScreen();
    expect(screen.getByLabelText('Chat name')).toHaveDisplayValue('Class 3B');
  });

  test('says when only the latest messages will be sent', async () => {
    await renderWithPickedFile(buildRepeatedExport({ messageCount: 4001 }));

    expect(await screen.findByText(/will cover its latest 4,000 messages/)).toBeOnTheScreen();
  });

  test('keeps the export when the picker is cancelled', async () => {
    const device = await renderWithPickedFile(buildRepeatedExport());
    const changeButton = await screen.findByRole('button', { name: 'Change file' });
    device.files.setPickedFile(null);

    await act(async () => fireEvent.press(changeButton));

    expect(screen.getByText('3 messages')).toBeOnTheScreen();
  });

  test('uploads with the edited name into the chosen Space, and opens the digest', async () => {
    const space = await account.createSpace({ name: 'School' });
    await account.createSpace({ name: 'Building' });
    await renderWithPickedFile(buildRepeatedExport());

    await enterText('Chat name', ' Parents ');
    fireEvent.press(await screen.findByRole('radio', { name: 'School' }));
    await pressButton('Summarize');

    await findDigest();
    expect(await account.listChats()).toMatchObject([{ title: 'Parents', spaceId: space.id, messageCount: 3 }]);
  });

  test('asks before Back discards an edited name', async () => {
    await renderWithPickedFile(buildRepeatedExport());
    await enterText('Chat name', 'Parents');

    await pressButton('Back');
    await pressButton('Keep editing');

    expect(await screen.findByLabelText('Chat name')).toHaveDisplayValue('Parents');
  });

  test('leaves once discarding the edited name is confirmed', async () => {
    await renderWithPickedFile(buildRepeatedExport());
    await enterText('Chat name', 'Parents');

    await pressButton('Back');
    await pressButton('Discard');

    expect(await screen.findByText('Create your first Space')).toBeOnTheScreen();
  });

  test('requires a name when the file gives none', async () => {
    await account.createSpace();
    await renderWithPickedFile(buildRepeatedExport({ title: null }));

    await pressButton('Summarize');

    expect(await screen.findByText('Enter a name for this chat')).toBeOnTheScreen();
    expect(await account.listChats()).toEqual([]);
  });

  test('asks a user without Spaces to create one, then uploads into it', async () => {
    await renderWithPickedFile(buildRepeatedExport());

    await pressButton('Summarize');
    await enterText('Name', 'School');
    await pressButton('Save');

    await findDigest();
    expect((await account.api.get('/spaces')).spaces).toMatchObject([{ name: 'School', chatCount: 1 }]);
  });

  test('selects the Space of an earlier import of the same chat', async () => {
    await account.importChat({ spaceId: (await account.createSpace({ name: 'School' })).id, title: 'Class 3B' });
    await account.createSpace({ name: 'Building' });

    await renderWithPickedFile(buildRepeatedExport());

    expect(await findSelectedChip('School')).toBeOnTheScreen();
    expect(screen.getByText(/^Imported here before/)).toBeOnTheScreen();
  });

  test('selects the Space that the route names', async () => {
    const space = await account.createSpace({ name: 'School' });
    await account.createSpace({ name: 'Building' });

    await renderWithPickedFile(buildRepeatedExport(), `/import?spaceId=${space.id}`);

    expect(await findSelectedChip('School')).toBeOnTheScreen();
  });
});

describe('after "Change file"', () => {
  async function changeFile(device) {
    device.files.setPickedFile(buildRepeatedExport({ title: 'Maple Court', messageCount: 5 }));
    await pressButton('Change file');
    await screen.findByText('5 messages');
  }

  async function editNameAndChangeFile() {
    const device = await renderWithPickedFile(buildRepeatedExport());
    await enterText('Chat name', 'Parents');
    await changeFile(device);
  }

  test('an edited name stays', async () => {
    await editNameAndChangeFile();

    expect(screen.getByLabelText('Chat name')).toHaveDisplayValue('Parents');
  });

  test("a button replaces the edited name with the new file's", async () => {
    await editNameAndChangeFile();

    await pressButton('Use “Maple Court”');

    expect(await screen.findByDisplayValue('Maple Court')).toBeOnTheScreen();
  });

  test.each(['School', 'עברית'])('the choice %s stays', async (chipName) => {
    await account.createSpace({ name: 'School' });
    await account.createSpace({ name: 'Building' });
    const device = await renderWithPickedFile(buildRepeatedExport());
    await pressByRole('radio', chipName);

    await changeFile(device);

    expect(screen.getByRole('radio', { name: chipName })).toBeChecked();
  });
});
