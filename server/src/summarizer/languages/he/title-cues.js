// The words that decide what the title of a to-do keeps, replaces and adds. See text/phrases.js for the syntax.
import { parseList } from '../../text/word-list.js';

/** Words that start a remark after the task. */
export const REMARK_OPENINGS = parseList(`
  זה ממש|מאוד? יציל|יעזור|יקל|חשוב|דחוף, ויהיה, ויהיו, ותהיה, וגמרנו, וזהו, וסיימנו, תודה, כמו תמיד|שנה|בשנה|שסיכמנו|שצריך
  כרגיל, ואעדכן, ומעדכן, ומעדכנת, ואחזור אליכם|אליכן|אליך|אלייך, סליחה, סורי, ליתר ביטחון
`);

/** Words that show the start of a clause inside an object, so that its verb was misread. */
export const CLAUSE_SIGNS = [];

/** Words that only say when or how gladly, in addition to TITLE_NOISE. */
export const ADVERBIALS = parseList('ממני, אצלך, לאותו יום|ערב, לכל המאוחר, לא יאוחר, בהזדמנות, תכף, איתכם, בדיוק');

/** Hebrew has more of them as prefixes. */
export const PREPOSITIONS = parseList(`
  אל, על, עם, אצל, דרך, ליד, אחרי, לפני, עד, בשביל, עבור, מול, בלי, בין, לגבי, בעניין, של, אונליין, מראש, הביתה, מחדש
  נגד, לכבוד, לקראת, בגלל, מתחת, מאחורי, בתוך
`);

/** Words after which a noun is a place, and not what a pronoun stands for. */
export const PLACE_PREPOSITIONS = parseList('ליד, אצל, מול');

/** Words that can stand between a verb and its object. */
export const PARTICLES = parseList('לי, לו, לה, להם, להן, אליי, אלי, לכולם, לכולנו, לכולן');

/** Pronouns, by the nouns that they agree with. */
export const PRONOUN_CLASSES = {
  thing: [],
  // These also stand for a plural.
  anyThing: parseList('את|על? זה, בזה, לזה, משהו'),
  man: [],
  woman: [],
  masculine: parseList('אותו, לו, בו, עליו, אליו, איתו, אחד'),
  feminine: parseList('אותה, לה, בה, עליה, אליה, איתה, אחת'),
  plural: parseList('אותם, אותן, להם, בהם, עליהם, כאלה'),
};

/** Pronouns that stand for whoever is spoken to or dealt with, whatever the verb. */
export const COUNTERPART_PRONOUNS = parseList('איתו, איתה, איתם, אליו, אליה, אליהם, לו, לה, להם');

/** Words that point to something outside the title. */
export const OUTWARD_REFERENCES = parseList(`
  אותנו, אתכם, כולנו, הוא, היא, הם, הן, מולו, מולה, מולם, אצלו, אצלה, אצלם, ממנו, ממנה, מהם, לשם
`);

/** Words that point to the event that a message is about. */
export const OCCASION_REFERENCES = parseList('בשביל זה, לשם|לצורך כך');

/** Words that count a noun, and so leave it out when none follows: "עוד שניים". */
export const QUANTITIES = parseList('אחד, אחת, שניים, שתיים, שלושה, שלוש, ארבעה, ארבע, חמישה, חמש, חדשים, חדשות');

/** Relatives whom a family calls by their role, as if it were a name. */
export const FAMILY_NAMES = {
  man: parseList('אבא, לאבא, שאבא, סבא, לסבא, שסבא, דדושקה'),
  woman: parseList('אמא, לאמא, שאמא, סבתא, לסבתא, שסבתא, בבושקה, לבבושקה'),
};

/** Openings of a message that say nothing about its task. */
export const GREETINGS = parseList(`
  בוקר|ערב|שבוע|חודש טוב|אור, צהריים טובים, שבת שלום, חג שמח, שנה טובה, ברוכים הבאים|השבים, סליחה על החפירה|ההפרעה|השעה
  הורים|שכנים|דיירים|חברים|תושבים יקרים|אהובים, אמהות|משפחות|חברות יקרות, תזכורת קטנה|חשובה|אחרונה
`);

