import { COLLECTION_NAMES } from '@/domain/database/collections';
import {
  COMPANY_ID,
  NOW,
  buildAssignedStop,
  buildBooking,
  buildCart,
  buildCompany,
  buildInspection,
  buildNotification,
  buildPointBatch,
  buildShift,
  buildStop,
  buildStopEvent,
  buildTruck,
  buildUser,
  buildVideo,
} from '@/test/builders';

import { MEMBERS, OFFICE_MEMBERS, setUpRules } from './setUpRules';

const { getClient, listAllowedCallers, storeDocuments } = setUpRules();

const DRIVER_AND_OFFICE = ['driver-1', ...OFFICE_MEMBERS];
const SHARED_COLLECTIONS = [
  'alerts',
  'bookings',
  'carts',
  'companies',
  'stops',
  'trucks',
];

/** A document that has an owner belongs to driver-1. */
const CASES = [
  {
    collection: 'alerts',
    document: { id: 'alert-1', company_id: COMPANY_ID, user_id: 'driver-1' },
    readers: OFFICE_MEMBERS,
  },
  { collection: 'bookings', document: buildBooking(), readers: MEMBERS },
  { collection: 'carts', document: buildCart(), readers: MEMBERS },
  { collection: 'companies', document: buildCompany(), readers: MEMBERS },
  { collection: 'inspections', document: buildInspection(), readers: MEMBERS },
  {
    collection: 'notifications',
    document: buildNotification({ read_at: NOW }),
    readers: ['driver-1'],
  },
  {
    collection: 'points',
    document: buildPointBatch(),
    readers: DRIVER_AND_OFFICE,
  },
  { collection: 'shifts', document: buildShift(), readers: DRIVER_AND_OFFICE },
  {
    collection: 'stop_events',
    document: buildStopEvent(),
    readers: DRIVER_AND_OFFICE,
  },
  { collection: 'stops', document: buildAssignedStop(), readers: MEMBERS },
  { collection: 'trucks', document: buildTruck(), readers: MEMBERS },
  { collection: 'users', document: buildUser(), readers: DRIVER_AND_OFFICE },
  { collection: 'videos', document: buildVideo(), readers: MEMBERS },
];

function selectCases(collections) {
  return CASES.filter(({ collection }) => collections.includes(collection));
}

it('has a case for every collection', () => {
  expect(CASES.map(({ collection }) => collection)).toEqual(COLLECTION_NAMES);
});

describe.each(CASES)('$collection', ({ collection, document, readers }) => {
  beforeEach(() => storeDocuments(collection, [document]));

  it(`allows a get by ${readers.join(', ')} only`, async () => {
    expect(
      await listAllowedCallers((client) =>
        client.canGet(collection, document.id)
      )
    ).toEqual(readers);
  });

  it("allows a company query only by those who can read other users' documents", async () => {
    const expected =
      readers === MEMBERS ? MEMBERS : readers.filter((id) => id !== 'driver-1');

    expect(
      await listAllowedCallers((client) =>
        client.canQuery(collection, { company_id: COMPANY_ID })
      )
    ).toEqual(expected);
  });

  it('denies a query without a company filter', async () => {
    expect(await getClient('owner').canQuery(collection, {})).toBe(false);
  });

  it("allows a write only by the document's owner, if it has one", async () => {
    const expected = SHARED_COLLECTIONS.includes(collection)
      ? []
      : ['driver-1'];

    expect(
      await listAllowedCallers((client) =>
        client.canWrite(collection, document)
      )
    ).toEqual(expected);
  });

  it.each([{ plan: 'pro' }, { role: 'owner' }, { company_id: 'company-2' }])(
    'denies everyone a write of %j',
    async (fields) => {
      expect(
        await listAllowedCallers((client) =>
          client.canWrite(collection, fields, document.id)
        )
      ).toEqual([]);
    }
  );

  it('denies everyone a delete', async () => {
    expect(
      await listAllowedCallers((client) =>
        client.canDelete(collection, document.id)
      )
    ).toEqual([]);
  });
});

it.each(selectCases(['notifications', 'points', 'shifts', 'stop_events']))(
  "allows a query of one driver's $collection by its readers only",
  async ({ collection, readers }) => {
    const filters = { company_id: COMPANY_ID, user_id: 'driver-1' };

    expect(
      await listAllowedCallers((client) => client.canQuery(collection, filters))
    ).toEqual(readers);
  }
);

it.each(selectCases([...SHARED_COLLECTIONS, 'notifications', 'users']))(
  'denies everyone a new document in $collection',
  async ({ collection, document }) => {
    const newDocument = { ...document, id: 'new-document' };

    expect(
      await listAllowedCallers((client) =>
        client.canWrite(collection, newDocument)
      )
    ).toEqual([]);
  }
);

it('denies taking an open stop without the command', async () => {
  await storeDocuments('stops', [buildStop()]);

  expect(await getClient().canWrite('stops', buildAssignedStop())).toBe(false);
});

it('denies an unknown collection', async () => {
  const document = { id: 'plan-1', company_id: COMPANY_ID, user_id: 'owner' };
  await storeDocuments('plans', [document]);

  expect(await getClient('owner').canGet('plans', document.id)).toBe(false);
  expect(await getClient('owner').canWrite('plans', document)).toBe(false);
});
