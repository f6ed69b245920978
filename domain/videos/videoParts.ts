import type { StoredPart } from '@/domain/services/objectStorage';

/** The smallest part that S3 accepts, so a lost connection loses the least. */
export const PART_BYTES = 5 * 1024 * 1024;

export interface VideoPart {
  /** Starts at 1. */
  partNumber: number;
  offset: number;
  bytes: number;
}

export interface SignedPart extends VideoPart {
  url: string;
}

export function splitIntoParts(fileBytes: number): VideoPart[] {
  return Array.from(
    { length: Math.ceil(fileBytes / PART_BYTES) },
    (_, index) => ({
      partNumber: index + 1,
      offset: index * PART_BYTES,
      bytes: Math.min(PART_BYTES, fileBytes - index * PART_BYTES),
    })
  );
}

/** Returns the parts that `storedParts` lacks or holds with the wrong size. */
export function getMissingParts(
  fileBytes: number,
  storedParts: readonly StoredPart[]
): VideoPart[] {
  const storedSizes = new Map(
    storedParts.map((part) => [part.partNumber, part.bytes])
  );
  return splitIntoParts(fileBytes).filter(
    (part) => storedSizes.get(part.partNumber) !== part.bytes
  );
}

export function sumPartBytes(parts: readonly { bytes: number }[]): number {
  return parts.reduce((total, part) => total + part.bytes, 0);
}
