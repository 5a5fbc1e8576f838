// The words from which the title of a topic is built, besides the nouns of topic-subjects.js and task-nouns.js.
import { parseList } from '../../text/word-list.js';

/** Nouns that can head a title but belong to no one subject. Prefixed forms, plurals and construct forms match too. */
export const NOUNS = parseList(`
  מאמן, מדריך, מדריכה, מתכונת, נשף, מחזור, סיום, תיכון, אוניברסיטה, שיעור, ספר, תרגיל
  לובי, כניסה, יציאה, מסדרון, מרתף, מטבח, סלון, מרפסת, שירותים, חדר, דירה, כיכר, פארק, חורשה, יער
  קיבוץ, מושב, יישוב, תחנה, מעבר, חלקה, חממה, מחסן, משרד, אולם, ואדי, ים, אגם, מדבר, ריח, עשן, שריפה, נזק, תקלה, תאונה, הפסקה
  סגירה, חסימה, איחור, עיכוב, עוקץ, שמועה, ליקוי, סדק, עבודה, חוק, איסור, עיצוב, יצירה, תערוכה, מדעים, מתמטיקה, אנגלית
  כדורגל, כדורסל, שחייה, שחיה, גודו, מחול, שחמט, חופש, פעילות, שייט, נסיעה, מסיק, קטיף, עשבים, ציפור
  דבורים, חיות, שן, שיניים, שיער, תספורת, ראייה, שמיעה, דם, צנתור, דיאטה, טלפון, נייד, מסך, קליטה
  הלוואה, עלות, הצעה, הנחה, קלפים, סטיקרים, דגם, חולים, בטיחות, התפתחות, דייר, מוזמנים, דייט
`);

/** Nouns for the people and setting of any group, which can only complete another noun: "ערב הורים", "מתנה לילדים". */
export const GENERAL_NOUNS = parseList(`
  ערב, בוקר, יום, ילד, ילדה, בנים, בנות, הורים, מבוגרים, משפחה, אמא, אבא, סבתא, סבא, שכנים, בית, קבוצה, מחיר, זמן, סוף, שנה
  כיתה, שכבה, גן, מורה, מחנכת, צוות, ועד, ועדה, מועדון, מתנס, איגוד, עירייה, מועצה, בניין, רחוב, שכונה, בעל, עונה, סמסטר
`);

/** Adjectives that tell one thing from another, unlike those that only judge it ("מהמם"). Each inflection matches. */
export const ADJECTIVES = parseList(`
  חדש, ישן, שנתי, שבועי, חודשי, כיתתי, שכבתי, שכונתי, משפחתי, קבוצתי, קהילתי, ארצי, אזורי, עירוני, ציבורי, פרטי, משותף
  רפואי, משפטי, חשמלי, טכני, כללי, מיוחד, נוסף, ראשי, מרכזי, אחורי, קדמי, צדדי, זמני, קבוע, סיעודי, לאומי, חגיגי, אבוד
  שבור, תקוע, שרוף, חסום, מקולקל, משוטט, נטוש, אלקטרוני, לילי, חורפי, מוגן, רשמי, מסודר, דיגיטלי
  אחיד, קטן, גדול, מודפס, מוקדם, מאוחר
`);

/** Phrases in which a noun does not name a thing. */
export const IDIOMS = parseList(`
  על הפנים|הדרך|הכיפאק, סוף הדרך, חבל על הזמן, ים זמן|כסף|אנשים|עבודה, אוכל|אוכלת סרט|סרטים, סרט רע, בלי עין הרע
  ידי זהב, סימן שאלה|טוב, עבודה יפה|טובה
`);

export const CHOICE_WORDS = parseList('או');

/** The title of a thread that makes a choice. */
export const CHOICE_TEMPLATES = {
  options: (first, second) => `${first} או ${second}`,
  subject: (noun) => `בחירת ${noun}`,
};

/** The title of a thread that uses several words of one subject of topic-subjects.js and repeats none of them. */
export const SUBJECT_TITLES = {
  gift: 'המתנה',
  baby: 'ענייני תינוקות',
  meal: 'אוכל וארוחות',
  lodging: 'מקום לינה',
  flight: 'סידורי הטיסה',
  transport: 'סידורי הסעה',
  road: 'כבישים ותנועה',
  car: 'ענייני רכב',
  money: 'עלויות ותשלומים',
  tenancy: 'שכירות ודיור',
  plumbing: 'תקלות אינסטלציה',
  security: 'ביטחון ושמירה',
  cleaning: 'הניקיון',
  health: 'ענייני בריאות',
  illness: 'מחלות וטיפול',
  schoolwork: 'לימודים ומבחנים',
  clothing: 'בגדים ותלבושות',
  competition: 'המשחק',
  weather: 'מזג האוויר',
  screen: 'סדרות וסרטים',
  sleep: 'בעיות שינה',
  employment: 'ענייני עבודה',
  military: 'השירות הצבאי',
};

/** Words after which a noun says where or how something happened, rather than what. The prefixes ב and מ do so too. */
export const CIRCUMSTANCE_PREPOSITIONS = parseList('ליד, מול, בתוך, מאחורי, מעל, אצל, כמו, אחרי, לפני, מאז');
