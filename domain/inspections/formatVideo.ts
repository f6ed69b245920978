import { BYTES_PER_MEGABYTE } from '@/domain/validation/limits';

const SECONDS_PER_MINUTE = 60;

/** Returns "0:34" or "3:00". */
export function formatVideoDuration(durationS: number): string {
  const minutes = Math.floor(durationS / SECONDS_PER_MINUTE);
  const seconds = String(durationS % SECONDS_PER_MINUTE).padStart(2, '0');
  return `${minutes}:${seconds}`;
}

/**
 * Returns "41", or "0.3" below one megabyte. It rounds up, so a file over the
 * size limit never reads as the limit itself.
 */
export function formatMegabytes(bytes: number): string {
  const stepsPerMegabyte = bytes < BYTES_PER_MEGABYTE ? 10 : 1;
  const stepCount = Math.ceil((bytes * stepsPerMegabyte) / BYTES_PER_MEGABYTE);
  return String(stepCount / stepsPerMegabyte);
}

/** Returns "41 MB". */
export function formatVideoSize(bytes: number): string {
  return `${formatMegabytes(bytes)} MB`;
}
