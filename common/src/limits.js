// Limits that the app and the server both enforce or display. String lengths count UTF-16 code units.

export const MAX_EXPORT_BYTES = 5 * 1024 * 1024;
export const MAX_MESSAGE_AGE_DAYS = 90;
export const MAX_MESSAGE_COUNT = 4000;
/** WhatsApp's own limit, so no message of a real export exceeds it. */
export const MAX_MESSAGE_LENGTH = 65536;
export const MAX_SENDER_LENGTH = 200;

export const MAX_IMPORTS_PER_HOUR = 60;
export const MAX_SPACES_PER_USER = 100;
export const MAX_CHATS_PER_USER = 500;

export const MAX_EMAIL_LENGTH = 254;
export const MAX_DISPLAY_NAME_LENGTH = 40;
export const MAX_SPACE_NAME_LENGTH = 40;
export const MAX_CHAT_TITLE_LENGTH = 120;
export const MAX_ITEM_TITLE_LENGTH = 120;
export const MAX_ITEM_DETAIL_LENGTH = 600;
export const MAX_PLACE_LENGTH = 200;
export const MAX_EXCERPT_LENGTH = 300;
export const MAX_EXCERPT_COUNT = 3;

export const MIN_SEARCH_QUERY_LENGTH = 2;
export const MAX_SEARCH_QUERY_LENGTH = 100;
export const MAX_SEARCH_RESULT_COUNT = 100;

export const SIGN_IN_CODE_LENGTH = 8;
export const SIGN_IN_CODE_TTL_MINUTES = 10;

export const TRANSCRIPT_RETENTION_HOURS = 24;
export const SUMMARY_RETENTION_DAYS = 30;
