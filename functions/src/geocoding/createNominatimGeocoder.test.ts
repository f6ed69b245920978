import { once } from 'node:events';
import { createServer } from 'node:http';

import { warn } from 'firebase-functions/logger';

import { createNominatimGeocoder } from './createNominatimGeocoder';

jest.mock('firebase-functions/logger', () => ({ warn: jest.fn() }));

const ADDRESS = '12 Sand & Surf Ct #4, Oak Island';
let server;

async function geocodeWith(handleRequest, timeoutMs) {
  server = createServer(handleRequest).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const url = `http://127.0.0.1:${server.address().port}/search?countrycodes=us`;
  return createNominatimGeocoder({ url, timeoutMs }).geocodeAddress(ADDRESS);
}

function createHandler(status, body) {
  return jest.fn((_request, response) => response.writeHead(status).end(body));
}

afterEach(() => {
  server.closeAllConnections();
  server.close();
  warn.mockClear();
});

it('returns the coordinates of a match', async () => {
  expect(
    await geocodeWith(
      createHandler(200, '[{"lat":"33.9166","lon":"-78.1611"}]')
    )
  ).toEqual({ lat: 33.9166, lng: -78.1611 });
});

it("adds the encoded address to the URL's own parameters", async () => {
  const handleRequest = createHandler(200, '[]');

  await geocodeWith(handleRequest);

  const [request] = handleRequest.mock.calls[0];
  expect(
    Object.fromEntries(new URLSearchParams(request.url.split('?')[1]))
  ).toEqual({ countrycodes: 'us', q: ADDRESS, format: 'json', limit: '1' });
  expect(request.headers['user-agent']).toBe('Cartside');
});

it('returns null without a warning when nothing matches', async () => {
  expect(await geocodeWith(createHandler(200, '[]'))).toBeNull();
  expect(warn).not.toHaveBeenCalled();
});

it.each([
  [429, '[{"lat":"1","lon":"2"}]'],
  [200, `<html>${ADDRESS}</html>`],
  [200, '{"error":"Unable to geocode"}'],
  [200, '[{"lat":"","lon":""}]'],
  [200, '[{"lat":"91","lon":"0"}]'],
])(
  'returns null for status %i with %s, and logs no address',
  async (status, body) => {
    expect(await geocodeWith(createHandler(status, body))).toBeNull();
    expect(warn).toHaveBeenCalledTimes(1);
    expect(JSON.stringify(warn.mock.calls)).not.toContain('Surf');
  }
);

it('returns null when the server does not respond before the timeout', async () => {
  expect(await geocodeWith(jest.fn(), 20)).toBeNull();
  expect(warn).toHaveBeenCalledWith('geocoding failed', {
    errorName: 'TimeoutError',
  });
});
