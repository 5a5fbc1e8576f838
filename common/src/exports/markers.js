// The strings that WhatsApp itself writes into an export, without direction marks. `*` stands for text within a line.

export const ENCRYPTION_NOTICES = [
  'Messages and calls are end-to-end encrypted.*',
  'Messages to this group are now secured with end-to-end encryption.*',
  'ההודעות והשיחות מוצפנות מקצה לקצה*',
];

/** Whole bodies that carry nothing a member wrote, on any platform. */
export const EMPTY_BODIES = [
  'null',
  'This message was deleted',
  'This message was deleted by admin *',
  'You deleted this message',
  'You deleted this message as admin',
  'You received a view once message.*',
  'You sent a view once message.*',
  'Waiting for this message',
  'Waiting for this message. This may take a while*',
  'Missed voice call',
  'Missed video call',
  'ההודעה הזו נמחקה',
  'הודעה זו נמחקה',
  'מחקת את ההודעה הזו',
  'מחקת הודעה זו',
  'ההודעה נמחקה על ידי *, מנהל/ת הקבוצה',
  'בהמתנה להודעה זו',
  'בהמתנה להודעה זו.*',
];

/** Endings of the timer notices, which on Android have a sender and no direction mark. */
export const TIMER_NOTICE_ENDINGS = ['. Change timer', '. Change timer.', '. Tap to change.', '. לשינוי הטיימר'];

/** Phrases that show the text before a colon to be part of a notice rather than a sender. */
export const SENDERLESS_NOTICE_PHRASES = [
  ' created group ',
  ' created the group ',
  ' changed the group ',
  ' changed the subject ',
  ' changed the settings',
  ' changed this group',
  ' added ',
  ' removed ',
  ' in the community',
  'הקבוצה "',
  'שינית את ',
  'צירף/ה את ',
  'צירפת את ',
  ' על ידי ',
];

/**
 * Hebrew iOS notices. Their leading right-to-left mark does not identify them, because dictated and pasted messages
 * start with the same mark.
 */
export const RIGHT_TO_LEFT_NOTICES = [
  'הקבוצה "*" נוצרה על ידי *',
  'יצרת את הקבוצה*',
  '* יצר/ה את הקבוצה*',
  '* צירף/ה *',
  'צורפת על ידי *',
  'צירפת את *.',
  '* צורפו.',
  '* צורף/ה*',
  '* הצטרף/ה *',
  'הצטרפת לקבוצה באמצעות *',
  '* יצא/ה',
  '* יצא/ה מהקבוצה',
  '* יצא/ה מהקהילה',
  '* עזב/ה',
  '* עזב/ה את הקבוצה',
  'יצאת מהקבוצה',
  '* הוסר/ה*',
  '* הסיר/ה *',
  'הסרת את *.',
  '* שינה/תה *',
  'שם הקבוצה * על ידי *',
  'תמונת הקבוצה * על ידי *',
  'תיאור הקבוצה * על ידי *',
  'הגדרות הקבוצה שונו על ידי *',
  'שינית את * הקבוצה*',
  'הקבוצה עכשיו בניהולך',
  'הודעה הוצמדה על ידי *',
  'הצמדְת הודעה',
  'הצמדת הודעה',
  'ההודעות הנעלמות * על ידי *',
  'הטיימר של ההודעות עודכן *',
  'כיבית את ההודעות הנעלמות*',
  'הפעלת את ההודעות הנעלמות*',
  'עדכנת את הגדרות הטיימר*',
  'קוד האבטחה * השתנה*',
  'מספר הטלפון של * השתנה*',
  'שיחה קולית',
  'שיחה קולית, *',
  'שיחה קולית שלא נענתה*',
  'שיחת וידאו',
  'שיחת וידאו, *',
  'שיחת וידאו שלא נענתה*',
  'הוספת אפשרות לסקר',
  '* הוסיף/ה *',
  'האירוע "*" עודכן*',
  'עדכנת את האירוע "*"',
];

/** The first wildcard is the event's name. */
export const EVENT_CANCELLATIONS = [
  '🗓 Canceled *',
  '🗓 Cancelled *',
  '🗓 האירוע "*" בוטל',
  'האירוע "*" בוטל על ידי *',
  'ביטלת את האירוע "*"',
];
/** The wildcards are the member who acted and the event's name. */
export const ATTRIBUTED_EVENT_CANCELLATIONS = ['* canceled *.', '* cancelled *.'];
export const EVENT_UPDATES = ['🗓 Updated *', '🗓 האירוע "*" עודכן'];

/** Placeholders at the start of a body, on Android and desktop. A caption can follow. */
export const LEADING_PLACEHOLDERS = [
  '<Media omitted>',
  '<Video note omitted>',
  '<View once voice message omitted>',
  '<image omitted>',
  '<video omitted>',
  '<audio omitted>',
  '<sticker omitted>',
  '<GIF omitted>',
  '<album message>',
  '<unknown message>',
  '<המדיה לא נכללה>',
  '<מדיה הושמטה>',
  '<המדיה הושמטה>',
  '<הודעה קולית להאזנה חד פעמית הושמטה>',
  '<Medien ausgeschlossen>',
  '<Multimedia omitido>',
  '<Médias omis>',
  '<Media weggelaten>',
  '<Media omessi>',
  '<Mídia oculta>',
  '<Media tidak disertakan>',
  '<Без медиафайлов>',
  '<تم استبعاد الوسائط>',
];
export const FORWARDED_PREFIX = '[Forwarded] ';

/** First lines that name an attached file. The wildcard is the file's name. */
export const ATTACHMENT_LINES = ['* (file attached)', '* (קובץ מצורף)', '* (הקובץ מצורף)', '<document omitted>*'];

/** Placeholders at the end of an iOS body, after a direction mark. A caption can precede them. */
export const TRAILING_PLACEHOLDERS = [
  'image omitted',
  'video omitted',
  'audio omitted',
  'sticker omitted',
  'GIF omitted',
  'Contact card omitted',
  'video note omitted',
  'התמונה הושמטה',
  'סרטון הווידאו הושמט',
  'הסרטון הושמט',
  'השמע הושמט',
  'סטיקר הושמט',
  'המדבקה הושמטה',
  'GIF הושמט',
  'כרטיס איש קשר הושמט',
  'הערת הווידאו לא נכללה בשיתוף',
  '<attached: *>',
  '<מצורף: *>',
];
/** The same, after the name of a document. */
export const DOCUMENT_PLACEHOLDERS = ['document omitted', 'מסמך הושמט', 'המסמך הושמט'];
export const EDIT_MARKERS = ['<This message was edited>', '<ההודעה נערכה>', '<הודעה זו נערכה>'];

export const POLL_LABELS = ['POLL:', 'סקר:'];
export const POLL_OPTION_LABELS = ['OPTION:', 'אפשרות:'];
/** Starts of the polls, events and locations that iOS marks like notices. */
export const CONTENT_LABELS = [...POLL_LABELS, 'EVENT:', 'אירוע:', 'Location:', 'מיקום:', 'live location shared'];
