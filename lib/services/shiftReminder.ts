export interface Reminder {
  title: string;
  body: string;
  /** The category name that Android shows in its notification settings. */
  channelName: string;
  dueAt: Date;
}

/** One local notification, which the phone delivers even when the app is closed. */
export interface ShiftReminder {
  /** Replaces the scheduled reminder. */
  scheduleReminder(reminder: Reminder): Promise<void>;
  /** Also removes a reminder that is already showing. */
  cancelReminder(): Promise<void>;
}
