import { randomUUID } from 'node:crypto';

import { createEmulatorCompany } from '@/test/emulators/createEmulatorCompany';
import { signInBackend } from '@/test/emulators/createEmulatorConnection';

async function registerToken(company, token) {
  const backend = await signInBackend(company, 'driver-1');
  await backend.writeDocuments([
    {
      collection: 'users',
      id: company.getId('driver-1'),
      fields: { push_token: token, push_platform: 'android' },
    },
  ]);
  await company.waitForDocument(
    'users',
    'driver-1',
    (user) => user.claimed_push_token === token
  );
}

it('moves a token between users of different companies', async () => {
  const token = randomUUID();
  const previousCompany = await createEmulatorCompany();
  const nextCompany = await createEmulatorCompany();
  await registerToken(previousCompany, token);

  await registerToken(nextCompany, token);

  expect(await previousCompany.getDocument('users', 'driver-1')).toMatchObject({
    push_token: null,
  });
  expect(await nextCompany.getDocument('users', 'driver-1')).toMatchObject({
    push_token: token,
  });
});
