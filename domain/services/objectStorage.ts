export interface MultipartUpload {
  key: string;
  uploadId: string;
}

export interface StoredPart {
  partNumber: number;
  bytes: number;
  etag: string;
}

/** A bucket with S3 multipart semantics. Methods reject when a request fails. */
export interface ObjectStorage {
  createUpload(key: string, contentType: string): Promise<MultipartUpload>;
  /** Returns parts in ascending order, or null once `upload` is completed or aborted. */
  listParts(upload: MultipartUpload): Promise<StoredPart[] | null>;
  /** Returns a URL that accepts a PUT of one part. A second PUT replaces the first. */
  signPartUrl(
    upload: MultipartUpload,
    partNumber: number,
    lifetimeS: number
  ): Promise<string>;
  completeUpload(upload: MultipartUpload, parts: StoredPart[]): Promise<void>;
  /** An unknown `upload` is no error. */
  abortUpload(upload: MultipartUpload): Promise<void>;
  /** Returns null when no object has `key`. */
  getObjectBytes(key: string): Promise<number | null>;
  /** An unknown `key` is no error. */
  deleteObject(key: string): Promise<void>;
  signDownloadUrl(key: string, lifetimeS: number): Promise<string>;
}
