export const MAX_NAME_LENGTH = 200;
export const MAX_NOTE_LENGTH = 2000;
export const MAX_CARTS_PER_BOOKING = 20;
export const MAX_BOOKING_DAYS = 366;
export const MAX_STOPS_PER_ASSIGNMENT = 200;
export const MAX_POINTS_PER_BATCH = 500;

export const MIN_VIDEO_DURATION_S = 10;
export const MAX_VIDEO_DURATION_S = 180;
export const BYTES_PER_MEGABYTE = 1_000_000;
export const MAX_VIDEO_BYTES = 500 * BYTES_PER_MEGABYTE;
