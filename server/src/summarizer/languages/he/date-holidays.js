// The keys of `holiday` are those of HOLIDAY_RULES in dates/holidays.js.

export const HOLIDAY_WORDS = {
  holiday: {
    roshHashanah: 'ראש שנה, ר"ה',
    yomKippur: 'יום? כיפור, יום כיפורים',
    sukkot: 'חג? סוכות',
    simchatTorah: 'שמחת תורה',
    hanukkah: 'חג? חנוכה',
    tuBishvat: 'ט"ו בשבט',
    purim: 'חג? פורים',
    sederNight: 'ליל סדר',
    passover: 'חג? פסח',
    yomHashoah: 'יום השואה',
    yomHazikaron: 'יום הזיכרון|הזכרון',
    yomHaatzmaut: 'יום העצמאות',
    lagBaomer: 'ל"ג בעומר',
    shavuot: 'שבועות, חג שבועות',
    tishaBeav: 'תשעה|ט באב',
    christmas: 'חג המולד, כריסמס, קריסמס',
    newYearsEve: 'סילבסטר, נובי גוד',
    valentinesDay: 'ולנטיין, וולנטיין',
    halloween: 'האלווין, הלואין',
    blackFriday: 'בלאק פריידי|פריידיי',
  },
  eve: 'ערב, בערב',
  candle: 'נר, נר אחרון',
  lastCandle: 'נר אחרון',
};
