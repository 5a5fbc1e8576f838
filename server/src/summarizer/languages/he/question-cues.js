// Cues that tell a real question from banter, and an answer from any other reply. See text/phrases.js for the syntax.
import { parseList } from '../../text/word-list.js';

/** What a question is like. The longest match wins. */
export const QUESTION_CUES = {
  inquiry: parseList(`
    מישהו|מישהי|מי פה|כאן|במקרה|אולי? יודע|יודעת|מכיר|מכירה|זוכר|זוכרת|ניסה|ניסתה|ממליץ|ממליצה|בדק|בדקה|הבין|הבינה
    יש למישהו|למישהי מושג|המלצה|ניסיון|נסיון|רעיון, למישהו|למישהי יש מושג|המלצה|ניסיון|נסיון|רעיון, מול מי
    יש פה|כאן מישהו|מישהי, למי פונים, שאלה קטנה|קצרה|טיפשית|טכנית|רצינית, יש לי שאלה
    ידוע|יודעים|יודעות כבר? אם|מתי|מה|מי|איפה|כמה|איך, האם, יש המלצה|המלצות
    מישהו|מישהי כבר? צילם|צילמה|קיבל|קיבלה|שמע|שמעה|השתמש|השתמשה|נתקל|נתקלה|הגיש|הגישה|בירר|ביררה
    מישהו|מישהי עשה|עשתה|היה|הייתה|עבד|עבדה|הזמין|הזמינה פעם|כבר|לאחרונה
    מעניין אותי? אם|מתי, אשמח|רציתי|מעניין לדעת|לשאול|להמלצה|להמלצות, יש עדכון|חדש|מידע|צפי, תוהה אם
  `),
  search: parseList(`
    יש למישהו|למישהי, למישהו|למישהי|למי יש, אצל|של מי, חסר|חסרה|שייך|שייכת למישהו|למישהי, למי שייך|שייכת|שייכים
    מישהו|מישהי|מי פה|כאן|במקרה|אולי? ראה|ראתה|לקח|לקחה|מצא|מצאה|איבד|איבדה|שכח|שכחה|השאיר|השאירה
  `),
  alternative: parseList('או'),
  tag: parseList('או לא'),
  idiom: parseList(`
    מה נשמע|שלומך|שלומכם|שלומכן|העניינים|פתאום|לעזאזל|הקטע|נהיה, מי היה מאמין, מי המציא, מישהו אמר, כמה אפשר, נחשו
    איך עבר הזמן
    לאן נעלם|נעלמה|עבר|עברה|ברח|ברחה הזמן|השנה|הקיץ|השבוע|החופש
    אתם קולטים|מאמינים|רציניים, אתה רציני|נורמלי, את רצינית, איזה כיף|יופי|חמוד|מתוק, שואל|שואלת בשביל חבר|חברה
    ראיתם|ראיתן|שמעתם|שמעתן מה|כמה|בכמה|איך|איזה
  `),
  rhetorical: parseList(`
    למה, מי אמר|החליט|צריך|עוד|בכלל, עוד מישהו|מישהי, גם אצלכם|אצלכן|לכם|לכן, רק אני|לי|אצלי, איך זה|אפשר|היה|הוא|היא
    מה זה|נסגר|הסיפור|שלום|הולך, ראיתם, ראיתן, שמעתם, זוכרים, זוכרות, ברצינות, באמת, נכון, אה, או משהו|מה
  `),
  suggestion: parseList(`
    מה דעתכם|דעתכן|אומרים|אומרות, אולי, מי בא|באה|בעניין|מצטרף|מצטרפת|איתי|בעד|זורם, בא לכם|לכן|למישהו
    מישהו|מישהי רוצה|צריך|צריכה, מקובל, מתאים
    מה קונים|מזמינים|אוכלים, איפה אוכלים, כולם|כולן בסדר|סבבה עם
  `),
  request: parseList(`
    מי|מישהו|מישהי יכול|יכולה|מוכן|מוכנה|מתנדב|מתנדבת|לוקח|לוקחת|מביא|מביאה|משיג|משיגה, תוכל, תוכלי, תוכלו
    יש מצב|מתנדב|מתנדבים
  `),
};

