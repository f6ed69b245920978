export interface BackgroundExecution {}
