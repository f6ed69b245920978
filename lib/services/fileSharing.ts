export interface FileSharing {
  /** Opens the share sheet for a CSV file, and resolves when the sheet closes. */
  shareCsv(fileName: string, content: string): Promise<void>;
  /** Deletes the app's copies of the files that it shared. */
  deleteSharedFiles(): Promise<void>;
}
