/** Exclusive upper bound of every amount, in major units. */
export const AMOUNT_LIMIT = 1_000_000_000;
export const MAX_PERCENT = 100;
export const MAX_PERCENT_SCALE = 4;
export const MAX_MONTH_COUNT = 120;
/** Rows of a rescheduled invoice, the paid ones included. */
export const MAX_SCHEDULE_ROW_COUNT = 240;
export const MAX_RECEIPT_LINE_COUNT = 100;
export const MAX_REMINDER_DAYS = 30;

/** Names, items and titles, in Unicode code points. */
export const MAX_SHORT_TEXT_LENGTH = 200;
/** Notes, news bodies and chat messages, in Unicode code points. */
export const MAX_LONG_TEXT_LENGTH = 4_000;
/** Characters of the logo's data URI. */
export const MAX_LOGO_LENGTH = 200_000;

export const MAX_ATTACHMENT_BYTE_COUNT = 10 * 1024 * 1024;
export const MAX_IMPORT_BYTE_COUNT = 10 * 1024 * 1024;
export const MAX_IMPORT_ROW_COUNT = 50_000;
