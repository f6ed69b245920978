/** What Android's foreground service shows while it runs. */
export interface BackgroundWork {
  title: string;
  description: string;
  /** A fraction from 0 to 1. */
  progress: number;
}

export interface BackgroundExecution {
  /** Keeps JavaScript running for as long as the system allows, until `work` is null. */
  setWork(work: BackgroundWork | null): Promise<void>;
  /** Returns whether the system suspends JavaScript soon after the app leaves the foreground. */
  willSuspendInBackground(): Promise<boolean>;
}
