import { parseList } from '../../text/word-list.js';

/** Words that come before the name in a contact's display name. */
export const NAME_TITLES = parseList('דוד, דודה, סבא, סבתא, דר, הרב, המורה, הגננת, המאמן, המאמנת, גברת, מר, משפחת');

/** Words that end the name in a display name, as in "מיכל אמא של נועם". */
export const NAME_DESCRIPTORS = parseList(`
  אמא, אבא, אימא, של, ועד, דירה, קומה, בית, הגננת, גננת, סייעת, המורה, מורה, המחנכת, מחנכת, המאמן, מאמן, המאמנת
  גזבר, גזברית, מזכירות, מזכירה, רכז, רכזת, מדריך, מדריכה, השכן, השכנה, שכן, שכנה, עבודה, יור, מנהל, מנהלת
`);

/** Names for one person, beyond those that differ only by an ending. */
export const NICKNAME_GROUPS = parseList(`
  אמא אימא אמוש אימוש מאמא, אבא אבוש פאפא, סבתא סבתוש, יוסף יוסי, אברהם אבי, יצחק איציק צחי, יעקב קובי, מרדכי מוטי, משה מושיק מוישה
  שלמה שלומי, רפאל רפי, גבריאל גבי, בנימין בני, אליהו אלי, שמואל שמוליק, דוד דודו דודי, אסתר אתי אסתי, שושנה שוש שושי
  ציפורה ציפי, רבקה ריקי, מרים מירי, רחל רחלי חלי, יהונתן יונתן יוני, מיכאל מיקי, מנחם מני, אפרים אפי, יחזקאל חזי
`);
