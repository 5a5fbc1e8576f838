import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { writeTemporaryFile } from './temporary-files';

const CALENDAR_FILE_TYPE = { mimeType: 'text/calendar', UTI: 'com.apple.ical.ics' };

export const sharing = {
  async shareText(text) {
    await Share.share({ message: text });
  },

  async shareCalendarFile({ fileName, text }) {
    // An Android receiver may open the file after `shareAsync` resolves, so it is left to `deleteTemporaryFiles`.
    const { uri } = writeTemporaryFile(fileName, text);
    await shareAsync(uri, CALENDAR_FILE_TYPE);
  },
};
