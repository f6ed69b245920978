import type { Page } from '@playwright/test';

import type { ScenarioOptions } from '@/dev/browser/openScenario';
import { setSignal } from '@/dev/browser/setSignal';
import { tapButton } from '@/dev/browser/tapButtons';
import type { Stop } from '@/domain/stops/types';

export const NEXT_STOP_ID = 'sample-214-sandpiper-lane-dropoff-1';
export const PICKUP_STOP_ID = 'sample-88-heron-point-drive-pickup-1';

/** Returns a `replaceDocuments` option that merges `getFields(stop)` into each stop. */
export function changeStops(
  getFields: (stop: Stop) => Partial<Stop> | false | undefined
): NonNullable<ScenarioOptions['replaceDocuments']> {
  return ({ stops }) => ({
    stops: stops.map((stop) => ({ ...stop, ...getFields(stop) })),
  });
}

export const markNextStopArrived = changeStops(
  (stop) =>
    stop.id === NEXT_STOP_ID && {
      status: 'arrived',
      arrived_at: '2027-07-10T13:38:00.000Z',
    }
);

export function waitForText(page: Page, text: string): Promise<void> {
  return page.getByText(text).last().waitFor();
}

/** From Route, saves two stop events for the arrived next stop and returns to Route. */
async function saveStopEvents(page: Page): Promise<void> {
  await tapButton(page, /214 Sandpiper Lane/);
  await tapButton(page, 'Not here yet');
  await tapButton(page, 'Can’t complete');
  await page.getByRole('radio', { name: 'Can’t get in' }).tap();
  await tapButton(page, 'Tell the office');
  await page.getByText('Marked as can’t complete').tap();
  await page.getByRole('button', { name: 'Back', exact: true }).tap();
}

export async function saveRefusedStopEvents(page: Page): Promise<void> {
  await waitForText(page, 'My stops');
  await page.evaluate(() =>
    window.cartside.scenario?.connection.setFault('denied')
  );
  await saveStopEvents(page);
}

export async function goOffline(page: Page): Promise<void> {
  await waitForText(page, 'My stops');
  await setSignal(page, false);
}

export async function saveOfflineStopEvents(page: Page): Promise<void> {
  await goOffline(page);
  await saveStopEvents(page);
}
