import { bookCart } from '@/dev/browser/bookCart';
import {
  CART_ITEM_LABELS,
  recordVideo,
  tapCheckboxes,
} from '@/dev/browser/inspectionSteps';
import { tapButtons } from '@/dev/browser/tapButtons';

import { expect, test } from './fixtures';

/** Collects every URL that the page requests, except local data and the app's bundled assets. */
function recordServerRequests(page) {
  const localPrefixes = [
    'blob:',
    'data:',
    `${new URL(page.url()).origin}/assets`,
  ];
  const urls = [];

  function recordUrl(source) {
    if (!localPrefixes.some((prefix) => source.url().startsWith(prefix))) {
      urls.push(source.url());
    }
  }

  page.on('request', recordUrl);
  page.on('websocket', recordUrl);
  return urls;
}

/** Returns the page's storage keys and the URLs of its video files. */
function listStoredItems(page) {
  return page.evaluate(async () => {
    const items = Object.keys(localStorage);
    for (const cacheName of await caches.keys()) {
      const requests = await (await caches.open(cacheName)).keys();
      items.push(...requests.map((request) => request.url));
    }
    return items;
  });
}

test('a booking and a Check In in the demo send no request and leave nothing stored', async ({
  openPhone,
}) => {
  const page = await openPhone();
  const requestUrls = recordServerRequests(page);
  const initialItems = await listStoredItems(page);

  await test.step('the visitor books a cart as the owner', async () => {
    await tapButtons(page, 'Try the demo', 'View as owner');
    await bookCart(page, { cartNumber: '51' });
  });

  await test.step('the visitor checks a cart in as the driver', async () => {
    await tapButtons(
      page,
      'View as driver',
      '214 Sandpiper Lane',
      'Start Check In'
    );
    await tapCheckboxes(page, CART_ITEM_LABELS);
    await recordVideo(page);
    await tapButtons(page, 'Submit Check In');
    await page.waitForFunction(
      () =>
        window.cartside.lockScreen.getState().content?.uploads[0]?.phase ===
        'sent'
    );
    expect(await listStoredItems(page)).not.toEqual(initialItems);
  });

  await tapButtons(page, 'Exit demo');

  await expect(
    page.getByRole('button', { name: 'Try the demo' })
  ).toBeVisible();
  await expect.poll(() => listStoredItems(page)).toEqual(initialItems);
  expect(requestUrls).toEqual([]);
});
