// The grammar around the name of an event.
import { parseList } from '../../text/word-list.js';

export const ARTICLES = parseList('כל');

/** Words that stand beside a name without being part of it. */
export const NON_NAME_WORDS = parseList(`
  יתקיים, תתקיים, יתקיימו, מתקיים, מתקיימת, ייערך, תיערך, תחול, נקבע, נקבעה, נדחה, נדחתה, נדחית, הוקדם, הוקדמה, עובר
  עוברת, זז, זזה, בוטל, בוטלה, מבוטל, מבוטלת, הבא, הבאה, סגור, סופי, סופית, כרגיל, תזכורת, עדכון, חובה, מתוכנן, מתוכננת
  צפויה, תאריך, התאריך, מועד, שמח, נעים, מקסים, נפלא, מהמם, ארוך, עמוס, קשה, שלם, אחרון, חדש, רגיל, לידיעתכם, בנוסף
  הועבר, כזכור, סקר, אפשרות, הצבעות, סוגרים, סגרנו, סגרתי, שריינתי, נעשה, עושות, קבענו, קבעתי, הזמנתי, תיאמתי, מזכירה
  מזכיר, בסוף, הזיז, הזיזה, הזיזו, זזו, ביקש, ביקשה, הודיע, הודיעה, דעתכם, דעתכן, אומרים, אומרות, זמני, בואו
`);

/** Words of names that look like a verb or like the start of another phrase. */
export const NAME_MODIFIERS = parseList(`
  ועד, ועדת, ועדה, בית, בוקר, בנות, בנים, בר, בת, בריכה, בישול, בטיחות, בוגרים, בניין, ברזל, בלט, שוקולד, שכבה, שכבתי
  שכבתית, שכונתי, שכונתית, שכנים, שנתי, שנתית, שנה, שירה, שיניים, שמיעה, שחייה, שחמט, שטח, שבט, שבטי, שישי, שבת, שיא
  שבועות, בחשבון, באנגלית, במתמטיקה, בעברית, במדעים, בתורה, בהיסטוריה, בתנך, בלשון, בשבט, בעומר, בנושא, שפעת, ספר, אוכל
  סיום, מחזור, חוזר, חוזרת, גמר, סדר, צוות, עזרה
`);

/** Words that join a name to what tells it from others of its kind: "משחק נגד יבנה". */
export const NAME_CONNECTORS = parseList('של, עם, נגד, מול, אצל');

/** Words that may interrupt a name: "הטיול הבא שלנו לצפון". */
export const FILLERS = parseList('הבא, הבאה, הקרוב, הקרובה, שלנו, קטן, קטנה');

/** After these, an event noun is only the time or the reason for something else. */
export const BACKGROUND_MARKERS = parseList(
  'לפני, אחרי, לאחר, בזמן, במהלך, מאז, עד, בגלל, עקב, בשל, בעקבות, לרגל, בלי',
);

export const AUXILIARIES = parseList('יהיה, תהיה, יהיו, היה, להיות');

/** These tie a thing to the event that it is for, as the prefix ל does: "תשלום על הטיול". */
export const ACCESSORY_MARKERS = parseList('על, עבור, בשביל, של');
/** Things that belong to an event itself, so that changing them changes the event. */
export const EVENT_ASPECTS = parseList(`
  תאריך, מועד, שעה, מקום, מיקום, תוכנית, לו"ז, שינוי, עדכון, חדש, חדשה, ביטול, דחייה, הודיעו
`);

/** These cancel the event that follows. */
export const NEGATIONS = parseList('אין, לא יהיה|תהיה');

/** What may come before a name at the start of a clause. */
export const NAME_INTRODUCERS = parseList(`
  אז, גם, יש לנו?, יהיה, תהיה, הזמנתי|הזמנו|סגרתי|סגרנו|קבעתי|קבענו|ארגנתי|תיאמתי|שריינתי לנו?, עושים, נעשה, נקיים
`);

/** What stands between the name of an event and its date. */
export const SCHEDULING_VERBS = parseList(`
  יהיה, תהיה, זה, הוא, היא, יתקיים, תתקיים, יתקיימו, מתקיים, מתקיימת, ייערך, תיערך, מתחיל, מתחילה, יתחיל, תתחיל, נקבע
  נקבעה, נדחה, נדחתה, נדחית, הוקדם, הוקדמה, עובר, עוברת, זז, זזה, סגור, סגורה
`);

/** The name of an event that a chat refers to by a verb or by a booking. */
export const TITLE_OPENINGS = new Map(
  Object.entries({
    מפגש: 'נפגשים, נפגשות, ניפגש, מתכנסים, נתכנס',
    ארוחה: 'אוכלים, שולחן',
    נסיעה: 'נוסעים',
    יציאה: 'יוצאים',
    שטיפה: 'שוטפים',
    טיסה: 'טסים',
    הרמת: 'נרים, מרימים',
    חגיגה: 'נחגוג',
    'הדלקת נרות': 'מדליקים',
  }).flatMap(([noun, verbs]) => parseList(verbs).map((verb) => [verb, noun])),
);

export const UNNAMED_EVENT = 'מפגש';

const JOURNEYS = parseList('נסיעה, טיסה, טיול, מסע');
const LEADING_PREPOSITION = /^(?:אצל|ליד|מול|על|מאחורי) /;
const LEADING_HEBREW_LETTER = /^[א-ת]/;

export function formatNameAtPlace(name, { text, host, isDestination, hasAddedArticle }) {
  if (host) return `${name} אצל ${host}`;
  if (LEADING_PREPOSITION.test(text)) return `${name} ${text}`;
  const prefix = isDestination && JOURNEYS.includes(name) ? 'ל' : 'ב';
  return LEADING_HEBREW_LETTER.test(text)
    ? `${name} ${prefix}${text.slice(Number(hasAddedArticle))}`
    : `${name} ${prefix}-${text}`;
}
