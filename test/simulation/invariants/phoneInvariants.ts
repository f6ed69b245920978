import assert from 'node:assert/strict';

import { COLLECTION_NAMES } from '@/domain/database/collections';
import { evaluateQuery } from '@/domain/database/evaluateQuery';
import { indexById } from '@/domain/database/mergeDocuments';
import { createIdQuery } from '@/domain/database/query';
import { getCurrentOdometer } from '@/domain/shifts/recording';
import { summarizeShift } from '@/domain/shifts/shiftSummary';
import {
  getRangeQueries,
  getReferenceQueries,
} from '@/lib/sync/getSyncQueries';

function listSyncedQueries(data) {
  const { company, user, today } = data;
  const rangeQueries = getRangeQueries(data, today);
  return [
    ...rangeQueries,
    ...getReferenceQueries(company.id, data, rangeQueries),
    createIdQuery('users', company.id, user.id),
  ];
}

export function assertPhonesShowServerData({ database, phones }) {
  for (const phone of phones) {
    const data = phone.getData();
    const queries = listSyncedQueries(data);
    for (const collection of COLLECTION_NAMES) {
      const expectedDocuments = queries
        .filter((query) => query.collection === collection)
        .flatMap((query) =>
          evaluateQuery(database.listDocuments(collection), query)
        );
      assert.deepEqual(
        { [`${phone.name} ${collection}`]: data[collection] },
        { [`${phone.name} ${collection}`]: indexById(expectedDocuments) }
      );
    }
  }
}

export function assertPhonesShowServerMiles({ clock, phones }) {
  for (const phone of phones) {
    const { timezone } = phone.getData().company;
    const recordings = phone.session.tracker.recordings.getState();
    for (const shift of phone.listDocuments('shifts')) {
      const localOdometer = getCurrentOdometer(shift, recordings[shift.id]);
      const { miles } = summarizeShift(
        shift,
        clock.getNow(),
        timezone,
        localOdometer
      );
      assert.ok(
        (miles ?? 0) === shift.miles,
        `${phone.name} shows ${miles} miles for shift ${shift.id}, and the server ${shift.miles}`
      );
    }
  }
}

/** The server accepts one clock-out per shift, so it refuses a second phone's. */
export function assertNoRecordRefused({ phones }) {
  for (const phone of phones) {
    for (const { record } of phone.getOutboxEntries()) {
      const storedClockOut = phone.getData().shifts[record.shift_id]?.clock_out;
      assert.ok(
        storedClockOut && storedClockOut !== record.clock_out,
        `${phone.name} holds a refused ${record.kind} record`
      );
    }
  }
}

export function assertNoUploadRefused({ phones }) {
  for (const phone of phones) {
    assert.ok(
      phone.getUploadItems().every(({ status }) => status !== 'refused'),
      `${phone.name} holds a refused upload`
    );
  }
}

/** Holds after every turn, and not only once the day has settled. */
export function assertSubmittedStopsShownDone({ phones }) {
  for (const phone of phones.filter(({ session }) => session)) {
    for (const { stop_id } of phone.submissions) {
      const status = phone.getData().stops[stop_id]?.status ?? 'done';
      assert.ok(
        status === 'done',
        `${phone.name} shows submitted stop ${stop_id} as ${status}`
      );
    }
  }
}
