// Cues that tell a real question from banter, and an answer from any other reply. See text/phrases.js for the syntax.
import { parseList } from '../../text/word-list.js';

/** What a question is like. The longest match wins. */
export const QUESTION_CUES = {
  inquiry: parseList(`
    מישהו|מישהי|מי פה|כאן|במקרה|אולי? יודע|יודעת|מכיר|מכירה|זוכר|זוכרת|ניסה|ניסתה|ממליץ|ממליצה|בדק|בדקה|הבין|הבינה|מצא|מצאה
    יש למישהו|למישהי, למישהו|למישהי|למי יש, אצל|מול|של מי, למי פונים, שאלה קטנה|קצרה|טיפשית|טכנית|רצינית, יש לי שאלה, ידוע|יודעים|יודעות כבר? אם|מתי|מה|מי|איפה|כמה|איך, האם, יש המלצה|המלצות
    מישהו|מישהי צילם|צילמה|ראה|ראתה|לקח|לקחה|קיבל|קיבלה|שמע|שמעה
    אשמח|רציתי|מעניין לדעת|לשאול|להמלצה|להמלצות, יש עדכון|חדש|מידע|צפי, תוהה אם
  `),
  alternative: parseList('או'),
  tag: parseList('או לא'),
  idiom: parseList(`
    מה נשמע|שלומך|שלומכם|שלומכן|העניינים|פתאום|לעזאזל|הקטע|נהיה, מי היה מאמין, מי המציא, מישהו אמר, כמה אפשר, נחשו, איך עבר הזמן
    אתם קולטים|מאמינים|רציניים, אתה רציני|נורמלי, את רצינית, איזה כיף|יופי|חמוד|מתוק, שואל|שואלת בשביל חבר|חברה
    ראיתם|ראיתן|שמעתם|שמעתן מה|כמה|בכמה|איך|איזה
  `),
  rhetorical: parseList(`
    למה, מי אמר|החליט|צריך|עוד|בכלל, עוד מישהו|מישהי, גם אצלכם|אצלכן|לכם|לכן, רק אני|לי|אצלי, איך זה|אפשר|היה|הוא|היא
    מה זה|נסגר|הסיפור|שלום|הולך, ראיתם, ראיתן, שמעתם, זוכרים, זוכרות, ברצינות, באמת, נכון, אה, או משהו|מה
  `),
  suggestion: parseList(`
    מה דעתכם|דעתכן|אומרים|אומרות, אולי, מי בא|באה|בעניין|מצטרף|מצטרפת|איתי|בעד|זורם, בא לכם|לכן|למישהו, מישהו|מישהי רוצה|צריך|צריכה, מקובל, מתאים
    מה|איפה קונים|מזמינים|אוכלים
  `),
  request: parseList(`
    מי|מישהו|מישהי יכול|יכולה|מוכן|מוכנה|מתנדב|מתנדבת|לוקח|לוקחת|מביא|מביאה, תוכל, תוכלי, תוכלו, יש מצב|מתנדב|מתנדבים
  `),
};

/** Openings that show what kind of answer fits. */
export const QUESTION_TYPES = {
  time: parseList('מתי, ממתי, למתי, באיזו|באיזה|איזה|איזו שעה|יום|תאריך, כמה זמן, צפי'),
  amount: parseList('כמה, בכמה, המחיר, הקוד, המספר, מספר, טלפון, מידה'),
  place: parseList('איפה, מאיפה, היכן, לאן, הכתובת'),
  person: parseList('מי, למי, ממי'),
  open: parseList('מה, איך, למה, איזה, איזו, באיזה, המלצה, המלצות'),
};

/** What a later message does for a question. The longest match wins. */
export const ANSWER_CUES = {
  echo: parseList(`
    עוקב, עוקבת, עוקבים, מצטרף|מצטרפת|מצטרפים לשאלה|לבקשה, אשמח|נשמח גם? לדעת|לשמוע, מעניין גם? אותי|אותנו
    גם אותי|אותנו מעניין
    שאלה טובה|מצוינת|מעולה, אותה שאלה, מקפיץ, מקפיצה, הקפצה, רציתי לשאול, תעדכנו|תעדכני|תעדכן אם|אותי|גם
  `),
  ignorance: parseList(`
    אין לי? מושג, לא יודע|יודעת|בטוח|בטוחה|זוכר|זוכרת|מכיר|מכירה|אצלי|אצלנו|אני|שלנו|שלי, אבדוק, אברר, אשאל, נבדוק, בודק, בודקת
    גם אני|אנחנו|אותי|אותנו
  `),
  resolution: parseList(`
    לא משנה|חשוב|רלוונטי|לכאן|לפה, מצאתי, מצאנו, נמצא, נמצאה, נמצאו, הסתדרתי, הסתדרנו, הסתדר, נפתר, עזבו, תתעלמו, ביררתי, טעות בקבוצה
  `),
  thanks: parseList('תודה, מעולה, מושלם, יופי, אחלה, סבבה, הצלת, אה, אוקיי, הבנתי'),
};

/** Openings of an answer. */
export const ANSWER_OPENINGS = {
  polar: parseList(`
    כן, לא, בטח, ברור, בהחלט, כמובן, ממש|עוד|עדיין לא, רק, תמיד, אף פעם, יש, אין, אפשר, אי אפשר, אסור, מותר, כנראה, תלוי, נכון, חיובי
  `),
  statement: parseList('זה, זאת, הוא, היא, הם, לדעתי, נראה|נדמה לי, בדרך כלל, שמעתי, אמרו, בדקתי, שאלתי, לפי'),
  person: parseList('אני, אנחנו, שלי, שלנו, אצלי, אצלנו, לי, לנו, תנסה, תנסי, נסי, תשאל, תשאלי, דבר|דברי עם'),
  /** Opens a new matter, despite its first word. */
  reminder: parseList('לא לשכוח, רק מזכיר|מזכירה|תזכורת'),
  place: parseList('ליד, מול, מאחורי, מתחת, על, אצל, למטה, למעלה, עד, בערך'),
};

/** Openings that make a question of a later clause, or of what follows a preamble, without a question mark. */
export const INTERROGATIVE_OPENINGS = parseList(
  'מתי, עד מתי, איפה, מאיפה, באיזה, באיזו, כמה עולה|זה|זמן, מה עם|קורה, איך',
);

/** Hebrew questions keep the word order of statements. */
export const AUXILIARIES = [];
export const INVERSIONS = [];

/** With one of these, two words make a complete question. */
export const IMPERSONAL_OPENINGS = parseList('צריך, צריכים, חייבים, יש, יהיה, תהיה, יהיו, מותר, מתי, איפה, מי');

/** A question about one of these follows up on the message before it. */
export const THIRD_PERSON = parseList('הוא, היא, הם, זה, זאת, אותם, אותו, אותה');

/** As a whole message, these answer nothing. */
export const COURTESIES = parseList(`
  תודה רבה|לכולם?, נתראה שם?, ביי, חח, חחח, מחכה|מחכים|מחכות כבר|לזה?, איזה כיף|יופי|מרגש, מתרגש|מתרגשת|מתרגשים, וואו
  מהמם, רשמתי, בהצלחה, מזל טוב, כל הכבוד, תהנו|תיהנו, לילה טוב, שבת שלום, חג שמח
`);
