import type { Clock } from '@/domain/services/clock';
import type { UploadErrorKind } from '@/domain/videos/transitionUpload';
import { type SignedPart, sumPartBytes } from '@/domain/videos/videoParts';
import type { FileTransfer, PartResponse } from '@/lib/services/fileTransfer';
import type { UploadControls, UploadProgress } from '@/lib/services/videoStore';

/** Two keep the link busy. A lost connection loses every part in flight. */
const CONCURRENT_PART_COUNT = 2;

/** 404 means that the multipart upload has ended, so new URLs are needed too. */
const REFUSAL_STATUSES = [401, 403, 404];

interface SendOptions extends UploadControls {
  clock: Clock;
  fileTransfer: FileTransfer;
  localUri: string;
  fileBytes: number;
  onProgress(progress: UploadProgress): void;
}

function getResponseError(response: PartResponse): UploadErrorKind | null {
  if ('error' in response) return response.error;
  if (response.status >= 200 && response.status < 300) return null;
  return REFUSAL_STATUSES.includes(response.status) ? 'auth' : 'network';
}

/**
 * Sends `parts` and returns the first error, or null. After an error, the parts
 * in flight still finish. Suspended JavaScript cannot start the next part, so
 * all remaining parts start as soon as `suspension` announces it.
 */
export function sendParts(
  parts: readonly SignedPart[],
  options: SendOptions
): Promise<UploadErrorKind | null> {
  const { clock, fileTransfer, localUri, fileBytes, signal, suspension } =
    options;
  const unsentParts = [...parts];
  const transfers = new Set<{ bytes: number }>();
  let storedBytes = fileBytes - sumPartBytes(parts);
  let firstError: UploadErrorKind | null = null;

  function reportProgress(): void {
    const sentBytes = storedBytes + sumPartBytes([...transfers]);
    options.onProgress({ storedBytes, sentBytes });
  }

  async function sendPart(part: SignedPart): Promise<void> {
    const transfer = { bytes: 0 };
    transfers.add(transfer);
    const response = await fileTransfer.sendPart({
      ...suspension.getState(),
      localUri,
      fileBytes,
      part,
      signal,
      onProgress(sentBytes) {
        transfer.bytes = sentBytes;
        reportProgress();
      },
    });
    const error = getResponseError(response);
    firstError ??= error;
    if (!error) storedBytes += part.bytes;
    transfers.delete(transfer);
    reportProgress();
  }

  return new Promise((resolve, reject) => {
    const unsubscribe = suspension.subscribe(startNextPart);

    function startNextPart(): void {
      if (signal.aborted) firstError ??= 'network';
      const { isSuspending } = suspension.getState();
      if (transfers.size >= CONCURRENT_PART_COUNT && !isSuspending) return;

      const part = firstError ? undefined : unsentParts.shift();
      if (part) {
        sendPart(part).then(startNextPart, reject);
        // Copying a part blocks JavaScript, so a long series yields between parts.
        if (isSuspending) clock.setTimer(startNextPart, 0);
        else startNextPart();
      } else if (transfers.size === 0) {
        unsubscribe();
        resolve(firstError);
      }
    }

    reportProgress();
    startNextPart();
  });
}
