import { openScreen } from '@/dev/browser/openScreen';
import { setSignal } from '@/dev/browser/setSignal';
import { tapButton } from '@/dev/browser/tapButtons';

import { waitForText } from '../routeSteps';
import { buildScreenLoadScenarios, createScreenStep } from '../screenSteps';
import type { ScreenshotScenario } from '../types';

const AVAILABLE_CART = { cartId: 'sample-cart-2' };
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
    prepareScreen: createScreenStep('CartDetail', AVAILABLE_CART, 'Damage'),
  },
  {
    name: 'detail-wrong-pickup',
    hasSmallVariant: true,
    replaceDocuments: ({ carts, stops }) => ({
      carts: carts.map((cart) =>
        cart.id === RENTED_CART.cartId
          ? {
              ...cart,
              status: 'available',
              last_seen_at: '2027-07-10T13:00:00.000Z',
            }
          : cart
      ),
      stops: stops.map((stop) =>
        stop.id === 'sample-12-yaupon-way-pickup-1'
          ? { ...stop, collected_cart_id: RENTED_CART.cartId }
          : stop
      ),
    }),
    prepareScreen: createScreenStep('CartDetail', RENTED_CART, 'Instead of'),
  },
  {
    name: 'detail-retired',
    replaceDocuments: ({ carts }) => ({
      carts: carts.map((cart) => ({ ...cart, retired: cart.number === '2' })),
    }),
    prepareScreen: createScreenStep('CartDetail', AVAILABLE_CART, 'History'),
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
      AVAILABLE_CART,
      'Retire cart 2?',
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
  ...buildScreenLoadScenarios('trucks', 'Trucks'),
  ...buildScreenLoadScenarios('detail', 'CartDetail', RENTED_CART),
  {
    name: 'detail-offline',
    async prepareScreen(page) {
      await waitForText(page, 'Dana Whitfield');
      await setSignal(page, false);
      await openScreen(page, 'CartDetail', RENTED_CART);
    },
  },
  {
    name: 'detail-empty',
    replaceDocuments: () => ({ bookings: [], stops: [] }),
    prepareScreen: createScreenStep('CartDetail', AVAILABLE_CART, 'History'),
  },
  {
    name: 'detail-missing',
    prepareScreen: createScreenStep(
      'CartDetail',
      { cartId: 'unknown' },
      'This cart is gone'
    ),
  },
  {
    name: 'add-offline',
    async prepareScreen(page) {
      await openCartForm(page);
      await setSignal(page, false);
      await page.getByLabel('Cart numbers').fill('300');
      await tapButton(page, 'Add cart');
    },
  },
];

export const scenarios = ownerScenarios.map((scenario): ScreenshotScenario => ({
  user: 'owner',
  ...scenario,
}));
