import { buildStop, buildUser } from '@/test/builders';
import { createEmulatorCompany } from '@/test/emulators/createEmulatorCompany';

import { claimStop } from './claimStop';

it('gives a stop to exactly one of twenty drivers who claim it at once', async () => {
  const { database, documents } = await createEmulatorCompany({
    users: Array.from({ length: 20 }, (_, index) =>
      buildUser({ id: `driver-${index}` })
    ),
    stops: [buildStop()],
  });
  const [company] = documents.companies;
  const [stop] = documents.stops;

  const results = await Promise.all(
    documents.users.map((caller) =>
      claimStop({ database, company, caller }, { stop_id: stop.id })
    )
  );

  expect(results.filter((result) => !result.ok)).toEqual(
    Array(19).fill({ ok: false, code: 'stop_already_claimed' })
  );
  const claimant = documents.users[results.findIndex((result) => result.ok)];
  expect(await database.get('stops', stop.id)).toMatchObject({
    status: 'assigned',
    driver_id: claimant.id,
  });
});
