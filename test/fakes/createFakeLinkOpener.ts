/** Each method is a Jest mock that resolves to true. */
export function createFakeLinkOpener() {
  return {
    openDirections: jest.fn(async () => true),
    openCall: jest.fn(async () => true),
    openText: jest.fn(async () => true),
    openPhoneSettings: jest.fn(async () => true),
  };
}
