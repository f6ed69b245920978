/** `YYYY-MM-DD` in `Company.timezone`. */
export type CalendarDate = string;

/** `HH:mm` in `Company.timezone`. */
export type TimeOfDay = string;

/** ISO 8601 in UTC with milliseconds, so string order is time order. */
export type Instant = string;
