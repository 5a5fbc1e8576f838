// The words inside the description of a task.
import { parseList } from '../../text/word-list.js';

/** Words that a title loses together with the date after them. */
export const DATE_PREPOSITIONS = parseList('ב, ל, ה, מ, עוד, כבר, של, בשעה, בסביבות, לקראת, החל, במהלך');

/** Words that start a reason, a condition or an aside, and so end the description. */
export const ACTION_TERMINATORS = parseList(`
  אם, כדי, בגלל, כאשר, ברגע, איך, שלא, שיהיה, שיהיו, שנוכל, שאוכל, שנדע, שאדע, שזה, שאף, אני, אנחנו, הוא, היא, יש
  אין, ואז, ואל, אל תדאגו|תדאג|תדאגי|תשכחו, חח, גם ככה, בכל מקרה, ממילא, על הדרך
  בדרך חזרה|הביתה|מהעבודה|לעבודה, אחרי העבודה|עבודה, מבטיח, מבטיחה, בלי נדר
  מי יכול|יכולה|מתנדב|לוקח|לוקחת|על|עוד|איתי, טוב, בסדר, סבבה, אף אחד, מישהו, מישהי, שמישהו, זה לא|יהיה|רק|כולל
  תודה רבה|מראש|לכם|לכולם, ותודה, למי שלא|שעוד|ששאל|שרוצה, לא משחק|יוצא|עולה|נכנס|משתתף|יוכל
`);

/** Words that start what is to be asked or checked. */
export const COMPLEMENTIZERS = parseList('אם, האם, מי, כמה');

/** Words that a title leaves out. */
export const TITLE_NOISE = parseList(`
  בבקשה, נא, גם, רק, כבר, עכשיו, דחוף, בהקדם, אולי, בכיף, בשמחה, בעצמי, לנו, לכם, לכן, לך, כולם, שוב, פה, לפה, כאן
  כמובן, ברצון רב?, יום לפני|אחרי, על הבוקר, מכולם, מכם, מכל משפחה|אחד|אחת|ילד|הורה, ממך, במקומי, במקומך, לעצמה
  לעצמו, בינתיים, לכל שחקן|תלמיד|חניך|משתתף, ערב לפני, באותו יום|בוקר|ערב, עד אז, לפני זה, שלפני, על עצמו|עצמה, אתה
  השבוע, עדיין, במקומו, במקומה, פליז, עוד היום, מכולכם, מכולן, בעצם, מתישהו, נכון, לכל ילד, במקום זה
`);

/** Words that cannot end a title. */
export const DANGLING_WORDS = parseList(`
  לגבי, בעניין, את, של, על, עם, עד, או, ו, ב, ל, ה, מ, לפני, אחרי, אל, כל, עוד, זה, לא, לכל, כולל, מול, אצל, בשביל, ליד, כמו, ולא
`);

/** Objects that stand for something said earlier. */
export const PRONOUNS = parseList(
  'את|על? זה, אותו, אותה, אותם, אותן, בזה, בו, בה, בהם, עליה, לזה, משהו, את שלנו|שלי, אליהם, איתם, אליו, אליה, איתו, איתה, עליו, עליהם',
);

/** Words that stand for something said earlier unless a noun follows. */
export const DEMONSTRATIVES = parseList('אחד, אחת, כזה, כאלה');

export const SENDER_PRONOUNS = parseList('לי, אליי, אלי');

export const RELATIVES = parseList('אמא, אבא, סבא, סבתא, דודה, ההורים, לאמא, לאבא, לסבא, לסבתא');

/** Words that start a noun phrase. */
export const DETERMINERS = parseList(
  `
  את, לגבי, בעניין, יש, אין, צריך, חסר, חסרים, למישהו|למישהי|למי יש, יש למישהו|למישהי|לי|לנו|גם
  דורש, דורשת, דורשים, צריכה, צריכים, חסרה, חסרות
`,
);

export const CONJUNCTIONS = parseList('וגם, ואז, ואחר כך');

/** Units that make the number beside them an amount of money. */
export const CURRENCIES = parseList('שח, שקל, שקלים, יורו, דולר, אירו');

/** Words that make the number after them an amount of money. */
export const SUM_NAMES = parseList('דמי השתתפות|חבר|ועד|הרשמה|רישום, מקדמה|המקדמה|יתרה|היתרה|עלות|העלות של?, בסך');

