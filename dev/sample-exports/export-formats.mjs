const LEFT_TO_RIGHT_MARK = '\u200e';
const RIGHT_TO_LEFT_MARK = '\u200f';

const ENGLISH_ENCRYPTION_NOTICE =
  'Messages and calls are end-to-end encrypted. Only people in this chat can read, listen to, or share them.';
const HEBREW_ENCRYPTION_NOTICE =
  "ההודעות והשיחות מוצפנות מקצה לקצה. רק מי שבצ'אט הזה יכולים לקרוא אותן, להאזין להן או לשתף אותן.";

const formatTimestamp = (sentAt, locale, timeStyle) => sentAt.toLocaleString(locale, { dateStyle: 'short', timeStyle });

export const ANDROID_ENGLISH = {
  locale: 'en-GB',
  lineEnding: '\n',
  mediaPlaceholder: '<Media omitted>',
  formatHeader: (sentAt) => `${formatTimestamp(sentAt, 'en-GB', 'short')} - `,
  formatNotice: () => ENGLISH_ENCRYPTION_NOTICE,
};

export const IOS_ENGLISH = {
  locale: 'en-US',
  lineEnding: '\r\n',
  mediaPlaceholder: `${LEFT_TO_RIGHT_MARK}image omitted`,
  formatHeader: (sentAt) => `[${formatTimestamp(sentAt, 'en-US', 'medium')}] `,
  formatNotice: (title) => `${title}: ${LEFT_TO_RIGHT_MARK}${ENGLISH_ENCRYPTION_NOTICE}`,
};

export const ANDROID_HEBREW = {
  locale: 'he-IL',
  lineEnding: '\n',
  mediaPlaceholder: '<המדיה לא נכללה>',
  formatHeader: (sentAt) => `${formatTimestamp(sentAt, 'he-IL', 'short')} - `,
  formatNotice: () => `${RIGHT_TO_LEFT_MARK}${HEBREW_ENCRYPTION_NOTICE}`,
};

export const IOS_HEBREW = {
  locale: 'he-IL',
  lineEnding: '\r\n',
  mediaPlaceholder: `${RIGHT_TO_LEFT_MARK}התמונה הושמטה`,
  formatHeader: (sentAt) => `[${formatTimestamp(sentAt, 'he-IL', 'medium')}] `,
  formatNotice: (title) => `${title}: ${RIGHT_TO_LEFT_MARK}${HEBREW_ENCRYPTION_NOTICE}`,
};
