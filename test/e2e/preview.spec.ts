import { setSignal } from '@/dev/browser/setSignal';
import { DEV_BUCKET_ENDPOINT } from '@/dev/config/servers';

import { expect, test } from './fixtures';

const REQUEST_SENDERS = {
  fetch: (url: string) =>
    fetch(url).then(
      () => 'load',
      () => 'error'
    ),
  XMLHttpRequest: (url: string) =>
    new Promise<string>((resolve) => {
      const request = new XMLHttpRequest();
      request.onload = request.onerror = (event) => resolve(event.type);
      request.open('GET', url);
      request.send();
    }),
};

for (const [apiName, sendRequest] of Object.entries(REQUEST_SENDERS)) {
  test(`${apiName} reaches a server only with signal`, async ({
    openPhone,
  }) => {
    const page = await openPhone();

    await setSignal(page, false);
    expect(await page.evaluate(sendRequest, DEV_BUCKET_ENDPOINT)).toBe('error');

    await setSignal(page, true);
    expect(await page.evaluate(sendRequest, DEV_BUCKET_ENDPOINT)).toBe('load');
  });

  test(`${apiName} in flight fails when the signal is lost`, async ({
    openPhone,
  }) => {
    const page = await openPhone();
    await page.route(`${DEV_BUCKET_ENDPOINT}/`, () => setSignal(page, false));

    expect(await page.evaluate(sendRequest, DEV_BUCKET_ENDPOINT)).toBe('error');
  });
}

test('a restart does not restore the signal', async ({ openPhone }) => {
  const page = await openPhone();
  await setSignal(page, false);

  await page.reload();

  expect(await page.evaluate(REQUEST_SENDERS.fetch, DEV_BUCKET_ENDPOINT)).toBe(
    'error'
  );
});
