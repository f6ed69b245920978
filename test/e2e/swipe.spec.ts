import type { Page } from '@playwright/test';

import { swipeLeft } from '@/dev/browser/swipeLeft';
import { tapButton } from '@/dev/browser/tapButtons';

import { expect, test } from './fixtures';

let page: Page;

function swipeStop(): Promise<void> {
  return swipeLeft(page.getByRole('button', { name: /88 Heron Point/ }));
}

test.beforeEach(async ({ openPhone }) => {
  page = await openPhone();
  await tapButton(page, 'Try the demo');
});

test('a driver gives a stop back and takes it again by swiping', async () => {
  await swipeStop();
  await tapButton(page, 'Give back');
  await page.getByRole('tab', { name: /^Open/ }).tap();
  await swipeStop();
  await tapButton(page, 'Take');

  await expect(page.getByRole('alert')).toHaveText('Added to your route');
});

test('an open row hides its action when the list recycles it', async () => {
  function countVisibleActions(): Promise<number> {
    return page
      .getByText(/^(Take|Give back)$/)
      .evaluateAll(
        (labels) =>
          labels.filter((label) =>
            label.checkVisibility({ opacityProperty: true })
          ).length
      );
  }
  await swipeStop();
  await expect.poll(countVisibleActions).toBe(1);

  await page.getByRole('tab', { name: /^Open/ }).tap();

  await expect.poll(countVisibleActions).toBe(0);
});
