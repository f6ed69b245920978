import { setSignal } from '@/dev/browser/setSignal';
import type { Cart } from '@/domain/fleet/types';

import { buildLoadScenarios } from '../buildLoadScenarios';
import { createTabStep, tapTabs } from '../screenSteps';
import type { ScreenshotScenario } from '../types';

function removePosition(cart: Cart): Cart {
  return { ...cart, last_lat: null, last_lng: null, last_seen_at: null };
}

export const scenarios: ScreenshotScenario[] = [
  {
    name: 'map',
    user: 'owner',
    hasSmallVariant: true,
    prepareScreen: createTabStep(['Fleet'], 'View rental', 'Cart 17, Rented'),
  },
  {
    name: 'map-yard',
    prepareScreen: createTabStep(['Fleet'], 'carts here', /^\d\d carts here/),
  },
  {
    name: 'map-filtered',
    replaceDocuments: ({ carts }) => ({
      carts: carts.map((cart, index) =>
        index < 6 ? removePosition(cart) : cart
      ),
    }),
    async prepareScreen(page) {
      await createTabStep(['Fleet'], 'not on the map')(page);
      await page.getByRole('checkbox', { name: /^Rented/ }).tap();
    },
  },
  {
    name: 'map-no-positions',
    replaceDocuments: ({ carts }) => ({ carts: carts.map(removePosition) }),
    prepareScreen: createTabStep(['Fleet'], 'No carts on the map'),
  },
  {
    name: 'list',
    hasSmallVariant: true,
    prepareScreen: createTabStep(['Fleet', 'List'], 'seats'),
  },
  {
    name: 'not-configured',
    beforeLaunch: ({ services }) => {
      services.views.FleetMap = null;
    },
    prepareScreen: createTabStep(['Fleet'], 'The map isn’t set up'),
  },
  {
    name: 'manage',
    user: 'owner',
    prepareScreen: createTabStep(['Fleet'], 'Truck checks', 'Manage fleet'),
  },
  {
    name: 'empty',
    user: 'office',
    company: 'empty',
    prepareScreen: createTabStep(['Fleet'], 'No carts yet'),
  },
  ...buildLoadScenarios((page) => tapTabs(page, 'Fleet')),
  {
    name: 'offline',
    async prepareScreen(page) {
      await createTabStep(['Fleet'], '60 carts')(page);
      await setSignal(page, false);
    },
  },
  {
    name: 'no-results',
    async prepareScreen(page) {
      await tapTabs(page, 'Fleet', 'List');
      await page.getByRole('searchbox').fill('cart 900');
    },
  },
];
