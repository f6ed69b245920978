import type { Page } from '@playwright/test';

import type { StackParamList } from '@/app/navigation/routes';

/** Opens a screen of the signed-in user directly, as a notification does. */
export async function openScreen<Name extends keyof StackParamList>(
  page: Page,
  name: Name,
  params?: StackParamList[Name]
): Promise<void> {
  const route: { name: string; params?: object } = { name, params };
  await page.waitForFunction(() => window.cartside.navigationRef.isReady());
  await page.evaluate(
    (payload) =>
      window.cartside.navigationRef.dispatch({ type: 'NAVIGATE', payload }),
    route
  );
}
