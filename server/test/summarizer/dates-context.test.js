import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import fc from 'fast-check';
import { inferDateOrder } from '../../src/summarizer/dates/date-order.js';
import { findDates } from '../../src/summarizer/dates/index.js';

/** A Tuesday. */
const sentAt = '2026-11-03T10:00:00';

const findValues = (text, options) => findDates(text, { sentAt, ...options }).map((date) => date.value);

describe('findDates', () => {
  test('includes the preposition in the offsets', () => {
    const text = 'Send it by the 14th please';

    const [date] = findDates(text, { sentAt });

    assert.equal(text.slice(date.startOffset, date.endOffset), 'by the 14th');
  });

  test('marks only the date after "by" as a deadline', () => {
    const dates = findDates('Pay by Friday for the trip on Monday', { sentAt });

    assert.deepEqual(
      dates.map((date) => date.isDeadline),
      [true, false],
    );
  });

  test('reads "moved from X to Y" as a rejected and a new date, not as a range', () => {
    const dates = findDates('moved from Wednesday to Friday', { sentAt });

    assert.deepEqual(
      dates.map((date) => [date.value, date.isRejected]),
      [
        ['2026-11-04', true],
        ['2026-11-06', false],
      ],
    );
  });

  test('gives a day and a distant time in one sentence the same value', () => {
    assert.deepEqual(findValues('Friday in the school hall from 6'), ['2026-11-06T18:00', '2026-11-06T18:00']);
  });

  test('reads an ambiguous numeric date in dateOrder', () => {
    assert.deepEqual(findValues('on 12/11', { dateOrder: 'monthFirst' }), ['2026-12-11']);
  });

  test('lets a weekday overrule dateOrder', () => {
    assert.deepEqual(findValues('Thursday 12/11', { dateOrder: 'monthFirst' }), ['2026-11-12']);
  });

  test('reads Hebrew text day first whatever dateOrder is', () => {
    assert.deepEqual(findValues('המסיבה ב-12.11', { dateOrder: 'monthFirst' }), ['2026-11-12']);
  });

  test('reads a lone שני as Monday', () => {
    assert.deepEqual(findValues('שני, עוגה'), ['2026-11-09']);
  });

  test('reads a lone שני as a name if a member has it', () => {
    assert.deepEqual(findValues('שני, עוגה', { memberNames: ['שני כהן'] }), []);
  });

  test('returns valid, ordered and disjoint matches for any mix of date words', () => {
    const words = `next last this on at by from to until between and the of in a half past quarter week month end
      Friday sat tomorrow tonight morning March may Christmas noon pm 0 1 5 12 31 2027 14th 3/11 31.2 9.30 23:59 moved
      - , . ( ב ל עד בין יום שני שבת הבא מחר בעוד שבועיים רבע וחצי לחודש סוף נר בערב כ"ה ל׳ בכסלו`.split(/\s+/);
    const textArbitrary = fc
      .array(fc.oneof({ arbitrary: fc.constantFrom(...words), weight: 9 }, fc.string()), { maxLength: 12 })
      .map((parts) => parts.join(' '));
    const isWallClock = (value) => new Date(`${value}Z`).toISOString().startsWith(value);

    fc.assert(
      fc.property(textArbitrary, (text) => {
        let previousEndOffset = 0;
        for (const { value, endValue, startOffset, endOffset } of findDates(text, { sentAt })) {
          assert.ok(isWallClock(value));
          assert.ok(endValue === null || (isWallClock(endValue) && endValue > value));
          assert.ok(previousEndOffset <= startOffset && startOffset < endOffset && endOffset <= text.length);
          previousEndOffset = endOffset;
        }
      }),
      { seed: 1, numRuns: 2000 },
    );
  });
});

describe('inferDateOrder', () => {
  const inferFrom = (text, defaultOrder) => inferDateOrder([{ text, sentAt }], defaultOrder);

  test('follows a date that is valid in only one order', () => {
    assert.equal(inferFrom('due 11/25', 'dayFirst'), 'monthFirst');
  });

  test('follows a date that is near in only one order', () => {
    assert.equal(inferFrom('due 6/11', 'monthFirst'), 'dayFirst');
  });

  test('ignores a rating', () => {
    assert.equal(inferFrom('the cake was 9/10', 'monthFirst'), 'monthFirst');
  });
});

test('reads an ambiguous weekday right before a link', () => {
  assert.deepEqual(findValues('להירשם עד ראשון https://example.com/form'), ['2026-11-08']);
});

test('does not read the number of a second-grade class as an hour', () => {
  assert.deepEqual(findValues('טקס כיתה ב2 ביום חמישי ב-18:00'), ['2026-11-05T18:00']);
});

test('gives the month of a listed date to the ordinal before it', () => {
  assert.deepEqual(findValues('on the 12th and 19th of January'), ['2027-01-12', '2027-01-19']);
});

test('does not read the Hebrew "for the whole day" as today', () => {
  assert.deepEqual(findValues('צריך מים לכל היום'), []);
});

test('does not read the first number of a list as an hour', () => {
  assert.deepEqual(findValues('For Friday: 1) a towel 2) goggles'), ['2026-11-06']);
});
