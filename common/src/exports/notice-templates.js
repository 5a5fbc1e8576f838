// The notices that WhatsApp writes into an export, without direction marks. `*` stands for text within a line.

/** How an English notice names the member who exported the chat. */
export const EXPORTING_MEMBER = 'You';

export const ENCRYPTION_NOTICES = [
  'Messages and calls are end-to-end encrypted.*',
  'Messages to this group are now secured with end-to-end encryption.*',
  'ההודעות והשיחות מוצפנות מקצה לקצה*',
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

const CALL_OUTCOMES = [' sec', ' min', ' hr', ' joined', ' invited', 'No answer', 'Answered on other device'];
const CALL_NOTICES = [
  ...['Voice call,', 'Voice call.', 'Video call,', 'Video call.'].flatMap((call) =>
    CALL_OUTCOMES.map((outcome) => `${call} *${outcome}`),
  ),
  ...['Missed', 'Missed group', 'Silenced'].flatMap((state) => [`${state} voice call*`, `${state} video call*`]),
  'Voice call',
  'Video call',
];

/** iOS notices that their wording identifies, after a direction mark. */
export const MARKED_NOTICES = [
  '* created group "*"',
  '* created the group "*"',
  '* created this group',
  '* created community "*"',
  '* added you to a group in the community*',
  "* joined using this group's invite link",
  '* joined using a group link',
  '* joined using your invite',
  '* joined from the community',
  '* changed the subject to "*"',
  '* changed the subject from "*" to "*"',
  '* changed the group name to "*"',
  '* changed the group name from "*" to "*"',
  "* changed this group's icon",
  "* deleted this group's icon",
  '* changed the group description',
  '* deleted the group description',
  "* reset this group's invite link",
  "You changed this group's settings*",
  'You changed the settings so *',
  "You're now an admin",
  "You're no longer an admin",
  '* pinned a message',
  '* added an option to the poll',
  '* turned on disappearing messages.*',
  '* turned off disappearing messages',
  '* updated the message timer.*',
  'Disappearing messages were turned *',
  'Your security code with * changed*',
  "*'s security code changed*",
  '* changed their phone number to a new number*',
  "* changed their phone number. You're currently chatting *",
  '* Tap to learn more',
  ...CALL_NOTICES,
  'הקבוצה "*" נוצרה על ידי *',
  'יצרת את הקבוצה*',
  '* יצר/ה את הקבוצה*',
  'צורפת על ידי *',
  'צירפת את *.',
  '* צירף/ה אותך',
  '* הצטרף/ה לקבוצה באמצעות *',
  '* הוסר/ה על ידי *',
  'הצטרפת לקבוצה באמצעות *',
  '* יצא/ה מהקבוצה',
  '* יצא/ה מהקהילה',
  '* עזב/ה את הקבוצה',
  'יצאת מהקבוצה',
  'הסרת את *.',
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
  'האירוע "*" עודכן*',
  'עדכנת את האירוע "*"',
];

/** iOS notices whose wording members use too: "Two tickets left". The first wildcard is the subject. */
export const AMBIGUOUS_NOTICES = [
  '* was added',
  '* were added',
  '* was removed',
  '* were removed',
  '* added *',
  '* removed *',
  '* updated *',
  '* left',
  '* joined',
  '* requested to join*',
  '* is a contact',
  '* is now an admin',
  '* started a call',
  '* started a video call',
  '* changed to +*',
  "* changed this group's settings*",
  '* changed the settings so *',
  '* turned on admin approval *',
  '* turned off admin approval *',
  '* turned on advanced chat privacy*',
  '* turned off advanced chat privacy*',
  '* צירף/ה את *',
  '* הסיר/ה את *',
  '* צירף/ה *',
  '* צורפו.',
  '* צורף/ה*',
  '* הצטרף/ה *',
  '* יצא/ה',
  '* עזב/ה',
  '* הוסר/ה*',
  '* הסיר/ה *',
  '* שינה/תה *',
  '* הוסיף/ה *',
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
