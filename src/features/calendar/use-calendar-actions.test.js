import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createMemoryDevice } from '../../../dev/device/memory-device';
import { createAccount, renderApp } from '../../../test/render-app';

const rejectCall = () => Promise.reject(new Error('No Activity found to handle Intent'));

async function renderDigest(deviceOverrides) {
  const account = await createAccount();
  const items = [{ type: 'event', title: 'Picnic', startAt: '2099-01-22T10:00', allDay: false }];
  const { chat } = await account.importChat({ spaceId: (await account.createSpace()).id, items });
  const { device } = await renderApp({
    account,
    url: `/chats/${chat.id}`,
    device: createMemoryDevice(deviceOverrides),
  });
  return { calls: device.calls, button: await screen.findByRole('button', { name: 'Add to calendar: Picnic' }) };
}

test("a double tap opens one form, in the Chat's time zone", async () => {
  const { calls, button } = await renderDigest();

  fireEvent.press(button);
  fireEvent.press(button);

  expect(calls.calendarEvents).toMatchObject([{ title: 'Picnic', startDate: new Date('2099-01-22T08:00Z') }]);
});

test('shares the calendar file when the form cannot open', async () => {
  const { calls, button } = await renderDigest({ calendar: { openEventForm: rejectCall } });

  fireEvent.press(button);

  await waitFor(() => expect(calls.sharedFiles).toMatchObject([{ fileName: 'Picnic.ics' }]));
});

test('shows an error when the file cannot be shared either', async () => {
  const overrides = { calendar: { openEventForm: rejectCall }, sharing: { shareCalendarFile: rejectCall } };
  const { button } = await renderDigest(overrides);

  fireEvent.press(button);

  expect(await screen.findByText("Couldn't send this to your calendar. Try again.")).toBeOnTheScreen();
});
