import { render, screen } from '@testing-library/react-native';

import { ConflictBanner } from './ConflictBanner';

function buildConflict(cartNumber, allowsTurnover = false) {
  return {
    booking_id: `booking-${cartNumber}`,
    cart_number: cartNumber,
    guest_name: 'Dana Whitfield',
    start_date: '2027-07-10',
    end_date: '2027-07-17',
    shares_boundary_day: allowsTurnover,
    allows_turnover: allowsTurnover,
  };
}

it('names the carts in natural order', () => {
  render(
    <ConflictBanner conflicts={[buildConflict('10'), buildConflict('2')]} />
  );

  expect(screen.getByText('Carts 2, 10 are already booked.')).toBeOnTheScreen();
});

it('names only the cart that a turnover cannot resolve', () => {
  render(
    <ConflictBanner
      conflicts={[buildConflict('2', true), buildConflict('10')]}
    />
  );

  expect(screen.getByText('Cart 10 is already booked.')).toBeOnTheScreen();
});
