import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import { parse } from 'papaparse';

import { bookCart } from '@/dev/browser/bookCart';
import {
  CART_ITEM_LABELS,
  TRUCK_ITEM_LABELS,
  recordVideo,
  tapCheckboxes,
} from '@/dev/browser/inspectionSteps';
import { submitMemberForm } from '@/dev/browser/submitMemberForm';
import { tapButtons } from '@/dev/browser/tapButtons';
import { setPageTime } from '@/dev/preview/setPageTime';
import { getCompanyDate } from '@/domain/time/companyTime';
import { MINUTE_MS } from '@/domain/time/durations';
import {
  completePasswordReset,
  findResetLink,
} from '@/test/emulators/passwordResets';
import { runCreateCompany } from '@/test/emulators/runCreateCompany';

import { expect, test } from './fixtures';

const TIME_ZONE = 'America/New_York';
const DRIVER_NAME = 'Theo Banks';

async function addFleet(page) {
  await tapButtons(page, 'Add your carts');
  await page.getByRole('textbox', { name: 'Cart numbers' }).fill('101-140');
  await tapButtons(page, 'Add 40 carts', 'Add a truck', 'Add truck');
  await page.getByRole('textbox', { name: 'Truck name' }).fill('White F-150');
  await tapButtons(page, 'Save', 'Back');
}

async function submitInspection(page, itemLabels, submitLabel) {
  await tapCheckboxes(page, itemLabels);
  await recordVideo(page);
  await tapButtons(page, submitLabel);
}

async function exportTimesheet(page) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    tapButtons(page, 'Export CSV'),
  ]);
  return parse(await readFile(await download.path(), 'utf8'), { header: true })
    .data;
}

test('a new company goes from create-company to an exported timesheet', async ({
  openPhone,
}) => {
  const ownerEmail = `${randomUUID()}@example.com`;
  const driverEmail = `${randomUUID()}@example.com`;
  const { resetLink } = await runCreateCompany(ownerEmail, {
    timezone: TIME_ZONE,
  });
  await completePasswordReset(resetLink);
  const owner = await openPhone(ownerEmail);

  await test.step('the setup guide leads the owner through carts, a truck and a driver', async () => {
    await addFleet(owner);
    await tapButtons(owner, 'Add your drivers');
    await submitMemberForm(owner, DRIVER_NAME, driverEmail);
    await expect(owner.getByText('3 of 4 done')).toBeVisible();
  });

  await test.step('the owner books a cart and assigns its drop-off', async () => {
    await bookCart(owner, {
      cartNumber: '120',
      startDate: getCompanyDate(new Date(), TIME_ZONE),
    });
    await expect(owner.getByText('Set up your company')).toBeHidden();
    await owner.getByRole('tab', { name: 'Dispatch' }).tap();
    await tapButtons(owner, 'Select all, Oak Island', 'Assign 1');
    await owner
      .getByRole('dialog')
      .getByRole('button', { name: DRIVER_NAME })
      .tap();
    await expect(owner.getByRole('button', { name: '0 Open' })).toBeVisible();
  });

  await completePasswordReset(await findResetLink(driverEmail));
  const driver = await openPhone(driverEmail);

  await test.step('the driver delivers the cart in a shift of 15 minutes and half a mile', async () => {
    await tapButtons(driver, 'Clock In');
    await expect(
      driver.getByRole('button', { name: 'Clocked in' })
    ).toBeVisible();
    const clockInMs = Date.now();
    const setElapsedMinutes = (minutes) =>
      driver.evaluate(
        setPageTime,
        new Date(clockInMs + minutes * MINUTE_MS).toISOString()
      );

    await tapButtons(driver, 'Start check');
    await submitInspection(driver, TRUCK_ITEM_LABELS, 'Submit Truck Check');
    await setElapsedMinutes(10);
    await driver.evaluate(() => window.cartside.driveToNextStop());
    await tapButtons(driver, 'Start Check In');
    await submitInspection(driver, CART_ITEM_LABELS, 'Submit Check In');
    await expect(owner.getByText('1 of 1 done')).toBeVisible();

    await driver.getByRole('tab', { name: 'Clock' }).tap();
    await setElapsedMinutes(15);
    await tapButtons(driver, 'Clock Out');
  });

  await test.step('the owner exports those hours and miles', async () => {
    await owner.getByRole('tab', { name: 'Team' }).tap();
    await expect(owner.getByText('2 members · 0 clocked in')).toBeVisible();
    await expect(
      owner.getByRole('button', { name: 'Timesheets' })
    ).toContainText('15 min · 0.5 mi');
    await tapButtons(owner, 'Timesheets');

    expect(await exportTimesheet(owner)).toMatchObject([
      {
        Driver: DRIVER_NAME,
        Email: driverEmail,
        Hours: '0.25',
        Minutes: '15',
        Miles: '0.5',
        Notes: '',
      },
    ]);
  });
});
