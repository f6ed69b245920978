/** Video files in the document directory. `localUri` is relative to it. */
export interface VideoFiles {
  /**
   * Moves a captured file to `localUri`. Resolves to false when the file is
   * missing. Rejects, and leaves the file in place, when the move fails.
   */
  importFile(temporaryUri: string, localUri: string): Promise<boolean>;
  /** Deletes a captured file that will not be imported. */
  deleteTemporaryFile(temporaryUri: string): Promise<void>;
  /** Returns the absolute URI, or null when the file is missing. */
  resolveUri(localUri: string): Promise<string | null>;
  /** Returns a preview image's URI, also after `deleteFile`, or null. */
  getThumbnailUri(localUri: string): Promise<string | null>;
  /** Deletes the video and keeps its thumbnail. A missing file is no error. */
  deleteFile(localUri: string): Promise<void>;
  /** Deletes every video and thumbnail of `userId`, including those of drafts. */
  deleteUserFiles(userId: string): Promise<void>;
}

/** Returns the directory that prefixes every `localUri` of `userId`. */
export function getUserVideoDirectory(userId: string): string {
  return `videos/${userId}`;
}
