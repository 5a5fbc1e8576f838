// The grammar around the name of an event.
import { parseList } from '../../text/word-list.js';

export const ARTICLES = parseList('כל');

/** Words that stand beside a name without being part of it. */
export const NON_NAME_WORDS = parseList(`
  יתקיים, תתקיים, יתקיימו, מתקיים, מתקיימת, ייערך, תיערך, תחול, נקבע, נקבעה, נדחה, נדחתה, נדחית, הוקדם, הוקדמה, עובר
  עוברת, זז, זזה, בוטל, בוטלה, מבוטל, מבוטלת, הבא, הבאה, סגור, סופי, סופית, כרגיל, תזכורת, עדכון, חובה, מתוכנן, מתוכננת
  צפויה, תאריך, התאריך, מועד, שמח, נעים, מקסים, נפלא, מהמם, ארוך, עמוס, קשה, שלם, אחרון, חדש, רגיל, לידיעתכם, בנוסף
  הועבר, כזכור, סקר, אפשרות, הצבעות, סוגרים, סגרנו, סגרתי, שריינתי, נעשה, עושות, קבענו, קבעתי, הזמנתי, תיאמתי, מזכירה
  מזכיר, בסוף, הזיז, הזיזה, הזיזו, זזו, ביקש, ביקשה, הודיע, הודיעה, דעתכם, דעתכן, אומרים, אומרות, זמני, בואו, יוקדם
  תוקדם, מוקדם, מוקדמת, יידחה, תידחה, יעבור, תעבור, עבר, עברה, הועברה, הוזז, הוזזה, שונה, השתנה, יתחיל, תתחיל, מתחיל
  מתחילה, יסתיים, תסתיים, יבוטל, תבוטל, מתבטל, מתבטלת, התבטל, התבטלה, מוזמנים, מוזמנות, מוזמנת, לגילאי, לקראת, המחיר
  העלות, הגשה, ההגשה, יערך, תערך, יתבצע, תתבצע, יבוצע, צפוי, נשאר, נשארת, השנה, החודש, כמתוכנן, מקום, מקומות, יגיע, תגיע
  יגיעו, מגיע, מגיעה, מגיעים, יבוא, תבוא, יבואו, זזות, זזים, עוברות, עוברים, נדחות, נדחים, נדחו, הוקדמו, בוטלו, מבוטלים
  מבוטלות, מתקיימים, מתקיימות, נפתח, נפתחת, ייפתח, תיפתח, מתחילות, יתחילו, מסתיים, מסתיימת, ניצח, ניצחה
`);

/** Words of names that look like a verb or like the start of another phrase. */
export const NAME_MODIFIERS = parseList(`
  ועד, ועדת, ועדה, בית, בוקר, בנות, בנים, בר, בת, בריכה, בישול, בטיחות, בוגרים, בניין, ברזל, בלט, שוקולד, שכבה, שכבתי
  שכבתית, שכונתי, שכונתית, שכנים, שנתי, שנתית, שנה, שירה, שיניים, שמיעה, שחייה, שחמט, שטח, שבט, שבטי, שישי, שבת, שיא
  שבועות, בחשבון, באנגלית, במתמטיקה, בעברית, במדעים, בתורה, בהיסטוריה, בתנך, בלשון, בשבט, בעומר, בנושא, שפעת, ספר, אוכל
  סיום, מחזור, חוזר, חוזרת, גמר, סדר, צוות, עזרה, עונה, העונה, סוף, בירות, בוגרות, ביכורים, בגרות, בלונים, בעלי, שחקנים
  שנתיים, שבועי, שבועית, שלישית, ברכות, בספרות, בפיזיקה, בכימיה, בביולוגיה, בגאוגרפיה, באזרחות, בגמרא
  בגיאומטריה, בהנדסה, שנייה, שניה, בני, ובנים, ובנות, וילדים, והורים
`);

/** Words that join a name to what tells it from others of its kind: "משחק נגד יבנה". */
export const NAME_CONNECTORS = parseList(`
  של, עם, נגד, מול, אצל, על
`);

/** Words that may interrupt a name: "הטיול הבא שלנו לצפון". */
export const FILLERS = parseList('הבא, הבאה, הקרוב, הקרובה, שלנו, קטן, קטנה');

/** After these, an event noun is only the time or the reason for something else. */
export const BACKGROUND_MARKERS = parseList(`
  לפני, אחרי, לאחר, בזמן, במהלך, מאז, עד, בגלל, עקב, בשל, בעקבות, לרגל, בלי, לצורך, לטובת, לכבוד, לקראת, ביום, לתכנן את
  לדבר|לדון על
`);

/** What stands between a venue and an event that occupies it: "באולם יש חתונה". */
export const EXISTENCE_MARKERS = parseList('יש');

