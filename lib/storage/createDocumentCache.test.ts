import { randomUUID } from 'node:crypto';

import { createDocumentMaps } from '@/domain/database/collections';
import { mergeDocuments } from '@/domain/database/mergeDocuments';
import { createMemoryStorage } from '@/lib/demo/createMemoryStorage';
import { TODAY, buildBooking } from '@/test/builders';

import { createDocumentCache } from './createDocumentCache';
import { createVersionedStorage } from './createVersionedStorage';

function buildSnapshot(bookings) {
  return {
    documents: mergeDocuments(createDocumentMaps(), { bookings }),
    syncedDate: TODAY,
  };
}

async function createSavedCache(bookingCount, fields = {}) {
  const storage = createMemoryStorage();
  const cache = createDocumentCache(
    createVersionedStorage(storage, 'users/driver-1')
  );
  const bookings = Array.from({ length: bookingCount }, () =>
    buildBooking({ id: randomUUID(), ...fields })
  );
  await cache.saveSnapshot(buildSnapshot(bookings));
  return { storage, cache, bookings };
}

it('does not load a document that a later snapshot dropped', async () => {
  const { cache, bookings } = await createSavedCache(100);

  await cache.saveSnapshot(buildSnapshot(bookings.slice(1)));

  expect(await cache.loadSnapshot()).toEqual(buildSnapshot(bookings.slice(1)));
});

it('writes one chunk when one document changed', async () => {
  const { storage, cache, bookings } = await createSavedCache(500);
  const setItem = jest.spyOn(storage, 'setItem');

  await cache.saveSnapshot(
    buildSnapshot([{ ...bookings[0], notes: 'Changed' }, ...bookings.slice(1)])
  );

  expect(setItem).toHaveBeenCalledTimes(1);
});

it('keeps each value under 500 KB for 5,000 bookings with full notes', async () => {
  const { storage } = await createSavedCache(5000, { notes: 'x'.repeat(2000) });

  const pairs = await storage.multiGet(await storage.getAllKeys());

  expect(Math.max(...pairs.map(([, value]) => value.length))).toBeLessThan(
    500_000
  );
});

it('rewrites a chunk that a failed save left ahead of the data', async () => {
  const { storage, cache } = await createSavedCache(0);
  const { setItem } = storage;
  jest
    .spyOn(storage, 'setItem')
    .mockImplementationOnce(setItem)
    .mockRejectedValueOnce(new Error('ENOSPC'));
  await expect(
    cache.saveSnapshot({
      ...buildSnapshot([buildBooking()]),
      syncedDate: '2027-07-11',
    })
  ).rejects.toThrow('ENOSPC');

  await cache.saveSnapshot(buildSnapshot([]));

  expect(await cache.loadSnapshot()).toEqual(buildSnapshot([]));
});
