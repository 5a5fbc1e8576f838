import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { hoursToMilliseconds } from 'date-fns/hoursToMilliseconds';
import { pressButton } from '../../../../test/interactions';
import { createFailingAdapter, getDay, renderDigest, seedChat } from '../../../../test/item-screens';
import { buildMessages, renderApp, testServer } from '../../../../test/render-app';

const UPLOAD = {
  messages: buildMessages([
    ['Dana Levi', 'Good morning!\nWho can bring cups?'],
    ...Array.from({ length: 7 }, (_, index) => ['Noa', `Unrelated ${index}`]),
    ['Tom', 'I will'],
  ]),
  items: [
    {
      type: 'todo',
      title: 'Bring cups',
      detail: 'About thirty',
      dueAt: getDay(3),
      sourceRefs: [0, 8],
      sourceRanges: [{ messageIndex: 0, startOffset: 14, endOffset: 33 }],
    },
  ],
};

async function renderSource(renderOptions) {
  const view = await renderDigest(UPLOAD, renderOptions);
  fireEvent.press(await screen.findByText('Bring cups'));
  return view;
}

test('highlights the cited line, with its sender and time', async () => {
  await renderSource();

  const [citedMessage] = await screen.findAllByTestId('cited-message');

  expect(citedMessage).toHaveTextContent(/^Dana Levi08:00Good morning!/);
  expect(screen.getAllByTestId('highlight')[0]).toHaveTextContent('Who can bring cups?');
});

test('shows neighbouring messages and counts the omitted ones', async () => {
  await renderSource();

  expect(await screen.findAllByTestId('context-message')).toHaveLength(4);
  expect(screen.getByText('3 more messages')).toBeOnTheScreen();
});

test("shows the item's detail", async () => {
  await renderSource();

  expect(await screen.findByText('About thirty')).toBeOnTheScreen();
});

test.each([
  ['Add to calendar', 'calendarEvents'],
  ['Calendar file', 'sharedFiles'],
  ['Share', 'sharedTexts'],
])('"%s" passes a dated to-do to the device', async (name, callsKey) => {
  const { device } = await renderSource();

  await pressButton(name);

  await waitFor(() => expect(JSON.stringify(device.calls[callsKey])).toContain('Bring cups'));
});

test('shows the excerpts after the transcript has expired', async () => {
  await renderDigest(UPLOAD);
  const title = await screen.findByText('Bring cups');
  await testServer.advanceClock(hoursToMilliseconds(25));

  fireEvent.press(title);

  expect(await screen.findByText('Full transcript no longer kept')).toBeOnTheScreen();
  expect(screen.getAllByTestId('cited-message')).toHaveLength(2);
  expect(screen.queryByTestId('context-message')).toBeNull();
});

test('shows the excerpts offline, without claiming that the transcript expired', async () => {
  const { device } = await renderDigest(UPLOAD);
  const title = await screen.findByText('Bring cups');
  act(() => device.connectivity.setConnected(false));

  fireEvent.press(title);

  expect(await screen.findByText("Showing saved quotes while you're offline")).toBeOnTheScreen();
  expect(screen.getAllByTestId('cited-message')).toHaveLength(2);
});

test('Retry replaces the excerpts with the conversation after a server error', async () => {
  const { httpAdapter, recover } = createFailingAdapter(/source$/);
  await renderSource({ httpAdapter });
  await screen.findByText(/^Couldn't load the conversation/);

  recover();
  await pressButton('Retry');

  expect(await screen.findAllByTestId('context-message')).toHaveLength(4);
});

test('explains that an item of a deleted Chat is no longer kept', async () => {
  const { account, chat, items } = await seedChat(UPLOAD);
  await account.api.delete(`/chats/${chat.id}`);

  await renderApp({ account, url: `/chats/${chat.id}/items/${items[0].id}` });

  expect(await screen.findByText('This item is no longer kept')).toBeOnTheScreen();
});