/** The last word of an invitation before its event: "מוזמנים לערב שירה". */
export const INVITATION_ENDINGS = parseList('מוזמנים, מוזמנות, אתכם, אתכן, להזמינכם, להזמינכן, בואו, הצטרפו');

export const AUXILIARIES = parseList('יהיה, תהיה, יהיו, היה, להיות');

/** These tie a thing to the event that it is for, as the prefix ל does: "תשלום על הטיול". */
export const ACCESSORY_MARKERS = parseList('על, עבור, בשביל, של');
/** Things that belong to an event itself, so that changing them changes the event. */
export const EVENT_ASPECTS = parseList(`
  תאריך, מועד, שעה, מקום, מיקום, תוכנית, לו"ז, שינוי, עדכון, חדש, חדשה, ביטול, דחייה, הודיעו
`);

/** What can stand between a day and what is said of it: "יום שישי הוא חופש". */
export const DAY_COPULAS = parseList('הוא, זה, יהיה');

/** These cancel the event that follows. */
export const NEGATIONS = parseList('אין, לא יהיה|תהיה');
/** These cancel the event that is their subject, if they have no complement. */
export const CANCELLATION_ENDINGS = parseList('ירד|ירדה|ירדו|יורד|יורדת');
/** These introduce the reason for a cancellation. */
export const REASON_MARKERS = parseList('בגלל, עקב, בשל, בעקבות, לאור');
/** These say which occurrence is cancelled without giving its date. */
export const OCCURRENCES = parseList('השבוע|החודש|השנה|הפעם|בסוף, שבוע|בשבוע הבא');

/** What may come before a name at the start of a clause. */
export const NAME_INTRODUCERS = parseList(`
  אז, גם, יש לנו?, יהיה, תהיה, הזמנתי|הזמנו|סגרתי|סגרנו|קבעתי|קבענו|ארגנתי|תיאמתי|שריינתי לנו?, עושים, נעשה, נקיים
`);

/** The object of these is an event. */
export const HOSTING_VERBS = parseList('נקיים|נערוך|מקיימים|עורכים|מארגנים|מארגנת|מארגן את?');

/** What stands between the name of an event and its date. */
export const SCHEDULING_VERBS = parseList(`
  יהיה, תהיה, זה, הוא, היא, יתקיים, תתקיים, יתקיימו, מתקיים, מתקיימת, ייערך, תיערך, מתחיל, מתחילה, יתחיל, תתחיל, נקבע
  נקבעה, נדחה, נדחתה, נדחית, הוקדם, הוקדמה, עובר, עוברת, זז, זזה, סגור, סגורה
`);

/** What follows the name of an event that was chosen by a vote. */
export const VICTORY_VERBS = parseList('ניצח, ניצחה');

/** The noun of a title for an event that the chat refers to by a verb or a booking. */
export const TITLE_NOUNS = {
  מפגש: parseList('נפגשים|נפגשות|ניפגש|מתכנסים|נתכנס'),
  'שעת סיום': parseList('מסיימים|נסיים'),
  'שעת התחלה': parseList('מתחילים|נתחיל ללמוד?'),
  'סיום מוקדם': parseList('מסיימים מוקדם'),
  'התחלה מאוחרת': parseList('מתחילים|נתחיל מאוחר'),
  'סיום הלימודים': parseList('לומדים רק? עד, מסיימים ללמוד'),
  'סגירת הגן': parseList('גן פתוח|פועל|יפעל? רק? עד'),
  חופש: parseList('ילדים|תלמידים בחופש|בחופשה'),
  ארוחה: parseList('אוכלים, שולחן'),
  נסיעה: parseList('נוסעים|יורדים|עולים'),
  יציאה: parseList('יוצאים'),
  הסעה: parseList('הסעה יוצאת|תצא'),
  אוטובוס: parseList('אוטובוס יוצא|יצא'),
  טיול: parseList('מטיילים|נטייל'),
  טיסה: parseList('טסים'),
  נחיתה: parseList('נוחת|נוחתת|נוחתים'),
  משחק: parseList('משחקים|משחקות|נשחק'),
  אימון: parseList('מתאמנים|מתאמנות|נתאמן'),
  הופעה: parseList('מופיעים|מופיעות|נופיע'),
  חתונה: parseList('מתחתן|מתחתנת|מתחתנים'),
  פרידה: parseList('ניפרד|נפרדים'),
  חגיגה: parseList('נחגוג|לחגוג|חוגגים|חוגגות'),
  הרמת: parseList('נרים|מרימים'),
  'הדלקת נרות': parseList('מדליקים נרות?, הדלקה'),
  'הדלקת נר': parseList('נר'),
  'הפסקת מים': parseList('לא יהיה|יהיו מים, אין מים, סוגרים|מנתקים|ינתקו|יסגרו את המים'),
  'הפסקת חשמל': parseList('לא יהיה חשמל, אין חשמל, סוגרים|מנתקים|ינתקו|יסגרו את החשמל'),
  צביעת: parseList('צובעים|יצבעו את, יגיעו|מגיעים|יבואו|באים לצבוע את'),
  שטיפת: parseList('שוטפים|ישטפו את'),
  ניקוי: parseList('מנקים|ינקו את, יגיעו|מגיעים|יבואו|באים לנקות את'),
  החלפת: parseList('מחליפים|יחליפו את, יגיעו|מגיעים|יבואו|באים להחליף את'),
  תיקון: parseList('מתקנים|יתקנו את, יגיעו|מגיעים|יבואו|באים לתקן את'),
  גיזום: parseList('גוזמים|יגזמו את'),
  ריסוס: parseList('מרססים|ירססו את'),
  איטום: parseList('אוטמים|יאטמו את'),
  שיפוץ: parseList('משפצים את'),
  הובלה: parseList('מובילים מגיעים|יגיעו|באים|יבואו?'),
  סלילת: parseList('סוללים את'),
  בניית: parseList('בונים|נבנה את'),
  הקמת: parseList('מקימים|נקים את'),
  פירוק: parseList('מפרקים|נפרק את'),
  קישוט: parseList('מקשטים|נקשט את'),
  סידור: parseList('מסדרים|נסדר את'),
  הורדת: parseList('מורידים|יורידו את'),
  הוצאת: parseList('מוציאים|יוציאו את'),
  התקנת: parseList('מתקינים|יתקינו את'),
  חלוקת: parseList('מחלקים|נחלק את'),
  אריזת: parseList('אורזים|נארוז את'),
};

