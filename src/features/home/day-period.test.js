import { getDayPeriod } from './day-period';

test.each([
  [4, 'night'],
  [5, 'morning'],
  [12, 'afternoon'],
  [17, 'evening'],
  [22, 'night'],
])('hour %d is %s', (hour, expectedPeriod) => {
  expect(getDayPeriod(new Date(2027, 0, 13, hour))).toBe(expectedPeriod);
});
