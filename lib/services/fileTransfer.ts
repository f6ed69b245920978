import type { SignedPart } from '@/domain/videos/videoParts';

export interface PartRequest {
  localUri: string;
  /** A file of another size is not the recorded one, so it counts as missing. */
  fileBytes: number;
  part: SignedPart;
  /** The request must continue after the system suspends JavaScript. */
  isSuspending: boolean;
  signal: AbortSignal;
  /** Reaches `part.bytes` on any response, so it does not mean success. */
  onProgress(sentBytes: number): void;
}

export type PartResponse =
  { status: number } | { error: 'network' | 'missing-file' | 'disk-full' };

/** Sends byte ranges of a file. `localUri` is relative to the document directory. */
export interface FileTransfer {
  /** Sends one HTTP PUT. Every failure is a result. */
  sendPart(request: PartRequest): Promise<PartResponse>;
  /** Keeps the files of requests that are still running. */
  deleteTemporaryFiles(localUri: string): Promise<void>;
}
