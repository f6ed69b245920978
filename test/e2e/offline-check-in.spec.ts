import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { CART_ITEM_LABELS, tapCheckboxes } from '@/dev/browser/inspectionSteps';
import { setSignal } from '@/dev/browser/setSignal';
import { tapButtons } from '@/dev/browser/tapButtons';
import { ROOT_DIRECTORY } from '@/dev/cli/paths';
import { DEV_BUCKET, DEV_BUCKET_ENDPOINT } from '@/dev/config/servers';
import { createS3ObjectStorage } from '@/functions/src/storage/createS3ObjectStorage';
import { buildAssignedStop, buildPickupStop } from '@/test/builders';
import { createEmulatorCompany } from '@/test/emulators/createEmulatorCompany';
import { waitForValue } from '@/test/emulators/waitForValue';
import { hashBytes } from '@/test/uploads/hashBytes';

import { expect, test } from './fixtures';

const VIDEO_PATH = path.join(ROOT_DIRECTORY, 'assets/videos/walk-around.mp4');

async function downloadObject(key: string): Promise<Uint8Array> {
  const storage = createS3ObjectStorage({
    ...DEV_BUCKET,
    endpoint: DEV_BUCKET_ENDPOINT,
  });
  const response = await fetch(await storage.signDownloadUrl(key, 60));
  return new Uint8Array(await response.arrayBuffer());
}

test('a Check In made offline survives a restart and reaches the server with its video', async ({
  openPhone,
}) => {
  const company = await createEmulatorCompany({
    stops: [buildAssignedStop(), buildPickupStop()],
  });
  const page = await openPhone(company.getEmail('driver-1'));
  await tapButtons(page, 'Start Check In');
  await expect(page.getByText('Booked for Dana Whitfield')).toBeVisible();

  await setSignal(page, false);
  await tapCheckboxes(page, CART_ITEM_LABELS);
  page.once('filechooser', (chooser) => chooser.setFiles(VIDEO_PATH));
  await tapButtons(page, 'Choose video', 'Submit Check In');
  await expect(page.getByText('Check In done')).toBeVisible();

  await page.reload();
  await expect(page.getByText('1 of 1 done')).toBeVisible();
  expect(await company.listDocuments('inspections')).toEqual([]);

  await setSignal(page, true);
  const [video] = await waitForValue(
    () => company.listDocuments('videos'),
    (videos) => videos[0]?.state === 'uploaded'
  );
  await company.waitForDocument(
    'stops',
    'stop-1',
    (stop) => stop.status === 'done'
  );

  expect(await company.listDocuments('inspections')).toHaveLength(1);
  expect(await company.getDocument('carts', 'cart-42')).toMatchObject({
    status: 'rented',
  });
  expect(await company.getDocument('bookings', 'booking-1')).toMatchObject({
    status: 'active',
  });
  expect(hashBytes(await downloadObject(video.remote_key))).toBe(
    hashBytes(await readFile(VIDEO_PATH))
  );
});
