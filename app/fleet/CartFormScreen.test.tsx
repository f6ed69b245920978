import { screen } from '@testing-library/react-native';

import { enterText } from '@/test/ui/enterText';
import { pressByRole } from '@/test/ui/pressByRole';
import { renderScreen } from '@/test/ui/renderScreen';
import { runInAct } from '@/test/ui/runInAct';

describe('CartForm', () => {
  it('adds a range', async () => {
    const { database } = await renderScreen('CartForm', undefined, {
      documents: { carts: [] },
    });

    await enterText('Cart numbers', '101 – 140');
    await pressByRole('button', 'Add 40 carts');

    expect(database.listDocuments('carts')).toHaveLength(40);
  });

  it.each([
    ['#42', '4', 'Cart 42 is already in your fleet.'],
    ['140-101', '4', 'Write a range from low to high, like 101-140.'],
    ['7', '', 'Enter a number of seats from 1 to 14.'],
  ])(
    'explains why cart %j with %j seats is refused',
    async (numbers, seats, expectedText) => {
      await renderScreen('CartForm');

      await enterText('Cart numbers', numbers);
      await enterText('Seats', seats);
      await pressByRole('button', 'Add cart');

      expect(screen.getByText(expectedText)).toBeOnTheScreen();
    }
  );

  it('keeps its input without signal', async () => {
    const app = await renderScreen('CartForm');
    await app.setConnected(false);

    await enterText('Cart numbers', '7');
    await pressByRole('button', 'Add cart');

    expect(screen.getByRole('alert')).toHaveTextContent(/^No signal/);
    expect(screen.getByLabelText('Cart numbers')).toHaveDisplayValue('7');
  });

  it('closes no other screen when a slow save finishes after the user left', async () => {
    const app = await renderScreen('CartForm', { cartId: 'cart-42' });
    let resolveCommand;
    jest
      .spyOn(app.phone.session.services.backend, 'executeCommand')
      .mockReturnValue(
        new Promise((resolve) => {
          resolveCommand = resolve;
        })
      );
    await pressByRole('button', 'Save');
    await pressByRole('button', 'Back');
    await app.openScreen('Trucks');

    await runInAct(() => resolveCommand({ ok: true }));

    expect(screen.getByText('No trucks yet')).toBeOnTheScreen();
  });

  it('edits a cart', async () => {
    const { database } = await renderScreen('CartForm', { cartId: 'cart-42' });

    await enterText('Cart number', 'Cart #43');
    await pressByRole('button', 'Save');

    expect(database.listDocuments('carts')).toMatchObject([
      { id: 'cart-42', number: '43', seats: 6 },
    ]);
  });
});
