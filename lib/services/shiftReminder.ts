export interface ShiftReminder {}
