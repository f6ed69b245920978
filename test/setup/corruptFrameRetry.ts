import { onLog } from 'firebase/app';

// The Firestore emulator occasionally sends a corrupt gRPC frame to a listener,
// and the SDK then waits about a minute before it reconnects:
// https://github.com/firebase/firebase-tools/issues/8654
// A test that received one is retried once. Any other retry fails in `beforeEach`.
const CORRUPT_FRAME_MESSAGE = 'Received message larger than max';

const attemptsByTestName = new Map<string, { hasCorruptFrame: boolean }>();

jest.retryTimes(1, { logErrorsBeforeRetry: true });

beforeEach(() => {
  const { currentTestName } = expect.getState();
  if (attemptsByTestName.get(currentTestName)?.hasCorruptFrame === false) {
    throw new Error(
      `"${currentTestName}" failed without a corrupt frame, or its name is not unique; see the first attempt's error`
    );
  }

  const attempt = { hasCorruptFrame: false };
  attemptsByTestName.set(currentTestName, attempt);
  onLog(({ message }) => {
    attempt.hasCorruptFrame ||= message.includes(CORRUPT_FRAME_MESSAGE);
  });
});
