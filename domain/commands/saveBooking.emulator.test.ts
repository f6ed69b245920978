import { getAdminApp } from '@/dev/seed/getAdminApp';
import { createFirebaseServices } from '@/functions/src/firebase/createFirebaseServices';
import { buildBookingInput } from '@/test/builders/bookings';
import { createEmulatorCompany } from '@/test/emulators/createEmulatorCompany';
import { signInBackend } from '@/test/emulators/createEmulatorConnection';
import { createTestServer } from '@/test/harness/createTestServer';

import { saveBooking } from './saveBooking';

it('leaves one booking after twenty simultaneous saves for one cart', async () => {
  const company = await createEmulatorCompany();
  // The handler runs in this process: the emulator starts one per concurrent call.
  const context = {
    ...createTestServer(),
    ...createFirebaseServices(getAdminApp()),
    caller: await company.getDocument('users', 'owner-1'),
    company: company.documents.companies[0],
  };

  const results = await Promise.all(
    Array.from({ length: 20 }, (_, index) =>
      saveBooking(
        context,
        company.scopeValue(
          buildBookingInput({ booking_id: `booking-${index}` })
        )
      )
    )
  );

  expect(
    results.filter((result) => result.code === 'cart_conflict')
  ).toHaveLength(19);
  expect(await company.listDocuments('bookings')).toHaveLength(1);
  expect(await company.listDocuments('stops')).toHaveLength(2);
});

it('leaves one booking and one set of stops when a save is repeated', async () => {
  const company = await createEmulatorCompany();
  const backend = await signInBackend(company, 'office-1');
  const input = company.scopeValue(
    buildBookingInput({ guest_phone: '910.555.0142' })
  );
  await backend.executeCommand('saveBooking', input);

  expect(await backend.executeCommand('saveBooking', input)).toMatchObject({
    ok: true,
  });
  expect(await company.listDocuments('bookings')).toMatchObject([
    { revision: 1, guest_phone: '+19105550142' },
  ]);
  expect(await company.listDocuments('stops')).toHaveLength(2);
});
