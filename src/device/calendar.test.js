import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from 'expo-calendar/legacy';
import { Platform } from 'react-native';
import { calendar } from './calendar';

jest.mock('expo-calendar/legacy');

const EVENT = {
  title: 'Tree planting',
  location: 'Hadar Park',
  notes: 'Bring a hat',
  isAllDay: false,
  startDate: new Date('2027-01-22T08:00Z'),
  endDate: new Date('2027-01-22T09:00Z'),
  timeZone: 'Asia/Jerusalem',
  reminderMinutes: null,
};

const setSystemVersion = (version) => jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
const getFormFields = () => createEventInCalendarAsync.mock.lastCall[0];

beforeEach(() => {
  jest.clearAllMocks();
  setSystemVersion('18.2');
});

test('prefills the form with a timed event', async () => {
  await calendar.openEventForm(EVENT);

  expect(getFormFields()).toEqual({
    title: 'Tree planting',
    location: 'Hadar Park',
    notes: 'Bring a hat',
    allDay: false,
    startDate: new Date('2027-01-22T08:00Z'),
    endDate: new Date('2027-01-22T09:00Z'),
    timeZone: 'Asia/Jerusalem',
    alarms: [],
  });
});

test('sends an all-day event as local noon of its first and last day, without a time zone', async () => {
  const days = { startDate: new Date('2027-01-22T00:00'), endDate: new Date('2027-01-24T00:00') };

  await calendar.openEventForm({ ...EVENT, ...days, isAllDay: true });

  expect(getFormFields()).toMatchObject({
    allDay: true,
    startDate: new Date('2027-01-22T12:00'),
    endDate: new Date('2027-01-24T12:00'),
  });
  expect(getFormFields()).not.toHaveProperty('timeZone');
});

test('sends a reminder as a negative offset in minutes', async () => {
  await calendar.openEventForm({ ...EVENT, reminderMinutes: 60 });

  expect(getFormFields().alarms).toEqual([{ relativeOffset: -60 }]);
});

const PERMISSION_CASES = Platform.select({
  ios: [
    { version: '16.7.2', expectedCount: 1 },
    { version: '17.0', expectedCount: 0 },
  ],
  android: [{ version: 24, expectedCount: 0 }],
});

test.each(PERMISSION_CASES)('makes $expectedCount permission requests on version $version', async (testCase) => {
  setSystemVersion(testCase.version);

  await calendar.openEventForm(EVENT);

  expect(requestCalendarPermissionsAsync).toHaveBeenCalledTimes(testCase.expectedCount);
});

test('rejects when the system cannot open the form', async () => {
  createEventInCalendarAsync.mockRejectedValueOnce(new Error('No Activity found to handle Intent'));

  await expect(calendar.openEventForm(EVENT)).rejects.toThrow('No Activity found');
});
