import type { Page } from '@playwright/test';

import type { StackParamList } from '@/app/navigation/routes';
import { openScreen } from '@/dev/browser/openScreen';
import { tapButton } from '@/dev/browser/tapButtons';

import { buildLoadScenarios } from './buildLoadScenarios';
import { waitForText } from './routeSteps';
import type { ScreenshotScenario } from './types';

export async function tapTabs(page: Page, ...names: string[]): Promise<void> {
  for (const name of names) await page.getByRole('tab', { name }).last().tap();
}

/** Returns a step that opens a screen, taps `buttonNames` in order and waits for `expectedText`. */
export function createScreenStep<Name extends keyof StackParamList>(
  name: Name,
  params: StackParamList[Name],
  expectedText: string,
  ...buttonNames: (string | RegExp)[]
): ScreenshotScenario['prepareScreen'] {
  return async (page) => {
    await openScreen(page, name, params);
    for (const buttonName of buttonNames) await tapButton(page, buttonName);
    await waitForText(page, expectedText);
  };
}

/** Like `createScreenStep`, for a tab and its segments. */
export function createTabStep(
  tabNames: string[],
  expectedText: string,
  ...buttonNames: (string | RegExp)[]
): ScreenshotScenario['prepareScreen'] {
  return async (page) => {
    await tapTabs(page, ...tabNames);
    // Map pins can overlap, so a tap at their center could reach another one.
    for (const name of buttonNames) {
      await page.getByRole('button', { name }).last().dispatchEvent('click');
    }
    await waitForText(page, expectedText);
  };
}

/** Returns the load states of a stack screen, named `<namePrefix>-<state>`. */
export function buildScreenLoadScenarios<Name extends keyof StackParamList>(
  namePrefix: string,
  name: Name,
  params?: StackParamList[Name]
): ScreenshotScenario[] {
  return buildLoadScenarios((page) => openScreen(page, name, params)).map(
    (scenario) => ({ ...scenario, name: `${namePrefix}-${scenario.name}` })
  );
}
