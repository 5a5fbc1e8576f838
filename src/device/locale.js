import { getCalendars, getLocales } from 'expo-localization';

// Android may report Hebrew by its obsolete ISO 639 code, 'iw'.
const LANGUAGE_BY_CODE = { en: 'en', he: 'he', iw: 'he' };
const DEFAULT_LANGUAGE = 'en';
/** expo-localization numbers the weekdays from 1. */
const NATIVE_SUNDAY = 1;

export const locale = {
  /** Returns the first of the user's preferred languages that the app supports. */
  getSystemLanguage() {
    const languages = getLocales().map(({ languageCode }) => LANGUAGE_BY_CODE[languageCode]);
    return languages.find(Boolean) ?? DEFAULT_LANGUAGE;
  },
  getLanguageTag: () => getLocales()[0].languageTag,
  getTimeZone: () => getCalendars()[0].timeZone ?? 'UTC',
  uses24HourClock: () => getCalendars()[0].uses24hourClock ?? true,
  /** Returns 0 for Sunday to 6 for Saturday. */
  getFirstWeekday: () => (getCalendars()[0].firstWeekday ?? NATIVE_SUNDAY) - NATIVE_SUNDAY,
};
