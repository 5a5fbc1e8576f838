const { PluralRules } = Intl;
let createI18n;

// Hermes has no Intl.PluralRules, so the module is loaded without it.
beforeAll(() => {
  delete Intl.PluralRules;
  ({ createI18n } = require('./create-i18n'));
});

afterAll(() => {
  Intl.PluralRules = PluralRules;
});

test.each([
  ['he', 1, 'יימחק מחר'],
  ['he', 2, 'יימחק בעוד יומיים'],
  ['he', 3, 'יימחק בעוד 3 ימים'],
  ['he', 20, 'יימחק בעוד 20 ימים'],
  ['en', 1, 'expires tomorrow'],
  ['en', 2, 'expires in 2 days'],
])('selects the %s plural form of %d without a native Intl.PluralRules', (language, count, expected) => {
  expect(createI18n(language).t('expiresInDays', { count })).toBe(expected);
});

test('groups the thousands of a count', () => {
  expect(createI18n('he').t('messageCount', { count: 4000 })).toBe('4,000 הודעות');
});

test('isolates a Latin name in a Hebrew sentence', () => {
  const sentence = createI18n('he').t('home:greetingWithName', { greeting: 'ערב טוב', name: 'Maya K.' });

  expect(sentence).toBe('ערב טוב, \u2066Maya K.\u2069');
});

test('interpolates markup and i18next syntax in a value as plain text', () => {
  const sentence = createI18n('en').t('home:greetingWithName', { greeting: 'Hi', name: '<b> & $t(back) {{greeting}}' });

  expect(sentence).toBe('Hi, <b> & $t(back) {{greeting}}');
});
