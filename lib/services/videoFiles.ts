/** Video files in the document directory. `localUri` is relative to it. */
export interface VideoFiles {
  /** Returns the absolute URI, or null when the file is missing. */
  resolveUri(localUri: string): Promise<string | null>;
  /** Returns a preview image's URI, also after `deleteFile`, or null. */
  getThumbnailUri(localUri: string): Promise<string | null>;
  /** Deletes the video and keeps its thumbnail. A missing file is no error. */
  deleteFile(localUri: string): Promise<void>;
  deleteUserFiles(userId: string): Promise<void>;
}