/** Expressions that look like an action and are not one. A verb stands for all its inflections. */
export const IDIOMS = parseList(`
  לשים לב, לעשות חיים|טובה|כיף|סדר|רושם, לשמור על עצמך|עצמכם|עצמכן, לקחת בחשבון|אוויר|זמן, לתת צאנס|לזה|בראש
  לנהוג|לנסוע בזהירות|לאט, לשמור על שקט|השקט|קשר|הסדר|כבוד|הניקיון|ניקיון, להביא לי קפה|יין|שוקולד
  למסור דש|לו|לה, לעדכן אותי|אותנו|אתכם, לשלוח חיבוק|נשיקות|אהבה, לפנות אליי|אלי, לדבר איתי, להרים ידיים|כוסית
  לעבור לגור|דירה, לראות, לשמוע, לחשוב, להפסיק, לחכות, להמשיך, לאכול, לשתות, למכור, להסתכל, לספר, לקבל
  להחזיק אצבעות|מעמד, להיות בסדר|בקשר|חזקה|חזק|בריאים|בריא|טוב|כיף|למטה|בחוץ|זמין|זמינה|בחול|בעבודה, לסמן וי, להביא את עצמי, להביא מצב רוח, לקחת חלק
  להגיע באיחור, לרשום אותי, לקחת יום? חופש, לתת לכם|לכן עד, לעשות חשבון|צחוק
  לתת מזומן|צק, להביא תירוצים|תיאבון|אנרגיות|חיוך
`);

/** Words that tell members how to fill in a list, rather than what it is for. */
export const LIST_INSTRUCTIONS = parseList(
  'תעתיקו, העתיקו, להעתיק, תוסיפו, הוסיפו, מוסיף, להוסיף, תשתבצו, השתבצו, תמלאו, תרשמו',
);

/** What the author of a list writes for their own name. */
export const SELF_NAMES = parseList('אני, אנחנו');

/** Words before the name with which a writer signs a message. */
export const SIGN_OFFS = parseList('בברכה, תודה רבה|מראש?, בתודה, שלכם, באהבה, בכבוד רב');

/** What a list says in place of a name. */
export const OPEN_SLOT_WORDS = parseList('עוד|עדיין? אין עדיין?, עדיין? פנוי|פתוח|חסר, מי, מישהו|מישהי');

/** Words after which an amount is a report or a penalty, and not a request to pay. */
export const PAST_AMOUNT_CUES = parseList('נשאר, נשארו, נותרו, עלה, עלתה, עלו, יצא, חסכנו, יוסיף, קנס');

/** Words after which a verb has no direct object. Hebrew has more of them as prefixes. */
export const ADVERBIAL_OPENINGS = parseList('אצל, עם, דרך, ליד, אחרי, לפני, עד, בשביל, מול, אונליין, מראש');

/** Words after a weekday that make it the one before an event. */
export const PRECEDING_WORDS = ['שלפני'];

/** Words above a list of bare things that make each a task for one member. */
export const SIGN_UP_HEADINGS = parseList(`
  חלוקה, חלוקת, שפתוח, עדיין פתוח, נשאר, שנשאר, שחסר, מי לוקח|לוקחת|מביא|מביאה מה, תשתבצו, השתבצו, תבחרו, תוסיפו שם
  תפקידים, רשימה
`);

/** Compounds whose last word would otherwise end a description. */
export const COMPOUNDS = [
  'צק|הצק אין',
  'פרשת|לפרשת|בפרשת השבוע',
  'בעל פה',
  'שבת|לשבת|בשבת כיתה|חתן|ארגון|אולפנה|ישיבה|שכבה|סניף',
  'טופס|לטופס 17|101|106',
  'מילות|מילת|מכתב|מכתבי|כרטיס|כרטיסי|מתנת|שי|נאום|זר תודה',
];

/** Words that make the event after them a deadline. */
export const DEADLINE_PREPOSITIONS = parseList('עד, לפני');

/** Actions that begin like one of IDIOMS, by their verb category. */
export const IDIOM_EXCEPTIONS = {
  contact: parseList('לחזור אליהם|אליו|אליה, להיפגש עם'),
  bring: [],
  prepare: parseList('להרים מצגת|סרטון|אתר|טופס|טבלה, לפתוח פייבוקס|קבוצה|קבוצת|סקר|טבלה'),
  book: [],
  register: [],
  check: parseList(`
    להסתכל על זה, לקבל הצעה|הצעת|הצעות|אישור, ללמוד|להתכונן למבחן|לבוחן|למבדק|להכתבה
  `),
  handle: parseList(`
    לחכות לטכנאי|לשליח, לעשות סדר במחסן|במקלט, לשבת על, להישאר עם הילדים|סבא|סבתא|אמא|אבא
  `),
};

/** Words that make names by day a rota. */
export const ROTA_HEADINGS = parseList('תורנות, תורנויות, התורנויות, תורנים, תורני, סבב, סידור, חלוקה, משמרות');

/** Headings under which names by day are no tasks. */
export const NON_TASK_HEADINGS = parseList('ימי הולדת|ההולדת|חופש, חופשות, היעדרויות, נחיתות');

/** Words that `findDates` does not read as a weekday on their own, by that weekday. */
export const AMBIGUOUS_WEEKDAYS = { Sunday: ['ראשון|בראשון'], Monday: ['שני|בשני'], Wednesday: [], Saturday: ['שבת'] };

/** Nouns that belong to their verb, so that the object follows them: "ליצור קשר איתו". */
export const VERB_COMPLEMENTS = parseList('קשר, אחריות');
