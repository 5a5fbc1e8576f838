// English date vocabulary. dates/lexicon.js explains each tag.

export const DATE_CONVENTIONS = {
  firstWeekday: 1,
  firstWeekendDay: 6,
  isAlwaysDayFirst: false,
  usesTwentyFourHourClock: false,
  writesTimesWithDot: true,
};

export const DATE_WORDS = {
  weekday: {
    0: 'sunday, sun',
    1: 'monday, mon',
    2: 'tuesday, tue, tues, teusday, tusday',
    3: 'wednesday, wed, weds, wensday, wednsday, wendesday',
    4: 'thursday, thu, thur, thurs, thrusday',
    5: 'friday, fri, firday',
    6: 'saturday, sat, saterday, shabbat, shabbos, motzash, motzei shabbat|shabbos',
  },
  pluralWeekday: {
    0: 'sundays',
    1: 'mondays',
    2: 'tuesdays',
    3: 'wednesdays',
    4: 'thursdays',
    5: 'fridays',
    6: 'saturdays',
  },
  month: {
    1: 'january, jan',
    2: 'february, feb, febuary',
    3: 'march, mar',
    4: 'april, apr',
    5: 'may',
    6: 'june, jun',
    7: 'july, jul',
    8: 'august, aug',
    9: 'september, sep, sept',
    10: 'october, oct',
    11: 'november, nov',
    12: 'december, dec',
  },
  dayOffset: {
    '-2': 'day before yesterday',
    '-1': 'yesterday, yesterdays, yday, last night',
    0: `
      today, todays, 2day, tdy, tonight|tonights|tonite|2nite|2night, this morning, this afternoon|arvo|aft
      this evening|eve, this lunchtime, eod, cob, close of business|play
    `,
    1: `
      tomorrow, tomorrows, tommorow, tomorow, tommorrow, tmrw, tmr, tmw, tmrow, tomoz, tomo, tomoro, 2moro, 2morrow
      2mrw
    `,
    2: 'day after tomorrow|tmrw|tmr',
  },
  dayPart: {
    morning: 'early|late|mid? morning, morn, mornin, this morning, first thing in? the? morning?',
    noon: 'lunchtime, lunch time, this lunchtime',
    afternoon: 'early|late|mid? afternoon, arvo, aft, avo, this afternoon|arvo|aft',
    evening: 'early|late? evening, eve, evng, teatime, this evening|eve',
    night: 'night, nite, last night, tonight|tonights|tonite|2nite|2night',
  },
  namedHour: { 12: 'noon, midday', 24: 'midnight' },
  hourFraction: { 15: 'a? quarter, qtr', 30: 'half' },
  meridiem: { am: 'am, a m', pm: 'pm, p m' },
  cardinal: {
    1: 'one',
    2: 'two',
    3: 'three',
    4: 'four',
    5: 'five',
    6: 'six',
    7: 'seven',
    8: 'eight',
    9: 'nine',
    10: 'ten',
    11: 'eleven',
    12: 'twelve',
    13: 'thirteen',
    14: 'fourteen',
    15: 'fifteen',
    16: 'sixteen',
    17: 'seventeen',
    18: 'eighteen',
    19: 'nineteen',
    20: 'twenty',
    30: 'thirty',
    40: 'forty, fourty',
    50: 'fifty',
  },
  ordinal: {
    1: 'first',
    2: 'second',
    3: 'third',
    4: 'fourth',
    5: 'fifth',
    6: 'sixth',
    7: 'seventh',
    8: 'eighth',
    9: 'ninth',
    10: 'tenth',
    11: 'eleventh',
    12: 'twelfth',
    13: 'thirteenth',
    14: 'fourteenth',
    15: 'fifteenth',
    16: 'sixteenth',
    17: 'seventeenth',
    18: 'eighteenth',
    19: 'nineteenth',
    20: 'twentieth',
    30: 'thirtieth',
  },
  ordinalSuffix: 'st, nd, rd, th',
  durationCount: {
    0.25: 'a? quarter of an',
    0.5: 'half a|an, a half',
    0.75: 'three quarters of an',
    1: 'a, an',
    2: 'a? couple|pair of?',
    3: 'a? few',
  },
  durationUnit: {
    minute: 'minute, minutes, min, mins',
    hour: 'hour, hours, hr, hrs, h',
    day: 'day, days',
    week: 'later|sometime this week, week, weeks, wk, wks',
    fortnight: 'fortnight, fortnights',
    month: 'month, months, month end, eom',
    year: 'year, years, yrs',
  },
  weekend: 'weekend, wknd, wkend, week end',
  periodEdge: {
    start: 'start, beginning',
    middle: 'middle, mid',
    end: 'end, month end, eom, later|sometime this week',
  },
  endOfDay: 'eod, cob, close of business|play',
  shift: { '-1': 'last, previous, this past', 0: 'this, current, this? coming|upcoming', 1: 'next, nxt, following' },
  trailingShift: { 2: 'after next' },

  at: 'at, around, at|for|by about|around|approx|approximately|like|roughly, make it|that, can|could we do, say, before at',
  on: 'on',
  in: 'in',
  within: 'in, within, in about|around|just|like|exactly',
  of: 'of, in',
  the: 'the',
  and: 'and',
  from: 'from, starting, frm, after',
  between: 'between, btw, btwn',
  to: 'to, for',
  until: 'until, until about|around, through, thru, up to|until, upto',
  trailingDeadline: 'at the very? latest',
  deadline:
    'by, before, until, until about|around, through, due, no|not later than, on or before, latest by, up to|until',
  before: 'before, prior to',
  after: 'after, from',
  minutesTo: 'to, until',
  minutesPast: 'past, after',
  later: 'later, from now, hence, time',
  ago: 'ago',
  clockSuffix: 'oclock, o clock, ish, sharp, onwards, on the dot',

  ambiguous: 'sun, sat, wed, may, mar, march, shabbat, shabbos',
  nonDatePrefix: 'every, each, happy, merry, since',
  nonDatePhrase: `
    good morning|afternoon|evening|night, the new year, father christmas, shabbat shalom, sunday best|league
    saturday night live, sat nav, run|walk|read through, one day, these days, day one
  `,
  rejection: 'not, instead of, rather than, no longer, cant|couldnt|cannot do|make, originally, isnt',
  booking: 'booked, booked in, rebooked, scheduled, arranged, set, confirmed, ordered, meet, arrive, aim',
  bookedByHeadCount: 'table, restaurant, reservation, tickets, seats, food, catering, chalet, cottage, villa',
  rescheduling: `
    moved, moves, move, moving, pushed, postponed, rescheduled, changed, shifted, switched, bumped, preponed
    brought forward, put back, push, delayed, adjourned, deferred, slipped, pushing, bumping, shifting, switching
  `,
  laterTime: 'later',
  earlier: 'earlier, preponed, brought forward',
  quantityUnit: `
    of, each, more, different, separate, other, per, apiece, pp, k, x, percent, quid, bucks, pounds, dollars, euro
    euros, shekels, nis, ils, usd, gbp, eur, rupees, rs, lakh, lakhs, grand, cents, pence, million, kg, kgs, kilo, kilos
    g, grams, lb, lbs, oz, ml, l, litre, litres, liter, liters, km, kms, mile, miles, m, cm, mm, ft, feet, foot, inch
    inches, metres, meters, mph, degrees, cup, cups, tsp, tbsp, stars, points, goals, times, people, ppl, kids, children
    adults, families, guests, players, things, others, out of, off, gb, mb, seconds, secs, sec
    a head|person|kid|child|family|piece|pop
  `,
  countedNoun: `
    one, time, birthday, bday, anniversary, century, place, street, avenue, ave, hole, edition, annual, graders
  `,
  numberLabel: `
    number, room, flat, apt, apartment, unit, floor, level, field, pitch, court, lane, gate, terminal, platform, page
    pages, chapter, question, questions, size, sizes, age, ages, aged, grade, grades, version, ios, score, won, lost
    drew, rated, rating, row, seat, seats, route, rs, fever, temp, temperature, weighs, costs, year, years
  `,
};
