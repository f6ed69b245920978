import { Directory, File, Paths } from 'expo-file-system';
import { getThumbnailAsync } from 'expo-video-thumbnails';

import { DAY_MS, SECOND_MS } from '@/domain/time/durations';
import {
  type VideoFiles,
  getUserVideoDirectory,
} from '@/lib/services/videoFiles';
import { createMutex } from '@/lib/utils/createMutex';
import { logError } from '@/lib/utils/logError';

/** My Videos lists a sent video for the rest of its day and seven more. */
export const THUMBNAIL_RETENTION_MS = 8 * DAY_MS;
const THUMBNAIL_DIRECTORY = 'thumbnails';
// The first frame is often dark, because the exposure is still adjusting.
const THUMBNAIL_OPTIONS = { time: SECOND_MS, quality: 0.4 };

function getVideoFile(localUri: string): File {
  return new File(Paths.document, localUri);
}

function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

async function moveFile(source: File, destination: File): Promise<void> {
  destination.parentDirectory.create({ intermediates: true, idempotent: true });
  await source.move(destination);
}

function deleteFilesBefore(directory: Directory, cutoffMs: number): void {
  for (const entry of directory.list()) {
    if (entry instanceof Directory) deleteFilesBefore(entry, cutoffMs);
    else if ((entry.lastModified ?? 0) < cutoffMs) entry.delete();
  }
}

/** Creating a thumbnail also deletes the expired ones of every user. */
async function ensureThumbnail(localUri: string): Promise<string | null> {
  const directory = new Directory(Paths.cache, THUMBNAIL_DIRECTORY);
  const thumbnail = new File(directory, `${localUri}.jpg`);
  if (thumbnail.exists) return thumbnail.uri;
  const video = getVideoFile(localUri);
  if (!video.exists) return null;

  const { uri } = await getThumbnailAsync(video.uri, THUMBNAIL_OPTIONS);
  await moveFile(new File(uri), thumbnail);
  deleteFilesBefore(
    directory,
    (thumbnail.lastModified ?? 0) - THUMBNAIL_RETENTION_MS
  );
  return thumbnail.uri;
}

export function createVideoFiles(): VideoFiles {
  const runExclusive = createMutex();

  async function getThumbnailUri(localUri: string): Promise<string | null> {
    try {
      return await runExclusive(() => ensureThumbnail(localUri));
    } catch (error) {
      logError(error);
      return null;
    }
  }

  return {
    getThumbnailUri,
    async importFile(temporaryUri, localUri) {
      const temporaryFile = new File(temporaryUri);
      if (!temporaryFile.exists) return false;
      await moveFile(temporaryFile, getVideoFile(localUri));
      // The upload can delete the video before a screen asks for its thumbnail.
      void getThumbnailUri(localUri);
      return true;
    },
    async deleteTemporaryFile(temporaryUri) {
      deleteIfPresent(new File(temporaryUri));
    },
    async resolveUri(localUri) {
      const video = getVideoFile(localUri);
      return video.exists ? video.uri : null;
    },
    async deleteFile(localUri) {
      deleteIfPresent(getVideoFile(localUri));
    },
    async deleteUserFiles(userId) {
      const path = getUserVideoDirectory(userId);
      deleteIfPresent(new Directory(Paths.document, path));
      deleteIfPresent(new Directory(Paths.cache, THUMBNAIL_DIRECTORY, path));
    },
  };
}