/** Nouns that only label the number after them: "מידה 10". */
export const MEASURES = parseList('מידה, במידה, גיל, לגיל, מספר, גודל');

export const HONORIFICS = parseList('מר, גברת, דר, דוקטור, הרב, דודה');

/** Words that describe a noun from after it, and are no part of its phrase: "הקפיץ הלך", "קפוצ'ון לקח". */
export const PREDICATES = parseList(`
  הלך, הלכה, הגיע, הגיעה, התקלקל, התקלקלה, התפרק, התפרקה, הסתיים, הסתיימה, התחיל, התחילה, הוחלט, הוכרע, לקח, לקחה
  ניצח, ניצחה, נגמר, נגמרה, נשבר, נשברה, נשרף, נשרפה, נפל, נפלה, פג, פגי, יצא, יצאה, עולה, עלה, מוכן, מוכנה, מוכנים
  סגור, סגורה, פתוח, פתוחה, שבור, שבורה, שרוף, שרופה, מקולקל, מקולקלת, נוזל, דולף, חסר, חסרה, חסרים, השנה, החודש
  הערב, הלילה, הבוקר, הביתה, דרך, זמן, הנה, לדעת, חובה, אומר, אומרת, כתוב, הפסיק, הפסיקה, הסכים, הסכימה, שבוע, חודש
  שנה, שעה, די, עובד, עובדת, עובדים, תקוע, תקועה, גמור, גמורה, גמורים, הכניס, הכניסה, חדש, חדשה, מיותר, מיותרת, נגד, לכבוד, לקראת
`);

/** Words that report a fault, which a task soon after is likely to be about. */
export const FAULTS = parseList(`
  שבור, שבורה, נשבר, נשברה, נוזל, נוזלת, דולף, דולפת, מטפטף, מטפטפת, תקוע, תקועה, נתקע, נתקעה, סתום, סתומה, סדוק
  שרוף, שרופה, נשרף, נשרפה, מקולקל, מקולקלת, התקלקל, התקלקלה, תקול, תקולה, רופף, מתנדנד, הוצף, מוצף, כינים
  לא עובד|עובדת|נסגר|נסגרת|ננעל|ננעלת|נדלק|נדלקת, הפסיק|הפסיקה לעבוד
`);

/** Words after which a noun is a unit or a description, and names nothing. */
export const DESCRIPTION_OPENINGS = parseList('מכל, לכל, אתה');

/** Words between a payment and what it is for. */
export const PURPOSE_PREPOSITIONS = parseList('על, עבור, בשביל, לטובת');

/** Words that join a noun to the noun that completes it: "הביקורת של סבתא". */
export const COMPLEMENT_PREPOSITIONS = ['של'];

/** Words that announce a list without naming it. */
export const LIST_OPENINGS = parseList('אני? פותח|פותחת|מצרף|מצרפת|עושה|עושים רשימת?, הנה, להלן');

/** Verbs by what their object can be. */
export const OBJECT_CLASSES = {
  none: parseList('להתנדב, לנהוג, להתחלף, לקפוץ, לסגור עם|מול'),
  passenger: parseList('להסיע, ללוות, להטיס, להשכיב, לסרק'),
  counterpart: parseList(`
    להתקשר, לצלצל, לטלפן, לדבר, לשוחח, לשאול, לתזכר, ליידע, להודיע, לסמס, להתייעץ, לשכנע, לנדנד, להתמקח, להתכתב
  `),
  booking: parseList('לשריין, לתאם, לקבוע, לכרטס'),
  document: parseList('לחתום, להחתים, להגיש, לסרוק, להדפיס, לכתוב, לנסח, להקליד, לתרגם, להגיה'),
  food: parseList('לאפות, לבשל, לטגן, לקצוץ, לתבל, לקלף'),
  fixture: parseList('לתקן, להתקין, להרכיב, לפרק, לצבוע, לכבס, לשטוף, לנקות, לחזק, לאטום'),
};

/** Verbs that only take a task on, and do not say what is to be done. */
export const LIGHT_VERBS = parseList('לעשות, לקחת, לטפל, לדאוג, לארגן');
