import { buildStop, buildUser } from '@/test/builders';
import { createEmulatorCompany } from '@/test/emulators/createEmulatorCompany';
import { signInBackend } from '@/test/emulators/createEmulatorConnection';

it('gives a stop to exactly one of twenty drivers who claim it at once', async () => {
  const users = Array.from({ length: 20 }, (_, index) =>
    buildUser({ id: `driver-${index}` })
  );
  const company = await createEmulatorCompany({ users, stops: [buildStop()] });
  const backends = await Promise.all(
    users.map((user) => signInBackend(company, user.id))
  );

  const results = await Promise.all(
    backends.map((backend) =>
      backend.executeCommand('claimStop', { stop_id: company.getId('stop-1') })
    )
  );

  expect(results.filter((result) => !result.ok)).toEqual(
    Array(19).fill({ ok: false, code: 'stop_already_claimed' })
  );
  const claimant = users[results.findIndex((result) => result.ok)];
  expect(await company.getDocument('stops', 'stop-1')).toMatchObject({
    status: 'assigned',
    driver_id: company.getId(claimant.id),
  });
});
