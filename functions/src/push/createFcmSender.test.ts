import {
  FirebaseMessagingError,
  MessagingClientErrorCode,
} from 'firebase-admin/messaging';

import { createFcmSender } from './createFcmSender';

const MESSAGE = {
  token: 'token-1',
  platform: 'android',
  title: 'New stop',
  body: 'Cart 42, Oak Island',
  data: { stop_id: 'stop-1' },
};

function createFailingSender(errorInfo) {
  return createFcmSender({
    send: jest.fn().mockRejectedValue(new FirebaseMessagingError(errorInfo)),
  });
}

it('sends on the stops channel, with the data as JSON in data.body', async () => {
  const send = jest.fn().mockResolvedValue('message-1');

  expect(await createFcmSender({ send }).sendPush(MESSAGE)).toBe('sent');
  expect(send).toHaveBeenCalledWith({
    token: 'token-1',
    notification: { title: 'New stop', body: 'Cart 42, Oak Island' },
    data: {
      title: 'New stop',
      message: 'Cart 42, Oak Island',
      body: '{"stop_id":"stop-1"}',
    },
    android: { priority: 'high', notification: { channelId: 'stops' } },
  });
});

it('returns unregistered for a token that FCM no longer knows', async () => {
  const sender = createFailingSender(
    MessagingClientErrorCode.REGISTRATION_TOKEN_NOT_REGISTERED
  );

  expect(await sender.sendPush(MESSAGE)).toBe('unregistered');
});

it('rejects when FCM is unavailable', async () => {
  const sender = createFailingSender(
    MessagingClientErrorCode.SERVER_UNAVAILABLE
  );

  await expect(sender.sendPush(MESSAGE)).rejects.toHaveProperty(
    'code',
    'messaging/server-unavailable'
  );
});
