import { systemClock } from '@/domain/time/systemClock';
import type { Backend } from '@/lib/services/backend';
import type {
  FileTransfer,
  PartRequest,
  PartResponse,
} from '@/lib/services/fileTransfer';
import type { VideoStore } from '@/lib/services/videoStore';
import { createMultipartVideoStore } from '@/lib/uploads/createMultipartVideoStore';

import { createStandInVideoFiles } from './createStandInVideoFiles';

/** Uses XMLHttpRequest, because `fetch` reports no upload progress. */
function putBlob(
  body: Blob,
  { part, signal, onProgress }: PartRequest
): Promise<PartResponse> {
  return new Promise((resolve) => {
    const request = new XMLHttpRequest();
    request.open('PUT', part.url);
    request.upload.onprogress = ({ loaded }) => onProgress(loaded);
    request.onloadend = () =>
      resolve(
        request.status === 0 ? { error: 'network' } : { status: request.status }
      );
    signal.addEventListener('abort', () => request.abort());
    request.send(body);
  });
}

/** The real multipart store, with the browser in place of the system uploader. */
export function createStandInVideoStore(backend: Backend): VideoStore {
  const videoFiles = createStandInVideoFiles();
  const fileTransfer: FileTransfer = {
    async sendPart(request) {
      const fileUri = await videoFiles.resolveUri(request.localUri);
      if (!fileUri) return { error: 'missing-file' };
      const file = await (await fetch(fileUri)).blob();
      const { offset, bytes } = request.part;
      return putBlob(file.slice(offset, offset + bytes), request);
    },
    // A slice of a blob needs no temporary file.
    deleteTemporaryFiles: async () => {},
  };
  return createMultipartVideoStore({
    backend,
    clock: systemClock,
    fileTransfer,
  });
}
