import { randomUUID } from 'node:crypto';

import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { hoursToMilliseconds } from 'date-fns/hoursToMilliseconds';

import { createAccount, renderApp, testServer } from '../../../../test/render-app';

let account;
let spaceId;

beforeEach(async () => {
  account = await createAccount();
  spaceId = (await account.createSpace()).id;
});

const renderProcessing = (chatId, language) => renderApp({ account, url: `/chats/${chatId}/processing`, language });

async function importFailedChat() {
  await testServer.failSummarizer();
  return (await account.importChat({ spaceId })).chat.id;
}

test('marks the steps as finished, in progress or pending', async () => {
  await testServer.pauseSummarizer();

  await renderProcessing(await account.uploadChat({ spaceId }));

  expect(await screen.findByLabelText('Summarizing: in progress')).toBeOnTheScreen();
  expect(screen.getByLabelText('Reading: finished')).toBeOnTheScreen();
  expect(screen.getByLabelText('Done: not yet')).toBeOnTheScreen();
});

test('opens the digest once the Chat is done', async () => {
  await testServer.pauseSummarizer();
  const chatId = await account.uploadChat({ spaceId });
  const { getPathname } = await renderProcessing(chatId, 'he');
  await screen.findByLabelText('מסכמים: בתהליך');

  await testServer.resumeSummarizer();

  await waitFor(() => expect(getPathname()).toBe(`/chats/${chatId}`));
});

test('shows why a Chat failed, and Retry leads to its digest', async () => {
  const chatId = await importFailedChat();
  await testServer.setSummaryItems(null);
  const { getPathname } = await renderProcessing(chatId);
  await screen.findByText("Couldn't summarize, try again");

  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

  await waitFor(() => expect(getPathname()).toBe(`/chats/${chatId}`));
});

test('offers a new import into the same Space once the transcript has expired', async () => {
  const chatId = await importFailedChat();
  await testServer.advanceClock(hoursToMilliseconds(25));
  const { getPathname, getSearchParams } = await renderProcessing(chatId);

  fireEvent.press(await screen.findByRole('button', { name: 'Retry' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Import again' }));

  expect(getPathname()).toBe('/import');
  expect(getSearchParams()).toMatchObject({ spaceId });
});

test('says so when the Chat no longer exists', async () => {
  await renderProcessing(randomUUID());

  expect(await screen.findByText('This has expired or was deleted.')).toBeOnTheScreen();
});
