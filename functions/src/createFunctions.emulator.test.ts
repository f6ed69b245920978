import { LOOPBACK_HOST, PORTS, PROJECT_ID } from '@/dev/config/servers';
import { buildStop } from '@/test/builders';
import { createEmulatorCompany } from '@/test/emulators/createEmulatorCompany';
import { signInBackend } from '@/test/emulators/createEmulatorConnection';

const CALLABLE_URL = `http://${LOOPBACK_HOST}:${PORTS.functions}/${PROJECT_ID}/us-central1/executeCommand`;
const FORBIDDEN = { ok: false, code: 'forbidden' };

let company;
let input;

beforeEach(async () => {
  company = await createEmulatorCompany({ stops: [buildStop()] });
  input = { booking_id: company.getId('booking-1') };
});

it('runs a command for an allowed role', async () => {
  const backend = await signInBackend(company, 'owner-1');

  expect(await backend.executeCommand('cancelBooking', input)).toEqual({
    ok: true,
  });
  expect((await company.getDocument('bookings', 'booking-1')).status).toBe(
    'canceled'
  );
});

it.each([
  ['deactivated', { active: false }],
  ['demoted', { role: 'driver' }],
])(
  'refuses the unexpired token of a %s owner',
  async (_description, fields) => {
    const backend = await signInBackend(company, 'owner-1');

    await company.updateDocument('users', 'owner-1', fields);

    expect(await backend.executeCommand('cancelBooking', input)).toEqual(
      FORBIDDEN
    );
  }
);

it("returns not_found for another company's id", async () => {
  const backend = await signInBackend(await createEmulatorCompany(), 'owner-1');

  expect(await backend.executeCommand('cancelBooking', input)).toEqual({
    ok: false,
    code: 'not_found',
  });
});

it('refuses a request without a token', async () => {
  const response = await fetch(CALLABLE_URL, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({ data: { name: 'cancelBooking', input } }),
  });

  expect(await response.json()).toEqual({ result: FORBIDDEN });
});
