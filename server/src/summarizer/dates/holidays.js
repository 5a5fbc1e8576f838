import { addDays, createDate, getWeekday, getWeekdayOfMonth, getWeekdayOnOrAfter, WEEKDAYS } from './wall-clock.js';

const { SUNDAY, MONDAY, THURSDAY, FRIDAY, SATURDAY } = WEEKDAYS;

// Israel moves these days so that neither they nor their eves touch the Sabbath.
const INDEPENDENCE_DAY_SHIFTS = { [MONDAY]: 1, [FRIDAY]: -1, [SATURDAY]: -2 };
const HOLOCAUST_DAY_SHIFTS = { [SUNDAY]: 1, [FRIDAY]: -1 };
const FAST_DAY_SHIFTS = { [SATURDAY]: 1 };

const SHORTEST_LUNAR_MONTH_DAYS = 29;

const monthStartsCache = new Map();

/** Returns `[{ month, date }]` for each month of an Intl `calendar` that overlaps the Gregorian `year`. */
function listMonthStarts(calendar, year) {
  const format = new Intl.DateTimeFormat('en', { calendar, timeZone: 'UTC', month: 'long', day: 'numeric' });
  const lastSampleDate = createDate(year + 1, 1, SHORTEST_LUNAR_MONTH_DAYS);
  const monthStarts = [];
  for (let date = createDate(year, 1, 1); date <= lastSampleDate; date = addDays(date, SHORTEST_LUNAR_MONTH_DAYS)) {
    const { month, day } = Object.fromEntries(
      format.formatToParts(new Date(date)).map((part) => [part.type, part.value]),
    );
    // A Hebrew leap year keeps the holidays of Adar in Adar II.
    monthStarts.push({ month: month === 'Adar II' ? 'Adar' : month, date: addDays(date, 1 - Number(day)) });
  }
  return monthStarts;
}

function getMonthStarts(calendar, year) {
  const key = `${calendar} ${year}`;
  if (!monthStartsCache.has(key)) monthStartsCache.set(key, listMonthStarts(calendar, year));
  return monthStartsCache.get(key);
}

/** Western Easter is the Sunday after the Paschal full moon. This epact formula holds from 1900 to 2199. */
function getEaster(year) {
  const daysBeforeApril19 = (11 * (year % 19) + 5) % 30;
  const fullMoon = addDays(
    createDate(year, 4, 19),
    -(daysBeforeApril19 < 2 ? daysBeforeApril19 + 1 : daysBeforeApril19),
  );
  return getWeekdayOnOrAfter(addDays(fullMoon, 1), SUNDAY);
}

// A rule is a function from a Gregorian year to the holiday's date in that year.
const createFixedRule = (month, day) => (year) => createDate(year, month, day);
const createWeekdayRule = (month, weekday, occurrence) => (year) =>
  getWeekdayOfMonth(createDate(year, month, 1), weekday, occurrence);
const createOffsetRule = (rule, dayCount) => (year) => addDays(rule(year), dayCount);
const createShiftedRule = (rule, shifts) => (year) => addDays(rule(year), shifts[getWeekday(rule(year))] ?? 0);
const createLunarRule = (calendar, month, day) => (year) =>
  getMonthStarts(calendar, year)
    .filter((monthStart) => monthStart.month === month)
    .map((monthStart) => addDays(monthStart.date, day - 1))
    .find((date) => date >= createDate(year, 1, 1));
const createHebrewRule = (month, day) => createLunarRule('hebrew', month, day);
const createIslamicRule = (month, day) => createLunarRule('islamic-umalqura', month, day);

const getThanksgiving = createWeekdayRule(11, THURSDAY, 4);
const getYomHaatzmaut = createShiftedRule(createHebrewRule('Iyar', 5), INDEPENDENCE_DAY_SHIFTS);

const HOLIDAY_RULES = {
  newYearsDay: createFixedRule(1, 1),
  valentinesDay: createFixedRule(2, 14),
  stPatricksDay: createFixedRule(3, 17),
  aprilFoolsDay: createFixedRule(4, 1),
  earthDay: createFixedRule(4, 22),
  mayDay: createFixedRule(5, 1),
  juneteenth: createFixedRule(6, 19),
  usIndependenceDay: createFixedRule(7, 4),
  halloween: createFixedRule(10, 31),
  bonfireNight: createFixedRule(11, 5),
  veteransDay: createFixedRule(11, 11),
  christmasEve: createFixedRule(12, 24),
  christmas: createFixedRule(12, 25),
  boxingDay: createFixedRule(12, 26),
  newYearsEve: createFixedRule(12, 31),

  martinLutherKingDay: createWeekdayRule(1, MONDAY, 3),
  presidentsDay: createWeekdayRule(2, MONDAY, 3),
  mothersDay: createWeekdayRule(5, SUNDAY, 2),
  memorialDay: createWeekdayRule(5, MONDAY, -1),
  fathersDay: createWeekdayRule(6, SUNDAY, 3),
  laborDay: createWeekdayRule(9, MONDAY, 1),
  columbusDay: createWeekdayRule(10, MONDAY, 2),
  thanksgiving: getThanksgiving,
  blackFriday: createOffsetRule(getThanksgiving, 1),
  cyberMonday: createOffsetRule(getThanksgiving, 4),

  shroveTuesday: createOffsetRule(getEaster, -47),
  ashWednesday: createOffsetRule(getEaster, -46),
  motheringSunday: createOffsetRule(getEaster, -21),
  palmSunday: createOffsetRule(getEaster, -7),
  goodFriday: createOffsetRule(getEaster, -2),
  easter: getEaster,
  easterMonday: createOffsetRule(getEaster, 1),

  roshHashanah: createHebrewRule('Tishri', 1),
  yomKippur: createHebrewRule('Tishri', 10),
  sukkot: createHebrewRule('Tishri', 15),
  simchatTorah: createHebrewRule('Tishri', 22),
  hanukkah: createHebrewRule('Kislev', 25),
  tuBishvat: createHebrewRule('Shevat', 15),
  purim: createHebrewRule('Adar', 14),
  shushanPurim: createHebrewRule('Adar', 15),
  familyDay: createHebrewRule('Shevat', 30),
  mimouna: createHebrewRule('Nisan', 21),
  jerusalemDay: createHebrewRule('Iyar', 28),
  sederNight: createHebrewRule('Nisan', 14),
  passover: createHebrewRule('Nisan', 15),
  yomHashoah: createShiftedRule(createHebrewRule('Nisan', 27), HOLOCAUST_DAY_SHIFTS),
  yomHazikaron: createOffsetRule(getYomHaatzmaut, -1),
  yomHaatzmaut: getYomHaatzmaut,
  lagBaomer: createHebrewRule('Iyar', 18),
  shavuot: createHebrewRule('Sivan', 6),
  tishaBeav: createShiftedRule(createHebrewRule('Av', 9), FAST_DAY_SHIFTS),

  eidAlFitr: createIslamicRule('Shawwal', 1),
};

/** Returns the date of `day` of the Hebrew `month`, named as Intl does, in or just after the Gregorian `year`. */
export function getHebrewDate(month, day, year) {
  return createHebrewRule(month, day)(year);
}

/** Returns the first full day of `holiday`, a key of HOLIDAY_RULES, in the Gregorian `year`. */
export function getHolidayDate(holiday, year) {
  return HOLIDAY_RULES[holiday](year);
}
