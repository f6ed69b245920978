import { TEST_PASSWORD } from '@/dev/logins';
import { flushTasks } from '@/test/fakes/createFakeClock';

/** Signs `userId` in on `phone`, a result of `createTestPhone`. */
export async function signInUser(phone, userId) {
  const result = await phone.sessionManager.signIn(
    `${userId}@example.com`,
    TEST_PASSWORD
  );
  await flushTasks();
  return result;
}
