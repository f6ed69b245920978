import { buildTruck } from '@/test/builders';
import { createOwnerContext } from '@/test/builders/bookings';

import { saveTruck } from './saveTruck';

const INPUT = { truck_id: 'truck-1', name: 'Truck 1', retired: false };

describe('saveTruck', () => {
  it('adds one truck when it is repeated', async () => {
    const context = createOwnerContext();
    await saveTruck(context, INPUT);

    expect(await saveTruck(context, INPUT)).toEqual({ ok: true });
    expect(context.database.listDocuments('trucks')).toEqual([buildTruck()]);
  });

  it.each([
    ['truck_name_taken', buildTruck({ id: 'truck-2', name: 'truck  #1' })],
    ['not_found', buildTruck({ company_id: 'company-2' })],
  ])('returns %s and writes nothing', async (code, truck) => {
    const context = createOwnerContext({ trucks: [truck] });

    expect(await saveTruck(context, INPUT)).toEqual({ ok: false, code });
    expect(context.database.listDocuments('trucks')).toEqual([truck]);
  });
});
