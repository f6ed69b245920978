import { FirebaseError } from 'firebase/app';

export const MAX_CONTENTION_ATTEMPTS = 5;

/**
 * Repeats a request that Firestore aborted because a trigger's transaction held
 * its document. Unlike the full client, the Lite client does not retry it.
 */
export async function retryOnContention<T>(
  sendRequest: () => Promise<T>
): Promise<T> {
  for (let attemptCount = 1; ; attemptCount++) {
    try {
      return await sendRequest();
    } catch (error) {
      const isAborted =
        error instanceof FirebaseError && error.code === 'aborted';
      if (!isAborted || attemptCount === MAX_CONTENTION_ATTEMPTS) throw error;
    }
  }
}
