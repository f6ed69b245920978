import type { Clock } from '@/domain/services/clock';
import type { UploadErrorKind } from '@/domain/videos/transitionUpload';
import { type Backend, BackendError } from '@/lib/services/backend';
import type { FileTransfer } from '@/lib/services/fileTransfer';
import type { UploadResult, VideoStore } from '@/lib/services/videoStore';

import { sendParts } from './sendParts';

/** Any other code can change by itself, so it is retried like a network error. */
const ERRORS_BY_CODE: Record<string, UploadErrorKind> = {
  forbidden: 'auth',
  invalid_input: 'auth',
  video_too_large: 'auth',
  storage_not_configured: 'not-configured',
};

interface MultipartOptions {
  backend: Pick<Backend, 'executeCommand' | 'renewToken'>;
  clock: Clock;
  fileTransfer: FileTransfer;
}

function convertCommandFailure({ code }: { code: string }): UploadResult {
  return { ok: false, error: ERRORS_BY_CODE[code] ?? 'network' };
}

function convertBackendError(error: unknown): UploadResult {
  if (!(error instanceof BackendError)) throw error;
  const isDenied = error.kind === 'permission_denied';
  return { ok: false, error: isDenied ? 'auth' : 'network' };
}

/** Uploads through presigned S3 multipart URLs that the server issues. */
export function createMultipartVideoStore({
  backend,
  clock,
  fileTransfer,
}: MultipartOptions): VideoStore {
  async function uploadMissingParts(
    ...[localUri, key, onProgress, controls]: Parameters<VideoStore['upload']>
  ): Promise<UploadResult> {
    const plan = await backend.executeCommand('createVideoUpload', key);
    if (!plan.ok) return convertCommandFailure(plan);

    await fileTransfer.deleteTemporaryFiles(localUri);
    const error = await sendParts(plan.missing_parts, {
      ...controls,
      clock,
      fileTransfer,
      localUri,
      fileBytes: plan.bytes,
      onProgress,
    });
    if (error) return { ok: false, error };

    const result = await backend.executeCommand('completeVideoUpload', key);
    return result.ok ? result : convertCommandFailure(result);
  }

  return {
    storesFilesInPlace: false,
    deleteTemporaryFiles: fileTransfer.deleteTemporaryFiles,
    async upload(...parameters) {
      const result = await uploadMissingParts(...parameters).catch(
        convertBackendError
      );
      if (result.ok || result.error !== 'auth') return result;

      // An expired ID token or part URL looks like a refusal.
      return backend
        .renewToken()
        .then(() => uploadMissingParts(...parameters))
        .catch(convertBackendError);
    },
  };
}
