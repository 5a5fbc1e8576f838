import { getDirectionPrefix, getTextDirection, isolateText, joinDetails } from './bidi';

describe('getTextDirection', () => {
  test.each([
    ['מי מביא כוסות?', 'rtl'],
    ['Who brings cups?', 'ltr'],
    ['Кто принесёт стаканы?', 'ltr'],
    ['مرحبا بالجميع', 'rtl'],
    ['🎉 מזל טוב!', 'rtl'],
    ['🎉 Well done!', 'ltr'],
    ['1. להביא כובע', 'rtl'],
    ['₪50 לכל משפחה', 'rtl'],
    ['(בערך) בעשר', 'rtl'],
    ['10:00-12:00 בפארק', 'rtl'],
    ['@Dana תביאי', 'rtl'],
    ['@Dana Levi תודה', 'rtl'],
    ['@972555550142 תודה', 'rtl'],
    ['@דנה thanks', 'ltr'],
    ['@דנה', 'rtl'],
    ['From \u2067ועד הבית\u2069', 'ltr'],
    ['https://example.com/trip/sign-up-form להרשמה', 'rtl'],
    ['PayBox זה בסדר', 'rtl'],
    ['ראיתם Game of Thrones?', 'rtl'],
    ['Meet at בית ספר הדר', 'ltr'],
    ['דנה can you bring the cups?', 'ltr'],
    ['+972 55-555-0142', null],
    ['₪50', null],
    ['👍', null],
    ['', null],
  ])('%s is %s', (text, expectedDirection) => {
    expect(getTextDirection(text)).toBe(expectedDirection);
  });
});

describe('isolateText', () => {
  test('isolates a phone number as left-to-right', () => {
    expect(isolateText('+972 55-555-0142')).toBe('\u2066+972 55-555-0142\u2069');
  });

  test('isolates a Hebrew title as right-to-left', () => {
    expect(isolateText('הורי ג׳2', 'ltr')).toBe('\u2067הורי ג׳2\u2069');
  });

  test('isolates Latin text that ends in punctuation', () => {
    expect(isolateText('Dana (mum)')).toBe('\u2066Dana (mum)\u2069');
  });

  test('leaves Latin text in a left-to-right sentence unchanged', () => {
    expect(isolateText('Dana (mum)', 'ltr')).toBe('Dana (mum)');
  });
});

describe('joinDetails', () => {
  test('drops empty parts', () => {
    expect(joinDetails(['Friday', null, '', false, 'Hadar Park'])).toBe('Friday · Hadar Park');
  });

  test('isolates a Latin part from the number that starts a Hebrew one', () => {
    expect(joinDetails(['Dana', '4 בינו׳'])).toBe('\u2066Dana\u2069 · 4 בינו׳');
  });
});

describe('getDirectionPrefix', () => {
  test.each([
    ['שלום Dana', 'rtl', ''],
    ['Hello דנה', 'ltr', ''],
    ['PayBox זה בסדר', 'rtl', '\u200f'],
    ['דנה can you come?', 'ltr', '\u200e'],
    ['\u2066Dana\u2069 שאלה', 'rtl', ''],
    ['10:00 · \u2066Hadar Park\u2069', 'rtl', '\u200f'],
    ['10:00', 'rtl', ''],
  ])('marks %s as %s only if its first strong character differs', (text, direction, expectedPrefix) => {
    expect(getDirectionPrefix(text, direction)).toBe(expectedPrefix);
  });
});
