import { once } from 'node:events';
import http2 from 'node:http2';
import { json } from 'node:stream/consumers';

import { Provider } from '@parse/node-apn';

import { LOOPBACK_HOST } from '@/dev/config/servers';
import { generateSigningKey } from '@/test/utils/generateSigningKey';

import { createApnsSender } from './createApnsSender';

const MESSAGE = {
  token: 'a1b2c3',
  platform: 'ios',
  title: 'New stop',
  body: 'Cart 42, Oak Island',
  data: { stop_id: 'stop-1' },
};
const connectSession = http2.connect;

let server;
let provider;

/** Returns a sender whose real client connects to a local HTTP/2 server. */
async function startApnsServer(status = 200, reason) {
  const requests = [];
  server = http2.createServer(async (request, response) => {
    requests.push({ headers: request.headers, payload: await json(request) });
    response.writeHead(status).end(reason && JSON.stringify({ reason }));
  });
  await once(server.listen(0, LOOPBACK_HOST), 'listening');
  // The client always uses TLS, and the local server has no certificate.
  const serverUrl = `http://${LOOPBACK_HOST}:${server.address().port}`;
  jest
    .spyOn(http2, 'connect')
    .mockImplementation(() => connectSession(serverUrl));

  const options = {
    token: {
      key: generateSigningKey(),
      keyId: 'KEY1234567',
      teamId: 'TEAM123456',
    },
    address: LOOPBACK_HOST,
    port: server.address().port,
  };
  return {
    requests,
    sender: createApnsSender(
      () => (provider = new Provider(options)),
      'com.example.cartside'
    ),
  };
}

afterEach(async () => {
  await new Promise((resolve) => provider.shutdown(resolve));
  server.close();
  jest.restoreAllMocks();
});

it('sends a signed alert to the device token', async () => {
  const { sender, requests } = await startApnsServer();

  expect(await sender.sendPush(MESSAGE)).toBe('sent');
  expect(requests[0].headers).toMatchObject({
    ':path': '/3/device/a1b2c3',
    'apns-topic': 'com.example.cartside',
    'apns-push-type': 'alert',
    authorization: expect.stringMatching(/^bearer \S+$/),
  });
});

it('puts the data under the top-level body key', async () => {
  const { sender, requests } = await startApnsServer();

  await sender.sendPush(MESSAGE);

  expect(requests[0].payload).toEqual({
    aps: {
      alert: { title: 'New stop', body: 'Cart 42, Oak Island' },
      sound: 'default',
    },
    body: { stop_id: 'stop-1' },
  });
});

it('reuses its connection', async () => {
  const { sender } = await startApnsServer();

  await sender.sendPush(MESSAGE);
  await sender.sendPush(MESSAGE);

  expect(http2.connect).toHaveBeenCalledTimes(1);
});

it('resends on a new connection when the open one gives no response', async () => {
  const { sender } = await startApnsServer();
  await sender.sendPush(MESSAGE);
  jest
    .spyOn(provider, 'send')
    .mockResolvedValue({ failed: [{ error: new Error('apn write timeout') }] });

  expect(await sender.sendPush(MESSAGE)).toBe('sent');
  expect(http2.connect).toHaveBeenCalledTimes(2);
});

it('returns unregistered for status 410', async () => {
  const { sender } = await startApnsServer(410, 'Unregistered');

  expect(await sender.sendPush(MESSAGE)).toBe('unregistered');
});

it('sends no request for a token that is not hexadecimal', async () => {
  const { sender, requests } = await startApnsServer();

  expect(await sender.sendPush({ ...MESSAGE, token: 'a1/b2' })).toBe(
    'unregistered'
  );
  expect(requests).toEqual([]);
});

it.each([
  [400, 'BadDeviceToken'],
  [403, 'InvalidProviderToken'],
  [503, 'ServiceUnavailable'],
])('rejects with the reason for status %i', async (status, reason) => {
  const { sender } = await startApnsServer(status, reason);

  await expect(sender.sendPush(MESSAGE)).rejects.toThrow(reason);
});
