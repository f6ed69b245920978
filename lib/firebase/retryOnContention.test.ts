import { FirebaseError } from 'firebase/app';

import {
  MAX_CONTENTION_ATTEMPTS,
  retryOnContention,
} from './retryOnContention';

it('returns the result of the attempt after an aborted one', async () => {
  const sendRequest = jest
    .fn()
    .mockRejectedValueOnce(new FirebaseError('aborted', 'lock timeout'))
    .mockResolvedValue('result');

  expect(await retryOnContention(sendRequest)).toBe('result');
});

it.each([
  ['aborted', MAX_CONTENTION_ATTEMPTS],
  ['unavailable', 1],
])(
  'rejects with a persistent %s error after attempt %i',
  async (code, expectedCount) => {
    const sendRequest = jest
      .fn()
      .mockRejectedValue(new FirebaseError(code, 'request failed'));

    await expect(retryOnContention(sendRequest)).rejects.toMatchObject({
      code,
    });
    expect(sendRequest).toHaveBeenCalledTimes(expectedCount);
  }
);
