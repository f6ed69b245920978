import { tapButton } from '@/dev/browser/pickDateTime';

import { createScreenStep } from '../fleetSteps';
import { waitForText } from '../routeSteps';
import type { ScreenshotScenario } from '../types';

const RENTED_CART = { cartId: 'sample-cart-17' };
const openCartForm = createScreenStep('CartForm', undefined, 'Cart numbers');

const ownerScenarios: ScreenshotScenario[] = [
  {
    name: 'detail',
    hasSmallVariant: true,
    prepareScreen: createScreenStep('CartDetail', RENTED_CART, 'History'),
  },
  {
    name: 'detail-driver',
    user: 'driver',
    prepareScreen: createScreenStep(
      'CartDetail',
      { cartId: 'sample-cart-2' },
      'Damage'
    ),
  },
  {
    name: 'detail-retired',
    replaceDocuments: ({ carts }) => ({
      carts: carts.map((cart) => ({ ...cart, retired: cart.number === '2' })),
    }),
    prepareScreen: createScreenStep(
      'CartDetail',
      { cartId: 'sample-cart-2' },
      'History'
    ),
  },
  {
    name: 'maintenance',
    hasSmallVariant: true,
    prepareScreen: createScreenStep(
      'CartDetail',
      RENTED_CART,
      'this cart',
      'Maintenance'
    ),
  },
  {
    name: 'retire',
    prepareScreen: createScreenStep(
      'CartDetail',
      RENTED_CART,
      'Retire cart 17?',
      'Retire'
    ),
  },
  {
    name: 'edit',
    prepareScreen: createScreenStep('CartForm', RENTED_CART, 'Edit cart 17'),
  },
  {
    name: 'add-range',
    hasSmallVariant: true,
    async prepareScreen(page) {
      await openCartForm(page);
      await page.getByLabel('Cart numbers').fill('201 to 240');
    },
  },
  {
    name: 'add-duplicate',
    async prepareScreen(page) {
      await openCartForm(page);
      await page.getByLabel('Cart numbers').fill('17, 42, 300');
      await tapButton(page, 'Add 3 carts');
      await waitForText(page, 'already in your fleet');
    },
  },
  {
    name: 'trucks',
    hasSmallVariant: true,
    prepareScreen: createScreenStep('Trucks', undefined, 'View its checks'),
  },
  {
    name: 'trucks-empty',
    company: 'empty',
    prepareScreen: createScreenStep('Trucks', undefined, 'No trucks yet'),
  },
  {
    name: 'truck-edit',
    prepareScreen: createScreenStep(
      'Trucks',
      undefined,
      'Retire truck',
      'Edit Truck 2'
    ),
  },
];

export const scenarios = ownerScenarios.map((scenario): ScreenshotScenario => ({
  user: 'owner',
  ...scenario,
}));
