export type CancelTimer = () => void;

export interface Clock {
  getNow(): Date;
  setTimer(callback: () => void, delayMs: number): CancelTimer;
}