/** What stands between a person and their event: "לאבא יש תור". */
export const OWNERSHIP_VERBS = parseList('יש, יהיה, תהיה, נקבע, נקבעה, חוגג, חוגגת');
/** These say that an event is the whole group's. */
export const GROUP_SUBJECTS = parseList('לילדים|לתלמידים|לכיתה יש|יהיה|תהיה, יש|יהיה|תהיה לילדים|לתלמידים|לכיתה');
/** Relatives whose plans concern the whole family. */
export const ELDERS = { female: parseList('אמא, אימא, סבתא'), male: parseList('אבא, סבא') };
export const PRONOUNS = { female: parseList('לה, שלה'), male: parseList('לו, שלו') };

/** What stands between a person and their age. After `weak` words, only a known first name is a person. */
export const AGE_MARKERS = { strong: parseList('בן|בת, חוגג|חוגגת|חוגגים|חוגגות'), weak: parseList('כבר') };
export const SELF_WORDS = parseList('אני');

export const UNNAMED_EVENT = 'מפגש';
/** For an event of several days. */
export const UNNAMED_STAY = 'נופש';
/** For one with a destination. */
export const UNNAMED_TRIP = 'טיול';

const JOURNEY = /^ה?(?:נסיעה|טיסה|טיול|מסע|יציאה|הסעה|אוטובוס|איסוף|מעבר|הובלה|הליכה|ריצה|רכיבה)$/;
const OPENING_VERB = /(?:פתח|תחיל(?:ו|ים)?)$/;
const CLOSING_VERB = /(?:סגר|גמר|סתיים|סת?יימ(?:ו|ים))$/;
const LEADING_PREPOSITION = /^(?:אצל|ליד|מול|על|מאחורי) /;
const LEADING_HEBREW_LETTER = /^[א-ת]/;
const DIRECTION_PREFIX = /(ל|מה?)$/;
const MAX_PREFIX_LENGTH = 2;

export const formatLanding = (traveller) => `נחיתה של ${traveller}`;
export const formatShortDay = (name) => name.replace(OPENING_VERB, '$& מאוחר').replace(CLOSING_VERB, '$& מוקדם');
export const formatVisit = (visitor) => `ביקור ${visitor}`;
export const formatAppointment = (practitioner) => `תור ל${practitioner}`;
export const formatOwnedName = (name, owner) => `${name} של ${owner}`;
export const formatBirthday = (person, age) => `מסיבת יום הולדת ${age} ל${person}`;

/** Only a journey goes to or from a place. */
export function formatNameAtPlace(name, { text, host, hasAddedArticle, sentence, startOffset }) {
  if (host) return `${name} אצל ${host}`;
  if (LEADING_PREPOSITION.test(text)) return `${name} ${text}`;
  const writtenPrefix = sentence.message.text.slice(0, startOffset).slice(-MAX_PREFIX_LENGTH);
  const prefix = (JOURNEY.test(name) && DIRECTION_PREFIX.exec(writtenPrefix)?.[1]) || 'ב';
  return LEADING_HEBREW_LETTER.test(text)
    ? `${name} ${prefix}${text.slice(Number(hasAddedArticle))}`
    : `${name} ${prefix}-${text}`;
}
