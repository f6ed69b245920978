import { bookCart } from '@/dev/browser/bookCart';
import {
  CART_ITEM_LABELS,
  recordVideo,
  tapCheckboxes,
} from '@/dev/browser/inspectionSteps';
import { tapButtons } from '@/dev/browser/tapButtons';
import { DEV_BUCKET_ENDPOINT } from '@/dev/config/servers';
import { createEmulatorCompany } from '@/test/emulators/createEmulatorCompany';

import { expect, test } from './fixtures';

const ADDRESS = '27 Seagrass Lane';

/** Holds the phone's requests to the bucket until the returned function is called. */
async function pauseUploads(page) {
  let resumeUploads;
  const resumed = new Promise((resolve) => {
    resumeUploads = resolve;
  });
  await page.route(`${DEV_BUCKET_ENDPOINT}/**`, async (route) => {
    await resumed;
    await route.continue();
  });
  return resumeUploads;
}

/** Opens a driver's second notification. The first announced the new booking. */
async function openNotification(page, title) {
  await page.getByRole('button', { name: 'Notifications, 2 unread' }).tap();
  await page.getByRole('button', { name: title }).first().tap();
  await expect(page.getByRole('heading', { name: ADDRESS })).toBeVisible();
}

test('a booked stop passes between two drivers and ends as a video that the owner plays', async ({
  openPhone,
}) => {
  test.slow();
  const company = await createEmulatorCompany();
  const owner = await openPhone(company.getEmail('owner-1'));
  const firstDriver = await openPhone(company.getEmail('driver-1'));
  const secondDriver = await openPhone(company.getEmail('driver-2'));
  const resumeUploads = await pauseUploads(secondDriver);

  await test.step('the owner books a cart and assigns its drop-off', async () => {
    await bookCart(owner, {
      cartNumber: '42',
      address: ADDRESS,
      startDate: company.today,
    });
    await owner.getByRole('tab', { name: 'Dispatch' }).tap();
    await tapButtons(
      owner,
      'Select all, Oak Island',
      'Assign 1',
      'Marcus Reed'
    );
    await expect(owner.getByRole('button', { name: '0 Open' })).toBeVisible();
  });

  await test.step('the first driver is notified and gives the stop back', async () => {
    await openNotification(firstDriver, 'New stop on your route');
    await tapButtons(firstDriver, 'Give back', 'Give it back');
    await expect(owner.getByRole('button', { name: '1 Open' })).toBeVisible();
  });

  await test.step('the second driver takes it and checks in', async () => {
    await openNotification(secondDriver, 'New open stop');
    await tapButtons(secondDriver, 'Take this stop', 'Start Check In');
    await tapCheckboxes(secondDriver, CART_ITEM_LABELS);
    await recordVideo(secondDriver);
    await tapButtons(secondDriver, 'Submit Check In');
    await expect(owner.getByText('1 of 1 done')).toBeVisible();
  });

  await test.step('the owner sees "Video pending" and then plays the video', async () => {
    await tapButtons(owner, '1 Video pending', 'Cart 42 · Check In');
    await expect(owner.getByText('Right cart')).toBeVisible();
    await expect(
      owner.getByText('Video pending').filter({ visible: true })
    ).toBeVisible();

    resumeUploads();
    await expect
      .poll(() =>
        owner
          .locator('video')
          .evaluate((video: HTMLVideoElement) => video.currentTime)
      )
      .toBeGreaterThan(0);
  });
});
