import {
  type VideoFiles,
  getUserVideoDirectory,
} from '@/lib/services/videoFiles';

import { loadVideoElement } from './loadVideoElement';

const CACHE_NAME = 'cartside-video-files';
const THUMBNAIL_WIDTH_PX = 320;

function getThumbnailPath(localUri: string): string {
  return `${localUri}.png`;
}

async function createThumbnail(videoUrl: string): Promise<Blob | null> {
  const video = await loadVideoElement(videoUrl);
  if (!video?.videoWidth) return null;
  const canvas = new OffscreenCanvas(
    THUMBNAIL_WIDTH_PX,
    (THUMBNAIL_WIDTH_PX * video.videoHeight) / video.videoWidth
  );
  canvas.getContext('2d')?.drawImage(video, 0, 0, canvas.width, canvas.height);
  return canvas.convertToBlob();
}

/** Keeps files in Cache Storage, which survives a reload, behind `blob:` URLs. */
export function createStandInVideoFiles(): VideoFiles {
  const objectUrlsByPath = new Map<string, string>();

  async function writeFile(path: string, contents: Blob): Promise<void> {
    const cache = await caches.open(CACHE_NAME);
    await cache.put(`/${path}`, new Response(contents));
  }

  async function resolveUri(path: string): Promise<string | null> {
    const response = await caches.match(`/${path}`, { cacheName: CACHE_NAME });
    if (!response) return null;
    const objectUrl =
      objectUrlsByPath.get(path) ?? URL.createObjectURL(await response.blob());
    objectUrlsByPath.set(path, objectUrl);
    return objectUrl;
  }

  async function deleteFile(path: string): Promise<void> {
    const cache = await caches.open(CACHE_NAME);
    await cache.delete(`/${path}`);
    URL.revokeObjectURL(objectUrlsByPath.get(path) ?? '');
    objectUrlsByPath.delete(path);
  }

  return {
    resolveUri,
    deleteFile,
    async importFile(temporaryUri, localUri) {
      const response = await fetch(temporaryUri);
      await writeFile(localUri, await response.blob());
      const thumbnail = await createThumbnail(temporaryUri);
      if (thumbnail) await writeFile(getThumbnailPath(localUri), thumbnail);
      URL.revokeObjectURL(temporaryUri);
      return true;
    },
    deleteTemporaryFile: async (temporaryUri) =>
      URL.revokeObjectURL(temporaryUri),
    getThumbnailUri: (localUri) => resolveUri(getThumbnailPath(localUri)),
    async deleteUserFiles(userId) {
      const cache = await caches.open(CACHE_NAME);
      const paths = (await cache.keys())
        .map((request) => new URL(request.url).pathname.slice(1))
        .filter((path) => path.startsWith(`${getUserVideoDirectory(userId)}/`));
      await Promise.all(paths.map(deleteFile));
    },
  };
}
