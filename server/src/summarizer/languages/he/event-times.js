// Words that tell what a time or a second date in an announcement stands for.
import { parseList } from '../../text/word-list.js';

export const DATE_ROLES = {
  start: parseList(`
    מתחילים|מתחילות|מתחיל|מתחילה|נתחיל|יתחיל|תתחיל|יתחילו, התחלה|תחילת, שריקה|שריקת, זינוק|הזנקה, מתיישבים
  `),
  arrival: parseList('פתיחת? דלתות|שערים, להגיע, הגעה, להיות שם, חימום, רישום'),
  end: parseList('סיום משוער?, מסיימים|נסיים, מסתיים|מסתיימת|יסתיים|תסתיים, נגמר|נגמרת, איסוף, פיזור'),
  /** On the day of a return, a closure is already over. */
  return: parseList('חזרה, חוזרים|חוזרות|נחזור|יחזרו, נשוב'),
  /** Phrases that contain one of the words above without its meaning. */
  none: parseList('מסיבת|טקס|ערב|מופע|ארוחת סיום, חזרה גנרלית|נוספת|טכנית|ראשונה|אחרונה'),
};

/** A number after these is an hour: "אז 21". */
export const HOUR_INTRODUCERS = parseList('אז, נגיד, שיהיה, סגרנו על?');
/** A number before these is an hour: "8 בדיוק". */
export const HOUR_FOLLOWERS = parseList('בדיוק, ולא, במקום');
export const RANGE_WORDS = parseList('עד');

/** In the name of an event, these put "בשמונה" in the evening. */
export const EVENING_WORDS = parseList(`
  ליל, נשף, קומזיץ, ערב, בירה, חתונה, חינה, פוקר, קריוקי, סטנדאפ, מדורה, אסיפה
`);

/** These give a time without an hour. */
export const ROUTINE_TIMES = parseList('מיד? אחרי|לאחר|לפני הגן|הלימודים|הצהרון|העבודה|האיסוף, אחרי|לאחר בית הספר|ספר');
