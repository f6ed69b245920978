/** A task that the operating system runs periodically, also with no UI. */
export interface BackgroundTask {
  /** Call once, while the entry module loads. */
  setHandler(handler: () => Promise<void>): void;
}
