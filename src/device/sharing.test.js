import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { files } from './files';
import { sharing } from './sharing';

jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));
jest.mock('expo-sharing');

const CALENDAR_FILE = { fileName: 'Picnic.ics', text: 'BEGIN:VCALENDAR' };

test('shares text as a message', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

  await sharing.shareText('Bring cups');

  expect(share).toHaveBeenCalledWith({ message: 'Bring cups' });
});

test('shares a calendar file that stays readable after the share sheet closes', async () => {
  await sharing.shareCalendarFile(CALENDAR_FILE);

  const [uri, options] = shareAsync.mock.lastCall;
  expect(uri).toMatch(/^file:.*\/Picnic\.ics$/);
  expect(options).toEqual({ mimeType: 'text/calendar', UTI: 'com.apple.ical.ics' });
  expect(await new File(uri).text()).toBe('BEGIN:VCALENDAR');
});

test('deleteTemporaryFiles deletes a shared calendar file', async () => {
  await sharing.shareCalendarFile(CALENDAR_FILE);

  files.deleteTemporaryFiles();

  expect(new File(shareAsync.mock.lastCall[0]).exists).toBe(false);
});
