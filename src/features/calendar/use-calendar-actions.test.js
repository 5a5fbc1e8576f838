import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createMemoryDevice } from '../../../dev/device/memory-device';
import { pressButton, pressByRole } from '../../../test/interactions';
import { createFailingAdapter, renderDigest, seedChat } from '../../../test/item-screens';
import { renderApp } from '../../../test/render-app';

const UPLOAD = { items: [{ type: 'event', title: 'Picnic', startAt: '2099-01-22T10:00' }], timeZone: 'Asia/Jerusalem' };
const UTC_LOCALE = { getTimeZone: () => 'UTC' };

const rejectCall = () => Promise.reject(new Error('No Activity found to handle Intent'));

async function renderEvent(deviceOverrides) {
  const { device } = await renderDigest(UPLOAD, { device: createMemoryDevice(deviceOverrides) });
  return device.calls;
}

async function pressButtonTwice(name) {
  const button = await screen.findByRole('button', { name });
  fireEvent.press(button);
  fireEvent.press(button);
}

test("a double tap opens one form, in the Chat's time zone", async () => {
  const calls = await renderEvent({ locale: UTC_LOCALE });

  await pressButtonTwice('Add to calendar: Picnic');

  expect(calls.calendarEvents).toMatchObject([{ title: 'Picnic', startDate: new Date('2099-01-22T08:00Z') }]);
});

test('a double tap shares one calendar file', async () => {
  const calls = await renderEvent();
  fireEvent.press(await screen.findByText('Picnic'));

  await pressButtonTwice('Calendar file');

  expect(calls.sharedFiles).toMatchObject([{ fileName: 'Picnic.ics' }]);
});

test("uses the phone's time zone when the Chats fail to load", async () => {
  const { account, space } = await seedChat(UPLOAD);
  const device = createMemoryDevice({ locale: UTC_LOCALE });
  const { httpAdapter } = createFailingAdapter(/^\/chats$/);
  await renderApp({ account, device, httpAdapter, url: `/spaces/${space.id}` });
  await pressByRole('tab', 'Events');

  await pressButton('Add to calendar: Picnic');

  expect(device.calls.calendarEvents).toMatchObject([{ startDate: new Date('2099-01-22T10:00Z') }]);
});

test('shares the calendar file when the form cannot open', async () => {
  const calls = await renderEvent({ calendar: { openEventForm: rejectCall } });

  await pressButton('Add to calendar: Picnic');

  await waitFor(() => expect(calls.sharedFiles).toMatchObject([{ fileName: 'Picnic.ics' }]));
});

test('shows an error when the file cannot be shared either', async () => {
  await renderEvent({ calendar: { openEventForm: rejectCall }, sharing: { shareCalendarFile: rejectCall } });

  await pressButton('Add to calendar: Picnic');

  expect(await screen.findByText("Couldn't send this to your calendar. Try again.")).toBeOnTheScreen();
});
