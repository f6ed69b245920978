// Benchmarks use this fake outside Jest, where the `jest` global is undefined.
import { fn } from 'jest-mock';

/** Each method is a Jest mock that resolves to true. */
export function createFakeLinkOpener() {
  return {
    openDirections: fn(async () => true),
    openCall: fn(async () => true),
    openText: fn(async () => true),
    openWebPage: fn(async () => true),
    openPhoneSettings: fn(async () => true),
  };
}
