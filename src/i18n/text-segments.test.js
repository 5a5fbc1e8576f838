import * as fc from 'fast-check';

import { buildSegments, splitLines } from './text-segments';

const ISOLATE_CONTROLS = /[\u2066-\u2069]/g;

const joinSegments = (segments) => segments.map((segment) => segment.text).join('');
const showIsolates = (text) => text.replace(/[\u2066\u2067]/g, '‹').replaceAll('\u2069', '›');

test.each([
  ['להתקשר ל-+972 55-555-0142 היום', 'להתקשר ל-‹+972 55-555-0142› היום'],
  ['הטלפון +1 (202) 555-0142', 'הטלפון ‹+1 (202) 555-0142›'],
  ['הנייד 055 555 0142.', 'הנייד ‹055 555 0142›.'],
  ['הטופס (https://example.com/form/).', 'הטופס (‹https://example.com/form/›).'],
  ['לשלוח אל 3b@example.com', 'לשלוח אל ‹3b@example.com›'],
  ['@Dana Levi תביאי כוסות', '‹@Dana Levi› תביאי כוסות'],
  ['פתוח 10:00–12:00', 'פתוח ‹10:00–12:00›'],
  ['₪50 לכל משפחה', '₪50 לכל משפחה'],
  ['@דנה תודה', '@דנה תודה'],
])('isolates the left-to-right runs of %s', (text, expected) => {
  expect(showIsolates(joinSegments(buildSegments(text, [], 'rtl')))).toBe(expected);
});

test('adds no isolates to a left-to-right line', () => {
  const text = 'Call +972 55-555-0142 or see https://example.com/';

  expect(buildSegments(text, [], 'ltr')).toEqual([{ text, isHighlighted: false }]);
});

test('keeps one isolate around a URL that is partly highlighted', () => {
  const segments = buildSegments('כאן www.example.com', [{ startOffset: 8, endOffset: 15 }], 'rtl');

  expect(segments).toEqual([
    { text: 'כאן \u2066www.', isHighlighted: false },
    { text: 'example', isHighlighted: true },
    { text: '.com\u2069', isHighlighted: false },
  ]);
});

test('merges overlapping highlights', () => {
  const highlights = [
    { startOffset: 4, endOffset: 10 },
    { startOffset: 0, endOffset: 5 },
  ];

  expect(buildSegments('bring cups!', highlights, 'ltr')).toEqual([
    { text: 'bring cups', isHighlighted: true },
    { text: '!', isHighlighted: false },
  ]);
});

test('divides a highlight between the lines that it spans', () => {
  expect(splitLines('hi\nbring\ncups', [{ startOffset: 5, endOffset: 11 }])).toEqual([
    { text: 'hi', highlights: [] },
    { text: 'bring', highlights: [{ startOffset: 2, endOffset: 5 }] },
    { text: 'cups', highlights: [{ startOffset: 0, endOffset: 2 }] },
  ]);
});

test('preserves the text for any highlights', () => {
  const tokens = fc.array(
    fc.constantFrom('שלום', 'cups', '@Dana', '₪50', '🎉', '+972 55-555-0142', 'www.a.co/', ' ', '('),
  );
  const offset = fc.integer({ min: -5, max: 80 });
  const ranges = fc.array(fc.record({ startOffset: offset, endOffset: offset }));

  fc.assert(
    fc.property(tokens, ranges, fc.constantFrom('rtl', 'ltr'), (parts, highlights, direction) => {
      const text = parts.join('');
      expect(joinSegments(buildSegments(text, highlights, direction)).replace(ISOLATE_CONTROLS, '')).toBe(text);
    }),
    { seed: 1 },
  );
});
