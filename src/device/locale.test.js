import { getCalendars, getLocales } from 'expo-localization';
import { locale } from './locale';

jest.mock('expo-localization', () => ({ getCalendars: jest.fn(), getLocales: jest.fn() }));

test.each([
  [['he', 'en'], 'he'],
  [['iw'], 'he'],
  [['en', 'he'], 'en'],
  [['ru', 'he'], 'he'],
  [['fr', null], 'en'],
])('maps the preferred languages %j to %s', (languageCodes, expected) => {
  getLocales.mockReturnValue(languageCodes.map((languageCode) => ({ languageCode })));

  expect(locale.getSystemLanguage()).toBe(expected);
});

test('returns the tag of the first locale', () => {
  getLocales.mockReturnValue([{ languageTag: 'en-IL' }, { languageTag: 'he-IL' }]);

  expect(locale.getLanguageTag()).toBe('en-IL');
});

test('returns the calendar settings, with weekdays numbered from zero', () => {
  getCalendars.mockReturnValue([{ timeZone: 'Europe/London', uses24hourClock: false, firstWeekday: 2 }]);

  expect([locale.getTimeZone(), locale.uses24HourClock(), locale.getFirstWeekday()]).toEqual([
    'Europe/London',
    false,
    1,
  ]);
});

test('has defaults for calendar settings that the system does not report', () => {
  getCalendars.mockReturnValue([{ timeZone: null, uses24hourClock: null, firstWeekday: null }]);

  expect([locale.getTimeZone(), locale.uses24HourClock(), locale.getFirstWeekday()]).toEqual(['UTC', true, 0]);
});
