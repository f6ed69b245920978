import { executeCommand } from '@/domain/server/executeCommand';
import { COMPANY_ID, buildUser } from '@/test/builders';
import { createTestServer } from '@/test/harness/createTestServer';

const TOKEN = { uid: 'driver-1', role: 'driver', company_id: COMPANY_ID };

it("stores the caller's normalized name and phone", async () => {
  const server = createTestServer();

  await executeCommand(server, TOKEN, 'saveOwnProfile', {
    full_name: ' Marc  Reed ',
    phone: '(910) 555-0142',
  });

  expect(await server.database.get('users', 'driver-1')).toEqual(
    buildUser({ full_name: 'Marc Reed', phone: '+19105550142' })
  );
});

it('ignores a role, a company_id and a user_id in the input', async () => {
  const server = createTestServer();
  const users = server.database.listDocuments('users');

  const result = await executeCommand(server, TOKEN, 'saveOwnProfile', {
    full_name: 'Marcus Reed',
    phone: '',
    role: 'owner',
    company_id: 'company-2',
    user_id: 'driver-2',
  });

  expect(result).toEqual({ ok: true });
  expect(server.database.listDocuments('users')).toEqual(users);
});
