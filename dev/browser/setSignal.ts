import type { Page } from '@playwright/test';

/** Connects or disconnects Firebase and the bucket. A reload keeps the state. */
export async function setSignal(page: Page, hasSignal: boolean): Promise<void> {
  await page.evaluate(
    (isConnected) => window.cartside.deviceStatus.setState({ isConnected }),
    hasSignal
  );
}
