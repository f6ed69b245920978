import { buildRegisteredUser } from '@/test/builders/push';
import { createTestServer } from '@/test/harness/createTestServer';

import { claimPushToken } from './claimPushToken';

const TOKEN = 'shared-phone';

/** driver-2 has just registered the token that driver-1 holds. */
function createServer(previousHolderFields = {}) {
  return createTestServer({
    users: [
      buildRegisteredUser({ push_token: TOKEN, ...previousHolderFields }),
      buildRegisteredUser({
        id: 'driver-2',
        push_token: TOKEN,
        claimed_push_token: null,
      }),
    ],
  });
}

function listHolderIds({ database }) {
  return database
    .listDocuments('users')
    .filter((user) => user.push_token !== null)
    .map((user) => user.id);
}

it.each(['company-1', 'company-2'])(
  'removes the token from its previous holder in %s',
  async (companyId) => {
    const server = createServer({ company_id: companyId });

    await claimPushToken(server, 'driver-2');

    expect(listHolderIds(server)).toEqual(['driver-2']);
  }
);

it('keeps the tokens of other phones', async () => {
  const server = createServer({ push_token: 'other-phone' });

  await claimPushToken(server, 'driver-2');

  expect(listHolderIds(server)).toEqual(['driver-1', 'driver-2']);
});

it("keeps the new holder when the previous holder's event is delivered first", async () => {
  const server = createServer();

  await claimPushToken(server, 'driver-1');
  await claimPushToken(server, 'driver-2');

  expect(listHolderIds(server)).toEqual(['driver-2']);
});

it('removes the token from both users when neither has claimed it', async () => {
  const server = createServer({ claimed_push_token: null });

  await claimPushToken(server, 'driver-1');

  expect(listHolderIds(server)).toEqual([]);
});

it('writes nothing for the events that its own writes cause', async () => {
  const server = createServer();
  await claimPushToken(server, 'driver-2');
  const onChange = jest.fn();
  server.database.subscribeToChanges((changes) => changes.forEach(onChange));

  await claimPushToken(server, 'driver-1');
  await claimPushToken(server, 'driver-2');

  expect(onChange).not.toHaveBeenCalled();
});
