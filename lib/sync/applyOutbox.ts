import type { Company } from '@/domain/company/types';
import type { DocumentMaps } from '@/domain/database/collections';
import { mergeDocuments } from '@/domain/database/mergeDocuments';
import { applyInspection } from '@/domain/inspections/applyInspection';
import type { Inspection } from '@/domain/inspections/types';
import { applyStopEvent } from '@/domain/stops/applyStopEvent';
import type { DocumentWrite } from '@/lib/services/backend';

import { getRecordWrites } from './getRecordWrites';
import type { OutboxEntry, OutboxRecord } from './outboxTypes';

/** A write that has `id` creates a document; any other changes an existing one. */
function applyWrite(
  documents: DocumentMaps,
  { collection, id, fields }: DocumentWrite
): DocumentMaps {
  const document = documents[collection][id];
  const isApplicable = 'id' in fields ? !document : Boolean(document);
  if (!isApplicable) return documents;
  return mergeDocuments(documents, {
    [collection]: [{ ...document, ...fields }],
  });
}

function applyInspectionEffects(
  documents: DocumentMaps,
  inspection: Inspection,
  company: Company
): DocumentMaps {
  const stop = inspection.stop_id && documents.stops[inspection.stop_id];
  const cart = inspection.cart_id && documents.carts[inspection.cart_id];
  const booking = stop && documents.bookings[stop.booking_id];
  if (!stop || !cart || !booking) return documents;

  const bookingStops = Object.values(documents.stops).filter(
    (other) => other.booking_id === booking.id
  );
  const { stops, carts, bookings } = applyInspection(
    { company, stop, booking, bookingStops, cart },
    inspection
  );
  return mergeDocuments(documents, { stops, carts, bookings });
}

function applyRecord(
  documents: DocumentMaps,
  record: OutboxRecord,
  company: Company
): DocumentMaps {
  if (record.kind === 'points') return documents;
  if (record.kind === 'stop_event') {
    const stop = documents.stops[record.event.stop_id];
    return stop
      ? mergeDocuments(documents, {
          stops: [applyStopEvent(stop, record.event)],
        })
      : documents;
  }
  if (
    'video_id' in record &&
    documents.videos[record.video_id]?.state !== 'queued'
  ) {
    return documents;
  }
  // The server keeps the first clock-out that it receives.
  if (
    record.kind === 'clock_out' &&
    documents.shifts[record.shift_id]?.clock_out
  )
    return documents;

  const writtenDocuments = getRecordWrites(record).reduce(
    applyWrite,
    documents
  );
  return record.kind === 'inspection'
    ? applyInspectionEffects(writtenDocuments, record.inspection, company)
    : writtenDocuments;
}

/** Returns the server's `documents` as they will be once `entries` are applied. */
export function applyOutbox(
  documents: DocumentMaps,
  entries: readonly OutboxEntry[],
  company: Company
): DocumentMaps {
  return entries.reduce(
    (result, entry) => applyRecord(result, entry.record, company),
    documents
  );
}
