import type { DocumentLists } from '@/domain/database/collections';
import { createDemoVideoStorage } from '@/lib/demo/createDemoVideoStorage';
import { createMemoryAccountAdmin } from '@/lib/demo/createMemoryAccountAdmin';
import { createMemoryDatabase } from '@/lib/demo/createMemoryDatabase';
import { sampleGeocoder } from '@/lib/demo/sample/sampleGeocoder';
import {
  buildBooking,
  buildCart,
  buildCompany,
  buildUser,
} from '@/test/builders';
import { createFakeClock } from '@/test/fakes/createFakeClock';
import { createFakeVideoFiles } from '@/test/fakes/createFakeVideoFiles';

export const SAMPLE_VIDEO_URI = 'file:///bundle/sample.mp4';

/** A collection given in `documents` replaces its default. */
export function buildDocuments(documents: DocumentLists = {}) {
  return {
    companies: [buildCompany()],
    users: [
      buildUser(),
      buildUser({ id: 'driver-2', full_name: 'Kim Tran' }),
      buildUser({ id: 'owner-1', role: 'owner', full_name: 'June Avery' }),
      buildUser({ id: 'office-1', role: 'office', full_name: 'Rosa Medina' }),
    ],
    carts: [buildCart()],
    bookings: documents.stops ? [buildBooking()] : [],
    ...documents,
  };
}

/** In-memory `ServerServices`. Its triggers do not run until they are subscribed. */
export function createTestServer(
  documents: DocumentLists = {},
  clock = createFakeClock()
) {
  const allDocuments = buildDocuments(documents);
  const sentPushes = [];
  let idCount = 0;

  function createId() {
    idCount += 1;
    return `id-${idCount}`;
  }

  return {
    clock,
    createId,
    sentPushes,
    database: createMemoryDatabase(allDocuments),
    accountAdmin: createMemoryAccountAdmin(allDocuments.users, createId),
    geocoder: { ...sampleGeocoder },
    objectStorage: createDemoVideoStorage({
      clock,
      createId,
      videoFiles: createFakeVideoFiles(),
      getSampleVideoUri: async () => SAMPLE_VIDEO_URI,
    }).objectStorage,
    pushSender: {
      async sendPush(message) {
        sentPushes.push(message);
        return 'sent';
      },
    },
  };
}