export const EXASPERATIONS = parseList('בכלל, תמיד, דווקא, לעזאזל, כל כך|פעם|הזמן, שכבר');

/** Openings that show what kind of answer fits. */
export const QUESTION_TYPES = {
  time: parseList('מתי, ממתי, למתי, באיזו|באיזה|איזה|איזו שעה|יום|תאריך, כמה זמן, צפי'),
  amount: parseList('כמה, בכמה, המחיר, הקוד, המספר, מספר, טלפון, מידה'),
  place: parseList('איפה, מאיפה, היכן, לאן, הכתובת'),
  person: parseList('מי, למי, ממי'),
  open: parseList('מה, איך, למה, איזה, איזו, באיזה, המלצה, המלצות'),
};

export const ADVICE_CUES = parseList(
  'ניסה, ניסתה, ממליץ, ממליצה, המלצה, המלצות, טיפ, טיפים, רעיון, רעיונות, ניסיון, נסיון',
);

/** What a later message does for a question. The longest match wins. */
export const ANSWER_CUES = {
  echo: parseList(`
    עוקב, עוקבת, עוקבים, מצטרף|מצטרפת|מצטרפים לשאלה|לבקשה, אשמח|נשמח גם? לדעת|לשמוע, מעניין גם? אותי|אותנו
    גם אותי|אותנו מעניין
    שאלה|נקודה טובה|מצוינת|מעולה, אותה שאלה, מקפיץ, מקפיצה, הקפצה, רציתי|באתי לשאול, אני? גם תוהה|מחפש|מחפשת
    גם אני|אנחנו תוהה|מחפש|מחפשת|מחפשים, גם אני|אנחנו לא הבנתי|הבנו, תעדכנו|תעדכני|תעדכן אם|אותי|גם
  `),
  ignorance: parseList(`
    אין לי? מושג, לא יודע|יודעת|בטוח|בטוחה|זוכר|זוכרת|מכיר|מכירה|אצלי|אצלנו|אני|שלנו|שלי, אבדוק, אברר, אשאל, נבדוק, בודק
    בודקת
    גם אני|אנחנו|אותי|אותנו, לא ראיתי|שמעתי, אין לי שמץ, הלוואי שידעתי|וידעתי, מברר, מבררת, גם לי לא|אין, ידע, תדע
    מקווה, הלוואי, לא סליחה|מצטער|מצטערת|סורי
  `),
  guess: parseList('נראה|נדמה לי, לדעתי, כנראה, בדרך כלל, אבל תנסה|תנסי|אולי'),
  resolution: parseList(`
    לא משנה|חשוב|רלוונטי|לכאן|לפה, מצאתי, מצאנו, נמצא, נמצאה, נמצאו, הסתדרתי, הסתדרנו, הסתדר, נפתר, עזבו, תתעלמו, ביררתי
    טעות בקבוצה
  `),
  thanks: parseList('תודה, מעולה, מושלם, יופי, אחלה, סבבה, הצלת, מלך, מלכה, אלוף, אלופה, תותח, אה, אוקיי, הבנתי'),
};

/** Openings of an answer. */
export const ANSWER_OPENINGS = {
  polar: parseList(`
    כן, לא, בטח, ברור, בהחלט, כמובן, ממש|עוד|עדיין לא, תמיד, אף פעם, בשמחה, בכיף, כרגיל, אפשר, אי אפשר, אסור, מותר
    כנראה, תלוי, נכון, חיובי
  `),
  existential: parseList('יש, אין, רק, גם'),
  statement: parseList('זה, זאת, הוא, היא, הם, לדעתי, נראה|נדמה לי, בדרך כלל, שמעתי, אמרו, בדקתי, שאלתי, לפי'),
  person: parseList('אני, אנחנו, שלי, שלנו, אצלי, אצלנו, לי, לנו'),
  advice: parseList('תנסה, תנסי, נסי, תשאל, תשאלי, דבר|דברי עם, יש אחד|אחת, בוא, בואי, קח, קחי, תיקח, תקחי'),
  /** Opens a new matter, despite its first word. */
  reminder: parseList('לא לשכוח, רק מזכיר|מזכירה|תזכורת'),
  place: parseList('ליד, מול, מאחורי, מאחורה, מהצד, מתחת, על, אצל, למטה, למעלה, עד, בערך'),
};

