import { prefixDocumentIds } from '@/dev/seed/prefixDocumentIds';
import { createAlert } from '@/domain/alerts/createAlert';
import { commands } from '@/domain/commands';
import { COLLECTION_NAMES } from '@/domain/database/collections';
import {
  COMPANY_ID,
  NOW,
  TODAY,
  buildAssignedStop,
  buildBooking,
  buildCart,
  buildInspection,
  buildPickupStop,
  buildShift,
  buildTruck,
  buildVideo,
} from '@/test/builders';
import { buildEditInput } from '@/test/builders/bookings';
import {
  buildDocuments,
  createTestServer,
} from '@/test/harness/createTestServer';

import { executeCommand } from './executeCommand';

const ALERT = createAlert(
  buildInspection(),
  {
    kind: 'cart_left_behind',
    inspection_id: 'inspection-1',
    booking_id: 'booking-1',
    cart_id: 'cart-51',
    planned_cart_id: 'cart-42',
  },
  NOW
);
const OWN_DOCUMENTS = buildDocuments({
  alerts: [ALERT],
  bookings: [buildBooking()],
  carts: [buildCart(), buildCart({ number: '51' })],
  shifts: [buildShift({ clock_out: NOW })],
  stops: [buildAssignedStop(), buildPickupStop()],
  trucks: [buildTruck()],
  videos: [buildVideo({ state: 'uploaded', remote_key: 'video-1.mp4' })],
});
const OTHER_DOCUMENTS = prefixDocumentIds(OWN_DOCUMENTS, 'other');

/** An input that succeeds, for each command that takes a document id. */
const VALID_INPUTS = {
  assignStops: { stop_ids: ['stop-1'], driver_id: 'driver-2' },
  cancelBooking: { booking_id: 'booking-1' },
  claimStop: { stop_id: 'pickup-1' },
  closeStop: { stop_id: 'stop-1', reason: 'Collected at the yard' },
  completeVideoUpload: { video_id: 'video-1', file_id: 'file-1' },
  correctShift: {
    shift_id: 'shift-1',
    clock_in: '2027-07-10T11:00:00.000Z',
    clock_out: NOW,
    reason: 'Started early',
  },
  createVideoUpload: { video_id: 'video-1', file_id: 'file-1' },
  deleteBooking: { booking_id: 'booking-1' },
  getPlaybackUrl: { video_id: 'video-1' },
  publishStops: { stop_ids: ['stop-1'] },
  releaseStop: { stop_id: 'stop-1' },
  reopenPickup: { alert_id: ALERT.id },
  reorderRoute: { driver_id: 'driver-1', date: TODAY, stop_ids: ['stop-1'] },
  replaceCart: {
    booking_id: 'booking-1',
    cart_id: 'cart-42',
    new_cart_id: 'cart-51',
  },
  rescheduleStop: {
    stop_id: 'stop-1',
    date: TODAY,
    window_start: '14:00',
    window_end: '16:00',
  },
  resolveAlert: { alert_id: ALERT.id },
  saveBooking: buildEditInput({ notes: 'Call first.' }),
  saveTruck: { truck_id: 'truck-1', name: 'White Ford', retired: false },
  setCartRetired: { cart_id: 'cart-51', retired: true },
  setCartStatus: { cart_id: 'cart-51', status: 'maintenance' },
  setMemberActive: { user_id: 'driver-2', active: false },
  updateCart: { cart_id: 'cart-51', number: '52', seats: 4 },
  updateMember: { user_id: 'driver-2', full_name: 'Kim Lee', phone: '' },
};

/** No command loads a document by one of these. */
const UNRESOLVED_ID_FIELDS = ['request_id', 'file_id', 'turnover_booking_ids'];

/** Read from the schemas, so that a new command or field needs an input above. */
const COMMAND_ID_FIELDS = Object.entries(commands).flatMap(
  ([name, { schema }]) =>
    Object.keys(schema.fields)
      .filter(
        (field) => /_ids?$/.test(field) && !UNRESOLVED_ID_FIELDS.includes(field)
      )
      .map((field) => [name, field])
);

function createTwoCompanyServer() {
  return createTestServer(
    Object.fromEntries(
      Object.entries(OWN_DOCUMENTS).map(([collection, documents]) => [
        collection,
        [...documents, ...OTHER_DOCUMENTS[collection]],
      ])
    )
  );
}

function executeAsMember(server, name, input) {
  const role = commands[name].roles.includes('driver') ? 'driver' : 'owner';
  const token = { uid: `${role}-1`, role, company_id: COMPANY_ID };
  return executeCommand(server, token, name, input);
}

function listAllDocuments({ database }) {
  return COLLECTION_NAMES.flatMap((name) => database.listDocuments(name));
}

function toOtherCompanyIds(value) {
  return Array.isArray(value) ? value.map(toOtherCompanyIds) : `other-${value}`;
}

it.each(Object.entries(VALID_INPUTS))(
  "%s accepts the ids of the caller's company",
  async (name, input) => {
    const result = await executeAsMember(createTwoCompanyServer(), name, input);

    expect(result).toMatchObject({ ok: true });
  }
);

it.each(COMMAND_ID_FIELDS)(
  "%s refuses another company's %s and writes nothing",
  async (name, field) => {
    const server = createTwoCompanyServer();
    const expectedDocuments = listAllDocuments(server);
    const input = VALID_INPUTS[name];

    const result = await executeAsMember(server, name, {
      ...input,
      [field]: toOtherCompanyIds(input[field]),
    });

    expect(result).toEqual({
      ok: false,
      code: expect.stringMatching(/^(not_found|cart_not_replaceable)$/),
    });
    expect(listAllDocuments(server)).toEqual(expectedDocuments);
  }
);

it("does not store another company's booking as a turnover", async () => {
  const server = createTwoCompanyServer();

  await executeAsMember(server, 'saveBooking', {
    ...VALID_INPUTS.saveBooking,
    turnover_booking_ids: ['other-booking-1'],
  });

  expect(await server.database.get('bookings', 'booking-1')).toMatchObject({
    notes: 'Call first.',
    turnover_booking_ids: [],
  });
});
