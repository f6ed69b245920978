import { createPushSender } from './createPushSender';

const MESSAGE = {
  token: 'a1b2c3',
  platform: 'ios',
  title: 'New stop',
  body: 'Cart 42',
  data: {},
};

it("returns the outcome from the sender of the message's platform", async () => {
  const sender = createPushSender({
    ios: { sendPush: async () => 'unregistered' },
    android: { sendPush: async () => 'sent' },
  });

  expect(await sender.sendPush(MESSAGE)).toBe('unregistered');
  expect(await sender.sendPush({ ...MESSAGE, platform: 'android' })).toBe(
    'sent'
  );
});

it('returns failed for a platform that is not configured', async () => {
  const sender = createPushSender({ ios: null, android: null });

  expect(await sender.sendPush(MESSAGE)).toBe('failed');
});

it('logs an error and returns failed', async () => {
  const logError = jest.spyOn(console, 'error').mockImplementation(() => {});
  const sender = createPushSender({
    ios: { sendPush: jest.fn().mockRejectedValue(new Error('timeout')) },
    android: null,
  });

  expect(await sender.sendPush(MESSAGE)).toBe('failed');
  expect(logError).toHaveBeenCalledWith('ios push failed: Error: timeout');
});
