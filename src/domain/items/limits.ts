/** Applies to a reminder's name and to a warranty's product, store and serial number. */
export const MAX_NAME_LENGTH = 80;
export const MAX_NOTES_LENGTH = 2000;
export const MAX_COMPLETION_NOTE_LENGTH = 200;
export const MAX_INTERVAL_DAYS = 3650;
export const MAX_PRICE_AMOUNT = 999_999_999;
export const MAX_ITEM_COUNT = 10_000;
export const MAX_DONE_ENTRY_COUNT = 5;

/** Fifty years in each unit. */
export const MAX_WARRANTY_LENGTH = { days: 18_250, months: 600, years: 50 } as const;

/** Ten years in each unit, like `MAX_INTERVAL_DAYS`. */
export const MAX_CALENDAR_INTERVAL = { weeks: 520, months: 120, years: 10 } as const;
