import { getUserVideoDirectory } from '@/lib/services/videoFiles';

export const FAKE_DOCUMENT_DIRECTORY = 'file:///documents/';
const DEFAULT_BYTE_COUNT = 1000;

/** In-memory `VideoFiles`. Imports fail while `faults.isDiskFull` is set. */
export function createFakeVideoFiles() {
  const contentsByUri = new Map<string, Uint8Array>();
  const thumbnailKeys = new Set<string>();
  const faults = { isDiskFull: false };

  function addFile(
    uri: string,
    contents: Uint8Array = new Uint8Array(DEFAULT_BYTE_COUNT)
  ) {
    contentsByUri.set(uri, contents);
    thumbnailKeys.add(uri);
  }

  function removeFile(uri: string) {
    contentsByUri.delete(uri);
  }

  return {
    faults,
    addFile,
    removeFile,
    readFile: (uri: string) => contentsByUri.get(uri) ?? null,
    listFiles: () => [...contentsByUri.keys()],
    async importFile(temporaryUri: string, localUri: string) {
      if (!contentsByUri.has(temporaryUri)) return false;
      if (faults.isDiskFull) {
        throw new Error(`ENOSPC: cannot write ${localUri}`);
      }
      addFile(localUri, contentsByUri.get(temporaryUri));
      removeFile(temporaryUri);
      return true;
    },
    deleteTemporaryFile: async (temporaryUri: string) =>
      removeFile(temporaryUri),
    resolveUri: async (localUri: string) =>
      contentsByUri.has(localUri)
        ? `${FAKE_DOCUMENT_DIRECTORY}${localUri}`
        : null,
    getThumbnailUri: async (localUri: string) =>
      thumbnailKeys.has(localUri) ? `file:///thumbnails/${localUri}.jpg` : null,
    deleteFile: async (localUri: string) => removeFile(localUri),
    async deleteUserFiles(userId: string) {
      for (const uri of thumbnailKeys) {
        if (!uri.startsWith(`${getUserVideoDirectory(userId)}/`)) continue;
        removeFile(uri);
        thumbnailKeys.delete(uri);
      }
    },
  };
}
