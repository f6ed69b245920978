import { createTestPhone } from '@/test/harness/createTestPhone';
import { signInUser } from '@/test/harness/signInUser';

jest.mock('@/lib/demo/createDemo', () => ({
  ...jest.requireActual('@/lib/demo/createDemo'),
  createDemo: () => ({
    openSession: () => Promise.reject(new Error('demo fault')),
  }),
}));

it('signs a user out of Auth after the demo failed to open', async () => {
  const phone = await createTestPhone({ userId: null });
  await expect(phone.sessionManager.openDemo('driver')).rejects.toThrow();
  await signInUser(phone, 'driver-1');

  await phone.sessionManager.signOut();

  expect(phone.services.server.authState.getState().userId).toBeNull();
});
