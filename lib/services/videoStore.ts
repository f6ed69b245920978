export interface VideoStore {}
