import { COMPANY_ID, buildUser } from '@/test/builders';
import { createTestServer } from '@/test/harness/createTestServer';

import { syncUserClaims } from './syncUserClaims';

function createServer(users) {
  const server = createTestServer({ users });
  return { server, setClaims: jest.spyOn(server.accountAdmin, 'setClaims') };
}

it.each([
  [
    'sets the claims of an active user',
    [buildUser()],
    { role: 'driver', company_id: COMPANY_ID },
  ],
  [
    'removes the claims of a deactivated user',
    [buildUser({ active: false })],
    null,
  ],
  ['removes the claims when the document was deleted', [], null],
])('%s', async (_description, users, expectedClaims) => {
  const { server, setClaims } = createServer(users);

  await syncUserClaims(server, 'driver-1');

  expect(setClaims.mock.calls).toEqual([['driver-1', expectedClaims]]);
});

it('ends with the newer role when it changes during the invocation', async () => {
  const { server, setClaims } = createServer([buildUser()]);
  setClaims.mockImplementationOnce(() =>
    server.database.runTransaction(async (transaction) =>
      transaction.update('users', 'driver-1', { role: 'office' })
    )
  );

  await syncUserClaims(server, 'driver-1');

  expect(setClaims).toHaveBeenLastCalledWith('driver-1', {
    role: 'office',
    company_id: COMPANY_ID,
  });
});
