import {
  NOW,
  buildInspection,
  buildPointBatch,
  buildShift,
  buildStopEvent,
  buildVideo,
} from '@/test/builders';

import { CALLERS, MEMBERS, setUpRules } from './setUpRules';

const { getClient, listAllowedCallers, storeDocuments } = setUpRules();

function buildOwnPointBatch({ user_id = 'driver-1', ...fields } = {}) {
  return buildPointBatch({
    user_id,
    shift_id: `shift-of-${user_id}`,
    ...fields,
  });
}

beforeEach(() =>
  storeDocuments(
    'shifts',
    CALLERS.map((user_id) => buildShift({ id: `shift-of-${user_id}`, user_id }))
  )
);

describe.each([
  ['inspections', buildInspection, MEMBERS],
  ['videos', buildVideo, MEMBERS],
  ['stop_events', buildStopEvent, MEMBERS],
  ['points', buildOwnPointBatch, MEMBERS],
  ['shifts', buildShift, ['driver-1', 'driver-2']],
])('%s', (collection, buildRecord, authors) => {
  it(`allows only ${authors.join(', ')} to create their own`, async () => {
    const allowedCallers = await listAllowedCallers((client, callerId) =>
      client.canWrite(
        collection,
        buildRecord({ id: `record-of-${callerId}`, user_id: callerId })
      )
    );

    expect(allowedCallers).toEqual(authors);
  });

  it('denies creating one for another user', async () => {
    const allowedCallers = await listAllowedCallers((client, callerId) =>
      client.canWrite(collection, buildRecord({ id: `record-of-${callerId}` }))
    );

    expect(allowedCallers).toEqual(['driver-1']);
  });

  it.each([
    { company_id: 'company-2' },
    { plan: 'pro' },
    { applied_at: NOW },
    { id: 'record 1' },
  ])('denies creating one with %j', async (fields) => {
    expect(await getClient().canWrite(collection, buildRecord(fields))).toBe(
      false
    );
  });

  it('denies an id field that differs from the document id', async () => {
    expect(
      await getClient().canWrite(collection, buildRecord(), 'other-id')
    ).toBe(false);
  });

  it('requires every field', async () => {
    const record = buildRecord();
    const optionalFields = [];

    for (const field of Object.keys(record)) {
      const fields = Object.fromEntries(
        Object.entries(record).filter(([name]) => name !== field)
      );
      if (await getClient().canWrite(collection, fields, record.id)) {
        optionalFields.push(field);
      }
    }

    expect(optionalFields).toEqual([]);
  });

  it('checks the type of every field', async () => {
    const record = buildRecord();
    const untypedFields = [];

    for (const field of Object.keys(record)) {
      const fields = { ...record, [field]: { nested: 1 } };
      if (await getClient().canWrite(collection, fields, record.id)) {
        untypedFields.push(field);
      }
    }

    expect(untypedFields).toEqual([]);
  });

  describe('after the server added a field', () => {
    beforeEach(() =>
      storeDocuments(collection, [buildRecord({ applied_at: NOW })])
    );

    it('allows only its owner an identical resend', async () => {
      expect(
        await listAllowedCallers((client) =>
          client.canWrite(collection, buildRecord())
        )
      ).toEqual(['driver-1']);
    });

    it("denies a resend that would remove the server's field", async () => {
      expect(await getClient().canOverwrite(collection, buildRecord())).toBe(
        false
      );
    });

    it('denies another user a change of user_id', async () => {
      expect(
        await getClient('driver-2').canWrite(
          collection,
          buildRecord({ user_id: 'driver-2' })
        )
      ).toBe(false);
    });
  });
});
