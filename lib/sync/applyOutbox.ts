import type { Company } from '@/domain/company/types';
import {
  COLLECTION_NAMES,
  type DocumentLists,
  type DocumentMaps,
} from '@/domain/database/collections';
import { indexById } from '@/domain/database/mergeDocuments';
import type { CompanyDocument } from '@/domain/database/types';
import { applyInspection } from '@/domain/inspections/applyInspection';
import type { Inspection } from '@/domain/inspections/types';
import { applyStopEvent } from '@/domain/stops/applyStopEvent';
import type { DocumentWrite } from '@/lib/services/backend';

import { getRecordWrites } from './getRecordWrites';
import { isVideoRecordSettled } from './isVideoRecordSettled';
import type { OutboxEntry, OutboxRecord } from './outboxTypes';

/** A write that has `id` creates a document; any other changes an existing one. */
function getWriteChanges(
  documents: DocumentMaps,
  { collection, id, fields }: DocumentWrite
): DocumentLists {
  const document = documents[collection][id];
  const isApplicable = 'id' in fields ? !document : Boolean(document);
  if (!isApplicable) return {};
  return { [collection]: [{ ...document, ...fields }] };
}

function getInspectionEffects(
  documents: DocumentMaps,
  inspection: Inspection,
  company: Company
): DocumentLists {
  const stop = inspection.stop_id && documents.stops[inspection.stop_id];
  const cart = inspection.cart_id && documents.carts[inspection.cart_id];
  const booking = stop && documents.bookings[stop.booking_id];
  if (!stop || !cart || !booking) return {};

  const bookingStops = Object.values(documents.stops).filter(
    (other) => other.booking_id === booking.id
  );
  const { stops, carts, bookings } = applyInspection(
    { company, stop, booking, bookingStops, cart },
    inspection
  );
  return { stops, carts, bookings };
}

function listRecordChanges(
  documents: DocumentMaps,
  record: OutboxRecord,
  company: Company
): DocumentLists[] {
  if (record.kind === 'points') return [];
  if (record.kind === 'stop_event') {
    const stop = documents.stops[record.event.stop_id];
    return stop ? [{ stops: [applyStopEvent(stop, record.event)] }] : [];
  }
  if (
    'video_id' in record &&
    isVideoRecordSettled(documents.videos[record.video_id], record)
  ) {
    return [];
  }
  // The server keeps the first clock-out that it receives.
  if (
    record.kind === 'clock_out' &&
    documents.shifts[record.shift_id]?.clock_out
  ) {
    return [];
  }

  const changes = getRecordWrites(record).map((write) =>
    getWriteChanges(documents, write)
  );
  return record.kind === 'inspection'
    ? [...changes, getInspectionEffects(documents, record.inspection, company)]
    : changes;
}

/** Returns `serverDocuments` as they will be once `entries` are applied. */
export function applyOutbox(
  serverDocuments: DocumentMaps,
  entries: readonly OutboxEntry[],
  company: Company
): DocumentMaps {
  const documents = { ...serverDocuments };

  // A collection is copied at its first change, so once for all of `entries`.
  function applyChanges(changes: DocumentLists): void {
    for (const name of COLLECTION_NAMES) {
      const changedDocuments: CompanyDocument[] = changes[name] ?? [];
      if (changedDocuments.length === 0) continue;
      if (documents[name] === serverDocuments[name]) {
        Object.assign(documents, { [name]: { ...serverDocuments[name] } });
      }
      Object.assign(documents[name], indexById(changedDocuments));
    }
  }

  for (const { record } of entries) {
    listRecordChanges(documents, record, company).forEach(applyChanges);
  }
  return documents;
}
