import { executeCommand } from '@/domain/server/executeCommand';
import { COMPANY_ID, buildCompany } from '@/test/builders';
import { createTestServer } from '@/test/harness/createTestServer';

const TOKEN = { uid: 'owner-1', role: 'owner', company_id: COMPANY_ID };
const COMPANY = buildCompany({
  yard_address: '4120 Long Beach Road, Oak Island',
  yard_lat: 33.93,
  yard_lng: -78.07,
});

async function saveSettings(
  fields,
  geocodedPosition = null,
  storedCompany = COMPANY
) {
  const server = createTestServer({ companies: [storedCompany] });
  server.geocoder.geocodeAddress = async () => geocodedPosition;
  const result = await executeCommand(server, TOKEN, 'saveCompanySettings', {
    ...storedCompany,
    ...fields,
  });
  return {
    result,
    company: await server.database.get('companies', COMPANY_ID),
  };
}

it('stores the name and the canonical time zone, and keeps an unchanged yard', async () => {
  const { company } = await saveSettings({
    name: ' Gulf Carts ',
    timezone: 'america/chicago',
  });

  expect(company).toEqual({
    ...COMPANY,
    name: 'Gulf Carts',
    timezone: 'America/Chicago',
  });
});

it('geocodes a changed yard address', async () => {
  const { result, company } = await saveSettings(
    { yard_address: '1 Bay Street' },
    { lat: 34, lng: -78 }
  );

  expect(result).toEqual({ ok: true, has_coordinates: true });
  expect(company).toMatchObject({
    yard_address: '1 Bay Street',
    yard_lat: 34,
    yard_lng: -78,
  });
});

it('geocodes an unchanged yard address that has no coordinates', async () => {
  const { company } = await saveSettings(
    {},
    { lat: 34, lng: -78 },
    buildCompany({ yard_address: '1 Bay Street' })
  );

  expect(company).toMatchObject({ yard_lat: 34, yard_lng: -78 });
});

it('clears the previous coordinates when geocoding fails', async () => {
  const { result, company } = await saveSettings({
    yard_address: '1 Bay Street',
  });

  expect(result).toEqual({ ok: true, has_coordinates: false });
  expect(company).toEqual(buildCompany({ yard_address: '1 Bay Street' }));
});

it('removes the yard when its address is blank', async () => {
  const { company } = await saveSettings(
    { yard_address: ' ' },
    { lat: 34, lng: -78 }
  );

  expect(company).toEqual(buildCompany());
});

it.each(['EST', '-05:00', 'America/Oak_Island', ''])(
  'refuses the time zone %j',
  async (timezone) => {
    const { result } = await saveSettings({ timezone });

    expect(result).toEqual({
      ok: false,
      code: 'invalid_input',
      field: 'timezone',
    });
  }
);

it('ignores every other field in the input', async () => {
  const { company } = await saveSettings({
    id: 'company-2',
    company_id: 'company-2',
    yard_lat: 0,
    plan: 'paid',
  });

  expect(company).toEqual(COMPANY);
});
