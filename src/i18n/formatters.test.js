import { createI18n } from './create-i18n';
import { createFormatters } from './formatters';
import { buildLocaleTag } from './languages';

const TODAY = new Date(2027, 0, 13);

function buildFormatters(language, deviceLanguageTag, uses24HourClock = true) {
  const localeTag = buildLocaleTag(language, deviceLanguageTag);
  return createFormatters({ i18n: createI18n(language), localeTag, uses24HourClock, today: TODAY });
}

const hebrew = buildFormatters('he', 'he-IL');
const english = buildFormatters('en', 'en-GB');

test.each([
  ['he', 'en-US', '22 בינו׳'],
  ['en', 'en-US', 'Jan 22'],
  ['en', 'he-IL', '22 Jan'],
  ['en', 'zh-Hant-HK', '22 Jan'],
  ['en', 'en', 'Jan 22'],
])('formats a date in %s on a phone set to %s', (language, deviceLanguageTag, expected) => {
  expect(buildFormatters(language, deviceLanguageTag).formatDate('2027-01-22')).toBe(expected);
});

test('adds the year to a distant date', () => {
  expect(english.formatDate('2028-01-22')).toBe('22 Jan 2028');
});

test('formats midnight as 00 on a 24-hour clock', () => {
  expect(english.formatTime('2027-01-22T00:05')).toBe('00:05');
});

test("formats in the time zone of Date when it differs from Intl's", () => {
  const date = Object.assign(new Date('2027-01-22T05:00:00Z'), { getTimezoneOffset: () => -345 });

  expect(english.formatTime(date)).toBe('10:45');
});

test('follows a 12-hour clock setting', () => {
  expect(buildFormatters('en', 'en-US', false).formatTime('2027-01-22T17:30')).toMatch(/^5:30\sPM$/);
});

test.each([
  ['2027-01-12', 'אתמול'],
  ['2027-01-13T23:59', 'היום'],
  ['2027-01-14', 'מחר'],
  ['2027-01-19', 'יום שלישי'],
  ['2027-01-20', 'יום ד׳, 20 בינו׳'],
  ['2027-01-11', 'יום ב׳, 11 בינו׳'],
])('formats the relative day of %s', (wallClock, expected) => {
  expect(hebrew.formatRelativeDay(wallClock)).toBe(expected);
});

test('lowercases a relative day inside a sentence', () => {
  expect(english.formatRelativeDay('2027-01-12', { isMidSentence: true })).toBe('yesterday');
});

test.each([
  ['2027-01-14', 'Tomorrow'],
  ['2027-01-14T09:00', 'Tomorrow 09:00'],
])('includes a time for %s only if it has one', (wallClock, expected) => {
  expect(english.formatRelativeDayTime(wallClock)).toBe(expected);
});

test.each([
  ['2027-01-14', 'היום'],
  ['2027-01-12', 'אתמול'],
  ['2027-01-11', 'לפני יומיים'],
  ['2027-01-07', 'לפני 6 ימים'],
  ['2027-01-04', 'ב־4 בינו׳'],
])('formats the days since %s', (wallClock, expected) => {
  expect(hebrew.formatDaysAgo(wallClock, { isMidSentence: true })).toBe(expected);
});

test.each([
  [new Date(2027, 0, 13, 18), 'expires today'],
  [new Date(2027, 1, 12, 8), 'expires in 30 days'],
])('counts calendar days until an expiry at %s', (date, expected) => {
  expect(english.formatExpiry(date.toISOString())).toBe(expected);
});

test('omits the end of a time range when it has no time', () => {
  expect(english.formatTimeRange('2027-01-22T10:00', '2027-01-22')).toBe('10:00');
});

test('keeps a Hebrew time range left-to-right', () => {
  expect(hebrew.formatTimeRange('2027-01-22T10:00', '2027-01-22T12:00')).toBe('\u206610:00–12:00\u2069');
});

test.each([
  ['2026-12-14T08:00', '14 Dec – 13 Jan'],
  ['2027-01-13T08:00', '13 Jan'],
])('formats the period from %s', (start, expected) => {
  expect(english.formatPeriod(start, '2027-01-13T20:00')).toBe(expected);
});
