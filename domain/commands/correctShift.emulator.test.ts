import { buildShift } from '@/test/builders';
import { createEmulatorCompany } from '@/test/emulators/createEmulatorCompany';
import { signInBackend } from '@/test/emulators/createEmulatorConnection';

it('accepts a late clock-out for a corrected shift and keeps the corrected minutes', async () => {
  const shift = buildShift({ clock_in: '2027-07-09T13:00:00.000Z' });
  const company = await createEmulatorCompany({ shifts: [shift] });
  const owner = await signInBackend(company, 'owner-1');
  const driver = await signInBackend(company, 'driver-1');
  await company.waitForDocument('shifts', 'shift-1', ({ open }) => open);
  const lateClockOut = new Date().toISOString();

  await owner.executeCommand(
    'correctShift',
    company.scopeValue({
      shift_id: shift.id,
      clock_in: shift.clock_in,
      clock_out: '2027-07-09T15:00:00.000Z',
      reason: 'Dead phone',
    })
  );
  await driver.writeDocuments([
    {
      collection: 'shifts',
      id: company.getId('shift-1'),
      fields: { clock_out: lateClockOut },
    },
  ]);

  expect(
    await driver.fetchDocument('shifts', company.getId('shift-1'))
  ).toMatchObject({
    clock_out: lateClockOut,
    open: false,
    minutes: 120,
    corrections: [{ corrected_by_name: 'June Avery' }],
  });
});