/** These say yes or no at the end of a short reply. */
export const POLAR_ENDINGS = parseList('כן, לא');

/** Openings of a message that brings the answer from outside the chat. */
export const REPORT_OPENINGS = parseList(`
  שאלתי, בדקתי, ביררתי, התקשרתי, דיברתי, חזרו|חזר|חזרה אליי, ענו|ענה|ענתה|אמרו לי, קיבלתי תשובה, מסתבר, לשאלתך, לשאלה של
`);

/** Openings that make a question of a later clause, or of what follows a preamble, without a question mark. */
export const INTERROGATIVE_OPENINGS = parseList(
  'מתי, עד מתי, איפה, מאיפה, באיזה, באיזו, איזה|איזו שעה|קומה|שער|טרמינל|חדר|אולם|כניסה|מגרש|מידה, כמה עולה|זה|זמן, מה עם|קורה, איך',
);

/** Hebrew questions keep the word order of statements. */
export const AUXILIARIES = [];
export const INVERSIONS = [];
export const AMBIGUOUS_INVERSIONS = { pronoun: [], determiner: [] };

/** With one of these, two words make a complete question. */
export const IMPERSONAL_OPENINGS = parseList('צריך, צריכים, חייבים, יש, יהיה, תהיה, יהיו, מותר');

/** A yes-or-no question with one of these reacts to what was just said. */
export const SURPRISED_OPENINGS = parseList('אין, לא');

/** A question about one of these follows up on the message before it. */
export const THIRD_PERSON = parseList('הוא, היא, הם, זה, זאת, אותם, אותו, אותה');

/** A message of only these, names and emoji answers nothing. */
export const COURTESIES = parseList(`
  המון? תודה רבה|לכולם|לך|ענקית?, תודה ששאלת, נתראה שם|מחר?, ביי, חח, חחח
  מחכה|מחכים|מחכות כבר|לזה?, איזה כיף|יופי|מרגש|באסה, מתרגש|מתרגשת|מתרגשים, וואו, וואי, אוי לא?, אמאלה, אלוף, אלופה
  מהמם, מקסים, מדהים, מעולה|אחלה|סבבה תודה, רשמתי, בהצלחה, מזל טוב, כל הכבוד, תהנו|תיהנו, לילה|בוקר|שבוע טוב, שבת שלום
  חג שמח, רפואה שלמה, אנחנו? נגיע|מגיעים|באים
`);

export const GRATITUDE_OPENINGS = parseList('תודה רבה|ענקית? על');

export const ANSWER_EMOJI = [];

/** Words by which a reply refers to the question or turns to the asker. */
export const BACK_REFERENCES = parseList(`
  אותו, אותה, אותם, כזה, כזאת, אחד, אחת, שניהם, לך, אלייך, אליך, שלך, בוא, בואי, אצלי, אצלנו, כרגיל, כמו תמיד, בשמחה
  בכיף, אל
`);

/** Words by which a short reply owns up to what a question looks for, or brings it. */
export const CLAIMS = parseList('סליחה, סורי, אופס, יורד, יורדת, רץ, רצה, מזיז, מזיזה');

export const NUMBER_WORDS = parseList(`
  שניים, שתיים, שלוש, שלושה, ארבע, ארבעה, חמש, חמישה, שש, שישה, שבע, שמונה, תשע, עשר, עשרה, עשרים, שלושים, ארבעים
  חמישים
  מאה, מאתיים, אלף, חינם, בחינם, שעתיים, יומיים
`);

/** Words that say roughly when, and that make no date. */
export const TIME_WORDS = parseList(`
  בינואר, בפברואר, במרץ, באפריל, במאי, ביוני, ביולי, באוגוסט, בספטמבר, באוקטובר, בנובמבר, בדצמבר, בקיץ, בחורף, באביב
  בקרוב, בדרך כלל, בסוף, בתחילת, אחרי, לפני
`);

