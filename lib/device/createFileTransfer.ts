import { AppState } from 'react-native';

import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

import type {
  FileTransfer,
  PartRequest,
  PartResponse,
} from '@/lib/services/fileTransfer';
import { logError } from '@/lib/utils/logError';

import { copyFileRange } from './copyFileRange';

const RELEASE_DELAY_MS = 500;

function getPartDirectory(localUri: string): Directory {
  return new Directory(Paths.cache, 'upload-parts', localUri);
}

async function uploadPartFile(
  partFile: File,
  { part, isSuspending, signal, onProgress }: PartRequest
): Promise<PartResponse> {
  // iOS may postpone a background-session task that starts in the background.
  const isRunningInBackground =
    AppState.currentState === 'background' && !isSuspending;
  const task = partFile.createUploadTask(part.url, {
    httpMethod: 'PUT',
    sessionType: isRunningInBackground ? 'foreground' : 'background',
    signal,
    onProgress: ({ bytesSent }) => onProgress(Number(bytesSent)),
  });
  try {
    // The system purges the cache when the disk is full, and iOS crashes when
    // it is asked to upload a missing file.
    if (!partFile.exists) return { error: 'disk-full' };
    const { status } = await task.uploadAsync();
    return { status };
  } catch {
    return { error: 'network' };
  } finally {
    // iOS settles the promise before it cleans up on another thread, and crashes
    // if the task is released or garbage collected in between.
    setTimeout(() => task.release(), RELEASE_DELAY_MS);
  }
}

/** Copies each part to a temporary file, which is all that the system uploader accepts. */
export function createFileTransfer(): FileTransfer {
  const activeFileNames = new Set<string>();

  return {
    async sendPart(request) {
      // iOS moves the document directory on an update, so resolve it each time.
      const videoFile = new File(Paths.document, request.localUri);
      if (!videoFile.exists || Number(videoFile.size) !== request.fileBytes) {
        return { error: 'missing-file' };
      }

      const fileName = randomUUID();
      const partFile = new File(getPartDirectory(request.localUri), fileName);
      activeFileNames.add(fileName);
      try {
        copyFileRange(videoFile, partFile, request.part);
        return await uploadPartFile(partFile, request);
      } catch (error) {
        // The native error has no code that distinguishes a full disk.
        logError(error);
        return { error: 'disk-full' };
      } finally {
        activeFileNames.delete(fileName);
        if (partFile.exists) partFile.delete();
      }
    },
    async deleteTemporaryFiles(localUri) {
      const directory = getPartDirectory(localUri);
      if (!directory.exists) return;
      for (const entry of directory.list()) {
        if (!activeFileNames.has(entry.name)) entry.delete();
      }
      if (directory.list().length === 0) directory.delete();
    },
  };
}
