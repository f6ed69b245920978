export interface LockScreen {}