/** Words that say where something is. */
export const WHEREABOUTS = parseList('אצלי, אצלנו, ליד, מאחורי, מתחת, באבידות, במזכירות, למטה, למעלה, בוא, בואי');

/** Words of a question about rules and arrangements, which is seldom a joke. */
export const PRACTICAL_CUES = parseList(`
  מותר, אישור, צריך, שצריך, צריכים, חייבים, חובה, אמורים, יכולים, כלול, כולל, מכסה, מתקיים, מתקיימת, יהיה, תהיה, יהיו
  יש שם
  הבא, הבאה, השנה, חניה, חנייה, נגיש, החזר, הנחה, רישום, הרישום, הרשמה, ההרשמה, להירשם, בתשלום, במזומן, קבלה
  קבלות, ביטוח, הביטוח, רישיון, היתר, זכאי, זכאית, זכאים, זכאיות, תקף, בתוקף, הנחת, פיקדון, להגיש, מגישים, הסעה, רשות, אפשרות
  פועל, פועלת, נפתח, נפתחת, אפשר להביא|לבוא|לקבל|לשלם|להצטרף|לבטל|להחליף
`);

export const UNSPECIFIED_ADDRESSEES = parseList('מישהו, מישהי, למישהו, למישהי');

/** Words by which a message tells its own news. */
export const NEWS_CUES = parseList(
  'העברתי, שילמתי, אגב, עכשיו, הרגע, היום, הבוקר, אתמול, מזכירה, מזכיר, תזכורת, הבן|הבת|הקטן|הקטנה|הקטנים|הילד|הילדים שלי, בעלי, אשתי',
);

/** Openings that only lead to the question, beyond PREAMBLES. */
export const LEAD_INS = parseList(`
  אם כבר, סתם? מתוך סקרנות, רק לוודא|מוודא|מוודאת, סליחה? אם פספסתי, סליחה? אם כבר שאלו|נשאל, תזכירו לי
  סליחה? על הבורות|החפירה
`);

/** Nouns that ask for a detail on their own: "כתובת?". */
export const DETAIL_NOUNS = parseList(
  'במזומן, בביט, בפייבוקס, אחים, קוד לבוש, כתובת, מיקום, מחיר, עלות, חניה, חנייה, קישור, לינק, שעה, שעת סיום|התחלה|חזרה',
);

/** A short question with one of these is about the event or the task that was just announced. */
export const LOGISTICS_WORDS = {
  todo: parseList('לשלם, משלמים, להעביר, מעבירים, במזומן, בביט, בפייבוקס, באשראי, קישור, לינק, כמה'),
  event: parseList(`
  חניה, חנייה, לחנות, חונים, אחים, ילדים, הורים, בני|בנות|בן|בת זוג, כלבים, מוזמנים, להביא, מביאים, ללבוש, לובשים
  תלבושת, לבוש
  עולה, מחיר, עלות, כרטיסים, להירשם, אוכל, כיבוד, כלול, כולל, מתחיל, מתחילים, נגמר, מסתיים
  מסיימים, חוזרים, יוצאים, נפגשים, כתובת, הכתובת, מיקום, כניסה, שער, חדר, טרמינל, מגרש, גשם, נגיש, הסעה, חובה, בזום
`),
};

export const SUBJECT_PREDICATES = parseList('מתחיל, מתחילים, נגמר, מסתיים, מסיימים, עולה, מחיר, עלות, לשלם|משלמים על');

export const EVENT_PARTS = parseList('האירוע, המופע, האוטובוס, ההסעה, הכניסה, כרטיס, הכרטיס');

/** These refer to a thing or a place that was mentioned before, unless a noun precedes them. */
export const ANAPHORS = {
  thing: parseList('זה, לזה, בזה, שזה, הוא, היא, הם, הן, להם, אותו, אותה, אותם'),
  place: parseList('שם, לשם, משם'),
  none: parseList('מה|מי|איך זה, שם של'),
};
