import { setSignal } from '@/dev/browser/setSignal';

import { buildLoadScenarios } from '../buildLoadScenarios';
import { waitForText } from '../routeSteps';
import { createTabStep, tapTabs } from '../screenSteps';
import type { ScreenshotScenario } from '../types';

const WEEK_TABS = ['Rentals', 'Week'];
const openToday = createTabStep(['Rentals'], 'out today');

function buildSearchScenario(
  name: string,
  searchText: string
): ScreenshotScenario {
  return {
    name,
    async prepareScreen(page) {
      await openToday(page);
      await page.getByRole('searchbox').fill(searchText);
    },
  };
}

export const scenarios: ScreenshotScenario[] = [
  { name: 'today', hasSmallVariant: true, prepareScreen: openToday },
  buildSearchScenario('search', '#17'),
  buildSearchScenario('no-results', 'zanzibar'),
  {
    name: 'empty',
    user: 'office',
    company: 'empty',
    prepareScreen: createTabStep(['Rentals'], 'No rentals today'),
  },
  {
    name: 'week',
    hasSmallVariant: true,
    prepareScreen: createTabStep(WEEK_TABS, 'this week'),
  },
  {
    name: 'week-busy-day',
    hasSmallVariant: true,
    replaceDocuments: ({ bookings }) => ({
      bookings: [...bookings, ...bookings]
        .slice(0, 80)
        .map((booking, index) => ({
          ...booking,
          id: `busy-${index}`,
          start_date: index % 2 === 0 ? '2027-07-10' : '2027-07-03',
          end_date: index % 2 === 0 ? '2027-07-17' : '2027-07-10',
        })),
      stops: [],
    }),
    prepareScreen: createTabStep(WEEK_TABS, 'this week', /^Southport/),
  },
  {
    name: 'week-next',
    prepareScreen: createTabStep(WEEK_TABS, 'that week', 'Next week'),
  },
  {
    name: 'week-loading',
    fault: 'stalled',
    prepareScreen: createTabStep(WEEK_TABS, 'July 4'),
  },
  {
    name: 'week-offline',
    isConnected: false,
    prepareScreen: createTabStep(WEEK_TABS, 'Nothing saved'),
  },
  ...buildLoadScenarios((page) => tapTabs(page, 'Rentals')),
  {
    name: 'offline',
    async prepareScreen(page) {
      await openToday(page);
      await setSignal(page, false);
    },
  },
  {
    name: 'week-error',
    fault: 'stalled',
    hasFakeTimers: true,
    async prepareScreen(page) {
      await createTabStep(WEEK_TABS, 'July 4')(page);
      await page.clock.fastForward('00:20');
      await waitForText(page, 'Retry');
    },
  },
  {
    name: 'week-empty',
    company: 'empty',
    prepareScreen: createTabStep(WEEK_TABS, 'Nothing scheduled'),
  },
];
