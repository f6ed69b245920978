import { createDocumentMaps } from '@/domain/database/collections';
import { mergeDocuments } from '@/domain/database/mergeDocuments';
import {
  buildAssignedStop,
  buildCompany,
  buildStopEvent,
} from '@/test/builders';

import { applyOutbox } from './applyOutbox';

function applyArrival() {
  const serverDocuments = mergeDocuments(createDocumentMaps(), {
    stops: [buildAssignedStop()],
  });
  const entries = [{ record: { kind: 'stop_event', event: buildStopEvent() } }];
  const documents = applyOutbox(serverDocuments, entries, buildCompany());
  return { serverDocuments, documents };
}

it('applies an entry without mutating the server documents', () => {
  const { serverDocuments, documents } = applyArrival();

  expect(documents.stops['stop-1'].status).toBe('arrived');
  expect(serverDocuments.stops['stop-1'].status).toBe('assigned');
});

it('keeps the identity of a collection that no entry changes', () => {
  const { serverDocuments, documents } = applyArrival();

  expect(documents.bookings).toBe(serverDocuments.bookings);
});
