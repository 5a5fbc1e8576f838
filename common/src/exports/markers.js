// The placeholders and labels that WhatsApp writes into a member's message. `*` stands for text within a line.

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
  'Bild weggelassen',
  'Video weggelassen',
  'Audio weggelassen',
  'Sticker weggelassen',
  'imagen omitida',
  'video omitido',
  'audio omitido',
  'sticker omitido',
  'image absente',
  'immagine omessa',
  'изображение отсутствует',
  'لم يتم إدراج الصورة',
  '<attached: *>',
  '<מצורף: *>',
];
/** The same, after the name of a document. */
export const DOCUMENT_PLACEHOLDERS = ['document omitted', 'מסמך הושמט', 'המסמך הושמט'];
export const EDIT_MARKERS = ['<This message was edited>', '<ההודעה נערכה>', '<הודעה זו נערכה>'];

export const POLL_LABELS = ['POLL:', 'סקר:'];
export const POLL_OPTION_LABELS = ['OPTION:', 'אפשרות:'];
/** The labels that start a poll, an event or a location. */
export const CONTENT_LABELS = [...POLL_LABELS, 'EVENT:', 'אירוע:', 'Location:', 'מיקום:'];
